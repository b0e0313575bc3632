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

function verifyContent(content: Buffer) {
  return buffer(
    verifyPhotoContent(Readable.from([content]), hashContent(JPEG)),
  );
}

test('passes a JPEG through unchanged', async () => {
  expect(await verifyContent(JPEG)).toEqual(JPEG);
});

test('reports any byte that changed in transit as retryable', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(JPEG.length - 1), async index => {
      const damaged = Buffer.from(JPEG);
      damaged[index]! += 1;
      await expect(verifyContent(damaged)).rejects.toMatchObject({
        code: 'upload_damaged',
      });
    }),
  );
});
