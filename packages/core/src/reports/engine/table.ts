import { createTextLines, type Line, type TextStyle } from './lines';
import { createRow, type Cell, type Row, type RowStyle } from './rows';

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
  return {
    lines: createTextLines(text, style, sumWidths(columns) - COLUMN_GAP),
    columnSpan: columns.length,
    align: columns[0]?.align ?? 'left',
  };
}

function createRecordCell<T>(column: SizedColumn<T>, record: T): Cell {
  const width = column.width - COLUMN_GAP;
  const graphic = column.getGraphic?.(record);
  const text = column.getText?.(record);
  const detail = column.getDetail?.(record);
  let lines = graphic ? [graphic] : [];
  if (text) lines = createTextLines(text, column.style ?? 'body', width);
  if (detail) lines = lines.concat(createTextLines(detail, 'caption', width));
  return { lines, columnSpan: 1, align: column.align ?? 'left' };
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
  const { groups, getNote, total, isCompact } = table;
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
    for (const record of records) {
      // A total never stands alone on a page.
      const keepsWithNext = record === records.at(-1) && (subtotal !== undefined || precedesTotal);
      const note = getNote?.(record);
      yield createRow(
        isCompact ? 'compact' : 'record',
        columns.map((column) => createRecordCell(column, record)),
        { keepsWithNext: keepsWithNext || Boolean(note), continuedName: heading },
      );
      if (note)
        yield createRow('note', [...indentCells, createTextCell(note, 'caption', noteColumns)], {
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
