import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type Tone } from '../theme/theme';
import { useMaxFontScale } from './font-scale-limit.component';

type TextVariant = keyof typeof TYPOGRAPHY;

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
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const maxFontScale = Math.min(
    useMaxFontScale(),
    VARIANT_FONT_SCALES[variant] ?? Infinity,
  );
  const defaultColor = variant === 'caption' ? colors.softText : colors.text;
  const color = tone ? colors[tone].text : defaultColor;
  const textAlign = isCentered ? 'center' : 'left';
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color, textAlign }, style]}
    />
  );
}
