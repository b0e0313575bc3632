import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement.hook';
import { RADIUS, SPACING, useColors, type Tone } from '../theme/theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle',
  neutral: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  bad: 'alert-circle',
};

export function Banner({
  message,
  tone,
  icon,
  isAlert = tone === 'bad',
}: {
  message: string;
  tone: Tone;
  icon?: IconName;
  /** Whether screen readers announce the message when it appears. */
  isAlert?: boolean;
}) {
  const { text, tint } = useColors()[tone];
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={text} />
      <AppText variant="label" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.medium,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1 },
});
