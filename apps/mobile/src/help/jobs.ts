import type { JobsRoutes } from '../screens/jobs/routes';
import type { HelpPages } from './types';

export const JOBS_HELP: HelpPages<JobsRoutes & { Jobs: undefined }> = {
  Jobs: {
    title: 'Jobs',
    summary: 'The trains and switching jobs that you run in a session.',
    sections: [
      {
        heading: 'Add and open',
        text: 'Tap + to add a job. Tap an Active job to go back to its session, or any other job to edit or start it.',
      },
      {
        heading: 'Status',
        text: 'A job is a Draft until it has a step and a locomotive, and then it is Ready. It is Active while you run it, and Done once you complete it. The buttons above the list show one status at a time.',
      },
      {
        heading: 'Change the order',
        text: 'With two or more jobs, tap the ⋯ button, then “Reorder jobs”. New jobs go at the end.',
      },
      {
        heading: 'The next operating night',
        text: '“Reset all Done jobs”, under the ⋯ button, clears their check marks so that they can run again.',
      },
    ],
  },
  JobEditor: {
    title: 'Job',
    summary: 'A job’s route, locomotives and steps. The name and both locations are required.',
    sections: [
      {
        heading: 'Route',
        text: 'Choose where the job starts and ends, and a track at each if it matters. If a location or track is missing, add it from the same list.',
      },
      {
        heading: 'Locomotives',
        text: 'Only an Available locomotive can be assigned. “New locomotive” adds one to your roster and to this job. One that later goes in the shop, into storage or is retired stays on the job, with a warning.',
      },
      {
        heading: 'Steps',
        text: 'The keyboard’s Next key starts the next step, and blank steps are left out when you save. To move a step, hold its number until it lifts, then drag it. The ⋮ button beside a step also moves it, adds a step below it or deletes it.',
      },
      {
        heading: 'Start, complete and reset',
        text: '“Start session” appears once the job has a step and a locomotive. Yardbook warns you first if a locomotive isn’t available or is out on another job. An Active job shows Complete instead, and a Done job shows “Reset to Ready”. Each of these saves your changes first.',
      },
      {
        heading: 'Print, duplicate and delete',
        text: '“Print job sheet” makes a sheet for the crew, and asks to save any changes first. Duplicate and Delete are under the ⋯ button once the job is saved. A duplicate leaves out locomotives that aren’t available.',
      },
    ],
  },
  JobSession: {
    title: 'Running a job',
    summary: 'Check off each step as you run it. The screen stays on.',
    sections: [
      {
        heading: 'Steps',
        text: 'Tap a step to check it off, and tap it again to undo that. The next step to do is in bold. Each tap is saved at once, so you can leave this screen or close Yardbook and pick up where you were.',
      },
      {
        heading: 'Locomotives',
        text: 'Below the steps are each locomotive’s address and the function keys that you labeled on the roster.',
      },
      {
        heading: 'Finish or stop',
        text: 'Complete marks the job Done, and asks first if steps are left. Under the ⋯ button beside it, “Stop session” puts the job back to Ready and clears its check marks. “Edit job” keeps them.',
      },
    ],
  },
  JobOrder: {
    title: 'Reorder jobs',
    summary: 'Put your jobs in the order that you run them.',
    sections: [
      {
        heading: 'Move a job',
        text: 'Hold a job until it lifts, then drag it. Or tap it and choose to move it up, down, to the top or to the bottom. Each move is saved at once.',
      },
    ],
  },
};
