import { useWindowDimensions } from 'react-native';

/** The narrowest supported window, in points. */
const MIN_WINDOW_WIDTH = 320;
/** Lower than `MIN_WINDOW_WIDTH`, because margins and icons do not grow with the font scale. */
const MIN_WIDTH_PER_FONT_SCALE = 300;

/** Returns the largest font scale at which a screen's title and the printer chip share a row. */
export function useMaxHeaderFontScale(): number {
  return Math.max(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);
}

/** Returns whether the font scale is so large for the window's width that layouts must adapt. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}
