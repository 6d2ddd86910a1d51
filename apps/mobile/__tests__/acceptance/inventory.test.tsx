import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressControl } from '../support/actions';
import { createTestApp, insertItem } from '../support/testApp';

test('6. Reorder badge', async () => {
  const { context, launchApp } = await createTestApp();
  await insertItem(context, { name: 'Rail joiners', quantity: 3, reorderLevel: 2 });
  await launchApp();
  await openTab('Inventory');
  await pressButton('New item');
  await fillField('Name', 'No. 148 couplers');
  await fillField('Quantity', '2');
  await fillField('Reorder level', '2');
  await pressButton('Save');

  await pressControl('checkbox', 'Needs reorder');

  await waitFor(() => expect(screen.queryByText('Rail joiners')).toBeNull());
  expect(screen.getByText('No. 148 couplers')).toBeOnTheScreen();
  expect(screen.getByLabelText('Inventory, 1 to reorder')).toHaveTextContent(/1Inventory$/);
});
