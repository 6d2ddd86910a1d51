import { InsufficientStorageError } from '../errors';
import type { FileStore } from './fileStore';

/** Passes when the platform cannot tell how much space is available. */
export async function assertFreeSpace(files: FileStore, requiredBytes: number): Promise<void> {
  const availableBytes = await files.getAvailableBytes();
  if (availableBytes !== null && availableBytes < requiredBytes)
    throw new InsufficientStorageError(requiredBytes, availableBytes);
}
