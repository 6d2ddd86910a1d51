import { parseHeader } from '../headers';
import type { ImportTarget } from '../schema';
import type { SourceColumn, SourceRow, SourceTable } from '../sourceTable';
import { findUnit, TRACK_LENGTH_SPELLINGS } from '../values/units';

// The headers repeat and can be translated, so these layouts address columns by index.

interface Layout {
  target: ImportTarget;
  columns: Record<number, Omit<SourceColumn, 'header'>>;
  /** Cells that carry no information, by column index. */
  ignoredTexts: Record<number, string[]>;
  matches: (headers: string[], rows: SourceRow[]) => boolean;
}

const TRACK_TYPES = ['spur', 'yard', 'C/I', 'staging'];

/** A hand-kept track list can have the same first columns; JMRI writes no unit and no turnouts. */
function isHandKeptTrackHeader(header: string): boolean {
  const { keyword, suffix } = parseHeader(header);
  return (
    /^(turnouts|switches)$/.test(keyword) ||
    (keyword.startsWith('length') && findUnit(suffix, TRACK_LENGTH_SPELLINGS) !== undefined)
  );
}

const LAYOUTS: Layout[] = [
  {
    target: 'cars',
    columns: {
      0: { fieldKey: 'number' },
      1: { fieldKey: 'reportingMark' },
      2: { fieldKey: 'carType' },
      3: { fieldKey: 'lengthScaleFeet', unit: 'scaleFeet' },
      4: { fieldKey: 'emptyWeight', unit: 'oz' },
      7: { fieldKey: 'buildYear' },
      11: { fieldKey: 'loads' },
      15: { fieldKey: 'notes' },
    },
    ignoredTexts: { 9: ['-'], 11: ['E', 'L'] },
    matches: (headers) => headers.indexOf('-') === 9 && headers.length > 10,
  },
  {
    target: 'locomotives',
    columns: {
      0: { fieldKey: 'roadNumber' },
      1: { fieldKey: 'roadName' },
      2: { fieldKey: 'model' },
      5: { fieldKey: 'buildYear' },
      13: { fieldKey: 'horsepower' },
      16: { fieldKey: 'notes' },
    },
    ignoredTexts: { 7: ['-'] },
    matches: (headers) => headers.indexOf('-') === 7 && headers.length > 8,
  },
  {
    target: 'locations',
    columns: {
      0: { fieldKey: 'name' },
      1: { fieldKey: 'trackName' },
      2: { fieldKey: 'trackType' },
      3: { fieldKey: 'lengthCm', unit: 'scaleFeet' },
    },
    ignoredTexts: {},
    matches: (headers, rows) =>
      headers.length >= 4 &&
      !headers.some(isHandKeptTrackHeader) &&
      rows.every(
        ({ cells }) => TRACK_TYPES.includes(cells[2] ?? '') && /^\d+$/.test(cells[3] ?? ''),
      ),
  },
];

/** Reads OperationsPro's car, locomotive or location export. Returns null for any other table. */
export function readOperationsProCsv({ sheet, notices }: SourceTable): SourceTable | null {
  const [headerRecord, ...rows] = sheet?.records.slice(sheet.headerIndex ?? 0) ?? [];
  if (!headerRecord || rows.length === 0) return null;
  const layout = LAYOUTS.find(({ matches }) => matches(headerRecord.cells, rows));
  if (!layout) return null;
  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, cells.length),
    headerRecord.cells.length,
  );
  return {
    format: 'OperationsPro',
    target: layout.target,
    columns: Array.from({ length: columnCount }, (_, index) => ({
      header: headerRecord.cells[index] || `Column ${index + 1}`,
      fieldKey: null,
      ...layout.columns[index],
    })),
    rows: rows.map((row) => ({
      ...row,
      cells: row.cells.map((text, index) =>
        layout.ignoredTexts[index]?.includes(text) ? '' : text,
      ),
    })),
    notices,
  };
}
