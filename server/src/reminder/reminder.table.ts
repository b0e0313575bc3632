import { date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';
import { fleetRecordColumns } from '../fleet/fleet.table';
import { vehicleIdColumn } from '../vehicle/vehicle.table';

export const reminders = pgTable(
  'reminders',
  {
    ...fleetRecordColumns,
    vehicleId: vehicleIdColumn,
    kind: text().notNull(),
    dueDate: date(),
    dueKm: integer(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [index().on(table.vehicleId, table.createdAt, table.id)],
);
