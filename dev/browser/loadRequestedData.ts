import type { CoreContext } from '@yardbook/core/context';
import { openDatabase } from '@yardbook/core/database/openDatabase';
import type { Services } from '@yardbook/mobile/src/services/types';
import { loadGeneratedData } from '../data/generator/loadGeneratedData';
import { DEFAULT_SEED } from '../data/generator/sizes';
import { isDatabaseEmpty } from '../data/records';
import { loadSampleData } from '../data/sample/loadSampleData';

function loadDataSet(context: CoreContext, name: string, seed: number): Promise<void> {
  if (name === 'sample') return loadSampleData(context);
  if (name === 'usual' || name === 'large')
    return loadGeneratedData(context, { size: name, seed, photoFiles: 'shared' });
  throw new Error(`Unknown data set "${name}": expected sample, usual or large`);
}

/** Loads the data set that the URL names (`?data=large&seed=2`), if the database is empty. */
export async function loadRequestedData(services: Services): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const name = parameters.get('data');
  if (name === null) return;

  const database = await openDatabase(await services.openSqlDriver());
  const seed = Number(parameters.get('seed') ?? DEFAULT_SEED);
  if (await isDatabaseEmpty(database)) await loadDataSet({ ...services, database }, name, seed);
  await database.destroy();
  // Without the parameters, a reload after erasing all data stays empty.
  history.replaceState(null, '', location.pathname);
}
