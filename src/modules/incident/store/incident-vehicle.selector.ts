import { createSelector } from '@reduxjs/toolkit';
import { selectActiveShift } from '../../shift/store/active-shift.selector';
import type { SyncState } from '../../sync/store/sync-store.interface';
import {
  selectAssignedVehicles,
  selectVehicleById,
  selectVehicles,
} from '../../vehicle/store/vehicle.selector';
import type { IncidentDraft } from './incident-draft.slice';

/** The assigned vehicles and the shift's vehicle, which dispatch may have unassigned meanwhile. */
export const selectReportableVehicles = createSelector(
  [selectVehicles, selectAssignedVehicles, selectActiveShift],
  (vehicles, assignedVehicles, shift) =>
    vehicles.filter(
      vehicle =>
        vehicle.id === shift?.vehicleId || assignedVehicles.includes(vehicle),
    ),
);

export function selectPreselectedVehicle(
  state: SyncState,
  requestedVehicleId?: string,
): IncidentDraft['vehicle'] | null {
  const requestedVehicle = selectVehicleById(state, requestedVehicleId);
  if (requestedVehicle) {
    return { id: requestedVehicle.id, plate: requestedVehicle.plate };
  }
  const shift = selectActiveShift(state);
  return shift && { id: shift.vehicleId, plate: shift.plate };
}
