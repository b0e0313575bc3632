import { once } from 'node:events';
import { finished } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventIdSchema } from '@vanround/contract/dispatch';
import { createSession } from 'better-sse';
import type { Request, Response } from 'express';
import { getBearerToken } from '../auth/authenticate';
import type { FleetScope } from '../context';
import { findFleetIdByKey } from '../fleet/api-key.service';
import { parseInput } from '../shared/validation.util';
import { getLastEventId } from './event.repository';
import { readEvents } from './event.service';

const BATCH_SIZE = 100;
/** Under load, one read serves all the events of this interval. */
const MIN_READ_INTERVAL_MS = 100;
/** An idle stream also checks, to notice a revoked key or a lost notification. */
const MAX_READ_INTERVAL_MS = 5_000;

/** Yields each batch of events after `cursor`, possibly empty, until `signal` aborts. */
async function* followEvents(
  scope: FleetScope,
  cursor: string,
  signal: AbortSignal,
) {
  let mayHaveEvents = true;
  const unsubscribe = scope.eventListener.subscribe(scope.fleetId, () => {
    mayHaveEvents = true;
  });
  try {
    for (let after = cursor; !signal.aborted;) {
      // Cleared before the read, so a commit during the read causes another.
      mayHaveEvents = false;
      const page = await readEvents(scope, { after, limit: BATCH_SIZE });
      after = page.lastReadId;
      yield page.items;

      if (page.nextCursor === null) {
        const deadline = performance.now() + MAX_READ_INTERVAL_MS;
        do {
          await sleep(MIN_READ_INTERVAL_MS, undefined, { signal });
        } while (!mayHaveEvents && performance.now() < deadline);
      }
    }
  } finally {
    unsubscribe();
  }
}

/** Aborts when the client disconnects or the server shuts down. */
function createStreamSignal(
  { shutdownSignal }: FleetScope,
  response: Response,
): AbortSignal {
  const controller = new AbortController();
  const abort = () => controller.abort();
  finished(response, abort);
  shutdownSignal.addEventListener('abort', abort, {
    signal: controller.signal,
  });
  if (shutdownSignal.aborted) {
    abort();
  }
  return controller.signal;
}

/** Sends the fleet's events as server-sent events, for as long as the key is valid. */
export async function streamEvents(
  scope: FleetScope,
  after: string | undefined,
  { request, response }: { request: Request; response: Response },
) {
  const { db, fleetId } = scope;
  const cursor =
    parseInput(
      eventIdSchema.optional(),
      request.get('Last-Event-ID') || after,
    ) ?? (await getLastEventId(db, fleetId));
  const signal = createStreamSignal(scope, response);
  const session = await createSession(request, response, { keepAlive: null });

  try {
    for await (const events of followEvents(scope, cursor, signal)) {
      if (!(await findFleetIdByKey(db, getBearerToken(request)))) {
        break;
      }
      await session.batch(buffer => {
        events.forEach(event => buffer.push(event, event.type, event.id));
        if (events.length === 0) {
          buffer.comment('keep-alive').dispatch();
        }
      });
      if (response.writableNeedDrain) {
        await once(response, 'drain', { signal });
      }
    }
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
  }
  response.end();
}
