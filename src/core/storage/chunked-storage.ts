import type { KeyValueStorage } from '../devices';
import { createSerialQueue } from '../utils/async.util';

// At most 3 UTF-8 bytes per UTF-16 code unit, so a chunk stays below 512 kB.
const CHUNK_LENGTH = 160_000;
const CHUNK_KEY_SEPARATOR = '#';
const MANIFEST_PATTERN = /^chunks:(\d{1,4})$/;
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

  async function readValues(
    keys: string[],
  ): Promise<Record<string, string | null>> {
    const values = await storage.getMany(keys);
    for (const key of keys) {
      const manifest = values[key]?.match(MANIFEST_PATTERN);
      if (manifest) {
        const chunkKeys = getChunkKeys(key, Number(manifest[1]));
        const chunks = await storage.getMany(chunkKeys);
        values[key] = chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
      }
    }
    return values;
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
    removeMany: keys =>
      runSerially(() =>
        storage.removeMany(keys.flatMap(key => [key, ...getChunkKeys(key)])),
      ),
  };
}
