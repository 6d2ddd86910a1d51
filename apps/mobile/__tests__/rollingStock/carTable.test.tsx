import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getColumnWidths, saveColumnWidth } from '@yardbook/core/rollingStock/columnWidths';
import { insertLayoutScale } from '../../../../packages/core/__tests__/support/carRecords';
import { fillField, pressButton, pressControl } from '../support/actions';
import { createTestApp, insertCar } from '../support/testApp';

async function openTable(scale = 'HO') {
  const testApp = await createTestApp();
  const { context } = testApp;
  await insertLayoutScale(context, scale);
  await insertCar(context, { number: '1', emptyWeight: 4, lengthScaleFeet: 40, loads: ['Coal'] });
  await insertCar(context, { number: '2', emptyWeight: 90, weightUnit: 'g', lengthScaleFeet: 40 });
  await testApp.launchApp();
  await pressControl('tab', 'Rolling Stock');
  await screen.findByText('ATSF 1');
  return testApp;
}

/** Reads the rows by FlashList's cell index, because recycled cells are not in tree order. */
function listCarNames() {
  return screen.getAllByText(/^ATSF \d$/).map((_cell, index) => {
    const row = screen.UNSAFE_getByProps({ index, target: 'Cell' });
    return within(row).getByText(/^ATSF \d$/).children[0];
  });
}

test('sorts by a pressed heading', async () => {
  await openTable();

  await pressButton('Sort by Empty');

  await waitFor(() => expect(listCarNames()).toEqual(['ATSF 2', 'ATSF 1']));
});

test('reverses the order when the sorted heading is pressed', async () => {
  await openTable();

  await pressButton('Car, sorted ascending');

  await waitFor(() => expect(listCarNames()).toEqual(['ATSF 2', 'ATSF 1']));
});

test('searches by load', async () => {
  await openTable();

  await fillField(/^Search:/, 'coal');

  await waitFor(() => expect(listCarNames()).toEqual(['ATSF 1']));
});

test('filters to underweight cars', async () => {
  await openTable();

  await pressControl('checkbox', 'Underweight');

  await waitFor(() => expect(listCarNames()).toEqual(['ATSF 2']));
});

test('has no weight advice for a scale without a standard', async () => {
  await openTable('Z');

  expect(screen.queryByText('Underweight')).toBeNull();
  expect(screen.queryByText('NMRA')).toBeNull();
});

test('converts the displayed weights to grams', async () => {
  await openTable();

  await pressControl('radio', 'g');

  expect(await screen.findByText('113 g')).toBeOnTheScreen();
});

test('saves a width set by the accessibility action', async () => {
  const { context, launchApp } = await openTable();
  await saveColumnWidth(context, { tableKey: 'rollingStock', columnKey: 'type', width: 100 });
  await launchApp();

  fireEvent(await screen.findByRole('button', { name: 'Sort by Type' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'widen' },
  });

  await waitFor(async () =>
    expect(await getColumnWidths(context.database, 'rollingStock')).toEqual({ type: 132 }),
  );
});
