import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { FLOATING_SHADOW, RADIUS, SPACING, useColors } from '../theme/theme';
import { AppText } from './app-text.component';
import { MAX_FIXED_FONT_SCALE } from './font-scale-limit.component';
import { Icon } from './icon.component';
import { HEADER_HEIGHT } from './screen-header.component';

type ToastTone = 'good' | 'bad';

const DURATION_MS = { good: 2_500, bad: 8_000 };

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone },
    visibilityTime: DURATION_MS[tone],
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({
  tone,
  message,
}: {
  tone: ToastTone;
  message?: string;
}) {
  const colors = useColors();
  return (
    <Pressable
      role="alert"
      onPress={() => Toast.hide()}
      style={[styles.toast, { backgroundColor: colors[tone].text }]}
    >
      <Icon
        name={tone === 'good' ? 'checkmark-circle' : 'alert-circle'}
        color={colors.inverseText}
        size={24}
      />
      <AppText
        variant="strong"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={[styles.message, { color: colors.inverseText }]}
      >
        {message}
      </AppText>
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, text1, props }) =>
    isVisible && <ToastMessage tone={props.tone} message={text1} />,
};

/** Toasts sit under the header, clear of Back and of the main action. A tap dismisses one. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_HEIGHT + SPACING.small}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: RADIUS.button,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1 },
});
