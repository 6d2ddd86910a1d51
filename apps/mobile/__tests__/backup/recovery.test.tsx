import { screen, waitFor } from '@testing-library/react-native';
import { createBackup } from '@yardbook/core/backup/createBackup';
import { TEST_PREFERENCES } from '../../../../packages/core/__tests__/support/fullCollection';
import { pressButton } from '../support/actions';
import { BACKUP_PATH, createAppWithCollection } from './support';

/** Launches with a stored backup and a database that does not open, and lists what can be saved. */
async function openRecoverySheet() {
  const { context, services, launchApp } = await createAppWithCollection();
  await createBackup(context, TEST_PREFERENCES);
  await context.files.writeBytes('SQLite/yardbook.db', Buffer.from('not a database'));
  services.openSqlDriver.mockRejectedValue(new Error('file is not a database'));
  await launchApp();
  await pressButton('Save a copy');
  return services;
}

test('saves a stored backup to a directory', async () => {
  const { documentPicker } = await openRecoverySheet();
  documentPicker.saveToDirectory.mockResolvedValue('saved');

  await pressButton(/^Jun 15, 2026/);
  await pressButton(/^Save to a folder/);

  expect(await screen.findByText('Saved to the folder.')).toBeOnTheScreen();
  expect(documentPicker.saveToDirectory).toHaveBeenCalledWith(BACKUP_PATH);
});

test('shares an archive of the database', async () => {
  const { sharing } = await openRecoverySheet();

  await pressButton(/^Records file/);
  await pressButton(/^Share/);

  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith(
      'temporary/Yardbook-records.zip',
      'application/zip',
    ),
  );
});

test('explains a copy that fails', async () => {
  const { documentPicker } = await openRecoverySheet();
  documentPicker.saveToDirectory.mockRejectedValue(new Error('ENOSPC'));

  await pressButton(/^Jun 15, 2026/);
  await pressButton(/^Save to a folder/);

  expect(await screen.findByText(/^Not saved\. This phone is out of storage/)).toBeOnTheScreen();
});
