import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';
import { driverRecordColumns } from '../driver/driver.table';

export const tips = pgTable(
  'tips',
  {
    ...driverRecordColumns,
    title: text().notNull(),
    body: text().notNull(),
    sentAt: isoTimestamp().notNull(),
    acknowledgedAt: isoTimestamp(),
    acknowledgementReceivedAt: isoTimestamp(),
    appliedChangeIds: uuid().array().notNull().default([]),
  },
  table => [
    index().on(table.fleetId, table.sentAt, table.id),
    index().on(table.driverId, table.sentAt, table.id),
  ],
);
