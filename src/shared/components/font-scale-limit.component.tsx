import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

// iOS scales text up to 3.6 times; at 2 times every layout still fits a 360-point screen.
export const MAX_FONT_SCALE = 2;

/** Headers, footers and camera controls do not scroll, so their text grows less than the content's. */
export const MAX_FIXED_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Caps the font scale of all text below it at `value`. */
export const FontScaleLimit = MaxFontScaleContext.Provider;

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}

/** Whether text is so large that long words need the full width of a 360-point screen. */
export function useIsLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  return Math.min(fontScale, useMaxFontScale()) > MAX_FIXED_FONT_SCALE;
}
