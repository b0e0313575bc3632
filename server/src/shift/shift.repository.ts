import type { DispatchShift, ShiftQuery } from '@vanround/contract/dispatch';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  isNull,
  or,
  sql,
} from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';
import type { Executor } from '../database/database';
import { listPage } from '../database/pagination';
import {
  createRowPlaceholders,
  getOnlyRow,
  matchId,
  matchIdPlaceholders,
  matchOptional,
} from '../database/query.util';
import { selectRecordNames } from '../fleet/record-names.util';
import { attachPhotos } from '../photo/photo.repository';
import { requireFound } from '../shared/problem-error';
import { isClockSuspect } from '../shared/time.util';
import { OPEN_END, shifts, type ShiftRow } from './shift.table';

const prepareInsertShift = (db: Executor) =>
  db
    .insert(shifts)
    .values(createRowPlaceholders(shifts))
    .onConflictDoNothing()
    .prepare('insert_shift');

/** Returns false if a shift with this id exists. */
export async function insertShift(
  db: Executor,
  shift: ShiftRow,
): Promise<boolean> {
  const { rowCount } = await db.getPrepared(prepareInsertShift).execute(shift);
  return rowCount === 1;
}

export function updateShift(
  db: Executor,
  id: string,
  changes: Partial<ShiftRow>,
): Promise<ShiftRow> {
  return db
    .update(shifts)
    .set(changes)
    .where(eq(shifts.id, id))
    .returning()
    .then(getOnlyRow);
}

/** A driver's scope finds only that driver's shifts. */
export async function getShiftRow(
  scope: FleetScope & { driverId?: string },
  id: string,
) {
  const [shift] = await scope.db
    .select()
    .from(shifts)
    .where(
      and(
        matchId(shifts, scope, id),
        matchOptional(shifts.driverId, scope.driverId),
      ),
    );
  return requireFound(shift);
}

const prepareListRelatedShifts = (db: Executor) => {
  const endsAfterStart = gte(
    shifts.effectiveEndAt,
    sql.placeholder('effectiveStartAt'),
  );
  return db
    .select()
    .from(shifts)
    .where(
      and(
        endsAfterStart,
        or(
          eq(shifts.driverId, sql.placeholder('driverId')),
          eq(shifts.vehicleId, sql.placeholder('vehicleId')),
        ),
      ),
    )
    .orderBy(shifts.effectiveStartAt)
    .prepare('list_related_shifts');
};

/** The shifts of the same driver or vehicle that had not ended before `shift` began. */
export function listRelatedShifts(
  db: Executor,
  shift: ShiftRow,
): Promise<ShiftRow[]> {
  return db.getPrepared(prepareListRelatedShifts).execute(shift);
}

export async function findOpenShift({ db, driverId }: DriverScope) {
  const [shift] = await db
    .select()
    .from(shifts)
    .where(
      and(eq(shifts.driverId, driverId), eq(shifts.effectiveEndAt, OPEN_END)),
    )
    .orderBy(desc(shifts.receivedAt), shifts.id)
    .limit(1);
  return shift ?? null;
}

function hasSuspectTimes({
  startedAt,
  endedAt,
  receivedAt,
  checkOutReceivedAt,
}: ShiftRow): boolean {
  const isCheckOutSuspect =
    endedAt !== null &&
    checkOutReceivedAt !== null &&
    (endedAt < startedAt || isClockSuspect(endedAt, checkOutReceivedAt));
  return isCheckOutSuspect || isClockSuspect(startedAt, receivedAt);
}

const prepareLoadShifts = (db: Executor) =>
  db
    .select({ ...getTableColumns(shifts), ...selectRecordNames(db, shifts) })
    .from(shifts)
    .where(matchIdPlaceholders(shifts))
    .prepare('load_shifts');

export async function loadShifts(
  scope: FleetScope,
  ids: string[],
): Promise<DispatchShift[]> {
  const rows = await scope.db
    .getPrepared(prepareLoadShifts)
    .execute({ fleetId: scope.fleetId, ids });
  const records = await attachPhotos(scope, 'shift_check_in', rows);
  return records.map(shift => ({
    clockSuspect: hasSuspectTimes(shift),
    ...shift,
  }));
}

function matchReviewState(needsReview: boolean | undefined) {
  if (needsReview === undefined) {
    return undefined;
  }
  return needsReview
    ? isNotNull(shifts.reviewReason)
    : isNull(shifts.reviewReason);
}

export function listShifts(scope: FleetScope, query: ShiftQuery) {
  return listPage(scope, query, {
    table: shifts,
    timeColumn: shifts.effectiveStartAt,
    filters: [
      matchOptional(shifts.driverId, query.driverId),
      matchOptional(shifts.vehicleId, query.vehicleId),
      matchOptional(shifts.state, query.state),
      matchReviewState(query.needsReview),
    ],
    load: loadShifts,
  });
}
