import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { serializeError } from '../shared/error.util';
import { addDefaultUser } from './database-url.util';

const POOL_SIZE = 5;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs queries, either on the pool or inside one transaction. */
export interface Executor extends NodePgDatabase {
  /** Calls `prepare` once per executor, so a frequent query's SQL is built once. */
  getPrepared<Statement>(prepare: (db: Executor) => Statement): Statement;
}

type IsolationLevel = 'read committed' | 'repeatable read';

export interface Database {
  pool: pg.Pool;
  db: Executor;
  runTransaction<Result>(
    run: (db: Executor) => Promise<Result>,
    isolationLevel?: IsolationLevel,
  ): Promise<Result>;
  close(): Promise<void>;
}

function createExecutor(client: pg.Pool | pg.PoolClient): Executor {
  const statements = new Map<unknown, unknown>();
  const db: Executor = Object.assign(
    drizzle({ client, casing: 'snake_case' }),
    {
      getPrepared<Statement>(prepare: (db: Executor) => Statement) {
        if (!statements.has(prepare)) {
          statements.set(prepare, prepare(db));
        }
        return statements.get(prepare) as Statement;
      },
    },
  );
  return db;
}

export function createPool(
  databaseUrl: string,
  size: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: addDefaultUser(databaseUrl),
    application_name: 'vanround',
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // Releases the locks of a process whose machine failed mid-transaction.
    idle_in_transaction_session_timeout: 30_000,
    options: '-c TimeZone=UTC -c DateStyle=ISO',
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({ error: serializeError(error) }, 'Database connection lost'),
    ),
  );
  pool.on('error', () => logger.debug('Removed an idle database connection'));
  return pool;
}

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = createPool(databaseUrl, POOL_SIZE, logger);
  // A pool of their own, so a burst of transactions that wait for a lock
  // cannot hold up authentication, uploads and event streams.
  const transactionPool = createPool(databaseUrl, POOL_SIZE, logger);
  const executors = new WeakMap<pg.PoolClient, Executor>();

  return {
    pool,
    db: createExecutor(pool),
    // Drizzle's own transaction() cannot reuse prepared statements, and it
    // leaks the connection when BEGIN fails.
    async runTransaction(run, isolationLevel = 'read committed') {
      const client = await transactionPool.connect();
      const db = executors.get(client) ?? createExecutor(client);
      executors.set(client, db);
      try {
        await client.query(`begin isolation level ${isolationLevel}`);
        const result = await run(db);
        await client.query('commit');
        client.release();
        return result;
      } catch (error) {
        await client.query('rollback').then(
          () => client.release(),
          rollbackError => client.release(rollbackError),
        );
        throw error;
      }
    },
    async close() {
      await Promise.all([pool.end(), transactionPool.end()]);
    },
  };
}
