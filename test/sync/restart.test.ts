import sharp from 'sharp';
import { assert, expect, vi } from 'vitest';
import { createNodeImaging } from '../../dev/node-imaging';
import { getPhotoPath } from '../../src/core/storage/photo-path';
import { submitIncident } from '../../src/modules/incident/services/incident-submit.service';
import {
  selectIncidentDraft,
  selectIncidentPhotos,
} from '../../src/modules/incident/store/incident-draft.slice';
import { formatStampLines } from '../../src/modules/photo/processing/stamp-text.util';
import { acceptCapture } from '../../src/modules/photo/services/capture.service';
import { selectActiveShift } from '../../src/modules/shift/store/active-shift.selector';
import { HOUR_MS } from '../server';
import { dropRequest } from './fakes/network-faults';
import { checkIn, prepareIncident } from './support/driver-actions';
import { expectReceivedWithPhotos, test } from './support/fixtures';

test('photos arrive intact after a kill and an emptied cache directory', async ({
  offlinePhone: phone,
  fleet,
  vehicle,
}) => {
  const capture = {
    path: '/cache/capture.jpg',
    takenAt: '2026-03-02T05:30:00+01:00',
  };
  const image = sharp({
    create: { width: 1440, height: 1080, channels: 3, background: 'grey' },
  });
  phone.disk.writeFile(capture.path, await image.jpeg().toBuffer());
  const incident = await phone.runAction(prepareIncident, vehicle);
  const outcome = await phone.runAction(acceptCapture, {
    capture,
    target: { ownerType: 'incident', ownerId: incident.id },
    imaging: await createNodeImaging(),
    keepLowQuality: true,
  });
  assert('photo' in outcome);
  await phone.runAction(submitIncident, incident.draft);

  phone.killApp();
  phone.disk.files.delete(capture.path);
  await phone.openApp();
  await phone.setOnline(true);

  await expectReceivedWithPhotos(fleet, {
    ...incident,
    photos: [...incident.photos, outcome.photo],
  });
});

test('the outbox drains after the documents directory has moved', async ({
  offlinePhone: phone,
  fleet,
  vehicle,
}) => {
  const shift = await phone.runAction(checkIn, vehicle);

  phone.killApp();
  phone.disk.moveDocumentsDirectory();
  await phone.openApp();
  await phone.setOnline(true);

  await expectReceivedWithPhotos(fleet, shift);
});

test('a kill at any point of a submit or its upload yields exactly one incident', async ({
  phone,
  fleet,
  vehicle,
}) => {
  let wasKilled = true;
  let killPoint = 0;
  while (wasKilled) {
    killPoint += 1;
    const incident = await phone.runAction(prepareIncident, vehicle);
    phone.scheduleKill(killPoint);
    const [submit] = await Promise.allSettled([
      phone.runAction(submitIncident, incident.draft),
    ]);
    wasKilled = !phone.isAppRunning();
    await phone.restartApp();

    // Only a driver who did not see "saved" submits the draft again.
    const restoredDraft = selectIncidentDraft(phone.getState());
    if (restoredDraft) {
      expect(submit.status, `kill point ${killPoint}`).toBe('rejected');
      await phone.runAction(submitIncident, restoredDraft);
    }
    await expectReceivedWithPhotos(fleet, incident);
    expect(phone.disk.listOutboxKeys()).toEqual([]);
  }

  const events = await fleet.listEvents();
  expect(killPoint).toBeGreaterThan(20);
  expect(
    events.filter(({ type }) => type === 'incident.reported'),
  ).toHaveLength(killPoint);
});

test('a draft keeps its photos across a kill', async ({ phone, vehicle }) => {
  const { photos } = await phone.runAction(prepareIncident, vehicle);
  await phone.restartApp();
  expect(selectIncidentPhotos(phone.getState())).toEqual(photos);
});

test('a restored draft omits a photo whose file is gone', async ({
  phone,
  driver,
  vehicle,
}) => {
  const { photos } = await phone.runAction(prepareIncident, vehicle);
  await phone.disk.devices.files.deleteFile(
    getPhotoPath(driver.id, photos[0]!.id),
  );
  await phone.restartApp();
  expect(selectIncidentPhotos(phone.getState())).toEqual([photos[1]]);
});

test('a sent shift is still active after an offline restart', async ({
  phone,
  vehicle,
}) => {
  phone.network.injectFault(dropRequest, {
    route: '/me/bootstrap',
    count: Infinity,
  });
  const shift = await phone.runAction(checkIn, vehicle);
  await phone.setOnline(false);
  await phone.restartApp();
  expect(phone.getOutboxItems()).toEqual([]);
  expect(selectActiveShift(phone.getState())?.id).toBe(shift.id);
});

test('a shift keeps its capture time when it is sent hours later', async ({
  offlinePhone: phone,
  fleet,
  time,
  vehicle,
  onTestFinished,
}) => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  onTestFinished(() => {
    vi.unstubAllEnvs();
  });
  const shift = await phone.runAction(checkIn, vehicle);

  phone.killApp();
  await time.advanceBy(8.5 * HOUR_MS);
  await phone.setOnline(true);
  await phone.openApp();

  const record = await fleet.getRecord('shifts', shift.id);
  const capturedAt = new Date('2026-03-02T05:30+01:00').toISOString();
  const receivedAt = new Date('2026-03-02T14:00+01:00').toISOString();
  expect(formatStampLines(shift.photos[0]!)).toEqual([
    '2026-03-02 05:30:00 UTC+01:00',
  ]);
  expect(record).toMatchObject({ startedAt: capturedAt, receivedAt });
  expect(record.photos[0]).toMatchObject({ takenAt: capturedAt, receivedAt });
});
