import type { DeviceDetails } from '@vanround/contract';
import DeviceInfo from 'react-native-device-info';

/** None of these values needs a permission or identifies an individual phone. */
export function getDeviceDetails(): DeviceDetails {
  return {
    brand: DeviceInfo.getBrand(),
    model: DeviceInfo.getModel(),
    systemName: DeviceInfo.getSystemName(),
    systemVersion: DeviceInfo.getSystemVersion(),
    appVersion: `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
  };
}
