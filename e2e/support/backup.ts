import type { Page } from '@playwright/test';
import { locateText } from './actions';

/** The detail line of a stored backup that is not a safety copy. */
export const BACKUP_SIZE_PATTERN = /^[\d.]+ [KM]B$/;

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function openBackupScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, /^Backup & Restore/);
  await locateText(page, 'Restore from a file').waitFor();
}

export async function openEraseScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, 'Settings');
  await clickButton(page, /^Erase all data/);
}

export async function confirmErase(page: Page): Promise<void> {
  await page.getByLabel('Type ERASE to confirm').fill('ERASE');
  await clickButton(page, 'Erase everything');
  await clickButton(page, 'Erase');
}

export async function eraseAllData(page: Page): Promise<void> {
  await openEraseScreen(page);
  await confirmErase(page);
  await locateText(page, 'Yardbook is empty').waitFor();
}

export async function pickBackupFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, /^Restore from a file/);
  await (
    await fileChooser
  ).setFiles({ name: 'Basement.mrrbak', mimeType: 'application/octet-stream', buffer });
}

export async function confirmRestore(page: Page): Promise<void> {
  await clickButton(page, 'Restore this backup');
  await clickButton(page, 'Restore');
  await locateText(page, 'Backup restored').waitFor();
}
