import type { DeviceRequest } from '@vanround/contract';
import { expect, vi } from 'vitest';
import {
  buildDevice,
  requireSuccess,
  type SignedInDriver,
  type TestServer,
} from '.';
import { checkIn } from './helpers/driver-actions';
import { test, waitUntil } from './helpers/vitest-fixtures';

async function registerDevice(
  driver: SignedInDriver,
  overrides?: Partial<DeviceRequest>,
) {
  const device = buildDevice(overrides);
  await requireSuccess(driver.api.post('/me/device', device));
  return device;
}

/** Waits for the queue to empty, so that an empty result proves nothing was sent. */
async function listMessages(server: TestServer, { pushToken }: DeviceRequest) {
  await waitUntil(async () =>
    expect(
      await server.database.query('select from graphile_worker.jobs'),
    ).toEqual([]),
  );
  return server.push.deliveries
    .filter(delivery => delivery.pushToken === pushToken)
    .map(delivery => delivery.message);
}

test('a new job is pushed to its driver only', async ({
  server,
  fleet,
  driver,
  otherDriver,
}) => {
  const device = await registerDevice(driver);
  const otherDevice = await registerDevice(otherDriver);
  const job = await fleet.createJob(driver.id);
  expect(await listMessages(server, device)).toEqual([
    { type: 'job', jobId: job.id },
  ]);
  expect(await listMessages(server, otherDevice)).toEqual([]);
});

test('a moved job is pushed to both drivers', async ({
  server,
  fleet,
  driver,
  otherDriver,
}) => {
  const device = await registerDevice(driver);
  const otherDevice = await registerDevice(otherDriver);
  const job = await fleet.createJob(driver.id);
  await fleet.api.patch(`/dispatch/jobs/${job.id}`, {
    driverId: otherDriver.id,
  });
  expect(await listMessages(server, device)).toHaveLength(2);
  expect(await listMessages(server, otherDevice)).toHaveLength(1);
});

test('a shift that dispatch closes is pushed', async ({
  server,
  fleet,
  driver,
  vehicle,
}) => {
  const device = await registerDevice(driver);
  const shift = await checkIn(driver, vehicle);
  await fleet.api.post(`/dispatch/shifts/${shift.id}/close`);
  expect(await listMessages(server, device)).toEqual([
    { type: 'shift', shiftId: shift.id },
  ]);
});

test("the driver's notification settings are obeyed", async ({
  server,
  fleet,
  driver,
}) => {
  const device = await registerDevice(driver, {
    notifications: { job: false, shift: true, tip: true },
  });
  await fleet.createJob(driver.id);
  const tip = await fleet.sendTip(driver.id);
  expect(await listMessages(server, device)).toEqual([
    { type: 'tip', tipId: tip.id },
  ]);
});

test.for(['installId', 'pushToken'] as const)(
  "a phone with the same %s gets only its latest driver's pushes",
  async (sharedField, { server, fleet, driver, otherDriver }) => {
    const device = await registerDevice(driver);
    await registerDevice(otherDriver, { [sharedField]: device[sharedField] });
    await fleet.sendTip(driver.id);
    expect(await listMessages(server, device)).toEqual([]);
  },
);

test('a signed-out phone gets no pushes', async ({ server, fleet, driver }) => {
  const device = await registerDevice(driver);
  await server.api.post('/auth/logout', { refreshToken: driver.refreshToken });
  await fleet.sendTip(driver.id);
  expect(await listMessages(server, device)).toEqual([]);
});

test('a failed send is retried', async ({ server, fleet, driver }) => {
  const device = await registerDevice(driver);
  vi.spyOn(server.push, 'send').mockRejectedValueOnce(
    new Error('Vendor outage'),
  );
  await fleet.sendTip(driver.id);
  expect(await listMessages(server, device)).toHaveLength(1);
});
