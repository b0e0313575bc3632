import type { CheckOutRequest } from '@vanround/contract';
import type { CloseShiftRequest } from '@vanround/contract/dispatch';
import type { DriverScope, FleetScope } from '../context';
import { loadOne } from '../database/record-loader';
import {
  runRefusableWrite,
  runWrite,
  type Transaction,
} from '../event/write-transaction';
import { recordReading } from '../mileage/mileage.service';
import { queuePush } from '../push/push.service';
import { ProblemError } from '../shared/problem-error';
import { getEffectiveTime, isSuperseded } from '../shared/time.util';
import { lockVehicle } from '../vehicle/vehicle.repository';
import { lockFleetShifts } from './shift-lock.repository';
import { updateReviewReasons } from './shift-review.service';
import { getShiftRow, loadShifts, updateShift } from './shift.repository';
import type { ShiftRow } from './shift.table';

async function closeShift(
  transaction: Transaction,
  shift: ShiftRow,
  changes: Partial<ShiftRow> & { endedAt: string },
): Promise<ShiftRow> {
  // Once dispatch has released the vehicle, a check-out cannot hold it longer.
  const endAt = getEffectiveTime(
    changes.endedAt,
    shift.forceClosedAt ?? transaction.now,
  );
  const closedShift = await updateShift(transaction.db, shift.id, {
    ...changes,
    state: 'closed',
    effectiveEndAt:
      endAt > shift.effectiveStartAt ? endAt : shift.effectiveStartAt,
  });
  transaction.emitEvent('shift.ended', shift.id);
  return updateReviewReasons(transaction, closedShift);
}

async function recordEndMileage(
  transaction: Transaction<DriverScope>,
  shift: ShiftRow,
  { km, recordedAt }: { km: number; recordedAt: string },
) {
  const vehicle = await lockVehicle(transaction, shift.vehicleId);
  await recordReading(transaction, vehicle, {
    km,
    recordedAt,
    source: 'check_out',
    shiftId: shift.id,
    // A start mileage above the vehicle's was refused or has been corrected.
    startKm: Math.min(shift.startMileageKm ?? 0, vehicle.mileageKm),
  });
}

/** Of two check-outs for one shift, the one with the later timestamp wins. */
export function checkOut(
  scope: DriverScope,
  id: string,
  request: CheckOutRequest,
) {
  return runRefusableWrite(scope, async transaction => {
    await lockFleetShifts(transaction);
    const shift = await getShiftRow(transaction, id);
    if (shift.appliedChangeIds.includes(request.changeId)) {
      return { record: shift, refusal: null };
    }
    if (
      isSuperseded(
        { deviceTime: request.endedAt, receivedAt: transaction.now },
        { deviceTime: shift.endedAt, receivedAt: shift.checkOutReceivedAt },
      )
    ) {
      return { record: shift, refusal: 'change_superseded' };
    }

    const { changeId, endedAt, endMileageKm, notes } = request;
    const record = await closeShift(transaction, shift, {
      endedAt,
      endMileageKm: endMileageKm ?? shift.endMileageKm,
      notes: notes || shift.notes,
      checkOutReceivedAt: transaction.now,
      appliedChangeIds: [...shift.appliedChangeIds, changeId],
    });
    if (typeof endMileageKm === 'number') {
      await recordEndMileage(transaction, shift, {
        km: endMileageKm,
        recordedAt: endedAt,
      });
    }
    return { record, refusal: null };
  });
}

/** Closes a forgotten shift. The driver's check-out is still accepted afterwards. */
export function forceCloseShift(
  scope: FleetScope,
  id: string,
  request: CloseShiftRequest,
) {
  return runWrite(scope, async transaction => {
    const { now } = transaction;
    await lockFleetShifts(transaction);
    const shift = await getShiftRow(transaction, id);
    if (shift.state === 'active') {
      const endedAt = getEffectiveTime(request.endedAt ?? now, now);
      if (request.endedAt && endedAt < shift.effectiveStartAt) {
        throw new ProblemError('malformed_request', {
          detail: `endedAt: Must not precede the start, ${shift.effectiveStartAt}`,
        });
      }
      await closeShift(transaction, shift, { endedAt, forceClosedAt: endedAt });
      await queuePush(transaction, shift.driverId, {
        type: 'shift',
        shiftId: id,
      });
    }
    return loadOne(transaction, loadShifts, id);
  });
}
