import type { HelpRoutes } from '../screens/help/routes';
import type { HelpPages } from './types';

export const MORE_HELP: HelpPages<HelpRoutes & { More: undefined }> = {
  More: {
    title: 'More',
    summary: 'Tasks, manuals, reports, and the tools that look after your records.',
    sections: [
      {
        heading: 'Find anything',
        text: 'Tap the magnifying glass to search your locomotives, cars, items, locations, jobs, tasks and references at once.',
      },
      {
        heading: 'Workbench',
        text: 'Tasks is your to-do list. References keeps manuals, wiring diagrams and links. Reports prints your records or shares them as a PDF.',
      },
      {
        heading: 'Your data',
        text: 'Import brings in a spreadsheet or a JMRI roster, and Export takes your lists out again. Backup & Restore saves everything in one file. Make a backup now and then, and keep a copy somewhere other than this phone.',
      },
      {
        heading: 'Categories and Settings',
        text: 'Categories are your own groups for inventory items and tasks. Settings has the theme, units, paper size and currency.',
      },
      {
        heading: 'Privacy',
        text: 'Yardbook has no account and sends nothing anywhere. On an iPhone, your own iCloud or computer backup of the whole phone includes Yardbook’s records, unless you turn that off in the iPhone’s Settings.',
      },
    ],
  },
  Help: {
    title: 'Finding help',
    summary: 'Every help topic, grouped by subject.',
    sections: [
      {
        heading: 'Search',
        text: 'Type a word or two, such as “address” or “undo”. The list keeps the topics that mention all of them.',
      },
      {
        heading: 'No signal needed',
        text: 'Help is part of the app, so it works in the basement too.',
      },
    ],
  },
  HelpPage: {
    title: 'Reading a help page',
    summary: 'Each screen has its own page, behind its “?” button.',
    sections: [
      {
        heading: 'Going back',
        text: 'Tap Back to return to where you were. Anything you had typed is still there.',
      },
      {
        heading: 'Other topics',
        text: 'Tap “All help topics” at the end of a page to browse or search the rest.',
      },
    ],
  },
};
