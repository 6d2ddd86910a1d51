import type { JobsRoutes } from '../screens/jobs/routes';
import type { HelpPages } from './types';

export const JOBS_HELP: HelpPages<JobsRoutes & { Jobs: undefined }> = {
  Jobs: { title: 'Jobs', summary: '', sections: [] },
  JobEditor: { title: 'JobEditor', summary: '', sections: [] },
};
