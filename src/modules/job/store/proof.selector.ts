import { createSelector } from '@reduxjs/toolkit';
import { isStopFinished, type ProofRequest } from '@vanround/contract';
import { sortNewestFirst } from '../../../core/utils/timestamp.util';
import { selectDraftPhotos } from '../../photo/store/draft-photos.slice';
import type { SyncState } from '../../sync/store/sync-store.interface';
import { selectJobById, selectStop } from './job.selector';
import {
  selectInlineProofs,
  selectProofDrafts,
  type ProofDraftsState,
} from './proof-drafts.slice';

/** The unsubmitted proofs of a stop, newest first. A photo proof has the id of its photo. */
export const selectDraftProofs = createSelector(
  [
    selectInlineProofs,
    (state: ProofDraftsState, stopId: string) =>
      selectDraftPhotos(state, stopId),
  ],
  (inlineProofs = [], photos): ProofRequest[] => {
    const photoProofs = photos.map(({ id, takenAt }) => ({
      id,
      kind: 'photo' as const,
      photoId: id,
      capturedAt: takenAt,
    }));
    return sortNewestFirst(
      [...inlineProofs, ...photoProofs],
      proof => proof.capturedAt,
    );
  },
);

/** The first draft that the driver can no longer submit: its stop is gone, cancelled or finished. */
export function selectOrphanedProofDraft(state: SyncState & ProofDraftsState) {
  return Object.values(selectProofDrafts(state)).find(draft => {
    const stop = selectStop(state, draft.stop);
    return (
      !stop ||
      isStopFinished(stop) ||
      selectJobById(state, stop.jobId)?.status === 'cancelled'
    );
  });
}
