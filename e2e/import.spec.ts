import { readFile } from 'node:fs/promises';
import { clickButton, fillField, locateText } from './support/actions';
import { clearFault, injectFault } from './support/faults';
import { chooseImportFile, createItemsZip, openMoreItem } from './support/importFiles';
import { expect, openPreview, test } from './support/test';

test('imports a ZIP after its errors are fixed, and shows its photos', async ({ page }) => {
  await openPreview(page);
  await chooseImportFile(page, 'my-trains.zip', await createItemsZip());
  await clickButton(page, 'Review rows');

  await locateText(page, 'Cinders, black', { exact: true }).click();
  await fillField(page, 'Quantity', '3');
  await clickButton(page, 'Use these values');
  await clickButton(page, 'Leave it out');
  await clickButton(page, 'Import 6 items');
  await clickButton(page, 'See inventory');

  await expect(locateText(page, 'Cinders, black')).toBeVisible();
  await expect(locateText(page, 'Coaling tower')).toBeHidden();
  await expect
    .poll(() =>
      page.evaluate(
        () => [...document.images].filter(({ naturalWidth }) => naturalWidth === 320).length,
      ),
    )
    .toBe(2);
});

test('records nothing when the commit is cancelled', async ({ page }) => {
  await openPreview(page);
  await chooseImportFile(page, 'my-trains.zip', await createItemsZip());
  await clickButton(page, 'Review rows');
  await clickButton(page, 'Leave both out');
  await injectFault(page, 'imageDecode', 'stall');

  await clickButton(page, 'Import 5 items');
  await clickButton(page, 'Cancel');
  await clearFault(page, 'imageDecode');
  await expect(locateText(page, 'Canceling…')).toBeHidden();

  await page.reload();
  await openMoreItem(page, 'Import');
  await expect(locateText(page, 'No imports yet')).toBeVisible();
});

test('reads a Windows-1252 DecoderPro roster', async ({ page }) => {
  const xml =
    '<roster-config><roster><locomotive id="1" roadName="ÖBB" roadNumber="2016" model="Hercules" dccAddress="16" /></roster></roster-config>';
  await openPreview(page);

  await chooseImportFile(page, 'roster.xml', Buffer.from(xml, 'latin1'));
  await clickButton(page, 'Review rows');

  await expect(locateText(page, 'ÖBB 2016')).toBeVisible();
});

test('recognizes every row of its own ZIP export', async ({ page }) => {
  await openPreview(page, 'sample');
  await openMoreItem(page, 'Export');
  await page.getByRole('radio', { name: /^Locomotives/ }).click();
  await page.getByRole('radio', { name: /^ZIP with photos/ }).click();
  const download = page.waitForEvent('download');
  await clickButton(page, 'Share ZIP');
  const zip = await readFile(await (await download).path());

  await page.reload();
  await chooseImportFile(page, 'export.zip', zip);
  await clickButton(page, 'Review rows');
  await expect(page.getByRole('button', { name: 'Import 0 locomotives' })).toBeVisible();
  await clickButton(page, 'Include');

  await expect(page.getByRole('tab', { name: 'Left out 0' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Errors 0' })).toBeVisible();
});
