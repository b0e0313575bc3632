import { existsSync } from 'node:fs';
import { mkdtemp, open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDirectoryMedia } from './directory-media.adapter';

/** Opens a media directory in which every fsync goes through `interceptSync`. */
async function openMedia(
  interceptSync: (isDirectory: boolean, root: string) => Promise<void>,
) {
  const root = await mkdtemp(path.join(tmpdir(), 'vanround-media-'));
  const handle = await open(root);
  await handle.close();
  const sync = vi
    .spyOn(Object.getPrototypeOf(handle) as FileHandle, 'sync')
    .mockImplementation(async function (this: FileHandle) {
      await interceptSync((await this.stat()).isDirectory(), root);
    });
  onTestFinished(async () => {
    sync.mockRestore();
    await rm(root, { recursive: true });
  });
  return createDirectoryMedia(root);
}

const createContent = () => Readable.from([Buffer.from('photo')]);

test('a file whose fsync fails is not stored', async () => {
  const media = await openMedia(() => Promise.reject(new Error('EIO')));
  await expect(media.write('photo.jpg', createContent())).rejects.toThrow(
    'EIO',
  );
  expect(await media.read('photo.jpg')).toBeNull();
});

test('each concurrent write waits for a directory fsync that covers its name', async () => {
  const keys = Array.from({ length: 30 }, (_key, index) => `${index}.jpg`);
  const durableKeys = new Set<string>();
  const media = await openMedia(async (isDirectory, root) => {
    const coveredKeys = keys.filter(
      key => isDirectory && existsSync(path.join(root, key)),
    );
    await sleep(Math.random() * 20);
    coveredKeys.forEach(key => durableKeys.add(key));
  });

  await Promise.all(
    keys.map(async key => {
      await media.write(key, createContent());
      expect(durableKeys).toContain(key);
    }),
  );
});
