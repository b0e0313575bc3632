import { run, type Runner, type Task } from 'graphile-worker';
import type { Context } from './context';
import { WEBHOOK_TASK } from './event/event.repository';
import { deliverPush, PUSH_TASK } from './push/push.service';
import { getRootCause } from './shared/error.util';
import { createWorkerLogger } from './shared/logger.util';
import { deliverWebhook } from './webhook/webhook-delivery.service';
import type { Database } from './database/database';

const WORKER_CONCURRENCY = 8;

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

/** Starts delivering the webhooks and pushes that any process has queued. */
export function startWorker(
  context: Context,
  { pool }: Database,
): Promise<Runner> {
  return run({
    pgPool: pool,
    logger: createWorkerLogger(context.logger),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: {
      [WEBHOOK_TASK]: withRootCause((payload, { job }) =>
        deliverWebhook(context, payload, job),
      ),
      [PUSH_TASK]: withRootCause(payload => deliverPush(context, payload)),
    },
  });
}
