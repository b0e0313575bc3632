import type { Driver, Tip } from '@vanround/contract';
import { expect, test } from 'vitest';
import { buildSyncState } from '../../../../test/app/record-builders';
import {
  selectDeletionRequest,
  selectTips,
  selectUnreadTipCount,
} from './account.selector';

const TIMESTAMP = '2027-01-08T09:30:00+01:00';
const tips = [
  { id: 'older', sentAt: '2027-01-01T08:00:00Z', acknowledgedAt: null },
  { id: 'read', sentAt: '2027-01-03T08:00:00Z', acknowledgedAt: TIMESTAMP },
  { id: 'newer', sentAt: '2027-01-02T08:00:00Z', acknowledgedAt: null },
] as Tip[];

test('lists unread tips first, newest first', () => {
  expect(selectTips(buildSyncState({ tips })).map(tip => tip.id)).toEqual([
    'newer',
    'older',
    'read',
  ]);
});

test('counts a tip with an unsent acknowledgement as read', () => {
  const write = {
    kind: 'tipAcknowledgement',
    tipId: 'newer',
    body: { acknowledgedAt: TIMESTAMP },
  };
  expect(selectUnreadTipCount(buildSyncState({ tips }, [write]))).toBe(1);
});

test.each([
  [null, false],
  [TIMESTAMP, true],
])(
  'with deletionRequestedAt %s, a queued deletion request has isSent %s',
  (deletionRequestedAt, isSent) => {
    const write = { kind: 'deletionRequest', body: { requestedAt: TIMESTAMP } };
    const state = buildSyncState(
      { driver: { deletionRequestedAt } as Driver },
      [write],
    );
    expect(selectDeletionRequest(state)).toEqual({
      requestedAt: TIMESTAMP,
      isSent,
    });
  },
);
