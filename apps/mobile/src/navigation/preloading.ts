import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useEffect, useState } from 'react';
import { useIdleScheduler } from '../data/useIdleScheduler';

// Lists are mounted before the tap that shows them, one at a time and only while nothing else runs.

/** Returns how many of `viewCount` hidden views to mount. It grows by one in each idle period. */
export function usePreloadCount(viewCount: number): number {
  const scheduleWhenIdle = useIdleScheduler();
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count < viewCount)
      return scheduleWhenIdle(() => startTransition(() => setCount(count + 1)));
  }, [count, viewCount, scheduleWhenIdle]);
  return count;
}

/** Preloads a stack route each time the calling screen gains focus, since Back unmounts it. */
export function usePreloadedRoute(routeName: 'Tasks' | 'References' | 'Categories'): void {
  const navigation = useNavigation();
  const scheduleWhenIdle = useIdleScheduler();
  useFocusEffect(
    useCallback(
      () => scheduleWhenIdle(() => navigation.preload(routeName)),
      [navigation, routeName, scheduleWhenIdle],
    ),
  );
}
