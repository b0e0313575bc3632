import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SyncStatusState {
  /** From the latest evidence: a lost link, a request without an answer, or an answer. */
  reachability: 'unknown' | 'online' | 'offline';
  /** The fraction sent of each item that is in flight. */
  progressByItemId: Record<string, number>;
}

const initialState: SyncStatusState = {
  reachability: 'unknown',
  progressByItemId: {},
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    reachabilityObserved(
      state,
      { payload: isReachable }: PayloadAction<boolean>,
    ) {
      state.reachability = isReachable ? 'online' : 'offline';
    },
    progressChanged(
      state,
      { payload }: PayloadAction<{ itemId: string; fraction: number | null }>,
    ) {
      if (payload.fraction === null) {
        delete state.progressByItemId[payload.itemId];
      } else {
        state.progressByItemId[payload.itemId] = payload.fraction;
      }
    },
  },
  selectors: {
    selectReachability: state => state.reachability,
    selectIsOffline: state => state.reachability === 'offline',
    selectItemProgress: (state, itemId: string) =>
      state.progressByItemId[itemId] ?? null,
  },
});

export const { reachabilityObserved, progressChanged } =
  syncStatusSlice.actions;
export const { selectReachability, selectIsOffline, selectItemProgress } =
  syncStatusSlice.selectors;
