import { loadSampleData } from '@yardbook/dev/data/sample/loadSampleData';
import fc from 'fast-check';
import { createBackup } from '../../src/backup/createBackup';
import { eraseAllData } from '../../src/backup/eraseData';
import { restoreBackup } from '../../src/backup/restoreBackup';
import type { CoreContext } from '../../src/context';
import { insertRecords } from '../../src/database/writeRecords';
import { MAX_TEXT_LENGTH } from '../../src/limits';
import { TEST_PREFERENCES } from '../support/fullCollection';
import { importFile } from '../support/imports';
import { readStoredData } from '../support/storedData';
import { createTestContext } from '../support/testContext';
import { collectionArbitrary, insertCollection } from './collectionArbitrary';
import { createPreferenceStore } from './support';

async function runRoundTrip(context: CoreContext): Promise<void> {
  const { path } = await createBackup(context, TEST_PREFERENCES);
  await eraseAllData(context, TEST_PREFERENCES);
  await restoreBackup(context, path, createPreferenceStore());
}

test('restores every field of every table and the bytes of every file', async () => {
  await fc.assert(
    fc.asyncProperty(collectionArbitrary, async (collection) => {
      const context = await createTestContext();
      await insertCollection(context, collection);
      const expectedData = await readStoredData(context);

      await runRoundTrip(context);

      expect(await readStoredData(context)).toEqual(expectedData);
      await context.database.destroy();
    }),
    { seed: 11, numRuns: 40 },
  );
});

test('restores a table that spans several pages and chunks', async () => {
  const context = await createTestContext();
  const categories = Array.from({ length: 2000 }, (_, index) => ({
    id: context.createId(),
    name: `貨車 🚃 ${index}`,
  }));
  await insertRecords(context.database, 'Category', categories);
  const expectedData = await readStoredData(context);

  await runRoundTrip(context);

  expect(await readStoredData(context)).toEqual(expectedData);
});

test('restores the sample railroad', async () => {
  const context = await createTestContext();
  await loadSampleData(context);
  const expectedData = await readStoredData(context);

  await runRoundTrip(context);

  expect(await readStoredData(context)).toEqual(expectedData);
});

test.each([
  ['inventory', 'Name,Category,Quantity,Bought at\n Depot ,Structures,2, Swap meet '],
  ['locomotives', 'Road number,Model,DCC address,F5\n2085,GP38-2,3,Dynamic brake'],
  ['cars', 'Reporting mark,Number,Loads\nATSF,0042,Grain; Paper'],
  ['locations', 'Location,Track,Turnouts\nEaston Yard,Track 1,2'],
] as const)('restores imported %s', async (target, csvText) => {
  const context = await createTestContext();
  await importFile(context, csvText, { target });
  const expectedData = await readStoredData(context);

  await runRoundTrip(context);

  expect(await readStoredData(context)).toEqual(expectedData);
});

test('restores stored text that exceeds the input limit', async () => {
  const context = await createTestContext();
  await insertRecords(context.database, 'Location', [
    {
      id: 'yard',
      name: 'Easton Yard',
      notes: 'A'.repeat(MAX_TEXT_LENGTH + 1),
      importBatchId: null,
    },
  ]);
  const expectedData = await readStoredData(context);

  await runRoundTrip(context);

  expect(await readStoredData(context)).toEqual(expectedData);
});
