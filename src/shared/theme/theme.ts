import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

export type Tone = 'brand' | 'neutral' | 'good' | 'warning' | 'bad';

const LIGHT_COLORS = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  fieldBorder: '#7C8BA1',
  text: '#0F172A',
  softText: '#475569',
  /** Text on a background of a tone's `text` colour. */
  inverseText: '#FFFFFF',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  brand: { text: '#0B6A8F', tint: '#E6F3F8' },
  neutral: { text: '#475569', tint: '#E9EEF5' },
  good: { text: '#166534', tint: '#DCFCE7' },
  warning: { text: '#92400E', tint: '#FEF3C7' },
  bad: { text: '#B91C1C', tint: '#FEE2E2' },
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  page: '#0B1220',
  card: '#162033',
  border: '#2A3850',
  fieldBorder: '#6B7C96',
  text: '#F1F5F9',
  softText: '#A9B7CB',
  inverseText: '#06121C',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  brand: { text: '#62C3E8', tint: '#12344A' },
  neutral: { text: '#B6C2D4', tint: '#253248' },
  good: { text: '#7EE2A3', tint: '#123524' },
  warning: { text: '#FCD34D', tint: '#3B2C0C' },
  bad: { text: '#FCA5A5', tint: '#441A1D' },
};

/** Colours that do not follow the theme: the logo, number plates and everything drawn over the camera. */
export const FIXED_COLORS = {
  logo: '#0B6A8F',
  accent: '#FACC15',
  white: '#FFFFFF',
  ink: '#0F172A',
  plateBand: '#1E3FAE',
  camera: '#04070D',
  cameraScrim: 'rgba(4, 7, 13, 0.66)',
  cameraControl: 'rgba(255, 255, 255, 0.22)',
  cameraDone: '#4ADE80',
};

export const SPACING = {
  tiny: 4,
  small: 8,
  medium: 12,
  card: 16,
  page: 20,
  section: 28,
};
export const RADIUS = { button: 12, card: 14, sheet: 22, full: 999 };
export const TOUCH_SIZE = {
  minimum: 48,
  button: 56,
  mainAction: 64,
  shutter: 84,
};

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export const PRESSED_STYLE = { opacity: 0.65 };
export const FLOATING_SHADOW = '0 6px 18px rgba(4, 7, 13, 0.3)';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
