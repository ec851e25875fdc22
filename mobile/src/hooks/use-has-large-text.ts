import { useWindowDimensions } from 'react-native';

// Above this scale a one-word label no longer fits its column on a narrow screen.
const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns whether the system's text size calls for a layout with fewer columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
