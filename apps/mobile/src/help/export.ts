import type { ExportRoutes } from '../screens/export/routes';
import type { HelpPages } from './types';

export const EXPORT_HELP: HelpPages<ExportRoutes> = {
  Export: {
    title: 'Export',
    summary: 'Take a list to Excel or another program.',
    sections: [
      {
        heading: 'CSV or ZIP',
        text: 'A CSV opens in Excel, Numbers and Google Sheets. A ZIP holds the same CSV and the photos. Choose a list, then share the file or save it to a folder. Yardbook can import either one again.',
      },
      {
        heading: 'Text stays text',
        text: 'Excel leaves 0042 and 4-8-4 as they are, because each ends with an invisible tab. Text that starts with =, +, - or @ gets an apostrophe, so that it can’t run as a formula. Importing the file removes both.',
      },
      {
        heading: 'Not a backup',
        text: 'An export leaves out jobs, tasks, references and service logs. To keep everything, use Backup & Restore.',
      },
    ],
  },
};
