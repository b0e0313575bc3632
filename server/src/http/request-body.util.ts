import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import { MAX_PHOTO_BYTES } from '@vanround/contract';
import { ProblemError } from '../shared/problem-error';

const MAX_DISCARDED_BYTES = 10 * MAX_PHOTO_BYTES;

/** Returns 0 for a chunked body. */
export function getContentLength(request: IncomingMessage): number {
  return Number(request.headers['content-length'] ?? 0);
}

export function createTooLargeProblem(subject: string, maxBytes: number) {
  return new ProblemError('payload_too_large', {
    detail: `${subject} exceeds ${maxBytes} bytes`,
  });
}

/**
 * Reads the rest of the body without keeping it. Resolves when it ends, when
 * the client disconnects, or after `MAX_DISCARDED_BYTES`.
 */
export function discardRequestBody(request: IncomingMessage): Promise<void> {
  return new Promise(resolve => {
    let discardedBytes = 0;
    finished(request, () => resolve());
    request.unpipe();
    request.on('data', (chunk: Buffer) => {
      discardedBytes += chunk.length;
      if (discardedBytes > MAX_DISCARDED_BYTES) {
        request.pause();
        resolve();
      }
    });
    request.resume();
  });
}
