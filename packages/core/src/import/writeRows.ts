import { splitIntoChunks } from '../arrays';
import type { Database } from '../database/tables';
import { insertRecords } from '../database/writeRecords';
import { createPhotoRecords } from '../photos/ownedPhotos';
import type { PhotoDraft, PhotoOwner } from '../photos/schema';
import type { ProgressReporter } from '../progress';
import { createNameKey } from '../text/normalization';
import type { ImportRecord } from './importRecord';
import { insertFunctionKeys } from './insertFunctionKeys';
import type { ImportBatch, ImportTarget } from './schema';
import type { ImportedItem } from './targets/inventory';
import { groupLocationRows, mergeLocationRows } from './targets/locations';

export interface StagedRow<R extends ImportRecord = ImportRecord> {
  id: string;
  record: R;
  photos: PhotoDraft[];
}

interface WriteContext {
  transaction: Database;
  batch: ImportBatch;
  createId: () => string;
  reportProgress: ProgressReporter;
}

/** Bounds the time between two progress reports. */
const CHUNK_ROW_COUNT = 250;

function filterByTarget<T extends ImportTarget>(rows: readonly StagedRow[], target: T) {
  return rows.filter(
    (row): row is StagedRow<Extract<ImportRecord, { target: T }>> => row.record.target === target,
  );
}

async function writeInChunks<T>(
  { reportProgress }: WriteContext,
  rows: readonly T[],
  writeChunk: (chunk: T[]) => Promise<void>,
): Promise<void> {
  const chunks = splitIntoChunks(rows, CHUNK_ROW_COUNT);
  for (const [index, chunk] of chunks.entries()) {
    await writeChunk(chunk);
    await reportProgress((index + 1) / chunks.length);
  }
}

function insertPhotos(
  { transaction }: WriteContext,
  ownerType: PhotoOwner['ownerType'],
  rows: readonly StagedRow[],
): Promise<void> {
  const photoRecords = rows
    .filter(({ photos }) => photos.length > 0)
    .flatMap(({ id, photos }) => createPhotoRecords({ ownerType, ownerId: id }, photos));
  return insertRecords(transaction, 'Photo', photoRecords);
}

/** Creates the missing categories. Returns the id of each name that `rows` use. */
async function resolveCategories(
  { transaction, createId }: WriteContext,
  rows: readonly StagedRow<ImportedItem>[],
): Promise<Map<string | null, string>> {
  const categories = await transaction.selectFrom('Category').select(['id', 'nameKey']).execute();
  const idsByKey = new Map(categories.map(({ id, nameKey }) => [nameKey, id]));
  const idsByName = new Map<string | null, string>();
  const newCategories = [];
  for (const name of new Set(rows.map(({ record }) => record.categoryName))) {
    if (name === null) continue;
    const storedId = idsByKey.get(createNameKey(name));
    const id = storedId ?? createId();
    if (storedId === undefined) newCategories.push({ id, name });
    idsByKey.set(createNameKey(name), id);
    idsByName.set(name, id);
  }
  await insertRecords(transaction, 'Category', newCategories);
  return idsByName;
}

async function writeItems(context: WriteContext, rows: readonly StagedRow[]): Promise<void> {
  const itemRows = filterByTarget(rows, 'inventory');
  const categoryIds = await resolveCategories(context, itemRows);
  await writeInChunks(context, itemRows, async (chunk) => {
    const items = chunk.map(({ id, record }) => ({
      ...record.input,
      id,
      categoryId: categoryIds.get(record.categoryName) ?? null,
      importBatchId: context.batch.id,
    }));
    await insertRecords(context.transaction, 'InventoryItem', items);
    await insertPhotos(context, 'item', chunk);
  });
}

function writeLocomotives(context: WriteContext, rows: readonly StagedRow[]): Promise<void> {
  const { transaction, batch } = context;
  return writeInChunks(context, filterByTarget(rows, 'locomotives'), async (chunk) => {
    const locomotives = chunk.map(({ id, record }) => ({
      ...record.input,
      id,
      importBatchId: batch.id,
      createdAt: batch.createdAt,
      updatedAt: batch.createdAt,
    }));
    await insertRecords(transaction, 'Locomotive', locomotives);
    await insertFunctionKeys(transaction, locomotives);
    await insertPhotos(context, 'loco', chunk);
  });
}

function writeCars(context: WriteContext, rows: readonly StagedRow[]): Promise<void> {
  const importBatchId = context.batch.id;
  return writeInChunks(context, filterByTarget(rows, 'cars'), async (chunk) => {
    const cars = chunk.map(({ id, record }) => ({ ...record.input, id, importBatchId }));
    await insertRecords(context.transaction, 'RollingStock', cars);
    await insertPhotos(context, 'car', chunk);
  });
}

function writeLocations(context: WriteContext, rows: readonly StagedRow[]): Promise<void> {
  const { transaction, batch, createId } = context;
  const groups = groupLocationRows(filterByTarget(rows, 'locations'));
  return writeInChunks(context, groups, async (chunk) => {
    const locations = chunk.map((group) => ({
      ...mergeLocationRows(group),
      id: group[0].id,
      importBatchId: batch.id,
    }));
    const tracks = locations.flatMap(({ id: locationId, tracks: inputs }) =>
      inputs.map((input) => ({ ...input, id: createId(), locationId })),
    );
    const fixtures = locations.flatMap(({ id: locationId, fixtures: inputs }) =>
      inputs.map((input) => ({ ...input, id: createId(), locationId })),
    );
    await insertRecords(transaction, 'Location', locations);
    await insertRecords(transaction, 'Track', tracks);
    await insertRecords(transaction, 'Fixture', fixtures);
  });
}

export const ROW_WRITERS = {
  inventory: writeItems,
  locomotives: writeLocomotives,
  cars: writeCars,
  locations: writeLocations,
};
