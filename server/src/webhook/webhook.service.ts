import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_PAGE_SIZE } from '@vanround/contract';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/query.util';
import { requireFound } from '../shared/problem-error';
import { postEvent } from './webhook-delivery.service';
import { failedDeliveries, webhooks } from './webhook.table';

const webhookSummaryColumns = { webhookId: webhooks.id, url: webhooks.url };

export function addWebhook(db: Executor, fleetId: string, url: string) {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  return db
    .insert(webhooks)
    .values({ fleetId, url, secret })
    .returning({ ...webhookSummaryColumns, secret: webhooks.secret })
    .then(getOnlyRow);
}

export async function listWebhooks(db: Executor, fleetId: string) {
  return db
    .select(webhookSummaryColumns)
    .from(webhooks)
    .where(eq(webhooks.fleetId, fleetId))
    .orderBy(webhooks.url);
}

/** Its queued deliveries are dropped when they next run. */
export async function removeWebhook(db: Executor, webhookId: string) {
  const [webhook] = await db
    .delete(webhooks)
    .where(eq(webhooks.id, webhookId))
    .returning(webhookSummaryColumns);
  return requireFound(webhook, `webhook id ${webhookId}`);
}

/** Sends a `webhook.test` event once, outside the fleet's event log. */
export async function sendTestEvent(db: Executor, webhookId: string) {
  const [webhook] = await db
    .select()
    .from(webhooks)
    .where(eq(webhooks.id, webhookId));
  const event = {
    id: `test-${randomUUID()}`,
    type: 'webhook.test',
    timestamp: new Date().toISOString(),
    data: {},
  };
  const status = await postEvent(
    requireFound(webhook, `webhook id ${webhookId}`),
    event,
  );
  return { webhookId, status };
}

/** The newest deliveries whose latest attempt failed. */
export async function listFailedDeliveries(db: Executor, fleetId: string) {
  return db
    .select(getTableColumns(failedDeliveries))
    .from(failedDeliveries)
    .innerJoin(webhooks, eq(webhooks.id, failedDeliveries.webhookId))
    .where(eq(webhooks.fleetId, fleetId))
    .orderBy(desc(failedDeliveries.eventId))
    .limit(MAX_PAGE_SIZE);
}
