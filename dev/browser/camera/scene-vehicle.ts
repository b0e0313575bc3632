import {
  bootstrapSchema,
  loginResponseSchema,
  type Bootstrap,
} from '@vanround/contract';
import type { AxiosAdapter } from 'axios';
import type { SettingsStore } from '../simulator/settings.store';

/** The open shift's van, or else the usable van with the latest TÜV date. */
function findUsableVehicle({ assignments, openShift, vehicles }: Bootstrap) {
  if (openShift) {
    return vehicles.find(({ id }) => id === openShift.vehicleId);
  }
  return vehicles
    .filter(({ id }) => assignments.some(({ vehicleId }) => vehicleId === id))
    .toSorted((a, b) => b.tuvValidUntil.localeCompare(a.tuvValidUntil))
    .find(({ status }) => status === 'available');
}

function updateSceneVehicle(settings: SettingsStore, responseBody: unknown) {
  const bootstrap = bootstrapSchema.safeParse(responseBody).data;
  const login = loginResponseSchema.safeParse(responseBody).data;
  const driverId = (bootstrap ?? login)?.driver.id;
  if (!driverId) {
    return;
  }
  // The write below stores every setting, and the panel's storage event may still be queued.
  settings.persist.rehydrate();
  const { sceneVehiclesByDriverId } = settings.getState();
  // A returning driver's bootstrap can be a 304, so a login restores their last van.
  const sceneVehicle = bootstrap
    ? findUsableVehicle(bootstrap)
    : sceneVehiclesByDriverId[driverId];
  if (sceneVehicle) {
    settings.setState({
      sceneVehicle,
      sceneVehiclesByDriverId: {
        ...sceneVehiclesByDriverId,
        [driverId]: sceneVehicle,
      },
    });
  }
}

/** Reads the app's responses, so that the camera shows a van of the signed-in driver. */
export function trackSceneVehicle(
  adapter: AxiosAdapter,
  settings: SettingsStore,
): AxiosAdapter {
  return async config => {
    const response = await adapter(config);
    // A body that is not JSON is for the app to handle.
    const body = await new Response(response.data).json().catch(() => null);
    updateSceneVehicle(settings, body);
    return response;
  };
}
