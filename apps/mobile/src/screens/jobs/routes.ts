import type { JobInput } from '@yardbook/core/jobs/schema';
import type { EditorParams, ScreenMap } from '../../navigation/screenMap';
import type { EndpointSelection } from './endpoints';
import { JobEditorScreen } from './JobEditorScreen';
import { JobOrderScreen } from './JobOrderScreen';
import { JobSessionScreen } from './JobSessionScreen';

export type JobsRoutes = {
  /** `createdEndpoint` is set by the location or track editor that one of its pickers opened. */
  JobEditor: EditorParams<JobInput> & { createdEndpoint?: EndpointSelection };
  JobSession: { id: string };
  JobOrder: undefined;
};

export const JOBS_SCREENS: ScreenMap<JobsRoutes> = {
  JobEditor: JobEditorScreen,
  JobSession: JobSessionScreen,
  JobOrder: JobOrderScreen,
};
