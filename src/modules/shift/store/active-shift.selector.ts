import { createSelector } from '@reduxjs/toolkit';
import type { CheckInRequest, ShiftRefusal } from '@vanround/contract';
import { createUnsentWritesSelector } from '../../sync/store/outbox.selector';
import { selectSnapshot } from '../../sync/store/snapshot.slice';

export interface ActiveShift extends CheckInRequest {
  plate: string;
  reviewReason: ShiftRefusal | null;
}

/** The latest shift, on the server or in the outbox, that has no check-out. */
export const selectActiveShift = createSelector(
  [
    selectSnapshot,
    createUnsentWritesSelector('checkIn'),
    createUnsentWritesSelector('checkOut'),
  ],
  ({ openShift, vehicles }, checkIns, checkOuts): ActiveShift | null => {
    const shifts: ActiveShift[] = checkIns.map(({ body, label }) => ({
      ...body,
      plate: label,
      reviewReason: null,
    }));
    if (openShift) {
      shifts.unshift({
        ...openShift,
        plate:
          vehicles.find(({ id }) => id === openShift.vehicleId)?.plate ?? '',
      });
    }
    const closedShiftIds = new Set(checkOuts.map(checkOut => checkOut.shiftId));
    return shifts.filter(shift => !closedShiftIds.has(shift.id)).at(-1) ?? null;
  },
);
