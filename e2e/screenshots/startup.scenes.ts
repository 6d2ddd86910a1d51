import type { Page } from '@playwright/test';
import type { FaultName } from '../../dev/browser/faults';
import { locateText } from '../support/actions';
import { clickButton, openBackupScreen } from '../support/backup';
import { injectFault } from '../support/faults';
import type { Scene } from './scenes';

async function restartWithFault(page: Page, fault: FaultName, expectedTitle: string) {
  await injectFault(page, fault);
  await page.reload();
  await page.getByRole('heading', { name: expectedTitle }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'first-list',
    data: 'sample',
    reachState: (page) => locateText(page, 'BN 2085').waitFor(),
  },
  {
    name: 'database-fails-to-open',
    data: 'empty',
    reachState: (page) => restartWithFault(page, 'sqlOpen', 'Your records couldn’t be opened'),
  },
  {
    name: 'failure-help',
    data: 'empty',
    reachState: async (page) => {
      await restartWithFault(page, 'sqlOpen', 'Your records couldn’t be opened');
      await page.getByRole('button', { name: 'Help for this screen' }).click();
      await page.getByRole('heading', { name: 'What to try' }).waitFor();
    },
  },
  {
    name: 'save-a-copy',
    data: 'sample',
    reachState: async (page) => {
      await openBackupScreen(page);
      await clickButton(page, 'Back up on this device');
      await locateText(page, 'Backup saved on this device').waitFor();
      await restartWithFault(page, 'sqlOpen', 'Your records couldn’t be opened');
      await clickButton(page, 'Save a copy');
      await locateText(page, 'Choose what to save').waitFor();
    },
  },
  {
    name: 'database-from-newer-app',
    data: 'empty',
    reachState: (page) => restartWithFault(page, 'newerDatabase', 'Update Yardbook'),
  },
];
