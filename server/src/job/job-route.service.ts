import { isStopFinished, type Job } from '@vanround/contract';
import type { RouteStop } from '@vanround/contract/dispatch';
import { sql } from 'drizzle-orm';
import { hasChanges, matchAny } from '../database/query.util';
import type { Transaction } from '../event/write-transaction';
import { indexById } from '../shared/collection.util';
import { ProblemError } from '../shared/problem-error';
import { stops } from '../stop/stop.table';

type JobWithStops = Pick<Job, 'id' | 'stops'>;

/**
 * Gives each stop without an `id` that of an identical stop which `route` would
 * otherwise remove, so that sending the same route again changes nothing.
 */
export function fillStopIds(
  job: JobWithStops,
  route: RouteStop[],
): RouteStop[] {
  const usedIds = new Set(route.map(routeStop => routeStop.id));
  return route.map(routeStop => {
    const id =
      routeStop.id ??
      job.stops.find(
        stop => !usedIds.has(stop.id) && !hasChanges(stop, routeStop),
      )?.id;
    usedIds.add(id);
    return { ...routeStop, id };
  });
}

export function hasRouteChanged(
  job: JobWithStops,
  route: RouteStop[],
): boolean {
  return (
    route.length !== job.stops.length ||
    route.some((routeStop, index) => {
      const current = job.stops[index];
      return !current || !routeStop.id || hasChanges(current, routeStop);
    })
  );
}

/** Returns the ids of the job's stops that `route` leaves out. */
function findRemovedStopIds(job: JobWithStops, route: RouteStop[]): string[] {
  const unmatchedStops = indexById(job.stops);
  for (const [index, { id }] of route.entries()) {
    if (id && !unmatchedStops.delete(id)) {
      throw new ProblemError('malformed_request', {
        detail: `stops.${index}.id: Not a stop of this job, or listed twice`,
      });
    }
  }
  return [...unmatchedStops.keys()];
}

/** A proof is evidence only as long as its stop keeps its address. */
function assertFinishedStopsKept(job: JobWithStops, route: RouteStop[]) {
  for (const stop of job.stops.filter(isStopFinished)) {
    const routeStop = route.find(({ id }) => id === stop.id);
    if (!routeStop || hasChanges(stop, routeStop)) {
      throw new ProblemError('invalid_transition', {
        detail: `Stop ${stop.id} is ${stop.status} and cannot be changed or removed`,
        record: job,
      });
    }
  }
}

/** Replaces the job's stops with `route`. The caller holds the job's lock. */
export async function saveRoute(
  { db, fleetId, now }: Transaction,
  job: JobWithStops,
  route: RouteStop[],
) {
  const removedStopIds = findRemovedStopIds(job, route);
  assertFinishedStopsKept(job, route);

  await db
    .update(stops)
    .set({ removedAt: now })
    .where(matchAny(stops.id, removedStopIds));
  await db
    .insert(stops)
    .values(
      route.map((stop, index) => ({
        ...stop,
        fleetId,
        jobId: job.id,
        sequence: index + 1,
      })),
    )
    .onConflictDoUpdate({
      target: stops.id,
      set: {
        sequence: sql`excluded.sequence`,
        address: sql`excluded.address`,
        lat: sql`excluded.lat`,
        lng: sql`excluded.lng`,
      },
    });
}
