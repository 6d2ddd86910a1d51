import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type BackupRoutes = {
  Backup: undefined;
  EraseData: undefined;
};

export const BACKUP_SCREENS: ScreenMap<BackupRoutes> = {
  Backup: PendingScreen,
  EraseData: PendingScreen,
};
