import sharp from 'sharp';

// A test image whose corner colors show its orientation.

const QUADRANT_COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
} as const;

/** Allows for JPEG artifacts, but not for a blend with the empty area around a rotated image. */
const CHANNEL_TOLERANCE = 48;

/** Clockwise from the top left: red, green, blue, yellow. */
export function createQuadrantImage(width = 400, height = 300): Promise<Buffer> {
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">
    <rect width="1" height="1" fill="#f00"/><rect x="1" width="1" height="1" fill="#0f0"/>
    <rect x="1" y="1" width="1" height="1" fill="#00f"/><rect y="1" width="1" height="1" fill="#ff0"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

function getColorName(pixel: Buffer): string {
  const match = Object.entries(QUADRANT_COLORS).find(([, channels]) =>
    channels.every((value, index) => Math.abs(value - pixel.readUInt8(index)) <= CHANNEL_TOLERANCE),
  );
  return match?.[0] ?? `rgb(${pixel.join(', ')})`;
}

/** Names the corner pixels of an encoded image, clockwise from the top left. */
export async function readCornerColors(imageBytes: Uint8Array): Promise<string[]> {
  const { data, info } = await sharp(imageBytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixelIndexes = [0, width - 1, width * height - 1, width * (height - 1)];
  return pixelIndexes.map((index) =>
    getColorName(data.subarray(index * channels, (index + 1) * channels)),
  );
}
