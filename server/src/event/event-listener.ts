import { EventEmitter, once } from 'node:events';
import type pg from 'pg';
import type { Logger } from 'pino';
import { superviseTask } from '../shared/supervisor';
import { EVENT_CHANNEL } from './event.repository';

export interface EventListener {
  /** Calls `onChange` when the fleet may have new events. Returns the unsubscriber. */
  subscribe(fleetId: string, onChange: () => void): () => void;
  stop(): Promise<void>;
}

/** Listens for the events that any process commits, and reconnects when needed. */
export function startEventListener(
  pool: pg.Pool,
  logger: Logger,
): EventListener {
  const subscribers = new EventEmitter().setMaxListeners(Infinity);

  async function listenUntilDisconnected(signal: AbortSignal) {
    const client = await pool.connect();
    try {
      client.on('notification', ({ payload = '' }) =>
        subscribers.emit(payload),
      );
      await client.query(`listen ${EVENT_CHANNEL}`);
      // Notifications are lost while there is no connection.
      subscribers.eventNames().forEach(fleetId => subscribers.emit(fleetId));
      await once(client, 'end', { signal });
    } finally {
      client.release(true);
    }
  }

  return {
    subscribe(fleetId, onChange) {
      subscribers.on(fleetId, onChange);
      return () => subscribers.off(fleetId, onChange);
    },
    stop: superviseTask('The event listener', logger, listenUntilDisconnected),
  };
}
