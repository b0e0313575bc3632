import { z } from 'zod';
import type { KeyValueStorage } from '../../../core/devices';
import { LANES } from '../../../core/outbox/outbox.interface';
import {
  getDriverKeyPrefix,
  migrateValue,
  STORE_VERSION,
} from '../../../core/storage/store-format';
import type {
  DriverOutboxItem,
  DriverWrite,
} from '../interfaces/driver-write.interface';
import { RECORD_SCHEMAS } from './write.repository';

// The server validates the body: a rule that a later build tightens must not make an item corrupt.
const storedWriteSchema = z.object({
  kind: z.enum(Object.keys(RECORD_SCHEMAS)),
  label: z.string(),
  body: z.object({}),
});

const storedItemSchema = z.object({
  id: z.string(),
  write: z.custom<DriverWrite>(
    write => storedWriteSchema.safeParse(write).success,
  ),
  lane: z.enum(LANES),
  priority: z.number(),
  sequence: z.number(),
  dependsOn: z.array(z.string()),
  status: z.enum(['queued', 'parked']),
  attempts: z.number(),
  lastError: z.string().nullable(),
  nextAttemptAtMs: z.number(),
});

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
  const { version, item } = JSON.parse(storedValue) as {
    version?: unknown;
    item: object;
  };
  return storedItemSchema.parse(migrateValue('outboxItem', item, version));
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
