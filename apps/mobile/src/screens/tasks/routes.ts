import type { ScreenMap } from '../../navigation/screenMap';
import { TaskEditorScreen } from './TaskEditorScreen';
import { TasksScreen } from './TasksScreen';

export type TasksRoutes = {
  Tasks: undefined;
  TaskEditor: { id?: string };
};

export const TASKS_SCREENS: ScreenMap<TasksRoutes> = {
  Tasks: TasksScreen,
  TaskEditor: TaskEditorScreen,
};
