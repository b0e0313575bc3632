import { pino } from 'pino';
import { createDirectoryMedia } from '../server/adapters/directory-media.adapter';
import { startServer } from '../server/src';
import { createPushRelay } from './push/push-relay';

// Constant, so that logins and signed links survive a restart.
const TOKEN_SECRET = 'vanround-development-secret-not-for-production';

interface ApiServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  port: number;
}

/** Starts the real server on loopback, with the push relay in place of a push vendor. */
export async function startApiServer({
  databaseUrl,
  mediaDirectory,
  port,
}: ApiServerOptions) {
  const pushRelay = createPushRelay();
  const server = await startServer({
    settings: { databaseUrl, port, tokenSecret: TOKEN_SECRET },
    media: createDirectoryMedia(mediaDirectory),
    push: {
      send: async ({ pushToken, message }) =>
        pushRelay.sendMessage(pushToken, message),
    },
    logger: pino({ level: 'error' }, process.stderr),
  });
  pushRelay.attachToServer(server.httpServer);

  return {
    url: server.url,
    async close() {
      pushRelay.close();
      await server.close();
    },
  };
}
