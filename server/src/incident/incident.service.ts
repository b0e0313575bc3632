import type { IncidentRequest } from '@vanround/contract';
import { and, eq } from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';
import { matchId } from '../database/query.util';
import { loadOne } from '../database/record-loader';
import { runWrite } from '../event/write-transaction';
import { requireFound } from '../shared/problem-error';
import { assertVehicleExists } from '../vehicle/vehicle.repository';
import { insertIncident, loadIncidents } from './incident.repository';
import { incidents } from './incident.table';

/** Takes an incident for any vehicle of the fleet, whether or not its shift has arrived. */
export function reportIncident(scope: DriverScope, request: IncidentRequest) {
  return runWrite(scope, async transaction => {
    const { db, fleetId, driverId, now } = transaction;
    await assertVehicleExists(transaction, request.vehicleId);
    const inserted = await insertIncident(db, {
      fleetId,
      driverId,
      ...request,
      shiftId: request.shiftId ?? null,
      description: request.description || null,
      lat: request.lat ?? null,
      lng: request.lng ?? null,
      accuracyM: request.accuracyM ?? null,
      state: 'submitted',
      pendingPhotoIds: request.photoIds,
      receivedAt: now,
      acknowledgedAt: null,
    });
    if (inserted) {
      transaction.emitEvent('incident.reported', inserted.id);
      return inserted;
    }
    const [stored] = await db
      .select()
      .from(incidents)
      .where(
        and(eq(incidents.id, request.id), eq(incidents.driverId, driverId)),
      );
    return requireFound(stored);
  });
}

export function acknowledgeIncident(scope: FleetScope, id: string) {
  return runWrite(scope, async transaction => {
    const { rowCount } = await transaction.db
      .update(incidents)
      .set({ state: 'acknowledged', acknowledgedAt: transaction.now })
      .where(
        and(matchId(incidents, scope, id), eq(incidents.state, 'submitted')),
      );
    if (rowCount) {
      transaction.emitEvent('incident.acknowledged', id);
    }
    return loadOne(transaction, loadIncidents, id);
  });
}
