import { DRIVER_STATUSES } from '@vanround/contract';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';
import { fleetRecordColumns } from '../fleet/fleet.table';

export const drivers = pgTable(
  'drivers',
  {
    ...fleetRecordColumns,
    authSubject: text().notNull().unique('drivers_auth_subject_unique'),
    displayName: text().notNull(),
    status: text({ enum: DRIVER_STATUSES }).notNull().default('active'),
    /** Null once the driver is erased. */
    passwordHash: text(),
    passwordExpiresAt: isoTimestamp(),
    mustChangePassword: boolean().notNull(),
    createdAt: isoTimestamp().notNull(),
    deletionRequestedAt: isoTimestamp(),
    deletionRequestReceivedAt: isoTimestamp(),
    appliedChangeIds: uuid().array().notNull().default([]),
    erasedAt: isoTimestamp(),
  },
  table => [
    index().on(table.fleetId, table.createdAt, table.id),
    index()
      .on(table.fleetId, table.deletionRequestedAt, table.id)
      .where(isNotNull(table.deletionRequestedAt)),
  ],
);
export type DriverRow = typeof drivers.$inferSelect;

/** The columns of every record that belongs to a driver. */
export const driverRecordColumns = {
  ...fleetRecordColumns,
  driverId: uuid()
    .notNull()
    .references(() => drivers.id),
};
