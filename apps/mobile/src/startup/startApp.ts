import type { CoreContext } from '@yardbook/core/context';
import { openDatabase } from '@yardbook/core/database/openDatabase';
import { loadSettingsCache, type SettingsCache } from '../data/settingsCache';
import type { Services } from '../services/types';
import { loadFonts } from './loadFonts';

export interface AppResources {
  context: CoreContext;
  settings: SettingsCache;
}

/** Loads what the first screen needs. A failure changes no stored data. */
export async function startApp(services: Services): Promise<AppResources> {
  const { files, images, createId, getNow } = services;
  const [settings] = await Promise.all([loadSettingsCache(services.settings), loadFonts()]);
  const database = await openDatabase(await services.openSqlDriver());
  return { context: { database, files, images, createId, getNow }, settings };
}
