import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type CategoriesRoutes = {
  Categories: undefined;
};

export const CATEGORIES_SCREENS: ScreenMap<CategoriesRoutes> = {
  Categories: PendingScreen,
};
