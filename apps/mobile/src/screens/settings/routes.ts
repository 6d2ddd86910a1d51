import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type SettingsRoutes = {
  Settings: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<SettingsRoutes> = {
  Settings: PendingScreen,
};
