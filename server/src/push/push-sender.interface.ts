import type { PushMessage } from '@vanround/contract';

export interface PushDelivery {
  /** The token that the phone registered with `POST /me/device`. */
  pushToken: string;
  message: PushMessage;
}

export interface PushSender {
  /** A rejected promise makes the server retry, so a phone may get a message twice. */
  send(delivery: PushDelivery): Promise<void>;
}
