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

const WORKER_CONCURRENCY = 4;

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

function startRunner(context: Context, pgPool: pg.Pool) {
  return run({
    pgPool,
    logger: createWorkerLogger(context.logger),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    // With batching, a failure to record a task's result is the event
    // pool:fatalError. Without it, that failure is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: {
      [WEBHOOK_TASK]: withRootCause((payload, { job }) =>
        deliverWebhook(context, payload, job),
      ),
      [PUSH_TASK]: withRootCause(payload => deliverPush(context, payload)),
    },
  });
}

/** Delivers the webhooks and pushes that any process queues. Returns its stop function. */
export function startWorker(
  context: Context,
  databaseUrl: string,
): () => Promise<void> {
  const pool = createPool(databaseUrl, WORKER_CONCURRENCY, context.logger);
  let failedRunnerId: string | undefined;

  async function runUntilFailure(signal: AbortSignal) {
    if (failedRunnerId) {
      // Its jobs would otherwise stay locked for four hours.
      await pool.query('select graphile_worker.force_unlock_workers($1)', [
        [failedRunnerId],
      ]);
    }
    const runner = await startRunner(context, pool);
    const failure = new Promise((_resolve, reject) =>
      runner.events.once('pool:fatalError', ({ workerPool, error }) => {
        failedRunnerId = workerPool.id;
        reject(error);
      }),
    );
    if (!signal.aborted) {
      await Promise.race([failure, runner.promise, once(signal, 'abort')]);
    }
    if (signal.aborted) {
      await Promise.race([failure, runner.stop()]);
    }
  }

  const stopRunner = superviseTask(
    'The worker',
    context.logger,
    runUntilFailure,
  );
  return async () => {
    await stopRunner();
    await pool.end();
  };
}
