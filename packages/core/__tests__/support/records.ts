import type { CoreContext } from '../../src/context';
import type { Records, TableName } from '../../src/database/tables';
import { insertRecords } from '../../src/database/writeRecords';
import { createBlankItem, type Item } from '../../src/inventory/schema';
import type { Job } from '../../src/jobs/schema';
import type { Location, Track } from '../../src/layout/schema';
import { saveLocomotive } from '../../src/locomotives/commands';
import { createBlankLocomotive, type LocomotiveInput } from '../../src/locomotives/schema';
import type { PhotoDraft } from '../../src/photos/schema';
import { createBlankCar, type Car } from '../../src/rollingStock/schema';

// Each function stores a valid record with the given overrides and returns its id.

export async function insertRecord<T extends TableName>(
  context: CoreContext,
  tableName: T,
  fields: Omit<Records[T], 'id'>,
): Promise<string> {
  const id = context.createId();
  await insertRecords(context.database, tableName, [{ id, ...fields } as Records[T]]);
  return id;
}

export function buildLocomotiveInput(overrides: Partial<LocomotiveInput> = {}): LocomotiveInput {
  return {
    ...createBlankLocomotive(),
    roadName: 'BN',
    roadNumber: '2085',
    model: 'GP38-2',
    ...overrides,
  };
}

export function insertLocomotive(context: CoreContext, overrides: Partial<LocomotiveInput> = {}) {
  return saveLocomotive(context, buildLocomotiveInput(overrides));
}

export function insertCar(context: CoreContext, overrides: Partial<Car> = {}) {
  return insertRecord(context, 'RollingStock', {
    ...createBlankCar('oz'),
    reportingMark: 'ATSF',
    number: '49212',
    carType: 'Boxcar',
    importBatchId: null,
    ...overrides,
  });
}

export function insertItem(context: CoreContext, overrides: Partial<Item> = {}) {
  return insertRecord(context, 'InventoryItem', {
    ...createBlankItem(),
    name: 'Rail joiners',
    importBatchId: null,
    ...overrides,
  });
}

export function insertLocation(context: CoreContext, overrides: Partial<Location> = {}) {
  return insertRecord(context, 'Location', {
    name: 'Easton Yard',
    notes: null,
    importBatchId: null,
    ...overrides,
  });
}

export function insertTrack(
  context: CoreContext,
  locationId: string,
  overrides: Partial<Track> = {},
) {
  return insertRecord(context, 'Track', {
    locationId,
    name: 'Track 1',
    type: 'Yard',
    lengthCm: null,
    turnouts: 0,
    ...overrides,
  });
}

type JobOverrides = Partial<Job> & { locomotiveIds?: string[]; stepTexts?: string[] };

export async function insertJob(
  context: CoreContext,
  { locomotiveIds = [], stepTexts = [], ...overrides }: JobOverrides = {},
) {
  const startLocationId = overrides.startLocationId ?? (await insertLocation(context));
  const jobId = await insertRecord(context, 'Job', {
    name: 'Mill Creek Turn',
    description: null,
    startLocationId,
    startTrackId: null,
    endLocationId: startLocationId,
    endTrackId: null,
    status: locomotiveIds.length > 0 && stepTexts.length > 0 ? 'Ready' : 'Draft',
    sortOrder: 0,
    startedAt: null,
    finishedAt: null,
    ...overrides,
  });
  await insertRecords(
    context.database,
    'JobLoco',
    locomotiveIds.map((locomotiveId) => ({ jobId, locomotiveId })),
  );
  for (const [order, text] of stepTexts.entries())
    await insertRecord(context, 'JobStep', { jobId, order, text, completedAt: null });
  return jobId;
}

/** Writes photo files with unique contents that are not decodable images. */
export async function createPhotoDraft(context: CoreContext): Promise<PhotoDraft> {
  const id = context.createId();
  const paths = { fileUri: `photos/${id}.jpg`, thumbnailUri: `photos/${id}-thumbnail.jpg` };
  for (const path of Object.values(paths)) await context.files.writeBytes(path, Buffer.from(path));
  return { id, ...paths, originalFileUri: null, rotation: 0, straightenDeg: 0 };
}
