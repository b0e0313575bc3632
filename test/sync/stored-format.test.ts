import { readFile } from 'node:fs/promises';
import { bootstrapSchema } from '@vanround/contract';
import { describe, expect } from 'vitest';
import { STORE_VERSION } from '../../src/core/storage/store-format';
import { selectIncidentPhotos } from '../../src/modules/incident/store/incident-draft.slice';
import { selectDraftProofs } from '../../src/modules/job/store/proof.selector';
import {
  selectCheckInPhotos,
  selectCheckOutDraft,
} from '../../src/modules/shift/store/shift-drafts.slice';
import { selectPushSettings } from '../../src/modules/sync/store/push-settings.slice';
import { selectSnapshot } from '../../src/modules/sync/store/snapshot.slice';
import { selectConflictNotices } from '../../src/modules/sync/store/sync-history.slice';
import { signInDriver, type TestFleet } from '../server';
import { TEST_POSITION } from './fakes/phone-hardware';
import { START_TIME_MS, type VirtualTime } from './fakes/virtual-time';
import {
  createFixtureRecords,
  getFixturePath,
  type StoreFixture,
} from './fixtures/store-fixture';
import { listRecords, test } from './support/fixtures';
import type { SyncServer } from './support/sync-server';
import { createTestPhone } from './support/test-phone';

const VERSIONS = Array.from({ length: STORE_VERSION }, (_, index) => index + 1);

/** Opens the app offline, on the disk that a release with the store version `version` left behind. */
async function openFixture(
  version: number,
  server: SyncServer,
  fleet: TestFleet,
  time: VirtualTime,
) {
  const records = await createFixtureRecords(fleet);
  const { accessToken, refreshToken } = await signInDriver(
    server.url,
    records.driver,
  );
  const serverValues: Record<string, string> = {
    ...records.ids,
    accessToken,
    refreshToken,
  };
  const text = await readFile(getFixturePath(version), 'utf8');
  const fixture: StoreFixture = JSON.parse(
    text.replace(/<(\w+)>/g, (match, name) => serverValues[name] ?? match),
  );

  const phone = createTestPhone(time, server.url);
  phone.disk.values = new Map(Object.entries(fixture.values));
  phone.disk.secrets = new Map(Object.entries(fixture.secrets));
  for (const [path, base64Content] of Object.entries(fixture.files)) {
    await phone.disk.devices.files.writeFile(path, base64Content);
  }
  await phone.setOnline(false);
  await phone.openApp();
  return { phone, ...records };
}

describe.each(VERSIONS)('a store of version %i', version => {
  test('opens with its session, snapshot, drafts and settings', async ({
    server,
    fleet,
    time,
  }) => {
    const { phone, driver, job } = await openFixture(
      version,
      server,
      fleet,
      time,
    );
    const state = phone.getState();

    expect(bootstrapSchema.parse(selectSnapshot(state)).driver.id).toBe(
      driver.id,
    );
    expect(selectCheckInPhotos(state)).toMatchObject([{ angle: 'front' }]);
    expect(selectCheckOutDraft(state)).toMatchObject({
      mileageText: '50.200',
      notes: 'Unfinished note',
    });
    expect(selectIncidentPhotos(state)).toHaveLength(1);
    expect(selectDraftProofs(state, job.stops[2]!.id)).toHaveLength(3);
    expect(selectPushSettings(state).notifications.tip).toBe(false);
    expect(selectConflictNotices(state)).toMatchObject([
      { code: 'job_cancelled' },
    ]);
  });

  test('drains every kind of write', async ({ server, fleet, time }) => {
    const { phone, driver, job, vehicle } = await openFixture(
      version,
      server,
      fleet,
      time,
    );

    await phone.setOnline(true);

    const recordedAt = new Date(START_TIME_MS).toISOString();
    expect(phone.disk.listOutboxKeys()).toEqual([]);
    expect(await listRecords(fleet, 'shifts')).toMatchObject([
      {
        startedAt: recordedAt,
        endMileageKm: 50_120,
        notes: 'Tank half full',
        pendingPhotoIds: [],
      },
    ]);
    expect(await listRecords(fleet, 'incidents')).toMatchObject([
      { ...TEST_POSITION, type: 'collision', pendingPhotoIds: [] },
    ]);
    expect(await fleet.getRecord('jobs', job.id)).toMatchObject({
      status: 'in_progress',
      stops: [
        { status: 'delivered', proofs: { length: 3 } },
        { failReason: 'no_access' },
        { status: 'arrived' },
      ],
    });
    expect(await fleet.listEventTypes(job.stops[0]!.id)).toContain(
      'stop.photo_received',
    );
    expect(await fleet.getRecord('vehicles', vehicle.id)).toMatchObject({
      mileageKm: 50_130,
    });
    expect(await listRecords(fleet, 'tips')).toMatchObject([
      { acknowledgedAt: recordedAt },
    ]);
    expect(await fleet.getRecord('drivers', driver.id)).toMatchObject({
      deletionRequestedAt: recordedAt,
    });
  });
});
