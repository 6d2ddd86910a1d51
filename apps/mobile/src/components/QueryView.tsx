import type { ReactNode } from 'react';
import type { QueryState } from '../data/queries';
import { describeError } from '../errors/describeError';
import { ErrorView } from '../ui/ErrorView';
import { LoadingView } from '../ui/LoadingView';

interface QueryViewProps<T> {
  query: QueryState<T>;
  children: (data: T) => ReactNode;
}

/** Shows a query's loading and error states, and otherwise its data. */
export function QueryView<T>({ query, children }: QueryViewProps<T>) {
  if (query.error)
    return <ErrorView message={describeError(query.error)} onRetry={() => void query.refetch()} />;
  if (query.data === undefined) return <LoadingView />;
  return children(query.data);
}
