import type { CoreContext } from '../../src/context';
import {
  getInventoryTotals,
  listCategorySubtotals,
  listItems,
  type ItemFilter,
} from '../../src/inventory/queries';
import { insertItem } from '../support/records';
import { createTestContext } from '../support/testContext';
import { insertCategory } from '../support/workbenchRecords';

async function listNames({ database }: CoreContext, filter: ItemFilter, offset = 0) {
  return (await listItems(database, filter, { offset, limit: 10 })).map((item) => item.name);
}

async function createStockedContext() {
  const context = await createTestContext();
  const decodersId = await insertCategory(context, 'Décodeurs');
  const couplersId = await insertCategory(context, 'Couplers');
  await insertItem(context, {
    name: 'Sound board',
    categoryId: decodersId,
    quantity: 3,
    unitValue: 100,
    storageLocation: 'Workbench',
  });
  await insertItem(context, {
    name: 'No. 148',
    categoryId: couplersId,
    quantity: 2,
    unitValue: 4.75,
    reorderLevel: 2,
    storageLocation: 'drawer 3',
  });
  await insertItem(context, {
    name: 'No. 5',
    categoryId: couplersId,
    quantity: 10,
    unitValue: 4,
    forSale: true,
    askingPrice: 3,
    storageLocation: 'Attic',
  });
  await insertItem(context, { name: 'Grass, 100%', quantity: 1 });
  return { context, couplersId };
}

test.each([
  { quantity: 1, reorderLevel: 2, expectedCount: 1 },
  { quantity: 2, reorderLevel: 2, expectedCount: 1 },
  { quantity: 3, reorderLevel: 2, expectedCount: 0 },
  { quantity: 0, reorderLevel: 0, expectedCount: 1 },
  { quantity: 0, reorderLevel: null, expectedCount: 0 },
])(
  'counts $expectedCount to reorder for quantity $quantity and reorderLevel $reorderLevel',
  async ({ expectedCount, ...fields }) => {
    const context = await createTestContext();
    await insertItem(context, fields);

    expect(await getInventoryTotals(context.database)).toMatchObject({
      reorderCount: expectedCount,
    });
  },
);

test('totals quantity times unit value', async () => {
  const { context } = await createStockedContext();

  expect(await getInventoryTotals(context.database)).toEqual({
    itemCount: 4,
    reorderCount: 1,
    totalValue: 349.5,
  });
});

test('totals zero for an empty inventory', async () => {
  const { database } = await createTestContext();

  expect(await getInventoryTotals(database)).toEqual({
    itemCount: 0,
    reorderCount: 0,
    totalValue: 0,
  });
});

test('totals 10.00 for three items that cost 10.00 together', async () => {
  const context = await createTestContext();
  await insertItem(context, { quantity: 3, unitValue: 10 / 3 });

  expect((await getInventoryTotals(context.database)).totalValue).toBe(10);
});

test('totals only the items that match the filter', async () => {
  const { context, couplersId } = await createStockedContext();

  expect(await getInventoryTotals(context.database, { categoryId: couplersId })).toMatchObject({
    itemCount: 2,
    totalValue: 49.5,
  });
});

test('subtotals by category with the uncategorized items last', async () => {
  const { context } = await createStockedContext();

  expect(await listCategorySubtotals(context.database)).toMatchObject([
    { categoryName: 'Couplers', itemCount: 2, totalValue: 49.5 },
    { categoryName: 'Décodeurs', itemCount: 1, totalValue: 300 },
    { categoryName: null, itemCount: 1, totalValue: 0 },
  ]);
});

test.each<[ItemFilter, string[]]>([
  [{ search: 'SOUND' }, ['Sound board']],
  [{ search: 'decodeur' }, ['Sound board']],
  [{ search: 'attic' }, ['No. 5']],
  [{ search: 'couplers drawer' }, ['No. 148']],
  [{ search: '%' }, ['Grass, 100%']],
  [{ categoryId: null }, ['Grass, 100%']],
  [{ forSale: true }, ['No. 5']],
  [{ needsReorder: true }, ['No. 148']],
  [{ forSale: true, needsReorder: true }, []],
])('filters by %j', async (filter, expectedNames) => {
  const { context } = await createStockedContext();

  expect(await listNames(context, filter)).toEqual(expectedNames);
});

test('filters by category', async () => {
  const { context, couplersId } = await createStockedContext();

  expect(await listNames(context, { categoryId: couplersId })).toEqual(['No. 5', 'No. 148']);
});

test.each<[ItemFilter['sort'], string[]]>([
  ['name', ['Grass, 100%', 'No. 5', 'No. 148', 'Sound board']],
  ['value', ['Sound board', 'No. 5', 'No. 148', 'Grass, 100%']],
  ['quantity', ['Grass, 100%', 'No. 148', 'Sound board', 'No. 5']],
  ['category', ['No. 5', 'No. 148', 'Sound board', 'Grass, 100%']],
  ['storage', ['No. 5', 'No. 148', 'Sound board', 'Grass, 100%']],
])('sorts by %s', async (sort, expectedNames) => {
  const { context } = await createStockedContext();

  expect(await listNames(context, { sort })).toEqual(expectedNames);
});

test('starts a page at its offset', async () => {
  const { context } = await createStockedContext();

  expect(await listNames(context, {}, 3)).toEqual(['Sound board']);
});
