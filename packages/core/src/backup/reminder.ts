import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { z } from 'zod';
import { timestampSchema } from '../validation/fields';
import type { StoredBackup } from './storedBackups';

const REMINDER_AGE_DAYS = 30;

export const lastBackupSchema = z.object({
  createdAt: timestampSchema,
  /** True once any record has been written since that backup. */
  hasChanges: z.boolean(),
  /** The stored backup's path, until it is saved to a directory. A share may not have arrived. */
  onlyCopyPath: z.string().optional(),
});

export type LastBackup = z.infer<typeof lastBackupSchema>;

/** Returns 0 for a backup dated after `now`, which a wrong clock can produce. */
export function calculateBackupAgeDays(createdAt: string, now: Date): number {
  return Math.max(0, differenceInCalendarDays(now, new Date(createdAt)));
}

/** For a collection that is not empty. One that has no backup at all is always due. */
export function isBackupDue(lastBackup: LastBackup | null, now: Date): boolean {
  if (lastBackup === null) return true;
  const { createdAt, hasChanges } = lastBackup;
  return hasChanges && calculateBackupAgeDays(createdAt, now) >= REMINDER_AGE_DAYS;
}

/** If `deletedPath` was the only copy of the last backup, the newest remaining one replaces it. */
export function resolveLastBackupAfterDeletion(
  lastBackup: LastBackup | null,
  deletedPath: string,
  remainingBackups: readonly StoredBackup[],
): LastBackup | null {
  if (lastBackup?.onlyCopyPath !== deletedPath) return lastBackup;
  const newestBackup = remainingBackups.find(({ kind }) => kind === 'manual');
  if (!newestBackup) return null;
  return { createdAt: newestBackup.createdAt, hasChanges: true, onlyCopyPath: newestBackup.path };
}
