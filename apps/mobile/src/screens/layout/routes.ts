import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type LayoutRoutes = {
  LocationDetail: { id: string };
};

export const LAYOUT_SCREENS: ScreenMap<LayoutRoutes> = {
  LocationDetail: PendingScreen,
};
