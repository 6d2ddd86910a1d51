import type { SettingsRoutes } from '../screens/settings/routes';
import type { HelpPages } from './types';

export const SETTINGS_HELP: HelpPages<SettingsRoutes> = {
  Settings: {
    title: 'Settings',
    summary: 'The theme, units, paper size and currency. Changes apply at once.',
    sections: [
      {
        heading: 'Theme',
        text: 'Automatic follows your phone. Choose Dark for running trains with the lights down.',
      },
      {
        heading: 'Weight and length',
        text: 'These change how figures are shown, never what you entered. They start out matching your phone’s region, as do the paper size and currency.',
      },
      { heading: 'Paper size', text: 'Reports and job sheets are laid out for this size.' },
      {
        heading: 'Currency',
        text: 'This changes the symbol on your prices and doesn’t convert them: $10 becomes €10.',
      },
      {
        heading: 'Erase all data',
        text: 'Removes your records, photos and PDFs from this phone, after asking you to confirm.',
      },
    ],
  },
};
