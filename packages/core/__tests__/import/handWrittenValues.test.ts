import { readRows } from './support';

async function readRow(
  target: 'inventory' | 'cars' | 'locomotives',
  cells: Record<string, string>,
) {
  const requiredCells = {
    inventory: { Name: 'Depot' },
    cars: { 'Reporting mark': 'ATSF', 'Car number': '1' },
    locomotives: { 'Road number': '1', Model: 'GP9' },
  }[target];
  const row = { ...requiredCells, ...cells };
  const quotedTexts = Object.values<string | undefined>(row).map(
    (text = '') => `"${text.replaceAll('"', '""')}"`,
  );
  const rows = await readRows(`${Object.keys(row).join()}\n${quotedTexts.join()}`, { target });
  return rows[0];
}

describe('prices', () => {
  test.each(['$10 each', '10 ea.', '$10/ea', '10.00 per item', '@ $10', 'US $10', '10 dollars'])(
    'reads %s as 10',
    async (text) => {
      expect(await readRow('inventory', { Price: text })).toMatchObject({
        unitValue: 10,
        errors: [],
      });
    },
  );

  test('does not divide a price marked "each" in a column of line totals', async () => {
    expect(await readRow('inventory', { Qty: '4', Total: '$10 each' })).toMatchObject({
      unitValue: 10,
    });
  });

  test('divides a price marked "total" in a column of unit prices', async () => {
    expect(await readRow('inventory', { Qty: '4', Price: '$10 total' })).toMatchObject({
      unitValue: 2.5,
    });
  });

  test.each(['$10-15', '3 for $10', '$10 per pair'])('rejects %s', async (text) => {
    expect(await readRow('inventory', { Price: text })).toMatchObject({
      errors: [`Value “${text}” is not a number.`],
    });
  });

  test.each(['~$25', 'approx. $25', '$25?'])('keeps the estimate %s in the notes', async (text) => {
    expect(await readRow('inventory', { Price: text })).toMatchObject({
      unitValue: 25,
      notes: `Value: ${text}`,
      warnings: [`Value “${text}” is an estimate, so it is also kept in the notes.`],
    });
  });

  test('does not take CA$ for an estimate', async () => {
    expect(await readRow('inventory', { Price: 'CA$25' })).toMatchObject({
      unitValue: 25,
      notes: null,
    });
  });
});

describe('build years', () => {
  test.each(["'52", 'BLT 6-52', 'NEW 6-52', '6/15/52', '1st June 1952', 'c. 1952', '1952?'])(
    'reads %s as 1952',
    async (text) => {
      expect(await readRow('cars', { Built: text })).toMatchObject({ buildYear: 1952, errors: [] });
    },
  );

  test('copies an estimated month to the notes once', async () => {
    expect(await readRow('cars', { Built: 'circa June 1952' })).toMatchObject({
      notes: 'Build year: circa June 1952',
    });
  });

  test.each(['1950s', "1950's", "'50s", 'late 1950s', '1940-1945', '1952/53'])(
    'rejects %s as more than one year',
    async (text) => {
      expect(await readRow('cars', { Built: text })).toMatchObject({
        errors: [
          `Build year “${text}” covers several years. Enter one year, or move it to the notes.`,
        ],
      });
    },
  );
});

test.each([
  [{ Weight: '3½ oz' }, { emptyWeight: 3.5, weightUnit: 'oz' }],
  [{ Weight: '3-1/2 ozs' }, { emptyWeight: 3.5, weightUnit: 'oz' }],
  [{ Weight: '100 gr' }, { emptyWeight: 100, weightUnit: 'g' }],
  [{ Length: '40-foot' }, { lengthScaleFeet: 40 }],
  [{ Length: '40′ 6″' }, { lengthScaleFeet: 40.5 }],
  [{ Length: '40 ft 6 in' }, { lengthScaleFeet: 40.5 }],
  [{ Length: "40'6''" }, { lengthScaleFeet: 40.5 }],
  [{ Capacity: '70-ton' }, { capacity: 70, capacityUnit: 'ton' }],
  [{ Capacity: '4750 cf' }, { capacity: 4750, capacityUnit: 'cf' }],
])('reads the car cell %j', async (cells, expectedValues) => {
  expect(await readRow('cars', cells)).toMatchObject({ ...expectedValues, errors: [] });
});

test.each([
  [{ HP: '1750 h.p.' }, { horsepower: 1750 }],
  [{ HP: '1.957E+03' }, { horsepower: 1957 }],
  [{ Address: '#3' }, { dccAddress: 3 }],
  [
    { Control: 'DCC w/ sound', Address: '3' },
    { control: 'DCC', hasSound: true },
  ],
])('reads the locomotive cells %j', async (cells, expectedValues) => {
  expect(await readRow('locomotives', cells)).toMatchObject({ ...expectedValues, errors: [] });
});
