import type { Page } from '@playwright/test';
import { clickButton, locateText, openLocomotive, openTab } from '../support/actions';
import { injectFault } from '../support/faults';
import { createScene } from './createScene';
import type { Scene } from './scenes';

async function openMenu(page: Page, locomotiveName: string) {
  await openLocomotive(page, locomotiveName);
  await clickButton(page, 'More actions');
}

async function openLog(page: Page, locomotiveName: string) {
  await openMenu(page, locomotiveName);
  await clickButton(page, 'Service log');
}

export const scenes: Scene[] = [
  createScene('roster', 'sample', 'Service due', (page) => page.getByRole('searchbox').fill('UP')),
  createScene('empty', 'sample', 'No work logged yet', (page) => openLog(page, 'ATSF 2417')),
  createScene('log', 'sample', /^Next due/, (page) => openLog(page, 'BN 2085')),
  createScene('due', 'sample', 'Log as done', (page) => openLog(page, 'UP 1004')),
  createScene('error', 'sample', 'Try again', async (page) => {
    await openMenu(page, 'BN 2085');
    await injectFault(page, 'sqlRead');
    await clickButton(page, 'Service log');
  }),
  createScene('log-as-done', 'sample', /clears the earlier due date/, async (page) => {
    await openLog(page, 'UP 1004');
    await clickButton(page, 'Log as done');
  }),
  createScene('validation', 'sample', 'Describe the work.', async (page) => {
    await openLog(page, 'BN 2085');
    await clickButton(page, 'New entry');
    await clickButton(page, 'Save');
  }),
  createScene('delete', 'sample', /^Delete .* entry\?$/, async (page) => {
    await openLog(page, 'UP 1004');
    await locateText(page, 'Greased the gear towers').click();
    await locateText(page, 'Work done').waitFor();
    await clickButton(page, 'More actions');
    await clickButton(page, 'Delete');
  }),
  createScene('all-due', 'usual', /due, oldest first/, async (page) => {
    await openTab(page, 'More');
    await page.getByRole('button', { name: /^Tasks/ }).click();
    await page.getByRole('button', { name: /^Show all/ }).click();
  }),
];
