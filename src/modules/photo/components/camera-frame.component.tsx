import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Button,
  FontScaleLimit,
  IconButton,
  MAX_FIXED_FONT_SCALE,
} from '../../../shared/components';
import { useAnnouncement } from '../../../shared/hooks/use-announcement.hook';
import { FIXED_COLORS, SPACING } from '../../../shared/theme/theme';
import { CallDispatchButton } from '../../sync/components/call-dispatch-button.component';
import type { CameraPreview } from '../hooks/use-camera-preview.hook';
import { CameraBlocker } from './camera-blocker.component';
import { CameraPanel } from './camera-panel.component';
import { cameraStyles as styles } from './camera.style';

function TorchButton({
  preview: { torch, hasTorch },
}: {
  preview: CameraPreview;
}) {
  const { t } = useTranslation();
  if (!hasTorch) {
    return <View style={styles.controlSize} />;
  }
  return (
    <IconButton
      role="switch"
      aria-checked={torch.isOn}
      icon="flashlight"
      label={t('photo.torch')}
      color={torch.isOn ? FIXED_COLORS.ink : FIXED_COLORS.white}
      onPress={() => torch.setIsOn(!torch.isOn)}
      style={[
        styles.controlSize,
        torch.isOn ? styles.activeTorch : styles.control,
      ]}
    />
  );
}

export interface CameraHeading {
  title: string;
  subtitle: string;
  /** Shown under the title, such as a progress bar. */
  headerAccessory?: ReactNode;
  onClose(): void;
}

interface CameraFrameProps extends CameraHeading {
  preview: CameraPreview;
  camera: ReactNode;
  /** Centred over the preview. */
  guide: ReactNode;
  /** Blocks a restart, which would unmount the camera during a capture. */
  isCapturing?: boolean;
  /** The controls or the panel at the bottom. */
  children: ReactNode;
}

/** The layout that the scanner and the photo camera share, with their permission and failure states. */
export function CameraFrame({
  title,
  subtitle,
  headerAccessory,
  onClose,
  preview,
  camera,
  guide,
  isCapturing,
  children,
}: CameraFrameProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(preview.isPermitted ? `${title}. ${subtitle}` : undefined);

  if (preview.isPermitted === false) {
    return <CameraBlocker title={title} onBack={onClose} />;
  }
  return (
    <View style={styles.page}>
      {preview.cameraProps.isActive && <StatusBar barStyle="light-content" />}
      {preview.isPermitted && (
        <View key={preview.cameraKey} style={StyleSheet.absoluteFill}>
          {camera}
        </View>
      )}
      <View style={[styles.header, { paddingTop: insets.top + SPACING.small }]}>
        <FontScaleLimit value={MAX_FIXED_FONT_SCALE}>
          <View style={styles.headerRow}>
            <IconButton
              icon="close"
              label={t('common.close')}
              color={FIXED_COLORS.white}
              onPress={onClose}
              style={[styles.controlSize, styles.control]}
            />
            <View style={styles.titles}>
              <AppText
                variant="title"
                role="heading"
                isCentered
                style={styles.text}
              >
                {title}
              </AppText>
              <AppText variant="caption" isCentered style={styles.text}>
                {subtitle}
              </AppText>
            </View>
            <TorchButton preview={preview} />
          </View>
          {headerAccessory}
        </FontScaleLimit>
      </View>
      <View aria-hidden style={styles.guide}>
        {!preview.failure && guide}
      </View>
      {preview.failure ? (
        <CameraPanel
          icon="videocam-off-outline"
          tone="bad"
          title={t(`photo.failure.${preview.failure}.title`)}
          message={t(`photo.failure.${preview.failure}.message`)}
        >
          <Button
            icon="refresh"
            label={t('common.tryAgain')}
            isBusy={isCapturing}
            onPress={preview.restartCamera}
          />
          <CallDispatchButton />
        </CameraPanel>
      ) : (
        children
      )}
    </View>
  );
}
