import type { Task } from './schema';

/** `today` is a YYYY-MM-DD calendar date. A task that is due today is not yet overdue. */
export function isTaskOverdue(
  { dueDate, status }: Pick<Task, 'dueDate' | 'status'>,
  today: string,
): boolean {
  return status !== 'Done' && dueDate !== null && dueDate < today;
}

/** Returns milliseconds, or null unless the task has both timestamps. */
export function calculateTaskDuration({
  startedAt,
  finishedAt,
}: Pick<Task, 'startedAt' | 'finishedAt'>): number | null {
  if (startedAt === null || finishedAt === null) return null;
  return Date.parse(finishedAt) - Date.parse(startedAt);
}
