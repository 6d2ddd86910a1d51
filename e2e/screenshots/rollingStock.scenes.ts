import type { Page } from '@playwright/test';
import { clickButton, fillField, locateText, openTab } from '../support/actions';
import { dragColumnEdge, openCarTable, scrollCarTable } from '../support/carTable';
import { injectFault } from '../support/faults';
import { createScene, createScrolledScene } from './createScene';
import type { Scene } from './scenes';

const LONG_NAME = 'Chicago, Milwaukee, St. Paul and Pacific Railroad, Rocky Mountain Division Line';

async function openEditor(page: Page, carName = 'ATSF 49212') {
  await openCarTable(page);
  await locateText(page, carName).click();
}

async function openBlankEditor(page: Page) {
  await openTab(page, 'Rolling Stock');
  await clickButton(page, 'New car');
}

export const scenes: Scene[] = [
  createScene('empty', 'empty', 'Add your first car', (page) => openTab(page, 'Rolling Stock')),
  createScene('table', 'sample', 'ATSF 49212', openCarTable),
  createScene('scrolled', 'usual', 'Loads', async (page) => {
    await openCarTable(page);
    await scrollCarTable(page, 560, 0);
  }),
  createScene('resized', 'sample', 'ATSF 49212', async (page) => {
    await openCarTable(page);
    await dragColumnEdge(page, 'Car', -50);
  }),
  createScene('underweight-in-grams', 'sample', /g under$/, async (page) => {
    await openCarTable(page);
    await page.getByRole('radio', { name: 'g', exact: true }).click();
    await page.getByRole('checkbox', { name: 'Underweight' }).click();
  }),
  createScene('service-due', 'usual', 'Service due', async (page) => {
    await openCarTable(page);
    await page.getByRole('checkbox', { name: 'Service due' }).click();
  }),
  createScene('sort', 'sample', 'Sort by', async (page) => {
    await openCarTable(page);
    await clickButton(page, 'Sort');
  }),
  createScene('no-matches', 'sample', 'Clear filters', async (page) => {
    await openCarTable(page);
    await page.getByRole('searchbox').fill('zzz');
  }),
  createScene('error', 'sample', 'Try again', async (page) => {
    await openCarTable(page);
    await injectFault(page, 'sqlRead');
    await page.getByRole('searchbox').fill('bn');
  }),
  createScene('long-name', 'empty', '1 car', async (page) => {
    await openBlankEditor(page);
    await fillField(page, 'Reporting mark', LONG_NAME);
    await fillField(page, 'Number', '1');
    await fillField(page, 'Car type', LONG_NAME);
    await clickButton(page, 'Save');
  }),
  createScene('editor', 'sample', 'Reporting mark', openEditor),
  createScrolledScene('editor-weight', 'sample', /The NMRA recommends/, (page) =>
    openEditor(page, 'E&W 0042'),
  ),
  createScrolledScene('editor-photos', 'sample', 'Photos · 1', openEditor),
  createScene('validation', 'empty', 'Enter a car number.', async (page) => {
    await openBlankEditor(page);
    await clickButton(page, 'Save');
  }),
  createScene('repeated-number', 'sample', /Another car is also/, async (page) => {
    await openBlankEditor(page);
    await fillField(page, 'Reporting mark', 'ATSF');
    await fillField(page, 'Number', '49212');
  }),
  createScene('menu', 'sample', 'Duplicate', async (page) => {
    await openEditor(page);
    await clickButton(page, 'More actions');
  }),
];
