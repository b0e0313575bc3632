import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  buildCheckIn,
  buildCheckOut,
  buildIncident,
  buildJobChange,
  buildMileage,
  buildPhotoForm,
  buildSignatureProof,
  buildStopChange,
  buildStops,
  createApiClient,
  createTimestamp,
  requireSuccess,
  uploadPhotos,
  type ApiClient,
  type SignedInDriver,
  type TestFleet,
  type TestServer,
} from '.';
import {
  arriveAtFirstStop,
  checkIn,
  getBootstrap,
  reportIncident,
} from './helpers/driver-actions';
import { expectProblem, test } from './helpers/vitest-fixtures';

const PUBLIC_OPERATIONS = [
  'GET /health',
  'GET /openapi.json',
  'GET /ready',
  'GET /ready/media',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
];

interface Operation {
  name: string;
  method: string;
  path: string;
  scheme?: string;
}

async function listOperations(server: TestServer): Promise<Operation[]> {
  const { paths } = await requireSuccess(server.api.get('/openapi.json'));
  return Object.entries<object>(paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([key, { security }]) => {
      const method = key.toUpperCase();
      return {
        name: `${method} ${path}`,
        method,
        path,
        scheme: Object.keys(security[0] ?? {})[0],
      };
    }),
  );
}

/** Creates one record of each kind, and a valid request that names them for every operation. */
async function createTarget(
  fleet: TestFleet,
  driver: SignedInDriver,
  vehicle: { id: string },
) {
  const shift = await checkIn(driver, vehicle);
  const incident = await reportIncident(driver, vehicle);
  const [photo] = await uploadPhotos(driver.api, 'shift_check_in', shift);
  const { job, stopId, stopPath } = await arriveAtFirstStop(fleet, driver);
  const proof = buildSignatureProof();
  await requireSuccess(
    driver.api.patch(
      stopPath,
      buildStopChange('delivered', { proofs: [proof] }),
    ),
  );
  const reading = await requireSuccess(
    driver.api.post('/mileage', buildMileage(vehicle.id, 50_100)),
  );
  const reminderBody = { kind: 'Oil', dueKm: 60_000 };
  const reminder = await requireSuccess(
    fleet.api.post(`/dispatch/vehicles/${vehicle.id}/reminders`, reminderBody),
  );
  const tip = await fleet.sendTip(driver.id);

  const idsByCollection: Record<string, string> = {
    drivers: driver.id,
    vehicles: vehicle.id,
    shifts: shift.id,
    incidents: incident.id,
    photos: photo!.id,
    jobs: job.id,
    stops: stopId,
    signatures: proof.id,
    mileage: reading.id,
    reminders: reminder.id,
    tips: tip.id,
  };
  const { driverId, reference, windowStart, windowEnd } = job;
  const bodies: Record<string, unknown> = {
    'POST /shifts': buildCheckIn(vehicle.id, { id: shift.id }),
    'PATCH /shifts/{id}': buildCheckOut(),
    'POST /incidents': buildIncident(vehicle.id, { id: incident.id }),
    'POST /photos': buildPhotoForm({
      id: incident.photoIds[0]!,
      ownerType: 'incident',
      ownerId: incident.id,
    }),
    'PATCH /jobs/{id}': buildJobChange('completed'),
    'PATCH /stops/{id}': buildStopChange('arrived'),
    'POST /mileage': { ...buildMileage(vehicle.id, 50_200), id: reading.id },
    'POST /tips/{id}/ack': {
      changeId: randomUUID(),
      acknowledgedAt: createTimestamp(),
    },
    'PATCH /dispatch/drivers/{id}': { status: 'disabled' },
    'PUT /dispatch/drivers/{id}/vehicles': { vehicleIds: [] },
    'PATCH /dispatch/vehicles/{id}': { status: 'out_of_service' },
    'POST /dispatch/vehicles/{id}/reminders': reminderBody,
    'PUT /dispatch/reminders/{id}': { ...reminderBody, kind: 'Tyres' },
    'POST /dispatch/jobs': {
      driverId,
      reference,
      windowStart,
      windowEnd,
      stops: buildStops(1),
    },
    'PATCH /dispatch/jobs/{id}': { notes: 'Changed' },
    'POST /dispatch/tips': { driverId, title: 'Title', body: 'Body' },
  };

  return {
    ids: [fleet.fleetId, ...Object.values(idsByCollection)],
    isNamedBy: ({ name, path }: Operation) =>
      path.includes('{id}') || name in bodies,
    sendRequest(api: ApiClient, { name, method, path }: Operation) {
      const url = path.replace(
        /(\w+)\/{id}/,
        (_match, collection) => `${collection}/${idsByCollection[collection]}`,
      );
      return api.request(method, url, bodies[name]);
    },
    readState: async () => [
      await getBootstrap(driver),
      (await fleet.listEvents()).length,
    ],
  };
}

