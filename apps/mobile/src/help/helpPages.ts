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

const ROSTER_PAGES = {
  ...LOCOMOTIVE_HELP,
  ...ROLLING_STOCK_HELP,
  ...SERVICE_LOG_HELP,
  ...PHOTOS_HELP,
};
const INVENTORY_PAGES = { ...INVENTORY_HELP, ...CATEGORIES_HELP };
const WORKBENCH_PAGES = { ...TASKS_HELP, ...REFERENCES_HELP, ...REPORTS_HELP };
const DATA_PAGES = { ...IMPORT_HELP, ...EXPORT_HELP, ...BACKUP_HELP };
const APP_PAGES = { ...SEARCH_HELP, ...SETTINGS_HELP, ...MORE_HELP };

export const HELP_PAGES: Record<RouteName, HelpPage> = {
  ...ROSTER_PAGES,
  ...JOBS_HELP,
  ...LAYOUT_HELP,
  ...INVENTORY_PAGES,
  ...WORKBENCH_PAGES,
  ...DATA_PAGES,
  ...APP_PAGES,
};

/** The sections of the help list. */
export const HELP_GROUPS: { title: string; pages: Partial<typeof HELP_PAGES> }[] = [
  { title: 'Locomotives and cars', pages: ROSTER_PAGES },
  { title: 'Operations', pages: JOBS_HELP },
  { title: 'Your railroad', pages: LAYOUT_HELP },
  { title: 'What you own', pages: INVENTORY_PAGES },
  { title: 'Workbench', pages: WORKBENCH_PAGES },
  { title: 'Your data', pages: DATA_PAGES },
  { title: 'App', pages: APP_PAGES },
];
