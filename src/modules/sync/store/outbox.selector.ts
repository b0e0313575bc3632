import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { OutboxItem } from '../../../core/outbox/outbox.interface';
import type {
  WriteKind,
  WriteOfKind,
} from '../interfaces/driver-write.interface';
import { selectOutboxItems } from './outbox.slice';

/** Keeps the previous array if its elements are the same, so that dependent selectors do not run. */
const KEEP_EQUAL_ARRAY = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

const selectUnsentWrites = createSelector(
  selectOutboxItems,
  items => items.map(item => item.write),
  KEEP_EQUAL_ARRAY,
);

/** Selects the unsent writes of `kinds`, oldest first. A retry or another kind's write keeps the array's identity. */
export function createUnsentWritesSelector<Kind extends WriteKind>(
  ...kinds: Kind[]
) {
  const kindSet = new Set<WriteKind>(kinds);
  return createSelector(
    selectUnsentWrites,
    writes =>
      writes.filter((write): write is WriteOfKind<Kind> =>
        kindSet.has(write.kind),
      ),
    KEEP_EQUAL_ARRAY,
  );
}

export const selectIncidentItems = createSelector(
  selectOutboxItems,
  items =>
    items.filter(
      (item): item is OutboxItem<WriteOfKind<'incident'>> =>
        item.write.kind === 'incident',
    ),
  KEEP_EQUAL_ARRAY,
);

export const selectParkedCount = createSelector(
  selectOutboxItems,
  items => items.filter(item => item.status === 'parked').length,
);
