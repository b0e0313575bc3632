import type { Vehicle } from '@vanround/contract';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PermissionName, Position } from '../../../src/core/devices';
import type { CameraSource, SceneQuality } from '../camera/camera-source';

const STORAGE_KEY = 'vanround-simulator';

export const DEPOT_POSITION: Position = {
  lat: 53.53862,
  lng: 10.07418,
  accuracyM: 8,
};

export type SceneVehicle = Pick<Vehicle, 'plate' | 'qrCode' | 'mileageKm'>;

export interface Settings {
  isAirplaneModeOn: boolean;
  isStorageFull: boolean;
  permissions: Record<PermissionName, boolean>;
  /** With null, a location request never settles. */
  position: Position | null;
  cameraSource: CameraSource;
  sceneQuality: SceneQuality;
  /** The van in the drawn scenes and on the automatic label. */
  sceneVehicle: SceneVehicle;
  sceneVehiclesByDriverId: Record<string, SceneVehicle>;
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

const DEFAULT_SETTINGS: Settings = {
  isAirplaneModeOn: false,
  isStorageFull: false,
  permissions: { camera: true, location: true, notifications: true },
  position: DEPOT_POSITION,
  cameraSource: { kind: 'automatic' },
  sceneQuality: 'good',
  sceneVehicle: { plate: 'HH-NL 1', qrCode: 'UNASSIGNED', mileageKm: 0 },
  sceneVehiclesByDriverId: {},
};

/** The control panel and the phone each create a store; localStorage keeps them equal. */
export function createSettingsStore() {
  const store = createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, { name: STORAGE_KEY }),
  );
  window.addEventListener('storage', event => {
    if (event.key === STORAGE_KEY) {
      store.persist.rehydrate();
    }
  });
  return store;
}

export function setPermission(
  settings: SettingsStore,
  name: PermissionName,
  isGranted: boolean,
) {
  settings.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: isGranted },
  }));
}
