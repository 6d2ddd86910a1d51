import type { SearchRoutes } from '../screens/search/routes';
import type { HelpPages } from './types';

export const SEARCH_HELP: HelpPages<SearchRoutes> = {
  Search: {
    title: 'Search everything',
    summary: 'Find out whether you already own something, and where you keep it.',
    sections: [
      {
        heading: 'What is searched',
        text: 'Locomotives, cars, inventory items, locations, jobs, tasks and references, by name, number, model, notes and storage location. A location is also found by its tracks, structures and devices. The text inside PDFs isn’t searched.',
      },
      {
        heading: 'What to type',
        text: 'Any words or parts of words, in any order, such as “atlas gp38”. A record must have all of them. Capitals and accents don’t matter.',
      },
      {
        heading: 'The results',
        text: 'Each group shows its first three matches; “Show all” lists the rest. The line with a pin is the storage location. Tap a result to open it.',
      },
    ],
  },
  SearchGroup: {
    title: 'Search results',
    summary: 'Every match in one group, in order of name.',
    sections: [
      {
        heading: 'Open or change the search',
        text: 'Tap a result to open it. The line with a pin is the storage location. Go back to change the words or to see the other groups.',
      },
    ],
  },
};
