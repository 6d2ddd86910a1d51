import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueryState } from '../data/queries';
import { spacing } from '../theme';
import { useContentPadding } from '../ui/ContentColumn';
import { GroupedRow } from '../ui/ListGroup';
import { VirtualList } from '../ui/VirtualList';
import { QueryView } from './QueryView';

export interface RecordListProps<Row> {
  query: QueryState<Row[]> & { loadNextPage?: () => void };
  renderRow: (row: Row) => ReactElement;
  /** `cards` leaves a gap between rows; `grouped` joins them within one border. */
  appearance: 'cards' | 'grouped';
  /** An EmptyView, or a NoMatchesView while a filter is set. */
  emptyView: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** The search, filter and sort values. The list returns to the top when they change. */
  filter?: object;
}

/** A virtualized list with its loading, error and empty states. */
export function RecordList<Row extends { id: string }>({
  query,
  renderRow,
  appearance,
  emptyView,
  header,
  filter,
}: RecordListProps<Row>) {
  const { paddingHorizontal } = useContentPadding();
  const contentStyle = { paddingHorizontal, paddingBottom: spacing.lg };
  const rowCount = query.data?.length ?? 0;
  const renderItem = ({ item, index }: { item: Row; index: number }) =>
    appearance === 'cards' ? (
      <View style={styles.card}>{renderRow(item)}</View>
    ) : (
      <GroupedRow index={index} rowCount={rowCount}>
        {renderRow(item)}
      </GroupedRow>
    );

  return (
    <QueryView query={query}>
      {(rows) =>
        rows.length === 0 ? (
          emptyView
        ) : (
          <VirtualList
            data={rows}
            renderItem={renderItem}
            filter={filter}
            ListHeaderComponent={header}
            onEndReached={query.loadNextPage}
            contentContainerStyle={contentStyle}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.md } });
