import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StopReference } from '../../../shared/navigation/routes';
import type { DraftPhotosState } from '../../photo/store/draft-photos.slice';
import { itemsStored } from '../../sync/store/outbox.slice';
import type { StateOf } from '../../sync/store/sync-store.interface';
import type { InlineProof } from '../utils/proof.util';

/** A stop's unsubmitted proofs. Its photos are the draft photos whose `ownerId` is the stop's id. */
export interface ProofDraft {
  /** A copy, because dispatch can remove the stop before the draft is submitted. */
  stop: StopReference;
  inlineProofs: InlineProof[];
}

interface ProofDrafts {
  draftsByStopId: Record<string, ProofDraft>;
}

const initialState: ProofDrafts = { draftsByStopId: {} };

function removeProofs(
  draft: ProofDraft | undefined,
  proofs: { id: string }[],
): void {
  if (draft) {
    draft.inlineProofs = draft.inlineProofs.filter(
      ({ id }) => !proofs.some(proof => proof.id === id),
    );
  }
}

export const proofDraftsSlice = createSlice({
  name: 'proofDrafts',
  initialState,
  reducers: {
    proofDraftChanged(state, { payload }: PayloadAction<ProofDraft>) {
      state.draftsByStopId[payload.stop.id] = payload;
    },
    proofDraftRemoved(state, { payload: stopId }: PayloadAction<string>) {
      delete state.draftsByStopId[stopId];
    },
  },
  extraReducers: builder =>
    builder.addCase(itemsStored, (state, { payload: items }) => {
      for (const { write } of items) {
        if (write.kind === 'stopChange' && write.body.proofs) {
          removeProofs(state.draftsByStopId[write.stopId], write.body.proofs);
        }
      }
    }),
  selectors: {
    selectProofDrafts: state => state.draftsByStopId,
    selectInlineProofs: (state, stopId: string): InlineProof[] | undefined =>
      state.draftsByStopId[stopId]?.inlineProofs,
  },
});

export type ProofDraftsState = StateOf<typeof proofDraftsSlice> &
  DraftPhotosState;

export const { proofDraftChanged, proofDraftRemoved } =
  proofDraftsSlice.actions;
export const { selectProofDrafts, selectInlineProofs } =
  proofDraftsSlice.selectors;
