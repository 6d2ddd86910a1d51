import type { SettingsRoutes } from '../screens/settings/routes';
import type { HelpPages } from './types';

export const SETTINGS_HELP: HelpPages<SettingsRoutes> = {
  Settings: { title: 'Settings', summary: '', sections: [] },
};
