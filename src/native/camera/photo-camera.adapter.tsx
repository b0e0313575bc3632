import { useImperativeHandle, useMemo, useRef } from 'react';
import { Camera } from 'react-native-vision-camera';
import type { PhotoCameraProps } from '../../core/devices';
import { useBackCamera } from './back-camera.hook';
import { selectPhotoFormat } from './photo-format.util';

export function PhotoCamera({ ref, ...previewProps }: PhotoCameraProps) {
  const cameraRef = useRef<Camera>(null);
  const cameraProps = useBackCamera(previewProps);
  const formats = cameraProps?.device.formats;
  const format = useMemo(() => selectPhotoFormat(formats ?? []), [formats]);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        if (!cameraRef.current) {
          throw new Error('takePhoto was called without a camera device');
        }
        const { path } = await cameraRef.current.takePhoto();
        // iOS returns a URL, which the file library does not accept.
        return path.replace(/^file:\/\//, '');
      },
    }),
    [],
  );

  return (
    cameraProps && (
      <Camera
        {...cameraProps}
        ref={cameraRef}
        photo
        format={format}
        // The UI is locked to portrait, so the EXIF orientation must follow the accelerometer.
        outputOrientation="device"
      />
    )
  );
}
