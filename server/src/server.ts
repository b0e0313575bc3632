import { setMaxListeners } from 'node:events';
import type { Server } from 'node:http';
import { pino, type Logger } from 'pino';
import { createAccessTokens } from './auth/access-token';
import { createLoginThrottle } from './auth/login-throttle';
import type { Context } from './context';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { startEventListener } from './event/event-listener';
import { createApp } from './http/app';
import { closeHttp, listenHttp } from './http/http-server';
import { createLinkSigner } from './media/link-signer';
import type { MediaStorage } from './media/media-storage.interface';
import type { PushSender } from './push/push-sender.interface';
import { createRoutes } from './routes';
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

export interface ServerOptions {
  settings: ServerSettings;
  media: MediaStorage;
  /** Without a sender, no push is queued. */
  push?: PushSender;
  logger?: Logger;
  clock?: Clock;
}

export interface RunningServer {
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
    tokenSecret,
    host = '127.0.0.1',
    trustedProxies = 'loopback, linklocal, uniquelocal',
  } = settings;
  const shutdown = new AbortController();
  // Every open event stream listens to this signal.
  setMaxListeners(Infinity, shutdown.signal);
  const cleanups: (() => Promise<void>)[] = [];

  async function close() {
    shutdown.abort();
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }

  try {
    const accessTokens = await createAccessTokens(tokenSecret, clock);
    const database = openDatabase(settings.databaseUrl, logger);
    cleanups.push(() => database.pool.end());
    await migrateDatabase(database, logger);

    const eventListener = startEventListener(database.pool, logger);
    cleanups.push(eventListener.stop);

    const { server, url } = await listenHttp(host, settings.port);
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
      links: createLinkSigner(tokenSecret, publicUrl, clock),
      accessTokens,
      loginThrottle: createLoginThrottle(database),
      eventListener,
      shutdownSignal: shutdown.signal,
    };
    server.on('request', createApp(context, createRoutes(), trustedProxies));

    const worker = await startWorker(context, database);
    cleanups.push(() => worker.stop());
    return { url, httpServer: server, close };
  } catch (error) {
    await close();
    throw error;
  }
}
