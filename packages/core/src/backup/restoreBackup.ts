import type { CoreContext } from '../context';
import {
  deleteReleasedFiles,
  deleteUnreferencedFiles,
  listReferencedPaths,
} from '../files/cleanup';
import type { Preferences } from '../preferences/schema';
import {
  createProgressReporter,
  scaleProgress,
  type OperationOptions,
  type ProgressReporter,
} from '../progress';
import { readBackup } from './backupReader';
import { createSafetyCopy, type CreatedBackup } from './createBackup';
import type { Manifest } from './manifest';
import { processFiles } from './mediaFiles';
import { replaceRecords, validateRecords } from './replaceRecords';
import { stageFiles, type StagedFile } from './stageFiles';
import { runInTemporaryDirectory } from './temporaryDirectory';

interface RestoreResult {
  /** The backup's preferences, for the caller to store. */
  preferences: Preferences;
  safetyCopy: CreatedBackup | null;
}

/**
 * Moves the files beside the current ones, then switches every row in one transaction. A crash on
 * either side of the commit leaves only unreferenced files, which the next launch deletes.
 */
async function commitRestore(
  context: CoreContext,
  manifest: Manifest,
  stagedFiles: StagedFile[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const renamedPaths = new Map(
    stagedFiles
      .filter(({ path, targetPath }) => targetPath !== path)
      .map(({ path, targetPath }) => [path, targetPath]),
  );
  try {
    await processFiles(stagedFiles, scaleProgress(reportProgress, 0, 0.3), (file) =>
      context.files.moveFile(file.stagingPath, file.targetPath),
    );
    const releasedPaths = await context.database.transaction().execute(async (transaction) => {
      const oldPaths = await listReferencedPaths(transaction);
      await replaceRecords(
        transaction,
        manifest,
        renamedPaths,
        scaleProgress(reportProgress, 0.3, 1),
      );
      const newPaths = await listReferencedPaths(transaction);
      return [...oldPaths].filter((path) => !newPaths.has(path));
    });
    await deleteReleasedFiles(context, releasedPaths);
  } catch (error) {
    const movedPaths = stagedFiles.map(({ targetPath }) => targetPath);
    await Promise.allSettled([deleteUnreferencedFiles(context, movedPaths)]);
    throw error;
  }
}

/** Replaces all data with the backup at `path`. When it rejects, the data has not changed. */
export function restoreBackup(
  context: CoreContext,
  path: string,
  currentPreferences: Preferences,
  options: OperationOptions = {},
): Promise<RestoreResult> {
  const reportProgress = createProgressReporter(options);
  const createPhase = (start: number, end: number) => scaleProgress(reportProgress, start, end);

  return runInTemporaryDirectory(context, async (directory) => {
    const { manifest, stagedFiles } = await readBackup(context.files, path, async (reader) => {
      const manifest = await reader.readManifest(createPhase(0, 0.05));
      await validateRecords(context.database, manifest, createPhase(0.05, 0.1));
      const stagedFiles = await stageFiles(
        context,
        reader,
        manifest,
        directory,
        createPhase(0.1, 0.45),
      );
      return { manifest, stagedFiles };
    });
    const safetyCopy = await createSafetyCopy(
      context,
      'before-restore',
      currentPreferences,
      createPhase(0.45, 0.9),
    );
    await commitRestore(context, manifest, stagedFiles, createPhase(0.9, 1));
    return { preferences: manifest.preferences, safetyCopy };
  });
}
