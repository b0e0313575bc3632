import type { PhotoFields } from '@vanround/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Screen, ScreenHeader } from '../../../shared/components';
import { useFormatters } from '../../../shared/context/language.context';
import { FIXED_COLORS, RADIUS } from '../../../shared/theme/theme';
import { DraftPhotoImage } from './draft-photo-image.component';

interface PhotoViewerProps {
  photo: PhotoFields;
  title: string;
  onBack(): void;
  /** The footer's buttons, such as retake or remove. */
  children: ReactNode;
}

export function PhotoViewer({
  photo,
  title,
  onBack,
  children,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={formatDateTime(photo.takenAt)}
          onBack={onBack}
        />
      }
      footer={children}
    >
      {photo.qualityVerdict !== 'pass' && (
        <Banner
          tone="warning"
          message={t(`photo.refusal.${photo.qualityVerdict}.title`)}
        />
      )}
      <DraftPhotoImage
        photoId={photo.id}
        accessibilityLabel={title}
        resizeMode="contain"
        style={styles.photo}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: {
    flex: 1,
    minHeight: 240,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.camera,
  },
});
