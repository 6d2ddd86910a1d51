import {
  changeColumn,
  needsSeparatorAnswer,
  type ColumnMapping,
  type ImportMapping,
} from '../../src/import/mapping';
import { reviewFile } from '../support/imports';
import { createTestContext } from '../support/testContext';
import { readRows } from './support';

const COLLECTION_CSV = `Location,Reporting Mark,Car Type,Brand,Car #,Weight,Built,Price,Paint
Tub A,RDG,Gondola,Accurail,0418,52300,9/1929,$18.75,Weathered
Tub B,,Caboose,Kato,92830,38100,2-1942,,`;

function createColumnChange(columnIndex: number, changes: Partial<ColumnMapping>) {
  return (mapping: ImportMapping) => changeColumn(mapping, columnIndex, changes);
}

test.each([
  ['inventory', COLLECTION_CSV],
  ['inventory', 'Road,Car #,Car Type,Brand,DCC ID,Price,Box\nRDG,900,Diesel,Kato,900,120,A'],
  ['locomotives', 'Road,Number,Model,Maker,Address,Price\nRDG,900,FP7,Kato,900,120'],
  ['cars', 'Mark,Number,Type,Weight\nRDG,418,Gondola,3.5'],
  ['locations', 'Town,Track,Turnouts\nEaston,Lead,2'],
])('guesses the target %s from the headers', async (target, csv) => {
  expect((await readRows(csv))[0]).toMatchObject({ target });
});

describe('inventory', () => {
  test('composes a name from mark, number and type', async () => {
    expect(await readRows(COLLECTION_CSV, { target: 'inventory' })).toMatchObject([
      { name: 'RDG 0418 Gondola' },
      { name: '92830 Caboose' },
    ]);
  });

  test('takes the description as the name when there is no other', async () => {
    expect(await readRows('sku,description\n62172,Straight track')).toMatchObject([
      { name: 'Straight track' },
    ]);
  });

  test('uses a quantity of 1 when there is no quantity column', async () => {
    expect(await readRows('Name\nKit')).toMatchObject([{ quantity: 1, warnings: [] }]);
  });

  test('copies unmapped columns to the notes', async () => {
    expect(await readRows('Name,Notes,Brand\nKit,Unbuilt,Accurail')).toMatchObject([
      { notes: 'Unbuilt\nBrand: Accurail' },
    ]);
  });

  test('omits unmapped columns when the user turns copying off', async () => {
    const changeMapping = (mapping: ImportMapping) => ({
      ...mapping,
      copiesUnmappedToNotes: false,
    });

    expect(await readRows('Name,Brand\nKit,Accurail', { changeMapping })).toMatchObject([
      { notes: null },
    ]);
  });

  test('stores a divided line total unrounded', async () => {
    expect(await readRows('Name,Qty,Total\nJoiners,3,10.00')).toMatchObject([
      { unitValue: 10 / 3 },
    ]);
  });

  test('divides an asking price that is marked as a line total', async () => {
    const changeMapping = createColumnChange(2, { isLineTotal: true });

    expect(await readRows('Name,Qty,Asking\nKit,4,30', { changeMapping })).toMatchObject([
      { forSale: true, askingPrice: 7.5 },
    ]);
  });

  test('leaves the price empty and says why when the quantity is 0', async () => {
    expect(await readRows('Name,Qty,Total\nGrass,0,12.99')).toMatchObject([
      { unitValue: null, errors: [], warnings: [expect.stringContaining('quantity of 0')] },
    ]);
  });

  test('prefers a per-item price to a line total', async () => {
    expect(await readRows('Name,Qty,Total,Price\nKit,4,18,5')).toMatchObject([
      { unitValue: 5, notes: 'Total: 18' },
    ]);
  });

  test('keeps the asking price of an item that is not for sale in the notes', async () => {
    expect(await readRows('Name,For sale,Asking\nKit,no,30')).toMatchObject([
      { askingPrice: null, notes: 'Asking price: 30' },
    ]);
  });

  test.each([
    ['Rolling stock', { kind: 'RollingStock', categoryName: null }],
    ['Boxcars', { kind: 'Other', categoryName: 'Boxcars' }],
  ])('maps a Type column by its value %s', async (value, expectedValues) => {
    expect(await readRows(`Name,Type\nKit,${value}`)).toMatchObject([expectedValues]);
  });

  test.each([
    ['a few', 'Quantity “a few” is not a number.'],
    ['2.5', 'Quantity “2.5”: Enter a whole number, 0 or more.'],
  ])('reports the quantity %s', async (text, expectedError) => {
    expect(await readRows(`Name,Qty\nBallast,${text}`)).toMatchObject([
      { errors: [expectedError] },
    ]);
  });

  test('applies the editor’s rule that an item for sale has a price', async () => {
    expect(await readRows('Name,For sale\nKit,Y')).toMatchObject([
      { errors: ['Enter an asking price.'] },
    ]);
  });
});

