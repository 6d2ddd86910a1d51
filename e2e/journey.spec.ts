import type { Page } from '@playwright/test';
import { buffer } from 'node:stream/consumers';
import { readPdfPages } from '../dev/node/pdfText';
import { clickButton, fillField, locateText, openTab } from './support/actions';
import {
  BACKUP_SIZE_PATTERN,
  confirmRestore,
  eraseAllData,
  openBackupScreen,
} from './support/backup';
import { chooseImportFile } from './support/importFiles';
import { chooseOption } from './support/jobs';
import { expect, openPreview, test } from './support/test';

const ROSTER_CSV = `Road name,Road number,Model,DCC address
WM,0042,GP9,42
WM,7471,SD40,7471`;
const STEP_TEXTS = ['Couple to 12 hoppers', 'Run to Thomas'];

async function importRoster(page: Page) {
  await chooseImportFile(page, 'roster.csv', ROSTER_CSV);
  await clickButton(page, 'Review rows');
  await clickButton(page, 'Import 2 locomotives');
  await clickButton(page, 'See locomotives');

  await expect(page.getByRole('button', { name: /WM 0042.*GP9/ })).toBeVisible();
}

async function addLocation(page: Page, name: string, trackName: string, turnoutCount: number) {
  await clickButton(page, 'New location');
  await fillField(page, 'Location name', name);
  await clickButton(page, 'Save');
  await clickButton(page, 'Add track');
  await fillField(page, 'Track name', trackName);
  await fillField(page, 'Turnouts', String(turnoutCount));
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: trackName }).waitFor();
  await clickButton(page, 'Back');
}

async function buildLayout(page: Page) {
  await openTab(page, 'Layout');
  await clickButton(page, 'Edit layout');
  await fillField(page, 'Layout name', 'Blackwater Division');
  await page.getByRole('radio', { name: 'HO', exact: true }).click();
  await clickButton(page, 'Save');
  await addLocation(page, 'Elkins', 'Yard lead', 4);
  await addLocation(page, 'Thomas', 'Mine spur', 1);

  await expect(locateText(page, '5 turnouts in all')).toBeVisible();
}

async function startNewJob(page: Page) {
  await openTab(page, 'Jobs');
  await clickButton(page, 'Add job');
  await fillField(page, 'Job name', 'Coal Turn');
  await chooseOption(page, 'Start location', 'Elkins');
  await chooseOption(page, 'End location', 'Thomas');
  await chooseOption(page, 'End track', 'Mine spur');
  await clickButton(page, 'Assign locomotives');
  await page.getByRole('checkbox', { name: 'WM 7471' }).click();
  await clickButton(page, 'Done (1)');
  for (const [index, text] of STEP_TEXTS.entries()) {
    await clickButton(page, 'Add step');
    await fillField(page, `Step ${index + 1}`, text);
  }
  await clickButton(page, 'Start session');

  await expect(locateText(page, '0 of 2 steps done')).toBeVisible();
}

async function printJobSheet(page: Page) {
  await clickButton(page, 'Print job sheet');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Print');
  const pdfPages = await readPdfPages(await buffer(await (await download).createReadStream()));
  await clickButton(page, 'Back');

  for (const expectedText of ['Coal Turn', 'Mine spur', 'WM 7471', ...STEP_TEXTS])
    expect(pdfPages[0]?.text).toContain(expectedText);
}

async function completeJob(page: Page) {
  for (const name of STEP_TEXTS) await page.getByRole('checkbox', { name }).click();
  await clickButton(page, 'Complete');

  await expect(page.getByRole('button', { name: /Coal Turn.*Done/ })).toBeVisible();
}

async function listItemForSale(page: Page) {
  await openTab(page, 'Inventory');
  await clickButton(page, 'Add item');
  await fillField(page, 'Name', 'Brass caboose');
  await page.getByRole('switch', { name: 'For sale' }).click();
  await fillField(page, 'Asking price', '120');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Brass caboose.*For sale/ })).toBeVisible();
}

async function backUpAndErase(page: Page) {
  await openBackupScreen(page);
  await clickButton(page, 'Back up on this device');
  await locateText(page, BACKUP_SIZE_PATTERN).waitFor();
  await clickButton(page, 'Back');
  await eraseAllData(page);
  await page.reload();
  await openTab(page, 'Jobs');

  await expect(locateText(page, 'Plan your first job')).toBeVisible();
}

async function restoreBackup(page: Page) {
  await openBackupScreen(page);
  await locateText(page, BACKUP_SIZE_PATTERN).click();
  await confirmRestore(page);
  await page.reload();

  await expect(page.getByRole('button', { name: /WM 0042.*GP9/ })).toBeVisible();
  await openTab(page, 'Layout');
  await expect(locateText(page, '5 turnouts in all')).toBeVisible();
  await openTab(page, 'Jobs');
  await expect(page.getByRole('button', { name: /Coal Turn.*Done.*WM 7471/ })).toBeVisible();
  await openTab(page, 'Inventory');
  await expect(page.getByRole('button', { name: /Brass caboose.*For sale/ })).toBeVisible();
}

test('a railroad entered in an empty app returns after a backup, an erase and a restore', async ({
  page,
}) => {
  test.slow();
  await openPreview(page);

  await test.step('import a roster', () => importRoster(page));
  await test.step('build a layout', () => buildLayout(page));
  await test.step('start a new job', () => startNewJob(page));
  await test.step('print the job sheet', () => printJobSheet(page));
  await test.step('complete the job', () => completeJob(page));
  await test.step('list an item for sale', () => listItemForSale(page));
  await test.step('back up and erase', () => backUpAndErase(page));
  await test.step('restore the backup', () => restoreBackup(page));
});
