import { useQueryClient } from '@tanstack/react-query';
import { RecordNotFoundError } from '@yardbook/core/errors';
import { getJobDetail, type JobDetail } from '@yardbook/core/jobs/queries';
import { setStepCompleted } from '@yardbook/core/jobs/sessions';
import { useCallback } from 'react';
import { useCoreMutation } from '../../data/mutations';
import { useDatabaseQuery } from '../../data/queries';
import { useServices } from '../../services/ServicesContext';

export function useJobSession(jobId: string) {
  const queryClient = useQueryClient();
  const { getNow, playHaptic } = useServices();
  const query = useDatabaseQuery(['jobDetail', jobId], (database) => getJobDetail(database, jobId));
  const { mutate } = useCoreMutation('Step not saved', setStepCompleted);

  // Updates the cache before the write. If the write fails, the refetch restores the stored state.
  const changeStep = useCallback(
    (stepId: string, isCompleted: boolean) => {
      const queryKey = ['jobDetail', jobId];
      const completedAt = isCompleted ? getNow().toISOString() : null;
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<JobDetail>(
        queryKey,
        (job) =>
          job && {
            ...job,
            steps: job.steps.map((step) => (step.id === stepId ? { ...step, completedAt } : step)),
          },
      );
      playHaptic('selection');
      mutate({ stepId, isCompleted });
    },
    [getNow, jobId, mutate, playHaptic, queryClient],
  );

  const isDeleted = query.error instanceof RecordNotFoundError;
  const isInactive = query.data !== undefined && query.data.status !== 'Active';
  // While fetching, the cache can still hold the result of the job's previous session.
  const hasEnded = !query.isFetching && (isDeleted || isInactive);
  return { query, changeStep, hasEnded };
}
