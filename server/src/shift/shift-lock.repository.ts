import { sql, type Placeholder } from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';
import type { Executor } from '../database/database';

// Lock order: the fleet's shifts, the driver, the vehicle, the event counter.

const toLockKey = (id: string | Placeholder) => sql`hashtextextended(${id}, 0)`;

const prepareLockDriverShifts = (db: Executor) =>
  db
    .select({
      lock: sql`pg_advisory_xact_lock(${toLockKey(sql.placeholder('driverId'))})`,
    })
    .from(
      sql`pg_advisory_xact_lock_shared(${toLockKey(sql.placeholder('fleetId'))})`,
    )
    .prepare('lock_driver_shifts');

/**
 * Check-ins of different drivers run concurrently. With the vehicle's row lock,
 * this excludes every write that could change a check-in's verdict.
 */
export async function lockDriverShifts({ db, fleetId, driverId }: DriverScope) {
  await db.getPrepared(prepareLockDriverShifts).execute({ fleetId, driverId });
}

/** For a write that can change the verdict on other drivers' shifts. */
export async function lockFleetShifts({ db, fleetId }: FleetScope) {
  await db.execute(sql`select pg_advisory_xact_lock(${toLockKey(fleetId)})`);
}
