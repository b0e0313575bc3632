import type { LocationProvider } from '../../../src/core/devices';
import type { SettingsStore } from '../simulator/settings.store';
import type { DeviceCall } from '../simulator/simulator-api';

export function createLocationProvider(
  settings: SettingsStore,
  recordCall: (call: DeviceCall) => void,
): LocationProvider {
  return {
    async getCurrentPosition() {
      recordCall('getCurrentPosition');
      const { permissions, position } = settings.getState();
      if (!permissions.location) {
        throw new Error('The location permission is not granted');
      }
      // timeoutMs is ignored, as Android can ignore it: the app needs a deadline of its own.
      return position ?? new Promise<never>(() => {});
    },
  };
}
