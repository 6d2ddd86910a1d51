import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../../packages/core/__tests__/support/imports';
import { openTab, pressButton } from '../support/actions';
import type { createTestApp } from '../support/testApp';

export * from '../../../../packages/core/__tests__/support/imports';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

export async function openImport({ launchApp }: TestApp) {
  await launchApp();
  await openTab('More');
  await pressButton(/^Import/);
}

export async function chooseFile(app: TestApp, contents: string | Uint8Array, name?: string) {
  app.services.documentPicker.pickDocument.mockResolvedValue(createPickedFile(contents, name));
  await openImport(app);
  await pressButton('Choose a file');
}

export async function openReview(app: TestApp, contents: string | Uint8Array) {
  await chooseFile(app, contents);
  await pressButton('Review rows');
  await screen.findByText(/^Step 3 of 4/);
}

export async function commitReview() {
  await pressButton(/^Import \d+ /);
  await screen.findByText(/^Step 4 of 4/);
}

export function listItems({ context }: TestApp) {
  return context.database.selectFrom('InventoryItem').selectAll().orderBy('sortKey').execute();
}
