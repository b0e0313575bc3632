import { pino } from 'pino';
import { createDirectoryMedia } from './adapters/directory-media.adapter';
import { exitWithError } from './fatal-error';
import { loadEnvironment, parseSettings, type MediaSettings } from './settings';
import { startServer, type MediaStorage } from './src';
import { rethrowWithPrefix } from './src/shared/error.util';

function createMedia(settings: MediaSettings): MediaStorage {
  if ('directory' in settings) {
    return createDirectoryMedia(settings.directory);
  }
  // Loaded on demand: the S3 client is a fifth of the server's heap.
  const adapter: typeof import('./adapters/s3-media.adapter') = require('./adapters/s3-media.adapter');
  return adapter.createS3Media(settings);
}

async function main() {
  const settings = parseSettings(loadEnvironment());
  const logger = pino({ level: settings.logLevel });
  const media = createMedia(settings.media);
  await media
    .checkAvailability()
    .catch(rethrowWithPrefix('MEDIA_URL: Cannot use the media storage'));

  // Push has no vendor. To send pushes, pass a PushSender as `push`.
  const server = await startServer({
    settings: settings.server,
    media,
    logger,
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      logger.info({ signal }, 'Shutting down');
      server.close().catch(exitWithError);
    });
  }
  logger.info({ url: server.url }, 'Listening');
}

main().catch(exitWithError);
