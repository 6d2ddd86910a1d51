import sharp from 'sharp';
import type { CoreContext } from '../../src/context';
import { InsufficientStorageError, OperationCancelledError } from '../../src/errors';
import { exportRecords, type ExportRequest } from '../../src/export/exportRecords';
import { createJpegBytes, createZipBytes, importFile } from '../support/imports';
import { insertCar, insertItem, insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';

const CSV_REQUEST: ExportRequest = { target: 'inventory', format: 'csv', decimalSeparator: '.' };
const ZIP_REQUEST: ExportRequest = { ...CSV_REQUEST, format: 'zip' };

async function exportText(context: CoreContext, overrides: Partial<ExportRequest> = {}) {
  const { path } = await exportRecords(context, { ...CSV_REQUEST, ...overrides });
  return Buffer.from(await context.files.readBytes(path)).toString();
}

async function createContextWithPhotos(): Promise<CoreContext> {
  const context = await createTestContext();
  const entries = {
    'items.csv': 'Name,Photo\n"../Depot, east",b.jpg; a.jpg\nTower,c.jpg',
    'a.jpg': await createJpegBytes(41),
    'b.jpg': await createJpegBytes(42),
    'c.jpg': await createJpegBytes(43),
  };
  await importFile(context, await createZipBytes(entries));
  return context;
}

test('writes UTF-8 with a byte order mark and CRLF', async () => {
  const context = await createTestContext();
  await insertItem(context, { name: 'Café, small', quantity: 2, unitValue: 19.5 });

  expect(await exportText(context)).toBe(
    '\ufeffName,Kind,Category,Quantity,Value,Storage location,Reorder level,For sale,Asking price,Notes\r\n' +
      '"Café, small",Other,,2,19.5,,,No,,\r\n',
  );
});

test('writes semicolons with decimal commas', async () => {
  const context = await createTestContext();
  await insertItem(context, { name: 'Kit', unitValue: 19.5 });

  expect(await exportText(context, { decimalSeparator: ',' })).toContain('Kit;Other;;1;19,5;');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the name %s as text', async (name) => {
  const context = await createTestContext();
  await insertItem(context, { name });

  expect(await exportText(context)).toContain(`\r\n'${name},`);
});

test('keeps Excel from converting a road number or a wheel arrangement', async () => {
  const context = await createTestContext();
  await insertLocomotive(context, { roadName: 'UP', roadNumber: '0844', model: '4-8-4' });

  expect(await exportText(context, { target: 'locomotives' })).toContain(
    '\r\nUP,"0844\t","4-8-4\t",',
  );
});

test('names the file after its contents and the date', async () => {
  const context = await createTestContext();
  await insertCar(context);

  const { path } = await exportRecords(context, { ...CSV_REQUEST, target: 'cars' });

  expect(path).toMatch(/^temporary\/.*\/yardbook-cars-2026-06-15\.csv$/);
});

test('gives back each photo to its owner, in order, when the ZIP is imported', async () => {
  const context = await createContextWithPhotos();
  const otherContext = await createTestContext();

  const { path } = await exportRecords(context, ZIP_REQUEST);
  await importFile(otherContext, await context.files.readBytes(path));

  const photos = await otherContext.database
    .selectFrom('Photo')
    .innerJoin('InventoryItem', 'InventoryItem.id', 'ownerId')
    .select(['name', 'fileUri'])
    .orderBy('name')
    .orderBy('sortOrder')
    .execute();
  const widths = photos.map(async ({ name, fileUri }) => [
    name,
    (await sharp(await otherContext.files.readBytes(fileUri)).metadata()).width,
  ]);
  expect(await Promise.all(widths)).toEqual([
    ['../Depot, east', 42],
    ['../Depot, east', 41],
    ['Tower', 43],
  ]);
});

test('reports photos whose files are gone', async () => {
  const context = await createContextWithPhotos();
  const { fileUri } = await context.database
    .selectFrom('Photo')
    .select('fileUri')
    .executeTakeFirstOrThrow();
  await context.files.deleteFile(fileUri);

  expect(await exportRecords(context, ZIP_REQUEST)).toMatchObject({ missingPhotoCount: 1 });
});

test('refuses a ZIP whose photos exceed the free space', async () => {
  const context = await createContextWithPhotos();
  const files = { ...context.files, getAvailableBytes: () => Promise.resolve(500) };

  const exporting = exportRecords({ ...context, files }, ZIP_REQUEST);

  await expect(exporting).rejects.toBeInstanceOf(InsufficientStorageError);
});

test('leaves no file when it is cancelled while writing the ZIP', async () => {
  const context = await createContextWithPhotos();
  const controller = new AbortController();
  const openWriter = (path: string) => {
    controller.abort();
    return context.files.openWriter(path);
  };
  const cancellingContext = {
    ...context,
    createId: () => 'export',
    files: { ...context.files, openWriter },
  };

  const exporting = exportRecords(cancellingContext, ZIP_REQUEST, { signal: controller.signal });

  await expect(exporting).rejects.toBeInstanceOf(OperationCancelledError);
  expect(await context.files.listFiles('temporary/export')).toEqual([]);
});
