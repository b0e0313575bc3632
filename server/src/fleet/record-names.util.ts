import { eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database';
import { drivers } from '../driver/driver.table';
import { vehicles } from '../vehicle/vehicle.table';

/** The selected fields that name a record's driver and vehicle for dispatch. */
export function selectRecordNames(
  db: Executor,
  table: { driverId: PgColumn; vehicleId: PgColumn },
) {
  const driverName = db
    .select({ name: drivers.displayName })
    .from(drivers)
    .where(eq(drivers.id, table.driverId));
  const vehiclePlate = db
    .select({ plate: vehicles.plate })
    .from(vehicles)
    .where(eq(vehicles.id, table.vehicleId));
  return {
    driverName: sql<string>`${driverName}`,
    vehiclePlate: sql<string>`${vehiclePlate}`,
  };
}
