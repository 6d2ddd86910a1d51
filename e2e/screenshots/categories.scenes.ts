import type { Page } from '@playwright/test';
import { clickButton, fillField, locateText, openTab } from '../support/actions';
import { injectFault } from '../support/faults';
import { createScene } from './createScene';
import type { Scene } from './scenes';

async function openCategories(page: Page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Categories/ }).click();
}

async function openActions(page: Page) {
  await openCategories(page);
  await page.getByRole('button', { name: /^Track/ }).click();
}

export const scenes: Scene[] = [
  createScene('empty', 'empty', 'Add category', openCategories),
  createScene('list', 'sample', 'Couplers', openCategories),
  createScene('error', 'sample', 'Try again', async (page) => {
    await openTab(page, 'More');
    await locateText(page, '5 open').waitFor();
    await injectFault(page, 'sqlRead');
    await openCategories(page);
  }),
  createScene('actions', 'sample', 'Rename', openActions),
  createScene('rename', 'sample', 'Rename category', async (page) => {
    await openActions(page);
    await clickButton(page, 'Rename');
  }),
  createScene('duplicate-name', 'sample', /You already have/, async (page) => {
    await openCategories(page);
    await clickButton(page, 'New category');
    await fillField(page, 'Category name', 'track');
    await clickButton(page, 'Save category');
  }),
  createScene('delete', 'sample', /will be kept/, async (page) => {
    await openActions(page);
    await clickButton(page, 'Delete');
  }),
];
