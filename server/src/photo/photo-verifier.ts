import { createHash } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@vanround/contract';
import { createTooLargeProblem } from '../http/request-body.util';
import { ProblemError } from '../shared/problem-error';
import { createJpegDetector } from './jpeg-detector';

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
