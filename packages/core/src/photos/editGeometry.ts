import type { CropRectangle, ImageSize } from './imageProcessor';
import type { PhotoEdit } from './schema';

export const IDENTITY_EDIT: PhotoEdit = { rotation: 0, straightenDeg: 0 };

/** Removes, on each side, the pixels that interpolation blends with the empty corners. */
const EDGE_INSET_PIXELS = 2;

const NEXT_ROTATIONS = {
  left: { 0: 270, 90: 0, 180: 90, 270: 180 },
  right: { 0: 90, 90: 180, 180: 270, 270: 0 },
} as const;

export function isSameEdit(first: PhotoEdit, second: PhotoEdit): boolean {
  return first.rotation === second.rotation && first.straightenDeg === second.straightenDeg;
}

export function addQuarterTurn(edit: PhotoEdit, direction: 'left' | 'right'): PhotoEdit {
  return { ...edit, rotation: NEXT_ROTATIONS[direction][edit.rotation] };
}

/** The largest upright rectangle of the same proportions inside `size` rotated by `degrees`. */
function calculateStraightenedSize({ width, height }: ImageSize, degrees: number): ImageSize {
  if (degrees === 0) return { width, height };
  const radians = (Math.abs(degrees) * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const scale = Math.min(
    (width - 2 * EDGE_INSET_PIXELS) / (width * cosine + height * sine),
    (height - 2 * EDGE_INSET_PIXELS) / (width * sine + height * cosine),
  );
  const scaleLength = (length: number) => Math.max(1, Math.floor(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
}

/** The size of the saved result. The preview frames the image with it, so that the two match. */
export function calculateEditedSize(originalSize: ImageSize, edit: PhotoEdit): ImageSize {
  const { width, height } = originalSize;
  const turnedSize = edit.rotation % 180 === 0 ? originalSize : { width: height, height: width };
  return calculateStraightenedSize(turnedSize, edit.straightenDeg);
}

/** Clamps to whole pixels inside `canvasSize`, because the native crop does not check its bounds. */
export function calculateCenteredCrop(canvasSize: ImageSize, cropSize: ImageSize): CropRectangle {
  const width = Math.min(cropSize.width, canvasSize.width);
  const height = Math.min(cropSize.height, canvasSize.height);
  return {
    originX: Math.floor((canvasSize.width - width) / 2),
    originY: Math.floor((canvasSize.height - height) / 2),
    width,
    height,
  };
}
