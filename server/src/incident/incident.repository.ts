import type { KnownDamage } from '@vanround/contract';
import type {
  DispatchIncident,
  IncidentQuery,
} from '@vanround/contract/dispatch';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';
import type { Executor } from '../database/database';
import { listPage } from '../database/pagination';
import {
  createRowPlaceholders,
  matchIdPlaceholders,
  matchOptional,
} from '../database/query.util';
import { selectRecordNames } from '../fleet/record-names.util';
import { signLink } from '../media/signed-link';
import { attachPhotos } from '../photo/photo.repository';
import { isClockSuspect } from '../shared/time.util';
import { matchNewestPerVehicle } from '../vehicle/vehicle-history.repository';
import { incidents, type IncidentRow } from './incident.table';

const RECENT_INCIDENTS_PER_DRIVER = 20;
const KNOWN_DAMAGE_PER_VEHICLE = 10;

const prepareInsertIncident = (db: Executor) =>
  db
    .insert(incidents)
    .values(createRowPlaceholders(incidents))
    .onConflictDoNothing()
    .returning()
    .prepare('insert_incident');

/** Returns undefined if an incident with this id exists. */
export async function insertIncident(db: Executor, incident: IncidentRow) {
  const [inserted] = await db
    .getPrepared(prepareInsertIncident)
    .execute(incident);
  return inserted;
}

const prepareLoadIncidents = (db: Executor) =>
  db
    .select({
      ...getTableColumns(incidents),
      ...selectRecordNames(db, incidents),
    })
    .from(incidents)
    .where(matchIdPlaceholders(incidents))
    .prepare('load_incidents');

export async function loadIncidents(
  scope: FleetScope,
  ids: string[],
): Promise<DispatchIncident[]> {
  const rows = await scope.db
    .getPrepared(prepareLoadIncidents)
    .execute({ fleetId: scope.fleetId, ids });
  const records = await attachPhotos(scope, 'incident', rows);
  return records.map(incident => ({
    clockSuspect: isClockSuspect(incident.occurredAt, incident.receivedAt),
    reportUrl: signLink(scope, 'report', incident.id),
    ...incident,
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
