import type { FileStore } from '../files/fileStore';
import { scaleProgress, type ProgressReporter } from '../progress';

interface SizedFile {
  byteCount: number;
}

export function sumFileBytes(files: readonly SizedFile[]): number {
  return files.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

export function findLargestFileBytes(files: readonly SizedFile[]): number {
  return files.reduce((largest, { byteCount }) => Math.max(largest, byteCount), 0);
}

/** Processes one file at a time, and gives each a share of the progress by its size. */
export async function processFiles<T extends SizedFile>(
  files: readonly T[],
  reportProgress: ProgressReporter,
  processFile: (file: T, reportFileProgress: ProgressReporter) => Promise<void>,
): Promise<void> {
  const totalBytes = Math.max(1, sumFileBytes(files));
  let completedBytes = 0;
  for (const file of files) {
    const start = completedBytes / totalBytes;
    completedBytes += file.byteCount;
    const end = completedBytes / totalBytes;
    await processFile(file, scaleProgress(reportProgress, start, end));
    await reportProgress(end);
  }
}

/** Resolves to null for an unreadable file. Reads twice, so that a transient error does not count. */
export function calculateMd5IfReadable(files: FileStore, path: string): Promise<string | null> {
  return files
    .calculateMd5(path)
    .catch(() => files.calculateMd5(path))
    .catch(() => null);
}
