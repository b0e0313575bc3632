import pg from 'pg';
import { addDefaultUser } from '../server/src/database/database-url.util';
import { getRootCause } from '../server/src/shared/error.util';

/** Homebrew creates a role for the current user; most other installs only `postgres`. */
const LOCAL_URLS = [
  'postgres://localhost/postgres',
  'postgres://postgres@localhost/postgres',
];
const CONNECTION_TIMEOUT_MS = 10_000;
const DUPLICATE_DATABASE = '42P04';

async function connectToPostgres() {
  const { DATABASE_URL } = process.env;
  let reason = '';
  for (const candidateUrl of DATABASE_URL ? [DATABASE_URL] : LOCAL_URLS) {
    let client: pg.Client | undefined;
    try {
      const url = addDefaultUser(candidateUrl);
      client = new pg.Client({
        connectionString: url,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      });
      await client.connect();
      return { client, url };
    } catch (error) {
      reason = getRootCause(error).message;
      await client?.end();
    }
  }
  throw new Error(
    `Cannot connect to PostgreSQL at ${DATABASE_URL ? 'DATABASE_URL' : 'localhost'} (${reason}). ` +
      'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a role that may create databases.',
  );
}

/**
 * Creates the database `name` unless it exists, on the PostgreSQL server of
 * DATABASE_URL or else on localhost. Returns its connection URL.
 */
export async function ensureDatabase(name: string): Promise<string> {
  const { client, url } = await connectToPostgres();
  try {
    await client.query(`create database ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    if (getRootCause(error).code !== DUPLICATE_DATABASE) {
      throw error;
    }
  } finally {
    await client.end();
  }
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

export async function dropDatabase(name: string): Promise<void> {
  const { client } = await connectToPostgres();
  try {
    await client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    );
  } finally {
    await client.end();
  }
}
