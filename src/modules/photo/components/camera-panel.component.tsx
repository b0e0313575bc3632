import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SummaryRow, type IconName } from '../../../shared/components';
import { useAnnouncement } from '../../../shared/hooks/use-announcement.hook';
import {
  createStylesHook,
  RADIUS,
  SPACING,
  type Tone,
} from '../../../shared/theme/theme';

interface CameraPanelProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

/** A refusal or failure with its actions, at the bottom of a camera screen. */
export function CameraPanel({
  icon,
  tone,
  title,
  message,
  children,
}: CameraPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.card },
      ]}
    >
      <View role="alert">
        <SummaryRow
          icon={icon}
          tone={tone}
          title={title}
          titleVariant="heading"
          subtitle={message}
        />
      </View>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: SPACING.medium, padding: SPACING.page },
}));
