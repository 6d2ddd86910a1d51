import type { Page } from '@playwright/test';
import { locateText, openTab } from '../support/actions';
import type { Scene } from './scenes';

async function openMore(page: Page) {
  await openTab(page, 'More');
  await locateText(page, 'Workbench').waitFor();
}

async function searchHelp(page: Page, search: string) {
  await openMore(page);
  await page.getByRole('button', { name: 'Help', exact: true }).click();
  await page.getByRole('searchbox').fill(search);
}

export const scenes: Scene[] = [
  { name: 'more', data: 'sample', reachState: openMore },
  { name: 'help', data: 'empty', reachState: (page) => searchHelp(page, '') },
  { name: 'help-matches', data: 'empty', reachState: (page) => searchHelp(page, 'undo') },
  { name: 'help-no-matches', data: 'empty', reachState: (page) => searchHelp(page, 'zzz') },
  {
    name: 'help-page',
    data: 'empty',
    async reachState(page) {
      await page.getByRole('button', { name: 'Help for this screen' }).click();
      await locateText(page, 'All help topics').waitFor();
    },
  },
];
