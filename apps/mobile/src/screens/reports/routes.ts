import type { ReportRequest, ReportType } from '@yardbook/core/reports/request';
import type { ScreenMap } from '../../navigation/screenMap';
import { ReportOptionsScreen } from './ReportOptionsScreen';
import { JobSheetScreen, ReportPreviewScreen } from './ReportPreviewScreen';
import { ReportsScreen } from './ReportsScreen';

export type ReportsRoutes = {
  Reports: undefined;
  ReportOptions: { type: ReportType };
  ReportPreview: ReportRequest;
  JobSheet: { jobId: string };
};

export const REPORTS_SCREENS: ScreenMap<ReportsRoutes> = {
  Reports: ReportsScreen,
  ReportOptions: ReportOptionsScreen,
  ReportPreview: ReportPreviewScreen,
  JobSheet: JobSheetScreen,
};
