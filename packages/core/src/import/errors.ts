export type ImportFileErrorReason =
  | 'noRows'
  | 'workbook'
  | 'backup'
  | 'unsupportedFile'
  | 'unsupportedXml'
  | 'malformedXml'
  | 'malformedQuotes'
  | 'noTableInArchive'
  | 'multipleTablesInArchive'
  | 'tooManyRows'
  | 'tooManyColumns';

/** The whole file is refused. `detail` is a line number or a list of entry names. */
export class ImportFileError extends Error {
  constructor(
    readonly reason: ImportFileErrorReason,
    readonly detail = '',
  ) {
    super(`Import file refused with reason ${reason}${detail && ` (${detail})`}`);
  }
}

export class InvalidImportRowsError extends Error {
  constructor(readonly rowNumbers: number[]) {
    super(`${rowNumbers.length} included row(s) have errors, first row ${String(rowNumbers[0])}`);
  }
}

export class EmptyImportError extends Error {
  constructor() {
    super('No row is included in the import');
  }
}

/** A photo that passed review could not be extracted or decoded during the commit. */
export class ImportPhotoError extends Error {
  constructor(
    readonly rowNumber: number,
    readonly photoName: string,
    cause: unknown,
  ) {
    super(`Cannot read photo ${photoName} of row ${rowNumber}`, { cause });
  }
}
