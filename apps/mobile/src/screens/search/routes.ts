import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type SearchRoutes = {
  Search: undefined;
};

export const SEARCH_SCREENS: ScreenMap<SearchRoutes> = {
  Search: PendingScreen,
};
