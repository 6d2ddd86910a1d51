import type { Page } from '@playwright/test';
import { clickButton, openTab } from '../support/actions';
import { injectFault } from '../support/faults';
import { createScene, createScrolledScene } from './createScene';
import type { Scene } from './scenes';

async function openSettings(page: Page) {
  await openTab(page, 'More');
  await clickButton(page, 'Settings');
}

export const scenes: Scene[] = [
  createScene('settings', 'empty', 'Paper size', openSettings),
  createScrolledScene('about', 'empty', /^Privacy$/, openSettings),
  createScene('currency', 'empty', 'Euro (EUR)', async (page) => {
    await openSettings(page);
    await page.getByRole('button', { name: /^Currency/ }).click();
  }),
  createScene('save-failed', 'empty', 'Setting not saved', async (page) => {
    await openSettings(page);
    await injectFault(page, 'settingsWrite');
    await page.getByRole('radio', { name: 'A4' }).click();
  }),
];
