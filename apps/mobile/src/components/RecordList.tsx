import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueryState } from '../data/queries';
import { sizes, spacing } from '../theme';
import { useContentPadding } from '../ui/ContentColumn';
import { GroupedRow } from '../ui/ListGroup';
import { QueryView } from './QueryView';

interface RecordListProps<Row> {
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
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<Row>>(null);
  const serializedFilter = JSON.stringify(filter);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [serializedFilter]);

  return (
    <QueryView query={query}>
      {(rows) =>
        rows.length === 0 ? (
          emptyView
        ) : (
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={(row) => row.id}
            renderItem={({ item, index }) =>
              appearance === 'cards' ? (
                <View style={styles.card}>{renderRow(item)}</View>
              ) : (
                <GroupedRow index={index} rowCount={rows.length}>
                  {renderRow(item)}
                </GroupedRow>
              )
            }
            ListHeaderComponent={header}
            drawDistance={sizes.listDrawDistance}
            onEndReached={query.loadNextPage}
            onEndReachedThreshold={2}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ ...contentPadding, paddingBottom: spacing.lg }}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.md } });
