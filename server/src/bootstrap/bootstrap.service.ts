import type { Bootstrap } from '@vanround/contract';
import type { DriverScope } from '../context';
import { getDriverRow } from '../driver/driver.repository';
import { getFleet } from '../fleet/fleet.service';
import {
  listKnownDamage,
  listRecentIncidents,
} from '../incident/incident.repository';
import { listCurrentJobs } from '../job/job.repository';
import { listRecentReadings } from '../mileage/mileage.repository';
import { listRecentReminders } from '../reminder/reminder.service';
import { findOpenShift } from '../shift/shift.repository';
import { listRecentTips } from '../tip/tip.service';
import {
  listAssignments,
  loadVehiclesForDriver,
} from '../vehicle/vehicle.repository';

// Every list has a limit and a total order, which keeps the ETag stable.
async function readBootstrap(scope: DriverScope): Promise<Bootstrap> {
  const assignments = await listAssignments(scope);
  const openShift = await findOpenShift(scope);
  const incidents = await listRecentIncidents(scope);
  const currentVehicleIds = [
    ...assignments,
    ...(openShift ? [openShift] : []),
  ].map(record => record.vehicleId);
  const incidentVehicleIds = incidents.map(incident => incident.vehicleId);

  return {
    driver: await getDriverRow(scope, scope.driverId),
    fleet: await getFleet(scope.db, scope.fleetId),
    assignments,
    vehicles: await loadVehiclesForDriver(scope, [
      ...currentVehicleIds,
      ...incidentVehicleIds,
    ]),
    openShift,
    incidents,
    knownDamage: await listKnownDamage(scope, currentVehicleIds),
    mileageReadings: await listRecentReadings(scope, currentVehicleIds),
    reminders: await listRecentReminders(scope, currentVehicleIds),
    jobs: await listCurrentJobs(scope),
    tips: await listRecentTips(scope),
  };
}

/** Reads everything that a phone caches from one database snapshot. */
export function getBootstrap(scope: DriverScope): Promise<Bootstrap> {
  return scope.runTransaction(
    db => readBootstrap({ ...scope, db }),
    'repeatable read',
  );
}
