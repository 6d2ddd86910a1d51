import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import type { PageRange } from '@yardbook/core/database/readRecords';
import type { Database } from '@yardbook/core/database/tables';
import { useId } from 'react';
import { useCoreContext } from './coreContext';

// Every write invalidates every query. Only the focused screen reads again at once; the others
// do when they regain focus. `queryKey` must contain every value that the read function uses.

const PAGE_SIZE = 60;

/** The part of a query result that QueryView and RecordList need. */
export interface QueryState<T> {
  data: T | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Keeps the previous result on screen while a changed key loads. */
export function useDatabaseQuery<T>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<T>,
  { enabled = true } = {},
) {
  const { database } = useCoreContext();
  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    enabled,
  });
}

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}

export function usePagedQuery<Row>(
  queryKey: QueryKey,
  readPage: (database: Database, page: PageRange) => Promise<Row[]>,
) {
  const { database } = useCoreContext();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const loadNextPage = () => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  return { data, error, refetch, loadNextPage };
}

/** Reads once per mount and never from the cache, as an editor's starting values require. */
export function useInitialValuesQuery<T>(readValues: (database: Database) => Promise<T> | T) {
  const { database } = useCoreContext();
  return useQuery({
    queryKey: ['initialValues', useId()],
    queryFn: () => readValues(database),
    staleTime: 'static',
    gcTime: 0,
  });
}