type Target = Awaited<ReturnType<typeof createTarget>>;

async function expectAllRefused(
  target: Target,
  api: ApiClient,
  operations: Operation[],
  code: string,
) {
  expect(operations).not.toEqual([]);
  const stateBefore = await target.readState();
  for (const operation of operations) {
    const { body } = await target.sendRequest(api, operation);
    expect([operation.name, body.code, body.record]).toEqual([
      operation.name,
      code,
      undefined,
    ]);
  }
  expect(await target.readState()).toEqual(stateBefore);
}

test('only sign-in and the health checks are public', async ({ server }) => {
  const operations = (await listOperations(server)).filter(
    ({ scheme }) => !scheme,
  );
  expect(operations.map(({ name }) => name).sort()).toEqual(PUBLIC_OPERATIONS);
});

test.for(['accessToken', 'fleetKey', 'signedLink'])(
  'every %s route refuses no token and every other kind of token',
  async (scheme, { server, fleet, driver, vehicle }) => {
    const target = await createTarget(fleet, driver, vehicle);
    const operations = (await listOperations(server)).filter(
      operation => operation.scheme === scheme,
    );
    const tokens = {
      none: undefined,
      accessToken: driver.accessToken,
      refreshToken: driver.refreshToken,
      fleetKey: fleet.apiKey,
    };
    const code = scheme === 'signedLink' ? 'link_invalid' : 'unauthenticated';
    for (const [, token] of Object.entries(tokens).filter(
      ([kind]) => kind !== scheme,
    )) {
      await expectAllRefused(
        target,
        createApiClient(server.url, token),
        operations,
        code,
      );
    }
  },
);

test("no route takes another fleet's or driver's ids", async ({
  server,
  fleet,
  driver,
  otherDriver,
  vehicle,
}) => {
  const target = await createTarget(fleet, driver, vehicle);
  const operations = (await listOperations(server)).filter(target.isNamedBy);
  const otherFleet = await server.createFleet();
  for (const [scheme, { api }] of [
    ['fleetKey', otherFleet],
    ['accessToken', await otherFleet.createSignedInDriver()],
    ['accessToken', otherDriver],
  ] as const) {
    await expectAllRefused(
      target,
      api,
      operations.filter(operation => operation.scheme === scheme),
      'not_found',
    );
  }
});

test("no list holds another fleet's records", async ({
  server,
  fleet,
  driver,
  vehicle,
}) => {
  const target = await createTarget(fleet, driver, vehicle);
  const otherFleet = await server.createFleet();
  const clients: Record<string, ApiClient> = {
    fleetKey: otherFleet.api,
    accessToken: (await otherFleet.createSignedInDriver()).api,
  };
  const lists = (await listOperations(server)).filter(
    ({ method, path, scheme }) =>
      scheme && method === 'GET' && !/{id}|stream/.test(path),
  );

  expect(lists).not.toEqual([]);
  for (const { path, scheme } of lists) {
    for (const query of [
      '',
      `?driverId=${driver.id}`,
      `?vehicleId=${vehicle.id}`,
    ]) {
      const { status, body } = await clients[scheme!]!.get(path + query);
      expect(query ? [200, 400, 404] : [200]).toContain(status);
      expect(JSON.stringify(body)).not.toMatch(
        new RegExp(target.ids.join('|')),
      );
    }
  }
});

test("a fleet cannot link its records to another fleet's", async ({
  server,
  driver,
  vehicle,
}) => {
  const otherFleet = await server.createFleet();
  const { id } = await otherFleet.createDriver();
  const job = await otherFleet.createJob(id);
  await expect(otherFleet.assignVehicles(id, [vehicle.id])).rejects.toThrow(
    'not_found',
  );
  expectProblem(
    await otherFleet.api.patch(`/dispatch/jobs/${job.id}`, {
      driverId: driver.id,
    }),
    404,
    'not_found',
  );
});
