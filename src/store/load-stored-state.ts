import { getStoredState, type PersistedState } from 'redux-persist';
import type { KeyValueStorage } from '../core/devices';
import {
  getDriverKeyPrefix,
  migrateValue,
  NewerStoreVersionError,
} from '../core/storage/store-format';
import {
  createWriteBuffer,
  type WriteBuffer,
} from '../core/storage/write-buffer';
import type { DriverOutboxItem } from '../modules/sync/interfaces/driver-write.interface';
import {
  getOutboxKeyPrefix,
  parseOutboxItem,
} from '../modules/sync/repositories/outbox.repository';
import { PERSISTED_REDUCERS } from './slices';

export class CorruptStoreError extends Error {
  constructor(readonly corruptEntries: Record<string, string>) {
    super(
      `Stored values cannot be parsed: ${Object.keys(corruptEntries).join(', ')}`,
    );
  }
}

export interface StoredState {
  slices: Record<string, PersistedState>;
  outboxItems: DriverOutboxItem[];
  writeBuffer: WriteBuffer;
}

async function parseSlice(
  name: string,
  keyPrefix: string,
  writeBuffer: WriteBuffer,
): Promise<PersistedState> {
  const state = (await getStoredState({
    key: name,
    keyPrefix,
    storage: writeBuffer,
  })) as PersistedState;
  return (
    state &&
    (migrateValue(name, state, state._persist.version) as PersistedState)
  );
}

/**
 * Reads, parses and migrates everything stored for `driverId`, or rejects. It runs before a store
 * exists, because redux-persist would overwrite stored data with the initial state after a failed load.
 */
export async function loadStoredState(
  storage: KeyValueStorage,
  driverId: string,
): Promise<StoredState> {
  const keyPrefix = getDriverKeyPrefix(driverId);
  const outboxKeyPrefix = getOutboxKeyPrefix(driverId);
  const sliceNames = Object.keys(PERSISTED_REDUCERS);
  const sliceValues = await storage.getMany(
    sliceNames.map(name => keyPrefix + name),
  );
  const outboxValues = await storage.getMany(
    (await storage.getAllKeys()).filter(key => key.startsWith(outboxKeyPrefix)),
  );

  const state: StoredState = {
    slices: {},
    outboxItems: [],
    writeBuffer: createWriteBuffer(storage, sliceValues),
  };
  const corruptEntries: Record<string, string> = {};

  function recordParseError(
    error: unknown,
    key: string,
    value?: string | null,
  ): void {
    if (error instanceof NewerStoreVersionError) {
      throw error;
    }
    corruptEntries[key] = value ?? '';
  }

  for (const name of sliceNames) {
    try {
      state.slices[name] = await parseSlice(name, keyPrefix, state.writeBuffer);
    } catch (error) {
      recordParseError(error, keyPrefix + name, sliceValues[keyPrefix + name]);
    }
  }
  for (const [key, value] of Object.entries(outboxValues)) {
    try {
      state.outboxItems.push(parseOutboxItem(value ?? ''));
    } catch (error) {
      recordParseError(error, key, value);
    }
  }
  if (Object.keys(corruptEntries).length > 0) {
    throw new CorruptStoreError(corruptEntries);
  }
  state.outboxItems.sort((first, second) => first.sequence - second.sequence);
  return state;
}

/** Moves corrupt values to keys that are never loaded or overwritten, so that the rest can load. */
export async function quarantineEntries(
  storage: KeyValueStorage,
  entries: Record<string, string>,
  timeMs: number,
): Promise<void> {
  const copies = Object.entries(entries).map(([key, value]) => [
    `quarantine/${timeMs}/${key}`,
    value,
  ]);
  await storage.setMany(Object.fromEntries(copies));
  await storage.removeMany(Object.keys(entries));
}
