import { sql } from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';

// Lock order: the fleet's shifts, the driver, the vehicle, the event counter.

/**
 * Check-ins of different drivers run concurrently. With the vehicle's row lock,
 * this excludes every write that could change a check-in's verdict.
 */
export async function lockDriverShifts({ db, fleetId, driverId }: DriverScope) {
  await db.execute(sql`select
    pg_advisory_xact_lock_shared(hashtextextended(${fleetId}, 0)),
    pg_advisory_xact_lock(hashtextextended(${driverId}, 0))`);
}

/** For a write that can change the verdict on other drivers' shifts. */
export async function lockFleetShifts({ db, fleetId }: FleetScope) {
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${fleetId}, 0))`,
  );
}
