import { findShiftRefusal, type ShiftRefusal } from '@vanround/contract';
import type { ShiftRow } from './shift.table';

function overlaps(shift: ShiftRow, other: ShiftRow): boolean {
  if (other.effectiveEndAt <= shift.effectiveStartAt) {
    return false;
  }
  if (other.effectiveStartAt <= shift.effectiveStartAt) {
    return true;
  }
  // A check-in that arrives after a later shift has ended is usually followed
  // by its own check-out, which decides.
  if (shift.state === 'active') {
    return other.state === 'active';
  }
  return other.effectiveStartAt < shift.effectiveEndAt;
}

/** Of two overlapping shifts only one is flagged: the one without precedence. */
function hasPrecedence(other: ShiftRow, shift: ShiftRow): boolean {
  const arrivedFirst = other.receivedAt <= shift.receivedAt;
  if (other.reviewReason) {
    // A flagged shift holds no vehicle, but is still active for its author.
    return other.driverId === shift.driverId && arrivedFirst;
  }
  // By resolving a shift, dispatch accepted its overlap with the earlier ones.
  return other.resolvedAt === null || arrivedFirst;
}

/** Judges `shift` by its own times against the shifts of its driver and vehicle. */
export function findReviewReason(
  shift: ShiftRow,
  relatedShifts: ShiftRow[],
): ShiftRefusal | null {
  const conflicts = relatedShifts.filter(
    other =>
      other.id !== shift.id &&
      overlaps(shift, other) &&
      hasPrecedence(other, shift),
  );
  return findShiftRefusal({
    driverHasOpenShift: conflicts.some(
      other => other.driverId === shift.driverId,
    ),
    isVehicleAssigned: shift.wasVehicleAssigned,
    isVehicleOutOfService: shift.wasVehicleOutOfService,
    isVehicleInUseByAnotherDriver: conflicts.some(
      other =>
        other.vehicleId === shift.vehicleId &&
        other.driverId !== shift.driverId,
    ),
  });
}
