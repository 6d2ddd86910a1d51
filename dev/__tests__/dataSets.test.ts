import type { CoreContext } from '@yardbook/core/context';
import { RECORD_SCHEMAS, type TableName } from '@yardbook/core/database/tables';
import { listMediaPaths, listReferencedPaths } from '@yardbook/core/files/cleanup';
import { createTestContext } from '../../packages/core/__tests__/support/testContext';
import { loadGeneratedData } from '../data/generator/loadGeneratedData';
import { isDatabaseEmpty } from '../data/records';
import { loadSampleData } from '../data/sample/loadSampleData';

async function createSampleContext(): Promise<CoreContext> {
  const context = await createTestContext();
  await loadSampleData(context);
  return context;
}

async function createGeneratedContext(seed = 1): Promise<CoreContext> {
  const context = await createTestContext();
  await loadGeneratedData(context, { size: 'usual', seed, photoFiles: 'shared' });
  return context;
}

function listRows({ database }: CoreContext, tableName: TableName) {
  return database.selectFrom(tableName).selectAll().execute();
}

describe.each([
  ['the sample railroad', createSampleContext],
  ['generated data', createGeneratedContext],
])('%s', (_name, createContext) => {
  let context: CoreContext;
  beforeAll(async () => {
    context = await createContext();
  });

  test('has only records that their schemas accept', async () => {
    for (const [tableName, schema] of Object.entries(RECORD_SCHEMAS)) {
      const rows = await listRows(context, tableName as TableName);

      expect(rows.flatMap((row) => schema.safeParse(row).error?.issues ?? [])).toEqual([]);
    }
  });

  test('stores exactly the files that its records reference', async () => {
    const storedPaths = new Set(await listMediaPaths(context));

    expect(storedPaths).toEqual(await listReferencedPaths(context.database));
  });
});

test('generates the same records from the same seed', async () => {
  const firstItems = await listRows(await createGeneratedContext(7), 'InventoryItem');
  const secondItems = await listRows(await createGeneratedContext(7), 'InventoryItem');

  expect(secondItems).toEqual(firstItems);
});

test('generates other records from another seed', async () => {
  const [firstItem] = await listRows(await createGeneratedContext(7), 'InventoryItem');
  const [secondItem] = await listRows(await createGeneratedContext(8), 'InventoryItem');

  expect(secondItem).not.toEqual(firstItem);
});

test('treats a new database as empty', async () => {
  const { database } = await createTestContext();

  expect(await isDatabaseEmpty(database)).toBe(true);
});

test('treats a database with one record as not empty', async () => {
  const { database } = await createTestContext();
  await database
    .insertInto('ColumnPref')
    .values({ tableKey: 'cars', columnKey: 'type', width: 90 })
    .execute();

  expect(await isDatabaseEmpty(database)).toBe(false);
});
