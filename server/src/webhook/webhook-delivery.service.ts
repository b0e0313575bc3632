import { idSchema } from '@vanround/contract';
import { and, eq } from 'drizzle-orm';
import type { Job } from 'graphile-worker';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { Context } from '../context';
import { listEventRows } from '../event/event.repository';
import { renderEvents } from '../event/event.service';
import { getRootCause } from '../shared/error.util';
import { toTimestamp } from '../shared/time.util';
import { failedDeliveries, webhooks, type WebhookRow } from './webhook.table';

const DELIVERY_TIMEOUT_MS = 15_000;

const payloadSchema = z.object({ webhookId: idSchema, eventId: z.int() });

/** Posts one signed event, and throws unless the receiver answers 2xx. */
export async function postEvent(
  { url, secret, fleetId }: WebhookRow,
  event: { id: string },
): Promise<number> {
  // The same on every attempt, so a receiver can discard duplicates.
  const messageId = `msg_${fleetId}_${event.id}`;
  const sentAt = new Date();
  const body = JSON.stringify(event);
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
    },
    body,
    // Only the operator chooses where events go.
    redirect: 'manual',
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`The receiver answered with status ${response.status}`);
  }
  return response.status;
}

/** One attempt at a queued delivery. graphile-worker retries it if this throws. */
export async function deliverWebhook(
  context: Context,
  payload: unknown,
  job: Job,
) {
  const { db, clock } = context;
  const { webhookId, eventId } = payloadSchema.parse(payload);
  const [webhook] = await db
    .select()
    .from(webhooks)
    .where(eq(webhooks.id, webhookId));
  if (!webhook) {
    return;
  }
  const { fleetId } = webhook;
  const rows = await listEventRows(db, {
    fleetId,
    after: String(eventId - 1),
    limit: 1,
  });
  const [event] = await renderEvents({ ...context, fleetId }, rows);

  try {
    if (event) {
      await postEvent(webhook, event);
    }
  } catch (error) {
    const failure = {
      attemptCount: job.attempts,
      lastAttemptAt: toTimestamp(clock.now()),
      lastError: getRootCause(error).message,
      willRetry: job.attempts < job.max_attempts,
    };
    await db
      .insert(failedDeliveries)
      .values({ webhookId, eventId, ...failure })
      .onConflictDoUpdate({
        target: [failedDeliveries.webhookId, failedDeliveries.eventId],
        set: failure,
      });
    throw error;
  }
  await db
    .delete(failedDeliveries)
    .where(
      and(
        eq(failedDeliveries.webhookId, webhookId),
        eq(failedDeliveries.eventId, eventId),
      ),
    );
}
