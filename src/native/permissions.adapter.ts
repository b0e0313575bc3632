import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permissions } from '../core/devices';

function getSystemPermissions(name: 'camera' | 'location'): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [name === 'camera' ? IOS.CAMERA : IOS.LOCATION_WHEN_IN_USE];
  }
  // "Approximate" in Android's prompt grants only the coarse permission, which is enough.
  return name === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

function isAnyGranted(statuses: Record<string, PermissionStatus>) {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

export const permissions: Permissions = {
  async checkPermission(name) {
    if (name === 'notifications') {
      const { status } = await checkNotifications();
      return status === RESULTS.GRANTED;
    }
    return isAnyGranted(await checkMultiple(getSystemPermissions(name)));
  },

  async requestPermission(name) {
    if (name === 'notifications') {
      const { status } = await requestNotifications(['alert', 'sound']);
      return status === RESULTS.GRANTED;
    }
    const systemPermissions = getSystemPermissions(name);
    // After "Approximate", every request would prompt again for the precise location.
    return (
      isAnyGranted(await checkMultiple(systemPermissions)) ||
      isAnyGranted(await requestMultiple(systemPermissions))
    );
  },

  openSettings: () => openSettings('application'),
};
