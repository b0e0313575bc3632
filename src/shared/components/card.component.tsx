import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, RADIUS, SPACING } from '../theme/theme';
import { Touchable } from './touchable.component';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one control, so it must not contain another. */
  onPress?(): void;
  /** Makes a pressable card a radio option. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isSelected, style }: CardProps) {
  const styles = useStyles();
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: SPACING.medium,
    padding: SPACING.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.brand.text,
    backgroundColor: colors.brand.tint,
  },
}));
