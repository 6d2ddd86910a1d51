import type { RouteName } from '../navigation/routes';
import { BACKUP_HELP } from './backup';
import { CATEGORIES_HELP } from './categories';
import { EXPORT_HELP } from './export';
import { IMPORT_HELP } from './import';
import { INVENTORY_HELP } from './inventory';
import { JOBS_HELP } from './jobs';
import { LAYOUT_HELP } from './layout';
import { LOCOMOTIVE_HELP } from './locomotives';
import { MORE_HELP } from './more';
import { PHOTOS_HELP } from './photos';
import { REFERENCES_HELP } from './references';
import { REPORTS_HELP } from './reports';
import { ROLLING_STOCK_HELP } from './rollingStock';
import { SEARCH_HELP } from './search';
import { SERVICE_LOG_HELP } from './serviceLog';
import { SETTINGS_HELP } from './settings';
import { TASKS_HELP } from './tasks';
import type { HelpPage } from './types';

/** In the order of the help list. */
export const HELP_PAGES: Record<RouteName, HelpPage> = {
  ...LOCOMOTIVE_HELP,
  ...ROLLING_STOCK_HELP,
  ...SERVICE_LOG_HELP,
  ...PHOTOS_HELP,
  ...JOBS_HELP,
  ...LAYOUT_HELP,
  ...INVENTORY_HELP,
  ...CATEGORIES_HELP,
  ...TASKS_HELP,
  ...REFERENCES_HELP,
  ...REPORTS_HELP,
  ...IMPORT_HELP,
  ...EXPORT_HELP,
  ...BACKUP_HELP,
  ...SEARCH_HELP,
  ...SETTINGS_HELP,
  ...MORE_HELP,
};
