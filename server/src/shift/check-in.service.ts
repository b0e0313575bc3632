import type { CheckInRequest } from '@vanround/contract';
import type { DriverScope } from '../context';
import {
  runRefusableWrite,
  type Transaction,
} from '../event/write-transaction';
import { recordReading } from '../mileage/mileage.service';
import { getEffectiveTime, toTimestamp } from '../shared/time.util';
import { lockVehicle } from '../vehicle/vehicle.repository';
import { findReviewReason } from './shift-conflict.rule';
import { lockDriverShifts } from './shift-lock.repository';
import {
  getShiftRow,
  insertShift,
  listRelatedShifts,
} from './shift.repository';
import { OPEN_END, type ShiftRow } from './shift.table';

function createShiftRow(
  { fleetId, driverId, now }: Transaction<DriverScope>,
  request: CheckInRequest,
  vehicle: { isAssignedToCaller: boolean; isOutOfService: boolean },
): ShiftRow {
  return {
    id: request.id,
    fleetId,
    driverId,
    vehicleId: request.vehicleId,
    photoIds: request.photoIds,
    pendingPhotoIds: request.photoIds,
    state: 'active',
    startedAt: toTimestamp(request.startedAt),
    endedAt: null,
    effectiveStartAt: getEffectiveTime(request.startedAt, now),
    effectiveEndAt: OPEN_END,
    startMileageKm: request.startMileageKm ?? null,
    endMileageKm: null,
    notes: null,
    receivedAt: now,
    wasVehicleAssigned: vehicle.isAssignedToCaller,
    wasVehicleOutOfService: vehicle.isOutOfService,
    reviewReason: null,
    resolvedReason: null,
    resolvedAt: null,
    forceClosedAt: null,
    checkOutReceivedAt: null,
    appliedChangeIds: [],
  };
}

/** Stores the shift even when it is refused, with a `reviewReason` for dispatch. */
export function checkIn(scope: DriverScope, request: CheckInRequest) {
  return runRefusableWrite(scope, async transaction => {
    const { db } = transaction;
    await lockDriverShifts(transaction);
    const vehicle = await lockVehicle(transaction, request.vehicleId);
    const shift = createShiftRow(transaction, request, vehicle);
    shift.reviewReason = findReviewReason(
      shift,
      await listRelatedShifts(db, shift),
    );

    if (!(await insertShift(db, shift))) {
      const stored = await getShiftRow(transaction, shift.id);
      return { record: stored, refusal: stored.reviewReason };
    }

    transaction.emitEvent('shift.started', shift.id);
    if (shift.reviewReason) {
      transaction.emitEvent('shift.review_required', shift.id);
    }
    if (shift.startMileageKm !== null) {
      await recordReading(transaction, vehicle, {
        km: shift.startMileageKm,
        recordedAt: shift.startedAt,
        source: 'check_in',
        shiftId: shift.id,
      });
    }
    return { record: shift, refusal: shift.reviewReason };
  });
}
