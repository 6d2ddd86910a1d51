import type { JobStatus } from '@yardbook/core/jobs/schema';
import type { Tone } from '../../theme';
import { StatusBadge } from '../../ui/StatusBadge';

const STATUS_TONES: Record<JobStatus, Tone> = {
  Draft: 'neutral',
  Ready: 'positive',
  Active: 'critical',
  Done: 'informative',
};

export function JobStatusBadge({ status }: { status: JobStatus }) {
  return <StatusBadge label={status} tone={STATUS_TONES[status]} />;
}
