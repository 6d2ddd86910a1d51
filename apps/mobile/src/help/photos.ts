import type { PhotosRoutes } from '../screens/photos/routes';
import type { HelpPages } from './types';

export const PHOTOS_HELP: HelpPages<PhotosRoutes> = {
  PhotoViewer: {
    title: 'Photos',
    summary: 'The photos of one locomotive, car or item.',
    sections: [
      {
        heading: 'Look closer',
        text: 'Swipe, or tap a small picture, to move between photos. Pinch or double-tap to zoom.',
      },
      {
        heading: 'Cover and order',
        text: 'The first photo is the cover that lists show. Make cover moves a photo to the front. Move earlier and Move later are under the ⋯ button. You can also hold and drag a photo in the record’s grid.',
      },
      {
        heading: 'Keeping your changes',
        text: 'Adding, editing, moving and deleting photos all take effect when you go back and save the record. Delete is under the ⋯ button.',
      },
      {
        heading: 'What Yardbook stores',
        text: 'Yardbook keeps its own copy of each photo, at most 2,560 pixels on its long side and without the place where it was taken. Your library is not changed. A picture you add can be up to 150 MB.',
      },
      {
        heading: 'Photo is missing',
        text: 'Yardbook’s copy can’t be read. Delete the photo and add it again.',
      },
    ],
  },
  PhotoEditor: {
    title: 'Edit photo',
    summary: 'Turn or straighten a photo.',
    sections: [
      {
        heading: 'Turn',
        text: 'The two round buttons turn the photo a quarter turn left or right.',
      },
      {
        heading: 'Straighten',
        text: 'Drag the red marker, up to 10° either way, until the rails line up with the grid. The edges are trimmed so that no empty corners show. What you see is what is saved, without the grid.',
      },
      {
        heading: 'Reset',
        text: 'Yardbook keeps the original and starts every edit from it, so the photo doesn’t lose quality. Reset brings the original back, even long after you saved.',
      },
      {
        heading: 'Save and Cancel',
        text: 'Save returns to the photo; go back and save the record to keep the change. Cancel changes nothing.',
      },
    ],
  },
};
