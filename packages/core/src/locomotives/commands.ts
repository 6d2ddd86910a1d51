import type { CoreContext } from '../context';
import { getRecord } from '../database/readRecords';
import { insertRecords, upsertRecord } from '../database/writeRecords';
import { ReferencedByJobsError } from '../errors';
import { writeWithPhotos } from '../photos/ownedPhotos';
import { listAssignedJobNames } from './queries';
import { createLocomotiveInputSchema, type FunctionKey, type LocomotiveInput } from './schema';

export function createFunctionKeyRecords(
  locomotiveId: string,
  functionKeys: LocomotiveInput['functionKeys'],
  createId: () => string,
): FunctionKey[] {
  return functionKeys.map(({ label, latching }, index) => ({
    id: createId(),
    locomotiveId,
    key: index + 1,
    label,
    latching,
  }));
}

/** Creates a locomotive, or updates the one with `existingId`. Returns its id. */
export async function saveLocomotive(
  context: CoreContext,
  input: LocomotiveInput,
  existingId?: string,
): Promise<string> {
  const now = context.getNow();
  const { functionKeys, photos, ...fields } = createLocomotiveInputSchema(now.getFullYear()).parse(
    input,
  );
  const id = existingId ?? context.createId();
  const updatedAt = now.toISOString();

  await writeWithPhotos(
    context,
    { ownerType: 'loco', ownerId: id },
    photos,
    async (transaction) => {
      const baseRecord = existingId
        ? await getRecord(transaction, 'Locomotive', id)
        : { id, importBatchId: null, createdAt: updatedAt };
      await upsertRecord(transaction, 'Locomotive', { ...baseRecord, ...fields, updatedAt });
      await transaction.deleteFrom('FunctionKey').where('locomotiveId', '=', id).execute();
      await insertRecords(
        transaction,
        'FunctionKey',
        createFunctionKeyRecords(id, functionKeys, context.createId),
      );
    },
  );
  return id;
}

export async function deleteLocomotive(context: CoreContext, id: string): Promise<void> {
  await writeWithPhotos(context, { ownerType: 'loco', ownerId: id }, [], async (transaction) => {
    const jobNames = await listAssignedJobNames(transaction, id);
    if (jobNames.length > 0) throw new ReferencedByJobsError(jobNames);
    await transaction.deleteFrom('Locomotive').where('id', '=', id).execute();
  });
}
