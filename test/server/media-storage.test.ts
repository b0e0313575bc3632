import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { createDirectoryMedia } from '../../server/adapters/directory-media.adapter';
import { createS3Media } from '../../server/adapters/s3-media.adapter';
import type { MediaStorage } from '../../server/src';
import { createMemoryMedia, hashContent } from '.';
import { createTestBucket, HAS_TEST_S3 } from './helpers/test-bucket';
import { repeatConcurrently } from './helpers/vitest-fixtures';

const CHUNK_BYTES = 65_536;

async function* streamChunks(content: Buffer, finalError?: Error) {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES);
  }
  if (finalError) {
    throw finalError;
  }
}

async function openMemoryStorage() {
  return { media: createMemoryMedia(), remove: async () => {} };
}

async function openDirectoryStorage() {
  const directory = await mkdtemp(path.join(tmpdir(), 'vanround-media-'));
  return {
    directory,
    media: createDirectoryMedia(directory),
    remove: () => rm(directory, { recursive: true }),
  };
}

async function openS3Storage() {
  const { settings, remove } = await createTestBucket();
  return { settings, media: createS3Media(settings), remove };
}

function defineContractTests(
  openStorage: () => Promise<{ media: MediaStorage; remove(): Promise<void> }>,
) {
  let media: MediaStorage;
  let remove: () => Promise<void>;
  beforeAll(async () => {
    ({ media, remove } = await openStorage());
  });
  afterAll(() => remove());

  async function readHash(key: string) {
    const stream = await media.read(key);
    return stream && hashContent(await buffer(stream));
  }

  test('is available', async () => {
    await expect(media.checkAvailability()).resolves.toBeUndefined();
  });

  test.for([1, 512 * 1024, 10_000_000])('reads back %i bytes', async length => {
    const content = randomBytes(length);
    await media.write(`fleet/day/${length}.jpg`, streamChunks(content));
    expect(await readHash(`fleet/day/${length}.jpg`)).toBe(
      hashContent(content),
    );
  });

  test('reads an unknown key as null', async () => {
    expect(await media.read('fleet/unknown/photo.jpg')).toBeNull();
  });

  test("stores nothing and rejects with the content's error", async () => {
    const error = new Error('Damaged');
    await expect(
      media.write(
        'fleet/day/failed.jpg',
        streamChunks(randomBytes(900_000), error),
      ),
    ).rejects.toBe(error);
    expect(await media.read('fleet/day/failed.jpg')).toBeNull();
  });

  test('keeps the stored content when a second write fails', async () => {
    const content = randomBytes(1_000);
    await media.write('fleet/day/kept.jpg', streamChunks(content));
    await expect(
      media.write(
        'fleet/day/kept.jpg',
        streamChunks(randomBytes(10), new Error('Damaged')),
      ),
    ).rejects.toThrow();
    expect(await readHash('fleet/day/kept.jpg')).toBe(hashContent(content));
  });

  test('takes concurrent writes of one key', async () => {
    const content = randomBytes(300_000);
    await repeatConcurrently(5, () =>
      media.write('fleet/new-day/photo.jpg', streamChunks(content)),
    );
    expect(await readHash('fleet/new-day/photo.jpg')).toBe(
      hashContent(content),
    );
  });
}

describe('media in memory', () => {
  defineContractTests(openMemoryStorage);
});

describe('media in a directory', () => {
  defineContractTests(openDirectoryStorage);

  test('leaves no temporary file after a failed write', async () => {
    const { directory, media, remove } = await openDirectoryStorage();
    onTestFinished(remove);
    await expect(
      media.write(
        'photo.jpg',
        streamChunks(randomBytes(10), new Error('Damaged')),
      ),
    ).rejects.toThrow();
    expect(await readdir(directory)).toEqual([]);
  });

  test('refuses a key outside its directory', async () => {
    const { directory, remove } = await openDirectoryStorage();
    onTestFinished(remove);
    await expect(
      createDirectoryMedia(path.join(directory, 'media')).read('../photo.jpg'),
    ).rejects.toThrow('outside');
  });
});

describe.runIf(HAS_TEST_S3)('media in the S3 store at TEST_S3_ENDPOINT', () => {
  defineContractTests(openS3Storage);

  test('names a wrong secret key as the cause of being unavailable', async () => {
    const { settings, remove } = await openS3Storage();
    onTestFinished(remove);
    await expect(
      createS3Media({ ...settings, secretKey: 'wrong' }).checkAvailability(),
    ).rejects.toThrow('signature');
  });

  test('is unavailable without its bucket', async () => {
    const { media, remove } = await openS3Storage();
    await remove();
    await expect(media.checkAvailability()).rejects.toThrow('does not exist');
  });
});
