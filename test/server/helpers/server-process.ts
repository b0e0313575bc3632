import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { scripts } from '../../../package.json';
import { createTestDatabase } from './test-database';

type Environment = Record<string, string | undefined>;

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** The heap limits of `npm run server`, so that benchmarks measure what is deployed. */
const SERVER_HEAP_FLAGS = scripts.server.match(/--\S+=\d+/g) ?? [];

function createSpawnOptions(environment: Environment) {
  return { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...environment } };
}

/** Runs `server/main.ts` or `server/cli.ts` until it exits. */
export function runEntryPoint(
  entryPoint: 'main' | 'cli',
  args: string[],
  environment: Environment,
) {
  return new Promise<{
    exitCode: number | null;
    stdout: string;
    stderr: string;
  }>(resolve => {
    const child = execFile(
      process.execPath,
      ['--require', 'tsx/cjs', `server/${entryPoint}.ts`, ...args],
      createSpawnOptions(environment),
      (_error, stdout, stderr) =>
        resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** Starts a script that prints `{"url": ...}` on a line once it is listening. */
export async function spawnServer(
  scriptPath: string,
  environment: Environment,
  nodeFlags: string[] = [],
) {
  const child = spawn(
    process.execPath,
    [...nodeFlags, '--require', 'tsx/cjs', scriptPath],
    {
      ...createSpawnOptions(environment),
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  let url: string | undefined;
  for await (const line of createInterface({ input: child.stdout })) {
    url = JSON.parse(line).url;
    if (url) {
      break;
    }
  }
  if (!url) {
    throw new Error(`${scriptPath} exited before listening`);
  }
  child.stdout.removeAllListeners('data').resume();

  return {
    url,
    pid: child.pid!,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** A database and a media directory for production servers in processes of their own. */
export async function createDeployment(overrides: Environment = {}) {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'vanround-media-'));
  const environment = {
    DATABASE_URL: database.url,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'https://vanround.test',
    MEDIA_URL: pathToFileURL(mediaDirectory).href,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...overrides,
  };
  const servers: ServerProcess[] = [];

  /** Runs `npm run fleet -- ARGS --json` and returns the parsed result. */
  async function runFleetCommand(...args: string[]) {
    const { exitCode, stdout, stderr } = await runEntryPoint(
      'cli',
      [...args, '--json'],
      environment,
    );
    if (exitCode !== 0) {
      throw new Error(stderr);
    }
    return JSON.parse(stdout);
  }

  return {
    database,
    mediaDirectory,
    environment,
    runFleetCommand,
    createFleet: (): Promise<{ fleetId: string; apiKey: string }> =>
      runFleetCommand(
        'create',
        '--name=Test Fleet',
        '--time-zone=Europe/Berlin',
      ),
    async startServer() {
      const server = await spawnServer(
        'server/main.ts',
        environment,
        SERVER_HEAP_FLAGS,
      );
      servers.push(server);
      return server;
    },
    async close() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
