import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, TOUCH_SIZE, useColors } from '../theme/theme';
import { Icon, type IconName } from './icon.component';
import { Touchable, type TouchableProps } from './touchable.component';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: string;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isBusy = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const colors = useColors();
  const iconColor = color ?? colors.text;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      style={[styles.button, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={iconColor} aria-hidden />
      ) : (
        <Icon name={icon} color={iconColor} size={26} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE.minimum,
    height: TOUCH_SIZE.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
