import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Icon,
  MAX_FIXED_FONT_SCALE,
  Touchable,
} from '../../../shared/components';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { SPACING, TOUCH_SIZE, useColors } from '../../../shared/theme/theme';
import { selectParkedCount } from '../store/outbox.selector';
import { selectUnsentCount } from '../store/outbox.slice';

/** Shown on every tab for as long as anything is unsent. */
export function UnsentStrip() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const unsentCount = useSelector(selectUnsentCount);
  const parkedCount = useSelector(selectParkedCount);
  const tone = parkedCount > 0 ? 'bad' : 'warning';
  const { text, tint } = useColors()[tone];
  if (unsentCount === 0) {
    return null;
  }
  return (
    <Touchable
      testID="unsent-strip"
      onPress={() => navigation.navigate('Uploads')}
      style={[styles.strip, { backgroundColor: tint }]}
    >
      <Icon
        name={parkedCount > 0 ? 'alert-circle' : 'cloud-upload-outline'}
        color={text}
        size={24}
      />
      <View style={styles.text}>
        <AppText
          variant="strong"
          tone={tone}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {t('sync.pending', { count: unsentCount })}
        </AppText>
        <AppText
          variant="caption"
          tone={tone}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {parkedCount > 0
            ? t('sync.needsAttention', { count: parkedCount })
            : t('sync.savedOnPhone')}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.page,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
