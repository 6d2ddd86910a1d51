export class RecordNotFoundError extends Error {
  constructor(tableName: string, id: string) {
    super(`No ${tableName} row has id ${id}`);
  }
}

/** A delete was rejected because the jobs in `jobNames` reference the record. */
export class ReferencedByJobsError extends Error {
  constructor(readonly jobNames: string[]) {
    super(`Record is referenced by ${jobNames.length} job(s): ${jobNames.join(', ')}`);
  }
}

export class DatabaseVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}

export class FileTooLargeError extends Error {
  constructor(
    readonly byteCount: number,
    readonly maxByteCount: number,
  ) {
    super(`File size ${byteCount} exceeds the limit of ${maxByteCount} bytes`);
  }
}

export class InsufficientStorageError extends Error {
  constructor(
    readonly requiredBytes: number,
    readonly availableBytes: number,
  ) {
    super(`Operation requires ${requiredBytes} bytes, but ${availableBytes} are available`);
  }
}

export class OperationCancelledError extends Error {
  constructor() {
    super('Operation cancelled through its AbortSignal');
  }
}
