import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { CameraFailure } from '../../../core/devices';
import { useIsInForeground } from '../../../shared/hooks/use-app-state.hook';
import { useRequestedPermission } from '../../../shared/hooks/use-requested-permission.hook';
import type { Torch } from './use-torch.hook';

/** The permission and lifecycle of one mounted camera or scanner. */
export function useCameraPreview(torch: Torch) {
  const isPermitted = useRequestedPermission('camera');
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [capabilities, setCapabilities] = useState<{
    hasTorch: boolean;
  } | null>(null);
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  const onReady = useCallback((readyCapabilities: { hasTorch: boolean }) => {
    setCapabilities(readyCapabilities);
    setFailure(null);
  }, []);

  return {
    torch,
    isPermitted,
    failure,
    isReady: capabilities !== null && failure === null,
    hasTorch: capabilities?.hasTorch ?? false,
    /** The camera's React key, which `restartCamera` changes. */
    cameraKey: restartCount,
    cameraProps: {
      isActive: isFocused && isInForeground,
      isTorchOn: torch.isOn,
      onReady,
      onFailure: setFailure,
    },
    restartCamera() {
      setCapabilities(null);
      setFailure(null);
      setRestartCount(restartCount + 1);
    },
  };
}

export type CameraPreview = ReturnType<typeof useCameraPreview>;
