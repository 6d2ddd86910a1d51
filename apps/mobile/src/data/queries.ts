import { useNavigation, useRoute } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { PageRange } from '@yardbook/core/database/readRecords';
import type { Database } from '@yardbook/core/database/tables';
import { useId } from 'react';
import { useCoreContext } from './coreContext';

// `queryKey` must contain every value that the read function uses.

const PAGE_SIZE = 60;

/** The part of a query result that QueryView and RecordList need. */
export interface QueryState<T> {
  data: T | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/**
 * Every write invalidates every query, but only the focused screen reads again at once. The others
 * keep their first result until `refetchFocusedQueries`. Unlike useIsFocused, this renders no
 * screen when the focus changes.
 */
function useReadCondition() {
  const navigation = useNavigation();
  const route = useRoute();
  // A preloaded route is not yet among `routes`, and reports its navigator's focus as its own.
  const isFocused = () =>
    navigation.isFocused() && navigation.getState()?.routes.some(({ key }) => key === route.key);
  return ({ state }: { state: { data: unknown } }) =>
    state.data === undefined || isFocused() === true;
}

/** Call it after each navigation. */
export function refetchFocusedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

/** Keeps the previous result on screen while a changed key loads. */
export function useDatabaseQuery<T>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<T>,
  { enabled = true } = {},
) {
  const { database } = useCoreContext();
  const shouldRead = useReadCondition();
  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    placeholderData: keepPreviousData,
    enabled: enabled && shouldRead,
  });
}

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}

export type ReadPage<Row> = (database: Database, page: PageRange) => Promise<Row[]>;

export function usePagedQuery<Row>(queryKey: QueryKey, readPage: ReadPage<Row>) {
  const { database } = useCoreContext();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    enabled: useReadCondition(),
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
