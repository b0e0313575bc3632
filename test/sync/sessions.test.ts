import { expect } from 'vitest';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  requireSuccess,
  type TestDriver,
} from '../server';
import { dropResponse, respondWithHtml } from './fakes/network-faults';
import { reportIncident } from './support/driver-actions';
import {
  expectReceivedWithPhotos,
  setDriverStatus,
  test,
} from './support/fixtures';
import type { TestPhone } from './support/test-phone';

test('a refresh token still works six hours after a refresh response was lost', async ({
  offlinePhone: phone,
  fleet,
  vehicle,
  time,
}) => {
  const incident = await phone.runAction(reportIncident, vehicle);
  await time.advanceBy(20 * MINUTE_MS);
  phone.network.injectFault(dropResponse, {
    route: '/auth/refresh',
    count: Infinity,
  });
  await phone.setOnline(true);
  expect(phone.network.listRequests('/auth/refresh')).not.toEqual([]);

  phone.killApp();
  phone.network.clearFaults();
  await time.advanceBy(6 * HOUR_MS);
  await phone.openApp();

  await expectReceivedWithPhotos(fleet, incident);
});

test('six calls that get 401 share one refused refresh, which shows sign-in and keeps the outbox', async ({
  offlinePhone: phone,
  vehicle,
  time,
}) => {
  await phone.runAction(reportIncident, vehicle);
  await phone.moveToBackground();
  await time.advanceBy(31 * DAY_MS);
  phone.network.isOnline = true;

  const results = await phone.runAction(({ refreshSnapshot }) =>
    Promise.all(Array.from({ length: 6 }, refreshSnapshot)),
  );

  expect(results).toEqual(Array(6).fill(false));
  expect(phone.network.listRequests('/auth/refresh')).toHaveLength(1);
  expect(phone.getPhase()).toEqual({
    name: 'signed_out',
    sessionStatus: 'expired',
  });
  expect(phone.disk.listOutboxKeys()).toHaveLength(3);
});

test('work that outlived its login is sent after the next sign-in', async ({
  offlinePhone: phone,
  fleet,
  driver,
  vehicle,
  time,
}) => {
  const incident = await phone.runAction(reportIncident, vehicle);
  phone.killApp();
  await time.advanceBy(40 * DAY_MS);
  await phone.setOnline(true);
  await phone.openApp();
  expect(phone.getPhase().name).toBe('signed_out');

  await phone.signIn(driver);

  await expectReceivedWithPhotos(fleet, incident);
});

test('a disabled account keeps its outbox until it is enabled again', async ({
  offlinePhone: phone,
  fleet,
  driver,
  vehicle,
}) => {
  const incident = await phone.runAction(reportIncident, vehicle);
  await setDriverStatus(fleet, driver, 'disabled');
  await phone.setOnline(true);
  expect(phone.getPhase()).toEqual({
    name: 'signed_out',
    sessionStatus: 'inactive',
  });

  await setDriverStatus(fleet, driver, 'active');
  await phone.signIn(driver);

  await expectReceivedWithPhotos(fleet, incident);
});

test('a refused login makes no further request', async ({
  phone,
  fleet,
  driver,
  vehicle,
  time,
}) => {
  await setDriverStatus(fleet, driver, 'disabled');
  await phone.runAction(reportIncident, vehicle);
  const requestCount = phone.network.listRequests().length;
  await time.advanceBy(HOUR_MS);
  expect(phone.network.listRequests()).toHaveLength(requestCount);
});

function changePassword(phone: TestPhone, { username, password }: TestDriver) {
  return phone.callRuntime(({ auth }) =>
    auth.changePassword({ username, password }, 'a new password'),
  );
}

test('the outbox is sent after a password reset and the forced change', async ({
  offlinePhone: phone,
  fleet,
  driver,
  vehicle,
}) => {
  const incident = await phone.runAction(reportIncident, vehicle);
  const { temporaryPassword } = await requireSuccess(
    fleet.api.post(`/dispatch/drivers/${driver.id}/reset-password`),
  );
  const resetDriver = { ...driver, password: temporaryPassword };
  await phone.setOnline(true);
  expect(await phone.signIn(resetDriver)).toBe('password_change_required');

  await changePassword(phone, resetDriver);

  await expectReceivedWithPhotos(fleet, incident);
});

test('a password change whose response was lost can be repeated', async ({
  startPhone,
  fleet,
}) => {
  const driver = await fleet.createDriver({ mustChangePassword: true });
  const phone = await startPhone(driver);
  phone.network.injectFault(dropResponse, { route: '/auth/change-password' });

  expect(await changePassword(phone, driver)).toBe('unreachable');
  expect(await changePassword(phone, driver)).toBe('signed_in');
});

test("a Wi-Fi login page's 401 is not reported as wrong credentials", async ({
  phone,
  driver,
}) => {
  await phone.signOut();
  phone.network.injectFault(respondWithHtml(401));
  expect(await phone.signIn(driver)).toBe('unreachable');
});
