import { MILEAGE_REFUSALS, MILEAGE_SOURCES } from '@vanround/contract';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';
import { drivers } from '../driver/driver.table';
import { fleetRecordColumns } from '../fleet/fleet.table';
import { shifts } from '../shift/shift.table';
import { vehicleIdColumn } from '../vehicle/vehicle.table';

export const mileageReadings = pgTable(
  'mileage_readings',
  {
    ...fleetRecordColumns,
    vehicleId: vehicleIdColumn,
    driverId: uuid().references(() => drivers.id),
    shiftId: uuid().references(() => shifts.id),
    km: integer().notNull(),
    source: text({ enum: MILEAGE_SOURCES }).notNull(),
    refusal: text({ enum: MILEAGE_REFUSALS }),
    recordedAt: isoTimestamp().notNull(),
    /** `recordedAt`, or `receivedAt` if that is earlier. */
    effectiveAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull(),
    voidedAt: isoTimestamp(),
  },
  table => [index().on(table.vehicleId, table.effectiveAt, table.id)],
);
export type MileageReadingRow = typeof mileageReadings.$inferSelect;
