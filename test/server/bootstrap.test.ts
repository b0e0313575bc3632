import { expect } from 'vitest';
import {
  buildDevice,
  buildMileage,
  buildStops,
  createTimestamp,
  DAY_MS,
  MINUTE_MS,
  requireSuccess,
  signInDriver,
  type ApiResponse,
  type SignedInDriver,
} from '.';
import {
  checkIn,
  getBootstrap,
  reportIncident,
} from './helpers/driver-actions';
import { repeatConcurrently, test } from './helpers/vitest-fixtures';

async function revalidate(driver: SignedInDriver, previous: ApiResponse) {
  const response = await driver.api.get('/me/bootstrap', {
    'if-none-match': previous.headers.get('etag')!,
  });
  return response.status;
}

test("holds the fleet's settings", async ({ fleet, driver }) => {
  const settings = { dispatchPhone: '+49 30 1234567', blurThreshold: 0.3 };
  await requireSuccess(
    fleet.api.patch('/dispatch/fleet', {
      ...settings,
      timeZone: 'europe/warsaw',
    }),
  );
  expect((await getBootstrap(driver)).fleet).toMatchObject({
    ...settings,
    timeZone: 'Europe/Warsaw',
  });
});

test("holds none of another driver's records, except anonymous damage", async ({
  fleet,
  driver,
  otherDriver,
  vehicle,
}) => {
  await fleet.createVehicle();
  await fleet.createJob(otherDriver.id);
  await fleet.sendTip(otherDriver.id);
  await checkIn(otherDriver, vehicle, { startMileageKm: 50_010 });
  const { id, type, occurredAt } = await reportIncident(otherDriver, vehicle);

  const bootstrap = await getBootstrap(driver);
  expect(bootstrap).toMatchObject({
    vehicles: [{ id: vehicle.id }],
    openShift: null,
    incidents: [],
    jobs: [],
    tips: [],
  });
  expect(bootstrap.knownDamage).toEqual([
    { id, vehicleId: vehicle.id, type, occurredAt },
  ]);
  expect(JSON.stringify(bootstrap)).not.toContain(otherDriver.id);
});

test('keeps its ETag until something in it changes', async ({
  fleet,
  driver,
  otherDriver,
  clock,
}) => {
  await repeatConcurrently(3, () => fleet.createJob(driver.id));
  const response = await driver.api.get('/me/bootstrap');
  clock.advance(10 * MINUTE_MS);
  await driver.api.post('/me/device', buildDevice());
  await fleet.sendTip(otherDriver.id);
  expect(await revalidate(driver, response)).toBe(304);
  await fleet.sendTip(driver.id);
  expect(await revalidate(driver, response)).toBe(200);
});

test('holds only the newest history', async ({ driver, vehicle }) => {
  await repeatConcurrently(22, async index => {
    await reportIncident(driver, vehicle);
    await driver.api.post(
      '/mileage',
      buildMileage(vehicle.id, 50_100 - index, createTimestamp(-index)),
    );
  });
  const { incidents, knownDamage, mileageReadings } =
    await getBootstrap(driver);
  expect([
    incidents.length,
    knownDamage.length,
    mileageReadings.length,
  ]).toEqual([20, 10, 20]);
  expect(mileageReadings[0].km).toBe(50_100);
});

test('omits the furthest jobs beyond 3,000 stops', async ({
  fleet,
  driver,
}) => {
  const jobs = await repeatConcurrently(7, day =>
    fleet.createJob(driver.id, {
      stops: buildStops(500),
      windowStart: createTimestamp(24 * day),
      windowEnd: createTimestamp(24 * day + 8),
    }),
  );
  expect((await getBootstrap(driver)).jobs).toMatchObject(
    jobs.slice(0, 6).map(({ id }) => ({ id })),
  );
});

test('drops a finished job after two days, and keeps an open one', async ({
  server,
  fleet,
  driver,
  clock,
}) => {
  const openJob = await fleet.createJob(driver.id);
  await fleet.api.post(
    `/dispatch/jobs/${(await fleet.createJob(driver.id)).id}/cancel`,
  );
  expect((await getBootstrap(driver)).jobs).toHaveLength(2);
  clock.advance(3 * DAY_MS);
  expect(
    (await getBootstrap(await signInDriver(server.url, driver))).jobs,
  ).toMatchObject([{ id: openJob.id }]);
});

test('a blur threshold that no photo could pass is refused', async ({
  fleet,
}) => {
  const { body } = await fleet.api.patch('/dispatch/fleet', {
    blurThreshold: 100,
  });
  expect(body).toMatchObject({
    status: 400,
    detail: expect.stringContaining('blurThreshold'),
  });
});
