import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type TasksRoutes = {
  Tasks: undefined;
  TaskEditor: { id?: string };
};

export const TASKS_SCREENS: ScreenMap<TasksRoutes> = {
  Tasks: PendingScreen,
  TaskEditor: PendingScreen,
};
