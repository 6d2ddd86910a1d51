import { screen, waitFor } from '@testing-library/react-native';
import { listMediaPaths } from '@yardbook/core/files/cleanup';
import { saveItem } from '@yardbook/core/inventory/commands';
import { getItemInput } from '@yardbook/core/inventory/queries';
import { createBlankItem } from '@yardbook/core/inventory/schema';
import { listLocomotives } from '@yardbook/core/locomotives/queries';
import { fillField, openTab, pressButton, pressText } from '../support/actions';
import { pauseNextWrite } from '../support/pauseNextWrite';
import { createPhotoDraft, createTestApp } from '../support/testApp';

async function startLocomotiveCopy() {
  const app = await createTestApp();
  const photos = [await createPhotoDraft(app.context)];
  const item = { ...createBlankItem(), name: 'GP9 kit', photos };
  const itemId = await saveItem(app.context, item);
  await app.launchApp();
  await openTab('Inventory');
  await pressText('GP9 kit');
  await pressButton('Copy to roster');
  return { ...app, item, itemId };
}

test('saves a locomotive and leaves the item unchanged', async () => {
  const { context, item, itemId } = await startLocomotiveCopy();
  await pressButton('Locomotive');

  await fillField('Road number', '1701');
  await pressButton('Save');

  await screen.findByText('1701 saved');
  expect(await listLocomotives(context.database, {}, { offset: 0, limit: 2 })).toMatchObject([
    { model: 'GP9 kit', thumbnailUri: expect.stringMatching(/^photos\//) as string },
  ]);
  expect(await getItemInput(context.database, itemId)).toEqual(item);
});

test('deletes the duplicated files when the copy is discarded', async () => {
  const { context } = await startLocomotiveCopy();
  const itemPaths = await listMediaPaths(context);
  await pressButton('Locomotive');
  await screen.findByLabelText('Road number');
  expect(await listMediaPaths(context)).toHaveLength(4);

  await pressButton('Back');
  await pressButton('Discard changes');

  await waitFor(async () => expect(await listMediaPaths(context)).toEqual(itemPaths));
});

test('deletes the duplicated files when the item is closed during the copy', async () => {
  const { context } = await startLocomotiveCopy();
  const itemPaths = await listMediaPaths(context);
  const pausedCopy = pauseNextWrite(context.files, 'copyFile');
  await pressButton('Locomotive');
  const { resumeWrite } = await pausedCopy;

  await pressButton('Back');
  await screen.findByRole('heading', { name: 'Inventory' });
  await resumeWrite();

  await waitFor(async () => expect(await listMediaPaths(context)).toEqual(itemPaths));
});

test('reports a full disk and opens no editor', async () => {
  const { context } = await startLocomotiveCopy();
  jest.spyOn(context.files, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Locomotive');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Road number')).toBeNull();
});
