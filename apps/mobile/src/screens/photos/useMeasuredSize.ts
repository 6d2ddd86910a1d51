import type { ImageSize } from '@yardbook/core/photos/imageProcessor';
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** The size of the view that gets `onLayout`, or of the window until that is known. */
export function useMeasuredSize() {
  const windowSize: ImageSize = useWindowDimensions();
  const [size, setSize] = useState(windowSize);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }
  return { size, onLayout };
}
