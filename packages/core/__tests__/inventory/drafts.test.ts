import { listMediaPaths } from '../../src/files/cleanup';
import { deleteItem, saveItem } from '../../src/inventory/commands';
import { createNextItemEntry, createRosterDraft } from '../../src/inventory/drafts';
import { createBlankItem, type ItemInput } from '../../src/inventory/schema';
import { deleteLocomotive } from '../../src/locomotives/commands';
import { listPhotoPaths } from '../../src/photos/photoPaths';
import { createPhotoDraft, insertLocomotive } from '../support/records';
import { createTestContext } from '../support/testContext';

const KIT: ItemInput = {
  ...createBlankItem(),
  name: 'GP9 kit',
  kind: 'RollingStock',
  quantity: 4,
  unitValue: 20,
  storageLocation: 'Box 7',
  notes: 'Needs wheels',
};

async function copyPhotographedItem() {
  const context = await createTestContext();
  const item = { ...KIT, photos: [await createPhotoDraft(context)] };
  const itemId = await saveItem(context, item);
  const draft = await createRosterDraft(context, item);
  return { context, item, itemId, draft, locomotiveId: await insertLocomotive(context, draft) };
}

test('keeps only the kind, category and storage location for the next item', () => {
  expect(createNextItemEntry({ ...KIT, categoryId: 'kits' })).toEqual({
    ...createBlankItem(),
    kind: 'RollingStock',
    categoryId: 'kits',
    storageLocation: 'Box 7',
  });
});

test('maps the name to the model and copies the notes and storage location', async () => {
  expect(await createRosterDraft(await createTestContext(), KIT)).toEqual({
    model: 'GP9 kit',
    notes: 'Needs wheels',
    storageLocation: 'Box 7',
    photos: [],
  });
});

test('keeps the roster copy’s photo files when the item is deleted', async () => {
  const { context, itemId, draft } = await copyPhotographedItem();

  await deleteItem(context, itemId);

  expect(draft.photos).toHaveLength(1);
  expect(new Set(await listMediaPaths(context))).toEqual(new Set(listPhotoPaths(draft.photos)));
});

test('keeps the item’s photo files when the roster copy is deleted', async () => {
  const { context, item, locomotiveId } = await copyPhotographedItem();

  await deleteLocomotive(context, locomotiveId);

  expect(new Set(await listMediaPaths(context))).toEqual(new Set(listPhotoPaths(item.photos)));
});
