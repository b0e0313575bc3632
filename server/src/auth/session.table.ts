import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/column.util';
import { driverRecordColumns } from '../driver/driver.table';

/** One row per sign-in. */
export const sessions = pgTable(
  'sessions',
  {
    ...driverRecordColumns,
    refreshTokenHash: text()
      .notNull()
      .unique('sessions_refresh_token_hash_unique'),
    lastUsedAt: isoTimestamp().notNull(),
    revokedAt: isoTimestamp(),
  },
  table => [index().on(table.driverId, table.lastUsedAt)],
);
