import { expect } from 'vitest';
import { discardIncidentDraft } from '../../src/modules/incident/services/incident-draft.service';
import { submitIncident } from '../../src/modules/incident/services/incident-submit.service';
import { selectIncidentPhotos } from '../../src/modules/incident/store/incident-draft.slice';
import { selectCheckInPhotos } from '../../src/modules/shift/store/shift-drafts.slice';
import { DAY_MS, MINUTE_MS } from '../server';
import { DiskError } from './fakes/disk';
import {
  checkIn,
  checkOut,
  prepareIncident,
  reportIncident,
} from './support/driver-actions';
import {
  expectReceivedWithPhotos,
  listRecords,
  test,
} from './support/fixtures';

const PHOTO_BYTES = 100_000;

test('a disk that fills at the fourth photo rejects it and keeps the first three', async ({
  phone,
  vehicle,
}) => {
  phone.disk.limitFreeSpace(3.5 * PHOTO_BYTES);

  await expect(
    phone.runAction(checkIn, vehicle, { photoBytes: PHOTO_BYTES }),
  ).rejects.toThrow('ENOSPC');

  expect(selectCheckInPhotos(phone.getState())).toHaveLength(3);
  expect(phone.disk.files.size).toBe(3);
});

test('a photo whose draft entry cannot be stored is rejected and its file deleted', async ({
  phone,
  vehicle,
}) => {
  phone.disk.injectFailure('writeStorage');

  await expect(phone.runAction(prepareIncident, vehicle)).rejects.toThrow(
    DiskError,
  );

  expect(selectIncidentPhotos(phone.getState())).toEqual([]);
  expect(phone.disk.files.size).toBe(0);
});

test('a submit on a full disk rejects, sends nothing and keeps the draft', async ({
  phone,
  fleet,
  vehicle,
}) => {
  const { draft, photos } = await phone.runAction(prepareIncident, vehicle);
  phone.disk.limitFreeSpace(0);

  await expect(phone.runAction(submitIncident, draft)).rejects.toThrow(
    'ENOSPC',
  );

  expect(phone.getOutboxItems()).toEqual([]);
  expect(await listRecords(fleet, 'incidents')).toEqual([]);
  expect(selectIncidentPhotos(phone.getState())).toEqual(photos);
});

test('sending the outbox frees a full disk', async ({
  offlinePhone: phone,
  fleet,
  vehicle,
}) => {
  const shift = await phone.runAction(checkIn, vehicle, {
    photoBytes: PHOTO_BYTES,
  });
  await phone.moveToBackground();
  phone.disk.limitFreeSpace(0);

  await phone.setOnline(true);

  await expectReceivedWithPhotos(fleet, shift);
  expect(phone.disk.files.size).toBe(0);
  expect(phone.disk.listOutboxKeys()).toEqual([]);
});

test("a sent item stays stored until the server's record is stored", async ({
  offlinePhone: phone,
  driver,
  vehicle,
}) => {
  const shift = await phone.runAction(checkIn, vehicle);
  phone.disk.injectFailure('writeStorage');
  await phone.setOnline(true);
  expect(phone.disk.listOutboxKeys()).toEqual([
    `driver/${driver.id}/outbox/${shift.id}`,
  ]);
});

test('the next poll repeats a failed deletion of sent items', async ({
  phone,
  vehicle,
  time,
}) => {
  phone.disk.injectFailure('removeStorage');
  await phone.runAction(reportIncident, vehicle);
  expect(phone.disk.files.size).toBe(2);

  phone.disk.clearFaults();
  await time.advanceBy(MINUTE_MS);

  expect(phone.disk.files.size).toBe(0);
  expect(phone.disk.listOutboxKeys()).toEqual([]);
});

test('discarding a draft during its submit deletes no submitted photo', async ({
  offlinePhone: phone,
  fleet,
  vehicle,
}) => {
  const incident = await phone.runAction(prepareIncident, vehicle);
  await phone.runAction(context =>
    Promise.all([
      submitIncident(context, incident.draft),
      discardIncidentDraft(context),
    ]),
  );
  await phone.setOnline(true);
  await expectReceivedWithPhotos(fleet, incident);
});

test('disk use stays flat over 30 days of shifts', async ({
  phone,
  vehicle,
  time,
}) => {
  const usedBytesByDay: number[] = [];
  for (let day = 0; day < 30; day += 1) {
    const km = vehicle.mileageKm + day * 100;
    await phone.openApp();
    await phone.runAction(checkIn, vehicle, { km, photoBytes: 10_000 });
    await phone.runAction(checkOut, { km: km + 100 });
    await phone.moveToBackground();
    usedBytesByDay.push(phone.disk.getUsedBytes());
    await time.advanceBy(DAY_MS);
  }
  // The snapshot's mileage history reaches its limit before day 15.
  expect(usedBytesByDay[29]).toBe(usedBytesByDay[14]);
  expect(phone.disk.files.size).toBe(0);
});
