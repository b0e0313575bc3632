import { setImmediate } from 'node:timers/promises';
import { waitForever, type VirtualTime } from './virtual-time';

export class AppKilledError extends Error {}

export type AppProcess = ReturnType<typeof createAppProcess>;

/** One run of the app. After a kill, its device calls never settle and its timers never fire. */
export function createAppProcess(time: VirtualTime) {
  let isAlive = true;
  let remainingKillPoints = Infinity;
  let onScheduledKill: (() => void) | undefined;
  /** Null while timers run. */
  let frozenCallbacks: Set<() => void> | null = null;
  const killListeners = new Set<(error: AppKilledError) => void>();

  function kill(): void {
    isAlive = false;
    killListeners.forEach(listener =>
      listener(new AppKilledError('The app process was killed')),
    );
  }

  async function passKillPoint(): Promise<void> {
    await time.trackOperation(setImmediate());
    remainingKillPoints -= 1;
    if (isAlive && remainingKillPoints === 0) {
      kill();
      onScheduledKill?.();
    }
    if (!isAlive) {
      await waitForever();
    }
  }

  return {
    kill,
    isAlive: () => isAlive,

    /** Each device call has two kill points: before its effect, and before its result. 1 is the next. */
    scheduleKill(killPointCount: number, onKill?: () => void): void {
      onScheduledKill = onKill;
      remainingKillPoints = killPointCount;
    },

    /** Rejects with `AppKilledError` if the process is killed before `promise` settles. */
    rejectOnKill: <Result>(promise: Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        killListeners.add(reject);
        promise
          .then(resolve, reject)
          .finally(() => killListeners.delete(reject));
      }),

    /** Ties a device, all of whose methods are asynchronous, to this process. */
    attachDevice<Device extends object>(device: Device): Device {
      const methods = Object.entries(device).map(([name, method]) => [
        name,
        async (...args: unknown[]) => {
          await passKillPoint();
          return method(...args).finally(passKillPoint);
        },
      ]);
      return Object.fromEntries(methods);
    },

    startTimer(callback: () => void, delayMs: number): () => void {
      const runCallback = () => isAlive && callback();
      const cancelTimer = time.startTimer(
        () =>
          frozenCallbacks ? frozenCallbacks.add(runCallback) : runCallback(),
        delayMs,
      );
      return () => {
        cancelTimer();
        frozenCallbacks?.delete(runCallback);
      };
    },

    /** As on Android while the activity is paused. */
    freezeTimers(): void {
      frozenCallbacks ??= new Set();
    },

    resumeTimers(): void {
      frozenCallbacks?.forEach(runCallback => runCallback());
      frozenCallbacks = null;
    },
  };
}
