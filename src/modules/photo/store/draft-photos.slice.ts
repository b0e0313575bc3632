import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { PhotoFields } from '@vanround/contract';
import { itemsStored } from '../../sync/store/outbox.slice';
import type { StateOf } from '../../sync/store/sync-store.interface';

/** Stored photos whose owner has not been submitted yet, in capture order. */
interface DraftPhotos {
  photos: PhotoFields[];
}

const initialState: DraftPhotos = { photos: [] };

function removePhotos(state: DraftPhotos, photoIds: string[]): void {
  if (state.photos.length > 0) {
    state.photos = state.photos.filter(photo => !photoIds.includes(photo.id));
  }
}

export const draftPhotosSlice = createSlice({
  name: 'draftPhotos',
  initialState,
  reducers: {
    draftPhotosChanged(
      state,
      {
        payload,
      }: PayloadAction<{ added: PhotoFields[]; removed: PhotoFields[] }>,
    ) {
      removePhotos(
        state,
        payload.removed.map(photo => photo.id),
      );
      state.photos.push(...payload.added);
    },
  },
  extraReducers: builder =>
    builder.addCase(itemsStored, (state, { payload }) =>
      removePhotos(
        state,
        payload.map(item => item.id),
      ),
    ),
  selectors: { selectAllDraftPhotos: state => state.photos },
});

export type DraftPhotosState = StateOf<typeof draftPhotosSlice>;

export const { draftPhotosChanged } = draftPhotosSlice.actions;
export const { selectAllDraftPhotos } = draftPhotosSlice.selectors;

export const selectDraftPhotos = createSelector(
  [
    selectAllDraftPhotos,
    (_state: DraftPhotosState, ownerId: string | undefined) => ownerId,
  ],
  (photos, ownerId) => photos.filter(photo => photo.ownerId === ownerId),
);
