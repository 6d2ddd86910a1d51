import { createNodeSqlDriver } from '@yardbook/dev/node/nodeSqlDriver';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listReferencedPaths } from '../../src/files/cleanup';
import { readStoredData } from '../support/storedData';
import { createTemporaryDirectory, createTestContext } from '../support/testContext';
import { restoreBytes } from './support';

// Version 1 of the app wrote both fixtures from the same collection. They stand for files that
// users have, so never regenerate them; add a directory for each new version.
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures', 'version1');

function openFixtureDatabase() {
  const fileName = join(createTemporaryDirectory(), 'database.sqlite');
  copyFileSync(join(FIXTURE_DIRECTORY, 'database.sqlite'), fileName);
  return createTestContext(createNodeSqlDriver(fileName));
}

async function restoreFixtureBackup() {
  const context = await createTestContext();
  await restoreBytes(context, readFileSync(join(FIXTURE_DIRECTORY, 'backup.mrrbak')));
  return context;
}

test('opens a version 1 database', async () => {
  const context = await openFixtureDatabase();

  expect((await readStoredData(context)).tables).toMatchObject({
    Locomotive: [{ roadName: 'BN', roadNumber: '2085', dccAddress: 2085, hasSound: true }],
    RollingStock: [{ number: '0042', emptyWeight: 3.75, loads: ['Grain', 'Süßwaren'] }],
    InventoryItem: [{ name: 'Rail joiners', quantity: 3, unitValue: 10 / 3 }],
    Job: [{ name: 'Mill Creek Turn', status: 'Active' }],
    Task: [{ title: 'Ballast the yard', dueDate: '2026-07-04' }],
  });
  await context.database.destroy();
});

test('restores a version 1 backup to the rows of the version 1 database', async () => {
  const databaseContext = await openFixtureDatabase();
  const { tables: expectedTables } = await readStoredData(databaseContext);
  await databaseContext.database.destroy();

  expect((await readStoredData(await restoreFixtureBackup())).tables).toEqual(expectedTables);
});

test('restores the files of a version 1 backup', async () => {
  const { database, files } = await restoreFixtureBackup();

  const paths = [...(await listReferencedPaths(database))];

  expect(await Promise.all(paths.map((path) => files.calculateMd5(path)))).toEqual([
    '59d7b2cee53158c668726da0bcd9884a',
    'c2d5b742380a783064c209a70daa045a',
    '413e01e80384dc513df13b2e88dbdfc6',
  ]);
});
