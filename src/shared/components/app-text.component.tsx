import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type Tone } from '../theme/theme';

type TextVariant = keyof typeof TYPOGRAPHY;

// iOS scales text up to 3.6 times; at 2 times every layout still fits a 360-point screen.
export const MAX_FONT_SCALE = 2;

/** As in the systems' own type scales, text that is already large grows less. */
const VARIANT_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.8,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `neutral` for captions, and to the main text colour otherwise. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  isCentered = false,
  maxFontSizeMultiplier = VARIANT_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const defaultColor = variant === 'caption' ? colors.softText : colors.text;
  const color = tone ? colors[tone].text : defaultColor;
  const textAlign = isCentered ? 'center' : 'left';
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TYPOGRAPHY[variant], { color, textAlign }, style]}
    />
  );
}
