import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

/** How far beyond the viewport rows are mounted for scrolling, in points. */
const DRAW_DISTANCE = 250;

const LIST_PROPS = {
  keyExtractor: (row: { id: string }) => row.id,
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

export function VirtualList<Row extends { id: string }>({
  data,
  renderItem,
  ListHeaderComponent,
  contentContainerStyle,
  filter,
  onEndReached,
}: VirtualListProps<Row>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const handleEndReached = useLatestCallback(() => onEndReached?.());
  const serializedFilter = JSON.stringify(filter);

  // Only visible rows are mounted until a touch or scroll, so that a search renders fewer of them.
  const [drawDistance, setDrawDistance] = useState(0);
  const extendDrawDistance = () => setDrawDistance(DRAW_DISTANCE);

  useEffect(() => {
    // Scrolling forces a layout, even to the current offset.
    if (listRef.current?.getAbsoluteLastScrollOffset())
      listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [serializedFilter]);

  return (
    <FlashList
      ref={listRef}
      {...LIST_PROPS}
      data={data}
      renderItem={renderItem}
      ListHeaderComponent={ListHeaderComponent}
      contentContainerStyle={contentContainerStyle}
      drawDistance={drawDistance}
      onTouchStart={extendDrawDistance}
      onScroll={extendDrawDistance}
      onEndReached={handleEndReached}
    />
  );
}
