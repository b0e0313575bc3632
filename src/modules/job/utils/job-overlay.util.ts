import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  findJobRefusal,
  findStopRefusal,
  type Job,
  type Stop,
  type StopChangeRequest,
} from '@vanround/contract';
import type { WriteOfKind } from '../../sync/interfaces/driver-write.interface';
import { appendUnsentRecords } from '../../sync/utils/overlay.util';

export type JobWrite = WriteOfKind<'jobChange' | 'stopChange'>;

const applyStopChange = weakMapMemoize(
  (stop: Stop, change: StopChangeRequest): Stop => ({
    ...stop,
    status: change.status,
    statusAt: change.statusAt,
    failReason: change.failReason ?? null,
    proofs: appendUnsentRecords(stop.proofs, change.proofs ?? []),
  }),
);

// `writes` is a rest parameter, so that the cache compares each write and not the array.
const applyJobWrites = weakMapMemoize(
  (job: Job, ...writes: JobWrite[]): Job => {
    const stopsById = new Map(job.stops.map(stop => [stop.id, stop]));
    let status = job.status;
    for (const write of writes) {
      if (write.kind === 'stopChange') {
        const stop = stopsById.get(write.stopId);
        if (
          stop &&
          !findStopRefusal(
            { jobStatus: status, stopStatus: stop.status },
            write.body,
          )
        ) {
          stopsById.set(stop.id, applyStopChange(stop, write.body));
        }
      } else if (
        !findJobRefusal(
          { status, stops: [...stopsById.values()] },
          write.body.status,
        )
      ) {
        status = write.body.status;
      }
    }
    return { ...job, status, stops: [...stopsById.values()] };
  },
);

/**
 * Applies the `writes` that the server would accept, so a cancelled job stays as the server has it.
 * Unchanged jobs and stops keep their identity between calls, and their rows do not render again.
 */
export function overlayJobs(jobs: Job[], writes: JobWrite[]): Job[] {
  const writesByJobId = new Map(jobs.map(job => [job.id, [] as JobWrite[]]));
  for (const write of writes) {
    writesByJobId.get(write.jobId)?.push(write);
  }
  return jobs.map(job => {
    const jobWrites = writesByJobId.get(job.id);
    return jobWrites?.length ? applyJobWrites(job, ...jobWrites) : job;
  });
}
