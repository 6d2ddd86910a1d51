import { screen } from '@testing-library/react-native';
import { insertFullCollection } from '../../../../packages/core/__tests__/support/fullCollection';
import { fillField, openTab, pressButton, pressText } from '../support/actions';
import { createTestApp } from '../support/testApp';

export { readStoredData } from '../../../../packages/core/__tests__/support/storedData';

export const BACKUP_PATH = 'backups/Yardbook-2026-06-15-120000.mrrbak';

export async function createAppWithCollection() {
  const app = await createTestApp();
  return { ...app, collection: await insertFullCollection(app.context) };
}

export async function openBackupScreen() {
  await openTab('More');
  await pressText('Backup & Restore');
  await screen.findByText('Saved on this device');
}

export async function backUpOnDevice() {
  await pressButton('Back up on this device');
  await screen.findByText(/^\d+ KB$/);
}

/** Opens the summary of the stored backup whose detail line matches `detail`. */
export function openStoredBackup(detail = /^\d+ KB$/) {
  return pressText(detail);
}

export async function pressBackupAction(actionName: string) {
  await pressButton(/^More actions for/);
  await pressButton(actionName);
}

export async function confirmRestore() {
  await pressButton('Restore this backup');
  await pressButton('Restore');
}

export async function openEraseScreen() {
  await openTab('More');
  await pressText('Settings');
  await pressText('Erase all data');
}

export async function confirmErase() {
  await fillField('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');
  await pressButton('Erase');
}
