import type { Vehicle } from '@vanround/contract';
import type {
  DispatchDriver,
  DriverWithPassword,
} from '@vanround/contract/dispatch';
import {
  createApiKey,
  createFleet,
  listFleets,
  withDatabase,
} from '../../server/src';
import type { PageConfig, SampleLogin } from '../browser/page-config';
import type { ApiClient } from './api-client';
import { createFleetClient, FLEET_DETAILS } from './fleet-client';
import {
  SAMPLE_DRIVERS,
  SAMPLE_PASSWORD,
  SAMPLE_VEHICLES,
  type SampleDriver,
} from './sample-fleet.data';
import { seedFleet } from './seed-fleet';

// Seeding takes many requests. The fleet gets its real name with the last one.
const INCOMPLETE_FLEET_NAME = 'Incomplete sample fleet';

async function findFleet(databaseUrl: string, name: string) {
  const fleets = await withDatabase(databaseUrl, ({ db }) => listFleets(db));
  return fleets.find(fleet => fleet.name === name);
}

export async function wasSeedingInterrupted(databaseUrl: string) {
  return Boolean(await findFleet(databaseUrl, INCOMPLETE_FLEET_NAME));
}

/** Keys are stored hashed, so each start creates one. Nothing outside the database can go stale. */
async function ensureFleetAccess(databaseUrl: string, serverUrl: string) {
  const fleet = await findFleet(databaseUrl, FLEET_DETAILS.name);
  if (fleet) {
    const { apiKey } = await withDatabase(databaseUrl, ({ db }) =>
      createApiKey(db, fleet.id, 'Dev page'),
    );
    return { fleetId: fleet.id, apiKey };
  }
  const access = await withDatabase(databaseUrl, database =>
    createFleet(database, { ...FLEET_DETAILS, name: INCOMPLETE_FLEET_NAME }),
  );
  await seedFleet(serverUrl, access.apiKey);
  await createFleetClient(serverUrl, access.apiKey).dispatch.patch(
    '/fleet',
    FLEET_DETAILS,
  );
  return access;
}

/** A temporary password cannot be read back, so it is issued again. */
async function prepareLogins(dispatch: ApiClient): Promise<SampleLogin[]> {
  const drivers = await dispatch.list<DispatchDriver>('/drivers');
  const logins: SampleLogin[] = [];
  for (const {
    username,
    displayName,
    description,
    mustChangePassword,
  } of Object.values<SampleDriver>(SAMPLE_DRIVERS)) {
    const driver = drivers.find(({ authSubject }) => authSubject === username);
    if (driver) {
      const reset = mustChangePassword
        ? await dispatch.post<DriverWithPassword>(
            `/drivers/${driver.id}/reset-password`,
          )
        : null;
      const password = reset?.temporaryPassword ?? SAMPLE_PASSWORD;
      logins.push({ username, password, displayName, description });
    }
  }
  return logins;
}

/** Adds the sample fleet unless the database has it. */
export async function prepareSampleFleet(
  databaseUrl: string,
  serverUrl: string,
): Promise<PageConfig> {
  const access = await ensureFleetAccess(databaseUrl, serverUrl);
  const { dispatch } = createFleetClient(serverUrl, access.apiKey);
  const vehicles = await dispatch.list<Vehicle>('/vehicles');
  const labels = SAMPLE_VEHICLES.flatMap(({ plate, description }) =>
    vehicles
      .filter(vehicle => vehicle.plate === plate)
      .map(({ qrCode }) => ({ plate, qrCode, description })),
  );
  return {
    ...access,
    serverUrl,
    labels,
    logins: await prepareLogins(dispatch),
  };
}
