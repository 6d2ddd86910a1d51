import { sql } from 'kysely';
import { getRecord, type PageRange } from '../database/readRecords';
import type { Database } from '../database/tables';
import { formatCarName, formatLocomotiveName } from '../text/labels';
import { matchDueEntry } from './dueService';
import type { ServiceEntryInput, ServiceOwner } from './schema';

/** Rejects with RecordNotFoundError when the owner does not exist. */
export async function getServiceOwnerName(
  database: Database,
  { ownerType, ownerId }: ServiceOwner,
): Promise<string> {
  return ownerType === 'loco'
    ? formatLocomotiveName(await getRecord(database, 'Locomotive', ownerId))
    : formatCarName(await getRecord(database, 'RollingStock', ownerId));
}

export type ServiceLogRow = Awaited<ReturnType<typeof listServiceEntries>>[number];

/** Lists the owner's due entries, then the others, each newest first. */
export function listServiceEntries(
  database: Database,
  { ownerType, ownerId }: ServiceOwner,
  today: string,
  page: PageRange,
) {
  return database
    .selectFrom('ServiceEntry')
    .selectAll()
    .select(sql<0 | 1>`${matchDueEntry(today)} is true`.as('isDue'))
    .where('ownerType', '=', ownerType)
    .where('ownerId', '=', ownerId)
    .orderBy('isDue', 'desc')
    .orderBy('date', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

export async function getServiceEntryInput(
  database: Database,
  id: string,
): Promise<ServiceEntryInput> {
  const { text, date, nextDueDate } = await getRecord(database, 'ServiceEntry', id);
  return { text, date, nextDueDate };
}
