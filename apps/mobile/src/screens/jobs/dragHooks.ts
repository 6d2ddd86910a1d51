import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useReorderableDrag,
  type ReorderableListDragEndEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/ServicesContext';

const LONG_PRESS_DELAY_MS = 250;
/** Just after the long press, so that scrolling and the back gesture keep working. */
const PAN_ACTIVATION_DELAY_MS = LONG_PRESS_DELAY_MS + 20;
const DROP_ANIMATION_MS = 150;
const DROP_COMMIT_DELAY_MS = DROP_ANIMATION_MS + 50;

/** Returns the props of the Touchable that starts its row's drag. */
export function useLongPressDrag() {
  const { playHaptic } = useServices();
  const startDrag = useReorderableDrag();
  return {
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress: () => {
      playHaptic('selection');
      startDrag();
    },
  };
}

/**
 * Returns the props of a reorderable list whose rows call useLongPressDrag. `onDrop` must change
 * the keys of the moved rows, because only a remount clears their drag offsets.
 * `handleWidth` limits the gesture to the left edge of the list.
 */
export function useDragProps(
  onDrop: (fromIndex: number, toIndex: number) => void,
  handleWidth?: number,
) {
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(PAN_ACTIVATION_DELAY_MS)
        .hitSlop(handleWidth === undefined ? 0 : { left: 0, width: handleWidth }),
    [handleWidth],
  );

  function commitDrop({ from, to }: ReorderableListDragEndEvent) {
    setTimeout(() => onDrop(from, to), DROP_COMMIT_DELAY_MS);
  }

  // Used instead of onReorder, which version 0.18 skips for a row dropped at its exact final offset.
  function handleDragEnd(event: ReorderableListDragEndEvent) {
    'worklet';
    if (event.from !== event.to) scheduleOnRN(commitDrop, event);
  }

  return {
    panGesture,
    animationDuration: DROP_ANIMATION_MS,
    onDragEnd: handleDragEnd,
    onReorder: () => undefined,
  };
}
