import type { DispatchEventType } from '@vanround/contract/dispatch';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/query.util';
import { eventCounters, events, type EventRow } from './event.table';

/** The PostgreSQL channel that announces new events. Its payload is the fleet id. */
export const EVENT_CHANNEL = 'vanround_events';
export const WEBHOOK_TASK = 'deliver_webhook';

export interface NewEvent {
  type: DispatchEventType;
  recordId: string;
}

// One statement, because the counter stays locked from here until the commit.
function prepareAppendEvents(db: Executor) {
  const fleetId = sql`${sql.placeholder('fleetId')}::uuid`;
  const types = sql`${sql.placeholder('types')}::text[]`;
  const counter = db.$with('counter', {}).as(sql`
    update event_counters
    set last_event_id = last_event_id + cardinality(${types})
    where fleet_id = ${fleetId}
    returning last_event_id - cardinality(${types}) as previous_id`);
  const inserted = db.$with('inserted', {}).as(sql`
    insert into events (fleet_id, id, type, record_id, created_at)
    select ${fleetId}, previous_id + position, type, record_id, ${sql.placeholder('now')}
    from counter, unnest(${types}, ${sql.placeholder('recordIds')}::uuid[])
      with ordinality as new_event (type, record_id, position)
    returning fleet_id, id, type`);
  const queueWebhook = sql`graphile_worker.add_job(
    ${WEBHOOK_TASK},
    json_build_object('webhookId', webhooks.id, 'eventId', inserted.id),
    priority => case when inserted.type like 'incident.%' then -1 else 1 end)`;

  return db
    .with(counter, inserted)
    .select({
      deliveryCount: sql`count(${queueWebhook})`,
      notification: sql`pg_notify(${EVENT_CHANNEL}, ${fleetId}::text)`,
    })
    .from(sql`inserted join webhooks using (fleet_id)`)
    .prepare('append_events');
}

/** Numbers and stores the events, queues their webhooks and notifies the streams. */
export async function appendEvents(
  db: Executor,
  fleetId: string,
  now: string,
  newEvents: NewEvent[],
) {
  await db.getPrepared(prepareAppendEvents).execute({
    fleetId,
    now,
    types: newEvents.map(event => event.type),
    recordIds: newEvents.map(event => event.recordId),
  });
}

const prepareListEvents = (db: Executor) =>
  db
    .select()
    .from(events)
    .where(
      and(
        eq(events.fleetId, sql.placeholder('fleetId')),
        gt(events.id, sql.placeholder('after')),
      ),
    )
    .orderBy(events.id)
    .limit(sql.placeholder('limit'))
    .prepare('list_events');

export function listEventRows(
  db: Executor,
  query: { fleetId: string; after: string; limit: number },
): Promise<EventRow[]> {
  return db.getPrepared(prepareListEvents).execute(query);
}

export async function getLastEventId(
  db: Executor,
  fleetId: string,
): Promise<string> {
  const { lastEventId } = await db
    .select()
    .from(eventCounters)
    .where(eq(eventCounters.fleetId, fleetId))
    .then(getOnlyRow);
  return String(lastEventId);
}
