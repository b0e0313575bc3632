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

/**
 * The CTEs that number and store the rows of a preceding CTE `new_events` (type,
 * record_id, position from 1), queue their webhooks and notify the streams. The
 * statement must select from `appended_events`, and takes `fleetId` and `now`.
 */
export function createAppendEventsCtes(db: Executor) {
  const eventCount = sql`(select count(*) from new_events)`;
  return [
    db.$with('counter', {}).as(sql`
      update event_counters set last_event_id = last_event_id + ${eventCount}
      where fleet_id = ${sql.placeholder('fleetId')} and ${eventCount} > 0
      returning
        fleet_id,
        last_event_id - ${eventCount} as previous_id,
        pg_notify(${EVENT_CHANNEL}, fleet_id::text)`),
    db.$with('stored_events', {}).as(sql`
      insert into events (fleet_id, id, type, record_id, created_at)
      select fleet_id, previous_id + position, type, record_id, ${sql.placeholder('now')}
      from counter, new_events
      returning fleet_id, id, type`),
    db.$with('appended_events', {}).as(sql`
      select count(graphile_worker.add_job(
        ${WEBHOOK_TASK},
        json_build_object('webhookId', webhooks.id, 'eventId', stored_events.id),
        priority => case when type like 'incident.%' then -1 else 1 end))
      from stored_events join webhooks using (fleet_id)`),
  ];
}

function prepareAppendEvents(db: Executor) {
  const types = sql.placeholder('types');
  const recordIds = sql.placeholder('recordIds');
  const newEvents = db.$with('new_events', {}).as(sql`
    select * from unnest(${types}::text[], ${recordIds}::uuid[])
    with ordinality as new_event (type, record_id, position)`);
  return db
    .with(newEvents, ...createAppendEventsCtes(db))
    .select({})
    .from(sql`appended_events`)
    .prepare('append_events');
}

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
