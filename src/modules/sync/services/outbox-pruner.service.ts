import { getPhotoPath } from '../../../core/storage/photo-path';
import { createSerialQueue, ignoreError } from '../../../core/utils/async.util';
import type { DriverOutboxItem } from '../interfaces/driver-write.interface';
import type { SyncDependencies } from '../interfaces/sync-dependencies.interface';
import { createOutboxRepository } from '../repositories/outbox.repository';

const isPhotoItem = (item: DriverOutboxItem) => item.write.kind === 'photo';

/**
 * Deletes the stored copies of items that have left the Redux outbox. Sending never waits for
 * it, so a full disk cannot block uploads. After a restart, an unpruned item is sent again.
 */
export function createOutboxPruner({
  driverId,
  devices,
  store,
}: SyncDependencies) {
  const repository = createOutboxRepository(devices.storage, driverId);
  const runSerially = createSerialQueue();
  const unprunedItems = new Set<DriverOutboxItem>();

  /** Files go last, so that a stored item never names a missing file. */
  async function deleteStoredCopies(items: DriverOutboxItem[]): Promise<void> {
    await repository.removeItems(items);
    items.forEach(item => unprunedItems.delete(item));
    for (const { id } of items.filter(isPhotoItem)) {
      // A file that remains is deleted later, as an orphan.
      await devices.files
        .deleteFile(getPhotoPath(driverId, id))
        .catch(ignoreError);
    }
  }

  async function saveAnswersAndDeleteCopies(): Promise<void> {
    const items = [...unprunedItems];
    if (items.length === 0) {
      return;
    }
    // The server's record is stored first, so a kill never leaves the phone with neither copy.
    try {
      await store.flushState();
    } catch {
      // On a full disk, only deleting the sent photos makes room for the records.
      await deleteStoredCopies(items.filter(isPhotoItem));
      await store.flushState();
    }
    await deleteStoredCopies(items.filter(item => unprunedItems.has(item)));
  }

  /** Also retries the items of earlier calls. Resolves with whether all are deleted, and never rejects. */
  return async function pruneItems(
    items: DriverOutboxItem[] = [],
  ): Promise<boolean> {
    items.forEach(item => unprunedItems.add(item));
    await runSerially(saveAnswersAndDeleteCopies).catch(ignoreError);
    return unprunedItems.size === 0;
  };
}
