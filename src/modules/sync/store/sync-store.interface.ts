import type { Dispatch } from '@reduxjs/toolkit';
import type { outboxSlice } from './outbox.slice';
import type { pushSettingsSlice } from './push-settings.slice';
import type { snapshotSlice } from './snapshot.slice';
import type { syncHistorySlice } from './sync-history.slice';
import type { syncStatusSlice } from './sync-status.slice';

/** The part of the root state that a slice owns, so that no module imports the root state's type. */
export type StateOf<
  Slice extends { reducerPath: string; getInitialState(): unknown },
> = Record<Slice['reducerPath'], ReturnType<Slice['getInitialState']>>;

export type SyncState = StateOf<typeof outboxSlice> &
  StateOf<typeof pushSettingsSlice> &
  StateOf<typeof snapshotSlice> &
  StateOf<typeof syncHistorySlice> &
  StateOf<typeof syncStatusSlice>;

export interface DriverStore<FeatureState = unknown> {
  getState(): SyncState & FeatureState;
  dispatch: Dispatch;
  /** Resolves when every persisted slice is written, and rejects if a write failed. */
  flushState(): Promise<void>;
}
