import type { QueryClient } from '@tanstack/react-query';
import type { CoreContext } from '@yardbook/core/context';
import { cleanUpStorage } from '@yardbook/core/files/startupCleanup';
import { listPhotoPaths } from '@yardbook/core/photos/photoPaths';
import { readPendingDraft } from '../components/photos/pendingDraft';
import type { SettingsCache } from '../data/settingsCache';

/** Time for the first list to render once its queries have finished. */
const RENDER_DELAY_MS = 300;

/**
 * Returns a function that runs this launch's cleanup once; later calls share its promise. It never
 * rejects, because the next launch deletes whatever remains.
 */
export function createStorageCleanup(context: CoreContext, settings: SettingsCache) {
  const draftPaths = listPhotoPaths(readPendingDraft(settings)?.params.draft.photos ?? []);
  let cleanup: Promise<void> | undefined;
  return () => (cleanup ??= cleanUpStorage(context, draftPaths).catch(console.warn));
}

/** Runs `task` after the first screen has shown its data. Returns a function that cancels it. */
export function scheduleAfterFirstPaint(queryClient: QueryClient, task: () => Promise<void>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(() => {
    if (queryClient.isFetching() > 0) return;
    unsubscribe();
    timer = setTimeout(() => void task(), RENDER_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
