import type { Page } from '@playwright/test';
import { clickButton, fillField, locateText, openTab } from '../support/actions';
import { injectFault } from '../support/faults';
import { createScene, createScrolledScene } from './createScene';
import type { Scene } from './scenes';

const LONG_NAME =
  'Chicago, Milwaukee and Pacific Junction, Rocky Mountain Division Interchange Yard';

const openLayout = (page: Page) => openTab(page, 'Layout');

async function openEditor(page: Page) {
  await openLayout(page);
  await clickButton(page, 'Edit layout');
}

async function openLocation(page: Page) {
  await openLayout(page);
  await page.getByRole('button', { name: /^Mill Creek/ }).click();
}

async function openLocationRow(page: Page, name: RegExp) {
  await openLocation(page);
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: 'Save' }).waitFor();
}

async function addLocation(page: Page) {
  await openLayout(page);
  await clickButton(page, 'Add location');
  await fillField(page, 'Location name', LONG_NAME);
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: 'Add track' }).waitFor();
}

async function requestDelete(page: Page) {
  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete');
}

export const scenes: Scene[] = [
  createScene('empty', 'empty', 'Add your first town or yard', openLayout),
  createScene('table', 'sample', /turnouts in all/, openLayout),
  createScene('table-scrolled', 'usual', /turnouts in all/, async (page) => {
    await openLayout(page);
    await locateText(page, /turnouts in all/).hover();
    await page.mouse.wheel(0, 500);
  }),
  createScene('long-name', 'empty', /turnouts in all/, async (page) => {
    await addLocation(page);
    await clickButton(page, 'Back');
  }),
  createScene('error', 'sample', 'Try again', async (page) => {
    await injectFault(page, 'sqlRead');
    // The tab is preloaded, so the fault must be in effect from the launch.
    await page.reload();
    await openLayout(page);
  }),
  createScene('editor', 'sample', 'Gauge', openEditor),
  createScene('editor-metric', 'empty', 'Scale name', async (page) => {
    await openEditor(page);
    await page.getByRole('radio', { name: 'Metric' }).click();
    await page.getByRole('radio', { name: 'Other' }).click();
  }),
  createScrolledScene('editor-validation', 'empty', /^Enter a/, async (page) => {
    await openEditor(page);
    await fillField(page, 'Width, feet', 'wide');
    await clickButton(page, 'Save');
  }),
  createScene('location', 'sample', 'Add track', openLocation),
  createScene('location-empty', 'empty', 'Add track', addLocation),
  createScene('location-editor', 'empty', 'Enter a name for the location.', async (page) => {
    await openLayout(page);
    await clickButton(page, 'Add location');
    await clickButton(page, 'Save');
  }),
  createScene('location-menu', 'empty', 'Edit name and notes', async (page) => {
    await addLocation(page);
    await clickButton(page, 'More actions');
  }),
  createScene('delete-blocked', 'sample', /Still in use/, async (page) => {
    await openLocation(page);
    await requestDelete(page);
  }),
  createScene('track', 'sample', 'Track name', (page) => openLocationRow(page, /^Team spur/)),
  createScene('track-validation', 'sample', 'Enter a name for the track.', async (page) => {
    await openLocation(page);
    await clickButton(page, 'Add track');
    await fillField(page, 'Length, feet', '1,250');
    await clickButton(page, 'Save');
  }),
  createScene('track-delete', 'sample', /This track is used by/, async (page) => {
    await openLocationRow(page, /^Team spur/);
    await requestDelete(page);
  }),
  createScene('structure', 'sample', 'Structure name', (page) =>
    openLocationRow(page, /^Freight house/),
  ),
  createScene('device-validation', 'sample', /^Enter a name/, async (page) => {
    await openLocation(page);
    await clickButton(page, 'Add device');
    await clickButton(page, 'Save');
  }),
];
