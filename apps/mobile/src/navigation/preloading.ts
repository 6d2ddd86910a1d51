import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { startTransition, useCallback, useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

// Lists are mounted before the tap that shows them, one at a time and only while nothing else runs.

/** As `scheduleIdleTask`, but also waits until no query is running. */
function usePreloadScheduler() {
  const { scheduleIdleTask } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    (preload: () => void) => {
      let cancelTask = scheduleIdleTask(function attemptPreload() {
        if (queryClient.isFetching() > 0) cancelTask = scheduleIdleTask(attemptPreload);
        else preload();
      });
      return () => cancelTask();
    },
    [queryClient, scheduleIdleTask],
  );
}

/** Returns how many of `viewCount` hidden views to mount. It grows by one in each idle period. */
export function usePreloadCount(viewCount: number): number {
  const schedulePreload = usePreloadScheduler();
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count < viewCount) return schedulePreload(() => startTransition(() => setCount(count + 1)));
  }, [count, viewCount, schedulePreload]);
  return count;
}

/** Preloads a stack route each time the calling screen gains focus, since Back unmounts it. */
export function usePreloadedRoute(routeName: 'Tasks' | 'References' | 'Categories'): void {
  const navigation = useNavigation();
  const schedulePreload = usePreloadScheduler();
  useFocusEffect(
    useCallback(
      () => schedulePreload(() => navigation.preload(routeName)),
      [navigation, routeName, schedulePreload],
    ),
  );
}
