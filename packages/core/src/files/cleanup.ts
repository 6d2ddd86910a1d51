import { splitIntoChunks } from '../arrays';
import type { CoreContext } from '../context';
import type { Database } from '../database/tables';
import { listPhotoPaths, PHOTO_PATH_COLUMNS } from '../photos/photoPaths';
import { PDF_DIRECTORY, PHOTO_DIRECTORY } from './paths';

const DELETE_CONCURRENCY = 16;

export async function listReferencedPaths(database: Database): Promise<Set<string>> {
  const photos = await database.selectFrom('Photo').select(PHOTO_PATH_COLUMNS).execute();
  const references = await database.selectFrom('Reference').select('fileUri').execute();
  return new Set([
    ...listPhotoPaths(photos),
    ...references.flatMap(({ fileUri }) => fileUri ?? []),
  ]);
}

/**
 * Deletes files that no committed row references. Never rejects: the operation that released the
 * files has already succeeded or failed, and the next launch deletes whatever remains.
 */
export async function deleteReleasedFiles(
  { files }: Pick<CoreContext, 'files'>,
  paths: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(paths, DELETE_CONCURRENCY)) {
    await Promise.allSettled(chunk.map((path) => files.deleteFile(path)));
  }
}

/** Deletes those of `candidatePaths` that no row references. Rejects if the database is unreadable. */
export async function deleteUnreferencedFiles(
  context: CoreContext,
  candidatePaths: readonly string[],
): Promise<void> {
  if (candidatePaths.length === 0) return;
  const referencedPaths = await listReferencedPaths(context.database);
  await deleteReleasedFiles(
    context,
    candidatePaths.filter((path) => !referencedPaths.has(path)),
  );
}

export async function listMediaPaths({ files }: Pick<CoreContext, 'files'>): Promise<string[]> {
  const pathLists = await Promise.all(
    [PHOTO_DIRECTORY, PDF_DIRECTORY].map(async (directory) =>
      (await files.listNames(directory)).map((name) => `${directory}/${name}`),
    ),
  );
  return pathLists.flat();
}
