import { idSchema } from '@vanround/contract';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { loadEnvironment, parseDatabaseUrl } from '../settings';
import type { Database, Executor } from '../src/database/database';
import { withDatabase } from '../src/database/with-database';
import { getFleet } from '../src/fleet/fleet.service';

export function parseId(value: string): string {
  const result = idSchema.safeParse(value.trim());
  if (!result.success) {
    throw new InvalidArgumentError('Expected a UUID.');
  }
  return result.data;
}

export function createFleetOption(): Option {
  return new Option('--fleet <id>', 'fleet id')
    .argParser(parseId)
    .makeOptionMandatory();
}

function formatRecord(record: object): string {
  return Object.entries(record)
    .map(([name, value]) => `${name}: ${value ?? '-'}`)
    .join('\n');
}

/** Runs `task` on the database in DATABASE_URL and prints its result. */
export async function runTask(
  command: Command,
  task: (database: Database) => Promise<object | object[]>,
) {
  const result = await withDatabase(parseDatabaseUrl(loadEnvironment()), task);
  const output = command.optsWithGlobals().json
    ? JSON.stringify(result)
    : [result].flat().map(formatRecord).join('\n\n') || 'None';
  process.stdout.write(`${output}\n`);
}

/** Like `runTask`, for the existing fleet that the `--fleet` option names. */
export function runFleetTask(
  command: Command,
  task: (db: Executor, fleetId: string) => Promise<object | object[]>,
) {
  return runTask(command, async ({ db }) => {
    const fleet = await getFleet(db, command.opts<{ fleet: string }>().fleet);
    return task(db, fleet.id);
  });
}
