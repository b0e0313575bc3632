import type { Command } from 'commander';
import {
  createApiKey,
  listApiKeys,
  revokeApiKey,
} from '../src/fleet/api-key.service';
import {
  createFleetOption,
  parseId,
  runFleetTask,
  runTask,
} from './command.util';

export function addKeyCommands(parent: Command) {
  parent
    .command('create')
    .description('Create an API key and print it, once')
    .addOption(createFleetOption())
    .option('--name <name>', 'what the key is for', 'Unnamed key')
    .action(({ name }: { name: string }, command: Command) =>
      runFleetTask(command, (db, fleetId) => createApiKey(db, fleetId, name)),
    );

  parent
    .command('list')
    .description('List the API keys, without their secrets')
    .addOption(createFleetOption())
    .action((_options: unknown, command: Command) =>
      runFleetTask(command, listApiKeys),
    );

  parent
    .command('revoke')
    .description('Revoke an API key')
    .argument('<key-id>', 'from "key list"', parseId)
    .action((keyId: string, _options: unknown, command: Command) =>
      runTask(command, ({ db }) => revokeApiKey(db, keyId)),
    );
}
