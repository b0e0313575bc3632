import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Icon,
  MAX_FIXED_FONT_SCALE,
  Touchable,
} from '../../../shared/components';
import {
  FIXED_COLORS,
  RADIUS,
  SPACING,
  TOUCH_SIZE,
} from '../../../shared/theme/theme';
import { DraftPhotoImage } from './draft-photo-image.component';

export interface ShutterBarActions {
  /** Shown on the review button. */
  latestPhotoId?: string;
  /** Adds a button that opens the photos taken so far. */
  onReview?(): void;
  /** Adds a button that ends a series of photos. */
  onNext?(): void;
}

interface ShutterBarProps extends ShutterBarActions {
  isCameraReady: boolean;
  isChecking: boolean;
  onShutter(): void;
}

export function ShutterBar({
  latestPhotoId,
  onReview,
  onNext,
  isCameraReady,
  isChecking,
  onShutter,
}: ShutterBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShutterDisabled = isChecking || !isCameraReady;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.card }]}>
      <View style={styles.leftSide}>
        {onReview && (
          <Touchable
            aria-label={t('photo.reviewPhotos')}
            disabled={isChecking}
            onPress={onReview}
            style={styles.reviewButton}
          >
            {latestPhotoId ? (
              <DraftPhotoImage
                photoId={latestPhotoId}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Icon
                name="images-outline"
                color={FIXED_COLORS.white}
                size={26}
              />
            )}
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={t('photo.takePhoto')}
        disabled={isShutterDisabled}
        onPress={onShutter}
        style={styles.shutter}
      >
        <View
          style={[
            styles.shutterCenter,
            isShutterDisabled && styles.disabledShutterCenter,
          ]}
        />
      </Touchable>
      <View style={styles.rightSide}>
        {onNext && (
          <Touchable
            disabled={isChecking}
            onPress={onNext}
            style={styles.nextButton}
          >
            <AppText
              variant="strong"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              numberOfLines={1}
              style={styles.nextLabel}
            >
              {t('common.next')}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    marginTop: SPACING.medium,
    padding: SPACING.card,
    backgroundColor: FIXED_COLORS.cameraScrim,
  },
  leftSide: { flex: 1, alignItems: 'flex-start' },
  rightSide: { flex: 1, alignItems: 'flex-end' },
  reviewButton: {
    width: TOUCH_SIZE.button,
    height: TOUCH_SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: FIXED_COLORS.white,
  },
  shutter: {
    width: TOUCH_SIZE.shutter,
    height: TOUCH_SIZE.shutter,
    padding: 4,
    borderRadius: RADIUS.full,
    borderWidth: 4,
    borderColor: FIXED_COLORS.white,
  },
  shutterCenter: {
    flex: 1,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.white,
  },
  disabledShutterCenter: { backgroundColor: FIXED_COLORS.cameraControl },
  nextButton: {
    minWidth: 92,
    minHeight: TOUCH_SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.button,
    backgroundColor: FIXED_COLORS.white,
  },
  nextLabel: { color: FIXED_COLORS.ink },
});
