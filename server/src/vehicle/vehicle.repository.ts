import type { AssignedVehicle, Vehicle } from '@vanround/contract';
import type { VehicleQuery } from '@vanround/contract/dispatch';
import {
  and,
  eq,
  exists,
  getTableColumns,
  isNull,
  not,
  sql,
} from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';
import type { Executor } from '../database/database';
import { listPage } from '../database/pagination';
import { matchIds } from '../database/query.util';
import { loadInOrder } from '../database/record-loader';
import { requireFound } from '../shared/problem-error';
import { shifts } from '../shift/shift.table';
import { assignments, vehicles } from './vehicle.table';

/** The drivers whose active shift holds the vehicle. A flagged shift holds none. */
function selectHolders({ db }: FleetScope) {
  return db
    .select({ driverId: shifts.driverId })
    .from(shifts)
    .where(
      and(
        eq(shifts.vehicleId, vehicles.id),
        eq(shifts.state, 'active'),
        isNull(shifts.reviewReason),
      ),
    );
}

function getStatus(vehicle: {
  isOutOfService: boolean;
  holderIds: string[];
}): Vehicle['status'] {
  if (vehicle.isOutOfService) {
    return 'out_of_service';
  }
  return vehicle.holderIds.length > 0 ? 'in_use' : 'available';
}

function matchStatus(scope: FleetScope, status: Vehicle['status']) {
  const isInService = eq(vehicles.isOutOfService, false);
  const isHeld = exists(selectHolders(scope));
  return {
    out_of_service: not(isInService),
    in_use: and(isInService, isHeld),
    available: and(isInService, not(isHeld)),
  }[status];
}

export async function loadVehicles(scope: FleetScope, ids: string[]) {
  const rows = await scope.db
    .select({
      ...getTableColumns(vehicles),
      holderIds: sql<string[]>`array${selectHolders(scope)}`,
    })
    .from(vehicles)
    .where(matchIds(vehicles, scope, ids))
    .orderBy(vehicles.plate, vehicles.id);
  return rows.map(row => ({ ...row, status: getStatus(row) }));
}

export async function loadVehiclesForDriver(
  scope: DriverScope,
  ids: string[],
): Promise<AssignedVehicle[]> {
  const rows = await loadVehicles(scope, ids);
  return rows.map(row => ({
    ...row,
    inUseByAnotherDriver: row.holderIds.some(id => id !== scope.driverId),
  }));
}

export async function findVehicleByQrCode(scope: FleetScope, qrCode: string) {
  const rows = await scope.db
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(
      and(eq(vehicles.fleetId, scope.fleetId), eq(vehicles.qrCode, qrCode)),
    );
  const [vehicle] = await loadInOrder(scope, loadVehicles, rows);
  return vehicle;
}

export function listVehicles(scope: FleetScope, query: VehicleQuery) {
  return listPage(scope, query, {
    table: vehicles,
    timeColumn: vehicles.createdAt,
    filters: [query.status && matchStatus(scope, query.status)],
    load: loadVehicles,
  });
}

export async function listAssignments({ db, driverId }: DriverScope) {
  return db
    .select()
    .from(assignments)
    .where(eq(assignments.driverId, driverId))
    .orderBy(assignments.vehicleId);
}

const isRequestedVehicle = and(
  eq(vehicles.id, sql.placeholder('id')),
  eq(vehicles.fleetId, sql.placeholder('fleetId')),
);

function prepareLockVehicle(db: Executor) {
  const assignment = db
    .select()
    .from(assignments)
    .where(
      and(
        eq(assignments.vehicleId, vehicles.id),
        eq(assignments.driverId, sql.placeholder('driverId')),
      ),
    );
  return db
    .select({
      ...getTableColumns(vehicles),
      isAssignedToCaller: exists(assignment).mapWith(Boolean),
    })
    .from(vehicles)
    .where(isRequestedVehicle)
    .for('no key update')
    .prepare('lock_vehicle');
}

export async function lockVehicle(
  { db, fleetId, driverId }: FleetScope & { driverId?: string },
  id: string,
) {
  const [vehicle] = await db
    .getPrepared(prepareLockVehicle)
    .execute({ id, fleetId, driverId: driverId ?? null });
  return requireFound(vehicle, `vehicle id ${id}`);
}

const prepareFindVehicleId = (db: Executor) =>
  db
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(isRequestedVehicle)
    .prepare('find_vehicle_id');

export async function assertVehicleExists(
  { db, fleetId }: FleetScope,
  id: string,
) {
  const [vehicle] = await db
    .getPrepared(prepareFindVehicleId)
    .execute({ id, fleetId });
  requireFound(vehicle, `vehicle id ${id}`);
}
