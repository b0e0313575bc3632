import { beforeEach, expect, test } from 'vitest';
import { createFakeDisk, type FakeDisk } from '../../../test/sync/fakes/disk';
import type { KeyValueStorage } from '../devices';
import { createChunkedStorage } from './chunked-storage';

const LONG_VALUE = JSON.stringify('€'.repeat(1_000_000));

let disk: FakeDisk;
let storage: KeyValueStorage;

beforeEach(() => {
  disk = createFakeDisk(Date.now);
  storage = createChunkedStorage(disk.devices.storage);
});

async function readAfterRestart(key: string) {
  storage = createChunkedStorage(disk.devices.storage);
  return (await storage.getMany([key]))[key];
}

test('reads back a value of 3 MB', async () => {
  await storage.setMany({ key: LONG_VALUE });
  expect(await readAfterRestart('key')).toBe(LONG_VALUE);
});

test('stores no value above 512 kB', async () => {
  await storage.setMany({ key: LONG_VALUE });
  const sizes = [...disk.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...sizes)).toBeLessThanOrEqual(512_000);
});

test('keeps a surrogate pair at a chunk boundary intact', async () => {
  const value = `x${'🚐'.repeat(200_000)}`;
  await storage.setMany({ key: value });
  expect(await readAfterRestart('key')).toBe(value);
});

test('a shorter value releases the space of the previous chunks', async () => {
  await storage.setMany({ key: LONG_VALUE });
  await storage.setMany({ key: 'short' });
  expect(disk.getUsedBytes()).toBe('short'.length);
});

test('a failed write leaves the previous value readable', async () => {
  await storage.setMany({ key: LONG_VALUE });
  disk.injectFailure('writeStorage');
  await expect(
    storage.setMany({ key: LONG_VALUE.repeat(2) }),
  ).rejects.toThrow();
  expect((await storage.getMany(['key'])).key).toBe(LONG_VALUE);
});

test('a value with a missing chunk is not valid JSON', async () => {
  await storage.setMany({ key: LONG_VALUE });
  disk.values.delete('key#2');
  const value = await readAfterRestart('key');
  expect(() => JSON.parse(value!)).toThrow(SyntaxError);
});

test('getAllKeys omits the chunks', async () => {
  await storage.setMany({ key: LONG_VALUE });
  expect(await storage.getAllKeys()).toEqual(['key']);
});

test('removing a loaded value removes its chunks', async () => {
  await storage.setMany({ key: LONG_VALUE });
  await readAfterRestart('key');
  await storage.removeMany(['key']);
  expect(disk.values.size).toBe(0);
});

test('reads and removes more keys than one SQLite statement accepts', async () => {
  const entries = Object.fromEntries(
    Array.from({ length: 2_500 }, (_, index) => [`key${index}`, `${index}`]),
  );
  await storage.setMany(entries);
  expect(await storage.getMany(Object.keys(entries))).toEqual(entries);
  await storage.removeMany(Object.keys(entries));
  expect(disk.values.size).toBe(0);
});
