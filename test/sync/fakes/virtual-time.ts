import { setImmediate } from 'node:timers/promises';
import { HOUR_MS } from '../../server';

export const START_TIME_MS = Date.parse('2026-03-02T05:30:00+01:00');

interface Timer {
  dueAtMs: number;
  callback(): void;
}

export type VirtualTime = ReturnType<typeof createVirtualTime>;

/** The time of the server and the network. It stands still while real I/O is pending. */
export function createVirtualTime() {
  let nowMs = START_TIME_MS;
  const timers = new Set<Timer>();
  const pendingOperations = new Set<Promise<unknown>>();

  function startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueAtMs: nowMs + delayMs, callback };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  /** Resolves when only a timer can cause further work. */
  async function waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(pendingOperations);
      await setImmediate();
    } while (pendingOperations.size > 0);
  }

  /** Resolves with false if no timer is due by `limitMs`. */
  async function runNextTimer(limitMs: number): Promise<boolean> {
    const [timer] = [...timers].sort((a, b) => a.dueAtMs - b.dueAtMs);
    if (!timer || timer.dueAtMs > limitMs) {
      return false;
    }
    timers.delete(timer);
    nowMs = Math.max(nowMs, timer.dueAtMs);
    timer.callback();
    await waitUntilIdle();
    return true;
  }

  /** Runs timers until `condition` holds or `durationMs` has passed. Resolves with the condition. */
  async function advanceUntil(
    condition: () => boolean,
    durationMs: number,
  ): Promise<boolean> {
    const limitMs = nowMs + durationMs;
    await waitUntilIdle();
    while (!condition()) {
      if (!(await runNextTimer(limitMs))) {
        nowMs = limitMs;
        return false;
      }
    }
    return true;
  }

  return {
    getTime: () => nowMs,
    startTimer,
    waitUntilIdle,
    advanceUntil,

    async advanceBy(durationMs: number): Promise<void> {
      await advanceUntil(() => false, durationMs);
    },

    /** Advances no further than `promise` needs, and passes its result on. */
    async advanceUntilSettled<Result>(
      promise: Promise<Result>,
    ): Promise<Result> {
      let isSettled = false;
      Promise.allSettled([promise]).then(() => (isSettled = true));
      if (!(await advanceUntil(() => isSettled, HOUR_MS))) {
        throw new Error('The promise did not settle within one virtual hour');
      }
      return promise;
    },

    sleep: (durationMs: number) =>
      new Promise<void>(resolve => startTimer(resolve, durationMs)),

    /** Stops the time until `operation`, which does real I/O, has settled. */
    trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
      pendingOperations.add(operation);
      return operation.finally(() => pendingOperations.delete(operation));
    },
  };
}

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}
