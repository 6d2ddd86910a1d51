import type { CoreContext } from '../context';
import { deleteReleasedFiles, listReferencedPaths } from '../files/cleanup';
import type { Preferences } from '../preferences/schema';
import { createProgressReporter, type OperationOptions } from '../progress';
import { createSafetyCopy, type CreatedBackup } from './createBackup';
import { deleteAllRecords } from './tableData';

/** Deletes every record, photo and PDF, but no backup. Resolves to the safety copy. */
export async function eraseAllData(
  context: CoreContext,
  preferences: Preferences,
  options: OperationOptions = {},
): Promise<CreatedBackup | null> {
  const reportProgress = createProgressReporter(options);
  const safetyCopy = await createSafetyCopy(context, 'before-erase', preferences, reportProgress);
  await reportProgress(1);
  const releasedPaths = await context.database.transaction().execute(async (transaction) => {
    const paths = await listReferencedPaths(transaction);
    await deleteAllRecords(transaction);
    return [...paths];
  });
  await deleteReleasedFiles(context, releasedPaths);
  return safetyCopy;
}
