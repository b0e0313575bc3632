import { expect, vi } from 'vitest';
import { requestDataDeletion } from '../../src/modules/account/services/account.service';
import { submitJobChange } from '../../src/modules/job/services/job-change.service';
import { submitStopChange } from '../../src/modules/job/services/stop-change.service';
import { WRITE_ROUTES } from './fakes/network';
import { dropRequest, stallRequest } from './fakes/network-faults';
import { checkIn, checkOut, reportIncident } from './support/driver-actions';
import { test } from './support/fixtures';
import type { TestPhone } from './support/test-phone';

const listWriteRoutes = (phone: TestPhone) =>
  phone.network.listRequests(WRITE_ROUTES).map(request => request.route);

test('one action is stored in one transaction, with a key per item', async ({
  startPhone,
  driver,
  vehicle,
}) => {
  const phone = await startPhone(driver);
  const setMany = vi.spyOn(phone.disk.devices.storage, 'setMany');
  await phone.restartApp();

  const shift = await phone.runAction(checkIn, vehicle);

  const outboxWrites = setMany.mock.calls
    .map(([entries]) => Object.keys(entries))
    .filter(keys => keys.some(key => key.includes('/outbox/')));
  expect(outboxWrites).toEqual([
    [shift, ...shift.photos].map(
      ({ id }) => `driver/${driver.id}/outbox/${id}`,
    ),
  ]);
});

test('an incident is sent before an earlier check-in', async ({
  offlinePhone: phone,
  fleet,
  vehicle,
}) => {
  await phone.runAction(checkIn, vehicle);
  await phone.runAction(reportIncident, vehicle);
  await phone.setOnline(true);

  const types = (await fleet.listEvents()).map(({ type }) => type);
  expect(types.filter(type => /reported|started/.test(type))).toEqual([
    'incident.reported',
    'shift.started',
  ]);
});

test("an incident's photos follow the upload in flight, ahead of the queued ones", async ({
  phone,
  vehicle,
  time,
}) => {
  phone.network.bytesPerSecond = 50_000;
  await phone.runAction(checkIn, vehicle, { photoBytes: 100_000 });
  await phone.runAction(reportIncident, vehicle);
  await time.advanceBy(30_000);

  const isIncidentPhoto = phone.network
    .listRequests('/photos')
    .map(({ body }) => body.includes('\r\nincident\r\n'));
  expect(isIncidentPhoto.slice(0, 4)).toEqual([false, true, true, false]);
});

test('a stalled photo does not delay a record', async ({
  phone,
  fleet,
  vehicle,
}) => {
  phone.network.injectFault(stallRequest, { route: '/photos' });
  const shift = await phone.runAction(checkIn, vehicle);
  await phone.runAction(checkOut);
  expect(await fleet.getRecord('shifts', shift.id)).toMatchObject({
    state: 'closed',
    photos: [],
  });
});

test('a failing check-in holds up its photos, its check-out and the next check-in only', async ({
  phone,
  vehicle,
}) => {
  phone.network.injectFault(dropRequest, { route: 'POST /shifts' });
  await phone.runAction(checkIn, vehicle);
  await phone.runAction(checkOut);
  await phone.runAction(checkIn, vehicle);
  await phone.runAction(requestDataDeletion);
  expect(listWriteRoutes(phone)).toEqual([
    'POST /shifts',
    'POST /me/deletion-request',
  ]);
});

test('a stop that is sent at once costs one request', async ({
  startPhone,
  fleet,
  driver,
}) => {
  const job = await fleet.createJob(driver.id);
  const phone = await startPhone(driver);
  await phone.runAction(submitJobChange, job.id, 'in_progress');
  const requestCount = phone.network.listRequests().length;

  await phone.runAction(submitStopChange, job.stops[0]!, { status: 'arrived' });

  expect(phone.network.listRequests()).toHaveLength(requestCount + 1);
});
