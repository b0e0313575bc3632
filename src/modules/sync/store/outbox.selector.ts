import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type {
  WriteKind,
  WriteOfKind,
} from '../interfaces/driver-write.interface';
import { selectOutboxItems } from './outbox.slice';

/** Selects the unsent writes of `kinds`, oldest first. A retry or another kind's write keeps the array's identity. */
export function createUnsentWritesSelector<Kind extends WriteKind>(
  ...kinds: Kind[]
) {
  const kindSet = new Set<WriteKind>(kinds);
  return createSelector(
    selectOutboxItems,
    items =>
      items
        .map(item => item.write)
        .filter((write): write is WriteOfKind<Kind> => kindSet.has(write.kind)),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

export const selectParkedCount = createSelector(
  selectOutboxItems,
  items => items.filter(item => item.status === 'parked').length,
);
