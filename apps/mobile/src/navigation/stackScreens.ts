import { BACKUP_SCREENS } from '../screens/backup/routes';
import { CATEGORIES_SCREENS } from '../screens/categories/routes';
import { EXPORT_SCREENS } from '../screens/export/routes';
import { HELP_SCREENS } from '../screens/help/routes';
import { IMPORT_SCREENS } from '../screens/import/routes';
import { INVENTORY_SCREENS } from '../screens/inventory/routes';
import { JOBS_SCREENS } from '../screens/jobs/routes';
import { LAYOUT_SCREENS } from '../screens/layout/routes';
import { LOCOMOTIVE_SCREENS } from '../screens/locomotives/routes';
import { PHOTOS_SCREENS } from '../screens/photos/routes';
import { REFERENCES_SCREENS } from '../screens/references/routes';
import { REPORTS_SCREENS } from '../screens/reports/routes';
import { ROLLING_STOCK_SCREENS } from '../screens/rollingStock/routes';
import { SEARCH_SCREENS } from '../screens/search/routes';
import { SERVICE_LOG_SCREENS } from '../screens/serviceLog/routes';
import { SETTINGS_SCREENS } from '../screens/settings/routes';
import { TASKS_SCREENS } from '../screens/tasks/routes';
import type { StackRoutes } from './routes';
import type { ScreenMap } from './screenMap';

export const STACK_SCREENS: ScreenMap<StackRoutes> = {
  ...LOCOMOTIVE_SCREENS,
  ...ROLLING_STOCK_SCREENS,
  ...SERVICE_LOG_SCREENS,
  ...PHOTOS_SCREENS,
  ...JOBS_SCREENS,
  ...LAYOUT_SCREENS,
  ...INVENTORY_SCREENS,
  ...CATEGORIES_SCREENS,
  ...TASKS_SCREENS,
  ...REFERENCES_SCREENS,
  ...REPORTS_SCREENS,
  ...IMPORT_SCREENS,
  ...EXPORT_SCREENS,
  ...BACKUP_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
  ...HELP_SCREENS,
};
