import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';
import { fleetRecordColumns } from '../fleet/fleet.table';

export const webhooks = pgTable(
  'webhooks',
  { ...fleetRecordColumns, url: text().notNull(), secret: text().notNull() },
  table => [index().on(table.fleetId)],
);
export type WebhookRow = typeof webhooks.$inferSelect;

/** The deliveries whose latest attempt failed. */
export const failedDeliveries = pgTable(
  'failed_deliveries',
  {
    webhookId: uuid()
      .notNull()
      .references(() => webhooks.id, { onDelete: 'cascade' }),
    eventId: bigint({ mode: 'number' }).notNull(),
    attemptCount: integer().notNull(),
    lastAttemptAt: isoTimestamp().notNull(),
    lastError: text().notNull(),
    willRetry: boolean().notNull(),
  },
  table => [primaryKey({ columns: [table.webhookId, table.eventId] })],
);
