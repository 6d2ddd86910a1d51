import type { Page } from '@playwright/test';
import { clickButton, locateText, openTab } from '../support/actions';
import { injectFault } from '../support/faults';
import { createScene } from './createScene';
import type { Scene } from './scenes';

async function openSearch(page: Page) {
  await openTab(page, 'More');
  await clickButton(page, 'Search everything');
  await locateText(page, 'Do I already own this?').waitFor();
}

async function searchFor(page: Page, text: string) {
  await openSearch(page);
  await page.getByRole('searchbox').fill(text);
}

export const scenes: Scene[] = [
  createScene('prompt', 'sample', 'Do I already own this?', openSearch),
  createScene('results', 'sample', /^Cars ·/, (page) => searchFor(page, 'box')),
  createScene('other-groups', 'sample', /^Locations ·/, (page) => searchFor(page, 'mill')),
  createScene('group', 'sample', /^Matching/, async (page) => {
    await searchFor(page, 'train room');
    await page.getByRole('button', { name: /^Show all \d+ locomotives/ }).click();
  }),
  createScene('no-matches', 'sample', 'Start over', (page) => searchFor(page, 'zzz')),
  createScene('error', 'sample', 'Try again', async (page) => {
    await openSearch(page);
    await injectFault(page, 'sqlRead');
    await page.getByRole('searchbox').fill('box');
  }),
];
