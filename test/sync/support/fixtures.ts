import type { PhotoFields, Vehicle } from '@vanround/contract';
import type { DispatchIncident } from '@vanround/contract/dispatch';
import { test as baseTest, expect } from 'vitest';
import { requireSuccess, type TestDriver, type TestFleet } from '../../server';
import type { VirtualTime } from '../fakes/virtual-time';
import { hashDownload, startSyncServer, type SyncServer } from './sync-server';
import { createTestPhone, type TestPhone } from './test-phone';

interface Fixtures {
  server: SyncServer;
  time: VirtualTime;
  fleet: TestFleet;
  vehicle: Vehicle;
  /** Both drivers are assigned to `vehicle`. */
  driver: TestDriver;
  secondDriver: TestDriver;
  /** Returns a phone whose app is open and signed in. */
  startPhone(driver: TestDriver): Promise<TestPhone>;
  /** Signed in as `driver`. */
  phone: TestPhone;
  /** The same phone, after it lost its link. */
  offlinePhone: TestPhone;
}

export const test = baseTest.extend<Fixtures>({
  server: [
    async ({}, provide) => {
      const server = await startSyncServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  time: [({ server }, provide) => provide(server.resetTime()), { auto: true }],
  fleet: async ({ server }, provide) => provide(await server.createFleet()),
  vehicle: async ({ fleet }, provide) => provide(await fleet.createVehicle()),
  driver: async ({ fleet, vehicle }, provide) =>
    provide(await fleet.createDriver({ vehicleIds: [vehicle.id] })),
  secondDriver: async ({ fleet, vehicle }, provide) =>
    provide(await fleet.createDriver({ vehicleIds: [vehicle.id] })),
  startPhone: async ({ server, time }, provide) => {
    const phones: TestPhone[] = [];
    await provide(async driver => {
      const phone = createTestPhone(time, server.url);
      phones.push(phone);
      await phone.openApp();
      await phone.signIn(driver);
      return phone;
    });
    phones.forEach(phone => phone.killApp());
  },
  phone: async ({ startPhone, driver }, provide) =>
    provide(await startPhone(driver)),
  offlinePhone: async ({ phone }, provide) => {
    await phone.setOnline(false);
    await provide(phone);
  },
});

interface SubmittedRecord {
  collection: string;
  id: string;
  photos: PhotoFields[];
}

/** Asserts that dispatch can download exactly the submitted photos, and returns its record. */
export async function expectReceivedWithPhotos(
  fleet: TestFleet,
  { collection, id, photos }: SubmittedRecord,
) {
  const record = await fleet.getRecord(collection, id);
  const receivedHashes = await Promise.all(
    (record as DispatchIncident).photos.map(({ url }) => hashDownload(url)),
  );
  expect(receivedHashes.sort()).toEqual(
    photos.map(photo => photo.sha256).sort(),
  );
  return record;
}

export async function listRecords(
  fleet: TestFleet,
  collection: string,
): Promise<any[]> {
  return (
    await requireSuccess(fleet.api.get(`/dispatch/${collection}?limit=200`))
  ).items;
}

export function setDriverStatus(
  fleet: TestFleet,
  { id }: TestDriver,
  status: 'active' | 'disabled',
) {
  return requireSuccess(fleet.api.patch(`/dispatch/drivers/${id}`, { status }));
}
