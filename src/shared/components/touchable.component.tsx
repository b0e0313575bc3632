import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_STYLE } from '../theme/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and visible press feedback. */
export function Touchable({
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
