import { Dimensions, type ScaledSize } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

/**
 * react-native-web always reports a `fontScale` of 1. After each resize, this reports the scale of
 * the root font size instead, so that the large-text screenshots show the large-text layouts.
 * Call it before rendering, because its listener must run before those of the components.
 */
export function trackFontScale(): void {
  Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) => {
    const { fontSize } = getComputedStyle(document.documentElement);
    window.fontScale = parseFloat(fontSize) / DEFAULT_FONT_SIZE;
  });
}
