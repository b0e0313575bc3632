import { randomUUID } from 'node:crypto';
import type { Job } from '@vanround/contract';
import type {
  CreateJobRequest,
  UpdateJobRequest,
} from '@vanround/contract/dispatch';
import type { FleetScope } from '../context';
import { hasChanges } from '../database/query.util';
import { loadOne } from '../database/record-loader';
import { lockWritableDriver } from '../driver/driver.repository';
import { runWrite } from '../event/write-transaction';
import { queuePush } from '../push/push.service';
import { ProblemError } from '../shared/problem-error';
import { toTimestamp } from '../shared/time.util';
import { fillStopIds, hasRouteChanged, saveRoute } from './job-route.service';
import { loadJobs, lockJob, updateJobRow } from './job.repository';
import { jobs } from './job.table';

function assertValidWindow({
  windowStart,
  windowEnd,
}: Pick<Job, 'windowStart' | 'windowEnd'>) {
  if (Date.parse(windowEnd) < Date.parse(windowStart)) {
    throw new ProblemError('malformed_request', {
      detail: `windowEnd: Must not precede windowStart, ${windowStart}`,
    });
  }
}

function assertEditable(job: Job) {
  if (job.status === 'cancelled') {
    throw new ProblemError('job_cancelled', { record: job });
  }
  if (job.status === 'completed') {
    throw new ProblemError('invalid_transition', {
      detail: 'A completed job cannot be changed',
      record: job,
    });
  }
}

export function createJob(
  scope: FleetScope,
  { stops, ...details }: CreateJobRequest,
) {
  assertValidWindow(details);
  return runWrite(scope, async transaction => {
    const id = randomUUID();
    await lockWritableDriver(transaction, details.driverId);
    await transaction.db.insert(jobs).values({
      ...details,
      id,
      fleetId: scope.fleetId,
      stopCount: stops.length,
      updatedAt: transaction.now,
    });
    await saveRoute(transaction, { id, stops: [] }, stops);
    transaction.emitEvent('job.created', id);
    await queuePush(transaction, details.driverId, { type: 'job', jobId: id });
    return loadOne(transaction, loadJobs, id);
  });
}

/** Changes a job's details, driver or route. Its status and finished stops stay. */
export function updateJob(
  scope: FleetScope,
  id: string,
  { stops, ...details }: UpdateJobRequest,
) {
  return runWrite(scope, async transaction => {
    if (details.driverId) {
      await lockWritableDriver(transaction, details.driverId);
    }
    const row = await lockJob(transaction, id);
    const job = await loadOne(transaction, loadJobs, id);
    assertEditable(job);
    const changes = {
      ...details,
      driverId: details.driverId ?? job.driverId,
      windowStart: toTimestamp(details.windowStart ?? job.windowStart),
      windowEnd: toTimestamp(details.windowEnd ?? job.windowEnd),
    };
    assertValidWindow(changes);

    const route = stops && fillStopIds(job, stops);
    if (route && hasRouteChanged(job, route)) {
      await saveRoute(transaction, job, route);
    } else if (!hasChanges(row, changes)) {
      return job;
    }
    await updateJobRow(transaction, id, {
      ...changes,
      stopCount: stops?.length,
      formerDriverIds: [...row.formerDriverIds, job.driverId].filter(
        driverId => driverId !== changes.driverId,
      ),
    });
    transaction.emitEvent('job.updated', id);
    for (const driverId of new Set([job.driverId, changes.driverId])) {
      await queuePush(transaction, driverId, { type: 'job', jobId: id });
    }
    return loadOne(transaction, loadJobs, id);
  });
}

export function cancelJob(scope: FleetScope, id: string) {
  return runWrite(scope, async transaction => {
    const { status, driverId } = await lockJob(transaction, id);
    if (status !== 'cancelled') {
      assertEditable(await loadOne(transaction, loadJobs, id));
      await updateJobRow(transaction, id, { status: 'cancelled' });
      transaction.emitEvent('job.cancelled', id);
      await queuePush(transaction, driverId, { type: 'job', jobId: id });
    }
    return loadOne(transaction, loadJobs, id);
  });
}
