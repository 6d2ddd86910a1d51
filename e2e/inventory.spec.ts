import { clickButton, fillField, locateText, openTab } from './support/actions';
import { expect, openPreview, test } from './support/test';

test('finds an item by its new category after a reload', async ({ page }) => {
  await openPreview(page, 'empty');
  await openTab(page, 'Inventory');
  await clickButton(page, 'Add item');
  await fillField(page, 'Name', 'No. 148');
  await clickButton(page, 'One more');
  await fillField(page, 'Value each', '4,75');
  await clickButton(page, 'Category: No category');
  await clickButton(page, 'New category');
  await fillField(page, 'Category name', 'Couplers');
  await clickButton(page, 'Save category');
  await page.getByRole('button', { name: 'Category: Couplers' }).waitFor();
  await clickButton(page, 'Save');
  await locateText(page, 'No. 148 saved').waitFor();

  await page.reload();
  await openTab(page, 'Inventory');
  await page.getByRole('searchbox', { name: /category/ }).fill('couplers');

  await expect(locateText(page, '1 of 1 item')).toBeVisible();
  await expect(page.getByTestId('item-row')).toContainText('No. 148Qty 2$9.50');
});

test('focuses the name field for the next entry', async ({ page }) => {
  await openPreview(page, 'empty');
  await openTab(page, 'Inventory');
  await clickButton(page, 'Add item');
  await fillField(page, 'Name', 'Depot kit');
  await fillField(page, 'Notes', 'Unopened');

  await clickButton(page, 'Save and add another');

  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await expect(nameField).toBeFocused();
  await expect(nameField).toBeInViewport();
});
