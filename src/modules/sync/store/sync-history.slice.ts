import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WriteKind } from '../interfaces/driver-write.interface';
import { itemDelivered } from './outbox.slice';

const MAX_CONFLICT_NOTICES = 20;

/** Tells the driver that a write conflicted with the server's record. */
export interface ConflictNotice {
  id: string;
  kind: WriteKind;
  label: string;
  code: string;
}

interface SyncHistoryState {
  lastSyncAt: string | null;
  conflictNotices: ConflictNotice[];
}

const initialState: SyncHistoryState = {
  lastSyncAt: null,
  conflictNotices: [],
};

export const syncHistorySlice = createSlice({
  name: 'syncHistory',
  initialState,
  reducers: {
    snapshotConfirmed(state, { payload: timestamp }: PayloadAction<string>) {
      state.lastSyncAt = timestamp;
    },
    conflictNoticesDismissed(state, { payload: code }: PayloadAction<string>) {
      state.conflictNotices = state.conflictNotices.filter(
        notice => notice.code !== code,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(itemDelivered, (state, { payload: { item, receipt } }) => {
      if (
        receipt.conflictCode &&
        !state.conflictNotices.some(({ id }) => id === item.id)
      ) {
        const notice = {
          id: item.id,
          kind: item.write.kind,
          label: item.write.label,
          code: receipt.conflictCode,
        };
        state.conflictNotices = [...state.conflictNotices, notice].slice(
          -MAX_CONFLICT_NOTICES,
        );
      }
    }),
  selectors: {
    selectLastSyncAt: state => state.lastSyncAt,
    selectConflictNotices: state => state.conflictNotices,
  },
});

export const { snapshotConfirmed, conflictNoticesDismissed } =
  syncHistorySlice.actions;
export const { selectLastSyncAt, selectConflictNotices } =
  syncHistorySlice.selectors;
