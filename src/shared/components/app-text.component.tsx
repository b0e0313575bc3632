import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type Tone } from '../theme/theme';

// iOS scales text up to 3.6 times; at 2 times every layout still fits a 360-point screen.
export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** Defaults to `neutral` for captions, and to the main text colour otherwise. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const defaultColor = variant === 'caption' ? colors.softText : colors.text;
  const color = tone ? colors[tone].text : defaultColor;
  const textAlign = isCentered ? 'center' : 'left';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color, textAlign }, style]}
    />
  );
}
