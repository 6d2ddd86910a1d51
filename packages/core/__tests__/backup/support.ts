import JSZip from 'jszip';
import { createBackup } from '../../src/backup/createBackup';
import { restoreBackup } from '../../src/backup/restoreBackup';
import type { BackupHeader } from '../../src/backup/schema';
import type { CoreContext } from '../../src/context';
import { insertFullCollection, TEST_PREFERENCES } from '../support/fullCollection';
import { readStoredData } from '../support/storedData';
import { createTestContext } from '../support/testContext';

export type ManifestJson = BackupHeader & { tables: Record<string, Record<string, unknown>[]> };

export function createPreferenceStore() {
  return { preferences: TEST_PREFERENCES, savePreferences: jest.fn(() => Promise.resolve()) };
}

export async function createBackupBytes(context: CoreContext): Promise<Uint8Array> {
  return context.files.readBytes((await createBackup(context, TEST_PREFERENCES)).path);
}

/** Returns a device that holds a full collection, and a backup of it. */
export async function createBackedUpDevice() {
  const context = await createTestContext();
  const collection = await insertFullCollection(context);
  const backupBytes = await createBackupBytes(context);
  return { context, ...collection, backupBytes, data: await readStoredData(context) };
}

/** Returns a context in which the file at `deniedPath` exists, but every read of it rejects. */
export function denyReads(context: CoreContext, deniedPath: string): CoreContext {
  const { files } = context;
  const guardRead =
    <T>(read: (path: string) => Promise<T>) =>
    (path: string) =>
      path === deniedPath ? Promise.reject(new Error(`EIO: ${path}`)) : read(path);
  return {
    ...context,
    files: {
      ...files,
      calculateMd5: guardRead((path) => files.calculateMd5(path)),
      openReader: guardRead((path) => files.openReader(path)),
      readBytes: guardRead((path) => files.readBytes(path)),
    },
  };
}

export async function restoreBytes(context: CoreContext, backupBytes: Uint8Array) {
  await context.files.writeBytes('picked', backupBytes);
  return restoreBackup(context, 'picked', createPreferenceStore());
}

/** Reads with plain jszip and JSON.parse, independently of the app's reader. */
export async function readManifestJson(backupBytes: Uint8Array): Promise<ManifestJson> {
  const zip = await JSZip.loadAsync(backupBytes, { checkCRC32: true });
  return JSON.parse((await zip.file('backup.json')?.async('string')) ?? '') as ManifestJson;
}

export async function editArchive(backupBytes: Uint8Array, editZip: (zip: JSZip) => unknown) {
  const zip = await JSZip.loadAsync(backupBytes);
  editZip(zip);
  return zip.generateAsync({ type: 'uint8array' });
}

export async function editManifest(
  backupBytes: Uint8Array,
  editJson: (manifest: ManifestJson) => unknown,
) {
  const manifest = await readManifestJson(backupBytes);
  editJson(manifest);
  return editArchive(backupBytes, (zip) =>
    zip.file('backup.json', JSON.stringify(manifest, null, 2)),
  );
}

/** Returns an edit that changes fields of the table's first record. */
export function editFirstRecord(tableKey: string, fields: object) {
  return ({ tables }: ManifestJson) => Object.assign(tables[tableKey]?.[0] ?? {}, fields);
}
