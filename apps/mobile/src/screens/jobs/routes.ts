import type { JobInput } from '@yardbook/core/jobs/schema';
import type { EditorParams, ScreenMap } from '../../navigation/screenMap';
import type { CreatedRecords } from './createdRecords';
import { JobEditorScreen } from './JobEditorScreen';
import { JobOrderScreen } from './JobOrderScreen';
import { JobSessionScreen } from './JobSessionScreen';

export type JobsRoutes = {
  JobEditor: EditorParams<JobInput> & CreatedRecords;
  JobSession: { id: string };
  JobOrder: undefined;
};

export const JOBS_SCREENS: ScreenMap<JobsRoutes> = {
  JobEditor: JobEditorScreen,
  JobSession: JobSessionScreen,
  JobOrder: JobOrderScreen,
};
