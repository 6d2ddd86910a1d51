import { clickButton, fillField, openTab } from './support/actions';
import { expect, openPreview, test } from './support/test';

test('focuses the blank name field for the next track', async ({ page }) => {
  await openPreview(page, 'sample');
  await openTab(page, 'Layout');
  await page.getByRole('button', { name: /^Mill Creek/ }).click();
  await clickButton(page, 'Add track');
  await fillField(page, 'Track name', 'House track');

  await clickButton(page, 'Save and add another');

  const nameField = page.getByRole('textbox', { name: 'Track name' });
  await expect(nameField).toHaveValue('');
  await expect(nameField).toBeFocused();
});
