import type { KeyValueStorage } from '../devices';
import { createSerialQueue, ignoreError } from '../utils/async.util';

/**
 * Keeps each value until it is written. redux-persist neither retries nor reports a failed
 * write, so its storage is this buffer, and `flushWrites` tells whether the state is saved.
 */
export function createWriteBuffer(
  storage: KeyValueStorage,
  storedValues: Record<string, string | null>,
) {
  const savedValues = { ...storedValues };
  const latestValues: Record<string, string> = {};
  const runSerially = createSerialQueue();

  function flushWrites(): Promise<void> {
    return runSerially(async () => {
      const unsavedEntries = Object.entries(latestValues).filter(
        ([key, value]) => savedValues[key] !== value,
      );
      if (unsavedEntries.length > 0) {
        const entries = Object.fromEntries(unsavedEntries);
        await storage.setMany(entries);
        Object.assign(savedValues, entries);
      }
    });
  }

  return {
    flushWrites,
    getItem: async (key: string) => savedValues[key] ?? null,
    setItem(key: string, value: string): Promise<void> {
      latestValues[key] = value;
      // The value stays buffered, and the next flush reports a lasting failure.
      return flushWrites().catch(ignoreError);
    },
    removeItem(key: string): Promise<void> {
      delete latestValues[key];
      delete savedValues[key];
      return storage.removeMany([key]);
    },
  };
}

export type WriteBuffer = ReturnType<typeof createWriteBuffer>;
