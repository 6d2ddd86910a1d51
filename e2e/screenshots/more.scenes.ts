import type { Page } from '@playwright/test';
import type { FaultName } from '../../dev/browser/faults';
import { openTab } from '../support/actions';
import { injectFault } from '../support/faults';
import type { Scene } from './scenes';

async function restartWithFault(page: Page, faultName: FaultName) {
  await injectFault(page, faultName);
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
}

async function openMore(page: Page) {
  await openTab(page, 'More');
  await page.getByText('Workbench').waitFor();
}

async function searchHelp(page: Page, search: string) {
  await openMore(page);
  await page.getByRole('button', { name: 'Help', exact: true }).click();
  await page.getByRole('searchbox').fill(search);
}

export const scenes: Scene[] = [
  { name: 'open-failed', data: 'empty', reachState: (page) => restartWithFault(page, 'sqlOpen') },
  {
    name: 'newer-database',
    data: 'empty',
    reachState: (page) => restartWithFault(page, 'newerDatabase'),
  },
  { name: 'more', data: 'sample', reachState: openMore },
  { name: 'help', data: 'empty', reachState: (page) => searchHelp(page, '') },
  { name: 'help-no-matches', data: 'empty', reachState: (page) => searchHelp(page, 'zzz') },
  {
    name: 'help-page',
    data: 'empty',
    async reachState(page) {
      await page.getByRole('button', { name: 'Help for this screen' }).click();
      await page.getByText('All help topics').waitFor();
    },
  },
];
