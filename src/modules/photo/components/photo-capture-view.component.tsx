import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useDevices } from '../../../shared/context/devices.context';
import { useCameraPreview } from '../hooks/use-camera-preview.hook';
import type { PhotoCapture } from '../hooks/use-photo-capture.hook';
import type { CaptureTarget } from '../services/capture.service';
import { CameraFrame, type CameraHeading } from './camera-frame.component';
import { CameraHint } from './camera-hint.component';
import { cameraStyles } from './camera.style';
import { CaptureRefusalPanel } from './capture-refusal-panel.component';
import { ShutterBar, type ShutterBarActions } from './shutter-bar.component';

interface PhotoCaptureViewProps extends CameraHeading {
  photoCapture: PhotoCapture;
  target: CaptureTarget;
  hint: string;
  guide?: ReactNode;
  actions?: ShutterBarActions;
}

export function PhotoCaptureView({
  photoCapture,
  target,
  hint,
  guide,
  actions,
  ...heading
}: PhotoCaptureViewProps) {
  const { t } = useTranslation();
  const { PhotoCamera, files } = useDevices();
  const { cameraKey, cameraRef, torch, isChecking, refusal } = photoCapture;
  const preview = useCameraPreview(torch);
  const subject =
    target.angle ?? (target.ownerType === 'incident' ? 'damage' : 'proof');

  return (
    <CameraFrame
      {...heading}
      preview={preview}
      isCapturing={isChecking}
      guide={!refusal && guide}
      camera={
        <View testID={`camera-subject-${subject}`} style={cameraStyles.page}>
          <PhotoCamera
            key={cameraKey}
            {...preview.cameraProps}
            ref={cameraRef}
          />
          {refusal?.capture && (
            <Image
              accessibilityLabel={t('photo.refusedPhoto')}
              source={{ uri: files.getCaptureUri(refusal.capture.path) }}
              resizeMethod="resize"
              style={[StyleSheet.absoluteFill, cameraStyles.page]}
            />
          )}
        </View>
      }
    >
      {refusal ? (
        <CaptureRefusalPanel
          refusal={refusal}
          photoCapture={photoCapture}
          target={target}
          hasTorch={preview.hasTorch}
        />
      ) : (
        <>
          <CameraHint
            text={isChecking ? t('photo.checking') : hint}
            isBusy={isChecking}
          />
          <ShutterBar
            {...actions}
            isCameraReady={preview.isReady}
            isChecking={isChecking}
            onShutter={() => photoCapture.takePhoto(target)}
          />
        </>
      )}
    </CameraFrame>
  );
}
