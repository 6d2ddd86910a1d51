import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreloadCount } from '../../navigation/preloading';
import { LocomotiveRoster } from '../locomotives/LocomotiveRoster';
import { RollingStockRoster } from '../rollingStock/RollingStockRoster';
import { useRosterSegment } from './useRosterSegment';

// With `display: 'none'`, a list would measure every row as empty.
const HIDDEN_STYLE = { opacity: 0, zIndex: -1, pointerEvents: 'none' } as const;

/** Mounts when first visible or idle, and then keeps its search, filters and scroll position. */
function SegmentView({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  const isPreloaded = usePreloadCount(1) === 1;
  const [wasVisible, setWasVisible] = useState(false);
  if (isVisible && !wasVisible) setWasVisible(true);
  return (
    <View aria-hidden={!isVisible} style={[StyleSheet.absoluteFill, !isVisible && HIDDEN_STYLE]}>
      {(wasVisible || isPreloaded) && children}
    </View>
  );
}

export function RosterScreen() {
  const [segment] = useRosterSegment();
  return (
    <>
      <SegmentView isVisible={segment === 'locomotives'}>
        <LocomotiveRoster />
      </SegmentView>
      <SegmentView isVisible={segment === 'rollingStock'}>
        <RollingStockRoster />
      </SegmentView>
    </>
  );
}
