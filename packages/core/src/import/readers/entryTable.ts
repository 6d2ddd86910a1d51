import type { SourceColumn, SourceRow } from '../sourceTable';

export interface EntryColumn<T> extends SourceColumn {
  fieldKey: string | null;
  getCell: (entry: T) => string;
}

/** Lays out parsed entries as a table, without the columns that no entry fills. */
export function createEntryTable<T>(
  entries: readonly T[],
  entryColumns: readonly EntryColumn<T>[],
  listWarnings: (entry: T) => string[] = () => [],
): { columns: SourceColumn[]; rows: SourceRow[] } {
  const filledColumns = entryColumns.filter(({ getCell }) => entries.some(getCell));
  return {
    columns: filledColumns.map(({ getCell, ...column }) => column),
    rows: entries.map((entry, index) => ({
      rowNumber: index + 1,
      cells: filledColumns.map(({ getCell }) => getCell(entry)),
      warnings: listWarnings(entry),
    })),
  };
}
