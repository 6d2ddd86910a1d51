import type { ColorName } from '../../theme';

const MIN_COLUMN_WIDTH = 64;
const MAX_COLUMN_WIDTH = 600;
/** Leaves room to scroll the other columns. */
const MAX_PINNED_FRACTION = 0.65;

export interface TableColumn<Row, Key extends string> {
  key: Key;
  title: string;
  /** For use outside the table, where `title` is too terse. */
  fullTitle?: string;
  /** At a font scale of 1. */
  defaultWidth: number;
  /** Right-aligned, with fixed-width digits. */
  isNumeric?: boolean;
  /** Null for a blank cell. */
  getText: (row: Row) => string | null;
  getColor?: (row: Row) => ColorName | undefined;
}

export type SizedColumn<Row, Key extends string> = TableColumn<Row, Key> & {
  width: number;
  maxWidth: number;
};

export interface TableSort<Key extends string> {
  columnKey: Key;
  direction: 'asc' | 'desc';
}

export function clampColumnWidth(width: number, maxWidth: number): number {
  return Math.round(Math.min(Math.max(width, MIN_COLUMN_WIDTH), maxWidth));
}

/** Clamps chosen widths too, since a backup can bring them from a larger screen. */
export function sizeColumns<Row, Key extends string>(
  columns: readonly TableColumn<Row, Key>[],
  chosenWidths: Record<string, number>,
  { viewportWidth, fontScale }: { viewportWidth: number; fontScale: number },
): SizedColumn<Row, Key>[] {
  return columns.map((column, index) => {
    const maxWidth = index === 0 ? viewportWidth * MAX_PINNED_FRACTION : MAX_COLUMN_WIDTH;
    const width = chosenWidths[column.key] ?? column.defaultWidth * fontScale;
    return { ...column, maxWidth, width: clampColumnWidth(width, maxWidth) };
  });
}

/** Counts the columns whose left edge is before `offset`. */
export function countColumnsBefore(columns: readonly { width: number }[], offset: number): number {
  return columns.filter((_column, index) => sumColumnWidths(columns.slice(0, index)) < offset)
    .length;
}

export function sumColumnWidths(columns: readonly { width: number }[]): number {
  return columns.reduce((totalWidth, column) => totalWidth + column.width, 0);
}
