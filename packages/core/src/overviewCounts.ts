import type { Database } from './database/tables';

export function getOverviewCounts(database: Database) {
  const count = database.fn.countAll<number>().as('count');
  return database
    .selectNoFrom((builder) => [
      builder.selectFrom('Task').select(count).where('status', '<>', 'Done').as('openTaskCount'),
      builder.selectFrom('Reference').select(count).as('referenceCount'),
      builder.selectFrom('Category').select(count).as('categoryCount'),
    ])
    .executeTakeFirstOrThrow();
}
