import { findJobRefusal, type JobChangeRequest } from '@vanround/contract';
import type { DriverScope } from '../context';
import { loadOne } from '../database/record-loader';
import { runRefusableWrite } from '../event/write-transaction';
import { loadJobs, lockDriverJob, updateJobRow } from './job.repository';

/** A driver starts or completes a job. */
export function changeJobStatus(
  scope: DriverScope,
  id: string,
  { changeId, status, statusAt }: JobChangeRequest,
) {
  return runRefusableWrite(scope, async transaction => {
    const { appliedChangeIds } = await lockDriverJob(transaction, id);
    const job = await loadOne(transaction, loadJobs, id);
    if (appliedChangeIds.includes(changeId)) {
      return { record: job, refusal: null };
    }
    const refusal =
      job.driverId === scope.driverId
        ? findJobRefusal(job, status)
        : 'job_reassigned';
    if (refusal) {
      return { record: job, refusal };
    }

    const isStart = status === 'in_progress';
    await updateJobRow(transaction, id, {
      status,
      ...(isStart ? { startedAt: statusAt } : { completedAt: statusAt }),
      appliedChangeIds: [...appliedChangeIds, changeId],
    });
    transaction.emitEvent(isStart ? 'job.started' : 'job.completed', id);
    return { record: await loadOne(transaction, loadJobs, id), refusal: null };
  });
}
