import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type JobsRoutes = {
  JobEditor: { id?: string };
};

export const JOBS_SCREENS: ScreenMap<JobsRoutes> = {
  JobEditor: PendingScreen,
};
