import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default scheduler is a timer, which shows each result a frame later.
notifyManager.setScheduler(queueMicrotask);

/** Long enough that a list keeps its pages and scroll position while an editor is open. */
const CACHE_TIME_MS = 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode would pause every query and mutation while the phone is offline.
      // Data changes only through mutations, which invalidate it.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: CACHE_TIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
