import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { rethrowWithPrefix } from '../shared/error.util';
import { createWorkerLogger } from '../shared/logger.util';
import type { Database } from './database';

const MIGRATION_DIRECTORY = path.join(__dirname, '../../migrations');

/** An advisory lock serialises the processes that start at the same time. */
export async function migrateDatabase(
  { pool, db }: Database,
  logger: Logger,
): Promise<void> {
  const lockClient = await pool
    .connect()
    .catch(rethrowWithPrefix('DATABASE_URL: Cannot connect to PostgreSQL'));
  try {
    await lockClient.query(
      "select pg_advisory_lock(hashtext('vanround_migrations'))",
    );
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    await migrate(db, { migrationsFolder: MIGRATION_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}
