import type { Clock } from '../devices';

/** For best-effort work. Each caller states why a failure is harmless. */
export function ignoreError(): void {}

/** Returns a function that runs tasks one at a time, in call order. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function runSerially<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`.
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/** Concurrent calls of the returned function share one run of `task`. */
export function createSingleFlight<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  let currentRun: Promise<Result> | null = null;
  return () => {
    currentRun ??= task().finally(() => {
      currentRun = null;
    });
    return currentRun;
  };
}

/** Resolves with null if `promise` has not settled after `timeoutMs`. */
export function raceTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
