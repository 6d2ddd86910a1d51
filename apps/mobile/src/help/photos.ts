import type { PhotosRoutes } from '../screens/photos/routes';
import type { HelpPages } from './types';

export const PHOTOS_HELP: HelpPages<PhotosRoutes> = {
  PhotoViewer: { title: 'PhotoViewer', summary: '', sections: [] },
};
