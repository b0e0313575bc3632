import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../../dev/database';

interface TestDatabase {
  url: string;
  /** Runs SQL on a connection of its own and returns the rows. */
  query(text: string, values?: unknown[]): Promise<any[]>;
  drop(): Promise<void>;
}

/** Creates an empty database with a unique name. A server migrates it on start. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `vanround_test_${randomBytes(8).toString('hex')}`;
  const url = await ensureDatabase(name);
  return {
    url,
    async query(text, values) {
      const client = new pg.Client(url);
      await client.connect();
      try {
        return (await client.query(text, values)).rows;
      } finally {
        await client.end();
      }
    },
    drop: () => dropDatabase(name),
  };
}
