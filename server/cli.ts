import { Command } from 'commander';
import { addFleetCommands } from './commands/fleet.commands';
import { addKeyCommands } from './commands/key.commands';
import { addWebhookCommands } from './commands/webhook.commands';
import { exitWithError } from './fatal-error';

const program = new Command('npm run fleet --')
  .description('Manages fleets, API keys and webhooks in DATABASE_URL.')
  .option('--json', 'print the result as one line of JSON')
  .configureHelp({ showGlobalOptions: true });

addFleetCommands(program);
addKeyCommands(program.command('key').description("Manage a fleet's API keys"));
addWebhookCommands(
  program.command('webhook').description("Manage a fleet's webhooks"),
);

program.parseAsync().catch(exitWithError);
