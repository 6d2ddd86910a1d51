import { writeArchive } from '../archive/archiveWriter';
import { openArchive } from '../archive/openArchive';
import { createUtf8Decoder, encodeUtf8 } from '../archive/utf8';
import type { FileStore } from '../files/fileStore';
import { MAX_MANIFEST_BYTES } from './schema';

// A ZIP entry needs a CRC-32, which JavaScript calculates far more slowly than the platform does an
// MD5. The cache is keyed by MD5, so a changed file is a miss. It is stored as a ZIP, so that its
// own CRC detects a partial or damaged write.

export const CRC_CACHE_PATH = 'cache/crc32-by-md5.zip';

export type Crc32ByMd5 = Partial<Record<string, number>>;

/** Rejects when the cache is absent or damaged. */
export async function readCrcCache(files: FileStore): Promise<Crc32ByMd5> {
  const archive = await openArchive(files, CRC_CACHE_PATH);
  try {
    const [entry] = archive.entries;
    if (!entry) throw new Error(`${CRC_CACHE_PATH} has no entry`);
    const bytes = await archive.readEntry(entry, { maxByteCount: MAX_MANIFEST_BYTES });
    return JSON.parse(createUtf8Decoder().decode(bytes)) as Crc32ByMd5;
  } finally {
    await archive.close();
  }
}

export function writeCrcCache(files: FileStore, crc32ByMd5: Crc32ByMd5): Promise<void> {
  return writeArchive(files, CRC_CACHE_PATH, (archive) =>
    archive.addBytes('cache.json', encodeUtf8(JSON.stringify(crc32ByMd5))),
  );
}
