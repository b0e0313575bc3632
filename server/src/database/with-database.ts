import { pino } from 'pino';
import { openDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';

/** Opens and migrates the database for one operator task, without a server. */
export async function withDatabase<Result>(
  databaseUrl: string,
  run: (database: Database) => Promise<Result>,
): Promise<Result> {
  const logger = pino({ level: 'silent' });
  const database = openDatabase(databaseUrl, logger);
  try {
    await migrateDatabase(database, logger);
    return await run(database);
  } finally {
    await database.close();
  }
}
