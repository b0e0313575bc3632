import path from 'node:path';
import { createServer, mergeConfig, type Plugin } from 'vite';
import { startApiServer } from './api-server';
import type { PageConfig } from './browser/page-config';
import { dropDatabase, ensureDatabase } from './database';
import {
  prepareSampleFleet,
  wasSeedingInterrupted,
} from './fleet/sample-fleet';
import { runService } from './run-service';
import { createViteConfig } from './vite-config';

const DATABASE_NAME = 'vanround_dev';
const MEDIA_DIRECTORY = path.join(__dirname, '../.dev-data/media');
const DEFAULT_PORT = 4000;

function parsePort(value: string | undefined): number {
  const port = Number(value || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Error(`PORT must be an integer from 0 to 65535, not "${value}".`);
  }
  return port;
}

async function prepareDatabase(): Promise<string> {
  if (await wasSeedingInterrupted(await ensureDatabase(DATABASE_NAME))) {
    await dropDatabase(DATABASE_NAME);
  }
  return ensureDatabase(DATABASE_NAME);
}

function createPageConfigPlugin(pageConfig: PageConfig): Plugin {
  const json = JSON.stringify(pageConfig).replaceAll('<', '\\u003c');
  return {
    name: 'page-config',
    transformIndexHtml: () => [
      { tag: 'script', children: `window.pageConfig = ${json};` },
    ],
  };
}

function formatSummary(
  pageUrl: string,
  { serverUrl, apiKey, logins }: PageConfig,
) {
  const loginLines = logins.map(
    ({ username, password, description }) =>
      `    ${username.padEnd(12)}${password.padEnd(18)}${description}`,
  );
  return `
  Vanround is running. Open ${pageUrl}

  Test logins
${loginLines.join('\n')}

  API           ${serverUrl}
  Dispatch key  ${apiKey}

`;
}

runService(async addCleanup => {
  const port = parsePort(process.env.PORT);
  const databaseUrl = await prepareDatabase();
  const api = await startApiServer({
    databaseUrl,
    mediaDirectory: MEDIA_DIRECTORY,
    port,
  }).catch(error => {
    throw error.message.includes('EADDRINUSE')
      ? new Error(`Port ${port} is in use. Stop that process, or set PORT.`)
      : error;
  });
  addCleanup(api.close);

  const pageConfig = await prepareSampleFleet(databaseUrl, api.url);
  const vite = await createServer(
    mergeConfig(createViteConfig('development', api.url), {
      plugins: [createPageConfigPlugin(pageConfig)],
    }),
  );
  addCleanup(() => vite.close());
  await vite.listen();
  process.stdout.write(formatSummary(vite.resolvedUrls!.local[0]!, pageConfig));
});
