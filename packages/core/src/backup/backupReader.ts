import { CorruptArchiveError, NotAnArchiveError, UnsupportedArchiveError } from '../archive/errors';
import { openArchive, type Archive } from '../archive/openArchive';
import { createUtf8Decoder } from '../archive/utf8';
import type { FileStore } from '../files/fileStore';
import { MAX_MEDIA_FILE_BYTES } from '../limits';
import type { ProgressReporter } from '../progress';
import { CorruptBackupError, NotABackupError, UnsupportedBackupError } from './errors';
import { parseManifest, type Manifest } from './manifest';
import { createManifestSplitter } from './manifestSplitter';
import { MANIFEST_NAME, MAX_MANIFEST_BYTES, type BackupFile } from './schema';

export interface BackupReader {
  readManifest(reportProgress: ProgressReporter): Promise<Manifest>;
  /** Checks the manifest's size and CRC without parsing it. */
  verifyManifest(reportProgress: ProgressReporter): Promise<void>;
  /** Extracts the file and checks it against the size and MD5 in `file`. */
  extractFile(
    file: BackupFile,
    targetPath: string,
    reportProgress: ProgressReporter,
  ): Promise<void>;
  /** As `extractFile`, but deletes the file afterward. The native MD5 needs a file to read. */
  verifyFile: BackupReader['extractFile'];
}

/** A backup that was unpacked and zipped again often gains a top-level directory. */
function findManifestEntry({ entries }: Archive) {
  const entry =
    entries.find(({ name }) => name === MANIFEST_NAME) ??
    entries.find(({ name }) => name.endsWith(`/${MANIFEST_NAME}`));
  if (!entry) throw new NotABackupError(`Archive has no ${MANIFEST_NAME} entry`);
  return entry;
}

function createBackupReader(files: FileStore, archive: Archive): BackupReader {
  const manifestEntry = findManifestEntry(archive);
  const namePrefix = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const entriesByName = new Map(archive.entries.map((entry) => [entry.name, entry]));

  function streamManifest(
    reportProgress: ProgressReporter,
    consumeChunk: (chunk: Uint8Array) => void,
  ) {
    const options = { maxByteCount: MAX_MANIFEST_BYTES, reportProgress };
    return archive.streamEntry(manifestEntry, options, consumeChunk);
  }

  async function extractFile(
    { path, byteCount, md5 }: BackupFile,
    targetPath: string,
    reportProgress: ProgressReporter,
  ) {
    const entry = entriesByName.get(namePrefix + path);
    if (entry?.byteCount !== byteCount)
      throw new CorruptBackupError(`Archive has no entry ${path} of ${byteCount} bytes`);
    await archive.extractEntry(entry, targetPath, {
      maxByteCount: MAX_MEDIA_FILE_BYTES,
      expectedMd5: md5,
      reportProgress,
    });
  }

  return {
    async readManifest(reportProgress) {
      const decoder = createUtf8Decoder();
      const splitter = createManifestSplitter();
      await streamManifest(reportProgress, (chunk) =>
        splitter.appendText(decoder.decode(chunk, { stream: true })),
      );
      return parseManifest(splitter.finish());
    },
    verifyManifest: (reportProgress) => streamManifest(reportProgress, () => undefined),
    extractFile,
    async verifyFile(file, temporaryPath, reportProgress) {
      await extractFile(file, temporaryPath, reportProgress);
      await files.deleteFile(temporaryPath);
    },
  };
}

function convertArchiveError(cause: unknown): unknown {
  if (cause instanceof NotAnArchiveError) return new NotABackupError(cause.message, { cause });
  if (cause instanceof CorruptArchiveError) return new CorruptBackupError(cause.message, { cause });
  if (cause instanceof UnsupportedArchiveError)
    return new UnsupportedBackupError(cause.message, { cause });
  return cause;
}

/** Opens the backup at `path` for the duration of `operation`. */
export async function readBackup<T>(
  files: FileStore,
  path: string,
  operation: (reader: BackupReader) => Promise<T>,
): Promise<T> {
  try {
    const archive = await openArchive(files, path);
    try {
      return await operation(createBackupReader(files, archive));
    } finally {
      await archive.close();
    }
  } catch (error) {
    throw convertArchiveError(error);
  }
}
