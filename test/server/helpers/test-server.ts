import { randomBytes } from 'node:crypto';
import type { CreateFleetRequest } from '@vanround/contract/dispatch';
import { pino, type Logger } from 'pino';
import {
  createFleet,
  startServer,
  withDatabase,
  type Clock,
  type PushSender,
  type ServerSettings,
} from '../../../server/src';
import { createApiClient } from './api-client';
import { createMemoryMedia } from './memory-media';
import { createRecordingPush } from './recording-push';
import { createTestDatabase } from './test-database';
import { connectTestFleet } from './test-fleet';

interface TestServerOptions {
  clock?: Clock;
  logger?: Logger;
  /** Replaces the recording sender. */
  push?: PushSender;
  settings?: Partial<ServerSettings>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a server in this process, on a free port and a database of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const media = createMemoryMedia();
  const push = createRecordingPush();
  const settings = {
    databaseUrl: database.url,
    tokenSecret: randomBytes(32).toString('hex'),
    port: 0,
    ...options.settings,
  };
  const logger = pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' });
  const startInstance = (port: number) =>
    startServer({
      media,
      push,
      logger,
      ...options,
      settings: { ...settings, port },
    });

  let instance = await startInstance(settings.port).catch(async error => {
    await database.drop();
    throw error;
  });
  const { url } = instance;

  function stopInstance() {
    const closed = instance.close();
    instance.httpServer.closeAllConnections();
    return closed;
  }

  return {
    url,
    database,
    media,
    push,
    /** Sends requests without a token. */
    api: createApiClient(url),
    getHttpServer: () => instance.httpServer,

    async createFleet(overrides: Partial<CreateFleetRequest> = {}) {
      const request = {
        name: 'Test Fleet',
        timeZone: 'Europe/Berlin',
        ...overrides,
      };
      const credentials = await withDatabase(database.url, connection =>
        createFleet(connection, request),
      );
      return connectTestFleet(url, credentials);
    },

    /** Starts another server on the same database and media. The caller closes it. */
    startReplica: () => startInstance(0),

    /** Drops every connection, then starts again with the same address and data. */
    async restart() {
      await stopInstance();
      instance = await startInstance(Number(new URL(url).port));
    },

    /** Stops the server and drops its database. */
    async close() {
      await stopInstance();
      await database.drop();
    },
  };
}
