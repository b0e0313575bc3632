import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { serializeError } from './error.util';

const RESTART_DELAY_MS = 1_000;

/**
 * Runs `task` and restarts it whenever it ends, as it does when the database is
 * unreachable. Returns the function that aborts `signal` and waits for the task.
 */
export function superviseTask(
  name: string,
  logger: Logger,
  task: (signal: AbortSignal) => Promise<void>,
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted() {
    while (!signal.aborted) {
      await task(signal).catch(error => {
        if (!signal.aborted) {
          logger.warn({ error: serializeError(error) }, `${name} will restart`);
        }
      });
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(() => {});
    }
  }

  const stopped = runUntilAborted();
  return () => {
    controller.abort();
    return stopped;
  };
}
