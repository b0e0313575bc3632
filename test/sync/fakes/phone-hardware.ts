import type { HeadlessDevices, Position } from '../../../src/core/devices';
import { buildDevice } from '../../server';
import type { AppProcess } from './app-process';
import { createFakeDisk } from './disk';
import { createHttpDevices } from './http-devices';
import { createFakeNetwork } from './network';
import { waitForever, type VirtualTime } from './virtual-time';

export const TEST_POSITION: Position = { lat: 53.55, lng: 9.99, accuracyM: 8 };

/** A phone without the app. Each process of the app gets its own devices on the same state. */
export function createPhoneHardware(time: VirtualTime) {
  const sensors = {
    clockOffsetMs: 0,
    /** Null if the GPS never answers. */
    gpsDelayMs: 0 as number | null,
    isLocationPermitted: true,
  };
  const getTime = () => time.getTime() + sensors.clockOffsetMs;
  const disk = createFakeDisk(getTime);
  const network = createFakeNetwork(time);
  let isReportedConnected = true;
  let connectivityListener: ((isConnected: boolean) => void) | undefined;

  /** Changes only what NetInfo says. `network.isOnline` decides whether requests arrive. */
  function reportConnectivity(isConnected: boolean): void {
    isReportedConnected = isConnected;
    connectivityListener?.(isConnected);
  }

  function createDevices(appProcess: AppProcess): HeadlessDevices {
    const { attachDevice } = appProcess;
    const { getCaptureUri, getFileUri, ...asyncFileMethods } =
      disk.devices.files;
    const { sendRequest } = attachDevice({ sendRequest: network.sendRequest });
    return {
      ...createHttpDevices(sendRequest, disk),
      clock: { getTime, startTimer: appProcess.startTimer },
      details: buildDevice().details,
      files: { ...attachDevice(asyncFileMethods), getCaptureUri, getFileUri },
      secrets: attachDevice(disk.devices.secrets),
      storage: attachDevice(disk.devices.storage),
      connectivity: {
        subscribe(listener) {
          connectivityListener = isConnected =>
            appProcess.isAlive() && listener(isConnected);
          listener(isReportedConnected);
          return () => (connectivityListener = undefined);
        },
        refreshState: () => reportConnectivity(isReportedConnected),
      },
      location: attachDevice({
        async getCurrentPosition() {
          if (sensors.gpsDelayMs === null) {
            return waitForever();
          }
          if (sensors.gpsDelayMs > 0) {
            await time.sleep(sensors.gpsDelayMs);
          }
          return TEST_POSITION;
        },
      }),
      permissions: attachDevice({
        checkPermission: async () => sensors.isLocationPermitted,
        requestPermission: async () => sensors.isLocationPermitted,
        openSettings: async () => {},
      }),
    };
  }

  return { sensors, disk, network, getTime, reportConnectivity, createDevices };
}
