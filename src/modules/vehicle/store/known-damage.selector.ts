import { createSelector } from '@reduxjs/toolkit';
import { sortNewestFirst } from '../../../core/utils/timestamp.util';
import { createUnsentWritesSelector } from '../../sync/store/outbox.selector';
import { selectSnapshot } from '../../sync/store/snapshot.slice';
import type { SyncState } from '../../sync/store/sync-store.interface';
import { appendUnsentRecords } from '../../sync/utils/overlay.util';

export const selectKnownDamage = createSelector(
  [
    selectSnapshot,
    createUnsentWritesSelector('incident'),
    (_state: SyncState, vehicleId: string) => vehicleId,
  ],
  ({ knownDamage }, unsentIncidents, vehicleId) => {
    const allDamage = appendUnsentRecords(
      knownDamage,
      unsentIncidents.map(write => write.body),
    );
    return sortNewestFirst(
      allDamage.filter(damage => damage.vehicleId === vehicleId),
      damage => damage.occurredAt,
    );
  },
);
