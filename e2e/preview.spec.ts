import { locateText } from './support/actions';
import { clearFault, injectFault } from './support/faults';
import { expect, openPreview, test } from './support/test';

test('starts empty', async ({ page }) => {
  await openPreview(page);

  await expect(locateText(page, 'Add your first locomotive')).toBeVisible();
});

test('shows stored photos after a reload', async ({ page }) => {
  await openPreview(page, 'sample');

  await page.reload();

  const thumbnail = page.getByRole('button', { name: 'BN 2085' }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 384);
});

test('loads no data set into a database that has records', async ({ page }) => {
  await openPreview(page, 'sample');

  await openPreview(page, 'usual');

  await expect(locateText(page, '10 locomotives · 7 available')).toBeVisible();
});

test('keeps the records when the database opens only on the second try', async ({ page }) => {
  await openPreview(page, 'sample');
  await injectFault(page, 'sqlOpen');
  await page.reload();
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await retryButton.waitFor();

  await clearFault(page, 'sqlOpen');
  await retryButton.click();

  await expect(locateText(page, 'BN 2085')).toBeVisible();
});
