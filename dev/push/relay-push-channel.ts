import { pushMessageSchema, type PushMessage } from '@vanround/contract';
import type { PushChannel } from '../../src/core/devices';
import { PUSH_RELAY_PATH } from './relay-path';

const RECONNECT_DELAY_MS = 2_000;

type PushHandler = (message: PushMessage) => void;

export interface RelayPushChannel extends PushChannel {
  /** Starts receiving, and reconnects until `disconnect` is called. */
  connect(): void;
  disconnect(): void;
  /** Calls the `onOpen` handlers, as a tap on the notification does. */
  openMessage(message: PushMessage): void;
}

interface RelayPushChannelOptions {
  serverUrl: string;
  /** Any string that is unique to the install. */
  pushToken: string;
}

function addHandler(handlers: Set<PushHandler>, handler: PushHandler) {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}

/** The client of the development push relay. It runs in browsers and in React Native. */
export function createRelayPushChannel({
  serverUrl,
  pushToken,
}: RelayPushChannelOptions): RelayPushChannel {
  const relayUrl = `${serverUrl.replace(/^http/, 'ws')}${PUSH_RELAY_PATH}?token=${encodeURIComponent(pushToken)}`;
  const messageHandlers = new Set<PushHandler>();
  const openHandlers = new Set<PushHandler>();
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect() {
    if (socket) {
      return;
    }
    clearTimeout(reconnectTimer);
    socket = new WebSocket(relayUrl);
    socket.onmessage = event => {
      const message = pushMessageSchema.parse(JSON.parse(event.data));
      messageHandlers.forEach(handler => handler(message));
    };
    socket.onclose = () => {
      socket = null;
      reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
    };
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    if (socket) {
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  return {
    connect,
    disconnect,
    register: async () => pushToken,
    onMessage: handler => addHandler(messageHandlers, handler),
    onOpen: handler => addHandler(openHandlers, handler),
    openMessage: message => openHandlers.forEach(handler => handler(message)),
  };
}
