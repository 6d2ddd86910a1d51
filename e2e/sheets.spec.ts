import { clickButton, openTab } from './support/actions';
import { expect, openPreview, test } from './support/test';

test('focuses the name field of the category sheet', async ({ page }) => {
  await openPreview(page, 'empty');
  await openTab(page, 'More');
  await clickButton(page, 'Categories');

  await clickButton(page, 'New category');

  await expect(page.getByLabel('Category name')).toBeFocused();
});
