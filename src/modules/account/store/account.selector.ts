import { createSelector } from '@reduxjs/toolkit';
import type { Tip } from '@vanround/contract';
import { sortNewestFirst } from '../../../core/utils/timestamp.util';
import { createUnsentWritesSelector } from '../../sync/store/outbox.selector';
import { selectDriver, selectSnapshot } from '../../sync/store/snapshot.slice';
import type { SyncState } from '../../sync/store/sync-store.interface';

/** Unread tips first, then newest first. An unsent "Got it" counts as read. */
export const selectTips = createSelector(
  [
    (state: SyncState) => selectSnapshot(state).tips,
    createUnsentWritesSelector('tipAcknowledgement'),
  ],
  (serverTips, writes): Tip[] => {
    const tips = sortNewestFirst(serverTips, tip => tip.sentAt).map(tip => {
      const write = writes.find(({ tipId }) => tipId === tip.id);
      return write && !tip.acknowledgedAt
        ? { ...tip, acknowledgedAt: write.body.acknowledgedAt }
        : tip;
    });
    return [
      ...tips.filter(tip => !tip.acknowledgedAt),
      ...tips.filter(tip => tip.acknowledgedAt),
    ];
  },
);

export const selectUnreadTipCount = createSelector(
  selectTips,
  tips => tips.filter(tip => !tip.acknowledgedAt).length,
);

export function selectTipById(state: SyncState, tipId: string) {
  return selectTips(state).find(tip => tip.id === tipId);
}

export const selectDeletionRequest = createSelector(
  [selectDriver, createUnsentWritesSelector('deletionRequest')],
  ({ deletionRequestedAt }, [write]) => {
    if (deletionRequestedAt) {
      return { requestedAt: deletionRequestedAt, isSent: true };
    }
    return write
      ? { requestedAt: write.body.requestedAt, isSent: false }
      : null;
  },
);
