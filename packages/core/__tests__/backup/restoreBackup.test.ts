import { execFileSync } from 'node:child_process';
import { summarizeBackup, summarizePickedBackup } from '../../src/backup/backupSummary';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { InsufficientStorageError, OperationCancelledError } from '../../src/errors';
import { deferFileWrites } from '../../src/files/deferFileWrites';
import { cleanUpStorage } from '../../src/files/startupCleanup';
import { getSystemPath } from '../support/archives';
import { TEST_PREFERENCES } from '../support/fullCollection';
import { readStoredData } from '../support/storedData';
import { createTestContext, TEST_NOW } from '../support/testContext';
import {
  createBackedUpDevice,
  createBackupBytes,
  createPreferenceStore,
  editFirstRecord,
  editManifest,
  restoreBytes,
} from './support';

test('replaces another collection and deletes its files', async () => {
  const source = await createBackedUpDevice();
  const { context } = await createBackedUpDevice();

  await restoreBytes(context, source.backupBytes);

  expect(await readStoredData(context)).toEqual(source.data);
});

test('saves the preferences of the backup', async () => {
  const { backupBytes } = await createBackedUpDevice();
  const editedBytes = await editManifest(backupBytes, ({ preferences }) => {
    preferences.currency = 'CHF';
  });
  const context = await createTestContext();
  await context.files.writeBytes('picked', editedBytes);
  const preferenceStore = createPreferenceStore();

  await restoreBackup(context, 'picked', preferenceStore);

  expect(preferenceStore.savePreferences).toHaveBeenCalledWith({
    ...TEST_PREFERENCES,
    currency: 'CHF',
  });
});

test.each([
  ['its contents', 'unpacked', '.'],
  ['its directory', '.', 'unpacked'],
])('restores a backup after zip archives %s again', async (_, workingDirectory, sourcePath) => {
  const { backupBytes, data } = await createBackedUpDevice();
  const context = await createTestContext();
  const resolvePath = (path: string) => getSystemPath(context.files, path);
  await context.files.writeBytes('original.zip', backupBytes);
  execFileSync('unzip', ['-q', resolvePath('original.zip'), '-d', resolvePath('unpacked')]);
  execFileSync('zip', ['-qr9', resolvePath('again.zip'), sourcePath], {
    cwd: resolvePath(workingDirectory),
  });

  await restoreBackup(context, 'again.zip', createPreferenceStore());

  expect(await readStoredData(context)).toEqual(data);
});

test.each([
  ['a build year after today', editFirstRecord('locomotives', { buildYear: 2031 })],
  [
    'a retired locomotive on an active job',
    editFirstRecord('locomotives', { availability: 'Retired' }),
  ],
  ['a draft job that could be ready', editFirstRecord('jobs', { status: 'Draft' })],
])('accepts %s', async (_, editJson) => {
  const { backupBytes } = await createBackedUpDevice();
  const context = await createTestContext();

  await restoreBytes(context, await editManifest(backupBytes, editJson));

  expect((await readStoredData(context)).tables.JobLoco).toHaveLength(1);
});

describe('a file of the same name', () => {
  test('is kept when it is identical', async () => {
    const { context, backupBytes, data } = await createBackedUpDevice();

    await restoreBytes(context, backupBytes);

    expect(await readStoredData(context)).toEqual(data);
  });

  test('returns when it is missing on the device', async () => {
    const { context, backupBytes, data, photo } = await createBackedUpDevice();
    await context.files.deleteFile(photo.fileUri);

    await restoreBytes(context, backupBytes);

    expect(await readStoredData(context)).toEqual(data);
  });

  test('returns under a new name when it is damaged on the device', async () => {
    const { context, backupBytes, data, photo } = await createBackedUpDevice();
    await context.files.writeBytes(photo.fileUri, Buffer.alloc(photo.fileUri.length));

    await restoreBytes(context, backupBytes);

    const { fileUri } = await context.database
      .selectFrom('Photo')
      .select('fileUri')
      .executeTakeFirstOrThrow();
    const { files } = await readStoredData(context);
    expect(files[fileUri]).toBe(data.files[photo.fileUri]);
    expect(files[photo.fileUri]).toBeUndefined();
  });

  test('returns when the clean-up deletes an unreferenced copy during the restore', async () => {
    const { backupBytes, data, pdfPath, ...source } = await createBackedUpDevice();
    const context = await createTestContext();
    await context.files.writeBytes('picked', backupBytes);
    await context.files.writeBytes(pdfPath, await source.context.files.readBytes(pdfPath));
    let cleanup: Promise<void> | undefined;
    const deferredContext = deferFileWrites(context, () => (cleanup ??= cleanUpStorage(context)));

    await restoreBackup(deferredContext, 'picked', createPreferenceStore());

    expect(await readStoredData(context)).toEqual(data);
  });

  test('is kept when it is missing only from the backup', async () => {
    const source = await createBackedUpDevice();
    const context = await createTestContext();
    await restoreBytes(context, source.backupBytes);
    await source.context.files.deleteFile(source.pdfPath);

    await restoreBytes(context, await createBackupBytes(source.context));

    expect(await readStoredData(context)).toEqual(source.data);
  });
});

test('changes nothing when free space is short', async () => {
  const { context, data } = await createBackedUpDevice();
  const { backupBytes } = await createBackedUpDevice();
  const files = { ...context.files, getAvailableBytes: () => Promise.resolve(100) };

  await expect(restoreBytes({ ...context, files }, backupBytes)).rejects.toThrow(
    InsufficientStorageError,
  );
  expect(await readStoredData(context)).toEqual(data);
});

test('changes nothing when cancelled after a file has moved into place', async () => {
  const { context, data } = await createBackedUpDevice();
  await context.files.writeBytes('picked', (await createBackedUpDevice()).backupBytes);
  const controller = new AbortController();
  const moveFile = (sourcePath: string, targetPath: string) => {
    if (targetPath.startsWith('pdfs/')) controller.abort();
    return context.files.moveFile(sourcePath, targetPath);
  };
  const cancellingContext = { ...context, files: { ...context.files, moveFile } };

  await expect(
    restoreBackup(cancellingContext, 'picked', createPreferenceStore(), {
      signal: controller.signal,
    }),
  ).rejects.toThrow(OperationCancelledError);
  expect(await readStoredData(context)).toEqual(data);
});

describe('the summary', () => {
  test('counts the records of a backup', async () => {
    const { context, backupBytes } = await createBackedUpDevice();
    await context.files.writeBytes('picked', backupBytes);

    expect(await summarizeBackup(context.files, 'picked')).toMatchObject({
      createdAt: TEST_NOW.toISOString(),
      recordCounts: { Locomotive: 1, FunctionKey: 28, JobStep: 2, Photo: 1 },
      missingFileCount: 0,
    });
  });

  test('leaves no copy of a picked file that it rejects', async () => {
    const context = await createTestContext();
    await context.files.writeBytes('picked', Buffer.from('Name,Quantity'));
    const pickedFile = { uri: context.files.resolveUri('picked'), byteCount: 13 };

    await expect(summarizePickedBackup(context, pickedFile)).rejects.toThrow(/neither a ZIP/);
    expect(await context.files.listFiles('temporary')).toEqual([]);
  });
});
