import { SHIFT_REFUSALS, SHIFT_STATES } from '@vanround/contract';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp, photoOwnerColumns } from '../database/column.util';
import { driverRecordColumns } from '../driver/driver.table';
import { vehicleIdColumn } from '../vehicle/vehicle.table';

/** The `effectiveEndAt` of an active shift: later than any accepted timestamp. */
export const OPEN_END = '9999-12-31T00:00:00.000Z';

export const shifts = pgTable(
  'shifts',
  {
    ...driverRecordColumns,
    ...photoOwnerColumns,
    vehicleId: vehicleIdColumn,
    state: text({ enum: SHIFT_STATES }).notNull(),
    startedAt: isoTimestamp().notNull(),
    endedAt: isoTimestamp(),
    /** The interval by which conflicts are judged; see `getEffectiveTime`. */
    effectiveStartAt: isoTimestamp().notNull(),
    effectiveEndAt: isoTimestamp().notNull(),
    startMileageKm: integer(),
    endMileageKm: integer(),
    notes: text(),
    receivedAt: isoTimestamp().notNull(),
    /** The vehicle as it was at `receivedAt`, for judging the shift again. */
    wasVehicleAssigned: boolean().notNull(),
    wasVehicleOutOfService: boolean().notNull(),
    reviewReason: text({ enum: SHIFT_REFUSALS }),
    resolvedReason: text({ enum: SHIFT_REFUSALS }),
    resolvedAt: isoTimestamp(),
    forceClosedAt: isoTimestamp(),
    checkOutReceivedAt: isoTimestamp(),
    appliedChangeIds: uuid().array().notNull(),
  },
  table => [
    index().on(table.fleetId, table.effectiveStartAt, table.id),
    index().on(table.driverId, table.effectiveStartAt, table.id),
    index().on(table.vehicleId, table.effectiveStartAt, table.id),
    index().on(table.driverId, table.effectiveEndAt),
    index().on(table.vehicleId, table.effectiveEndAt),
    index('shifts_active_index')
      .on(table.fleetId, table.effectiveStartAt, table.id)
      .where(sql`${table.state} = 'active'`),
    index('shifts_active_vehicle_index')
      .on(table.vehicleId)
      .where(sql`${table.state} = 'active'`),
    index('shifts_review_index')
      .on(table.fleetId, table.effectiveStartAt, table.id)
      .where(isNotNull(table.reviewReason)),
  ],
);
export type ShiftRow = typeof shifts.$inferSelect;
