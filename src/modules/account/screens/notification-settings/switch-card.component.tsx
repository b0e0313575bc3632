import { View } from 'react-native';
import {
  Card,
  Icon,
  SummaryRow,
  Touchable,
  type SummaryRowProps,
} from '../../../../shared/components';
import {
  createStylesHook,
  RADIUS,
  useColors,
} from '../../../../shared/theme/theme';

interface SwitchCardProps extends Pick<
  SummaryRowProps,
  'icon' | 'title' | 'subtitle'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole card is the control, for gloves. A native `Switch` inside it would be a second, nested one. */
export function SwitchCard({ isOn, onChange, ...rowProps }: SwitchCardProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <SummaryRow {...rowProps} />
        </View>
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb}>
            {isOn && (
              <Icon name="checkmark" color={colors.brand.text} size={16} />
            )}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.fieldBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.brand.text },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
}));
