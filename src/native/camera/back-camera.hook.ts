import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraDevice, type CameraProps } from 'react-native-vision-camera';
import type { PhotoCameraProps } from '../../core/devices';

/** Android lists no camera until CameraX has started. */
export const CAMERA_DISCOVERY_TIMEOUT_MS = 5_000;

/** Returns the `Camera` props that photos and scanning share, or null without a back camera. */
export function useBackCamera({
  isActive,
  isTorchOn,
  onReady,
  onFailure,
}: Omit<PhotoCameraProps, 'ref'>): CameraProps | null {
  const device = useCameraDevice('back');
  const [isStreaming, setIsStreaming] = useState(false);
  const reportNoCamera = useEffectEvent(() => onFailure('no_camera'));

  const hasDevice = device !== undefined;
  useEffect(() => {
    if (hasDevice) {
      return;
    }
    const timer = setTimeout(
      () => reportNoCamera(),
      CAMERA_DISCOVERY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [hasDevice]);

  if (!device) {
    return null;
  }
  return {
    device,
    isActive,
    style: StyleSheet.absoluteFill,
    // Android drops a torch request that precedes the stream. Without a torch, "on" is an error.
    torch: isTorchOn && isStreaming && device.hasTorch ? 'on' : 'off',
    onInitialized: () => onReady({ hasTorch: device.hasTorch }),
    onStarted: () => setIsStreaming(true),
    onStopped: () => setIsStreaming(false),
    onError: () => onFailure('camera_error'),
  };
}
