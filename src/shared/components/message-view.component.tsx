import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement.hook';
import { SPACING, useColors, type Tone } from '../theme/theme';
import { AppText } from './app-text.component';
import { IconCircle, type IconName } from './icon.component';

interface MessageViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A centred empty, error or success state. Screen readers announce one whose `tone` is `warning`. */
export function MessageView({
  icon,
  tone,
  title,
  message,
  children,
}: MessageViewProps) {
  useAnnouncement(tone === 'warning' ? title : undefined);
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <IconCircle name={icon} tone={tone} size={88} />
        <AppText variant="title" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function LoadingView({ message }: { message: string }) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.brand.text} aria-hidden />
      <AppText tone="neutral" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.page,
    paddingVertical: SPACING.small,
  },
  summary: { alignItems: 'center', gap: SPACING.small },
  title: { marginTop: SPACING.tiny },
});
