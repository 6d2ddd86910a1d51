import fc from 'fast-check';
import type { CoreContext } from '../../src/context';
import { exportRecords } from '../../src/export/exportRecords';
import type { ImportTarget } from '../../src/import/schema';
import { ITEM_KINDS } from '../../src/inventory/schema';
import { FIXTURE_KINDS, TRACK_TYPES } from '../../src/layout/schema';
import { AVAILABILITIES, CONTROLS } from '../../src/locomotives/schema';
import { WEIGHT_UNITS } from '../../src/units';
import { importFile } from '../support/imports';
import {
  insertCar,
  insertItem,
  insertLocation,
  insertLocomotive,
  insertRecord,
  insertTrack,
} from '../support/records';
import { createTestContext } from '../support/testContext';

const TEXT_PARTS = [
  'Kit',
  'Total',
  'n/a',
  '0',
  '42',
  '.',
  ',',
  ';',
  '"',
  "'",
  '=',
  '-',
  ' ',
  '\t',
  '\n',
  'é',
  '鉄',
  '🚂',
  '(momentary)',
];

const text = fc
  .array(fc.constantFrom(...TEXT_PARTS), { maxLength: 5 })
  .map((parts) => parts.join('').trim());
const requiredText = text.filter(Boolean);
const optionalText = fc.option(requiredText);
const amount = fc.oneof(
  fc.nat(99_999).map((value) => value / 1000),
  fc.double({ min: 0, max: 1e9, noNaN: true }),
);
const buildYear = fc.option(fc.integer({ min: 1800, max: 2026 }));

const item = fc.record({
  name: requiredText,
  categoryName: optionalText,
  kind: fc.constantFrom(...ITEM_KINDS),
  quantity: fc.nat(5000),
  unitValue: fc.option(amount),
  storageLocation: optionalText,
  reorderLevel: fc.option(fc.nat(50)),
  askingPrice: fc.option(amount),
  notes: optionalText,
});

const locomotive = fc.record({
  roadName: text,
  roadNumber: requiredText,
  model: requiredText,
  manufacturer: text,
  buildYear,
  horsepower: fc.option(fc.nat(20_000)),
  control: fc.constantFrom(...CONTROLS),
  dccAddress: fc.integer({ min: 1, max: 10_239 }),
  isLongAddress: fc.boolean(),
  decoder: optionalText,
  hasSound: fc.boolean(),
  availability: fc.constantFrom(...AVAILABILITIES),
  couplerOk: fc.boolean(),
  storageLocation: optionalText,
  storageBox: optionalText,
  storageShelf: optionalText,
  notes: optionalText,
  f0Label: text,
  f0Latching: fc.boolean(),
  functionKeys: fc.array(fc.record({ label: text, latching: fc.boolean() }), {
    minLength: 28,
    maxLength: 28,
  }),
});

const car = fc.record({
  reportingMark: requiredText,
  number: requiredText,
  carType: text,
  model: optionalText,
  emptyWeight: fc.option(amount),
  loadedWeight: fc.option(amount),
  weightUnit: fc.constantFrom(...WEIGHT_UNITS),
  lengthScaleFeet: fc.option(amount),
  buildYear,
  capacity: fc.option(amount),
  capacityUnit: optionalText,
  loads: fc.uniqueArray(requiredText, { maxLength: 3 }),
  storageLocation: optionalText,
  notes: optionalText,
});

const location = fc.record({
  name: fc.oneof(requiredText, fc.constant('Easton')),
  notes: optionalText,
  tracks: fc.array(
    fc.record({
      name: requiredText,
      type: fc.constantFrom(...TRACK_TYPES),
      lengthCm: fc.option(amount),
      turnouts: fc.nat(9),
    }),
    { maxLength: 3 },
  ),
  fixtures: fc.array(
    fc.record({ name: requiredText, kind: fc.constantFrom(...FIXTURE_KINDS), notes: optionalText }),
    { maxLength: 2 },
  ),
});

/** Serializes every record with its children, without ids and timestamps, in a stable order. */
async function describeRecords({ database }: CoreContext): Promise<string[]> {
  const categories = await database.selectFrom('Category').selectAll().execute();
  const children = [
    ...(await database
      .selectFrom('FunctionKey')
      .selectAll()
      .select('locomotiveId as parentId')
      .execute()),
    ...(await database.selectFrom('Track').selectAll().select('locationId as parentId').execute()),
    ...(await database
      .selectFrom('Fixture')
      .selectAll()
      .select('locationId as parentId')
      .execute()),
  ];
  const serialize = (record: object) =>
    JSON.stringify(record, (key, value: unknown) => {
      if (key === 'categoryId') return categories.find(({ id }) => id === value)?.name;
      return /^id$|Id$|edAt$/.test(key) ? undefined : value;
    });
  const descriptions = [];
  for (const tableName of ['InventoryItem', 'Locomotive', 'RollingStock', 'Location'] as const) {
    for (const record of await database.selectFrom(tableName).selectAll().execute()) {
      const ownChildren = children.filter(({ parentId }) => parentId === record.id);
      descriptions.push(serialize(record) + ownChildren.map(serialize).sort().join());
    }
  }
  return descriptions.sort();
}

function createRoundTripProperty<T>(
  target: ImportTarget,
  arbitrary: fc.Arbitrary<T>,
  insertValue: (context: CoreContext, value: T) => Promise<unknown>,
) {
  return fc.asyncProperty(
    fc.array(arbitrary, { minLength: 1, maxLength: 6 }),
    fc.constantFrom('csv' as const, 'zip' as const),
    fc.constantFrom('.' as const, ',' as const),
    async (values, format, decimalSeparator) => {
      const [context, otherContext] = [await createTestContext(), await createTestContext()];
      for (const value of values) await insertValue(context, value);

      const { path } = await exportRecords(context, { target, format, decimalSeparator });
      await importFile(otherContext, await context.files.readBytes(path));

      expect(await describeRecords(otherContext)).toEqual(await describeRecords(context));
    },
  );
}

async function getOrInsertCategory(context: CoreContext, name: string): Promise<string> {
  const category = await context.database
    .selectFrom('Category')
    .select('id')
    .where('name', '=', name)
    .executeTakeFirst();
  return category?.id ?? insertRecord(context, 'Category', { name });
}

test.each([
  [
    'inventory',
    createRoundTripProperty('inventory', item, async (context, { categoryName, ...fields }) => {
      const categoryId = categoryName && (await getOrInsertCategory(context, categoryName));
      await insertItem(context, { ...fields, categoryId, forSale: fields.askingPrice !== null });
    }),
  ],
  ['locomotives', createRoundTripProperty('locomotives', locomotive, insertLocomotive)],
  ['cars', createRoundTripProperty('cars', car, insertCar)],
  [
    'locations',
    createRoundTripProperty(
      'locations',
      location,
      async (context, { tracks, fixtures, ...fields }) => {
        const locationId = await insertLocation(context, fields);
        for (const track of tracks) await insertTrack(context, locationId, track);
        for (const fixture of fixtures)
          await insertRecord(context, 'Fixture', { ...fixture, locationId });
      },
    ),
  ],
] as [string, fc.IAsyncProperty<unknown>][])(
  'importing an export of %s gives back every field',
  async (_target, property) => {
    await expect(fc.assert(property, { seed: 4014, numRuns: 40 })).resolves.toBeUndefined();
  },
);
