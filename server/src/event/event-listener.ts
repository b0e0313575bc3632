import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from 'pino';
import { serializeError } from '../shared/error.util';
import { EVENT_CHANNEL } from './event.repository';

const RECONNECT_DELAY_MS = 1_000;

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
  const stopController = new AbortController();
  const { signal } = stopController;

  async function listenUntilDisconnected() {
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

  async function listenUntilStopped() {
    while (!signal.aborted) {
      try {
        await listenUntilDisconnected();
      } catch (error) {
        logger.debug(
          { error: serializeError(error) },
          'Event listener disconnected',
        );
        await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => {});
      }
    }
  }

  const stopped = listenUntilStopped();
  return {
    subscribe(fleetId, onChange) {
      subscribers.on(fleetId, onChange);
      return () => subscribers.off(fleetId, onChange);
    },
    stop() {
      stopController.abort();
      return stopped;
    },
  };
}
