import { expect } from 'vitest';
import { MINUTE_MS } from '../server';
import { TEST_POSITION } from './fakes/phone-hardware';
import type { VirtualTime } from './fakes/virtual-time';
import { reportIncident } from './support/driver-actions';
import { expectReceivedWithPhotos, test } from './support/fixtures';
import type { TestPhone } from './support/test-phone';

const NO_LOCATION = { locationStatus: 'unavailable', lat: null, lng: null };

test('an incident waits for a fix that takes 9 s, even after "Send now"', async ({
  phone,
  fleet,
  vehicle,
  time,
}) => {
  phone.sensors.gpsDelayMs = 9_000;
  const { id } = await phone.runAction(reportIncident, vehicle);
  await phone.runAction(({ outbox }) => outbox.drainOutbox());
  await time.advanceBy(9_000);
  expect(await fleet.getRecord('incidents', id)).toMatchObject({
    locationStatus: 'captured',
    ...TEST_POSITION,
  });
});

test('a fix that was taken offline survives a restart', async ({
  offlinePhone: phone,
  fleet,
  vehicle,
}) => {
  const { id } = await phone.runAction(reportIncident, vehicle);
  await phone.restartApp();
  await phone.setOnline(true);
  expect(await fleet.getRecord('incidents', id)).toMatchObject(TEST_POSITION);
});

test('an incident is sent without a location if the permission is denied', async ({
  phone,
  fleet,
  vehicle,
}) => {
  phone.sensors.isLocationPermitted = false;
  const { id } = await phone.runAction(reportIncident, vehicle);
  expect(await fleet.getRecord('incidents', id)).toMatchObject(NO_LOCATION);
});

test.for<[string, (phone: TestPhone, time: VirtualTime) => Promise<void>]>([
  ['after 10 s', (_phone, time) => time.advanceBy(10_000)],
  ['after a restart during the wait', phone => phone.restartApp()],
  [
    'by the background task if the timers froze during the wait',
    async (phone, time) => {
      await phone.moveToBackground();
      await time.advanceBy(15 * MINUTE_MS);
      await phone.runBackgroundTask();
    },
  ],
])(
  'if the GPS never answers, the incident is sent without a location %s',
  async ([, endWait], { phone, fleet, vehicle, time }) => {
    phone.sensors.gpsDelayMs = null;
    const incident = await phone.runAction(reportIncident, vehicle);
    // A second fix would succeed, but the phone may have moved by then.
    phone.sensors.gpsDelayMs = 0;

    await endWait(phone, time);

    expect(await expectReceivedWithPhotos(fleet, incident)).toMatchObject(
      NO_LOCATION,
    );
  },
);
