import type { Page } from '@playwright/test';
import { clickButton, fillField, locateText } from '../support/actions';
import { injectFault } from '../support/faults';
import { createScene } from './createScene';
import type { Scene } from './scenes';

const LONG_NAME = 'Chicago, Milwaukee, St. Paul and Pacific Railroad, Rocky Mountain Division Line';

async function openEditor(page: Page, tabName = 'Basic A') {
  await locateText(page, 'BN 2085').click();
  await page.getByRole('tab', { name: tabName }).click();
}

export const scenes: Scene[] = [
  createScene('empty', 'empty', 'Add your first locomotive'),
  createScene('list', 'sample', 'BN 2085'),
  createScene('no-matches', 'sample', 'Clear filters', (page) =>
    page.getByRole('searchbox').fill('zzz'),
  ),
  createScene('error', 'sample', 'Try again', async (page) => {
    await locateText(page, 'BN 2085').waitFor();
    await injectFault(page, 'sqlRead');
    await page.getByRole('radio', { name: 'Stored' }).click();
  }),
  createScene('sort', 'sample', 'Newest first', (page) => clickButton(page, 'Sort')),
  createScene('long-name', 'empty', 'DC', async (page) => {
    await clickButton(page, 'Add locomotive');
    await fillField(page, 'Road name', LONG_NAME);
    await fillField(page, 'Road number', 'E-70');
    await fillField(page, 'Model', LONG_NAME);
    await clickButton(page, 'Save');
  }),
  createScene('validation', 'empty', 'Enter a model.', async (page) => {
    await clickButton(page, 'Add locomotive');
    await clickButton(page, 'Save');
  }),
  createScene('editor-error', 'sample', 'Try again', async (page) => {
    await locateText(page, 'BN 2085').waitFor();
    await injectFault(page, 'sqlRead');
    await locateText(page, 'BN 2085').click();
  }),
  createScene('basic-a', 'sample', 'Horsepower', openEditor),
  createScene('basic-b', 'sample', 'Coupler height OK', (page) => openEditor(page, 'Basic B')),
  createScene('shared-address', 'sample', /also uses address/, async (page) => {
    await openEditor(page, 'Basic B');
    await fillField(page, 'DCC address', '2417');
  }),
  createScene('address-validation', 'sample', /^Enter an address/, async (page) => {
    await openEditor(page, 'Basic B');
    await fillField(page, 'DCC address', '');
    await clickButton(page, 'Save');
  }),
  createScene('functions', 'sample', 'Copy from…', (page) => openEditor(page, 'Functions')),
  createScene('copy-functions', 'sample', 'Another locomotive', async (page) => {
    await openEditor(page, 'Functions');
    await clickButton(page, 'Copy from…');
  }),
  createScene('menu', 'sample', 'Duplicate', async (page) => {
    await openEditor(page);
    await clickButton(page, 'More actions');
  }),
  createScene('delete-blocked', 'sample', /Still in use/, async (page) => {
    await openEditor(page);
    await clickButton(page, 'More actions');
    await clickButton(page, 'Delete');
  }),
  createScene('discard', 'sample', 'Keep editing', async (page) => {
    await openEditor(page);
    await fillField(page, 'Model', 'GP40');
    await clickButton(page, 'Back');
  }),
  createScene('save-failed', 'sample', 'Not saved', async (page) => {
    await openEditor(page);
    await injectFault(page, 'sqlWrite');
    await clickButton(page, 'Save');
  }),
];
