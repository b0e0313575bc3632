import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createJpeg,
  hashContent,
} from '../../../test/server/helpers/test-photo';
import { verifyPhotoContent } from './photo-verifier';

const JPEG = createJpeg();

function verifyInChunks(content: Buffer, chunkBytes: number) {
  const chunks = Array.from(
    { length: Math.ceil(content.length / chunkBytes) },
    (_chunk, index) =>
      content.subarray(index * chunkBytes, (index + 1) * chunkBytes),
  );
  return buffer(verifyPhotoContent(Readable.from(chunks), hashContent(JPEG)));
}

test.for([1, 2, JPEG.length - 1, JPEG.length])(
  'finds the markers in chunks of %i bytes',
  async chunkBytes => {
    expect(await verifyInChunks(JPEG, chunkBytes)).toEqual(JPEG);
  },
);

test('reports any byte that changed in transit as retryable', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(JPEG.length - 1), async index => {
      const damaged = Buffer.from(JPEG);
      damaged[index]! += 1;
      await expect(verifyInChunks(damaged, 64)).rejects.toMatchObject({
        code: 'upload_damaged',
      });
    }),
  );
});
