import { screen, waitFor } from '@testing-library/react-native';
import { listStoredBackups } from '@yardbook/core/backup/storedBackups';
import { pressButton } from '../support/actions';
import {
  BACKUP_PATH,
  backUpOnDevice,
  createAppWithCollection,
  openBackupScreen,
  pressBackupAction,
} from './support';

async function launchOnBackupScreen() {
  const app = await createAppWithCollection();
  await app.launchApp();
  await openBackupScreen();
  return app;
}

async function deleteOnlyBackup() {
  await pressBackupAction('Delete');
  await screen.findByText(/^Delete the backup from Jun 15, 2026/);
  await pressButton('Delete');
  await screen.findByText('No backups here yet');
}

test('keeps the screen awake only while backing up', async () => {
  const { services } = await launchOnBackupScreen();
  const allowScreenSleep = jest.fn();
  services.keepScreenAwake.mockReturnValue(allowScreenSleep);

  await backUpOnDevice();

  expect(services.keepScreenAwake).toHaveBeenCalledTimes(1);
  expect(allowScreenSleep).toHaveBeenCalledTimes(1);
});

test('shares a new backup without claiming that it arrived', async () => {
  const { services } = await launchOnBackupScreen();

  await pressButton('Choose location');
  await pressButton(/^Share/);

  await screen.findByText(/^\d+ KB$/);
  expect(services.sharing.shareFile).toHaveBeenCalledWith(BACKUP_PATH, 'application/octet-stream');
  expect(screen.queryByText(/shared|sent/i)).toBeNull();
});

test('says that the backup stays saved when sharing is unavailable', async () => {
  const { context, services } = await launchOnBackupScreen();
  services.sharing.isAvailable.mockResolvedValue(false);

  await pressButton('Choose location');
  await pressButton(/^Share/);

  expect(await screen.findByText(/^Your backup is saved on this device/)).toBeOnTheScreen();
  expect(await listStoredBackups(context.files)).toMatchObject([{ path: BACKUP_PATH }]);
});

test('confirms a copy to a directory', async () => {
  const { services } = await launchOnBackupScreen();
  services.documentPicker.saveToDirectory.mockResolvedValue('saved');

  await pressButton('Choose location');
  await pressButton(/^Save to a folder/);

  expect(await screen.findByText('Backup saved to the folder')).toBeOnTheScreen();
  expect(services.documentPicker.saveToDirectory).toHaveBeenCalledWith(BACKUP_PATH);
});

test('names the record whose file was missing', async () => {
  const { context, collection } = await launchOnBackupScreen();
  await context.files.deleteFile(collection.pdfPath);

  await backUpOnDevice();

  expect(screen.getByText(/already missing.*Decoder manual \(PDF\)/s)).toBeOnTheScreen();
});

test('says how much space a backup lacks', async () => {
  const { context } = await launchOnBackupScreen();
  jest.spyOn(context.files, 'getAvailableBytes').mockResolvedValue(0);

  await pressButton('Back up on this device');

  expect(await screen.findByText(/Free up 1 MB/)).toBeOnTheScreen();
});

test('deletes a backup after confirmation', async () => {
  const { context } = await launchOnBackupScreen();
  await backUpOnDevice();

  await deleteOnlyBackup();

  await waitFor(async () => expect(await listStoredBackups(context.files)).toEqual([]));
});

test('stops reporting a backup whose only copy was deleted', async () => {
  await launchOnBackupScreen();
  await backUpOnDevice();

  await deleteOnlyBackup();

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('still reports a deleted backup that was saved to a directory', async () => {
  const { services } = await launchOnBackupScreen();
  services.documentPicker.saveToDirectory.mockResolvedValue('saved');
  await pressButton('Choose location');
  await pressButton(/^Save to a folder/);
  await screen.findByText('Backup saved to the folder');

  await deleteOnlyBackup();

  expect(screen.getByText('Backed up today')).toBeOnTheScreen();
});
