import { expect } from 'vitest';
import type { PushChannel } from '../../src/core/devices';
import { registerPushToken } from '../../src/modules/account/services/push.service';
import { selectDriver } from '../../src/modules/sync/store/snapshot.slice';
import { MINUTE_MS, type TestDriver } from '../server';
import { WRITE_ROUTES } from './fakes/network';
import { delayResponse, dropRequest } from './fakes/network-faults';
import { prepareIncident, reportIncident } from './support/driver-actions';
import {
  expectReceivedWithPhotos,
  listRecords,
  setDriverStatus,
  test,
} from './support/fixtures';
import type { TestPhone } from './support/test-phone';

async function switchDriver(phone: TestPhone, driver: TestDriver) {
  await phone.signOut();
  await phone.signIn(driver);
}

function blockWrites({ network }: TestPhone) {
  network.injectFault(dropRequest, { route: WRITE_ROUTES, count: Infinity });
}

test('a queued collision arrives under its author while another driver is signed in', async ({
  phone,
  fleet,
  driver,
  secondDriver,
  vehicle,
}) => {
  blockWrites(phone);
  const incident = await phone.runAction(reportIncident, vehicle);
  await switchDriver(phone, secondDriver);

  phone.network.clearFaults();
  await phone.restartApp();

  expect(await expectReceivedWithPhotos(fleet, incident)).toMatchObject({
    driverId: driver.id,
  });
  expect(phone.getContext().driverId).toBe(secondDriver.id);
});

test('an upload in flight completes under its author when another driver signs in', async ({
  phone,
  fleet,
  driver,
  secondDriver,
  vehicle,
  time,
}) => {
  phone.network.bytesPerSecond = 20_000;
  const incident = await phone.runAction(reportIncident, vehicle, {
    photoBytes: 200_000,
  });
  await time.advanceBy(5_000);

  await switchDriver(phone, secondDriver);
  await time.advanceBy(20_000);

  expect(await expectReceivedWithPhotos(fleet, incident)).toMatchObject({
    driverId: driver.id,
  });
});

test("the second driver's store holds nothing of the first driver's", async ({
  phone,
  driver,
  secondDriver,
  vehicle,
}) => {
  blockWrites(phone);
  const incident = await phone.runAction(reportIncident, vehicle);
  const draft = await phone.runAction(prepareIncident, vehicle);

  await switchDriver(phone, secondDriver);

  const stateText = JSON.stringify(phone.getState());
  expect(stateText).toContain(secondDriver.id);
  expect(stateText).not.toMatch(
    new RegExp([driver.id, incident.id, draft.id].join('|')),
  );
});

test("the phone gets only the second driver's pushes while the first driver's work is unsent", async ({
  phone,
  server,
  fleet,
  driver,
  secondDriver,
  vehicle,
  time,
}) => {
  const push = { register: async () => fleet.fleetId } as PushChannel;
  await phone.runAction(registerPushToken, push);
  blockWrites(phone);
  await phone.runAction(reportIncident, vehicle);
  await phone.setOnline(false);
  await phone.signOut();
  phone.network.isOnline = true;
  await phone.signIn(secondDriver);
  await phone.runAction(registerPushToken, push);
  await time.advanceBy(2 * MINUTE_MS);

  await fleet.sendTip(driver.id);
  const tip = await fleet.sendTip(secondDriver.id);

  const listPendingPushes = () =>
    server.database.query('select id from graphile_worker.jobs');
  await expect.poll(listPendingPushes, { timeout: 30_000 }).toEqual([]);
  expect(server.push.deliveries).toEqual([
    { pushToken: fleet.fleetId, message: { type: 'tip', tipId: tip.id } },
  ]);
});

test('the login of a signed-out driver is revoked once their outbox is empty', async ({
  offlinePhone: phone,
  server,
  driver,
  vehicle,
}) => {
  const { refreshToken } = phone.readStoredTokens()[driver.id]!;
  const getRefreshStatus = async () =>
    (await server.api.post('/auth/refresh', { refreshToken })).status;
  await phone.runAction(reportIncident, vehicle);
  await phone.signOut();
  expect(await getRefreshStatus()).toBe(200);

  await phone.setOnline(true);

  expect(await getRefreshStatus()).toBe(401);
  expect(phone.readStoredTokens()).toEqual({});
});

test('dispatch sees no unsent items after a completed sign-out', async ({
  phone,
  fleet,
  driver,
  vehicle,
  time,
}) => {
  const getDevices = async () =>
    (await fleet.getRecord('drivers', driver.id)).devices;
  blockWrites(phone);
  await phone.runAction(reportIncident, vehicle);
  await phone.signOut();
  expect(await getDevices()).toMatchObject([{ unsentCount: 3 }]);

  phone.network.clearFaults();
  await time.advanceBy(30_000);

  expect(await getDevices()).toMatchObject([{ unsentCount: 0 }]);
});

test("a completed sign-out deletes the driver's cached server data", async ({
  phone,
  vehicle,
}) => {
  const getStoredText = () => [...phone.disk.values.values()].join();
  await phone.runAction(({ store }) => store.flushState());
  expect(getStoredText()).toContain(vehicle.plate);
  await phone.signOut();
  expect(getStoredText()).not.toContain(vehicle.plate);
});

test("if the first driver's login is refused, their work waits for them", async ({
  phone,
  fleet,
  driver,
  secondDriver,
  vehicle,
  time,
}) => {
  blockWrites(phone);
  const incident = await phone.runAction(reportIncident, vehicle);
  await switchDriver(phone, secondDriver);
  await setDriverStatus(fleet, driver, 'disabled');
  phone.network.clearFaults();
  await time.advanceBy(2 * MINUTE_MS);
  expect(await listRecords(fleet, 'incidents')).toEqual([]);
  expect(phone.getContext().driverId).toBe(secondDriver.id);

  await setDriverStatus(fleet, driver, 'active');
  await switchDriver(phone, driver);

  expect(await expectReceivedWithPhotos(fleet, incident)).toMatchObject({
    driverId: driver.id,
  });
});

test('a driver who signs in again during their logout request stays signed in', async ({
  phone,
  driver,
  time,
}) => {
  phone.network.injectFault(delayResponse(5_000), { route: '/auth/logout' });
  await switchDriver(phone, driver);
  await time.advanceBy(10_000);
  expect(selectDriver(phone.getState()).id).toBe(driver.id);
});
