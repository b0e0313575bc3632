import { expect, test } from 'vitest';
import type { DriverWrite } from '../interfaces/driver-write.interface';
import { createOutboxItem } from './write-order.util';

/** Only the fields that decide the order. */
const WRITES = {
  checkIn: {
    kind: 'checkIn',
    body: { vehicleId: 'van', startMileageKm: 1, photoIds: ['checkInPhoto'] },
  },
  checkInPhoto: { kind: 'photo', body: { ownerType: 'shift_check_in' } },
  checkOut: { kind: 'checkOut', vehicleId: 'van', body: { endMileageKm: 2 } },
  incident: { kind: 'incident', body: { photoIds: ['incidentPhoto'] } },
  incidentPhoto: { kind: 'photo', body: { ownerType: 'incident' } },
  jobChange: { kind: 'jobChange', jobId: 'job', body: {} },
  otherJobChange: { kind: 'jobChange', jobId: 'otherJob', body: {} },
  arrival: { kind: 'stopChange', jobId: 'job', stopId: 'stop', body: {} },
  delivery: {
    kind: 'stopChange',
    jobId: 'job',
    stopId: 'stop',
    body: { proofs: [{ kind: 'photo', photoId: 'proofPhoto' }] },
  },
  otherArrival: {
    kind: 'stopChange',
    jobId: 'job',
    stopId: 'otherStop',
    body: {},
  },
  proofPhoto: { kind: 'photo', body: { ownerType: 'proof' } },
  mileage: { kind: 'mileage', body: { vehicleId: 'van', km: 3 } },
  otherMileage: { kind: 'mileage', body: { vehicleId: 'otherVan', km: 3 } },
};
type WriteName = keyof typeof WRITES;

function createItem(
  name: WriteName,
  earlierName?: WriteName,
): ReturnType<typeof createOutboxItem> {
  const write = { ...WRITES[name], body: { ...WRITES[name].body, id: name } };
  return createOutboxItem(
    write as DriverWrite,
    1,
    earlierName ? [createItem(earlierName)] : [],
  );
}

test.each<[WriteName, WriteName]>([
  ['checkOut', 'checkIn'],
  ['checkIn', 'checkOut'],
  ['checkInPhoto', 'checkIn'],
  ['incidentPhoto', 'incident'],
  ['proofPhoto', 'delivery'],
  ['arrival', 'jobChange'],
  ['delivery', 'arrival'],
  ['jobChange', 'delivery'],
  ['mileage', 'checkOut'],
])('%s depends on an earlier %s', (name, earlierName) => {
  expect(createItem(name, earlierName).dependsOn).toEqual([earlierName]);
});

test.each<[WriteName, WriteName]>([
  ['incident', 'checkIn'],
  ['checkOut', 'checkInPhoto'],
  ['incidentPhoto', 'checkIn'],
  ['otherArrival', 'delivery'],
  ['otherJobChange', 'jobChange'],
  ['jobChange', 'proofPhoto'],
  ['otherMileage', 'mileage'],
])('%s does not depend on an earlier %s', (name, earlierName) => {
  expect(createItem(name, earlierName).dependsOn).toEqual([]);
});

test('only an incident and its photos have a raised priority', () => {
  const names = Object.keys(WRITES) as WriteName[];
  expect(names.filter(name => createItem(name).priority > 0)).toEqual([
    'incident',
    'incidentPhoto',
  ]);
});
