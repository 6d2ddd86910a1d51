import { memo } from 'react';
import { View, type Animated } from 'react-native';
import { createStylesHook } from '../../theme';
import { ColumnHeading } from './ColumnHeading';
import type { SizedColumn, TableSort } from './columns';
import { PinnedCell } from './PinnedCell';

interface HeadingRowProps<Row, Key extends string> {
  columns: readonly SizedColumn<Row, Key>[];
  sort: TableSort<Key>;
  scrollX: Animated.Value;
  onSortChange: (sort: TableSort<Key>) => void;
  onResize: (columnKey: Key, width: number) => void;
  onResizeEnd: (columnKey: Key, width: number) => void;
}

function UnmemoizedHeadingRow<Row, Key extends string>({
  columns,
  sort,
  scrollX,
  onSortChange,
  onResize,
  onResizeEnd,
}: HeadingRowProps<Row, Key>) {
  const styles = useStyles();
  const [pinnedColumn, ...scrollingColumns] = columns;

  function renderHeading(column: SizedColumn<Row, Key>) {
    const sortDirection = sort.columnKey === column.key ? sort.direction : undefined;
    const nextDirection = sortDirection === 'asc' ? 'desc' : 'asc';
    return (
      <ColumnHeading
        key={column.key}
        column={column}
        isPinned={column === pinnedColumn}
        sortDirection={sortDirection}
        onSort={() => onSortChange({ columnKey: column.key, direction: nextDirection })}
        onResize={(width) => onResize(column.key, width)}
        onResizeEnd={(width) => onResizeEnd(column.key, width)}
      />
    );
  }

  return (
    <View style={styles.row}>
      {pinnedColumn && (
        <PinnedCell scrollX={scrollX} style={[styles.pinned, { width: pinnedColumn.width }]}>
          {renderHeading(pinnedColumn)}
        </PinnedCell>
      )}
      {scrollingColumns.map(renderHeading)}
    </View>
  );
}

// memo() drops the type parameters.
export const HeadingRow = memo(UnmemoizedHeadingRow) as typeof UnmemoizedHeadingRow;

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  pinned: { backgroundColor: colors.surface },
}));
