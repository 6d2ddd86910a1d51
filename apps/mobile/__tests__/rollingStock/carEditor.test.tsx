import { screen } from '@testing-library/react-native';
import { getCarInput } from '@yardbook/core/rollingStock/queries';
import type { Car } from '@yardbook/core/rollingStock/schema';
import { insertLayoutScale } from '../../../../packages/core/__tests__/support/carRecords';
import {
  fillField,
  pressButton,
  pressControl,
  pressMenuAction,
  pressText,
} from '../support/actions';
import { createTestApp, insertCar } from '../support/testApp';

async function openStoredCar(overrides: Partial<Car> = {}) {
  const { context, launchApp } = await createTestApp();
  await insertLayoutScale(context, 'HO');
  const id = await insertCar(context, overrides);
  await launchApp();
  await pressControl('tab', 'Rolling Stock');
  await pressText('ATSF 49212');
  await screen.findByLabelText('Reporting mark');
  return { getStoredCar: () => getCarInput(context.database, id) };
}

async function openBlankCar() {
  const { launchApp } = await createTestApp();
  await launchApp();
  await pressControl('tab', 'Rolling Stock');
  await pressButton('Add car');
}

async function saveCar() {
  await pressButton('Save');
  await screen.findByText(/ saved$/);
}

test('requires the mark and number', async () => {
  await openBlankCar();

  await pressButton('Save');

  expect(await screen.findByText('Enter a reporting mark.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a car number.')).toBeOnTheScreen();
});

test('lists a new car after Save', async () => {
  await openBlankCar();
  await fillField('Reporting mark', 'GATX');
  await fillField('Number', '0042');
  await fillField('Empty weight', '3,6');

  await saveCar();

  expect(await screen.findByRole('button', { name: 'GATX 0042, Empty 3.6 oz' })).toBeOnTheScreen();
});

test('adds and removes load chips', async () => {
  const { getStoredCar } = await openStoredCar({ loads: ['Feed', 'Paper'] });

  await pressButton('Remove Feed');
  await fillField('New load', 'Bricks');
  await pressButton('Add load');
  await pressButton('Use Coal');
  await saveCar();

  expect((await getStoredCar()).loads).toEqual(['Paper', 'Bricks', 'Coal']);
});

test('saves a load that was typed but not added', async () => {
  const { getStoredCar } = await openStoredCar({ loads: ['Feed'] });

  await fillField('New load', 'Bricks');
  await saveCar();

  expect((await getStoredCar()).loads).toEqual(['Feed', 'Bricks']);
});

test('asks before discarding a load that was typed but not added', async () => {
  await openStoredCar();
  await fillField('New load', 'Bricks');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('saves a weight unchanged when it displays rounded and converted', async () => {
  const { getStoredCar } = await openStoredCar({ emptyWeight: 110.5651, weightUnit: 'g' });

  await saveCar();

  expect(await getStoredCar()).toMatchObject({ emptyWeight: 110.5651, weightUnit: 'g' });
});

test('shows the NMRA weight for the typed length', async () => {
  await openStoredCar({ emptyWeight: 3 });

  await fillField('Length in scale feet', '40');

  expect(
    await screen.findByText('0.8 oz under. The NMRA recommends 3.8 oz for this length in HO.'),
  ).toBeOnTheScreen();
});

test('warns about a repeated mark and number, and still saves', async () => {
  await openStoredCar();
  await pressMenuAction('Duplicate');
  await screen.findByText('Save and add another');

  await fillField('Number', '49212');

  expect(await screen.findByText(/^Another car is also ATSF 49212/)).toBeOnTheScreen();
  await saveCar();
  expect(await screen.findByText('2 cars')).toBeOnTheScreen();
});

test('"Save and add another" keeps the mark, type, model and storage', async () => {
  const retainedTexts = {
    'Reporting mark': 'GATX',
    'Car type': 'Tank car',
    Model: 'Atlas',
    'Storage location': 'Attic',
  };
  await openBlankCar();
  for (const [label, text] of Object.entries(retainedTexts)) await fillField(label, text);
  await fillField('Number', '1');

  await pressButton('Save and add another');

  await screen.findByText('GATX 1 saved');
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('');
  for (const [label, text] of Object.entries(retainedTexts))
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('deletes a car after confirmation', async () => {
  await openStoredCar();

  await pressMenuAction('Delete');
  await screen.findByText('Delete ATSF 49212?');
  await pressButton('Delete');

  expect(await screen.findByText('Add your first car')).toBeOnTheScreen();
});
