import type { PushMessage } from '@vanround/contract';
import type { Devices, PermissionName } from '../../../src/core/devices';
import type { AppRuntime } from '../../../src/store/create-runtime';
import type { Settings } from './settings.store';

export type DeviceCall =
  `requestPermission:${PermissionName}` | 'openSettings' | 'getCurrentPosition';

/** What the phone page exposes to Playwright and to the browser console. */
export interface SimulatorApi {
  devices: Devices;
  runtime: AppRuntime;
  /** The privacy-relevant calls since the page loaded, in order. */
  deviceCalls: DeviceCall[];
  updateSettings(changes: Partial<Settings>): void;
  setPermission(name: PermissionName, isGranted: boolean): void;
  showFile(file: File): Promise<void>;
  listFilePaths(): string[];
  showNotification(message: PushMessage): void;
  returnToForeground(): Promise<void>;
}

declare global {
  interface Window {
    simulator: SimulatorApi;
  }
}
