import type { PushMessage } from '@vanround/contract';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createPushRelay } from './push-relay';
import { createRelayPushChannel } from './relay-push-channel';

// Node 20 has no global WebSocket.
vi.stubGlobal('WebSocket', WebSocket);

const createMessage = (): PushMessage => ({ type: 'job', jobId: randomUUID() });

async function startRelay() {
  const relay = createPushRelay();
  const server = createServer().listen(0, '127.0.0.1');
  relay.attachToServer(server);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const channel = createRelayPushChannel({
    serverUrl: `http://127.0.0.1:${port}`,
    pushToken: 'own',
  });
  onTestFinished(() => {
    channel.disconnect();
    relay.close();
    server.close();
  });
  const firstMessage = new Promise(resolve => channel.onMessage(resolve));
  return { relay, server, channel, firstMessage };
}

test('delivers a message only to the phone with its token', async () => {
  const { relay, server, channel, firstMessage } = await startRelay();
  const expected = createMessage();
  channel.connect();
  await once(server, 'upgrade');

  relay.sendMessage('other', createMessage());
  relay.sendMessage('own', expected);

  expect(await firstMessage).toEqual(expected);
});

test('queues a message until the phone connects', async () => {
  const { relay, channel, firstMessage } = await startRelay();
  const expected = createMessage();

  relay.sendMessage('own', expected);
  channel.connect();

  expect(await firstMessage).toEqual(expected);
});
