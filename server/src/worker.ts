import { once } from 'node:events';
import { run, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from './context';
import { createPool } from './database/database';
import { WEBHOOK_TASK } from './event/event.repository';
import { deliverPush, PUSH_TASK } from './push/push.service';
import { getRootCause } from './shared/error.util';
import { createWorkerLogger } from './shared/logger.util';
import { superviseTask } from './shared/supervisor';
import { deliverWebhook } from './webhook/webhook-delivery.service';

const WORKER_CONCURRENCY = 8;
/** One connection listens. The tasks' own queries use the main pool. */
const QUEUE_POOL_SIZE = 2;

/** graphile-worker logs and stores a failed task's message. */
function withRootCause(task: Task): Task {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } catch (error) {
      throw getRootCause(error);
    }
  };
}

async function runWorker(
  context: Context,
  pgPool: pg.Pool,
  signal: AbortSignal,
) {
  const runner = await run({
    pgPool,
    logger: createWorkerLogger(context.logger),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    // Batching retries the update that records a task's result. Without it, a
    // database outage at that moment is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: {
      [WEBHOOK_TASK]: withRootCause((payload, { job }) =>
        deliverWebhook(context, payload, job),
      ),
      [PUSH_TASK]: withRootCause(payload => deliverPush(context, payload)),
    },
  });
  if (!signal.aborted) {
    await Promise.race([runner.promise, once(signal, 'abort')]);
  }
  if (signal.aborted) {
    await runner.stop();
  }
}

/** Delivers the webhooks and pushes that any process queues. Returns its stop function. */
export function startWorker(
  context: Context,
  databaseUrl: string,
): () => Promise<void> {
  const pool = createPool(databaseUrl, QUEUE_POOL_SIZE, context.logger);
  const stopWorker = superviseTask('The worker', context.logger, signal =>
    runWorker(context, pool, signal),
  );
  return async () => {
    await stopWorker();
    await pool.end();
  };
}
