import { bigint, integer, pgTable, varchar } from 'drizzle-orm/pg-core';

/** The table layout that rate-limiter-flexible requires. */
export const loginAttempts = pgTable('login_attempts', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
