import type { FleetScope } from '../context';
import { loadOne } from '../database/record-loader';
import { runWrite, type Transaction } from '../event/write-transaction';
import { queuePush } from '../push/push.service';
import { findReviewReason } from './shift-conflict.rule';
import { lockFleetShifts } from './shift-lock.repository';
import {
  getShiftRow,
  listRelatedShifts,
  loadShifts,
  updateShift,
} from './shift.repository';
import type { ShiftRow } from './shift.table';

async function saveReviewChange(
  transaction: Transaction,
  shiftId: string,
  changes: Partial<ShiftRow>,
): Promise<ShiftRow> {
  const shift = await updateShift(transaction.db, shiftId, changes);
  transaction.emitEvent(
    shift.reviewReason ? 'shift.review_required' : 'shift.review_cleared',
    shiftId,
  );
  await queuePush(transaction, shift.driverId, { type: 'shift', shiftId });
  return shift;
}

async function updateReviewReason(
  transaction: Transaction,
  shift: ShiftRow,
): Promise<ShiftRow> {
  if (shift.resolvedAt) {
    return shift;
  }
  const reviewReason = findReviewReason(
    shift,
    await listRelatedShifts(transaction.db, shift),
  );
  return reviewReason === shift.reviewReason
    ? shift
    : saveReviewChange(transaction, shift.id, { reviewReason });
}

/**
 * Judges `closedShift` again now that its end is known, then every flagged shift
 * that it may have conflicted with, earliest first. Returns the closed shift.
 */
export async function updateReviewReasons(
  transaction: Transaction,
  closedShift: ShiftRow,
): Promise<ShiftRow> {
  const judgedShift = await updateReviewReason(transaction, closedShift);
  for (const other of await listRelatedShifts(transaction.db, closedShift)) {
    if (other.reviewReason && other.id !== closedShift.id) {
      await updateReviewReason(transaction, other);
    }
  }
  return judgedShift;
}

/** Dispatch accepts a flagged shift. If it is active, it then holds its vehicle. */
export function resolveShift(scope: FleetScope, id: string) {
  return runWrite(scope, async transaction => {
    await lockFleetShifts(transaction);
    const { reviewReason } = await getShiftRow(transaction, id);
    if (reviewReason) {
      await saveReviewChange(transaction, id, {
        reviewReason: null,
        resolvedReason: reviewReason,
        resolvedAt: transaction.now,
      });
    }
    return loadOne(transaction, loadShifts, id);
  });
}
