/** The base class of every error that the contents of an archive can cause. */
export abstract class ArchiveError extends Error {}

export class NotAnArchiveError extends ArchiveError {
  constructor() {
    super('File has neither a ZIP local header nor an end of central directory record');
  }
}

export class CorruptArchiveError extends ArchiveError {}

export class UnsupportedArchiveError extends ArchiveError {
  constructor(readonly feature: 'encryption' | 'compressionMethod' | 'multipleDisks') {
    super(`Archive uses the unsupported ZIP feature ${feature}`);
  }
}

export class TooManyEntriesError extends ArchiveError {
  constructor(
    readonly entryCount: number,
    readonly maxEntryCount: number,
  ) {
    super(`Entry count ${entryCount} exceeds the limit of ${maxEntryCount}`);
  }
}
