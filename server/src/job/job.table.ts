import { JOB_STATUSES } from '@vanround/contract';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';
import { driverRecordColumns } from '../driver/driver.table';

export const jobs = pgTable(
  'jobs',
  {
    ...driverRecordColumns,
    /** These drivers may still send proofs that they captured offline. */
    formerDriverIds: uuid().array().notNull().default([]),
    reference: text().notNull(),
    windowStart: isoTimestamp().notNull(),
    windowEnd: isoTimestamp().notNull(),
    notes: text(),
    stopCount: integer().notNull(),
    status: text({ enum: JOB_STATUSES }).notNull().default('assigned'),
    startedAt: isoTimestamp(),
    completedAt: isoTimestamp(),
    updatedAt: isoTimestamp().notNull(),
    appliedChangeIds: uuid().array().notNull().default([]),
  },
  table => [
    index().on(table.fleetId, table.windowStart, table.id),
    index().on(table.fleetId, table.status, table.windowStart, table.id),
    index().on(table.driverId, table.windowStart, table.id),
    index().on(table.driverId, table.status, table.windowStart, table.id),
    index().on(table.driverId, table.windowEnd),
    index().on(table.driverId, table.updatedAt),
  ],
);
export type JobRow = typeof jobs.$inferSelect;
