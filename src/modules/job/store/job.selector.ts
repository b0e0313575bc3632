import { createSelector } from '@reduxjs/toolkit';
import { createUnsentWritesSelector } from '../../sync/store/outbox.selector';
import { selectFleet, selectSnapshot } from '../../sync/store/snapshot.slice';
import type { SyncState } from '../../sync/store/sync-store.interface';
import { overlayJobs } from '../utils/job-overlay.util';
import { scheduleJobs } from '../utils/job-schedule.util';

export const selectJobs = createSelector(
  [
    (state: SyncState) => selectSnapshot(state).jobs,
    createUnsentWritesSelector('jobChange', 'stopChange'),
  ],
  overlayJobs,
);

export const selectScheduledJobs = createSelector(
  [
    selectJobs,
    (_state: SyncState, today: string) => today,
    (state: SyncState) => selectFleet(state).timeZone,
  ],
  scheduleJobs,
);

export function selectJobById(state: SyncState, jobId: string) {
  return selectJobs(state).find(job => job.id === jobId);
}

export function selectStop(
  state: SyncState,
  { id, jobId }: { id: string; jobId: string },
) {
  return selectJobById(state, jobId)?.stops.find(stop => stop.id === id);
}
