import { bootstrapSchema, type Bootstrap } from '@vanround/contract';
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

/** Reads passing bootstrap responses, so that the camera shows a van of the signed-in driver. */
export function trackSceneVehicle(
  adapter: AxiosAdapter,
  settings: SettingsStore,
): AxiosAdapter {
  return async config => {
    const response = await adapter(config);
    const isJson = String(response.headers['content-type']).includes('json');
    if (
      config.url?.endsWith('/me/bootstrap') &&
      response.status === 200 &&
      isJson
    ) {
      const { data: bootstrap } = bootstrapSchema.safeParse(
        JSON.parse(response.data),
      );
      const vehicle = bootstrap && findUsableVehicle(bootstrap);
      if (vehicle) {
        settings.setState({ sceneVehicle: vehicle });
      }
    }
    return response;
  };
}
