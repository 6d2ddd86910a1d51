import { UnreadableImageError } from '@yardbook/core/photos/errors';
import { InvalidPdfError, UnsupportedUrlError } from '@yardbook/core/references/errors';

/** Covers photos and references. */
export function describePhotosError(error: unknown): string | undefined {
  if (error instanceof UnreadableImageError)
    return 'Yardbook can’t read this picture. It may be damaged, or not a photo.';
  if (error instanceof InvalidPdfError)
    return 'This file isn’t a PDF, or it is damaged. Choose another file.';
  if (error instanceof UnsupportedUrlError)
    return 'Yardbook only opens web links, which start with http or https.';
  return undefined;
}
