export interface ImageSize {
  width: number;
  height: number;
}

export interface CropRectangle extends ImageSize {
  originX: number;
  originY: number;
}

/** An immutable decoded bitmap. The caller releases every instance that it receives. */
export interface DecodedImage extends ImageSize {
  /** Positive degrees turn clockwise. The canvas grows to hold the rotated image. */
  rotate(degrees: number): Promise<DecodedImage>;
  crop(rectangle: CropRectangle): Promise<DecodedImage>;
  resize(size: ImageSize): Promise<DecodedImage>;
  /** Writes a JPEG without metadata to a FileStore path. `quality` is from 0 to 1. */
  saveJpeg(path: string, quality: number): Promise<void>;
  release(): void;
}

export interface ImageProcessor {
  /**
   * Decodes with the EXIF orientation applied. `maxDimension` is a hint that bounds memory use;
   * the result can be larger.
   */
  decodeImage(uri: string, maxDimension: number): Promise<DecodedImage>;
}
