import { RecordNotFoundError } from '../../src/errors';
import { getColumnWidths, saveColumnWidth } from '../../src/rollingStock/columnWidths';
import { deleteCar, saveCar } from '../../src/rollingStock/commands';
import { createDuplicateCarDraft, createNextCarEntry } from '../../src/rollingStock/drafts';
import { appendLoads } from '../../src/rollingStock/loads';
import { getCarInput } from '../../src/rollingStock/queries';
import { createBlankCar, type CarInput } from '../../src/rollingStock/schema';
import { createPhotoDraft, insertCar, insertRecord } from '../support/records';
import { createTestContext } from '../support/testContext';

const BOXCAR: CarInput = {
  reportingMark: 'ATSF',
  number: '0042',
  carType: 'Boxcar',
  model: 'Accurail 40 ft',
  emptyWeight: 110.565,
  loadedWeight: 130,
  weightUnit: 'g',
  lengthScaleFeet: 40,
  buildYear: 1956,
  capacity: 50,
  capacityUnit: 'tons',
  loads: ['Feed', 'Paper'],
  storageLocation: 'Basement',
  notes: 'Metal wheels',
  photos: [],
};

describe('saveCar', () => {
  test('stores every field unrounded and in the entered unit', async () => {
    const context = await createTestContext();
    const input = { ...BOXCAR, photos: [await createPhotoDraft(context)] };

    const id = await saveCar(context, input);

    expect(await getCarInput(context.database, id)).toEqual(input);
  });

  test.each<[Partial<CarInput>, string]>([
    [{ reportingMark: ' ' }, 'Enter a reporting mark.'],
    [{ number: '' }, 'Enter a car number.'],
    [{ buildYear: 1799 }, 'Enter a year from 1800 to 2026.'],
    [{ buildYear: 2027 }, 'Enter a year from 1800 to 2026.'],
    [{ emptyWeight: -1 }, 'Enter 0 or more.'],
  ])('rejects %j', async (overrides, expectedMessage) => {
    const context = await createTestContext();

    await expect(saveCar(context, { ...BOXCAR, ...overrides })).rejects.toThrow(expectedMessage);
  });

  test('keeps the import batch of an updated car', async () => {
    const context = await createTestContext();
    const importBatchId = await insertRecord(context, 'ImportBatch', {
      fileName: 'cars.csv',
      target: 'cars',
      createdAt: '2026-01-01T00:00:00Z',
      rowCount: 1,
      undone: false,
    });
    const id = await insertCar(context, { importBatchId });

    await saveCar(context, BOXCAR, id);

    expect(
      await context.database
        .selectFrom('RollingStock')
        .select(['number', 'importBatchId'])
        .execute(),
    ).toEqual([{ number: '0042', importBatchId }]);
  });

  test('does not recreate a deleted car', async () => {
    const context = await createTestContext();

    await expect(saveCar(context, BOXCAR, 'deleted')).rejects.toThrow(RecordNotFoundError);
  });
});

test('deleteCar deletes the photo files', async () => {
  const context = await createTestContext();
  const id = await saveCar(context, { ...BOXCAR, photos: [await createPhotoDraft(context)] });

  await deleteCar(context, id);

  expect(await context.files.listFiles('photos')).toEqual([]);
});

test('a duplicate omits the number and photos', async () => {
  const photos = [await createPhotoDraft(await createTestContext())];

  expect(createDuplicateCarDraft({ ...BOXCAR, photos })).toEqual({ ...BOXCAR, number: '' });
});

test('the next entry keeps the mark, type, model, units and storage location', () => {
  expect(createNextCarEntry(BOXCAR)).toEqual({
    ...createBlankCar('g'),
    reportingMark: 'ATSF',
    carType: 'Boxcar',
    model: 'Accurail 40 ft',
    capacityUnit: 'tons',
    storageLocation: 'Basement',
  });
});

test('appendLoads splits at commas and skips blank and repeated loads', () => {
  expect(appendLoads(['Coal'], ' coal, Sand,, sand ,Pipe')).toEqual(['Coal', 'Sand', 'Pipe']);
});

test('saveColumnWidth replaces the width of that table and column only', async () => {
  const context = await createTestContext();
  await saveColumnWidth(context, { tableKey: 'cars', columnKey: 'type', width: 100 });
  await saveColumnWidth(context, { tableKey: 'cars', columnKey: 'model', width: 90 });
  await saveColumnWidth(context, { tableKey: 'other', columnKey: 'type', width: 70 });

  await saveColumnWidth(context, { tableKey: 'cars', columnKey: 'type', width: 150 });

  expect(await getColumnWidths(context.database, 'cars')).toEqual({ type: 150, model: 90 });
});
