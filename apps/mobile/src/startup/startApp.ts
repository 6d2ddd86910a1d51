import type { CoreContext } from '@yardbook/core/context';
import { openDatabase } from '@yardbook/core/database/openDatabase';
import { deferFileWrites } from '@yardbook/core/files/deferFileWrites';
import { loadSettingsCache, type SettingsCache } from '../data/settingsCache';
import type { Services } from '../services/types';
import { loadFonts } from './loadFonts';
import { createStorageCleanup } from './storageCleanup';

export interface AppResources {
  context: CoreContext;
  settings: SettingsCache;
  runStorageCleanup: () => Promise<void>;
}

/** Loads what the first screen needs. A failure changes no stored data. */
export async function startApp(services: Services): Promise<AppResources> {
  const { files, images, createId, getNow } = services;
  const [settings] = await Promise.all([loadSettingsCache(services.settings), loadFonts()]);
  const database = await openDatabase(await services.openSqlDriver());
  const context = { database, files, images, createId, getNow };
  const runStorageCleanup = createStorageCleanup(context, settings);
  // A new file is unreferenced until its row commits, so none may appear during the cleanup.
  return { context: deferFileWrites(context, runStorageCleanup), settings, runStorageCleanup };
}
