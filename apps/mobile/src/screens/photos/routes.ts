import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type PhotosRoutes = {
  PhotoViewer: { editorKey: string; photoId: string };
};

export const PHOTOS_SCREENS: ScreenMap<PhotosRoutes> = {
  PhotoViewer: PendingScreen,
};
