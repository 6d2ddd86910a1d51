import type { ScreenMap } from '../../navigation/screenMap';
import { PhotoEditorScreen } from './PhotoEditorScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export interface PhotoParams {
  /** The route key of the open editor whose form holds the photo. */
  editorKey: string;
  photoId: string;
}

export type PhotosRoutes = Record<'PhotoViewer' | 'PhotoEditor', PhotoParams>;

export const PHOTOS_SCREENS: ScreenMap<PhotosRoutes> = {
  PhotoViewer: PhotoViewerScreen,
  PhotoEditor: PhotoEditorScreen,
};
