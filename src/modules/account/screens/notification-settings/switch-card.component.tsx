import { StyleSheet, Switch, View } from 'react-native';
import {
  Card,
  SummaryRow,
  Touchable,
  type SummaryRowProps,
} from '../../../../shared/components';
import { FIXED_COLORS, useColors } from '../../../../shared/theme/theme';

interface SwitchCardProps extends Pick<
  SummaryRowProps,
  'icon' | 'title' | 'subtitle'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole card is the control, because a bare switch is too small for gloves. */
export function SwitchCard({ isOn, onChange, ...rowProps }: SwitchCardProps) {
  const colors = useColors();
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
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={FIXED_COLORS.white}
            trackColor={{ true: colors.brand.text, false: colors.fieldBorder }}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
