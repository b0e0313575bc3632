import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Bootstrap } from '@vanround/contract';
import { mergeReading, mergeRecord } from '../utils/snapshot-merge.util';
import { getWriteReading } from '../utils/write.util';
import { itemDelivered } from './outbox.slice';

/** The server's last known state. It never holds unsent work: selectors lay the outbox over it. */
interface SnapshotState {
  data: Bootstrap | null;
  etag: string | null;
}

const initialState: SnapshotState = { data: null, etag: null };

function getSnapshotData({ data }: SnapshotState): Bootstrap {
  if (!data) {
    throw new Error(
      'snapshot.data is null: the first bootstrap has not been received',
    );
  }
  return data;
}

export const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState,
  reducers: {
    snapshotReceived: (_state, { payload }: PayloadAction<SnapshotState>) =>
      payload,
    snapshotCleared: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(itemDelivered, (state, { payload: { item, receipt } }) => {
      if (!state.data) {
        return;
      }
      // The data no longer equals the response that had this ETag.
      state.etag = null;
      mergeRecord(state.data, receipt.record);
      const reading = getWriteReading(item.write);
      if (reading && !receipt.conflictCode) {
        mergeReading(state.data, reading);
      }
    }),
  selectors: {
    selectHasSnapshot: state => state.data !== null,
    selectSnapshotEtag: state => state.etag,
    /** Throws before the first bootstrap. Navigation mounts no feature screen until then. */
    selectSnapshot: getSnapshotData,
    selectFleet: state => getSnapshotData(state).fleet,
    selectDriver: state => getSnapshotData(state).driver,
  },
});

export const { snapshotReceived, snapshotCleared } = snapshotSlice.actions;
export const {
  selectHasSnapshot,
  selectSnapshotEtag,
  selectSnapshot,
  selectFleet,
  selectDriver,
} = snapshotSlice.selectors;
