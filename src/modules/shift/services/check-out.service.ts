import { v4 as createUuid } from 'uuid';
import { getLocalTimestamp } from '../../../core/utils/timestamp.util';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import type { ActiveShift } from '../store/active-shift.selector';

export function submitCheckOut(
  { devices, outbox }: DriverContext,
  shift: ActiveShift,
  { endMileageKm, notes }: { endMileageKm: number | null; notes: string },
): Promise<void> {
  const body = {
    changeId: createUuid(),
    endedAt: getLocalTimestamp(devices.clock),
    endMileageKm,
    notes: notes.trim() || undefined,
  };
  return outbox.enqueueWrites([
    {
      kind: 'checkOut',
      label: shift.plate,
      shiftId: shift.id,
      vehicleId: shift.vehicleId,
      body,
    },
  ]);
}
