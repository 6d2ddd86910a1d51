import type { CategoriesRoutes } from '../screens/categories/routes';
import type { HelpPages } from './types';

export const CATEGORIES_HELP: HelpPages<CategoriesRoutes> = {
  Categories: { title: 'Categories', summary: '', sections: [] },
};
