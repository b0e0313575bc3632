import { expect, test } from 'vitest';
import { createFakeDisk, DiskError } from '../../../test/sync/fakes/disk';
import { createWriteBuffer } from './write-buffer';

function createBufferOnFailingDisk() {
  const disk = createFakeDisk(Date.now);
  disk.injectFailure('writeStorage');
  return {
    disk,
    buffer: createWriteBuffer(disk.devices.storage, { key: 'stored' }),
  };
}

test('flushWrites rejects while a value is unsaved', async () => {
  const { buffer } = createBufferOnFailingDisk();
  await buffer.setItem('key', 'changed');
  await expect(buffer.flushWrites()).rejects.toThrow(DiskError);
});

test('flushWrites retries with the latest value', async () => {
  const { buffer, disk } = createBufferOnFailingDisk();
  await buffer.setItem('key', 'first');
  await buffer.setItem('key', 'second');
  disk.clearFaults();
  await buffer.flushWrites();
  expect(disk.values.get('key')).toBe('second');
});

test('a write also saves the values that failed before', async () => {
  const { buffer, disk } = createBufferOnFailingDisk();
  await buffer.setItem('key', 'changed');
  disk.clearFaults();
  await buffer.setItem('otherKey', 'new');
  expect(Object.fromEntries(disk.values)).toEqual({
    key: 'changed',
    otherKey: 'new',
  });
});

test('an unchanged value needs no write', async () => {
  const { buffer } = createBufferOnFailingDisk();
  await buffer.setItem('key', 'stored');
  await expect(buffer.flushWrites()).resolves.toBeUndefined();
});
