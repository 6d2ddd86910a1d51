import type { TasksRoutes } from '../screens/tasks/routes';
import type { HelpPages } from './types';

export const TASKS_HELP: HelpPages<TasksRoutes> = {
  Tasks: { title: 'Tasks', summary: '', sections: [] },
  TaskEditor: { title: 'TaskEditor', summary: '', sections: [] },
};
