import type { KeyValueStorage } from '../devices';
import { createSerialQueue } from '../utils/async.util';

// At most 3 UTF-8 bytes per UTF-16 code unit, so a chunk stays below 512 kB.
const CHUNK_LENGTH = 160_000;
// SQLite before 3.32 (Android 11 and older) allows 999 parameters in a statement.
const MAX_KEYS_PER_QUERY = 500;
const CHUNK_KEY_SEPARATOR = '#';
const MANIFEST_PATTERN = /^chunks:(\d{1,4})$/;
// Invalid anywhere in JSON, so that a value with a gap never parses.
const MISSING_CHUNK = '\u0001';
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let offset = 0;
  while (offset < value.length) {
    const slice = value.slice(offset, offset + CHUNK_LENGTH);
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    const chunk =
      slice.length === CHUNK_LENGTH
        ? slice.replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
        : slice;
    chunks.push(chunk);
    offset += chunk.length;
  }
  return chunks;
}

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(offset, offset + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

/**
 * Android stores a value above 1 to 2 MB but cannot read it back, so this wrapper splits long
 * JSON values across keys within one transaction. It also runs operations in call order.
 */
export function createChunkedStorage(
  storage: KeyValueStorage,
): KeyValueStorage {
  const runSerially = createSerialQueue();
  /** The highest chunk count seen for each key, to find the chunks that a shorter value obsoletes. */
  const chunkCounts = new Map<string, number>();

  function getChunkKeys(key: string, minimumCount = 0): string[] {
    const count = Math.max(chunkCounts.get(key) ?? 0, minimumCount);
    if (count > 0) {
      chunkCounts.set(key, count);
    }
    return Array.from(
      { length: count },
      (_, index) => `${key}${CHUNK_KEY_SEPARATOR}${index}`,
    );
  }

  async function readChunkedValue(
    key: string,
    chunkCount: number,
  ): Promise<string> {
    const chunkKeys = getChunkKeys(key, chunkCount).slice(0, chunkCount);
    const chunks = await storage.getMany(chunkKeys);
    return chunkKeys
      .map(chunkKey => chunks[chunkKey] || MISSING_CHUNK)
      .join('');
  }

  async function readValues(
    keys: string[],
  ): Promise<Record<string, string | null>> {
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(values, await storage.getMany(batch));
    }
    for (const key of keys) {
      const manifest = values[key]?.match(MANIFEST_PATTERN);
      if (manifest) {
        values[key] = await readChunkedValue(key, Number(manifest[1]));
      }
    }
    return values;
  }

  async function removeValues(keys: string[]): Promise<void> {
    const storedKeys = keys.flatMap(key => [key, ...getChunkKeys(key)]);
    for (const batch of splitIntoBatches(storedKeys)) {
      await storage.removeMany(batch);
    }
    keys.forEach(key => chunkCounts.delete(key));
  }

  function writeValues(entries: Record<string, string>): Promise<void> {
    const storedEntries: Record<string, string> = {};
    for (const [key, value] of Object.entries(entries)) {
      const chunks = value.length > CHUNK_LENGTH ? splitIntoChunks(value) : [];
      storedEntries[key] =
        chunks.length > 0 ? `chunks:${chunks.length}` : value;
      // Obsolete chunks are emptied, because one transaction cannot both set and remove keys.
      getChunkKeys(key, chunks.length).forEach((chunkKey, index) => {
        storedEntries[chunkKey] = chunks[index] ?? '';
      });
    }
    return storage.setMany(storedEntries);
  }

  return {
    getAllKeys: () =>
      runSerially(async () =>
        (await storage.getAllKeys()).filter(
          key => !key.includes(CHUNK_KEY_SEPARATOR),
        ),
      ),
    getMany: keys => runSerially(() => readValues(keys)),
    setMany: entries => runSerially(() => writeValues(entries)),
    removeMany: keys => runSerially(() => removeValues(keys)),
  };
}
