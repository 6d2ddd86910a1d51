import { screen, waitFor } from '@testing-library/react-native';
import { saveItem } from '@yardbook/core/inventory/commands';
import { createBlankItem } from '@yardbook/core/inventory/schema';
import { fillField, openTab, pressButton, pressControl, pressText } from '../support/actions';
import { createPhotoDraft, createTestApp, insertItem } from '../support/testApp';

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

test('9. Copy to roster', async () => {
  const { context, launchApp } = await createTestApp();
  const photos = [await createPhotoDraft(context)];
  await saveItem(context, { ...createBlankItem(), name: '40 ft boxcar kit', photos });
  await launchApp();
  await openTab('Inventory');
  await pressText('40 ft boxcar kit');

  await pressButton('Copy to roster');
  await pressButton('Rolling stock');

  await screen.findByLabelText('Reporting mark');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('40 ft boxcar kit');
  expect(screen.getByText('Photos · 1')).toBeOnTheScreen();
});
