import { getPhotoPath } from '../../../core/storage/photo-path';
import { createSerialQueue, ignoreError } from '../../../core/utils/async.util';
import type { DriverOutboxItem } from '../interfaces/driver-write.interface';
import type { SyncDependencies } from '../interfaces/sync-dependencies.interface';
import { createOutboxRepository } from '../repositories/outbox.repository';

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

  async function deleteStoredCopies(): Promise<void> {
    const items = [...unprunedItems];
    if (items.length === 0) {
      return;
    }
    // In this order a kill at any step loses nothing: server record, then item, then file.
    await store.flushState();
    await repository.removeItems(items);
    items.forEach(item => unprunedItems.delete(item));
    const photoItems = items.filter(item => item.write.kind === 'photo');
    await Promise.all(
      photoItems.map(item =>
        devices.files.deleteFile(getPhotoPath(driverId, item.id)),
      ),
    );
  }

  /** Never rejects. Each call also retries the items that earlier calls failed to delete. */
  return function pruneItems(items: DriverOutboxItem[]): Promise<void> {
    items.forEach(item => unprunedItems.add(item));
    return runSerially(deleteStoredCopies).catch(ignoreError);
  };
}
