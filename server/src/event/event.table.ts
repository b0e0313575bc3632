import type { DispatchEventType } from '@vanround/contract/dispatch';
import { bigint, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';
import { fleetRecordColumns, fleets } from '../fleet/fleet.table';

/**
 * A counter row instead of a sequence: its lock is held until the commit, so a
 * fleet's events become visible in the order of their ids.
 */
export const eventCounters = pgTable('event_counters', {
  fleetId: uuid()
    .primaryKey()
    .references(() => fleets.id),
  lastEventId: bigint({ mode: 'number' }).notNull().default(0),
});

export const events = pgTable(
  'events',
  {
    fleetId: fleetRecordColumns.fleetId,
    id: bigint({ mode: 'number' }).notNull(),
    type: text().$type<DispatchEventType>().notNull(),
    recordId: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [primaryKey({ columns: [table.fleetId, table.id] })],
);
export type EventRow = typeof events.$inferSelect;
