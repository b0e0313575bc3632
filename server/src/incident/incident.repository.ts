import type { KnownDamage } from '@vanround/contract';
import type {
  DispatchIncident,
  IncidentQuery,
} from '@vanround/contract/dispatch';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';
import { listPage } from '../database/pagination';
import { matchIds, matchOptional } from '../database/query.util';
import { drivers } from '../driver/driver.table';
import { attachPhotos } from '../photo/photo.repository';
import { isClockSuspect } from '../shared/time.util';
import { matchNewestPerVehicle } from '../vehicle/vehicle-history.repository';
import { vehicles } from '../vehicle/vehicle.table';
import { incidents } from './incident.table';

const RECENT_INCIDENTS_PER_DRIVER = 20;
const KNOWN_DAMAGE_PER_VEHICLE = 10;

export async function loadIncidents(
  scope: FleetScope,
  ids: string[],
): Promise<DispatchIncident[]> {
  const rows = await scope.db
    .select({
      ...getTableColumns(incidents),
      driverName: drivers.displayName,
      vehiclePlate: vehicles.plate,
    })
    .from(incidents)
    .innerJoin(drivers, eq(drivers.id, incidents.driverId))
    .innerJoin(vehicles, eq(vehicles.id, incidents.vehicleId))
    .where(matchIds(incidents, scope, ids));
  const records = await attachPhotos(scope, 'incident', rows);
  return records.map(incident => ({
    ...incident,
    clockSuspect: isClockSuspect(incident.occurredAt, incident.receivedAt),
    reportUrl: scope.links.sign('report', incident),
  }));
}

/** Sorted by receive time, so an incident from a phone that was offline is on top. */
export function listIncidents(scope: FleetScope, query: IncidentQuery) {
  return listPage(scope, query, {
    table: incidents,
    timeColumn: incidents.receivedAt,
    filters: [
      matchOptional(incidents.driverId, query.driverId),
      matchOptional(incidents.vehicleId, query.vehicleId),
      matchOptional(incidents.type, query.type),
      matchOptional(incidents.state, query.state),
    ],
    load: loadIncidents,
  });
}

export async function listRecentIncidents({ db, driverId }: DriverScope) {
  return db
    .select()
    .from(incidents)
    .where(eq(incidents.driverId, driverId))
    .orderBy(desc(incidents.receivedAt), desc(incidents.id))
    .limit(RECENT_INCIDENTS_PER_DRIVER);
}

export async function listKnownDamage(
  { db }: FleetScope,
  vehicleIds: string[],
): Promise<KnownDamage[]> {
  const { id, vehicleId, type, occurredAt } = incidents;
  return db
    .select({ id, vehicleId, type, occurredAt })
    .from(incidents)
    .where(
      matchNewestPerVehicle(db, vehicleIds, {
        table: incidents,
        timeColumn: incidents.receivedAt,
        limitPerVehicle: KNOWN_DAMAGE_PER_VEHICLE,
      }),
    )
    .orderBy(desc(occurredAt), id);
}
