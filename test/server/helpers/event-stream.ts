import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import type { DispatchEvent } from '@vanround/contract/dispatch';

interface EventStreamOptions {
  after?: string;
  lastEventId?: string;
  onEvent?(event: DispatchEvent): void;
}

/** Follows `/dispatch/events/stream`, and collects what arrives in `events`. */
export async function openEventStream(
  serverUrl: string,
  apiKey: string,
  { after, lastEventId, onEvent }: EventStreamOptions = {},
) {
  const query = after ? `?after=${after}` : '';
  const request = get(`${serverUrl}/dispatch/events/stream${query}`, {
    headers: {
      authorization: `Bearer ${apiKey}`,
      ...(lastEventId && { 'last-event-id': lastEventId }),
    },
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  if (response.statusCode !== 200) {
    throw new Error(`Expected status 200, got ${response.statusCode}`);
  }

  const events: DispatchEvent[] = [];
  const lines = createInterface({ input: response });
  lines.on('line', line => {
    if (line.startsWith('data:')) {
      const event = JSON.parse(line.slice('data:'.length));
      events.push(event);
      onEvent?.(event);
    }
  });
  const closed = new Promise<void>(resolve => {
    lines.on('close', resolve).on('error', () => resolve());
    request.on('error', () => resolve());
  });
  return { events, closed, close: () => request.destroy() };
}
