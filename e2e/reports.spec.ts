import { readFile } from 'node:fs/promises';
import { openTab } from './support/actions';
import { readPdfPages } from '../dev/node/pdfText';
import { expect, openPreview, test } from './support/test';

test('previews a filtered roster and shares the same PDF', async ({ page }) => {
  await openPreview(page, 'sample');
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'Locomotive roster' }).click();
  await page.getByRole('radio', { name: 'In shop' }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('document', { name: 'PDF pages' })).toContainText('MILW 156');

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();

  const download = await downloadPromise;
  const bytes = await readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(
    /^Locomotive roster - Easton & Western - \d{4}-\d\d-\d\d\.pdf$/,
  );
  expect((await readPdfPages(bytes))[0]?.text).toContain('1 locomotive Page 1 of 1');
  expect(bytes.includes('+Inter-Regular')).toBe(true);
});
