import { expect } from 'vitest';
import { selectUnsentCount } from '../../src/modules/sync/store/outbox.slice';
import { selectConflictNotices } from '../../src/modules/sync/store/sync-history.slice';
import { selectIsOffline } from '../../src/modules/sync/store/sync-status.slice';
import { submitMileage } from '../../src/modules/vehicle/services/mileage.service';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../server';
import {
  damageUpload,
  dropRequest,
  dropResponse,
  respondWithHtml,
  respondWithProblem,
  stallRequest,
  type NetworkFault,
} from './fakes/network-faults';
import { checkIn, reportIncident } from './support/driver-actions';
import { expectReceivedWithPhotos, test } from './support/fixtures';
import type { TestPhone } from './support/test-phone';

test('during an hour-long outage the waits grow from 5 s to 10 min, and the record is then sent', async ({
  phone,
  fleet,
  vehicle,
  time,
}) => {
  phone.network.injectFault(dropRequest, { count: Infinity });
  const incident = await phone.runAction(reportIncident, vehicle);
  await time.advanceBy(HOUR_MS);

  const timesMs = phone.network
    .listRequests('/incidents')
    .map(request => request.sentAtMs);
  const waitSeconds = timesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - timesMs[index]!) / 1000);
  expect(waitSeconds).toEqual([
    5, 10, 20, 40, 80, 160, 320, 600, 600, 600, 600,
  ]);

  phone.network.clearFaults();
  await time.advanceBy(MINUTE_MS);
  await expectReceivedWithPhotos(fleet, incident);
});

test.for<[string, (phone: TestPhone) => Promise<void>]>([
  ['a new signal', phone => phone.setOnline(true)],
  ['the foreground', phone => phone.openApp()],
  [
    '"Send now"',
    phone => phone.runAction(({ outbox }) => outbox.drainOutbox()),
  ],
])('%s retries at once', async ([, triggerSync], { phone, fleet, vehicle }) => {
  phone.network.injectFault(dropRequest, { route: '/incidents' });
  const incident = await phone.runAction(reportIncident, vehicle);
  expect(phone.getOutboxItems()).toHaveLength(3);
  await triggerSync(phone);
  await expectReceivedWithPhotos(fleet, incident);
});

test('a check-in whose response was lost is repeated without a conflict', async ({
  phone,
  fleet,
  vehicle,
  time,
}) => {
  phone.network.injectFault(dropResponse, { route: 'POST /shifts' });
  const shift = await phone.runAction(checkIn, vehicle);
  await time.advanceBy(5_000);

  expect(phone.network.listRequests('POST /shifts')).toHaveLength(2);
  expect(selectConflictNotices(phone.getState())).toEqual([]);
  expect(await fleet.listEventTypes(shift.id)).toEqual([
    'shift.started',
    'shift.photos_complete',
  ]);
});

test.for([200, 302, 401])(
  'a Wi-Fi login page with status %i sends nothing and signs nobody out',
  async (status, { phone, vehicle, time }) => {
    phone.network.injectFault(dropRequest, { route: '/photos' });
    await phone.runAction(reportIncident, vehicle, { photoCount: 1 });
    phone.network.injectFault(respondWithHtml(status), { count: Infinity });
    await phone.runAction(submitMileage, vehicle.id, 50_120);

    await time.advanceBy(5 * MINUTE_MS);

    const failure = { status: 'queued', lastError: 'foreign_response' };
    expect(phone.getPhase().name).toBe('signed_in');
    expect(phone.getOutboxItems()).toMatchObject([
      { lane: 'photo', ...failure },
      { lane: 'record', ...failure },
    ]);
  },
);

test('syncs while NetInfo wrongly reports no link', async ({
  phone,
  fleet,
  vehicle,
}) => {
  phone.reportConnectivity(false);
  await expectReceivedWithPhotos(
    fleet,
    await phone.runAction(reportIncident, vehicle),
  );
  expect(selectIsOffline(phone.getState())).toBe(false);
});

test('shows unsent work while NetInfo wrongly reports a link', async ({
  phone,
  vehicle,
}) => {
  phone.network.isOnline = false;
  await phone.runAction(reportIncident, vehicle);
  expect(selectUnsentCount(phone.getState())).toBe(3);
  expect(selectIsOffline(phone.getState())).toBe(true);
});

test('six photos complete at 20 kB/s, although each outlasts the stall timeout', async ({
  phone,
  fleet,
  vehicle,
  time,
}) => {
  phone.network.bytesPerSecond = 20_000;
  const shift = await phone.runAction(checkIn, vehicle, {
    photoBytes: 800_000,
  });
  await time.advanceBy(5 * MINUTE_MS);

  await expectReceivedWithPhotos(fleet, shift);
  expect(phone.network.listRequests('/photos')).toHaveLength(6);
});

test.for(['/incidents', '/photos'])(
  'a silent socket on %s times out and is retried',
  async (route, { phone, fleet, vehicle, time }) => {
    phone.network.injectFault(stallRequest, { route });
    const incident = await phone.runAction(reportIncident, vehicle);

    await time.advanceBy(30_000);
    expect(phone.getOutboxItems()[0]).toMatchObject({ lastError: 'timeout' });

    await time.advanceBy(5_000);
    await expectReceivedWithPhotos(fleet, incident);
  },
);

test.for<[string, NetworkFault]>([
  ['a 408 from a proxy', respondWithHtml(408)],
  ['a 429', respondWithProblem('too_many_attempts')],
  ['a 500', respondWithProblem('internal_error')],
  ['a 502 from a proxy', respondWithHtml(502)],
  ['damage in transit', damageUpload],
])(
  'an upload is retried after %s',
  async ([, fault], { phone, fleet, vehicle, time }) => {
    phone.network.injectFault(fault, { route: '/photos' });
    const incident = await phone.runAction(reportIncident, vehicle);
    expect(phone.getOutboxItems()).toMatchObject([
      { status: 'queued', attempts: 1 },
    ]);
    await time.advanceBy(5_000);
    await expectReceivedWithPhotos(fleet, incident);
  },
);

test('a clock that is set back does not postpone a retry', async ({
  phone,
  fleet,
  vehicle,
  time,
}) => {
  phone.network.injectFault(dropRequest, { route: '/incidents' });
  const incident = await phone.runAction(reportIncident, vehicle);
  phone.sensors.clockOffsetMs = -DAY_MS;
  await time.advanceBy(5_000);
  await expectReceivedWithPhotos(fleet, incident);
});
