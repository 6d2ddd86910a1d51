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
    heading: 'Save a copy',
    text: 'If nothing helps, tap “Save a copy” and save your newest backup outside Yardbook. Save the records file too: an expert may be able to recover your latest changes from it.',
  },
  {
    heading: 'Start again from a backup',
    text: 'Removing Yardbook or clearing its storage deletes your records, photos and the backups kept on this device. Do that only once you can see a backup somewhere else. Then install Yardbook again, open Backup & Restore and tap “Restore from a file”.',
  },
];
