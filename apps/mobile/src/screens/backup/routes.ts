import type { ScreenMap } from '../../navigation/screenMap';
import { BackupScreen } from './BackupScreen';
import { EraseDataScreen } from './EraseDataScreen';
import { RestoreBackupScreen, type RestoreParams } from './RestoreBackupScreen';

export type BackupRoutes = {
  Backup: undefined;
  RestoreBackup: RestoreParams;
  EraseData: undefined;
};

export const BACKUP_SCREENS: ScreenMap<BackupRoutes> = {
  Backup: BackupScreen,
  RestoreBackup: RestoreBackupScreen,
  EraseData: EraseDataScreen,
};
