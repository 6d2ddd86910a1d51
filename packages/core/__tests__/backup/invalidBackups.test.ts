import fc from 'fast-check';
import type JSZip from 'jszip';
import {
  CorruptBackupError,
  NewerBackupError,
  NotABackupError,
  UnsupportedBackupError,
} from '../../src/backup/errors';
import { listStoredBackups } from '../../src/backup/storedBackups';
import { FileTooLargeError } from '../../src/errors';
import { flipBit } from '../support/archives';
import { readStoredData } from '../support/storedData';
import {
  createBackedUpDevice,
  editArchive,
  editFirstRecord,
  editManifest,
  restoreBytes,
  type ManifestJson,
} from './support';

type Device = Awaited<ReturnType<typeof createBackedUpDevice>>;

let source: Device;
let target: Device;

beforeAll(async () => {
  source = await createBackedUpDevice();
  target = await createBackedUpDevice();
});

test.each<[string, (manifest: ManifestJson) => unknown]>([
  ['a missing table', ({ tables }) => delete tables.tasks],
  ['an unknown table', ({ tables }) => (tables.signals = [])],
  ['a number in place of a record', ({ tables }) => tables.tasks?.push(0 as never)],
  ['a field of the wrong type', editFirstRecord('inventoryItems', { quantity: '3' })],
  ['a missing field', editFirstRecord('locomotives', { model: undefined })],
  ['a value out of range', editFirstRecord('locomotives', { dccAddress: 10240 })],
  ['a DCC locomotive without an address', editFirstRecord('locomotives', { dccAddress: null })],
  [
    'an invalid field beside long text',
    editFirstRecord('inventoryItems', { quantity: '3', notes: 'A'.repeat(20_001) }),
  ],
  ['a repeated id', ({ tables }) => tables.tasks?.push(...tables.tasks)],
  ['a foreign key without a row', editFirstRecord('tracks', { locationId: 'absent' })],
  ['a photo whose owner is of another type', editFirstRecord('photos', { ownerType: 'car' })],
  ['a service entry without an owner', editFirstRecord('serviceEntries', { ownerId: 'absent' })],
  ['27 function keys', ({ tables }) => tables.functionKeys?.pop()],
  ['a row path outside photos/', editFirstRecord('photos', { fileUri: '../SQLite/yardbook.db' })],
  ['a referenced file that is not listed', ({ files }) => files.pop()],
  ['a file that is listed twice', ({ files }) => files.push(...files)],
  ['a listed path outside photos/', ({ missingFiles }) => missingFiles.push('photos/../a')],
])('rejects a manifest with %s and changes nothing', async (_, editJson) => {
  const bytes = await editManifest(source.backupBytes, editJson);

  await expect(restoreBytes(target.context, bytes)).rejects.toThrow(CorruptBackupError);
  expect(await readStoredData(target.context)).toEqual(target.data);
});

test.each<[string, (zip: JSZip) => unknown, new (...parameters: never[]) => Error]>([
  ['lacks a listed file', (zip) => zip.remove('pdfs'), CorruptBackupError],
  [
    'has other bytes under a valid CRC',
    (zip) => zip.file(source.photo.fileUri, Buffer.alloc(source.photo.fileUri.length)),
    CorruptBackupError,
  ],
  ['has invalid JSON', (zip) => zip.file('backup.json', '{"formatVersion":1'), CorruptBackupError],
  ['has no manifest', (zip) => zip.remove('backup.json'), NotABackupError],
  ['has the JSON of another app', (zip) => zip.file('backup.json', '{"a":1}'), NotABackupError],
  [
    'has a newer version of any shape',
    (zip) => zip.file('backup.json', '{"data":[[[{"a":[]}]]],"formatVersion":2}'),
    NewerBackupError,
  ],
])('rejects an archive that %s and changes nothing', async (_, editZip, expectedError) => {
  const bytes = await editArchive(source.backupBytes, editZip);

  await expect(restoreBytes(target.context, bytes)).rejects.toThrow(expectedError);
  expect(await readStoredData(target.context)).toEqual(target.data);
});

test('rejects a valid manifest whose CRC does not match', async () => {
  const bytes = Buffer.from(source.backupBytes);
  const crcOffset = bytes.indexOf('PK\x01\x02') + 16;

  await expect(restoreBytes(target.context, flipBit(bytes, crcOffset * 8))).rejects.toThrow(
    'Checksum mismatch in backup.json',
  );
});

test('rejects a file that is not an archive', async () => {
  await expect(restoreBytes(target.context, Buffer.from('Name,Quantity'))).rejects.toThrow(
    NotABackupError,
  );
});

test('makes no safety copy for a backup that it rejects', async () => {
  const bytes = await editArchive(source.backupBytes, (zip) => zip.remove('pdfs'));

  await expect(restoreBytes(target.context, bytes)).rejects.toThrow(CorruptBackupError);
  expect(await listStoredBackups(target.context.files)).toMatchObject([{ kind: 'manual' }]);
});

test('rejects a backup that is truncated anywhere', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: source.backupBytes.length - 1 }), async (length) => {
      await expect(
        restoreBytes(target.context, source.backupBytes.subarray(0, length)),
      ).rejects.toThrow(CorruptBackupError);
    }),
    { seed: 4, numRuns: 200 },
  );
  expect(await readStoredData(target.context)).toEqual(target.data);
});

test('rejects a backup with a flipped bit, or restores it identically', async () => {
  const { context, backupBytes, data } = await createBackedUpDevice();
  const typedErrors = [
    CorruptBackupError,
    NotABackupError,
    UnsupportedBackupError,
    FileTooLargeError,
  ];
  await fc.assert(
    fc.asyncProperty(fc.nat(source.backupBytes.length * 8 - 1), async (bitIndex) => {
      const isRestored = await restoreBytes(context, flipBit(source.backupBytes, bitIndex)).then(
        () => true,
        (error: unknown) => {
          if (typedErrors.some((errorClass) => error instanceof errorClass)) return false;
          throw error;
        },
      );

      expect(await readStoredData(context)).toEqual(isRestored ? source.data : data);
      if (isRestored) await restoreBytes(context, backupBytes);
    }),
    { seed: 5, numRuns: 250, plugins: [fc.unbiased()] },
  );
});
