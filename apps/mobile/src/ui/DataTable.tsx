import { useCallback, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import {
  Animated,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import {
  countColumnsBefore,
  sizeColumns,
  sumColumnWidths,
  type TableColumn,
  type TableSort,
} from './table/columns';
import { HeadingRow } from './table/HeadingRow';
import { TableRow, type RowDecoration } from './table/TableRow';
import { VirtualList } from './VirtualList';

/** How far beyond the viewport's right edge cells are first mounted, in points. */
const CELL_DRAW_DISTANCE = 100;

export interface DataTableHandle<Key extends string> {
  scrollToColumn: (columnKey: Key) => void;
}

/** Keep `columns`, `storedWidths`, `getDecoration` and `onRowPress` stable: rows are memoized. */
export interface DataTableProps<Row, Key extends string> {
  ref?: Ref<DataTableHandle<Key>>;
  rows: readonly Row[];
  /** The first is pinned. */
  columns: readonly TableColumn<Row, Key>[];
  storedWidths: Record<string, number>;
  sort: TableSort<Key>;
  /** The search, filter and sort values. The table returns to the top when they change. */
  filter: object;
  getDecoration: (row: Row) => RowDecoration;
  onRowPress: (row: Row) => void;
  onSortChange: (sort: TableSort<Key>) => void;
  /** Called once, when a resize ends. */
  onColumnResize: (columnKey: Key, width: number) => void;
  onEndReached: () => void;
}

/** Lays dragged widths over `storedWidths`, until those change. */
function useColumnWidths(storedWidths: Record<string, number>) {
  const [state, setState] = useState({ storedWidths, widths: storedWidths });
  const widths = state.storedWidths === storedWidths ? state.widths : storedWidths;
  const setWidth = (columnKey: string, width: number) =>
    setState({ storedWidths, widths: { ...widths, [columnKey]: width } });
  return { widths, setWidth };
}

/** A full-width, virtualized table with fixed headings and sortable, resizable columns. */
export function DataTable<Row extends { id: string }, Key extends string>({
  ref,
  rows,
  columns,
  storedWidths,
  sort,
  filter,
  getDecoration,
  onRowPress,
  onSortChange,
  onColumnResize,
  onEndReached,
}: DataTableProps<Row, Key>) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const viewportWidth = windowWidth - left - right;
  const { widths, setWidth } = useColumnWidths(storedWidths);
  const sizedColumns = useMemo(
    () => sizeColumns(columns, widths, { viewportWidth, fontScale }),
    [columns, widths, viewportWidth, fontScale],
  );

  // Most cells start off screen, so they are mounted only once a scroll can reach them.
  const [mountsAllCells, setMountsAllCells] = useState(false);
  const mountedColumnCount = mountsAllCells
    ? sizedColumns.length
    : countColumnsBefore(sizedColumns, viewportWidth + CELL_DRAW_DISTANCE);

  // The native driver moves the pinned cells in the scroll's own frame, as for sticky headers.
  const [scrollX] = useState(() => new Animated.Value(0));
  const [trackScroll] = useState(() =>
    Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
      useNativeDriver: true,
      listener: ({ nativeEvent }) => {
        if (nativeEvent.contentOffset.x > CELL_DRAW_DISTANCE) setMountsAllCells(true);
      },
    }),
  );

  const scrollViewRef = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({
    scrollToColumn(columnKey) {
      const index = sizedColumns.findIndex((column) => column.key === columnKey);
      const rightEdge = sumColumnWidths(sizedColumns.slice(0, index + 1));
      scrollViewRef.current?.scrollTo({ x: Math.max(0, rightEdge - viewportWidth) });
    },
  }));

  const changeSort = useLatestCallback(onSortChange);
  const resizeColumn = useLatestCallback(setWidth);
  const finishResize = useLatestCallback((columnKey: Key, width: number) => {
    setWidth(columnKey, width);
    onColumnResize(columnKey, width);
  });

  const renderItem = useCallback(
    ({ item }: { item: Row }) => (
      <TableRow
        row={item}
        columns={sizedColumns}
        mountedColumnCount={mountedColumnCount}
        scrollX={scrollX}
        getDecoration={getDecoration}
        onPress={onRowPress}
      />
    ),
    [sizedColumns, mountedColumnCount, scrollX, getDecoration, onRowPress],
  );

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      bounces={false}
      overScrollMode="never"
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setMountsAllCells(true)}
      onScroll={trackScroll}
      scrollEventThrottle={1}
      style={styles.scrollView}
    >
      <View style={{ width: Math.max(viewportWidth, sumColumnWidths(sizedColumns)) }}>
        <HeadingRow
          columns={sizedColumns}
          sort={sort}
          scrollX={scrollX}
          onSortChange={changeSort}
          onResize={resizeColumn}
          onResizeEnd={finishResize}
        />
        <VirtualList
          data={rows}
          renderItem={renderItem}
          filter={filter}
          onEndReached={onEndReached}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 } });
