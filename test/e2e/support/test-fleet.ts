import type { LoginRequest } from '@vanround/contract';
import type { PageConfig } from '../../../dev/browser/page-config';
import { createApiClient } from '../../../dev/fleet/api-client';
import { createDriverClient } from '../../../dev/fleet/driver-client';
import { createFleetClient } from '../../../dev/fleet/fleet-client';

/** A POST to this path of the tests' web server creates a fleet and answers a `FleetAccess`. */
export const CREATE_FLEET_PATH = '/test/fleets';

export interface FleetAccess {
  fleetId: string;
  apiKey: string;
  serverUrl: string;
}

export type TestFleet = Awaited<ReturnType<typeof createTestFleet>>;

/** A new fleet with one van, assigned to one driver. */
export async function createTestFleet(baseUrl: string) {
  const access =
    await createApiClient(baseUrl).post<FleetAccess>(CREATE_FLEET_PATH);
  const client = createFleetClient(access.serverUrl, access.apiKey);
  const vehicle = await client.addVehicle();
  const driver = await client.addDriver({ vehicleIds: [vehicle.id] });

  return {
    ...access,
    ...client,
    vehicle,
    driver,
    createDriverClient: (login: LoginRequest = driver) =>
      createDriverClient(access.serverUrl, login),
  };
}

export function createPageConfig({
  serverUrl,
  fleetId,
  apiKey,
  driver,
  vehicle,
}: TestFleet): PageConfig {
  return {
    serverUrl,
    fleetId,
    apiKey,
    logins: [{ ...driver, description: 'test driver' }],
    labels: [{ ...vehicle, description: 'test van' }],
  };
}
