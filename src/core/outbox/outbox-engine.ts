import type { Clock } from '../devices';
import {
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

// Without a lane-wide pause, an outage would cost one request per queued item in every round.
const TOLERATED_LANE_FAILURES = 2;

interface LaneState {
  name: Lane;
  currentAttempt: Promise<void> | null;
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
  let isRunning = false;
  const lanes = LANES.map((name): LaneState => ({
    name,
    currentAttempt: null,
    consecutiveFailures: 0,
    pausedUntilMs: 0,
  }));

  function scheduleLane(lane: LaneState): void {
    lane.cancelTimer?.();
    if (!isRunning || lane.currentAttempt) {
      return;
    }
    const nowMs = clock.getTime();
    const pauseMs = getRemainingDelayMs(lane.pausedUntilMs, nowMs);
    const getDelayMs = (item: OutboxItem) =>
      Math.max(pauseMs, getRemainingDelayMs(item.nextAttemptAtMs, nowMs));

    const items = findUnblockedItems(queue.getItems(), lane.name);
    const dueItem = items.find(item => getDelayMs(item) === 0);
    if (dueItem) {
      lane.currentAttempt = attemptItem(lane, dueItem);
    } else if (items.length > 0) {
      lane.cancelTimer = clock.startTimer(
        () => scheduleLane(lane),
        Math.min(...items.map(getDelayMs)),
      );
    }
  }

  async function attemptItem(
    lane: LaneState,
    item: OutboxItem<Write>,
  ): Promise<void> {
    const onProgress = (fraction: number) =>
      queue.setProgress(item.id, fraction);
    onProgress(0);
    const result = await sendWithWatchdog({
      item,
      transport,
      clock,
      onProgress,
    });
    lane.currentAttempt = null;
    queue.setProgress(item.id, null);
    applyResult(lane, item, result);
  }

  function applyResult(
    lane: LaneState,
    item: OutboxItem<Write>,
    result: SendResult<Receipt>,
  ): void {
    if (result.outcome === 'delivered') {
      queue.completeItem(item, result.receipt);
      resumeLanes();
      return;
    }
    const failure = { attempts: item.attempts + 1, lastError: result.error };
    if (result.outcome === 'park') {
      queue.updateItems([item.id], { ...failure, status: 'parked' });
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
    const excessFailures = lane.consecutiveFailures - TOLERATED_LANE_FAILURES;
    if (excessFailures > 0) {
      lane.pausedUntilMs = clock.getTime() + getBackoffMs(excessFailures);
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

    /** Starts the engine if it is stopped, and skips every backoff. */
    sendAllNow(): void {
      isRunning = true;
      const delayedIds = queue
        .getItems()
        .filter(item => item.nextAttemptAtMs > 0)
        .map(item => item.id);
      if (delayedIds.length > 0) {
        queue.updateItems(delayedIds, { nextAttemptAtMs: 0 });
      }
      resumeLanes();
    },

    /** Attempts that are in flight still finish. */
    stopSending(): void {
      isRunning = false;
      lanes.forEach(lane => lane.cancelTimer?.());
    },

    /** Resolves when nothing is in flight. Items may remain that are not due. */
    async waitUntilIdle(): Promise<void> {
      while (lanes.some(lane => lane.currentAttempt)) {
        await Promise.all(lanes.map(lane => lane.currentAttempt));
      }
    },
  };
}
