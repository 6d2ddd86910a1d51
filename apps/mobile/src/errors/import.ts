import {
  ArchiveError,
  TooManyEntriesError,
  UnsupportedArchiveError,
} from '@yardbook/core/archive/errors';
import {
  ImportFileError,
  ImportPhotoError,
  type ImportFileErrorReason,
} from '@yardbook/core/import/errors';
import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@yardbook/core/import/limits';

const SAVE_AS_CSV =
  'In Excel, choose File, Save As, then “CSV UTF-8”. In Numbers, choose File, Export To, CSV. In Google Sheets, choose File, Download, CSV.';

const FILE_ERROR_MESSAGES: Record<ImportFileErrorReason, (detail: string) => string> = {
  noRows: () => 'This file has no rows to import. Check that it’s the right file.',
  workbook: () => `This is a spreadsheet workbook. Save it as CSV first.\n\n${SAVE_AS_CSV}`,
  backup: () => 'This is a Yardbook backup. Open it from More, then Backup & Restore.',
  unsupportedFile: () =>
    `Yardbook can’t read this kind of file. It imports CSV, ZIP and JMRI files, so save your list as CSV first.\n\n${SAVE_AS_CSV}`,
  unsupportedXml: () =>
    `This isn’t a DecoderPro roster, or OperationsPro’s list of cars, engines or locations. If it came from a spreadsheet, save it as CSV.\n\n${SAVE_AS_CSV}`,
  malformedXml: (line) =>
    `This XML file is damaged or cut short${line && ` near line ${line}`}. Save or copy it from JMRI again.`,
  malformedQuotes: (row) =>
    `Too many rows have a quotation mark out of place, such as row ${row}. Open the file in a spreadsheet and save it as CSV again.`,
  noTableInArchive: () => 'This ZIP has no CSV file in it. Zip the CSV together with its photos.',
  multipleTablesInArchive: (names) =>
    `This ZIP holds more than one list (${names}). Make a ZIP with just the one you want.`,
  tooManyRows: () =>
    `This file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en-US')} rows. Split it into smaller files.`,
  tooManyColumns: () =>
    `This file has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Delete the ones you don’t need.`,
};

export function describeImportError(error: unknown): string | undefined {
  if (error instanceof ImportFileError) return FILE_ERROR_MESSAGES[error.reason](error.detail);
  if (error instanceof ImportPhotoError)
    return `The photo ${error.photoName} in row ${error.rowNumber} can’t be read, so nothing was imported. Fix that row or leave it out.`;
  if (error instanceof TooManyEntriesError)
    return `A ZIP can hold at most ${error.maxEntryCount.toLocaleString('en-US')} files.`;
  if (error instanceof UnsupportedArchiveError)
    return 'This ZIP has a password, is split into parts or uses unusual compression. Zip the files again with the usual settings.';
  if (error instanceof ArchiveError)
    return 'This ZIP is damaged or didn’t finish copying. Copy it to this phone again.';
  return undefined;
}
