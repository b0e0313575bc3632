import {
  findStopRefusal,
  type ProblemCode,
  type ProofRequest,
  type StopChangeRequest,
} from '@vanround/contract';
import { and, eq } from 'drizzle-orm';
import type { DriverScope } from '../context';
import { getOnlyRow } from '../database/query.util';
import {
  runRefusableWrite,
  type Transaction,
} from '../event/write-transaction';
import { lockDriverJob, updateJobRow } from '../job/job.repository';
import type { JobRow } from '../job/job.table';
import { getStopRow, listStops } from './stop.repository';
import { proofs, stopChanges, stops, type StopRow } from './stop.table';

interface LockedStop {
  job: JobRow;
  stop: StopRow;
}

async function lockStop(
  transaction: Transaction<DriverScope>,
  id: string,
): Promise<LockedStop> {
  const { jobId } = await getStopRow(transaction, id);
  const job = await lockDriverJob(transaction, jobId);
  // Read again: the stop may have changed before the job's lock was granted.
  return { job, stop: await getStopRow(transaction, id) };
}

function findRefusal(
  driverId: string,
  { job, stop }: LockedStop,
  change: StopChangeRequest,
): ProblemCode | null {
  if (job.driverId !== driverId) {
    return 'job_reassigned';
  }
  if (stop.removedAt) {
    return 'stop_removed';
  }
  return findStopRefusal(
    { jobStatus: job.status, stopStatus: stop.status },
    change,
  );
}

async function insertProofs(
  { db, fleetId, driverId, now }: Transaction<DriverScope>,
  stopId: string,
  newProofs: ProofRequest[],
) {
  const rows = newProofs.map(proof => {
    const photoIds = proof.kind === 'photo' ? [proof.photoId] : [];
    return {
      ...proof,
      fleetId,
      driverId,
      stopId,
      photoIds,
      pendingPhotoIds: photoIds,
      receivedAt: now,
    };
  });
  if (rows.length > 0) {
    await db.insert(proofs).values(rows).onConflictDoNothing();
  }
}

/** Stores the change and its proofs, and applies it unless it is refused. */
async function recordChange(
  transaction: Transaction<DriverScope>,
  lockedStop: LockedStop,
  change: StopChangeRequest,
): Promise<{ refusal: ProblemCode | null }> {
  const { db, driverId, now } = transaction;
  const stopId = lockedStop.stop.id;
  const { changeId, status, statusAt } = change;
  const failReason = status === 'failed' ? change.failReason : null;
  const refusal = findRefusal(driverId, lockedStop, change);

  await db.insert(stopChanges).values({
    stopId,
    changeId,
    driverId,
    status,
    statusAt,
    failReason,
    refusal,
    receivedAt: now,
  });
  await insertProofs(transaction, stopId, change.proofs ?? []);
  if (!refusal) {
    await db
      .update(stops)
      .set({ status, statusAt, failReason })
      .where(eq(stops.id, stopId));
    await updateJobRow(transaction, lockedStop.job.id);
  }
  transaction.emitEvent(
    refusal ? 'stop.change_refused' : `stop.${status}`,
    stopId,
  );
  return { refusal };
}

export function changeStopStatus(
  scope: DriverScope,
  id: string,
  change: StopChangeRequest,
) {
  return runRefusableWrite(scope, async transaction => {
    const { db } = transaction;
    const lockedStop = await lockStop(transaction, id);
    const [storedChange] = await db
      .select({ refusal: stopChanges.refusal })
      .from(stopChanges)
      .where(
        and(
          eq(stopChanges.stopId, id),
          eq(stopChanges.changeId, change.changeId),
        ),
      );
    const { refusal } =
      storedChange ?? (await recordChange(transaction, lockedStop, change));
    return {
      record: getOnlyRow(await listStops(db, eq(stops.id, id))),
      refusal,
    };
  });
}
