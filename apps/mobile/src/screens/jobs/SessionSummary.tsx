import type { JobDetail } from '@yardbook/core/jobs/queries';
import { useEffect, useState } from 'react';
import { useFormatter } from '../../data/preferences';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { FeatureCard } from '../../ui/Card';
import { ProgressIndicator } from '../../ui/ProgressIndicator';
import { Column } from '../../ui/Stack';
import { JobRoute } from './JobRoute';

const CLOCK_INTERVAL_MS = 1000;

function ElapsedTime({ startedAt }: { startedAt: string | null }) {
  const { getNow } = useServices();
  const { formatDuration } = useFormatter();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getNow]);

  return (
    <AppText variant="overline" color="textSecondary">
      {startedAt === null
        ? 'Session'
        : `Session · ${formatDuration(now.getTime() - Date.parse(startedAt))}`}
    </AppText>
  );
}

export function SessionSummary({ job }: { job: JobDetail }) {
  const { formatCount, formatNumber } = useFormatter();
  const completedCount = job.steps.filter((step) => step.completedAt !== null).length;
  return (
    <FeatureCard>
      <Column gap="sm">
        <ElapsedTime startedAt={job.startedAt} />
        <JobRoute job={job} />
      </Column>
      <Column gap="sm">
        <ProgressIndicator
          label="Steps done"
          fraction={completedCount / Math.max(job.steps.length, 1)}
        />
        <AppText variant="caption" color="textSecondary" aria-live="polite">
          {formatNumber(completedCount)} of {formatCount(job.steps.length, 'step')} done
        </AppText>
      </Column>
    </FeatureCard>
  );
}
