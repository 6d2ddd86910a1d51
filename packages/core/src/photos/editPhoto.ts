import type { CoreContext } from '../context';
import {
  calculateCenteredCrop,
  calculateEditedSize,
  IDENTITY_EDIT,
  isSameEdit,
} from './editGeometry';
import type { DecodedImage } from './imageProcessor';
import { decodePhoto, savePhotoFiles, saveThumbnail } from './photoFiles';
import { getOriginalPath } from './photoPaths';
import type { PhotoDraft, PhotoEdit } from './schema';

async function renderEdit(original: DecodedImage, edit: PhotoEdit): Promise<DecodedImage> {
  const rotatedImage = await original.rotate(edit.rotation + edit.straightenDeg);
  if (edit.straightenDeg === 0) return rotatedImage;
  try {
    const editedSize = calculateEditedSize(original, edit);
    return await rotatedImage.crop(calculateCenteredCrop(rotatedImage, editedSize));
  } finally {
    rotatedImage.release();
  }
}

async function saveEditedFiles(context: CoreContext, original: DecodedImage, edit: PhotoEdit) {
  const editedImage = await renderEdit(original, edit);
  try {
    return await savePhotoFiles(context, editedImage);
  } finally {
    editedImage.release();
  }
}

/**
 * Renders `edit` from the original image into new files, so that repeated edits lose no quality.
 * No existing file changes; `writeWithPhotos` deletes the replaced ones after its commit.
 */
export async function editPhoto(
  context: CoreContext,
  photo: PhotoDraft,
  edit: PhotoEdit,
): Promise<PhotoDraft> {
  const originalPath = getOriginalPath(photo);
  const original = await decodePhoto(context, context.files.resolveUri(originalPath));
  try {
    const paths = isSameEdit(edit, IDENTITY_EDIT)
      ? {
          fileUri: originalPath,
          thumbnailUri: await saveThumbnail(context, original),
          originalFileUri: null,
        }
      : { ...(await saveEditedFiles(context, original, edit)), originalFileUri: originalPath };
    return { id: photo.id, ...paths, rotation: edit.rotation, straightenDeg: edit.straightenDeg };
  } finally {
    original.release();
  }
}
