import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type ExportRoutes = {
  Export: undefined;
};

export const EXPORT_SCREENS: ScreenMap<ExportRoutes> = {
  Export: PendingScreen,
};
