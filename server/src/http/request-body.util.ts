import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import { MAX_JSON_BYTES } from '@vanround/contract';
import type { Request } from 'express';
import { ProblemError } from '../shared/problem-error';

/** Returns 0 for a chunked body. */
export function getContentLength(request: IncomingMessage): number {
  return Number(request.headers['content-length'] ?? 0);
}

export function createTooLargeProblem(subject: string, maxBytes: number) {
  return new ProblemError('payload_too_large', {
    detail: `${subject} exceeds ${maxBytes} bytes`,
  });
}

function assertJsonSize(byteCount: number) {
  if (byteCount > MAX_JSON_BYTES) {
    throw createTooLargeProblem('The JSON body', MAX_JSON_BYTES);
  }
}

// express.json() would read an oversized body to its end before refusing it.
async function readLimitedText(request: IncomingMessage): Promise<string> {
  assertJsonSize(getContentLength(request));
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    assertJsonSize(byteCount);
    chunks.push(chunk);
  }
  return new TextDecoder('utf-8', { fatal: true }).decode(
    Buffer.concat(chunks),
  );
}

/** An empty body counts as an empty object. */
export async function readJsonBody(request: Request): Promise<unknown> {
  try {
    const text = await readLimitedText(request);
    if (text && !request.is('json')) {
      throw new ProblemError('malformed_request', {
        detail: 'Content-Type must be application/json',
      });
    }
    return text ? JSON.parse(text) : {};
  } catch (error) {
    throw error instanceof ProblemError
      ? error
      : new ProblemError('malformed_request', {
          detail: 'The body is not valid JSON in UTF-8',
        });
  }
}

/** Reads the rest of the body without keeping it, until it ends or the client leaves. */
export function discardRequestBody(request: IncomingMessage): Promise<void> {
  return new Promise(resolve => {
    finished(request.unpipe().resume(), () => resolve());
  });
}
