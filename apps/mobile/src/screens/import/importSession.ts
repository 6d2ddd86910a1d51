import type { ImportSource } from '@yardbook/core/import/importSource';
import type { ImportMapping, MappingDefaults } from '@yardbook/core/import/mapping';
import type { ImportReview } from '@yardbook/core/import/review';
import { useSyncExternalStore } from 'react';

/** The import in progress. It holds an open file, so it cannot travel in route parameters. */
export interface ImportSession {
  source: ImportSource;
  defaults: MappingDefaults;
  mapping: ImportMapping;
  review?: ImportReview;
  /** The user has changed `review` since it was created. */
  hasReviewChanges?: boolean;
}

let session: ImportSession | null = null;
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useImportSession(): ImportSession | null {
  return useSyncExternalStore(subscribe, () => session);
}

export function setImportSession(newSession: ImportSession | null): void {
  session = newSession;
  for (const listener of listeners) listener();
}

export function changeReview(getNewReview: (review: ImportReview) => ImportReview): void {
  if (session?.review)
    setImportSession({ ...session, review: getNewReview(session.review), hasReviewChanges: true });
}

/** Ends the session and deletes its copy of the file, unless a newer session has replaced it. */
export function endImportSession({ path, close }: ImportSource): void {
  if (session?.source.path === path) setImportSession(null);
  void close();
}
