import { sql, type SqlBool } from 'kysely';
import type { PageRange } from '../database/readRecords';
import type { Database } from '../database/tables';
import type { ServiceOwner } from './schema';

/**
 * True for a ServiceEntry row from its `nextDueDate` on. Later entries do not affect it, since they
 * may describe other work; `completeServiceEntry` clears the date.
 */
export function matchDueEntry(today: string) {
  return sql<SqlBool>`(ServiceEntry.nextDueDate <= ${today})`;
}

/** True for an owner that has a due entry. `ownerIdColumn` is qualified, as in `Locomotive.id`. */
export function matchDueService(
  ownerType: ServiceOwner['ownerType'],
  ownerIdColumn: `${string}.id`,
  today: string,
) {
  return sql<SqlBool>`(${sql.ref(ownerIdColumn)} in (
    select ownerId from ServiceEntry
    where ownerType = ${sql.lit(ownerType)} and ${matchDueEntry(today)}
  ))`;
}

export type DueServiceRow = Awaited<ReturnType<typeof listDueService>>[number];

/** Lists the due entries of all owners, the longest overdue first. */
export function listDueService(database: Database, today: string, page: PageRange) {
  return database
    .selectFrom('ServiceEntry')
    .select(['id', 'ownerType', 'ownerId', 'text', 'nextDueDate'])
    .select(
      sql<string>`iif(
        ownerType = 'loco',
        (select trim(roadName || ' ' || roadNumber) from Locomotive where id = ownerId),
        (select reportingMark || ' ' || number from RollingStock where id = ownerId)
      )`.as('ownerName'),
    )
    .where(matchDueEntry(today))
    .$narrowType<{ nextDueDate: string }>()
    .orderBy('nextDueDate')
    .orderBy('id')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

export async function countDueService(database: Database, today: string): Promise<number> {
  const { dueCount } = await database
    .selectFrom('ServiceEntry')
    .select(({ fn }) => fn.countAll<number>().as('dueCount'))
    .where(matchDueEntry(today))
    .executeTakeFirstOrThrow();
  return dueCount;
}
