import type { ScreenMap } from '../../navigation/screenMap';
import { ExportScreen } from './ExportScreen';

export type ExportRoutes = {
  Export: undefined;
};

export const EXPORT_SCREENS: ScreenMap<ExportRoutes> = {
  Export: ExportScreen,
};
