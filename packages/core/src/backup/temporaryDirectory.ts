import type { CoreContext } from '../context';
import { TEMPORARY_DIRECTORY } from '../files/paths';

/** Gives `operation` a directory of its own and deletes it afterward, or else the next launch does. */
export async function runInTemporaryDirectory<T>(
  { files, createId }: CoreContext,
  operation: (directory: string) => Promise<T>,
): Promise<T> {
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  try {
    return await operation(directory);
  } finally {
    await Promise.allSettled([files.deleteDirectory(directory)]);
  }
}
