import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IncidentType } from '@vanround/contract';
import {
  selectDraftPhotos,
  type DraftPhotosState,
} from '../../photo/store/draft-photos.slice';
import { itemsStored } from '../../sync/store/outbox.slice';
import type { StateOf } from '../../sync/store/sync-store.interface';

export interface IncidentDraft {
  /** Becomes the incident's id, so that a draft can never be submitted as two incidents. */
  id: string;
  /** A copy, because dispatch can unassign the vehicle before the draft is submitted. */
  vehicle: { id: string; plate: string };
  type: IncidentType;
  description: string;
}

const initialState: { draft: IncidentDraft | null } = { draft: null };

export const incidentDraftSlice = createSlice({
  name: 'incidentDraft',
  initialState,
  reducers: {
    incidentDraftChanged: (
      _state,
      { payload: draft }: PayloadAction<IncidentDraft | null>,
    ) => ({ draft }),
  },
  extraReducers: builder =>
    builder.addCase(itemsStored, (state, { payload: items }) =>
      items.some(item => item.id === state.draft?.id) ? initialState : state,
    ),
  selectors: { selectIncidentDraft: state => state.draft },
});

export type IncidentDraftState = StateOf<typeof incidentDraftSlice> &
  DraftPhotosState;

export const { incidentDraftChanged } = incidentDraftSlice.actions;
export const { selectIncidentDraft } = incidentDraftSlice.selectors;

export function selectIncidentPhotos(state: IncidentDraftState) {
  return selectDraftPhotos(state, selectIncidentDraft(state)?.id);
}
