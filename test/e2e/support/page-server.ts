import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { build, preview, type Plugin } from 'vite';
import { startApiServer } from '../../../dev/api-server';
import { dropDatabase, ensureDatabase } from '../../../dev/database';
import { FLEET_DETAILS } from '../../../dev/fleet/fleet-client';
import type { AddCleanup } from '../../../dev/run-service';
import { createViteConfig } from '../../../dev/vite-config';
import { createFleet } from '../../../server/src';
import {
  openDatabase,
  type Database,
} from '../../../server/src/database/database';
import { CREATE_FLEET_PATH } from './test-fleet';

function createFleetEndpoint(database: Database, serverUrl: string): Plugin {
  return {
    name: 'fleet-endpoint',
    configurePreviewServer({ middlewares }) {
      middlewares.use(CREATE_FLEET_PATH, (_request, response, next) => {
        createFleet(database, FLEET_DETAILS).then(
          access => response.end(JSON.stringify({ ...access, serverUrl })),
          next,
        );
      });
    },
  };
}

// Vite would compress 8 MB of WebAssembly again for every test.
const disableCompression: Plugin = {
  name: 'disable-compression',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** Serves a production build of the dev page, with a server and a database of its own. Resolves with its URL. */
export async function startPageServer(addCleanup: AddCleanup): Promise<string> {
  const databaseName = `vanround_e2e_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(databaseName);
  addCleanup(() => dropDatabase(databaseName));

  const runDirectory = await mkdtemp(path.join(tmpdir(), 'vanround-e2e-'));
  addCleanup(() => rm(runDirectory, { recursive: true }));

  const mediaDirectory = path.join(runDirectory, 'media');
  const api = await startApiServer({ databaseUrl, mediaDirectory, port: 0 });
  addCleanup(api.close);
  const database = openDatabase(databaseUrl, pino({ level: 'silent' }));
  addCleanup(() => database.close());

  const config = createViteConfig('production', api.url);
  config.build = { ...config.build, outDir: path.join(runDirectory, 'page') };
  // CanvasKit's unused Node.js branch causes warnings.
  await build({ ...config, logLevel: 'error' });
  const pageServer = await preview({
    ...config,
    plugins: [disableCompression, createFleetEndpoint(database, api.url)],
    preview: { port: 0 },
  });
  addCleanup(() => pageServer.close());
  return pageServer.resolvedUrls!.local[0]!;
}
