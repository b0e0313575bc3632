import { expect, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../server';
import { stallRequest } from './fakes/network-faults';
import { checkIn, reportIncident } from './support/driver-actions';
import { expectReceivedWithPhotos, test } from './support/fixtures';

test('a paused app drains and prunes its outbox with every timer frozen', async ({
  offlinePhone: phone,
  fleet,
  vehicle,
  time,
  onTestFinished,
}) => {
  const shift = await phone.runAction(checkIn, vehicle);
  await phone.moveToBackground();
  // redux-persist writes on the global setInterval, not on the app's clock.
  const intervalSpy = vi
    .spyOn(globalThis, 'setInterval')
    .mockImplementation(() => setTimeout(() => {}));
  onTestFinished(() => intervalSpy.mockRestore());
  await time.advanceBy(HOUR_MS);
  phone.network.isOnline = true;

  await phone.runBackgroundTask();

  await expectReceivedWithPhotos(fleet, shift);
  expect(phone.disk.listOutboxKeys()).toEqual([]);
});

test('a process without a UI has drained the outbox when its task resolves', async ({
  offlinePhone: phone,
  fleet,
  vehicle,
  time,
}) => {
  const shift = await phone.runAction(checkIn, vehicle);
  phone.killApp();
  await time.advanceBy(HOUR_MS);
  await phone.setOnline(true);

  await phone.startBackgroundTask().then(phone.killApp);

  await expectReceivedWithPhotos(fleet, shift);
  expect(phone.disk.files.size).toBe(0);
});

test("a process without a UI sends a signed-out driver's work, then revokes the login", async ({
  offlinePhone: phone,
  fleet,
  driver,
  vehicle,
}) => {
  const incident = await phone.runAction(reportIncident, vehicle);
  await phone.signOut();
  phone.killApp();
  await phone.setOnline(true);

  await phone.startBackgroundTask().then(phone.killApp);

  expect(await expectReceivedWithPhotos(fleet, incident)).toMatchObject({
    driverId: driver.id,
  });
  expect(phone.readStoredTokens()).toEqual({});
});

test('the next task replaces a request that stalled while the timers were frozen', async ({
  phone,
  fleet,
  vehicle,
  time,
}) => {
  phone.network.injectFault(stallRequest, { route: '/photos' });
  const incident = await phone.runAction(reportIncident, vehicle);
  await phone.moveToBackground();
  await time.advanceBy(15 * MINUTE_MS);

  await phone.runBackgroundTask();

  await expectReceivedWithPhotos(fleet, incident);
});

test('a task without a link resolves without waiting for a timer', async ({
  offlinePhone: phone,
  vehicle,
  time,
}) => {
  await phone.runAction(reportIncident, vehicle);
  const startMs = time.getTime();
  await phone.runBackgroundTask();
  expect(time.getTime()).toBe(startMs);
});

test('a task with an empty outbox makes no request', async ({ phone }) => {
  phone.killApp();
  const requestCount = phone.network.listRequests().length;
  await phone.runBackgroundTask();
  expect(phone.network.listRequests()).toHaveLength(requestCount);
});

test('the app opens signed in after a task that met a locked keychain', async ({
  phone,
}) => {
  phone.killApp();
  phone.disk.injectFailure('readSecret');
  await phone.runBackgroundTask();
  phone.disk.clearFaults();

  await phone.openApp();

  expect(phone.getPhase().name).toBe('signed_in');
});
