import type { ScreenMap } from '../../navigation/screenMap';
import { CategoriesScreen } from './CategoriesScreen';

export type CategoriesRoutes = {
  Categories: undefined;
};

export const CATEGORIES_SCREENS: ScreenMap<CategoriesRoutes> = {
  Categories: CategoriesScreen,
};
