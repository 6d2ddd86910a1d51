import type { ScreenMap } from '../../navigation/screenMap';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<SettingsRoutes> = {
  Settings: SettingsScreen,
};
