import type { ImportRoutes } from '../screens/import/routes';
import type { HelpPages } from './types';

export const IMPORT_HELP: HelpPages<ImportRoutes> = {
  Import: { title: 'Import', summary: '', sections: [] },
};
