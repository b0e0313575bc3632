import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Sends graphile-worker's messages to `logger`, without their job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    const isFailure = ['error', 'warning'].includes(level);
    logger[isFailure ? 'warn' : 'debug'](message);
  });
}
