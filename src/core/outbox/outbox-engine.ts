import type { Clock } from '../devices';
import {
  findLeastAttemptedItem,
  findUnblockedItems,
  getBackoffMs,
  getRemainingDelayMs,
} from './outbox-schedule';
import {
  LANES,
  type Lane,
  type OutboxItem,
  type OutboxQueue,
  type SendResult,
  type Transport,
} from './outbox.interface';
import { sendWithWatchdog } from './send-with-watchdog';

// A lane pauses after each round of failures. Otherwise an outage would cost one request per item.
const FAILURES_PER_ROUND = 3;

interface Attempt {
  completion: Promise<void>;
  abortIfStalled(): void;
  /** Set by `sendAllNow`: the attempt began on the previous link, so its failure causes no backoff. */
  shouldRetryAtOnce: boolean;
}

interface LaneState {
  name: Lane;
  attempt: Attempt | null;
  consecutiveFailures: number;
  pausedUntilMs: number;
  cancelTimer?: () => void;
}

interface EngineOptions<Write, Receipt> {
  queue: OutboxQueue<Write, Receipt>;
  transport: Transport<Write, Receipt>;
  clock: Clock;
}

/** Decides which item is sent when. It knows nothing about an item's content. */
export function createOutboxEngine<Write, Receipt>({
  queue,
  transport,
  clock,
}: EngineOptions<Write, Receipt>) {
  let isStopped = false;
  const lanes = LANES.map((name): LaneState => ({
    name,
    attempt: null,
    consecutiveFailures: 0,
    pausedUntilMs: 0,
  }));

  function scheduleLane(lane: LaneState): void {
    lane.cancelTimer?.();
    if (isStopped || lane.attempt) {
      return;
    }
    const nowMs = clock.getTime();
    const pauseMs = getRemainingDelayMs(lane.pausedUntilMs, nowMs);
    const getDelayMs = (item: OutboxItem) =>
      Math.max(pauseMs, getRemainingDelayMs(item.nextAttemptAtMs, nowMs));

    const items = findUnblockedItems(queue.getItems(), lane.name);
    const dueItems = items.filter(item => getDelayMs(item) === 0);
    // In strict order, items that always fail would use up every round and starve the rest.
    const isLastOfRound =
      (lane.consecutiveFailures + 1) % FAILURES_PER_ROUND === 0;
    const nextItem = isLastOfRound
      ? findLeastAttemptedItem(dueItems)
      : dueItems[0];
    if (nextItem) {
      startAttempt(lane, nextItem);
    } else if (items.length > 0) {
      lane.cancelTimer = clock.startTimer(
        () => scheduleLane(lane),
        Math.min(...items.map(getDelayMs)),
      );
    }
  }

  function startAttempt(lane: LaneState, item: OutboxItem<Write>): void {
    const onProgress = (fraction: number) =>
      queue.setProgress(item.id, fraction);
    if (item.status === 'held') {
      queue.updateItems([item.id], { status: 'queued' });
    }
    onProgress(0);
    const send = sendWithWatchdog({ item, transport, clock, onProgress });
    lane.attempt = {
      completion: send.result.then(result => finishAttempt(lane, item, result)),
      abortIfStalled: send.abortIfStalled,
      shouldRetryAtOnce: false,
    };
  }

  function finishAttempt(
    lane: LaneState,
    item: OutboxItem<Write>,
    result: SendResult<Receipt>,
  ): void {
    const shouldRetryAtOnce = lane.attempt?.shouldRetryAtOnce;
    lane.attempt = null;
    queue.setProgress(item.id, null);
    if (result.outcome === 'delivered') {
      queue.completeItem(item, result.receipt);
      resumeLanes();
      return;
    }
    const failure = { attempts: item.attempts + 1, lastError: result.error };
    if (result.outcome === 'park') {
      queue.updateItems([item.id], { ...failure, status: 'parked' });
    } else if (shouldRetryAtOnce) {
      queue.updateItems([item.id], failure);
    } else {
      queue.updateItems([item.id], {
        ...failure,
        nextAttemptAtMs: clock.getTime() + getBackoffMs(failure.attempts),
      });
      countLaneFailure(lane);
    }
    scheduleLane(lane);
  }

  function countLaneFailure(lane: LaneState): void {
    lane.consecutiveFailures += 1;
    if (lane.consecutiveFailures % FAILURES_PER_ROUND === 0) {
      const roundCount = lane.consecutiveFailures / FAILURES_PER_ROUND;
      lane.pausedUntilMs = clock.getTime() + getBackoffMs(roundCount);
    }
  }

  /** Ends the lane-wide pauses and sends what is due. Each item keeps its own backoff. */
  function resumeLanes(): void {
    for (const lane of lanes) {
      lane.consecutiveFailures = 0;
      lane.pausedUntilMs = 0;
      scheduleLane(lane);
    }
  }

  return {
    resumeLanes,

    /** Restarts the engine if it is stopped, and skips every backoff. A hold still applies. */
    sendAllNow(): void {
      isStopped = false;
      const delayedIds = queue
        .getItems()
        .filter(item => item.status === 'queued' && item.nextAttemptAtMs > 0)
        .map(item => item.id);
      if (delayedIds.length > 0) {
        queue.updateItems(delayedIds, { nextAttemptAtMs: 0 });
      }
      for (const { attempt } of lanes) {
        if (attempt) {
          attempt.shouldRetryAtOnce = true;
          attempt.abortIfStalled();
        }
      }
      resumeLanes();
    },

    /** Attempts that are in flight still finish. */
    stopSending(): void {
      isStopped = true;
      lanes.forEach(lane => lane.cancelTimer?.());
    },

    /** Resolves when nothing is in flight in `laneNames`. Items may remain that are not due. */
    async waitUntilIdle(laneNames: readonly Lane[] = LANES): Promise<void> {
      const watchedLanes = lanes.filter(lane => laneNames.includes(lane.name));
      while (watchedLanes.some(lane => lane.attempt)) {
        await Promise.all(watchedLanes.map(lane => lane.attempt?.completion));
      }
    },
  };
}
