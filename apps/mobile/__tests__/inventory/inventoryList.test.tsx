import { screen, waitFor } from '@testing-library/react-native';
import { insertCategory } from '../../../../packages/core/__tests__/support/workbenchRecords';
import { fillField, openTab, pressButton, pressControl, pressText } from '../support/actions';
import { createTestApp, insertItem } from '../support/testApp';

async function openStockedInventory() {
  const app = await createTestApp();
  const categoryId = await insertCategory(app.context, 'Kits');
  await insertItem(app.context, {
    name: 'Couplers',
    quantity: 2,
    unitValue: 4.75,
    reorderLevel: 4,
  });
  await insertItem(app.context, {
    name: 'Depot',
    categoryId,
    unitValue: 54,
    storageLocation: 'Shelf B',
    forSale: true,
    askingPrice: 45,
  });
  await app.launchApp();
  await openTab('Inventory');
  await screen.findByText('Total value');
  return app;
}

/** In tree order, which is the screen order only until FlashList recycles a row. */
function listRowNames() {
  return screen.queryAllByText(/^(Couplers|Depot)$/).map((text) => text.props.children as string);
}

test('shows the quantity, value and asking price on a row', async () => {
  await openStockedInventory();

  expect(await screen.findByRole('button', { name: /Depot/ })).toHaveTextContent(
    /Qty 1 · Shelf B\$54\.00For sale \$45\.00$/,
  );
});

test('shows the total value', async () => {
  await openStockedInventory();

  expect(screen.getByText('$63.50')).toBeOnTheScreen();
});

test('filters to the items for sale and totals them', async () => {
  await openStockedInventory();

  await pressControl('checkbox', 'For sale');

  await screen.findByText('1 of 2 items');
  await waitFor(() => expect(listRowNames()).toEqual(['Depot']));
  expect(screen.queryByText('$63.50')).toBeNull();
});

test('filters to the items without a category', async () => {
  await openStockedInventory();

  await pressButton('Category: All');
  await pressControl('radio', 'No category');

  await waitFor(() => expect(listRowNames()).toEqual(['Couplers']));
});

test('drops the filter of a category that has been deleted', async () => {
  await openStockedInventory();
  await pressButton('Category: All');
  await pressControl('radio', 'Kits');
  await waitFor(() => expect(listRowNames()).toEqual(['Depot']));

  await openTab('More');
  await pressText('Categories');
  await pressText('Kits');
  await pressButton('Delete');
  await screen.findByText('Delete Kits?');
  await pressButton('Delete');
  await screen.findByText('Kits deleted');
  await pressButton('Back');
  await openTab('Inventory');

  await waitFor(() => expect(listRowNames()).toHaveLength(2));
});

test('restores the list when the filters are cleared', async () => {
  await openStockedInventory();
  await fillField(/^Search/, 'zzz');

  await pressButton('Clear filters');

  await waitFor(() => expect(listRowNames()).toHaveLength(2));
});

test('keeps the sort order after a restart', async () => {
  const { launchApp } = await openStockedInventory();
  await pressButton('Sort');
  await pressControl('radio', 'Highest value');

  await launchApp();
  await openTab('Inventory');

  await waitFor(() => expect(listRowNames()).toEqual(['Depot', 'Couplers']));
});
