import type { PageQuery, ReminderRequest } from '@vanround/contract/dispatch';
import { eq } from 'drizzle-orm';
import type { FleetScope } from '../context';
import { listPage } from '../database/pagination';
import { getOnlyRow, matchId, matchIds } from '../database/query.util';
import { requireFound } from '../shared/problem-error';
import { toTimestamp } from '../shared/time.util';
import { matchNewestPerVehicle } from '../vehicle/vehicle-history.repository';
import { assertVehicleExists } from '../vehicle/vehicle.repository';
import { reminders } from './reminder.table';

const RECENT_REMINDERS_PER_VEHICLE = 50;

async function loadReminders(scope: FleetScope, ids: string[]) {
  return scope.db
    .select()
    .from(reminders)
    .where(matchIds(reminders, scope, ids));
}

export async function createReminder(
  scope: FleetScope,
  vehicleId: string,
  request: ReminderRequest,
) {
  const { db, clock, fleetId } = scope;
  await assertVehicleExists(scope, vehicleId);
  return db
    .insert(reminders)
    .values({
      ...request,
      fleetId,
      vehicleId,
      createdAt: toTimestamp(clock.now()),
    })
    .returning()
    .then(getOnlyRow);
}

export async function replaceReminder(
  scope: FleetScope,
  id: string,
  request: ReminderRequest,
) {
  const [reminder] = await scope.db
    .update(reminders)
    .set(request)
    .where(matchId(reminders, scope, id))
    .returning();
  return requireFound(reminder);
}

export async function deleteReminder(scope: FleetScope, id: string) {
  const [reminder] = await scope.db
    .delete(reminders)
    .where(matchId(reminders, scope, id))
    .returning();
  requireFound(reminder);
}

export async function listReminders(
  scope: FleetScope,
  vehicleId: string,
  query: PageQuery,
) {
  await assertVehicleExists(scope, vehicleId);
  return listPage(scope, query, {
    table: reminders,
    timeColumn: reminders.createdAt,
    filters: [eq(reminders.vehicleId, vehicleId)],
    load: loadReminders,
  });
}

export async function listRecentReminders(
  { db }: FleetScope,
  vehicleIds: string[],
) {
  return db
    .select()
    .from(reminders)
    .where(
      matchNewestPerVehicle(db, vehicleIds, {
        table: reminders,
        timeColumn: reminders.createdAt,
        limitPerVehicle: RECENT_REMINDERS_PER_VEHICLE,
      }),
    )
    .orderBy(reminders.dueDate, reminders.dueKm, reminders.id);
}
