import { createHash } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@vanround/contract';
import { createTooLargeProblem } from '../http/request-body.util';
import { ProblemError } from '../shared/problem-error';

const START_OF_IMAGE = Buffer.from([0xff, 0xd8, 0xff]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

/** Recognises a JPEG that is not cut off by its two markers, without decoding it. */
function createJpegDetector() {
  let header = Buffer.alloc(0);
  let previousByte: number | undefined;
  let hasEndMarker = false;

  return {
    update(chunk: Buffer) {
      const missingBytes = START_OF_IMAGE.length - header.length;
      if (missingBytes > 0) {
        header = Buffer.concat([header, chunk.subarray(0, missingBytes)]);
      }
      hasEndMarker ||=
        (previousByte === END_OF_IMAGE[0] && chunk[0] === END_OF_IMAGE[1]) ||
        chunk.includes(END_OF_IMAGE);
      previousByte = chunk.at(-1) ?? previousByte;
    },
    isCompleteJpeg: () => header.equals(START_OF_IMAGE) && hasEndMarker,
  };
}

/**
 * Passes `file` through, and throws instead of ending unless it is a JPEG with
 * the expected hash. A `MediaStorage` therefore never keeps a damaged photo.
 */
export async function* verifyPhotoContent(
  file: AsyncIterable<Buffer>,
  expectedSha256: string,
): AsyncIterable<Buffer> {
  const hash = createHash('sha256');
  const detector = createJpegDetector();
  let byteCount = 0;
  try {
    for await (const chunk of file) {
      byteCount += chunk.length;
      if (byteCount > MAX_PHOTO_BYTES) {
        break;
      }
      hash.update(chunk);
      detector.update(chunk);
      yield chunk;
    }
  } catch (cause) {
    throw new ProblemError('upload_damaged', { cause });
  }

  if (byteCount > MAX_PHOTO_BYTES) {
    throw createTooLargeProblem('The photo', MAX_PHOTO_BYTES);
  }
  if (hash.digest('hex') !== expectedSha256) {
    throw new ProblemError('upload_damaged');
  }
  // After the hash: a file that was damaged in transit must be sent again.
  if (!detector.isCompleteJpeg()) {
    throw new ProblemError('photo_unreadable');
  }
}
