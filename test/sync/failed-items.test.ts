import type { ProblemCode, Vehicle } from '@vanround/contract';
import { expect } from 'vitest';
import { getPhotoPath } from '../../src/core/storage/photo-path';
import { submitIncident } from '../../src/modules/incident/services/incident-submit.service';
import { selectIncidentReports } from '../../src/modules/incident/store/incident.selector';
import { createJpeg, MINUTE_MS } from '../server';
import {
  dropRequest,
  respondWithHtml,
  respondWithProblem,
  type NetworkFault,
} from './fakes/network-faults';
import {
  checkIn,
  prepareIncident,
  reportIncident,
} from './support/driver-actions';
import { expectReceivedWithPhotos, test } from './support/fixtures';
import type { TestPhone } from './support/test-phone';

test('a photo that keeps failing stays pending while dispatch has the other two', async ({
  phone,
  fleet,
  vehicle,
  time,
}) => {
  const incident = await phone.runAction(prepareIncident, vehicle, {
    photoCount: 3,
  });
  const failingId = incident.photos[1]!.id;
  phone.network.injectFault(dropRequest, {
    route: '/photos',
    bodyText: failingId,
    count: Infinity,
  });

  await phone.runAction(submitIncident, incident.draft);
  await time.advanceBy(2 * MINUTE_MS);

  const record = await fleet.getRecord('incidents', incident.id);
  expect(record.photos).toHaveLength(2);
  expect(record.pendingPhotoIds).toEqual([failingId]);
  expect(phone.getOutboxItems()).toMatchObject([
    { id: failingId, status: 'queued' },
  ]);
  expect(selectIncidentReports(phone.getState())).toMatchObject([
    { pendingPhotoIds: [failingId] },
  ]);
});

type PhotoFault = (phone: TestPhone, path: string, photoId: string) => unknown;

function createUploadFault(fault: NetworkFault): PhotoFault {
  return ({ network }, _path, photoId) =>
    network.injectFault(fault, {
      route: '/photos',
      bodyText: photoId,
      count: Infinity,
    });
}

test.for<[string, PhotoFault, string, string]>([
  [
    'has lost its file',
    ({ disk }, path) => disk.files.delete(path),
    'parked',
    'file_missing',
  ],
  [
    'has a changed file',
    ({ disk }, path) => disk.writeFile(path, createJpeg()),
    'parked',
    'photo_unreadable',
  ],
  [
    'gets 413 from the API',
    createUploadFault(respondWithProblem('payload_too_large')),
    'parked',
    'payload_too_large',
  ],
  [
    'gets 413 from a proxy',
    createUploadFault(respondWithHtml(413)),
    'queued',
    'payload_too_large',
  ],
])(
  'a first photo that %s shows its reason, and a later incident is sent',
  async (
    [, applyFault, status, lastError],
    { offlinePhone: phone, fleet, driver, vehicle },
  ) => {
    const { id } = (await phone.runAction(checkIn, vehicle)).photos[0]!;
    applyFault(phone, phone.disk.resolvePath(getPhotoPath(driver.id, id)), id);
    await phone.setOnline(true);

    await expectReceivedWithPhotos(
      fleet,
      await phone.runAction(reportIncident, vehicle),
    );
    expect(phone.getOutboxItems()).toMatchObject([{ id, status, lastError }]);
  },
);

function reportRefusedIncident(
  phone: TestPhone,
  vehicle: Vehicle,
  code: ProblemCode = 'not_found',
) {
  phone.network.injectFault(respondWithProblem(code), { route: '/incidents' });
  return phone.runAction(reportIncident, vehicle);
}

test('a 409 without a record parks the item', async ({ phone, vehicle }) => {
  await reportRefusedIncident(phone, vehicle, 'invalid_transition');
  expect(phone.getOutboxItems()[0]).toMatchObject({
    status: 'parked',
    lastError: 'invalid_transition',
  });
});

test('a parked item stays parked after a restart', async ({
  phone,
  vehicle,
}) => {
  await reportRefusedIncident(phone, vehicle);
  await phone.restartApp();
  expect(phone.getOutboxItems()[0]).toMatchObject({
    status: 'parked',
    attempts: 1,
    lastError: 'not_found',
  });
});

test('retrying a parked record sends it with its photos', async ({
  phone,
  fleet,
  vehicle,
}) => {
  const incident = await reportRefusedIncident(phone, vehicle);
  await phone.runAction(({ outbox }) => outbox.retryParkedItem(incident.id));
  await expectReceivedWithPhotos(fleet, incident);
});

test('discarding a parked record deletes it with its photos', async ({
  phone,
  vehicle,
}) => {
  await reportRefusedIncident(phone, vehicle);
  await phone.runAction(({ outbox }) =>
    outbox.discardParkedItem(phone.getOutboxItems()[0]!),
  );
  expect(phone.disk.listOutboxKeys()).toEqual([]);
  expect(phone.disk.files.size).toBe(0);
  expect(phone.network.listRequests('/photos')).toEqual([]);
});
