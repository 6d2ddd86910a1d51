import type { ExportRoutes } from '../screens/export/routes';
import type { HelpPages } from './types';

export const EXPORT_HELP: HelpPages<ExportRoutes> = {
  Export: { title: 'Export', summary: '', sections: [] },
};
