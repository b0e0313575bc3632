import type { DispatchJob, JobQuery } from '@vanround/contract/dispatch';
import { and, desc, eq, gte, inArray, isNull, or } from 'drizzle-orm';
import type { DriverScope, FleetScope } from '../context';
import { listPage } from '../database/pagination';
import {
  matchAny,
  matchId,
  matchIds,
  matchOptional,
} from '../database/query.util';
import type { Transaction } from '../event/write-transaction';
import { groupBy } from '../shared/collection.util';
import { requireFound } from '../shared/problem-error';
import { DAY_MS, toTimestamp } from '../shared/time.util';
import { listStops } from '../stop/stop.repository';
import { stops } from '../stop/stop.table';
import { jobs, type JobRow } from './job.table';

const FINISHED_JOB_VISIBILITY_MS = 2 * DAY_MS;
const MAX_CURRENT_JOBS = 200;
const MAX_CURRENT_STOPS = 3_000;

/** The job's lock also guards its stops. */
export async function lockJob(transaction: Transaction, id: string) {
  const [job] = await transaction.db
    .select()
    .from(jobs)
    .where(matchId(jobs, transaction, id))
    .for('no key update');
  return requireFound(job);
}

/** Locks a job that the caller has, or once had. */
export async function lockDriverJob(
  transaction: Transaction<DriverScope>,
  id: string,
) {
  const job = await lockJob(transaction, id);
  const hasAccess = [job.driverId, ...job.formerDriverIds].includes(
    transaction.driverId,
  );
  return requireFound(hasAccess ? job : undefined);
}

export async function updateJobRow(
  { db, now }: Transaction,
  id: string,
  changes: Partial<JobRow> = {},
) {
  await db
    .update(jobs)
    .set({ ...changes, updatedAt: now })
    .where(eq(jobs.id, id));
}

export async function loadJobs(
  scope: FleetScope,
  ids: string[],
): Promise<DispatchJob[]> {
  const rows = await scope.db
    .select()
    .from(jobs)
    .where(matchIds(jobs, scope, ids))
    .orderBy(jobs.windowStart, jobs.id);
  const stopsByJob = groupBy(
    await listStops(
      scope.db,
      and(matchAny(stops.jobId, ids), isNull(stops.removedAt)),
    ),
    stop => stop.jobId,
  );
  return rows.map(row => ({ ...row, stops: stopsByJob.get(row.id) ?? [] }));
}

export function listJobs(scope: FleetScope, query: JobQuery) {
  return listPage(scope, query, {
    table: jobs,
    timeColumn: jobs.windowStart,
    filters: [
      matchOptional(jobs.driverId, query.driverId),
      matchOptional(jobs.status, query.status),
    ],
    load: loadJobs,
  });
}

/**
 * The driver's open and recently finished jobs. Past the size limits it omits
 * jobs whose window is long over, then finished ones, then the furthest ahead.
 */
export async function listCurrentJobs(scope: DriverScope) {
  const cutoff = toTimestamp(scope.clock.now() - FINISHED_JOB_VISIBILITY_MS);
  const isOpen = inArray(jobs.status, ['assigned', 'in_progress']);
  const hasCurrentWindow = gte(jobs.windowEnd, cutoff);
  const candidates = await scope.db
    .select({ id: jobs.id, stopCount: jobs.stopCount })
    .from(jobs)
    .where(
      and(
        eq(jobs.driverId, scope.driverId),
        or(isOpen, hasCurrentWindow, gte(jobs.updatedAt, cutoff)),
      ),
    )
    .orderBy(
      desc(eq(jobs.status, 'in_progress')),
      desc(hasCurrentWindow),
      desc(isOpen),
      jobs.windowStart,
      jobs.id,
    )
    .limit(MAX_CURRENT_JOBS);

  const ids: string[] = [];
  let stopCount = 0;
  for (const job of candidates) {
    stopCount += job.stopCount;
    if (stopCount > MAX_CURRENT_STOPS) {
      break;
    }
    ids.push(job.id);
  }
  return loadJobs(scope, ids);
}