describe('an ambiguous decimal separator', () => {
  const csv = 'Name;Price\nBrass Shay;1.250';

  test('raises a question', async () => {
    const { mapping } = await reviewFile(await createTestContext(), csv);

    expect(mapping.columns.map(needsSeparatorAnswer)).toEqual([false, true]);
  });

  test('is an error until it is answered', async () => {
    expect(await readRows(csv)).toMatchObject([
      { errors: ['Value “1.250” could mean 1.25 or 1250.'] },
    ]);
  });

  test('follows the answer', async () => {
    expect(
      await readRows(csv, { changeMapping: createColumnChange(1, { decimalSeparator: ',' }) }),
    ).toMatchObject([{ unitValue: 1250, errors: [] }]);
  });
});

describe('cars', () => {
  test('keeps leading zeros and reads month-year dates', async () => {
    expect(await readRows(COLLECTION_CSV, { target: 'cars' })).toMatchObject([
      { reportingMark: 'RDG', number: '0418', buildYear: 1929, errors: [] },
      { number: '92830', buildYear: 1942, errors: ['Enter a reporting mark.'] },
    ]);
  });

  test('does not take a prototype weight for a model weight', async () => {
    const [row] = await readRows(COLLECTION_CSV, { target: 'cars' });

    expect(row).toMatchObject({
      emptyWeight: null,
      notes: expect.stringContaining('Weight: 52300') as string,
    });
  });

  test('moves a prototype weight in a column of model weights to the notes', async () => {
    expect(await readRows('Mark,Number,Empty weight\nRDG,1,52300')).toMatchObject([
      { emptyWeight: null, notes: 'Empty weight: 52300' },
    ]);
  });

  test('takes a unit from the cell before the header', async () => {
    expect(await readRows('Mark,Number,Weight (g)\nRDG,1,105\nRDG,2,3.8 oz')).toMatchObject([
      { emptyWeight: 105, weightUnit: 'g' },
      { emptyWeight: 3.8, weightUnit: 'oz' },
    ]);
  });

  test('converts an actual length to scale feet', async () => {
    expect(await readRows('Mark,Number,Length (in)\nRDG,1,6')).toMatchObject([
      { lengthScaleFeet: expect.closeTo(43.55) as number },
    ]);
  });
});

describe('locomotives', () => {
  test('derives the control from the address', async () => {
    expect(
      await readRows('Road,Number,Model,Address\nBN,1,GP9,3\nBN,2,GP9,0025\nBN,3,GP9,'),
    ).toMatchObject([
      { control: 'DCC', dccAddress: 3, isLongAddress: false },
      { control: 'DCC', dccAddress: 25, isLongAddress: true },
      { control: 'DC', dccAddress: null },
    ]);
  });

  test('rejects an address out of range', async () => {
    expect(await readRows('Road,Number,Model,Address\nBN,1,GP9,10240')).toMatchObject([
      { errors: ['DCC address “10240”: Enter an address from 1 to 10239.'] },
    ]);
  });
});

test('flags a location whose merged notes exceed the text limit', async () => {
  const notes = 'x'.repeat(15_000);

  expect(
    await readRows(`Location,Track,Type,Notes\nEaston,1,Yard,a${notes}\nEaston,2,Yard,b${notes}`),
  ).toMatchObject([
    { errors: [expect.stringContaining('add up to more than 20,000')] },
    { errors: [] },
  ]);
});
