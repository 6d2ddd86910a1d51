import {
  IncompleteActiveJobError,
  JobStatusError,
  UnavailableLocomotivesError,
} from '@yardbook/core/jobs/errors';
import { formatNameList } from './nameList';

export function describeOperationsError(error: unknown): string | undefined {
  if (error instanceof IncompleteActiveJobError)
    return 'A running job needs at least one step and one locomotive. Add what is missing, or stop the session first.';
  if (error instanceof UnavailableLocomotivesError)
    return `Only available locomotives can be added to a job. Remove:\n\n${formatNameList(error.locomotiveNames)}`;
  if (error instanceof JobStatusError) {
    return error.actualStatus === 'Draft'
      ? 'This job needs a step and a locomotive first.'
      : `This job is already ${error.actualStatus}.`;
  }
  return undefined;
}
