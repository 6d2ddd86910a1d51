import { screen, waitFor } from '@testing-library/react-native';
import type { CoreContext } from '@yardbook/core/context';
import { selectItems } from '@yardbook/core/inventory/queries';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressMenuAction,
  pressText,
} from '../support/actions';
import { createTestApp, insertItem } from '../support/testApp';

async function startNewItem() {
  const app = await createTestApp();
  await app.launchApp();
  await openTab('Inventory');
  await pressButton('Add item');
  await fillField('Name', 'Depot kit');
  return app;
}

async function openStoredItem(overrides: Parameters<typeof insertItem>[1] = {}) {
  const app = await createTestApp();
  await insertItem(app.context, { name: 'Depot kit', ...overrides });
  await app.launchApp();
  await openTab('Inventory');
  await pressText('Depot kit');
  await screen.findByLabelText('Name');
  return app;
}

async function saveAndListItems({ database }: CoreContext) {
  await pressButton('Save');
  await screen.findByText('Depot kit saved');
  return selectItems(database, {}).execute();
}

test('hides the asking price until the item is for sale', async () => {
  await startNewItem();
  expect(screen.queryByLabelText('Asking price')).toBeNull();

  await pressControl('switch', 'For sale');

  expect(screen.getByLabelText('Asking price')).toBeOnTheScreen();
});

test('requires an asking price for an item that is for sale', async () => {
  await startNewItem();
  await pressControl('switch', 'For sale');

  await pressButton('Save');

  expect(await screen.findByText('Enter an asking price.')).toBeOnTheScreen();
});

test('steps the quantity down to zero and no further', async () => {
  await startNewItem();

  await pressButton('One fewer');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0');
  expect(screen.getByRole('button', { name: 'One fewer' })).toBeDisabled();
});

test('steps a blank quantity up to 1', async () => {
  await startNewItem();
  await fillField('Quantity', '');

  await pressButton('One more');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
});

test('selects a category that is created in the editor', async () => {
  const { context } = await startNewItem();

  await pressButton('Category: No category');
  await pressButton('New category');
  await fillField('Category name', 'Kits');
  await pressButton('Save category');
  await screen.findByLabelText('Category: Kits');

  expect(await saveAndListItems(context)).toMatchObject([{ categoryName: 'Kits' }]);
});

test('keeps the kind and storage location after "Save and add another"', async () => {
  await startNewItem();
  await pressControl('radio', 'Structure');
  await fillField('Storage location', 'Shelf B');

  await pressButton('Save and add another');

  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  expect(screen.getByRole('radio', { name: 'Structure' })).toBeChecked();
  expect(screen.getByLabelText('Storage location')).toHaveDisplayValue('Shelf B');
});

test('saves an untouched unit value unrounded', async () => {
  const { context } = await openStoredItem({ quantity: 3, unitValue: 10 / 3 });

  expect(await saveAndListItems(context)).toMatchObject([{ value: 10 }]);
});

test('deletes an item after asking', async () => {
  await openStoredItem();

  await pressMenuAction('Delete');
  await screen.findByText('Delete Depot kit?');
  await pressButton('Delete');

  expect(await screen.findByText('Add your first item')).toBeOnTheScreen();
});

test('shows a stored price with both of its decimals', async () => {
  await openStoredItem({ unitValue: 12.5 });

  expect(screen.getByLabelText('Value each')).toHaveDisplayValue('12.50');
});
