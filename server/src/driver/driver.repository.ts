import type {
  DispatchDriver,
  DriverQuery,
  PageQuery,
} from '@vanround/contract/dispatch';
import { eq, getTableColumns, isNotNull, isNull, max, sql } from 'drizzle-orm';
import { sessions } from '../auth/session.table';
import type { FleetScope } from '../context';
import { listPage } from '../database/pagination';
import {
  getOnlyRow,
  matchId,
  matchIds,
  matchOptional,
} from '../database/query.util';
import { loadInOrder } from '../database/record-loader';
import { listDevices } from '../device/device.service';
import { groupBy } from '../shared/collection.util';
import { ProblemError, requireFound } from '../shared/problem-error';
import { assignments } from '../vehicle/vehicle.table';
import { drivers, type DriverRow } from './driver.table';

function selectDriver(scope: FleetScope, id: string) {
  return scope.db
    .select()
    .from(drivers)
    .where(matchId(drivers, scope, id));
}

export async function getDriverRow(scope: FleetScope, id: string) {
  const [driver] = await selectDriver(scope, id);
  return requireFound(driver, `driver id ${id}`);
}

export async function lockDriver(transaction: FleetScope, id: string) {
  const [driver] = await selectDriver(transaction, id).for('no key update');
  return requireFound(driver, `driver id ${id}`);
}

/** Locks a driver who may be given new data, which an erased driver may not. */
export async function lockWritableDriver(transaction: FleetScope, id: string) {
  const driver = await lockDriver(transaction, id);
  if (driver.erasedAt) {
    throw new ProblemError('driver_erased');
  }
  return driver;
}

export function updateDriverRow(
  scope: FleetScope,
  id: string,
  changes: Partial<DriverRow>,
): Promise<DriverRow> {
  return scope.db
    .update(drivers)
    .set(changes)
    .where(matchId(drivers, scope, id))
    .returning()
    .then(getOnlyRow);
}

export async function loadDrivers(
  scope: FleetScope,
  ids: string[],
): Promise<DispatchDriver[]> {
  const { db } = scope;
  const vehicleIds = db
    .select({ id: assignments.vehicleId })
    .from(assignments)
    .where(eq(assignments.driverId, drivers.id))
    .orderBy(assignments.vehicleId);
  const lastUsedAt = db
    .select({ time: max(sessions.lastUsedAt) })
    .from(sessions)
    .where(eq(sessions.driverId, drivers.id));
  const rows = await db
    .select({
      ...getTableColumns(drivers),
      vehicleIds: sql<string[]>`array${vehicleIds}`,
      lastSyncedAt: sql`${lastUsedAt}`.mapWith(sessions.lastUsedAt),
    })
    .from(drivers)
    .where(matchIds(drivers, scope, ids));
  const devicesByDriver = groupBy(
    await listDevices(db, ids),
    device => device.driverId,
  );
  return rows.map(row => ({
    ...row,
    devices: devicesByDriver.get(row.id) ?? [],
  }));
}

/** Returns undefined if the username belongs to another fleet's driver. */
export async function findDriverByUsername(
  scope: FleetScope,
  username: string,
) {
  const rows = await scope.db
    .select({ id: drivers.id })
    .from(drivers)
    .where(eq(drivers.authSubject, username));
  const [driver] = await loadInOrder(scope, loadDrivers, rows);
  return driver;
}

export function listDrivers(scope: FleetScope, query: DriverQuery) {
  return listPage(scope, query, {
    table: drivers,
    timeColumn: drivers.createdAt,
    filters: [matchOptional(drivers.status, query.status)],
    load: loadDrivers,
  });
}

export function listDeletionRequests(scope: FleetScope, query: PageQuery) {
  return listPage(scope, query, {
    table: drivers,
    timeColumn: drivers.deletionRequestedAt,
    filters: [isNotNull(drivers.deletionRequestedAt), isNull(drivers.erasedAt)],
    load: loadDrivers,
  });
}
