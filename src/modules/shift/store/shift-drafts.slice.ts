import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  PHOTO_ANGLES,
  type PhotoAngle,
  type PhotoFields,
  type Vehicle,
} from '@vanround/contract';
import {
  selectDraftPhotos,
  type DraftPhotosState,
} from '../../photo/store/draft-photos.slice';
import { itemsStored } from '../../sync/store/outbox.slice';
import type { StateOf } from '../../sync/store/sync-store.interface';

export interface CheckInDraft {
  /** Becomes the shift's id, so that a draft can never start two shifts. */
  id: string;
  /** As it was at the scan: dispatch can unassign the vehicle before the draft is submitted. */
  vehicle: Vehicle;
  createdAtMs: number;
  mileageText: string;
}

export interface CheckOutDraft {
  shiftId: string;
  mileageText: string;
  notes: string;
}

interface ShiftDrafts {
  checkIn: CheckInDraft | null;
  checkOut: CheckOutDraft | null;
}

const initialState: ShiftDrafts = { checkIn: null, checkOut: null };

export const shiftDraftsSlice = createSlice({
  name: 'shiftDrafts',
  initialState,
  reducers: {
    checkInDraftChanged(
      state,
      { payload }: PayloadAction<CheckInDraft | null>,
    ) {
      state.checkIn = payload;
    },
    checkOutDraftChanged(state, { payload }: PayloadAction<CheckOutDraft>) {
      state.checkOut = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(itemsStored, (state, { payload: items }) => {
      for (const { write } of items) {
        if (write.kind === 'checkIn' && write.body.id === state.checkIn?.id) {
          state.checkIn = null;
        }
        if (
          write.kind === 'checkOut' &&
          write.shiftId === state.checkOut?.shiftId
        ) {
          state.checkOut = null;
        }
      }
    }),
  selectors: {
    selectCheckInDraft: state => state.checkIn,
    selectCheckOutDraft: state => state.checkOut,
  },
});

export type ShiftDraftsState = StateOf<typeof shiftDraftsSlice> &
  DraftPhotosState;

export const { checkInDraftChanged, checkOutDraftChanged } =
  shiftDraftsSlice.actions;
export const { selectCheckInDraft, selectCheckOutDraft } =
  shiftDraftsSlice.selectors;

export function selectCheckInPhotos(state: ShiftDraftsState) {
  return selectDraftPhotos(state, selectCheckInDraft(state)?.id);
}

export function findMissingAngles(photos: PhotoFields[]): PhotoAngle[] {
  return PHOTO_ANGLES.filter(
    angle => !photos.some(photo => photo.angle === angle),
  );
}
