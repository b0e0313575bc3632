import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  RADIUS,
  SPACING,
  TOUCH_SIZE,
  useColors,
  type Colors,
} from '../theme/theme';
import { AppText } from './app-text.component';
import { useIsLargeText } from './font-scale-limit.component';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: ButtonVariant;
  /** A screen has one main action, which is taller than other buttons. */
  isMainAction?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

function getButtonColors(colors: Colors, variant: ButtonVariant | 'disabled') {
  switch (variant) {
    case 'primary':
      return {
        color: colors.inverseText,
        backgroundColor: colors.brand.text,
        borderColor: colors.brand.text,
      };
    case 'secondary':
      return {
        color: colors.brand.text,
        backgroundColor: colors.card,
        borderColor: colors.brand.text,
      };
    case 'danger':
      return {
        color: colors.bad.text,
        backgroundColor: colors.bad.tint,
        borderColor: colors.bad.text,
      };
    case 'disabled':
      return {
        color: colors.neutral.text,
        backgroundColor: colors.neutral.tint,
        borderColor: colors.neutral.tint,
      };
  }
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isMainAction = false,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const { color, ...surface } = getButtonColors(
    useColors(),
    isDisabled ? 'disabled' : variant,
  );
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isMainAction && styles.mainAction, surface]}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {!isBusy && !isLargeText && icon && (
        <Icon name={icon} color={color} size={isMainAction ? 24 : 22} />
      )}
      <AppText
        variant={isMainAction ? 'heading' : 'strong'}
        isCentered
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
  },
  mainAction: { minHeight: TOUCH_SIZE.mainAction },
  label: { flexShrink: 1 },
});
