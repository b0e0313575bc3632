import { createFleetRequestSchema } from '@vanround/contract/dispatch';
import type { Command } from 'commander';
import { createFleet, listFleets } from '../src/fleet/fleet.service';
import { parseInput } from '../src/shared/validation.util';
import { runTask } from './command.util';

export function addFleetCommands(parent: Command) {
  parent
    .command('create')
    .description('Create a fleet and print its first API key, once')
    .requiredOption('--name <name>', 'the name that drivers see')
    .requiredOption('--time-zone <zone>', 'IANA name, such as Europe/Berlin')
    .option('--dispatch-phone <number>', 'the number behind "Call dispatch"')
    .action((options: unknown, command: Command) => {
      const request = parseInput(createFleetRequestSchema, options);
      return runTask(command, database => createFleet(database, request));
    });

  parent
    .command('list')
    .description('List the fleets')
    .action((_options: unknown, command: Command) =>
      runTask(command, ({ db }) => listFleets(db)),
    );
}
