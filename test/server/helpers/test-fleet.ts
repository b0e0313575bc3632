import { randomInt, randomUUID } from 'node:crypto';
import type { LoginResponse, Tip, Vehicle } from '@vanround/contract';
import type {
  CreateDriverRequest,
  CreateJobRequest,
  CreateTipRequest,
  CreateVehicleRequest,
  DispatchEvent,
  DispatchJob,
} from '@vanround/contract/dispatch';
import { createApiClient, requireSuccess, type ApiClient } from './api-client';
import { createTimestamp } from './request-builders';

export interface TestDriver {
  id: string;
  username: string;
  password: string;
  displayName: string;
}

export interface SignedInDriver extends TestDriver {
  accessToken: string;
  refreshToken: string;
  /** Sends requests with the driver's access token. */
  api: ApiClient;
}

type DriverOverrides = Partial<CreateDriverRequest> & { vehicleIds?: string[] };

export async function signInDriver(
  serverUrl: string,
  driver: TestDriver,
): Promise<SignedInDriver> {
  const { username, password } = driver;
  const { accessToken, refreshToken } = await requireSuccess<LoginResponse>(
    createApiClient(serverUrl).post('/auth/login', { username, password }),
  );
  return {
    ...driver,
    accessToken,
    refreshToken,
    api: createApiClient(serverUrl, accessToken),
  };
}

export function buildStops(stopCount: number): CreateJobRequest['stops'] {
  return Array.from({ length: stopCount }, (_stop, index) => ({
    address: `Teststraße ${index + 1}, 10115 Berlin`,
    lat: 52.5 + index / 1000,
    lng: 13.4 + index / 1000,
  }));
}

export type TestFleet = ReturnType<typeof connectTestFleet>;

/** Fixtures for an existing fleet. Everything goes through `/dispatch`. */
export function connectTestFleet(
  serverUrl: string,
  { fleetId, apiKey }: { fleetId: string; apiKey: string },
) {
  const api = createApiClient(serverUrl, apiKey);

  /** `mustChangePassword` is false unless it is overridden. */
  async function createDriver({
    vehicleIds,
    ...overrides
  }: DriverOverrides = {}): Promise<TestDriver> {
    const { id, authSubject, temporaryPassword, displayName } =
      await requireSuccess(
        api.post('/dispatch/drivers', {
          username: `driver-${randomUUID()}`,
          displayName: 'Test Driver',
          mustChangePassword: false,
          ...overrides,
        }),
      );
    if (vehicleIds) {
      await assignVehicles(id, vehicleIds);
    }
    return {
      id,
      username: authSubject,
      password: temporaryPassword,
      displayName,
    };
  }

  function assignVehicles(driverId: string, vehicleIds: string[]) {
    return requireSuccess(
      api.put(`/dispatch/drivers/${driverId}/vehicles`, { vehicleIds }),
    );
  }

  /** The vehicle is at 50,000 km unless that is overridden. */
  function createVehicle(overrides: Partial<CreateVehicleRequest> = {}) {
    return requireSuccess<Vehicle>(
      api.post('/dispatch/vehicles', {
        plate: `B-VR ${randomInt(1000, 10_000)}`,
        model: 'Panel van',
        mileageKm: 50_000,
        tuvValidUntil: '2099-12-31',
        ...overrides,
      }),
    );
  }

  /** The job starts now and has three stops unless that is overridden. */
  function createJob(
    driverId: string,
    overrides: Partial<CreateJobRequest> = {},
  ) {
    return requireSuccess<DispatchJob>(
      api.post('/dispatch/jobs', {
        driverId,
        reference: `JOB-${randomInt(1000, 10_000)}`,
        windowStart: createTimestamp(),
        windowEnd: createTimestamp(4),
        stops: buildStops(3),
        ...overrides,
      }),
    );
  }

  function sendTip(
    driverId: string,
    overrides: Partial<CreateTipRequest> = {},
  ) {
    return requireSuccess<Tip>(
      api.post('/dispatch/tips', {
        driverId,
        title: 'Brake earlier',
        body: 'Ease off before junctions.',
        ...overrides,
      }),
    );
  }

  /** Returns all of the fleet's events, oldest first. */
  async function listEvents(): Promise<DispatchEvent[]> {
    const events: DispatchEvent[] = [];
    for (let after: string | null = '0'; after !== null;) {
      const page: any = await requireSuccess(
        api.get(`/dispatch/events?limit=200&after=${after}`),
      );
      events.push(...page.items);
      after = page.nextCursor;
    }
    return events;
  }

  async function listFlaggedShiftIds(): Promise<string[]> {
    const { items } = await requireSuccess(
      api.get('/dispatch/shifts?needsReview=true'),
    );
    return items.map((shift: { id: string }) => shift.id);
  }

  return {
    fleetId,
    apiKey,
    /** Sends requests with the fleet's key. */
    api,
    createDriver,
    createSignedInDriver: async (overrides?: DriverOverrides) =>
      signInDriver(serverUrl, await createDriver(overrides)),
    assignVehicles,
    createVehicle,
    createJob,
    sendTip,
    listEvents,
    listFlaggedShiftIds,
    listEventTypes: async (recordId: string) =>
      (await listEvents())
        .filter(event => event.data.id === recordId)
        .map(event => event.type),
    /** Returns `/dispatch/COLLECTION/ID`. */
    getRecord: (collection: string, id: string) =>
      requireSuccess(api.get(`/dispatch/${collection}/${id}`)),
  };
}
