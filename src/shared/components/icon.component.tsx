import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors, type Tone } from '../theme/theme';

export type IconName = IoniconsIconName;

/** Icons are decorative: the text or label beside one carries its meaning. */
export function Icon({
  name,
  color,
  size = 22,
}: {
  name: IconName;
  color: string;
  size?: number;
}) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}

export function IconCircle({
  name,
  tone = 'brand',
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { text, tint } = useColors()[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Icon name={name} color={text} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
