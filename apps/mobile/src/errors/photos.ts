import { UnreadableImageError } from '@yardbook/core/photos/errors';

export function describePhotosError(error: unknown): string | undefined {
  if (error instanceof UnreadableImageError)
    return 'Yardbook can’t read this picture. It may be damaged, or not a photo.';
  return undefined;
}
