import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface ReceivedRequest {
  path?: string;
  headers: Record<string, string>;
  body: string;
}

/** A loopback receiver that answers with `status`, or resets connections while `isDown`. */
export async function startWebhookReceiver() {
  const state = { status: 204, isDown: false };
  const requests: ReceivedRequest[] = [];
  const server = createServer(async (request, response) => {
    if (state.isDown) {
      request.socket.resetAndDestroy();
      return;
    }
    const headers = request.headers as Record<string, string>;
    requests.push({ path: request.url, headers, body: await text(request) });
    response.writeHead(state.status, { location: '/redirected' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/events`,
    requests,
    close() {
      server.close().closeAllConnections();
    },
  });
}
