import type { CoreContext } from '../../src/context';
import { createBlankTask, type Task } from '../../src/tasks/schema';
import { insertRecord } from './records';

export function insertCategory(context: CoreContext, name: string) {
  return insertRecord(context, 'Category', { name });
}

export function insertTask(context: CoreContext, overrides: Partial<Task> = {}) {
  return insertRecord(context, 'Task', {
    ...createBlankTask(),
    title: 'Ballast the yard',
    status: 'Open',
    startedAt: null,
    finishedAt: null,
    ...overrides,
  });
}
