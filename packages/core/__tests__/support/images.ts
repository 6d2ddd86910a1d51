import { createQuadrantImage, readCornerColors } from '@yardbook/dev/data/quadrantImage';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { CoreContext } from '../../src/context';
import { ingestPhoto } from '../../src/photos/intake';
import { createTemporaryDirectory } from './testContext';

/** Writes a file outside app storage and describes it as a picker does. */
export async function createPickedFile(bytes: Uint8Array) {
  const path = join(createTemporaryDirectory(), 'picked');
  await writeFile(path, bytes);
  return { uri: pathToFileURL(path).href, byteCount: bytes.length };
}

/** Its corners are red, green, blue and yellow, clockwise from the top left. */
export async function createPickedImage(width?: number, height?: number) {
  return createPickedFile(await createQuadrantImage(width, height));
}

export async function ingestQuadrantPhoto(context: CoreContext) {
  return ingestPhoto(context, (await createPickedImage()).uri);
}

export async function readStoredCornerColors({ files }: CoreContext, path: string) {
  return readCornerColors(await files.readBytes(path));
}
