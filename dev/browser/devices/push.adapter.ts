import type { Connectivity } from '../../../src/core/devices';
import {
  createRelayPushChannel,
  type RelayPushChannel,
} from '../../push/relay-push-channel';

const PUSH_TOKEN_KEY = 'vanround-push-token';

export function createPushChannel(
  serverUrl: string,
  connectivity: Connectivity,
): RelayPushChannel {
  const pushToken = localStorage.getItem(PUSH_TOKEN_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PUSH_TOKEN_KEY, pushToken);

  const channel = createRelayPushChannel({ serverUrl, pushToken });
  connectivity.subscribe(isConnected =>
    isConnected ? channel.connect() : channel.disconnect(),
  );
  return channel;
}
