import type { PushMessage } from '@vanround/contract';

type PushHandler = (message: PushMessage) => void;

export interface PushChannel {
  /** Resolves with this install's push token. */
  register(): Promise<string>;
  /** A message arrived while the app runs. Returns the unsubscribe function. */
  onMessage(handler: PushHandler): () => void;
  /** The driver tapped a notification. Returns the unsubscribe function. */
  onOpen(handler: PushHandler): () => void;
}
