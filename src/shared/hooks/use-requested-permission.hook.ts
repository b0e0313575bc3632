import { useEffect, useState } from 'react';
import type { PermissionName } from '../../core/devices';
import { useDevices } from '../context/devices.context';
import { useForegroundEffect } from './use-app-state.hook';

/** Requests the permission on mount, and checks it again on return from the settings. Null until answered. */
export function useRequestedPermission(name: PermissionName): boolean | null {
  const { permissions } = useDevices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  // Android cannot tell "never asked" from "blocked" without a request.
  useEffect(() => {
    permissions
      .requestPermission(name)
      .then(setIsGranted, () => setIsGranted(false));
  }, [permissions, name]);

  useForegroundEffect(() => {
    if (isGranted !== null) {
      permissions
        .checkPermission(name)
        .then(setIsGranted, () => setIsGranted(false));
    }
  });
  return isGranted;
}
