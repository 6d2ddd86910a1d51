import { screen, waitFor } from '@testing-library/react-native';
import {
  createBackedUpDevice,
  editArchive,
  editManifest,
} from '../../../../packages/core/__tests__/backup/support';
import { pressButton } from '../support/actions';
import { insertCar } from '../support/testApp';
import {
  confirmRestore,
  createAppWithCollection,
  openBackupScreen,
  openStoredBackup,
  readStoredData,
} from './support';

let backupBytes: Uint8Array;

beforeAll(async () => {
  ({ backupBytes } = await createBackedUpDevice());
});

/** Launches with two cars, and picks a file that holds `bytes`. */
async function pickFile(bytes: Uint8Array) {
  const app = await createAppWithCollection();
  const { context, services } = app;
  await insertCar(context);
  await context.files.writeBytes('picked', bytes);
  services.documentPicker.pickDocument.mockResolvedValue({
    uri: context.files.resolveUri('picked'),
    name: 'Basement.mrrbak',
    byteCount: bytes.length,
  });
  const initialData = await readStoredData(context);
  await app.launchApp();
  await openBackupScreen();
  await pressButton(/^Restore from a file/);
  return { ...app, initialData };
}

test('shows the counts of the backup beside the current ones', async () => {
  await pickFile(backupBytes);

  expect(await screen.findByLabelText('Cars, Now 2, Backup 1')).toBeOnTheScreen();
});

test('stores the preferences of the backup', async () => {
  const { services } = await pickFile(backupBytes);

  await confirmRestore();

  await screen.findByText('Backup restored');
  expect((await services.settings.readAllValues()).preferences).toContain('"currency":"EUR"');
});

test('stores the preferences at the next launch if the restore could not', async () => {
  const { services, launchApp } = await pickFile(backupBytes);
  await screen.findByText('Basement.mrrbak');
  jest.spyOn(services.settings, 'writeValue').mockRejectedValueOnce(new Error('Write failed'));
  await confirmRestore();
  await screen.findByText('Backup restored');
  const readPreferences = async () => (await services.settings.readAllValues()).preferences;
  expect(await readPreferences()).toContain('"currency":"USD"');

  await launchApp();

  await waitFor(async () => expect(await readPreferences()).toContain('"currency":"EUR"'));
});

test('claims no safety copy after restoring without one', async () => {
  const { context } = await pickFile(backupBytes);
  await screen.findByText('Basement.mrrbak');
  jest.spyOn(context.files, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await confirmRestore();

  await pressButton('Restore anyway');

  expect(await screen.findByText('Your records now match the backup.')).toBeOnTheScreen();
});

test('undoes a restore from its safety copy', async () => {
  const { context, initialData } = await pickFile(backupBytes);
  await confirmRestore();
  await pressButton('OK');

  await openStoredBackup(/^Before a restore/);
  await confirmRestore();

  await screen.findByText('Backup restored');
  expect(await readStoredData(context)).toEqual(initialData);
});

test('deletes its copy of the picked file on leaving', async () => {
  const { context } = await pickFile(backupBytes);
  await screen.findByText('Basement.mrrbak');
  expect(await context.files.listFiles('temporary')).toHaveLength(1);

  await pressButton('Back');

  await waitFor(async () => expect(await context.files.listFiles('temporary')).toEqual([]));
});

test.each<[string, () => Uint8Array | Promise<Uint8Array>, RegExp]>([
  ['a file that is no backup', () => Buffer.from('Name,Quantity'), /isn’t a Yardbook backup/],
  ['a truncated backup', () => backupBytes.subarray(0, 500), /This backup is damaged/],
  [
    'a newer backup',
    () => editManifest(backupBytes, (manifest) => (manifest.formatVersion = 2)),
    /made by a newer version/,
  ],
])('explains %s and changes nothing', async (_, createBytes, expectedMessage) => {
  const { context, initialData } = await pickFile(await createBytes());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await readStoredData(context)).toEqual(initialData);
});

test('explains damage that shows only once the files are checked', async () => {
  const { context, initialData } = await pickFile(
    await editArchive(backupBytes, (zip) => zip.remove('pdfs')),
  );

  await confirmRestore();

  expect(await screen.findByText(/This backup is damaged/)).toBeOnTheScreen();
  expect(await readStoredData(context)).toEqual(initialData);
});
