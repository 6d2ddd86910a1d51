import type { QueryKey } from '@tanstack/react-query';
import { usePagedQuery, type ReadPage } from '../data/queries';
import { RecordList, type RecordListProps } from './RecordList';

interface PagedRecordListProps<Row> extends Omit<RecordListProps<Row>, 'query'> {
  /** Must contain every value that `readPage` uses. */
  queryKey: QueryKey;
  readPage: ReadPage<Row>;
}

/** A RecordList that owns its query, so that new rows do not render the rest of the screen. */
export function PagedRecordList<Row extends { id: string }>({
  queryKey,
  readPage,
  ...listProps
}: PagedRecordListProps<Row>) {
  return <RecordList {...listProps} query={usePagedQuery(queryKey, readPage)} />;
}
