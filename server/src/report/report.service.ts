import { PHOTO_ANGLES, type IncidentType } from '@vanround/contract';
import type { DispatchIncident } from '@vanround/contract/dispatch';
import { and, desc, eq, lte, or } from 'drizzle-orm';
import type { FleetScope } from '../context';
import { matchId } from '../database/query.util';
import { loadInOrder, loadOne } from '../database/record-loader';
import { getFleet } from '../fleet/fleet.service';
import { loadIncidents } from '../incident/incident.repository';
import { renderTemplate } from '../shared/template.util';
import { getEffectiveTime } from '../shared/time.util';
import { loadShifts } from '../shift/shift.repository';
import { shifts } from '../shift/shift.table';
import { loadVehicles } from '../vehicle/vehicle.repository';

const INCIDENT_TYPE_LABELS: Record<IncidentType, string> = {
  collision: 'Collision',
  scratch_dent: 'Scratch or dent',
  glass: 'Glass damage',
  tyre: 'Tyre damage',
  mechanical: 'Mechanical fault',
  theft_vandalism: 'Theft or vandalism',
  other: 'Other incident',
};

/** The vehicle's last check-in before the incident, by any driver. */
async function findPreviousCheckIn(
  scope: FleetScope,
  incident: DispatchIncident,
) {
  const { vehicleId, shiftId, occurredAt, receivedAt } = incident;
  const startedEarlier = lte(
    shifts.effectiveStartAt,
    getEffectiveTime(occurredAt, receivedAt),
  );
  // The incident's own shift has the same clock, even if that clock is ahead.
  const isOwnShift = shiftId
    ? and(eq(shifts.id, shiftId), lte(shifts.startedAt, occurredAt))
    : undefined;
  const rows = await scope.db
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(eq(shifts.vehicleId, vehicleId), or(startedEarlier, isOwnShift)))
    .orderBy(desc(shifts.effectiveStartAt), desc(shifts.id))
    .limit(1);
  const [shift] = await loadInOrder(scope, loadShifts, rows);
  return shift;
}

/** A phone sends an incident ahead of its other records, its check-in included. */
async function isOwnCheckInPending(
  scope: FleetScope,
  { shiftId }: DispatchIncident,
) {
  return (
    shiftId !== null &&
    (await scope.db.$count(shifts, matchId(shifts, scope, shiftId))) === 0
  );
}

export async function renderIncidentReport(
  scope: FleetScope,
  id: string,
): Promise<string> {
  const incident = await loadOne(scope, loadIncidents, id);
  const fleet = await getFleet(scope.db, scope.fleetId);
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: fleet.timeZone,
    dateStyle: 'medium',
    timeStyle: 'long',
  });
  return renderTemplate('incident-report', {
    fleet,
    incident,
    vehicle: await loadOne(scope, loadVehicles, incident.vehicleId),
    typeLabel: INCIDENT_TYPE_LABELS[incident.type],
    checkIn: await findPreviousCheckIn(scope, incident),
    isOwnCheckInPending: await isOwnCheckInPending(scope, incident),
    angles: PHOTO_ANGLES,
    generatedAt: scope.clock.now(),
    formatTime: (time: string | number) => timeFormat.format(new Date(time)),
  });
}
