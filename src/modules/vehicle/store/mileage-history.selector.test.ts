import type { MileageReading } from '@vanround/contract';
import { expect, test } from 'vitest';
import { buildSyncState } from '../../../../test/app/record-builders';
import { selectMileageHistory } from './mileage-history.selector';

const SERVER_READING: MileageReading = {
  id: 'reading-1',
  vehicleId: 'van-1',
  driverId: null,
  km: 50_000,
  source: 'manual',
  recordedAt: '2027-01-08T06:00:00Z',
};

function selectHistoryWithUnsent(body: object) {
  const state = buildSyncState({ mileageReadings: [SERVER_READING] }, [
    { kind: 'mileage', body },
  ]);
  return selectMileageHistory(state, 'van-1');
}

test('lists a newer unsent reading first', () => {
  const body = {
    ...SERVER_READING,
    id: 'reading-2',
    km: 50_120,
    recordedAt: '2027-01-08T12:00:00+01:00',
  };
  expect(selectHistoryWithUnsent(body)).toMatchObject([
    { km: 50_120, isUnsent: true },
    SERVER_READING,
  ]);
});

test('lists a reading once after a lost response', () => {
  expect(selectHistoryWithUnsent(SERVER_READING)).toEqual([SERVER_READING]);
});

test("omits another vehicle's reading", () => {
  expect(
    selectHistoryWithUnsent({
      ...SERVER_READING,
      id: 'reading-2',
      vehicleId: 'van-2',
    }),
  ).toEqual([SERVER_READING]);
});
