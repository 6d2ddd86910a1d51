import type { ReportsRoutes } from '../screens/reports/routes';
import type { HelpPages } from './types';

export const REPORTS_HELP: HelpPages<ReportsRoutes> = {
  Reports: { title: 'Reports', summary: '', sections: [] },
  JobSheet: { title: 'JobSheet', summary: '', sections: [] },
};
