import type { KeyValueStorage } from '../../../core/devices';
import {
  getDriverKeyPrefix,
  migrateValue,
  STORE_VERSION,
} from '../../../core/storage/store-format';
import type { DriverOutboxItem } from '../interfaces/driver-write.interface';

export function getOutboxKeyPrefix(driverId: string): string {
  return `${getDriverKeyPrefix(driverId)}outbox/`;
}

function serializeItem(item: DriverOutboxItem): string {
  // The code that holds an item does not survive a restart, so a hold is never stored.
  const status = item.status === 'held' ? 'queued' : item.status;
  return JSON.stringify({ version: STORE_VERSION, item: { ...item, status } });
}

/** Throws if `storedValue` is corrupt or from a newer build. */
export function parseOutboxItem(storedValue: string): DriverOutboxItem {
  const envelope = JSON.parse(storedValue) as {
    version?: unknown;
    item: object;
  };
  const item = migrateValue(
    'outboxItem',
    envelope.item,
    envelope.version,
  ) as Partial<DriverOutboxItem>;
  if (!item.id || !item.write?.body || !item.dependsOn) {
    throw new Error('The stored outbox item lacks id, write.body or dependsOn');
  }
  return item as DriverOutboxItem;
}

/** Each item has its own key, so the cost of a write does not depend on the outbox's length. */
export function createOutboxRepository(
  storage: KeyValueStorage,
  driverId: string,
) {
  const getItemKey = (item: DriverOutboxItem) =>
    getOutboxKeyPrefix(driverId) + item.id;
  return {
    saveItems: (items: DriverOutboxItem[]) =>
      storage.setMany(
        Object.fromEntries(
          items.map(item => [getItemKey(item), serializeItem(item)]),
        ),
      ),
    removeItems: (items: DriverOutboxItem[]) =>
      storage.removeMany(items.map(getItemKey)),
  };
}
