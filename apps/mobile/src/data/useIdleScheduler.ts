import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';

/** Returns a function like `scheduleIdleTask` that also waits until no query is running. */
export function useIdleScheduler() {
  const { scheduleIdleTask } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    (task: () => void) => {
      let cancelTask = scheduleIdleTask(function attemptTask() {
        if (queryClient.isFetching() > 0) cancelTask = scheduleIdleTask(attemptTask);
        else task();
      });
      return () => cancelTask();
    },
    [queryClient, scheduleIdleTask],
  );
}
