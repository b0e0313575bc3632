import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, RADIUS, SPACING } from '../theme/theme';
import { AppText } from './app-text.component';
import { Button } from './button.component';
import { FontScaleLimit, MAX_FONT_SCALE } from './font-scale-limit.component';

export interface SheetProps {
  title: string;
  message?: string;
  /** The label of the last button, which calls `onClose`. Defaults to "Cancel". */
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

/** Open while it is mounted. `Modal` adds Android's back button and confines screen readers. */
export function Sheet({
  title,
  message,
  closeLabel,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An open keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={styles.root}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          enablePanDownToClose
          topInset={insets.top}
          onClose={onClose}
          style={styles.sheet}
        >
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.card },
              ]}
            >
              {/* A sheet scrolls, even if a footer renders it. */}
              <FontScaleLimit value={MAX_FONT_SCALE}>
                <AppText variant="title" role="heading">
                  {title}
                </AppText>
                {message ? <AppText tone="neutral">{message}</AppText> : null}
                {children}
                <Button
                  variant="secondary"
                  label={closeLabel ?? t('common.cancel')}
                  onPress={onClose}
                />
              </FontScaleLimit>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  root: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.page + SPACING.tiny,
  },
}));
