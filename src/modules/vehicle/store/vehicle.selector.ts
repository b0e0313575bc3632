import { createSelector } from '@reduxjs/toolkit';
import { createUnsentWritesSelector } from '../../sync/store/outbox.selector';
import { selectSnapshot } from '../../sync/store/snapshot.slice';
import type { SyncState } from '../../sync/store/sync-store.interface';
import { getWriteReading } from '../../sync/utils/write.util';

export const selectUnsentReadings = createSelector(
  createUnsentWritesSelector('checkIn', 'checkOut', 'mileage'),
  writes => writes.flatMap(write => getWriteReading(write) ?? []),
);

/** Every vehicle in the snapshot, with its mileage raised by the unsent readings. */
export const selectVehicles = createSelector(
  [(state: SyncState) => selectSnapshot(state).vehicles, selectUnsentReadings],
  (vehicles, readings) =>
    vehicles.map(vehicle => {
      const unsentKm = readings
        .filter(reading => reading.vehicleId === vehicle.id)
        .map(reading => reading.km);
      return {
        ...vehicle,
        mileageKm: Math.max(vehicle.mileageKm, ...unsentKm),
      };
    }),
);

export const selectAssignedVehicles = createSelector(
  [selectVehicles, (state: SyncState) => selectSnapshot(state).assignments],
  (vehicles, assignments) =>
    vehicles.filter(vehicle =>
      assignments.some(({ vehicleId }) => vehicleId === vehicle.id),
    ),
);

export function selectVehicleById(
  state: SyncState,
  vehicleId: string | undefined,
) {
  return selectVehicles(state).find(vehicle => vehicle.id === vehicleId);
}
