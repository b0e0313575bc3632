import type { Lane, OutboxItem } from './outbox.interface';

const INITIAL_BACKOFF_MS = 5_000;
const MAX_BACKOFF_MS = 600_000;

export function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** A delay above the longest backoff means that the clock was set back, so it counts as elapsed. */
export function getRemainingDelayMs(dueAtMs: number, nowMs: number): number {
  const delayMs = dueAtMs - nowMs;
  return delayMs > 0 && delayMs <= MAX_BACKOFF_MS ? delayMs : 0;
}

/** Returns the lane's items that are not parked and depend on nothing in the outbox, in sending order. */
export function findUnblockedItems<Write>(
  items: readonly OutboxItem<Write>[],
  lane: Lane,
): OutboxItem<Write>[] {
  const itemIds = new Set(items.map(item => item.id));
  return items
    .filter(
      item =>
        item.lane === lane &&
        item.status !== 'parked' &&
        !item.dependsOn.some(id => itemIds.has(id)),
    )
    .sort(compareSendingOrder);
}

/** Of several with equally few attempts, returns the first. */
export function findLeastAttemptedItem<Write>(
  items: readonly OutboxItem<Write>[],
): OutboxItem<Write> | undefined {
  const fewestAttempts = Math.min(...items.map(item => item.attempts));
  return items.find(item => item.attempts === fewestAttempts);
}

export function compareSendingOrder(
  first: OutboxItem,
  second: OutboxItem,
): number {
  return second.priority - first.priority || first.sequence - second.sequence;
}
