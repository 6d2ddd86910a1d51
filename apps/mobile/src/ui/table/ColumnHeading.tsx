import { useRef, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { COMPACT_FONT_SCALE_LIMIT, createStylesHook, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { clampColumnWidth, type TableSort } from './columns';

const RESIZE_STEP = 32;
const RESIZE_ACTIONS = [
  { name: 'widen', label: 'Widen column' },
  { name: 'narrow', label: 'Narrow column' },
];
const SORT_LABELS = { asc: 'sorted ascending', desc: 'sorted descending' };
/** Below the distance at which the table's ScrollView claims a drag. */
const DRAG_ACTIVATION_DISTANCE = 4;

interface ColumnHeadingProps {
  column: { key: string; title: string; width: number; maxWidth: number; isNumeric?: boolean };
  isPinned?: boolean;
  /** Undefined unless the table is sorted by this column. */
  sortDirection: TableSort<string>['direction'] | undefined;
  onSort: () => void;
  /** Called throughout a drag. */
  onResize: (width: number) => void;
  onResizeEnd: (width: number) => void;
}

export function ColumnHeading({
  column,
  isPinned,
  sortDirection,
  onSort,
  onResize,
  onResizeEnd,
}: ColumnHeadingProps) {
  const styles = useStyles();
  const [isHandlePressed, setIsHandlePressed] = useState(false);
  const initialWidth = useRef(column.width);

  const getDraggedWidth = (translationX: number) =>
    clampColumnWidth(initialWidth.current + translationX, column.maxWidth);

  const dragGesture = Gesture.Pan()
    .withTestId(`resize-${column.key}`)
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onBegin(() => {
      initialWidth.current = column.width;
      setIsHandlePressed(true);
    })
    .onUpdate(({ translationX }) => onResize(getDraggedWidth(translationX)))
    .onEnd(({ translationX }) => onResizeEnd(getDraggedWidth(translationX)))
    .onFinalize(() => setIsHandlePressed(false));
  // The handle's touch target covers part of the title, so a tap on it also sorts.
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(onSort);

  function resizeByStep({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'widen' ? RESIZE_STEP : -RESIZE_STEP;
    onResizeEnd(clampColumnWidth(column.width + step, column.maxWidth));
  }

  return (
    <View style={[styles.heading, { width: column.width }]}>
      <Touchable
        aria-label={
          sortDirection
            ? `${column.title}, ${SORT_LABELS[sortDirection]}`
            : `Sort by ${column.title}`
        }
        accessibilityActions={RESIZE_ACTIONS}
        onAccessibilityAction={resizeByStep}
        onPress={onSort}
        style={[styles.button, isPinned && styles.pinned, column.isNumeric && styles.numeric]}
      >
        <AppText
          variant="badge"
          color={sortDirection ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {column.title}
        </AppText>
        {sortDirection && (
          <Icon name={sortDirection === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} />
        )}
      </Touchable>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View aria-hidden collapsable={false} style={styles.handle}>
          <View style={[styles.grip, isHandlePressed && styles.pressedGrip]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: { flexDirection: 'row' },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  pinned: { paddingLeft: spacing.lg },
  numeric: { flexDirection: 'row-reverse' },
  title: { flexShrink: 1 },
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  grip: { width: 3, height: 18, borderRadius: radii.full, backgroundColor: colors.iconMuted },
  pressedGrip: { height: '100%', backgroundColor: colors.primary },
}));
