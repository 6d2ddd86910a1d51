import type { JobStatus } from './schema';

export class JobStatusError extends Error {
  constructor(
    readonly actualStatus: JobStatus,
    expectedStatuses: readonly JobStatus[],
  ) {
    super(`Job status is ${actualStatus}, expected ${expectedStatuses.join(' or ')}`);
  }
}

export class IncompleteActiveJobError extends Error {
  constructor() {
    super('An Active job requires at least one entry in both steps and locomotiveIds');
  }
}

export class UnavailableLocomotivesError extends Error {
  constructor(readonly locomotiveNames: string[]) {
    super(`Cannot assign locomotives that are not Available: ${locomotiveNames.join(', ')}`);
  }
}
