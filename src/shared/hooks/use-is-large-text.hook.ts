import { useWindowDimensions } from 'react-native';

// Above this font scale, long words need the full width of a 360-point screen.
const MAX_REGULAR_FONT_SCALE = 1.3;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
