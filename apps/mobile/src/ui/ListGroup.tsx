import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii } from '../theme';
import { SectionHeader } from './SectionHeader';
import { Column } from './Stack';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's part of a ListGroup's border, for use as a virtualized list item. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.row, index === 0 && styles.firstRow, index === rowCount - 1 && styles.lastRow]}
    >
      {children}
    </View>
  );
}

/** A bordered group of a few rows. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rowCount = Children.toArray(children).length;
  return (
    <Column gap="sm">
      {title !== undefined && <SectionHeader title={title} />}
      <View>
        {Children.map(Children.toArray(children), (child, index) => (
          <GroupedRow index={index} rowCount={rowCount}>
            {child}
          </GroupedRow>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    overflow: 'hidden',
    borderColor: colors.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
