import { sql } from 'kysely';
import { getRecord, type PageRange } from '../database/readRecords';
import type { Database } from '../database/tables';
import type { TaskInput } from './schema';

export interface TaskFilter {
  /** False selects Open and InProgress tasks. Undefined selects all. */
  isDone?: boolean;
}

const PRIORITY_ORDER = sql`case priority when 'High' then 0 when 'Medium' then 1 else 2 end`;

/** The unpaged query behind `listTasks`: by priority, then due date with undated tasks last. */
export function selectTasks(database: Database, { isDone }: TaskFilter = {}) {
  let query = database
    .selectFrom('Task')
    .leftJoin('Category', 'Category.id', 'Task.categoryId')
    .select([
      'Task.id',
      'title',
      'Category.name as categoryName',
      'priority',
      'dueDate',
      'startedAt',
      'finishedAt',
      'status',
    ]);
  if (isDone !== undefined) query = query.where('status', isDone ? '=' : '<>', 'Done');
  return query
    .orderBy(PRIORITY_ORDER)
    .orderBy('dueDate', (order) => order.asc().nullsLast())
    .orderBy('Task.sortKey')
    .orderBy('Task.id');
}

export type TaskListRow = Awaited<ReturnType<typeof listTasks>>[number];

export function listTasks(database: Database, filter: TaskFilter, page: PageRange) {
  return selectTasks(database, filter).limit(page.limit).offset(page.offset).execute();
}

export function getTaskCounts(database: Database) {
  return database
    .selectFrom('Task')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('status', '<>', 'Done').as('openCount'),
      fn.countAll<number>().filterWhere('status', '=', 'Done').as('doneCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getTaskInput(database: Database, id: string): Promise<TaskInput> {
  const { title, categoryId, priority, dueDate } = await getRecord(database, 'Task', id);
  return { title, categoryId, priority, dueDate };
}
