/** Each lane sends one item at a time, so a photo never delays a record. */
export const LANES = ['record', 'photo'] as const;
export type Lane = (typeof LANES)[number];

export interface OutboxItem<Write = unknown> {
  id: string;
  write: Write;
  lane: Lane;
  /** Higher priorities are sent first, and equal ones by ascending `sequence`. */
  priority: number;
  sequence: number;
  /** Ids of the items that must leave the outbox before this one is sent. */
  dependsOn: string[];
  /** A `held` item waits to be completed, until `nextAttemptAtMs` at most; a `parked` item waits for the driver. */
  status: 'queued' | 'held' | 'parked';
  attempts: number;
  lastError: string | null;
  nextAttemptAtMs: number;
}

export type OutboxItemChanges = Partial<
  Pick<OutboxItem, 'status' | 'attempts' | 'lastError' | 'nextAttemptAtMs'>
>;

export type SendResult<Receipt> =
  | { outcome: 'delivered'; receipt: Receipt }
  | { outcome: 'retry' | 'park'; error: string };

export interface SendControl {
  signal: AbortSignal;
  /** `fraction` is between 0 and 1. Each call restarts the stall watchdog. */
  reportProgress(fraction: number): void;
}

export type Transport<Write, Receipt> = (
  write: Write,
  control: SendControl,
) => Promise<SendResult<Receipt>>;

/** The engine's view of the store. Every change must be visible in the next `getItems()`. */
export interface OutboxQueue<Write, Receipt> {
  /** In ascending `sequence`. */
  getItems(): readonly OutboxItem<Write>[];
  updateItems(itemIds: string[], changes: OutboxItemChanges): void;
  completeItem(item: OutboxItem<Write>, receipt: Receipt): void;
  /** `fraction` is null when the attempt has ended. */
  setProgress(itemId: string, fraction: number | null): void;
}
