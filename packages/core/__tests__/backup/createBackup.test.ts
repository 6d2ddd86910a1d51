import { openArchive } from '../../src/archive/openArchive';
import { createBackup } from '../../src/backup/createBackup';
import { BackupVerificationError } from '../../src/backup/errors';
import { TABLE_KEYS } from '../../src/backup/schema';
import { listStoredBackups } from '../../src/backup/storedBackups';
import { InsufficientStorageError, OperationCancelledError } from '../../src/errors';
import type { FileStore } from '../../src/files/fileStore';
import { flipBit, runUnzipTest } from '../support/archives';
import { insertFullCollection, TEST_PREFERENCES } from '../support/fullCollection';
import { insertItem } from '../support/records';
import { listDatabaseTables } from '../support/storedData';
import { createTestContext, TEST_NOW } from '../support/testContext';
import { createBackedUpDevice, createBackupBytes, readManifestJson } from './support';

const BACKUP_PATH = 'backups/Yardbook-2026-06-15-120000.mrrbak';

test('has a manifest key for every table of the database', async () => {
  const { database } = await createTestContext();

  expect(Object.keys(TABLE_KEYS).sort()).toEqual(await listDatabaseTables(database));
});

test('writes the rows of every table', async () => {
  const { tables } = await readManifestJson((await createBackedUpDevice()).backupBytes);

  expect(Object.values(TABLE_KEYS).filter((key) => !tables[key]?.length)).toEqual([]);
});

test('writes the version, the time and the preferences', async () => {
  expect(await readManifestJson((await createBackedUpDevice()).backupBytes)).toMatchObject({
    formatVersion: 1,
    createdAt: TEST_NOW.toISOString(),
    preferences: { weightUnit: 'g', lengthUnit: 'metric', currency: 'EUR', paperSize: 'A4' },
  });
});

test('leaves derived columns out', async () => {
  const { tables } = await readManifestJson((await createBackedUpDevice()).backupBytes);

  expect(Object.keys(tables.categories?.[0] ?? {})).toEqual(['id', 'name']);
});

test('lists the size and MD5 of each file', async () => {
  const { context, pdfPath } = await createBackedUpDevice();
  await context.files.writeBytes(pdfPath, Buffer.from('A'));

  const { files } = await readManifestJson(await createBackupBytes(context));

  expect(files).toContainEqual({
    path: pdfPath,
    byteCount: 1,
    md5: '7fc56270e7a70fa81a5935b72eacbe29',
  });
});

test('deflates the manifest and stores referenced files uncompressed', async () => {
  const context = await createTestContext();
  const { photo, pdfPath } = await insertFullCollection(context);
  await context.files.writeBytes('photos/unreferenced.jpg', Buffer.from('A'));

  const { path } = await createBackup(context, TEST_PREFERENCES);

  const archive = await openArchive(context.files, path);
  await archive.close();
  expect(
    Object.fromEntries(archive.entries.map((entry) => [entry.name, entry.compressionMethod])),
  ).toEqual({ 'backup.json': 8, [photo.fileUri]: 0, [photo.thumbnailUri]: 0, [pdfPath]: 0 });
});

test('writes a file that unzip accepts', async () => {
  const { context } = await createBackedUpDevice();

  expect(runUnzipTest(context.files, BACKUP_PATH)).toMatch(/^No errors detected/);
});

test('excludes a write that starts while the snapshot is being read', async () => {
  const context = await createTestContext();
  await insertFullCollection(context);
  let concurrentWrite: Promise<string> | undefined;
  const calculateMd5 = (path: string) => {
    concurrentWrite ??= insertItem(context, { name: 'Added meanwhile' });
    return context.files.calculateMd5(path);
  };

  const bytes = await createBackupBytes({ ...context, files: { ...context.files, calculateMd5 } });

  await expect(concurrentWrite).resolves.toEqual(expect.any(String));
  expect((await readManifestJson(bytes)).tables.inventoryItems).toMatchObject([
    { name: 'Rail joiners' },
  ]);
});

test('finishes and names the records whose files are missing', async () => {
  const { context, photo, pdfPath } = await createBackedUpDevice();
  await context.files.deleteFile(photo.fileUri);
  await context.files.deleteFile(pdfPath);

  const { missingFileOwners } = await createBackup(context, TEST_PREFERENCES);

  expect(missingFileOwners).toMatchObject([
    { ownerType: 'loco', name: 'BN 2085' },
    { ownerType: 'reference', name: 'Decoder manual' },
  ]);
});

test('lists backups newest first, also within one second', async () => {
  const context = await createTestContext();
  await createBackup(context, TEST_PREFERENCES);
  await createBackup(context, TEST_PREFERENCES);
  await createBackup({ ...context, getNow: () => new Date(2026, 0, 2, 3, 4, 5) }, TEST_PREFERENCES);
  await context.files.writeBytes('backups/notes.txt', Buffer.from('A'));

  expect(await listStoredBackups(context.files)).toMatchObject([
    { path: 'backups/Yardbook-2026-06-15-120000-2.mrrbak', kind: 'manual' },
    { path: BACKUP_PATH, createdAt: TEST_NOW.toISOString() },
    { path: 'backups/Yardbook-2026-01-02-030405.mrrbak' },
  ]);
});

describe('stores no backup', () => {
  async function createDevice(overrideFiles: (files: FileStore) => Partial<FileStore>) {
    const context = await createTestContext();
    await insertFullCollection(context);
    return { ...context, files: { ...context.files, ...overrideFiles(context.files) } };
  }

  test('when storage silently alters what was written', async () => {
    const context = await createDevice((files) => ({
      async openWriter(path) {
        const writer = await files.openWriter(path);
        const alterPdf = (bytes: Uint8Array) =>
          Buffer.from(Buffer.from(bytes).toString('latin1').replace('%PDF', '%PDX'), 'latin1');
        return { ...writer, appendBytes: (bytes) => writer.appendBytes(alterPdf(bytes)) };
      },
    }));

    await expect(createBackup(context, TEST_PREFERENCES)).rejects.toThrow(BackupVerificationError);
    expect(await listStoredBackups(context.files)).toEqual([]);
  });

  test('when storage silently alters the manifest entry', async () => {
    const context = await createDevice((files) => ({
      async openReader(path) {
        // Offset 100 is within the data of the first entry, which is the manifest.
        if (path.endsWith('/archive'))
          await files.writeBytes(path, flipBit(await files.readBytes(path), 100 * 8));
        return files.openReader(path);
      },
    }));

    await expect(createBackup(context, TEST_PREFERENCES)).rejects.toThrow(BackupVerificationError);
    expect(await listStoredBackups(context.files)).toEqual([]);
  });

  test('when free space is short', async () => {
    const context = await createDevice(() => ({ getAvailableBytes: () => Promise.resolve(100) }));

    await expect(createBackup(context, TEST_PREFERENCES)).rejects.toThrow(InsufficientStorageError);
    expect(await listStoredBackups(context.files)).toEqual([]);
  });

  test('when cancelled', async () => {
    const context = await createDevice(() => ({}));

    await expect(
      createBackup(context, TEST_PREFERENCES, { signal: AbortSignal.abort() }),
    ).rejects.toThrow(OperationCancelledError);
    expect(await listStoredBackups(context.files)).toEqual([]);
  });
});
