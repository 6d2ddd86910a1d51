import type { Job, JobStatus } from '@yardbook/core/jobs/schema';
import type { JobContents } from '@yardbook/core/jobs/status';
import type { Formatter } from '@yardbook/core/text/formatter';
import { joinParts } from '@yardbook/core/text/joinParts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Stack';
import { JobStatusBadge } from './JobStatusBadge';

interface JobState {
  status: JobStatus;
  contents: JobContents;
  storedJob: Job | undefined;
}

function describeStatus(
  { status, contents, storedJob }: JobState,
  { formatDuration, formatTimestamp }: Formatter,
): string {
  const { startedAt, finishedAt } = storedJob ?? {};
  switch (status) {
    case 'Draft': {
      const missingParts = [
        contents.locomotiveCount === 0 && 'a locomotive',
        contents.stepCount === 0 && 'a step',
      ];
      return `Add ${joinParts(missingParts, ' and ')} to make this job Ready.`;
    }
    case 'Ready':
      return 'Tap Start session to run this job.';
    case 'Active':
      return startedAt ? `Started ${formatTimestamp(startedAt)}.` : 'This job is running.';
    case 'Done':
      return startedAt && finishedAt
        ? `Finished ${formatTimestamp(finishedAt)}, in ${formatDuration(Date.parse(finishedAt) - Date.parse(startedAt))}.`
        : 'This job is finished.';
  }
}

/** `children` are link buttons. */
export function JobStatusCard({ children, ...state }: JobState & { children: ReactNode }) {
  const formatter = useFormatter();
  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.status}>
        <JobStatusBadge status={state.status} />
        <AppText variant="caption" color="textSecondary" style={styles.description}>
          {describeStatus(state, formatter)}
        </AppText>
      </Row>
      <Divider />
      <Row gap="lg" wraps>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 14 },
  status: { paddingVertical: spacing.md },
  description: { flex: 1 },
});
