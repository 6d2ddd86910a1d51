import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

// memo() drops the type parameter.
const MemoizedFlashList = memo(FlashList) as typeof FlashList;

const LIST_PROPS = {
  keyExtractor: (row: { id: string }) => row.id,
  /** How far beyond the viewport rows are mounted, in points. */
  drawDistance: 200,
  /** Fills a phone's screen in one or two layout passes; the default of 2 takes five or more. */
  overrideProps: { initialDrawBatchSize: 8 },
  onEndReachedThreshold: 2,
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

interface VirtualListProps<Row> extends Pick<
  FlashListProps<Row>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'contentContainerStyle'
> {
  /** The search, filter and sort values. The list returns to the top when they change. */
  filter?: object;
  onEndReached?: () => void;
}

/** While its FlashList props are stable, a keystroke in a search field renders no row. */
export function VirtualList<Row extends { id: string }>({
  filter,
  onEndReached,
  ...listProps
}: VirtualListProps<Row>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const handleEndReached = useLatestCallback(() => onEndReached?.());
  const serializedFilter = JSON.stringify(filter);

  useEffect(() => {
    // Scrolling forces a layout, even to the current offset.
    if (listRef.current?.getAbsoluteLastScrollOffset())
      listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [serializedFilter]);

  return (
    <MemoizedFlashList
      ref={listRef}
      {...LIST_PROPS}
      {...listProps}
      onEndReached={handleEndReached}
    />
  );
}
