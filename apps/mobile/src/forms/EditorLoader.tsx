import type { Database } from '@yardbook/core/database/tables';
import type { ReactNode } from 'react';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { useInitialValuesQuery } from '../data/queries';

interface EditorLoaderProps<Values> {
  /** The screen title while loading or after a failed read. */
  title: string;
  readValues: (database: Database) => Promise<Values> | Values;
  /** Renders the whole Screen. */
  children: (initialValues: Values) => ReactNode;
}

export function EditorLoader<Values>({ title, readValues, children }: EditorLoaderProps<Values>) {
  const query = useInitialValuesQuery(readValues);
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
