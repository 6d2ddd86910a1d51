import type { ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../theme';

interface PinnedCellProps {
  /** The table's horizontal scroll offset, which the cell cancels by translating. */
  scrollX: Animated.Value;
  /** Must set an opaque background, because the other cells scroll beneath. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PinnedCell({ scrollX, style, children }: PinnedCellProps) {
  const styles = useStyles();
  return (
    <Animated.View style={[styles.cell, style, { transform: [{ translateX: scrollX }] }]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    zIndex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    borderRightWidth: 1,
    borderColor: colors.outline,
  },
}));
