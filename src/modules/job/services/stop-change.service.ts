import {
  findStopRefusal,
  type StopChangeRequest,
  type StopRefusal,
} from '@vanround/contract';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { getLocalTimestamp } from '../../../core/utils/timestamp.util';
import type { StopReference } from '../../../shared/navigation/routes';
import { createPhotoWrites } from '../../photo/services/draft-photo.service';
import { selectDraftPhotos } from '../../photo/store/draft-photos.slice';
import { selectJobById, selectStop } from '../store/job.selector';
import { proofDraftRemoved } from '../store/proof-drafts.slice';
import { selectDraftProofs } from '../store/proof.selector';
import type { ProofContext } from './proof-draft.service';

export type StopChange = Pick<StopChangeRequest, 'status' | 'failReason'>;
export type StopChangeRefusal = StopRefusal | 'job_reassigned' | 'stop_removed';

function enqueueStopChange(
  { outbox, store }: ProofContext,
  stop: StopReference,
  body: StopChangeRequest,
): Promise<void> {
  const draftPhotos = body.proofs
    ? selectDraftPhotos(store.getState(), stop.id)
    : [];
  // On the server a photo's owner is its proof, which has the photo's id.
  const photos = draftPhotos.map(photo => ({ ...photo, ownerId: photo.id }));
  return outbox.enqueueWrites([
    {
      kind: 'stopChange',
      label: stop.address,
      jobId: stop.jobId,
      stopId: stop.id,
      body,
    },
    ...createPhotoWrites(photos, stop.address),
  ]);
}

/**
 * Resolves with the refusal, or with null once the change is stored.
 * `delivered` and `failed` carry the stop's draft proofs.
 */
export async function submitStopChange(
  context: ProofContext,
  stopReference: StopReference,
  change: StopChange,
): Promise<StopChangeRefusal | null> {
  const state = context.store.getState();
  const job = selectJobById(state, stopReference.jobId);
  const stop = selectStop(state, stopReference);
  if (!job || !stop) {
    return job ? 'stop_removed' : 'job_reassigned';
  }
  const body = {
    ...change,
    changeId: createUuid(),
    statusAt: getLocalTimestamp(context.devices.clock),
    proofs:
      change.status === 'arrived'
        ? undefined
        : selectDraftProofs(state, stop.id),
  };
  const refusal = findStopRefusal(
    { jobStatus: job.status, stopStatus: stop.status },
    body,
  );
  if (refusal) {
    return refusal;
  }
  await enqueueStopChange(context, stop, body);
  return null;
}

/**
 * Sends the draft proofs of a stop that the driver can no longer finish. The server refuses the
 * change and keeps its proofs. The status is `arrived`, because the driver confirmed no outcome.
 */
export async function submitOrphanedProofs(
  context: ProofContext,
  stop: StopReference,
): Promise<void> {
  const proofs = selectDraftProofs(context.store.getState(), stop.id);
  const [latestProof] = proofs;
  if (!latestProof) {
    context.store.dispatch(proofDraftRemoved(stop.id));
    return;
  }
  await enqueueStopChange(context, stop, {
    // Not random, so that overlapping calls store one outbox item.
    changeId: deriveUuid('orphaned', latestProof.id),
    status: 'arrived',
    statusAt: latestProof.capturedAt,
    proofs,
  });
}
