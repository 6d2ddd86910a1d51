import { buffer } from 'node:stream/consumers';
import { locateText } from './support/actions';
import {
  BACKUP_SIZE_PATTERN,
  clickButton,
  confirmRestore,
  eraseAllData,
  openBackupScreen,
  pickBackupFile,
} from './support/backup';
import { clearFault, injectFault } from './support/faults';
import { expect, openPreview, test } from './support/test';

test('restores a saved file, with its photos, after everything is erased', async ({ page }) => {
  await openPreview(page, 'sample');
  await openBackupScreen(page);
  await clickButton(page, 'Choose location');
  const download = page.waitForEvent('download');
  await clickButton(page, /^Save to a folder/);
  const backupBytes = await buffer(await (await download).createReadStream());
  await clickButton(page, 'Back');
  await eraseAllData(page);

  await clickButton(page, 'Open Backup & Restore');
  await pickBackupFile(page, backupBytes);
  await confirmRestore(page);

  await openPreview(page);
  await expect(locateText(page, 'BN 2085')).toBeVisible();
  await expect(page.locator('img[src*="photos/"]').first()).not.toHaveJSProperty('naturalWidth', 0);
});

test('keeps a setting that was changed after a restore', async ({ page }) => {
  await openPreview(page, 'sample');
  await openBackupScreen(page);
  await clickButton(page, 'Back up on this device');
  await locateText(page, BACKUP_SIZE_PATTERN).click();
  await confirmRestore(page);
  await clickButton(page, 'OK');
  await clickButton(page, 'Back');
  await clickButton(page, 'Settings');
  await page.getByRole('radio', { name: 'A4' }).click();

  await openPreview(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, 'Settings');

  await expect(page.getByRole('radio', { name: 'A4' })).toBeChecked();
});

test('keeps no backup after Cancel', async ({ page }) => {
  await openPreview(page, 'sample');
  await openBackupScreen(page);
  await injectFault(page, 'fileWrite', 'stall');
  await clickButton(page, 'Back up on this device');

  await clickButton(page, 'Cancel');
  await clearFault(page, 'fileWrite');

  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(locateText(page, 'No backup yet').last()).toBeVisible();
  await expect(locateText(page, BACKUP_SIZE_PATTERN)).toHaveCount(0);
});
