import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type PhotosRoutes = {
  PhotoViewer: undefined;
};

export const PHOTOS_SCREENS: ScreenMap<PhotosRoutes> = {
  PhotoViewer: PendingScreen,
};
