import {
  findJobRefusal,
  type JobChangeRequest,
  type JobRefusal,
} from '@vanround/contract';
import { v4 as createUuid } from 'uuid';
import { getLocalTimestamp } from '../../../core/utils/timestamp.util';
import type { DriverContext } from '../../sync/interfaces/driver-context.interface';
import { selectJobById } from '../store/job.selector';

/** Resolves with the refusal, or with null once the change is stored. */
export async function submitJobChange(
  { devices, outbox, store }: DriverContext,
  jobId: string,
  status: JobChangeRequest['status'],
): Promise<JobRefusal | 'job_reassigned' | null> {
  const job = selectJobById(store.getState(), jobId);
  if (!job) {
    return 'job_reassigned';
  }
  const refusal = findJobRefusal(job, status);
  if (refusal) {
    return refusal;
  }
  const body = {
    changeId: createUuid(),
    status,
    statusAt: getLocalTimestamp(devices.clock),
  };
  await outbox.enqueueWrites([
    { kind: 'jobChange', label: job.reference, jobId, body },
  ]);
  return null;
}
