import { screen } from '@testing-library/react-native';
import {
  backUpOnDevice,
  confirmErase,
  confirmRestore,
  createAppWithCollection,
  openBackupScreen,
  openEraseScreen,
  openStoredBackup,
  readStoredData,
} from '../backup/support';
import { pressButton } from '../support/actions';

test('11. Backup and restore', async () => {
  const { context, launchApp } = await createAppWithCollection();
  const expectedData = await readStoredData(context);
  await launchApp();
  await openBackupScreen();
  await backUpOnDevice();
  await pressButton('Back');

  await openEraseScreen();
  await confirmErase();
  await screen.findByText('Yardbook is empty');
  const erasedData = await readStoredData(context);
  expect(Object.values(erasedData.tables).flat()).toEqual([]);
  expect(erasedData.files).toEqual({});

  await pressButton('Open Backup & Restore');
  await openStoredBackup();
  await confirmRestore();

  await screen.findByText('Backup restored');
  expect(await readStoredData(context)).toEqual(expectedData);
});
