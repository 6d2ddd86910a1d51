import type { ServiceLogRoutes } from '../screens/serviceLog/routes';
import type { HelpPages } from './types';

export const SERVICE_LOG_HELP: HelpPages<ServiceLogRoutes> = {
  ServiceLog: {
    title: 'Service log',
    summary: 'The work you have done on one locomotive or car, and what is due next.',
    sections: [
      {
        heading: 'Add and edit',
        text: 'Tap + to log cleaning, oiling, a repair or an upgrade. Tap an entry to change or delete it. Due work is listed first, then everything else, newest first.',
      },
      {
        heading: 'When work is due',
        text: 'From an entry’s next due date, the locomotive or car is marked on the roster and the work is listed under Tasks. Logging other work doesn’t change that.',
      },
      {
        heading: 'Log as done',
        text: 'This starts a new entry for the same work, dated today and next due after the same interval. Saving it clears the earlier due date. To drop a due date without doing the work, open the entry and clear Next due.',
      },
      {
        heading: 'Keeping the log',
        text: 'The log is part of every backup. It is deleted with its locomotive or car.',
      },
    ],
  },
  ServiceEntryEditor: {
    title: 'Service entry',
    summary: 'One piece of work, with its date and when it is next due.',
    sections: [
      {
        heading: 'Work and date',
        text: 'Describe what you did. The date starts as today; change it to log earlier work.',
      },
      {
        heading: 'Next due',
        text: 'Leave it empty for one-time work. Otherwise pick a date, or tap an interval to count from the date of the work. Yardbook sends no notifications: due work shows on the roster and under Tasks.',
      },
      { heading: 'Delete', text: 'Delete is under the ⋯ button once the entry is saved.' },
    ],
  },
  DueService: {
    title: 'Service due',
    summary: 'All the locomotive and car work that has reached its next due date.',
    sections: [
      {
        heading: 'Clear an entry',
        text: 'The longest overdue work is first. Tap a row to open that service log, then tap “Log as done”. To put the work off, open its entry and change Next due.',
      },
    ],
  },
};
