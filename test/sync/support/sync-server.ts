import { pino } from 'pino';
import { createFleet } from '../../../server/src';
import { openDatabase } from '../../../server/src/database/database';
import { createSerialQueue } from '../../../src/core/utils/async.util';
import { connectTestFleet, hashContent, startTestServer } from '../../server';
import { createVirtualTime } from '../fakes/virtual-time';

export type SyncServer = Awaited<ReturnType<typeof startSyncServer>>;

/** The real server, with the virtual time as its clock. */
export async function startSyncServer() {
  let time = createVirtualTime();
  const server = await startTestServer({
    clock: { now: () => time.getTime() },
  });
  // No test crashes PostgreSQL, so commits need not wait for the disk. Only new connections get the setting.
  const databaseName = new URL(server.database.url).pathname.slice(1);
  await server.database.query(
    `alter database ${databaseName} set synchronous_commit = off`,
  );
  await server.restart();

  const database = openDatabase(server.database.url, pino({ level: 'silent' }));
  const runSerially = createSerialQueue();
  return {
    ...server,
    /** Overlapping calls run in turn. */
    restart: () => runSerially(server.restart),
    /** Returns a new timeline without timers, which the server follows from now on. */
    resetTime: () => (time = createVirtualTime()),

    /** Reuses a connection, since the simulation creates a fleet for each run. */
    async createFleet() {
      const request = { name: 'Test Fleet', timeZone: 'Europe/Berlin' };
      return connectTestFleet(server.url, await createFleet(database, request));
    },

    async close() {
      await database.close();
      await server.close();
    },
  };
}

/** Hashes the bytes that dispatch downloads, whatever the record claims. */
export async function hashDownload(url: string): Promise<string> {
  const response = await fetch(url);
  return hashContent(Buffer.from(await response.arrayBuffer()));
}
