import type { ScreenMap } from '../../navigation/screenMap';
import { SearchGroupScreen, type SearchGroupParams } from './SearchGroupScreen';
import { SearchScreen } from './SearchScreen';

export type SearchRoutes = {
  Search: undefined;
  SearchGroup: SearchGroupParams;
};

export const SEARCH_SCREENS: ScreenMap<SearchRoutes> = {
  Search: SearchScreen,
  SearchGroup: SearchGroupScreen,
};
