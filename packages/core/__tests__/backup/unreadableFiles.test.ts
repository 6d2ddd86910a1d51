import { createBackup } from '../../src/backup/createBackup';
import { eraseAllData } from '../../src/backup/eraseData';
import { UnreadableFilesError } from '../../src/backup/errors';
import { restoreBackup } from '../../src/backup/restoreBackup';
import type { CoreContext } from '../../src/context';
import { TEST_PREFERENCES } from '../support/fullCollection';
import { readStoredData } from '../support/storedData';
import { createTestContext } from '../support/testContext';
import {
  createBackedUpDevice,
  createBackupBytes,
  createPreferenceStore,
  denyReads,
  restoreBytes,
} from './support';

async function readCoverPhotoBytes({ database, files }: CoreContext) {
  const { fileUri } = await database.selectFrom('Photo').selectAll().executeTakeFirstOrThrow();
  return files.readBytes(fileUri);
}

test('names the record whose photo cannot be read', async () => {
  const { context, photo } = await createBackedUpDevice();

  const backup = await createBackup(denyReads(context, photo.fileUri), TEST_PREFERENCES);

  expect(backup.missingFileOwners).toMatchObject([{ ownerType: 'loco', name: 'BN 2085' }]);
});

test('backs up every record and every other file', async () => {
  const { context, photo, data } = await createBackedUpDevice();
  const { [photo.fileUri]: _unreadableFile, ...expectedFiles } = data.files;
  const backupBytes = await createBackupBytes(denyReads(context, photo.fileUri));
  const emptyContext = await createTestContext();

  await restoreBytes(emptyContext, backupBytes);

  expect(await readStoredData(emptyContext)).toEqual({ ...data, files: expectedFiles });
});

test('includes a file whose first read fails and whose second succeeds', async () => {
  const { context } = await createBackedUpDevice();
  jest.spyOn(context.files, 'calculateMd5').mockRejectedValueOnce(new Error('EMFILE'));

  expect((await createBackup(context, TEST_PREFERENCES)).missingFileOwners).toEqual([]);
});

test('rejects an erase whose safety copy would lack the unreadable file', async () => {
  const { context, photo, data } = await createBackedUpDevice();

  await expect(
    eraseAllData(denyReads(context, photo.fileUri), TEST_PREFERENCES),
  ).rejects.toHaveProperty('cause', expect.any(UnreadableFilesError));
  expect(await readStoredData(context)).toEqual(data);
});

test('replaces an unreadable photo with its copy from a backup', async () => {
  const { context, photo, backupBytes } = await createBackedUpDevice();
  const expectedBytes = await readCoverPhotoBytes(context);
  await context.files.writeBytes('picked', backupBytes);
  const damagedContext = denyReads(context, photo.fileUri);

  await restoreBackup(damagedContext, 'picked', createPreferenceStore(), { skipsSafetyCopy: true });

  expect(await readCoverPhotoBytes(damagedContext)).toEqual(expectedBytes);
});
