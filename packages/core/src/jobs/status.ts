import type { JobStatus } from './schema';

export interface JobContents {
  stepCount: number;
  locomotiveCount: number;
}

/** The status of a job that has not been started. */
export function calculateReadiness({ stepCount, locomotiveCount }: JobContents): 'Draft' | 'Ready' {
  return stepCount > 0 && locomotiveCount > 0 ? 'Ready' : 'Draft';
}

/** Draft and Ready follow from the contents. Active and Done change only by a session command. */
export function calculateSavedStatus(storedStatus: JobStatus, contents: JobContents): JobStatus {
  const hasStarted = storedStatus === 'Active' || storedStatus === 'Done';
  return hasStarted ? storedStatus : calculateReadiness(contents);
}
