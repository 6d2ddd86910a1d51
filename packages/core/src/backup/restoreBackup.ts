import type { CoreContext } from '../context';
import {
  deleteReleasedFiles,
  deleteUnreferencedFiles,
  listReferencedPaths,
} from '../files/cleanup';
import { assertFreeSpace } from '../files/freeSpace';
import { createProgressReporter, scaleProgress, type ProgressReporter } from '../progress';
import { readBackup } from './backupReader';
import type { CreatedBackup } from './createBackup';
import type { Manifest } from './manifest';
import { processFiles } from './mediaFiles';
import {
  applyPendingPreferences,
  writePendingPreferences,
  type PreferenceStore,
} from './pendingPreferences';
import { replaceRecords, validateRecords } from './replaceRecords';
import {
  assertSafetyCopySpace,
  createSafetyCopy,
  needsSafetyCopy,
  type ReplacementOptions,
} from './safetyCopy';
import { estimateRestoreBytes, listFilesToStage, stageFiles, type StagedFile } from './stageFiles';
import { runInTemporaryDirectory } from './temporaryDirectory';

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
      await writePendingPreferences(transaction, manifest.preferences);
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

/**
 * Replaces all data and the preferences with the backup at `path`. Resolves to the safety copy, if
 * any. When it rejects, nothing has changed.
 */
export function restoreBackup(
  context: CoreContext,
  path: string,
  { preferences, savePreferences }: PreferenceStore,
  options: ReplacementOptions = {},
): Promise<CreatedBackup | null> {
  const { database, files } = context;
  const reportProgress = createProgressReporter(options);
  const createPhase = (start: number, end: number) => scaleProgress(reportProgress, start, end);

  return runInTemporaryDirectory(context, async (directory) => {
    const hasSafetyCopy = await needsSafetyCopy(context, options);
    const stagingEnd = hasSafetyCopy ? 0.5 : 0.9;
    const { manifest, stagedFiles } = await readBackup(files, path, async (reader) => {
      const manifest = await reader.readManifest(createPhase(0, 0.05));
      await validateRecords(database, manifest, createPhase(0.05, 0.1));
      const stagedFiles = await listFilesToStage(
        context,
        manifest,
        directory,
        createPhase(0.1, 0.2),
      );
      const restoreBytes = estimateRestoreBytes(manifest, stagedFiles);
      await assertFreeSpace(files, restoreBytes);
      if (hasSafetyCopy) await assertSafetyCopySpace(context, restoreBytes);
      const verificationPath = `${directory}/verification`;
      await stageFiles(
        reader,
        manifest,
        stagedFiles,
        verificationPath,
        createPhase(0.2, stagingEnd),
      );
      return { manifest, stagedFiles };
    });
    const safetyCopy = hasSafetyCopy
      ? await createSafetyCopy(context, 'before-restore', preferences, createPhase(stagingEnd, 0.9))
      : null;
    await commitRestore(context, manifest, stagedFiles, createPhase(0.9, 1));
    // The restore has committed, so it must resolve. The next launch retries a failed save.
    await Promise.allSettled([applyPendingPreferences(database, savePreferences)]);
    return safetyCopy;
  });
}
