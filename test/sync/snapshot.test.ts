import { expect } from 'vitest';
import { requestDataDeletion } from '../../src/modules/account/services/account.service';
import {
  selectDeletionRequest,
  selectTips,
} from '../../src/modules/account/store/account.selector';
import { selectActiveShift } from '../../src/modules/shift/store/active-shift.selector';
import { selectSnapshot } from '../../src/modules/sync/store/snapshot.slice';
import { selectLastSyncAt } from '../../src/modules/sync/store/sync-history.slice';
import { submitMileage } from '../../src/modules/vehicle/services/mileage.service';
import { MINUTE_MS } from '../server';
import { WRITE_ROUTES } from './fakes/network';
import { delayResponse, dropRequest } from './fakes/network-faults';
import { checkIn } from './support/driver-actions';
import { test } from './support/fixtures';

test('a refresh does not erase unsent work', async ({ phone, vehicle }) => {
  phone.network.injectFault(dropRequest, {
    route: WRITE_ROUTES,
    count: Infinity,
  });
  const shift = await phone.runAction(checkIn, vehicle);

  expect(
    await phone.runAction(({ refreshSnapshot }) => refreshSnapshot()),
  ).toBe(true);

  expect(selectActiveShift(phone.getState())?.id).toBe(shift.id);
});

test('a bootstrap that began before a delivery is discarded', async ({
  phone,
  fleet,
  driver,
  time,
}) => {
  await fleet.sendTip(driver.id);
  phone.network.injectFault(delayResponse(10_000), { route: '/me/bootstrap' });
  phone.network.injectFault(dropRequest, {
    route: '/me/bootstrap',
    count: Infinity,
  });
  phone.getContext().refreshSnapshot();
  await time.waitUntilIdle();

  await phone.runAction(requestDataDeletion);
  await time.advanceBy(10_000);

  expect(selectDeletionRequest(phone.getState())).toMatchObject({
    isSent: true,
  });
});

test('a late bootstrap does not replace a newer one', async ({
  phone,
  fleet,
  driver,
  time,
}) => {
  await fleet.sendTip(driver.id);
  phone.network.injectFault(delayResponse(10_000), { route: '/me/bootstrap' });
  phone.getContext().refreshSnapshot();
  await time.waitUntilIdle();

  await fleet.sendTip(driver.id);
  await phone.runAction(({ refreshSnapshot }) => refreshSnapshot());
  await time.advanceBy(10_000);

  expect(selectTips(phone.getState())).toHaveLength(2);
});

test('a refresh that overlaps a long drain succeeds', async ({
  offlinePhone: phone,
  vehicle,
}) => {
  for (let km = 50_001; km <= 50_010; km += 1) {
    await phone.runAction(submitMileage, vehicle.id, km);
  }
  phone.network.isOnline = true;
  phone.network.injectFault(delayResponse(1_000), {
    route: '/mileage',
    count: Infinity,
  });
  phone.network.injectFault(delayResponse(1_500), {
    route: '/me/bootstrap',
    count: Infinity,
  });

  phone.getContext().outbox.drainOutbox();

  expect(
    await phone.runAction(({ refreshSnapshot }) => refreshSnapshot()),
  ).toBe(true);
});

test('the open app fetches changes once a minute', async ({
  phone,
  fleet,
  driver,
  time,
}) => {
  await fleet.sendTip(driver.id);
  await time.advanceBy(MINUTE_MS);
  expect(selectTips(phone.getState())).toHaveLength(1);
});

test('an unchanged snapshot is confirmed by its ETag and keeps its identity', async ({
  phone,
  time,
}) => {
  const snapshot = selectSnapshot(phone.getState());
  await time.advanceBy(MINUTE_MS);
  expect(selectSnapshot(phone.getState())).toBe(snapshot);
  expect(Date.parse(selectLastSyncAt(phone.getState())!)).toBe(time.getTime());
});

test('a changed snapshot keeps the identity of its unchanged records', async ({
  phone,
  fleet,
  driver,
  time,
}) => {
  const { vehicles, tips } = selectSnapshot(phone.getState());
  await fleet.sendTip(driver.id);
  await time.advanceBy(MINUTE_MS);
  expect(selectSnapshot(phone.getState()).tips).not.toBe(tips);
  expect(selectSnapshot(phone.getState()).vehicles).toBe(vehicles);
});
