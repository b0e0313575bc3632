import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { compareSendingOrder } from '../../../../core/outbox/outbox-schedule';
import { useDriverContext } from '../../context/driver.context';
import { useManualSync } from '../../hooks/use-manual-sync.hook';
import type { DriverOutboxItem } from '../../interfaces/driver-write.interface';
import { selectOutboxItems } from '../../store/outbox.slice';
import { selectLastSyncAt } from '../../store/sync-history.slice';
import { selectIsOffline } from '../../store/sync-status.slice';

/** Parked items come first, because they need the driver. */
const selectListedItems = createSelector(selectOutboxItems, items => [
  ...items.filter(item => item.status === 'parked'),
  ...items.filter(item => item.status !== 'parked').sort(compareSendingOrder),
]);

export function useUploadsViewModel() {
  const { outbox } = useDriverContext();
  const [itemToDiscard, setItemToDiscard] = useState<DriverOutboxItem | null>(
    null,
  );

  return {
    ...useManualSync(),
    items: useSelector(selectListedItems),
    isOffline: useSelector(selectIsOffline),
    lastSyncAt: useSelector(selectLastSyncAt),
    itemToDiscard,
    setItemToDiscard,
    retryItem: outbox.retryParkedItem,
    discardItem(item: DriverOutboxItem) {
      setItemToDiscard(null);
      outbox.discardParkedItem(item);
    },
  };
}
