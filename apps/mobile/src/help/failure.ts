import type { HelpPage } from './types';

/** Shown by FailureScreen, which cannot reach the help routes. */
export const FAILURE_HELP_SECTIONS: HelpPage['sections'] = [
  {
    heading: 'Restart',
    text: 'Close Yardbook completely and open it again. If that doesn’t help, restart your phone.',
  },
  {
    heading: 'Free up some space',
    text: 'A full phone can stop your records from opening. Delete a few videos or apps you don’t need, then try again.',
  },
  {
    heading: 'Update Yardbook',
    text: 'Install the newest version over this one. An update keeps your records.',
  },
  {
    heading: 'Keep the app installed',
    text: 'Removing Yardbook or clearing its storage deletes your records, and the backups kept on this device too. Do that only if you have a backup somewhere else.',
  },
];
