import fc from 'fast-check';
import { TABLE_NAMES } from '../../src/backup/tableData';
import type { CoreContext } from '../../src/context';
import type { Records, TableName } from '../../src/database/tables';
import { insertRecords } from '../../src/database/writeRecords';
import { listReferencedPaths } from '../../src/files/cleanup';
import { IMPORT_TARGETS } from '../../src/import/schema';
import { ITEM_KINDS } from '../../src/inventory/schema';
import { JOB_STATUSES } from '../../src/jobs/schema';
import { FIXTURE_KINDS, TRACK_TYPES } from '../../src/layout/schema';
import { AVAILABILITIES } from '../../src/locomotives/schema';
import { REFERENCE_TYPES } from '../../src/references/schema';
import { TASK_PRIORITIES, TASK_STATUSES } from '../../src/tasks/schema';
import { textSchema } from '../../src/validation/fields';

// A collection is a list of groups. Each group has one related record for every table.

const text = fc
  .string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom('"', '\\', '{', ']', '\n', "'", '\ufeff', '\u2028', '0'),
    ),
  })
  .map((value) => textSchema.parse(value));
const name = text.filter((value) => value !== '');
const optionalText = fc.option(name);
const flag = fc.boolean();
const count = fc.nat(1_000_000_000);
const amount = fc.option(fc.double({ min: 0, max: 1_000_000_000, noNaN: true }));
const year = fc.option(fc.integer({ min: 1800, max: 9999 }));
const timestamp = fc
  .date({ min: new Date(0), max: new Date(2100, 0), noInvalidDate: true })
  .map((date) => date.toISOString());
const calendarDate = timestamp.map((value) => value.slice(0, 10));
const fileBytes = fc.uint8Array({ maxLength: 2000, size: 'max' });

