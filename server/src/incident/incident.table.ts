import {
  INCIDENT_STATES,
  INCIDENT_TYPES,
  LOCATION_STATUSES,
} from '@vanround/contract';
import {
  doublePrecision,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp, photoOwnerColumns } from '../database/column.util';
import { driverRecordColumns } from '../driver/driver.table';
import { vehicleIdColumn } from '../vehicle/vehicle.table';

export const incidents = pgTable(
  'incidents',
  {
    ...driverRecordColumns,
    ...photoOwnerColumns,
    vehicleId: vehicleIdColumn,
    /** Not a foreign key: an incident can arrive before its shift. */
    shiftId: uuid(),
    type: text({ enum: INCIDENT_TYPES }).notNull(),
    description: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    locationStatus: text({ enum: LOCATION_STATUSES }).notNull(),
    state: text({ enum: INCIDENT_STATES }).notNull().default('submitted'),
    occurredAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull(),
    acknowledgedAt: isoTimestamp(),
  },
  table => [
    index().on(table.fleetId, table.receivedAt, table.id),
    index().on(table.fleetId, table.state, table.receivedAt, table.id),
    index().on(table.fleetId, table.type, table.receivedAt, table.id),
    index().on(table.driverId, table.receivedAt, table.id),
    index().on(table.vehicleId, table.receivedAt, table.id),
  ],
);
export type IncidentRow = typeof incidents.$inferSelect;
