import type { Page } from '@playwright/test';
import { locateText } from '../support/actions';
import {
  clickButton,
  confirmErase,
  confirmRestore,
  eraseAllData,
  openBackupScreen,
  openEraseScreen,
  pickBackupFile,
} from '../support/backup';
import { injectFault } from '../support/faults';
import type { Scene } from './scenes';

async function openBackupActions(page: Page): Promise<void> {
  await openBackupScreen(page);
  await clickButton(page, 'Back up on this device');
  await clickButton(page, /^More actions for/);
  await locateText(page, 'Backup saved on this device').waitFor({ state: 'hidden' });
}

async function openRestoreSummary(page: Page): Promise<void> {
  await openBackupActions(page);
  await clickButton(page, 'Restore');
  await locateText(page, 'Backup made').waitFor();
}

/** Runs in the page. */
async function deleteOnePdf(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await (await root.getDirectoryHandle('documents')).getDirectoryHandle('pdfs');
  for await (const name of directory.keys()) return directory.removeEntry(name);
}

export const scenes: Scene[] = [
  { name: 'empty', data: 'empty', reachState: openBackupScreen },
  {
    name: 'reminder',
    data: 'sample',
    async reachState(page) {
      await page.getByRole('tab', { name: 'More' }).click();
      await locateText(page, 'You haven’t backed up yet.').waitFor();
    },
  },
  {
    name: 'choose-location',
    data: 'sample',
    async reachState(page) {
      await openBackupScreen(page);
      await clickButton(page, 'Choose location');
      await locateText(page, 'Send it with another app').waitFor();
    },
  },
  {
    name: 'progress',
    data: 'sample',
    async reachState(page) {
      await openBackupScreen(page);
      await injectFault(page, 'fileWrite', 'stall');
      await clickButton(page, 'Back up on this device');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'missing-file',
    data: 'sample',
    async reachState(page) {
      await openBackupScreen(page);
      await page.evaluate(deleteOnePdf);
      await clickButton(page, 'Back up on this device');
      await locateText(page, /already missing/).waitFor();
    },
  },
  {
    name: 'list-error',
    data: 'empty',
    centeredText: 'Try again',
    async reachState(page) {
      await injectFault(page, 'fileRead');
      await openBackupScreen(page);
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  { name: 'actions', data: 'sample', reachState: openBackupActions },
  { name: 'restore-summary', data: 'sample', reachState: openRestoreSummary },
  {
    name: 'restore-question',
    data: 'sample',
    async reachState(page) {
      await openRestoreSummary(page);
      await clickButton(page, 'Restore this backup');
      await locateText(page, /^Restore the backup from/).waitFor();
    },
  },
  {
    name: 'with-safety-copy',
    data: 'sample',
    centeredText: /^Before a restore/,
    async reachState(page) {
      await openRestoreSummary(page);
      await confirmRestore(page);
      await clickButton(page, 'OK');
      await locateText(page, /^Before a restore/).waitFor();
    },
  },
  {
    name: 'not-a-backup',
    data: 'empty',
    async reachState(page) {
      await openBackupScreen(page);
      await pickBackupFile(page, Buffer.from('Name,Quantity'));
      await locateText(page, /isn’t a Yardbook backup/).waitFor();
    },
  },
  {
    name: 'erase',
    data: 'sample',
    async reachState(page) {
      await openEraseScreen(page);
      await page.getByLabel('Type ERASE to confirm').fill('ERASE');
    },
  },
  {
    name: 'no-space-for-safety-copy',
    data: 'sample',
    async reachState(page) {
      await openEraseScreen(page);
      await injectFault(page, 'storageFull');
      await confirmErase(page);
      await locateText(page, 'The safety copy couldn’t be saved').waitFor();
    },
  },
  { name: 'erased', data: 'sample', reachState: eraseAllData },
];
