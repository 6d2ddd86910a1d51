import { z } from 'zod';
import { createStoredPathSchema, PHOTO_DIRECTORY } from '../files/paths';
import { idSchema, sortOrderSchema } from '../validation/fields';

export const MAX_STRAIGHTEN_DEGREES = 10;

const photoPathSchema = createStoredPathSchema(PHOTO_DIRECTORY);

/** A photo as an editor holds it: its files exist, but no row references them until Save. */
export const photoDraftSchema = z.object({
  id: idSchema,
  /** The rendered result; `rotation` and `straightenDeg` are never applied again for display. */
  fileUri: photoPathSchema,
  thumbnailUri: photoPathSchema,
  /** The unedited image. Null while `fileUri` is itself unedited. */
  originalFileUri: photoPathSchema.nullable(),
  rotation: z.literal([0, 90, 180, 270]),
  straightenDeg: z.number().min(-MAX_STRAIGHTEN_DEGREES).max(MAX_STRAIGHTEN_DEGREES),
});

/** Both angles are clockwise and relative to the original image. */
export const photoEditSchema = photoDraftSchema.pick({ rotation: true, straightenDeg: true });

export const photoSchema = photoDraftSchema.extend({
  ownerType: z.enum(['loco', 'car', 'item']),
  ownerId: idSchema,
  sortOrder: sortOrderSchema,
});

export type PhotoDraft = z.infer<typeof photoDraftSchema>;
export type PhotoEdit = z.infer<typeof photoEditSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type PhotoOwner = Pick<Photo, 'ownerType' | 'ownerId'>;
