import type { CoreContext } from '../context';
import { deleteReleasedFiles, listReferencedPaths } from '../files/cleanup';
import type { Preferences } from '../preferences/schema';
import { createProgressReporter } from '../progress';
import type { CreatedBackup } from './createBackup';
import { createSafetyCopy, needsSafetyCopy, type ReplacementOptions } from './safetyCopy';
import { deleteAllRecords } from './tableData';

/** Deletes every record, photo and PDF, but no backup. Resolves to the safety copy, if any. */
export async function eraseAllData(
  context: CoreContext,
  preferences: Preferences,
  options: ReplacementOptions = {},
): Promise<CreatedBackup | null> {
  const reportProgress = createProgressReporter(options);
  const safetyCopy = (await needsSafetyCopy(context, options))
    ? await createSafetyCopy(context, 'before-erase', preferences, reportProgress)
    : null;
  await reportProgress(1);
  const releasedPaths = await context.database.transaction().execute(async (transaction) => {
    const paths = await listReferencedPaths(transaction);
    await deleteAllRecords(transaction);
    return [...paths];
  });
  await deleteReleasedFiles(context, releasedPaths);
  return safetyCopy;
}
