import { createNodeFileStore } from '@yardbook/dev/node/nodeFileStore';
import { openArchive } from '../../src/archive/openArchive';
import type { FileStore } from '../../src/files/fileStore';
import { createTemporaryDirectory } from '../support/testContext';

export const ARCHIVE_PATH = 'test.zip';
export const READ_OPTIONS = { maxByteCount: 10_000_000 };

export function createTestFileStore(): FileStore {
  return createNodeFileStore(createTemporaryDirectory());
}

/** Returns the text of each entry of the archive at ARCHIVE_PATH, by entry name. */
export async function readEntryTexts(files: FileStore): Promise<Record<string, string>> {
  const archive = await openArchive(files, ARCHIVE_PATH);
  try {
    const texts: Record<string, string> = {};
    for (const entry of archive.entries)
      texts[entry.name] = Buffer.from(await archive.readEntry(entry, READ_OPTIONS)).toString();
    return texts;
  } finally {
    await archive.close();
  }
}
