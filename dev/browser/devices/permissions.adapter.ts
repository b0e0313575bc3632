import { shallow } from 'zustand/shallow';
import type { PermissionName, Permissions } from '../../../src/core/devices';
import { simulateReturnToForeground } from '../simulator/app-state';
import type { SettingsStore } from '../simulator/settings.store';
import type { DeviceCall } from '../simulator/simulator-api';
import { OPEN_SETTINGS_EVENT } from '../simulator/window-events';

export function createPermissions(
  settings: SettingsStore,
  recordCall: (call: DeviceCall) => void,
): Permissions {
  // A phone's permissions change in the system settings, while the app is in the background.
  settings.subscribe((current, previous) => {
    if (!shallow(current.permissions, previous.permissions)) {
      simulateReturnToForeground();
    }
  });

  const checkPermission = async (name: PermissionName) =>
    settings.getState().permissions[name];

  return {
    checkPermission,
    requestPermission(name) {
      recordCall(`requestPermission:${name}`);
      return checkPermission(name);
    },
    async openSettings() {
      recordCall('openSettings');
      window.parent.dispatchEvent(new Event(OPEN_SETTINGS_EVENT));
    },
  };
}
