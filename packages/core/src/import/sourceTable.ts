import type { ImportTarget } from './schema';
import type { ColumnUnit } from './values/units';

export interface SourceColumn {
  header: string;
  /** Set by readers of known formats. Null means unmapped; undefined means to be guessed. */
  fieldKey?: string | null;
  unit?: ColumnUnit;
}

export interface SourceRow {
  /** The spreadsheet row, or the position among the entries of an XML file. Starts at 1. */
  rowNumber: number;
  cells: string[];
  /** A parse error, in the user's words. */
  error?: string;
  warnings?: string[];
  /** Set for a row that is not a record, such as a total. Such a row starts excluded. */
  exclusionReason?: string;
}

/** What every reader returns, whatever the file format. */
export interface SourceTable {
  format: 'spreadsheet' | 'DecoderPro' | 'OperationsPro';
  /** Null when the format does not determine it. */
  target: ImportTarget | null;
  columns: SourceColumn[];
  rows: SourceRow[];
  /** In the user's words: the parts of the file that are not imported. */
  notices: string[];
  /** Present for a spreadsheet, whose header row the user can change. */
  sheet?: { records: SourceRow[]; headerIndex: number | null };
}

export function listColumnTexts(table: SourceTable, columnIndex: number): string[] {
  const texts: string[] = [];
  for (const { cells, exclusionReason } of table.rows) {
    const text = cells[columnIndex];
    if (text && !exclusionReason) texts.push(text);
  }
  return texts;
}

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 40;

/** Returns the column's first distinct values, shortened to one line each. */
export function listSampleTexts(table: SourceTable, columnIndex: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of table.rows) {
    const text = cells[columnIndex];
    if (text) samples.add(text.slice(0, MAX_SAMPLE_LENGTH).replaceAll('\n', ' '));
    if (samples.size === SAMPLE_COUNT) break;
  }
  return Array.from(samples);
}
