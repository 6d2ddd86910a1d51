import type { CategoriesRoutes } from '../screens/categories/routes';
import type { HelpPages } from './types';

export const CATEGORIES_HELP: HelpPages<CategoriesRoutes> = {
  Categories: {
    title: 'Categories',
    summary: 'Your own groups for inventory items and tasks.',
    sections: [
      {
        heading: 'Add and rename',
        text: 'Tap + to add a category, or tap one to rename it. Its items and tasks take the new name. Two categories can’t share a name, even with different capitals.',
      },
      {
        heading: 'Delete',
        text: 'Tap a category, then Delete. Yardbook first tells you how many items and tasks use it. They are kept, with no category.',
      },
    ],
  },
};
