import { doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';

export const fleets = pgTable('fleets', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timeZone: text().notNull(),
  dispatchPhone: text(),
  blurThreshold: doublePrecision().notNull(),
});

/** The columns of every record that belongs to a fleet. */
export const fleetRecordColumns = {
  id: uuid().primaryKey().defaultRandom(),
  fleetId: uuid()
    .notNull()
    .references(() => fleets.id),
};

export const apiKeys = pgTable('api_keys', {
  ...fleetRecordColumns,
  name: text().notNull(),
  keyHash: text().notNull().unique('api_keys_key_hash_unique'),
  createdAt: isoTimestamp().notNull(),
  revokedAt: isoTimestamp(),
});
