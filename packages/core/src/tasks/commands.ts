import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import { upsertRecord } from '../database/writeRecords';
import { taskInputSchema, type TaskInput } from './schema';

const OPEN_STATE = { status: 'Open', startedAt: null, finishedAt: null } as const;

/** Creates an Open task, or updates the one with `existingId` and keeps its status. Returns its id. */
export async function saveTask(
  context: CoreContext,
  input: TaskInput,
  existingId?: string,
): Promise<string> {
  const fields = taskInputSchema.parse(input);
  const id = existingId ?? context.createId();
  await context.database.transaction().execute(async (transaction) => {
    const base = existingId ? await getRecord(transaction, 'Task', id) : { id, ...OPEN_STATE };
    await upsertRecord(transaction, 'Task', { ...base, ...fields });
  });
  return id;
}

/** Changes only an Open task, so that a repeated call keeps the first timestamp. */
export async function startTask({ database, getNow }: CoreContext, id: string): Promise<void> {
  await database
    .updateTable('Task')
    .set({ status: 'InProgress', startedAt: getNow().toISOString() })
    .where('id', '=', id)
    .where('status', '=', 'Open')
    .execute();
}

/** A task that was never started keeps a null `startedAt`. A Done task is left unchanged. */
export async function finishTask({ database, getNow }: CoreContext, id: string): Promise<void> {
  await database
    .updateTable('Task')
    .set({ status: 'Done', finishedAt: getNow().toISOString() })
    .where('id', '=', id)
    .where('status', '<>', 'Done')
    .execute();
}

/** Keeps `startedAt`, so that reopening exactly reverses `finishTask`. */
export async function reopenTask({ database }: CoreContext, id: string): Promise<void> {
  await database
    .updateTable('Task')
    .set((builder) => ({
      finishedAt: null,
      status: builder
        .case()
        .when('startedAt', 'is', null)
        .then('Open' as const)
        .else('InProgress' as const)
        .end(),
    }))
    .where('id', '=', id)
    .execute();
}

/** Clears both timestamps and makes the task Open. */
export async function resetTask({ database }: CoreContext, id: string): Promise<void> {
  await database.updateTable('Task').set(OPEN_STATE).where('id', '=', id).execute();
}

export async function deleteTask({ database }: CoreContext, id: string): Promise<void> {
  await database.deleteFrom('Task').where('id', '=', id).execute();
}
