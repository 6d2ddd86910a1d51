import type { CoreContext } from '../../src/context';
import { insertRecords } from '../../src/database/writeRecords';
import type { PhotoDraft } from '../../src/photos/schema';
import type { Preferences } from '../../src/preferences/schema';
import {
  buildLocomotiveInput,
  createPhotoDraft,
  insertCar,
  insertItem,
  insertJob,
  insertLocation,
  insertLocomotive,
  insertRecord,
  insertTrack,
} from './records';

export const TEST_PREFERENCES: Preferences = {
  weightUnit: 'g',
  lengthUnit: 'metric',
  currency: 'EUR',
  paperSize: 'A4',
};

const TIMESTAMP = '2026-06-01T18:30:00.000Z';

async function insertRoster(context: CoreContext, photo: PhotoDraft): Promise<string> {
  const locomotiveId = await insertLocomotive(context, {
    control: 'DCC',
    dccAddress: 2085,
    buildYear: 1974,
    horsepower: 2000,
    hasSound: true,
    notes: 'Says "{[\\]}"\non two lines 🚂',
    functionKeys: buildLocomotiveInput().functionKeys.map((functionKey, index) =>
      index === 4 ? { label: 'Dynamic brake', latching: true } : functionKey,
    ),
    photos: [photo],
  });
  const carId = await insertCar(context, {
    number: '0042',
    emptyWeight: 3.75,
    loads: ['Grain', 'Süßwaren'],
  });
  await insertRecord(context, 'ServiceEntry', {
    ownerType: 'car',
    ownerId: carId,
    date: '2026-03-01',
    text: 'Metal wheels',
    nextDueDate: '2027-03-01',
  });
  await insertRecords(context.database, 'ColumnPref', [
    { tableKey: 'rollingStock', columnKey: 'carType', width: 132.5 },
  ]);
  return locomotiveId;
}

async function insertOperations(context: CoreContext, locomotiveId: string): Promise<void> {
  const layout = { name: 'Mill Creek', scale: 'HO', gauge: '16.5 mm', era: '1970s', notes: null };
  await insertRecords(context.database, 'Layout', [
    { id: 'layout', ...layout, widthCm: 243.84, lengthCm: 487.68 },
  ]);
  const locationId = await insertLocation(context);
  const trackId = await insertTrack(context, locationId, { turnouts: 2, lengthCm: 91.44 });
  await insertRecord(context, 'Fixture', {
    locationId,
    kind: 'Structure',
    name: 'Depot',
    notes: null,
  });
  await insertJob(context, {
    startLocationId: locationId,
    startTrackId: trackId,
    status: 'Active',
    startedAt: TIMESTAMP,
    locomotiveIds: [locomotiveId],
    stepTexts: ['Pull two boxcars', 'Return to the yard'],
  });
}

async function insertWorkbench(context: CoreContext, pdfPath: string): Promise<void> {
  const categoryId = await insertRecord(context, 'Category', { name: 'Track' });
  const importBatchId = await insertRecord(context, 'ImportBatch', {
    fileName: 'inventory.csv',
    target: 'inventory',
    createdAt: TIMESTAMP,
    rowCount: 1,
    undone: false,
  });
  await insertItem(context, { categoryId, importBatchId, quantity: 3, unitValue: 10 / 3 });
  await insertRecord(context, 'Task', {
    title: 'Ballast the yard',
    categoryId,
    priority: 'High',
    dueDate: '2026-07-04',
    startedAt: TIMESTAMP,
    finishedAt: null,
    status: 'InProgress',
  });
  await insertRecord(context, 'Reference', {
    title: 'Decoder manual',
    type: 'Manual',
    url: null,
    fileUri: pdfPath,
  });
}

/** Stores at least one row in every table, one photo with its thumbnail, and one PDF. */
export async function insertFullCollection(context: CoreContext) {
  const photo = await createPhotoDraft(context);
  const pdfPath = `pdfs/${context.createId()}.pdf`;
  await context.files.writeBytes(pdfPath, Buffer.from(`%PDF-1.4 ${pdfPath}`));
  const locomotiveId = await insertRoster(context, photo);
  await insertOperations(context, locomotiveId);
  await insertWorkbench(context, pdfPath);
  return { photo, pdfPath, locomotiveId };
}
