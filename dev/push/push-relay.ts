import type { PushMessage } from '@vanround/contract';
import type { Server } from 'node:http';
import { WebSocket, WebSocketServer } from 'ws';
import { PUSH_RELAY_PATH } from './relay-path';

const MAX_QUEUED_MESSAGES = 20;

/** Stands in for a push vendor. Like one, it queues messages while a phone is offline. */
export function createPushRelay() {
  const socketServer = new WebSocketServer({
    noServer: true,
    path: PUSH_RELAY_PATH,
  });
  const tokensBySocket = new WeakMap<WebSocket, string>();
  const queuesByToken = new Map<string, PushMessage[]>();

  function sendMessage(pushToken: string, message: PushMessage) {
    const sockets = [...socketServer.clients].filter(
      socket =>
        tokensBySocket.get(socket) === pushToken &&
        socket.readyState === WebSocket.OPEN,
    );
    sockets.forEach(socket => socket.send(JSON.stringify(message)));
    if (sockets.length === 0) {
      const queue = [...(queuesByToken.get(pushToken) ?? []), message];
      queuesByToken.set(pushToken, queue.slice(-MAX_QUEUED_MESSAGES));
    }
  }

  function acceptSocket(socket: WebSocket, requestUrl = '') {
    const pushToken =
      new URLSearchParams(requestUrl.split('?')[1]).get('token') ?? '';
    socket.on('error', () => socket.terminate());
    tokensBySocket.set(socket, pushToken);
    const queue = queuesByToken.get(pushToken);
    queuesByToken.delete(pushToken);
    queue?.forEach(message => sendMessage(pushToken, message));
  }

  return {
    sendMessage,
    attachToServer(httpServer: Server) {
      httpServer.on('upgrade', (request, connection, head) =>
        socketServer.handleUpgrade(request, connection, head, socket =>
          acceptSocket(socket, request.url),
        ),
      );
    },
    close() {
      socketServer.close();
      socketServer.clients.forEach(socket => socket.terminate());
    },
  };
}
