import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors, type Tone } from '../theme/theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';

export interface PillProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Pill({ label, icon, tone }: PillProps) {
  const { text, tint } = useColors()[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <Icon name={icon} color={text} size={16} />
      <AppText
        variant="label"
        tone={tone}

        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
