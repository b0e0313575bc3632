import { createSelector } from '@reduxjs/toolkit';
import { sortNewestFirst } from '../../../core/utils/timestamp.util';
import { selectSnapshot } from '../../sync/store/snapshot.slice';
import type { SyncState } from '../../sync/store/sync-store.interface';
import { appendUnsentRecords } from '../../sync/utils/overlay.util';
import type { WriteReading } from '../../sync/utils/write.util';
import { selectUnsentReadings } from './vehicle.selector';

export interface MileageHistoryEntry extends WriteReading {
  isUnsent?: boolean;
}

/** One vehicle's readings, newest first. */
export const selectMileageHistory = createSelector(
  [
    (state: SyncState) => selectSnapshot(state).mileageReadings,
    selectUnsentReadings,
    (_state: SyncState, vehicleId: string) => vehicleId,
  ],
  (serverReadings, unsentReadings, vehicleId) => {
    const readings = appendUnsentRecords<MileageHistoryEntry>(
      serverReadings,
      unsentReadings.map(reading => ({ ...reading, isUnsent: true })),
    );
    return sortNewestFirst(
      readings.filter(reading => reading.vehicleId === vehicleId),
      reading => reading.recordedAt,
    );
  },
);
