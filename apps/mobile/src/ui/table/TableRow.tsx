import { joinParts } from '@yardbook/core/text/joinParts';
import { memo } from 'react';
import { Pressable, type Animated } from 'react-native';
import { createStylesHook, fonts, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import type { SizedColumn } from './columns';
import { PinnedCell } from './PinnedCell';

/** The icons around the text of a row's pinned cell. */
export interface RowDecoration {
  icon: IconName;
  warning?: { icon: IconName; label: string };
}

interface TextCellProps {
  text: string | null;
  width: number;
  color?: ColorName;
  isNumeric?: boolean;
}

/** Memoized, so that a drag renders only the cells of the resized column. */
const TextCell = memo(function TextCell({ text, width, color, isNumeric }: TextCellProps) {
  const styles = useStyles();
  return (
    <AppText
      color={color}
      numberOfLines={2}
      isTabular={isNumeric}
      style={[styles.cell, isNumeric && styles.numericCell, { width }]}
    >
      {text}
    </AppText>
  );
});

interface TableRowProps<Row> {
  row: Row;
  columns: readonly SizedColumn<Row, string>[];
  /** Columns from this index on get no cell, but stay in the accessible name. */
  mountedColumnCount: number;
  scrollX: Animated.Value;
  getDecoration: (row: Row) => RowDecoration;
  onPress: (row: Row) => void;
}

function UnmemoizedTableRow<Row>({
  row,
  columns,
  mountedColumnCount,
  scrollX,
  getDecoration,
  onPress,
}: TableRowProps<Row>) {
  const styles = useStyles();
  const { icon, warning } = getDecoration(row);
  const [pinnedCell, ...cells] = columns.map((column) => ({ column, text: column.getText(row) }));
  const cellLabels = cells.map(({ column, text }) => text && `${column.title} ${text}`);
  return (
    // Tinted rather than dimmed while pressed, which would reveal the cells under the pinned one.
    <Pressable
      role="button"
      aria-label={joinParts([pinnedCell?.text, warning?.label, ...cellLabels], ', ')}
      onPress={() => onPress(row)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {({ pressed }) => (
        <>
          <PinnedCell
            scrollX={scrollX}
            style={[
              styles.pinnedCell,
              pressed && styles.pressed,
              { width: pinnedCell?.column.width },
            ]}
          >
            <Icon name={icon} color="textSecondary" />
            <AppText numberOfLines={2} style={styles.pinnedText}>
              {pinnedCell?.text}
            </AppText>
            {warning && <Icon name={warning.icon} size={16} color="cautionText" />}
          </PinnedCell>
          {cells.slice(0, mountedColumnCount - 1).map(({ column, text }) => (
            <TextCell
              key={column.key}
              text={text}
              width={column.width}
              color={column.getColor?.(row)}
              isNumeric={column.isNumeric}
            />
          ))}
        </>
      )}
    </Pressable>
  );
}

// memo() drops the type parameter.
export const TableRow = memo(UnmemoizedTableRow) as typeof UnmemoizedTableRow;

/** Two lines fit the minimum row height, so wrapping moves no other row. */
const CELL_TEXT = { fontSize: 14, lineHeight: 18, marginVertical: spacing.xs };

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  pressed: { backgroundColor: colors.surface },
  pinnedCell: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  pinnedText: { ...CELL_TEXT, flex: 1, fontFamily: fonts.semibold },
  cell: { ...CELL_TEXT, paddingHorizontal: spacing.sm },
  numericCell: { textAlign: 'right' },
}));
