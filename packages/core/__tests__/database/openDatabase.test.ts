import { createNodeSqlDriver } from '@yardbook/dev/node/nodeSqlDriver';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from '../../src/database/openDatabase';
import { listRecordColumns, RECORD_SCHEMAS, type TableName } from '../../src/database/tables';
import { DatabaseVersionError } from '../../src/errors';
import { insertItem, insertJob, insertLocation, insertTrack } from '../support/records';
import { createTemporaryDirectory, createTestContext } from '../support/testContext';

const createDatabasePath = () => join(createTemporaryDirectory(), 'yardbook.db');

test('keeps records when the database is closed and reopened', async () => {
  const path = createDatabasePath();
  const context = await createTestContext(createNodeSqlDriver(path));
  await insertLocation(context, { name: 'Summit' });
  await context.database.destroy();

  const database = await openDatabase(createNodeSqlDriver(path));

  expect(await database.selectFrom('Location').select('name').execute()).toEqual([
    { name: 'Summit' },
  ]);
});

test('rejects a database from a newer app', async () => {
  const driver = createNodeSqlDriver();
  await driver.runStatement('PRAGMA user_version = 99', []);

  await expect(openDatabase(driver)).rejects.toBeInstanceOf(DatabaseVersionError);
});

test('leaves a corrupt database file unchanged', async () => {
  const path = createDatabasePath();
  const contents = 'not a database '.repeat(100);
  writeFileSync(path, contents);

  await expect(openDatabase(createNodeSqlDriver(path))).rejects.toThrow('not a database');
  expect(readFileSync(path, 'utf8')).toBe(contents);
});

test('declares a record schema field for every stored column that is not derived', async () => {
  const { database } = await createTestContext();
  const tables = await database.introspection.getTables();

  const storedColumns = tables
    .flatMap((table) => table.columns.map((column) => `${table.name}.${column.name}`))
    .filter((name) => !/(sortKey|nameKey|searchText)$/i.test(name));
  const declaredColumns = (Object.keys(RECORD_SCHEMAS) as TableName[]).flatMap((tableName) =>
    listRecordColumns(tableName).map((column) => `${tableName}.${String(column)}`),
  );

  expect(storedColumns.sort()).toEqual(declaredColumns.sort());
});

test('enforces foreign keys', async () => {
  const context = await createTestContext();

  await expect(insertTrack(context, 'missing-location')).rejects.toThrow('FOREIGN KEY');
});

test('rejects a job track that belongs to another location', async () => {
  const context = await createTestContext();
  const startTrackId = await insertTrack(context, await insertLocation(context));

  await expect(insertJob(context, { startTrackId })).rejects.toThrow('FOREIGN KEY');
});

test('enforces CHECK constraints', async () => {
  const context = await createTestContext();

  await expect(insertItem(context, { quantity: -1 })).rejects.toThrow('CHECK');
});

test('rejects NaN instead of storing it as NULL', async () => {
  const context = await createTestContext();

  await expect(insertItem(context, { unitValue: NaN })).rejects.toThrow('unsupported number');
});

test('reports a full disk rather than the failed rollback that follows it', async () => {
  const driver = createNodeSqlDriver();
  const context = await createTestContext(driver);
  await driver.queryRows('PRAGMA max_page_count = 1', []);

  const write = context.database
    .transaction()
    .execute((database) => insertItem({ ...context, database }, { notes: 'x'.repeat(20_000) }));

  await expect(write).rejects.toThrow('disk is full');
});
