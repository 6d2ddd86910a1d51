import type { SearchRoutes } from '../screens/search/routes';
import type { HelpPages } from './types';

export const SEARCH_HELP: HelpPages<SearchRoutes> = {
  Search: { title: 'Search', summary: '', sections: [] },
};
