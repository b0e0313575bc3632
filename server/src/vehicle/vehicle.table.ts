import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';
import { driverRecordColumns } from '../driver/driver.table';
import { fleetRecordColumns } from '../fleet/fleet.table';

export const vehicles = pgTable(
  'vehicles',
  {
    ...fleetRecordColumns,
    plate: text().notNull(),
    qrCode: text().notNull(),
    model: text().notNull(),
    tuvValidUntil: date().notNull(),
    isOutOfService: boolean().notNull().default(false),
    mileageKm: integer().notNull(),
    /** The effective time of the reading that `mileageKm` comes from, if any. */
    mileageEffectiveAt: isoTimestamp(),
    /** `mileageKm` returns to this value when every reading is voided. */
    initialMileageKm: integer().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [
    uniqueIndex().on(table.fleetId, table.qrCode),
    index().on(table.fleetId, table.createdAt, table.id),
  ],
);
export type VehicleRow = typeof vehicles.$inferSelect;

export const vehicleIdColumn = uuid()
  .notNull()
  .references(() => vehicles.id);

export const assignments = pgTable(
  'assignments',
  { driverId: driverRecordColumns.driverId, vehicleId: vehicleIdColumn },
  table => [primaryKey({ columns: [table.driverId, table.vehicleId] })],
);
