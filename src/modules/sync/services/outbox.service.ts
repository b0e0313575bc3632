import { createOutboxEngine } from '../../../core/outbox/outbox-engine';
import { createSerialQueue, ignoreError } from '../../../core/utils/async.util';
import type {
  DriverOutboxItem,
  DriverWrite,
  WriteReceipt,
} from '../interfaces/driver-write.interface';
import type { SyncDependencies } from '../interfaces/sync-dependencies.interface';
import { createOutboxRepository } from '../repositories/outbox.repository';
import {
  itemDelivered,
  itemsDiscarded,
  itemsReplaced,
  itemsStored,
  selectOutboxItems,
} from '../store/outbox.slice';
import { progressChanged } from '../store/sync-status.slice';
import { createOutboxItem, isPhotoParent } from '../utils/write-order.util';
import { createOutboxPruner } from './outbox-pruner.service';
import { createWriteTransport } from './write-transport.service';

// The holder's own timeout is a timer, which Android freezes when the driver locks the phone.
const MAX_HOLD_MS = 15_000;

/** The only path of a driver's writes. It keeps Redux, the storage and the engine consistent. */
export function createOutboxService(
  dependencies: SyncDependencies,
  onDelivered: (item: DriverOutboxItem, receipt: WriteReceipt) => void,
) {
  const { driverId, devices, store } = dependencies;
  const repository = createOutboxRepository(devices.storage, driverId);
  const pruneItems = createOutboxPruner(dependencies);
  const runSerially = createSerialQueue();
  const getItems = () => selectOutboxItems(store.getState());
  // Never reused while the app runs, because a delivered item can still be in the storage.
  let lastSequence = getItems().at(-1)?.sequence ?? 0;

  /** Never rejects: the stored items stay valid without `changes`. */
  function updateItems(
    itemIds: string[],
    changes: Partial<DriverOutboxItem>,
  ): Promise<void> {
    const updatedItems = getItems()
      .filter(item => itemIds.includes(item.id))
      .map(item => ({ ...item, ...changes }));
    store.dispatch(itemsReplaced(updatedItems));
    return repository.saveItems(updatedItems).catch(ignoreError);
  }

  const engine = createOutboxEngine({
    clock: devices.clock,
    transport: createWriteTransport(dependencies),
    queue: {
      getItems,
      updateItems,
      setProgress: (itemId, fraction) =>
        store.dispatch(progressChanged({ itemId, fraction })),
      completeItem(item, receipt) {
        store.dispatch(itemDelivered({ item, receipt }));
        pruneItems([item]);
        onDelivered(item, receipt);
      },
    },
  });

  async function storeWrites(
    writes: DriverWrite[],
    heldItemId?: string,
  ): Promise<void> {
    const hold = {
      status: 'held',
      nextAttemptAtMs: devices.clock.getTime() + MAX_HOLD_MS,
    } as const;
    const newItems: DriverOutboxItem[] = [];
    for (const write of writes) {
      const earlierItems = [...getItems(), ...newItems];
      lastSequence += 1;
      const item = createOutboxItem(write, lastSequence, earlierItems);
      if (!earlierItems.some(({ id }) => id === item.id)) {
        newItems.push(item.id === heldItemId ? { ...item, ...hold } : item);
      }
    }
    await repository.saveItems(newItems);
    store.dispatch(itemsStored(newItems));
    engine.resumeLanes();
  }

  async function requeueItem(
    itemId: string,
    changes: Partial<DriverOutboxItem> = {},
  ): Promise<void> {
    await updateItems([itemId], {
      ...changes,
      status: 'queued',
      nextAttemptAtMs: 0,
    });
    engine.resumeLanes();
  }

  return {
    stopSending: engine.stopSending,

    /**
     * Stores one driver action in one transaction, and rejects with nothing changed if that fails.
     * The item `heldItemId` is not sent until `releaseItem`, a restart or `MAX_HOLD_MS`.
     */
    enqueueWrites: (
      writes: DriverWrite[],
      options: { heldItemId?: string } = {},
    ) => runSerially(() => storeWrites(writes, options.heldItemId)),

    /** Does nothing after the hold has ended, since the server may already have the item. */
    async releaseItem(
      itemId: string,
      completedWrite: DriverWrite,
    ): Promise<void> {
      if (
        getItems().some(({ id, status }) => id === itemId && status === 'held')
      ) {
        await requeueItem(itemId, { write: completedWrite });
      }
    },

    retryParkedItem: (itemId: string) => requeueItem(itemId),

    /** Also discards the item's photos, which the server would refuse without their parent. */
    async discardParkedItem(parkedItem: DriverOutboxItem): Promise<void> {
      const discardedItems = getItems().filter(
        ({ id }) => id === parkedItem.id || isPhotoParent(parkedItem.write, id),
      );
      store.dispatch(itemsDiscarded(discardedItems.map(({ id }) => id)));
      engine.resumeLanes();
      await pruneItems(discardedItems);
    },

    /** For evidence that the server is reachable. Items keep their own backoff. */
    resumeSending: engine.resumeLanes,

    /** Skips every backoff, and resolves when nothing more can be sent now. */
    async drainOutbox(): Promise<void> {
      engine.sendAllNow();
      await engine.waitUntilIdle();
      await pruneItems();
    },

    waitForRecordLane: () => engine.waitUntilIdle(['record']),

    /** Retries failed deletions. Resolves with whether every sent item has left the storage. */
    pruneSentItems: () => pruneItems(),
  };
}
