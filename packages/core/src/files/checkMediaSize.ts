import { FileTooLargeError } from '../errors';
import { MAX_MEDIA_FILE_BYTES } from '../limits';

/** Throws for a photo or PDF above the limit. A null `byteCount`, an unknown size, passes. */
export function checkMediaSize(byteCount: number | null): void {
  if (byteCount !== null && byteCount > MAX_MEDIA_FILE_BYTES)
    throw new FileTooLargeError(byteCount, MAX_MEDIA_FILE_BYTES);
}
