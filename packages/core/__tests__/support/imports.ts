import JSZip from 'jszip';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import type { CoreContext } from '../../src/context';
import type { PickedFile } from '../../src/files/fileStore';
import { commitImport } from '../../src/import/commit';
import { guessTarget } from '../../src/import/guessColumns';
import { openImportSource } from '../../src/import/importSource';
import { guessMapping, loadMappingDefaults, type ImportMapping } from '../../src/import/mapping';
import { createReview, type ImportReview } from '../../src/import/review';
import type { ImportTarget } from '../../src/import/schema';
import { createTemporaryDirectory } from './testContext';

type FileContents = string | Uint8Array;

export function createPickedFile(contents: FileContents, name = 'trains.csv'): PickedFile {
  const path = join(createTemporaryDirectory(), name);
  writeFileSync(path, contents);
  return { uri: pathToFileURL(path).href, name, byteCount: Buffer.byteLength(contents) };
}

export function createZipBytes(entries: Record<string, FileContents>): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [name, contents] of Object.entries(entries)) zip.file(name, Buffer.from(contents));
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

/** The width identifies the image after intake has re-encoded it. */
export function createJpegBytes(width = 40): Promise<Uint8Array> {
  const create = { width, height: 30, channels: 3, background: '#1f7a4d' } as const;
  return sharp({ create }).jpeg().toBuffer();
}

interface ReviewOptions {
  target?: ImportTarget;
  changeMapping?: (mapping: ImportMapping) => ImportMapping;
}

/** Reads a file with the guessed mapping, as the screens do when the user changes nothing. */
export async function reviewFile(
  context: CoreContext,
  contents: FileContents,
  { target, changeMapping = (mapping) => mapping }: ReviewOptions = {},
): Promise<ImportReview> {
  const source = await openImportSource(context, createPickedFile(contents));
  const preferences = { weightUnit: 'oz', lengthUnit: 'imperial' } as const;
  const defaults = await loadMappingDefaults(context.database, preferences);
  const mapping = guessMapping(source.table, target ?? guessTarget(source.table), defaults);
  return createReview(context, source, changeMapping(mapping));
}

export async function importFile(
  context: CoreContext,
  contents: FileContents,
  options?: ReviewOptions,
) {
  const review = await reviewFile(context, contents, options);
  try {
    return await commitImport(context, review);
  } finally {
    await review.source.close();
  }
}
