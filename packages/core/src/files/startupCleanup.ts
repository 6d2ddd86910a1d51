import type { CoreContext } from '../context';
import { deleteReleasedFiles, listMediaPaths, listReferencedPaths } from './cleanup';
import { TEMPORARY_DIRECTORY } from './paths';

/**
 * Deletes what an interrupted operation left behind: everything in TEMPORARY_DIRECTORY, and the
 * media that neither a row nor `retainedPaths` references. Deletes nothing if the database is
 * unreadable. No file may be written while it runs; see `deferFileWrites`.
 */
export async function cleanUpStorage(
  context: CoreContext,
  retainedPaths: readonly string[] = [],
): Promise<void> {
  const referencedPaths = await listReferencedPaths(context.database);
  for (const path of retainedPaths) referencedPaths.add(path);
  await context.files.deleteDirectory(TEMPORARY_DIRECTORY);
  const mediaPaths = await listMediaPaths(context);
  await deleteReleasedFiles(
    context,
    mediaPaths.filter((path) => !referencedPaths.has(path)),
  );
}
