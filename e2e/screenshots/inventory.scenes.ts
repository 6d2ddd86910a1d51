import type { Page } from '@playwright/test';
import { clickButton, fillField, locateText, openTab } from '../support/actions';
import { injectFault } from '../support/faults';
import { createScene, createScrolledScene } from './createScene';
import type { Scene } from './scenes';

const LONG_NAME = 'Laser-cut two-stall engine house with machine shop, sand tower and ash pit kit';

const openInventory = (page: Page) => openTab(page, 'Inventory');

async function openEditor(page: Page) {
  await openInventory(page);
  await locateText(page, 'Grain elevator kit').click();
}

async function startNewItem(page: Page) {
  await openInventory(page);
  await clickButton(page, 'New item');
}

export const scenes: Scene[] = [
  createScene('empty', 'empty', 'Add your first item', openInventory),
  createScene('list', 'sample', 'Total value', openInventory),
  createScene('needs-reorder', 'sample', '2 of 12 items', async (page) => {
    await openInventory(page);
    await locateText(page, 'To reorder').click();
  }),
  createScene('category-filter', 'sample', 'All categories', async (page) => {
    await openInventory(page);
    await clickButton(page, 'Category: All');
  }),
  createScene('no-matches', 'sample', 'Clear filters', async (page) => {
    await openInventory(page);
    await page.getByRole('searchbox', { name: /category/ }).fill('zzz');
  }),
  createScene('error', 'sample', 'Try again', async (page) => {
    await openInventory(page);
    await locateText(page, 'Grain elevator kit').waitFor();
    await injectFault(page, 'sqlRead');
    await page.getByRole('checkbox', { name: 'For sale' }).click();
  }),
  createScene('long-name', 'empty', 'Total value', async (page) => {
    await startNewItem(page);
    await fillField(page, 'Name', LONG_NAME);
    await fillField(page, 'Quantity', '1200');
    await fillField(page, 'Value each', '1249.95');
    await fillField(page, 'Reorder level', '2000');
    await fillField(page, 'Storage location', LONG_NAME);
    await page.getByRole('switch', { name: 'For sale' }).click();
    await fillField(page, 'Asking price', '1100');
    await clickButton(page, 'Save');
  }),
  createScene('validation', 'empty', 'Enter a name for the item.', async (page) => {
    await startNewItem(page);
    await fillField(page, 'Quantity', '1.5');
    await clickButton(page, 'Save');
  }),
  createScene('editor', 'sample', 'Copy to roster', openEditor),
  createScrolledScene('editor-end', 'sample', 'Photos · 1', openEditor),
  createScene('category-picker', 'sample', 'New category', async (page) => {
    await openEditor(page);
    await clickButton(page, 'Category: Kits');
  }),
  createScene('copy-to-roster', 'sample', 'Locomotive or rolling stock?', async (page) => {
    await openEditor(page);
    await clickButton(page, 'Copy to roster');
  }),
  createScene('copied-car', 'sample', 'Reporting mark', async (page) => {
    await openInventory(page);
    await locateText(page, '40 ft boxcar kit').click();
    await clickButton(page, 'Copy to roster');
    await clickButton(page, 'Rolling stock');
  }),
];
