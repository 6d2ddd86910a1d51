import { getRecord } from '../../src/database/readRecords';
import { RecordNotFoundError } from '../../src/errors';
import { listMediaPaths } from '../../src/files/cleanup';
import { deleteItem, saveItem } from '../../src/inventory/commands';
import { getItemInput } from '../../src/inventory/queries';
import { createBlankItem, type ItemInput } from '../../src/inventory/schema';
import { createPhotoDraft, insertItem, insertRecord } from '../support/records';
import { createTestContext, TEST_NOW } from '../support/testContext';
import { insertCategory } from '../support/workbenchRecords';

function buildItemInput(overrides: Partial<ItemInput> = {}): ItemInput {
  return { ...createBlankItem(), name: 'Grain elevator kit', ...overrides };
}

test('reads back every saved field', async () => {
  const context = await createTestContext();
  const input = buildItemInput({
    categoryId: await insertCategory(context, 'Kits'),
    kind: 'Structure',
    quantity: 3,
    unitValue: 10 / 3,
    storageLocation: 'Shelf B',
    reorderLevel: 1,
    forSale: true,
    askingPrice: 45,
    notes: 'Unopened',
    photos: [await createPhotoDraft(context)],
  });

  const id = await saveItem(context, input);

  expect(await getItemInput(context.database, id)).toEqual(input);
});

test.each<[keyof ItemInput, Partial<ItemInput>]>([
  ['name', { name: '  ' }],
  ['quantity', { quantity: -1 }],
  ['quantity', { quantity: 1.5 }],
  ['unitValue', { unitValue: NaN }],
  ['reorderLevel', { reorderLevel: -1 }],
  ['askingPrice', { forSale: true, askingPrice: null }],
  ['askingPrice', { forSale: true, askingPrice: -5 }],
])('rejects an invalid %s: %p', async (fieldName, overrides) => {
  const context = await createTestContext();

  await expect(saveItem(context, buildItemInput(overrides))).rejects.toMatchObject({
    issues: [{ path: [fieldName] }],
  });
});

test('clears the asking price of an item that is not for sale', async () => {
  const context = await createTestContext();

  const id = await saveItem(context, buildItemInput({ forSale: false, askingPrice: 45 }));

  expect((await getItemInput(context.database, id)).askingPrice).toBeNull();
});

test('keeps importBatchId when an imported item is edited', async () => {
  const context = await createTestContext();
  const importBatchId = await insertRecord(context, 'ImportBatch', {
    fileName: 'stock.csv',
    target: 'inventory',
    createdAt: TEST_NOW.toISOString(),
    rowCount: 1,
    undone: false,
  });
  const id = await insertItem(context, { importBatchId });

  await saveItem(context, buildItemInput(), id);

  expect(await getRecord(context.database, 'InventoryItem', id)).toMatchObject({
    name: 'Grain elevator kit',
    importBatchId,
  });
});

test('rejects updating an item that no longer exists', async () => {
  const context = await createTestContext();

  await expect(saveItem(context, buildItemInput(), 'missing')).rejects.toThrow(RecordNotFoundError);
});

test('deletes the photo files with the item', async () => {
  const context = await createTestContext();
  const id = await saveItem(context, buildItemInput({ photos: [await createPhotoDraft(context)] }));

  await deleteItem(context, id);

  await expect(getItemInput(context.database, id)).rejects.toThrow(RecordNotFoundError);
  expect(await listMediaPaths(context)).toEqual([]);
});
