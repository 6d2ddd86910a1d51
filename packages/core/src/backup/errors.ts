export class NotABackupError extends Error {}

export class CorruptBackupError extends Error {}

export class NewerBackupError extends Error {
  constructor(formatVersion: number, supportedVersion: number) {
    super(`Backup formatVersion ${formatVersion} exceeds supported version ${supportedVersion}`);
  }
}

/** The backup was zipped again with a password, split, or compressed with an unknown method. */
export class UnsupportedBackupError extends Error {}

/** A backup that was just written did not read back as written. */
export class BackupVerificationError extends Error {}

export class UnreadableFilesError extends Error {
  constructor(paths: readonly string[]) {
    super(`Cannot read ${paths.length} file(s), first ${String(paths[0])}`);
  }
}

/** The safety copy before a restore or an erase failed with `cause`. No data has changed. */
export class SafetyCopyError extends Error {
  constructor(cause: unknown) {
    super(`Safety copy failed: ${String(cause)}`, { cause });
  }
}
