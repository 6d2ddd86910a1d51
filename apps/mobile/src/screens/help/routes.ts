import type { RouteName } from '../../navigation/routes';
import type { ScreenMap } from '../../navigation/screenMap';
import { HelpPageScreen } from './HelpPageScreen';
import { HelpScreen } from './HelpScreen';

export type HelpRoutes = { Help: undefined; HelpPage: { topic: RouteName } };

export const HELP_SCREENS: ScreenMap<HelpRoutes> = { Help: HelpScreen, HelpPage: HelpPageScreen };