function createGroupArbitrary(id: string) {
  const ownId = fc.constant(id);
  const optionalId = fc.option(ownId);
  const createPath = (path: string) => fc.constant(path.replace('*', id));
  return fc.record<{ [T in Exclude<TableName, 'Layout'>]: Records[T] }>({
    ImportBatch: fc.record({
      id: ownId,
      fileName: text,
      target: fc.constantFrom(...IMPORT_TARGETS),
      createdAt: timestamp,
      rowCount: count,
      undone: flag,
    }),
    Category: fc.record({ id: ownId, name: name.map((value) => `${id} ${value}`) }),
    Locomotive: fc
      .record({
        id: ownId,
        roadName: text,
        roadNumber: name,
        model: name,
        manufacturer: text,
        buildYear: year,
        horsepower: fc.option(fc.nat(20000)),
        dccAddress: fc.option(fc.integer({ min: 1, max: 10239 })),
        isLongAddress: flag,
        decoder: optionalText,
        hasSound: flag,
        availability: fc.constantFrom(...AVAILABILITIES),
        couplerOk: flag,
        storageLocation: optionalText,
        storageBox: optionalText,
        storageShelf: optionalText,
        notes: optionalText,
        f0Label: text,
        f0Latching: flag,
        importBatchId: optionalId,
        createdAt: timestamp,
        updatedAt: timestamp,
      })
      .map((fields) => ({ ...fields, control: fields.dccAddress === null ? 'DC' : 'DCC' })),
    FunctionKey: fc.record({
      id: ownId,
      locomotiveId: ownId,
      key: fc.integer({ min: 1, max: 28 }),
      label: text,
      latching: flag,
    }),
    RollingStock: fc.record({
      id: ownId,
      reportingMark: name,
      number: name,
      carType: text,
      model: optionalText,
      emptyWeight: amount,
      loadedWeight: amount,
      weightUnit: fc.constantFrom('g', 'oz'),
      lengthScaleFeet: amount,
      buildYear: year,
      capacity: amount,
      capacityUnit: optionalText,
      loads: fc.array(name),
      storageLocation: optionalText,
      notes: optionalText,
      importBatchId: optionalId,
    }),
    Location: fc.record({ id: ownId, name, notes: optionalText, importBatchId: optionalId }),
    Track: fc.record({
      id: ownId,
      locationId: ownId,
      name,
      type: fc.constantFrom(...TRACK_TYPES),
      lengthCm: amount,
      turnouts: count,
    }),
    Fixture: fc.record({
      id: ownId,
      locationId: ownId,
      kind: fc.constantFrom(...FIXTURE_KINDS),
      name,
      notes: optionalText,
    }),
    Job: fc.record({
      id: ownId,
      name,
      description: optionalText,
      startLocationId: ownId,
      startTrackId: optionalId,
      endLocationId: ownId,
      endTrackId: optionalId,
      status: fc.constantFrom(...JOB_STATUSES),
      sortOrder: count,
      startedAt: fc.option(timestamp),
      finishedAt: fc.option(timestamp),
    }),
    JobStep: fc.record({
      id: ownId,
      jobId: ownId,
      order: count,
      text: name,
      completedAt: fc.option(timestamp),
    }),
    JobLoco: fc.record({ jobId: ownId, locomotiveId: ownId }),
    InventoryItem: fc
      .record({
        id: ownId,
        name,
        categoryId: optionalId,
        kind: fc.constantFrom(...ITEM_KINDS),
        quantity: count,
        unitValue: amount,
        storageLocation: optionalText,
        reorderLevel: fc.option(count),
        askingPrice: amount,
        importBatchId: optionalId,
        notes: optionalText,
      })
      .map((fields) => ({ ...fields, forSale: fields.askingPrice !== null })),
    Task: fc.record({
      id: ownId,
      title: name,
      categoryId: optionalId,
      priority: fc.constantFrom(...TASK_PRIORITIES),
      dueDate: fc.option(calendarDate),
      startedAt: fc.option(timestamp),
      finishedAt: fc.option(timestamp),
      status: fc.constantFrom(...TASK_STATUSES),
    }),
    Reference: fc.record({
      id: ownId,
      title: name,
      type: fc.constantFrom(...REFERENCE_TYPES),
      url: optionalText,
      fileUri: fc.option(createPath('pdfs/*.pdf')),
    }),
    Photo: fc.record({
      id: ownId,
      ownerType: fc.constantFrom('loco', 'car', 'item'),
      ownerId: ownId,
      fileUri: createPath('photos/*.jpg'),
      thumbnailUri: createPath('photos/*-thumbnail.jpg'),
      originalFileUri: fc.option(createPath('photos/*-original.jpg')),
      rotation: fc.constantFrom(0, 90, 180, 270),
      straightenDeg: fc.integer({ min: -100, max: 100 }).map((tenths) => tenths / 10),
      sortOrder: count,
    }),
    ServiceEntry: fc.record({
      id: ownId,
      ownerType: fc.constantFrom('loco', 'car'),
      ownerId: ownId,
      date: calendarDate,
      text: name,
      nextDueDate: fc.option(calendarDate),
    }),
    ColumnPref: fc.record({
      tableKey: ownId,
      columnKey: name,
      width: fc.double({ min: 1, max: 999, noNaN: true }),
    }),
  });
}

export const collectionArbitrary = fc.record({
  layout: fc.option(
    fc.record({
      id: fc.constant('layout'),
      name: text,
      scale: text,
      gauge: text,
      widthCm: amount,
      lengthCm: amount,
      era: optionalText,
      notes: optionalText,
    }),
  ),
  groups: fc
    .uniqueArray(fc.uuid(), { maxLength: 4 })
    .chain((ids) => fc.tuple(...ids.map(createGroupArbitrary))),
  fileContents: fc.infiniteStream(fileBytes),
});

type Collection = typeof collectionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listFunctionKeys(labeledKey: Records['FunctionKey']): Records['FunctionKey'][] {
  return Array.from({ length: 28 }, (_, index) => index + 1).map((key) =>
    key === labeledKey.key
      ? labeledKey
      : { ...labeledKey, id: `${labeledKey.id}-${key}`, key, label: '', latching: false },
  );
}

export async function insertCollection(
  { database, files }: CoreContext,
  { layout, groups, fileContents }: Collection,
): Promise<void> {
  if (layout) await insertRecords(database, 'Layout', [layout]);
  for (const group of groups) {
    for (const tableName of TABLE_NAMES) {
      if (tableName === 'FunctionKey')
        await insertRecords(database, tableName, listFunctionKeys(group.FunctionKey));
      else if (tableName !== 'Layout') await insertRecords(database, tableName, [group[tableName]]);
    }
  }
  for (const path of await listReferencedPaths(database))
    await files.writeBytes(path, fileContents.next().value as Uint8Array);
}
