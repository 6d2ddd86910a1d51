import { locateText } from './support/actions';
import { addAndOpenPdf } from './support/references';
import { expect, openPreview, test } from './support/test';

test.beforeEach(({ page }) => openPreview(page, 'empty'));

test('shows an added PDF with its page count', async ({ page }) => {
  await addAndOpenPdf(page, 'valid');

  await expect(locateText(page, '14 AWG')).toBeVisible();
  await expect(locateText(page, 'Page 1 of 1')).toBeVisible();
});

test('reports a truncated PDF as damaged', async ({ page }) => {
  await addAndOpenPdf(page, 'truncated');

  await expect(locateText(page, 'File is missing or damaged')).toBeVisible();
});

test('reports an encrypted PDF as needing a password', async ({ page }) => {
  await addAndOpenPdf(page, 'passwordProtected');

  await expect(locateText(page, 'This PDF needs a password')).toBeVisible();
});
