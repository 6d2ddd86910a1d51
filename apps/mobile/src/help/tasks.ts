import type { TasksRoutes } from '../screens/tasks/routes';
import type { HelpPages } from './types';

export const TASKS_HELP: HelpPages<TasksRoutes> = {
  Tasks: {
    title: 'Tasks',
    summary: 'Your to-do list for the layout and the workbench.',
    sections: [
      {
        heading: 'The order',
        text: 'High priority comes first, then Medium, then Low. Within each, the earliest due date leads and tasks with no date come last. A task is marked Overdue from the day after it was due.',
      },
      {
        heading: 'Start and Finish',
        text: 'Start notes the time you began. Finish notes the time you ended and moves the task to Done, where it shows how long it took. You can finish a task without starting it.',
      },
      {
        heading: 'Finished by mistake?',
        text: 'Choose Done and tap Reopen. The task keeps its start time.',
      },
      {
        heading: 'Service due',
        text: 'Work that has come due in a locomotive’s or car’s service log shows above your open tasks.',
      },
    ],
  },
  TaskEditor: {
    title: 'Task',
    summary: 'One thing to do. Only the title is required.',
    sections: [
      {
        heading: 'Priority, due date and category',
        text: 'The priority and the due date decide where the task sits in the list. Tasks share their categories with your inventory; tap Category, then “New category”, to make one.',
      },
      {
        heading: 'Progress',
        text: 'A saved task shows when it was started and finished. Start, Finish and Reopen take effect at once, without Save.',
      },
      {
        heading: 'Clear times and Delete',
        text: 'Both are under the ⋯ button. “Clear times” puts a started or finished task back to Open, for a chore that you repeat.',
      },
    ],
  },
};
