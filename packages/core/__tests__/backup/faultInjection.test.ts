import { isDeepStrictEqual } from 'node:util';
import { createBackup } from '../../src/backup/createBackup';
import { eraseAllData } from '../../src/backup/eraseData';
import { applyPendingPreferences } from '../../src/backup/pendingPreferences';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { listStoredBackups } from '../../src/backup/storedBackups';
import type { CoreContext } from '../../src/context';
import { commitImport } from '../../src/import/commit';
import { openImportSource } from '../../src/import/importSource';
import { guessMapping, loadMappingDefaults } from '../../src/import/mapping';
import { createReview } from '../../src/import/review';
import type { Preferences } from '../../src/preferences/schema';
import { prepareFaultScenario, type FaultScenario } from '../support/faultInjection';
import { insertFullCollection, TEST_PREFERENCES } from '../support/fullCollection';
import { createJpegBytes, createPickedFile, createZipBytes } from '../support/imports';
import { insertItem } from '../support/records';
import { readStoredData } from '../support/storedData';
import { createBackupBytes } from './support';

const TIMEOUT_MS = 600_000;

async function readDataAndBackups(context: CoreContext) {
  const backups = await listStoredBackups(context.files);
  const checksums = await Promise.all(backups.map(({ path }) => context.files.calculateMd5(path)));
  return { data: await readStoredData(context), checksums };
}

const PREFERENCES_PATH = 'preferences.json';

/** Saves to a file, so that the save is among the calls that fail. */
function createFilePreferenceStore({ files }: CoreContext) {
  return {
    preferences: { ...TEST_PREFERENCES, currency: 'USD' },
    savePreferences: (preferences: Preferences) =>
      files.writeBytes(PREFERENCES_PATH, Buffer.from(JSON.stringify(preferences))),
  };
}

/** Applies pending preferences first, as a launch does. */
async function readDataAndPreferences(context: CoreContext) {
  await applyPendingPreferences(
    context.database,
    createFilePreferenceStore(context).savePreferences,
  );
  const preferencesJson = Buffer.from(await context.files.readBytes(PREFERENCES_PATH)).toString();
  return { data: await readStoredData(context), preferencesJson };
}

/** Leaves one file of the backup identical, one damaged, and one absent along with its record. */
async function setUpRestore(context: CoreContext): Promise<void> {
  const { photo, pdfPath } = await insertFullCollection(context);
  await context.files.writeBytes('picked', await createBackupBytes(context));
  await context.files.writeBytes(photo.fileUri, Buffer.from('damaged'));
  await context.database.deleteFrom('Reference').execute();
  await context.files.deleteFile(pdfPath);
  await insertItem(context, { name: 'Added after the backup' });
  const { preferences, savePreferences } = createFilePreferenceStore(context);
  await savePreferences(preferences);
}

async function importItemsWithPhotos(context: CoreContext): Promise<void> {
  const archiveBytes = await createZipBytes({
    'items.csv': 'Name,Category,Photo\nDepot,Structures,depot.jpg\nTower,Structures,tower.jpg',
    'images/depot.jpg': await createJpegBytes(41),
    'images/tower.jpg': await createJpegBytes(42),
  });
  const source = await openImportSource(context, createPickedFile(archiveBytes));
  try {
    const defaults = await loadMappingDefaults(context.database, TEST_PREFERENCES);
    const mapping = guessMapping(source.table, 'inventory', defaults);
    await commitImport(context, await createReview(context, source, mapping));
  } finally {
    await Promise.allSettled([source.close()]);
  }
}

const SCENARIOS: Record<string, FaultScenario<unknown>> = {
  backup: {
    setUp: insertFullCollection,
    runOperation: (context) => createBackup(context, TEST_PREFERENCES),
    readState: readDataAndBackups,
  },
  restore: {
    setUp: setUpRestore,
    runOperation: (context) => restoreBackup(context, 'picked', createFilePreferenceStore(context)),
    readState: readDataAndPreferences,
  },
  import: {
    setUp: insertFullCollection,
    runOperation: importItemsWithPhotos,
    readState: readStoredData,
  },
  erase: {
    setUp: insertFullCollection,
    runOperation: (context) => eraseAllData(context, TEST_PREFERENCES),
    readState: readStoredData,
  },
};

describe.each(Object.entries(SCENARIOS))('%s', (_, scenario) => {
  test(
    'leaves the old state if it rejects and the new state if it resolves, whichever call fails',
    async () => {
      const { oldState, newState, callNames, failCall } = await prepareFaultScenario(scenario);
      expect(newState).not.toEqual(oldState);

      for (const [callIndex, callName] of callNames.entries()) {
        const { isRejected, state } = await failCall(callIndex);

        expect({ callName, state }).toEqual({ callName, state: isRejected ? oldState : newState });
      }
    },
    TIMEOUT_MS,
  );

  test(
    'switches from wholly old to wholly new at one call, wherever the process is killed',
    async () => {
      const { oldState, newState, crashAtEachCall } = await prepareFaultScenario(scenario);

      const stateNames = (await crashAtEachCall()).map((state) => {
        if (isDeepStrictEqual(state, oldState)) return 'old';
        return isDeepStrictEqual(state, newState) ? 'new' : 'mixed';
      });

      expect(stateNames.join(' ')).toMatch(/^(old )+(new ?)+$/);
    },
    TIMEOUT_MS,
  );
});
