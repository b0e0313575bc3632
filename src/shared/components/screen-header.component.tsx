import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, SPACING, TOUCH_SIZE } from '../theme/theme';
import { AppText } from './app-text.component';
import {
  FontScaleLimit,
  MAX_FIXED_FONT_SCALE,
} from './font-scale-limit.component';
import { IconButton } from './icon-button.component';

/** Below the top inset, at the default font scale. */
export const HEADER_HEIGHT = TOUCH_SIZE.minimum + 2 * SPACING.small;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  accessory,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.small }]}>
      {onBack && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
        <View style={styles.text}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.small,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  backButton: { marginLeft: -SPACING.medium },
  text: { flex: 1, minHeight: TOUCH_SIZE.minimum, justifyContent: 'center' },
}));
