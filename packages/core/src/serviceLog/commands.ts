import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import { upsertRecord } from '../database/writeRecords';
import { serviceEntryInputSchema, type ServiceEntryInput, type ServiceOwner } from './schema';

const OWNER_TABLES = { loco: 'Locomotive', car: 'RollingStock' } as const;

/** Creates an entry, or updates the one with `existingId`. */
export async function saveServiceEntry(
  context: CoreContext,
  { ownerType, ownerId }: ServiceOwner,
  input: ServiceEntryInput,
  existingId?: string,
): Promise<void> {
  const fields = serviceEntryInputSchema.parse(input);
  await context.database.transaction().execute(async (transaction) => {
    // The owner is polymorphic, so no foreign key rejects a missing one.
    await getRecord(transaction, OWNER_TABLES[ownerType], ownerId);
    const base = existingId
      ? await getRecord(transaction, 'ServiceEntry', existingId)
      : { id: context.createId(), ownerType, ownerId };
    await upsertRecord(transaction, 'ServiceEntry', { ...base, ...fields });
  });
}

/** Adds `followUp` to the log and clears the `nextDueDate` of the entry with `dueEntryId`. */
export async function completeServiceEntry(
  context: CoreContext,
  dueEntryId: string,
  followUp: ServiceEntryInput,
): Promise<void> {
  const fields = serviceEntryInputSchema.parse(followUp);
  await context.database.transaction().execute(async (transaction) => {
    const dueEntry = await getRecord(transaction, 'ServiceEntry', dueEntryId);
    await upsertRecord(transaction, 'ServiceEntry', { ...dueEntry, nextDueDate: null });
    await upsertRecord(transaction, 'ServiceEntry', {
      ...dueEntry,
      ...fields,
      id: context.createId(),
    });
  });
}

export async function deleteServiceEntry({ database }: CoreContext, id: string): Promise<void> {
  await database.deleteFrom('ServiceEntry').where('id', '=', id).execute();
}
