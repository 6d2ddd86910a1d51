import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type ReportsRoutes = {
  Reports: undefined;
  JobSheet: { jobId: string };
};

export const REPORTS_SCREENS: ScreenMap<ReportsRoutes> = {
  Reports: PendingScreen,
  JobSheet: PendingScreen,
};
