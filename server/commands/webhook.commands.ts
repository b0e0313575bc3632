import { InvalidArgumentError, type Command } from 'commander';
import {
  addWebhook,
  listFailedDeliveries,
  listWebhooks,
  removeWebhook,
  sendTestEvent,
} from '../src/webhook/webhook.service';
import { isSecureUrl } from '../settings';
import {
  createFleetOption,
  parseId,
  runFleetTask,
  runTask,
} from './command.util';

function parseWebhookUrl(value: string): string {
  const url = URL.canParse(value) ? new URL(value) : undefined;
  if (!url || !isSecureUrl(url) || url.username || url.password) {
    throw new InvalidArgumentError(
      'Expected an https URL without credentials (http only for a loopback host).',
    );
  }
  return url.href;
}

export function addWebhookCommands(parent: Command) {
  parent
    .command('add')
    .description(
      "Send the fleet's new events to a URL; prints the signing secret",
    )
    .addOption(createFleetOption())
    .requiredOption('--url <url>', "the receiver's address", parseWebhookUrl)
    .action(({ url }: { url: string }, command: Command) =>
      runFleetTask(command, (db, fleetId) => addWebhook(db, fleetId, url)),
    );

  parent
    .command('list')
    .description('List the webhooks')
    .addOption(createFleetOption())
    .action((_options: unknown, command: Command) =>
      runFleetTask(command, listWebhooks),
    );

  parent
    .command('failures')
    .description('List the deliveries whose latest attempt failed')
    .addOption(createFleetOption())
    .action((_options: unknown, command: Command) =>
      runFleetTask(command, listFailedDeliveries),
    );

  parent
    .command('test')
    .description('Send one signed webhook.test event')
    .argument('<webhook-id>', 'from "webhook list"', parseId)
    .action((webhookId: string, _options: unknown, command: Command) =>
      runTask(command, ({ db }) => sendTestEvent(db, webhookId)),
    );

  parent
    .command('remove')
    .description('Remove a webhook and drop its queued deliveries')
    .argument('<webhook-id>', 'from "webhook list"', parseId)
    .action((webhookId: string, _options: unknown, command: Command) =>
      runTask(command, ({ db }) => removeWebhook(db, webhookId)),
    );
}
