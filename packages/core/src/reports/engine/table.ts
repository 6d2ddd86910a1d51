import { createTextLines, type Line, type TextStyle } from './lines';
import { createCell, createRow, type Cell, type Row, type RowStyle } from './rows';

export const COLUMN_GAP = 10;

type Text = string | null | undefined;

export interface Column<T> {
  /** Printed in capitals. A table whose headings are all empty has no heading row. */
  heading: string;
  /** Includes the gap. Columns without a width share the remainder equally. */
  width?: number;
  align?: Cell['align'];
  style?: TextStyle;
  getText?: (record: T) => Text;
  /** Smaller text under the main text. */
  getDetail?: (record: T) => Text;
  /** Replaces the text. */
  getGraphic?: (record: T) => Line | undefined;
}

/** `values` fill the last columns, and `label` spans the others. */
interface Total {
  label: string;
  values: string[];
}

export interface Group<T> {
  heading?: string;
  records: readonly T[];
  subtotal?: Total;
}

interface TableDefinition<T> {
  columns: readonly Column<T>[];
  groups: readonly Group<T>[];
  /** Text under a record, across its columns. */
  getNote?: (record: T) => Text;
  noteStyle?: TextStyle;
  total?: Total;
  isCompact?: boolean;
}

export interface TableLayout {
  columnWidths: readonly number[];
  headingRow: Row | undefined;
  /** Lazy, so that pagination can report progress while the text is measured. */
  rows: Iterable<Row>;
}

/** Lays a table out at the given width. */
export type Table = (width: number) => TableLayout;

type SizedColumn<T> = Column<T> & { width: number };

function sumWidths(columns: readonly { width?: number }[]): number {
  return columns.reduce((total, column) => total + (column.width ?? 0), 0);
}

function sizeColumns<T>(columns: readonly Column<T>[], tableWidth: number): SizedColumn<T>[] {
  const flexibleCount = columns.filter((column) => column.width === undefined).length;
  const flexibleWidth = Math.floor((tableWidth - sumWidths(columns)) / flexibleCount);
  return columns.map((column) => ({ ...column, width: column.width ?? flexibleWidth }));
}

function createTextCell<T>(text: string, style: TextStyle, columns: readonly Column<T>[]): Cell {
  const lines = createTextLines(text, style, sumWidths(columns) - COLUMN_GAP);
  return createCell(lines, columns.length, columns[0]?.align ?? 'left');
}

/** Bounds the memory spent on a column of unique values, such as names. */
const MAX_CACHED_CELL_COUNT = 1000;

/** Most columns repeat a few values, so each distinct text is measured and rendered once. */
function createCellFactory<T>(column: SizedColumn<T>): (record: T) => Cell {
  const { getText, getDetail, getGraphic, style = 'body', align = 'left' } = column;
  const width = column.width - COLUMN_GAP;
  const cellsByText = new Map<string, Cell>();
  return (record) => {
    const graphic = getGraphic?.(record);
    if (graphic) return createCell([graphic], 1, align);
    const text = getText?.(record) ?? '';
    const detail = getDetail?.(record);
    if (detail) {
      const detailLines = createTextLines(detail, 'caption', width);
      return createCell([...createTextLines(text, style, width), ...detailLines], 1, align);
    }
    const cell = cellsByText.get(text) ?? createCell(createTextLines(text, style, width), 1, align);
    if (cellsByText.size < MAX_CACHED_CELL_COUNT) cellsByText.set(text, cell);
    return cell;
  };
}

function createTotalRow<T>(
  style: RowStyle,
  { label, values }: Total,
  columns: readonly Column<T>[],
  continuedName?: string,
): Row {
  const labelSpan = columns.length - values.length;
  const valueCells = columns
    .slice(labelSpan)
    .map((column, index) => createTextCell(values[index] ?? '', 'strong', [column]));
  const labelCell = createTextCell(label, 'strong', columns.slice(0, labelSpan));
  return createRow(style, [labelCell, ...valueCells], { continuedName });
}

function* generateRows<T>(table: TableDefinition<T>, columns: readonly SizedColumn<T>[]) {
  const { groups, getNote, noteStyle = 'caption', total, isCompact } = table;
  const cellFactories = columns.map(createCellFactory);
  // The first text column names the record, and its note starts there.
  const nameIndex = columns.findIndex((column) => column.getText);
  const indentCells = columns
    .slice(0, nameIndex)
    .map((column) => createTextCell('', 'body', [column]));
  const noteColumns = columns.slice(nameIndex);

  for (const group of groups) {
    const { heading, records, subtotal } = group;
    const precedesTotal = total !== undefined && group === groups.at(-1);
    if (heading !== undefined)
      yield createRow('group', [createTextCell(heading, 'subheading', columns)], {
        keepsWithNext: true,
      });
    // A total never stands alone on a page.
    const recordBeforeTotal = subtotal || precedesTotal ? records.at(-1) : undefined;
    for (const record of records) {
      const keepsWithNext = record === recordBeforeTotal;
      const note = getNote?.(record);
      yield createRow(
        isCompact ? 'compact' : 'record',
        cellFactories.map((createRecordCell) => createRecordCell(record)),
        { keepsWithNext: keepsWithNext || Boolean(note), continuedName: heading },
      );
      if (note)
        yield createRow('note', [...indentCells, createTextCell(note, noteStyle, noteColumns)], {
          keepsWithNext,
          continuedName: columns[nameIndex]?.getText?.(record) ?? undefined,
        });
    }
    if (subtotal)
      yield {
        ...createTotalRow('subtotal', subtotal, columns, heading),
        keepsWithNext: precedesTotal,
      };
  }
  if (total) yield createTotalRow('total', total, columns);
}

export function defineTable<T>(table: TableDefinition<T>): Table {
  return (width) => {
    const columns = sizeColumns(table.columns, width);
    const headingCells = columns.map((column) =>
      createTextCell(column.heading.toUpperCase(), 'overline', [column]),
    );
    return {
      columnWidths: columns.map((column) => column.width),
      headingRow: columns.some((column) => column.heading !== '')
        ? createRow('columns', headingCells, {})
        : undefined,
      rows: generateRows(table, columns),
    };
  };
}
