import type { BackupRoutes } from '../screens/backup/routes';
import type { HelpPages } from './types';

export const BACKUP_HELP: HelpPages<BackupRoutes> = {
  Backup: { title: 'Backup', summary: '', sections: [] },
  EraseData: { title: 'EraseData', summary: '', sections: [] },
};
