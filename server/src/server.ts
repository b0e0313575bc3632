import { setMaxListeners } from 'node:events';
import type { Server } from 'node:http';
import { pino, type Logger } from 'pino';
import { createLoginThrottle } from './auth/login-throttle';
import { createPasswordHasher } from './auth/password-hasher';
import type { Context } from './context';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { startEventListener } from './event/event-listener';
import { createApp, mountRoutes } from './http/app';
import { closeHttp, listenHttp } from './http/http-server';
import type { MediaStorage } from './media/media-storage.interface';
import type { PushSender } from './push/push-sender.interface';
import { createRoutes } from './routes';
import { createSigner } from './shared/signer';
import type { Clock } from './shared/time.util';
import { startWorker } from './worker';

export interface ServerSettings {
  databaseUrl: string;
  tokenSecret: string;
  /** 0 selects a free port. */
  port: number;
  /** Loopback if omitted. */
  host?: string;
  /** The base of signed links, without a trailing slash. `url` if omitted. */
  publicUrl?: string;
  /** Whose X-Forwarded-For is trusted. Loopback and private networks if omitted. */
  trustedProxies?: string;
}

interface ServerOptions {
  settings: ServerSettings;
  media: MediaStorage;
  /** Without a sender, no push is queued. */
  push?: PushSender;
  logger?: Logger;
  clock?: Clock;
}

interface RunningServer {
  /** The address that the server listens on. */
  url: string;
  httpServer: Server;
  /** Finishes the requests in progress, then releases every resource. */
  close(): Promise<void>;
}

/** Migrates the database, then starts the HTTP server and the background worker. */
export async function startServer({
  settings,
  media,
  push,
  logger = pino(),
  clock = Date,
}: ServerOptions): Promise<RunningServer> {
  const {
    host = '127.0.0.1',
    trustedProxies = 'loopback, linklocal, uniquelocal',
  } = settings;
  const shutdown = new AbortController();
  // Every open event stream listens to this signal.
  setMaxListeners(Infinity, shutdown.signal);
  const cleanups: (() => Promise<void>)[] = [];

  let closed: Promise<void> | undefined;

  async function runCleanups() {
    shutdown.abort();
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }
  const close = () => (closed ??= runCleanups());

  try {
    const database = openDatabase(settings.databaseUrl, logger);
    cleanups.push(database.close);
    await migrateDatabase(database, logger);

    const eventListener = startEventListener(database.pool, logger);
    cleanups.push(eventListener.stop);

    // Before the routes, because the default publicUrl depends on the port.
    const app = createApp(trustedProxies);
    const { server, url } = await listenHttp(app, host, settings.port);
    cleanups.push(() => closeHttp(server));

    const publicUrl = settings.publicUrl ?? url;
    const context: Context = {
      db: database.db,
      runTransaction: database.runTransaction,
      clock,
      logger,
      media,
      push,
      publicUrl,
      signer: createSigner(settings.tokenSecret, clock),
      passwordHasher: createPasswordHasher(),
      loginThrottle: createLoginThrottle(database),
      eventListener,
      shutdownSignal: shutdown.signal,
    };
    mountRoutes(app, context, createRoutes());

    cleanups.push(startWorker(context, settings.databaseUrl));
    return { url, httpServer: server, close };
  } catch (error) {
    await close();
    throw error;
  }
}
