import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import { MAX_JSON_BYTES } from '@vanround/contract';
import type { Request } from 'express';
import getRawBody, { type RawBodyError } from 'raw-body';
import { ProblemError } from '../shared/problem-error';

export function createTooLargeProblem(subject: string, maxBytes: number) {
  return new ProblemError('payload_too_large', {
    detail: `${subject} exceeds ${maxBytes} bytes`,
  });
}

function createInvalidJsonProblem() {
  return new ProblemError('malformed_request', {
    detail: 'The body is not valid JSON in UTF-8',
  });
}

/** An empty body counts as an empty object. */
export async function readJsonBody(request: Request): Promise<unknown> {
  // express.json() would read an oversized body to its end before refusing it.
  const body = await getRawBody(request, {
    length: request.get('Content-Length'),
    limit: MAX_JSON_BYTES,
  }).catch((error: RawBodyError) => {
    throw error.type === 'entity.too.large'
      ? createTooLargeProblem('The JSON body', MAX_JSON_BYTES)
      : createInvalidJsonProblem();
  });
  if (body.length === 0) {
    return {};
  }
  if (!request.is('json')) {
    throw new ProblemError('malformed_request', {
      detail: 'Content-Type must be application/json',
    });
  }
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(body));
  } catch {
    throw createInvalidJsonProblem();
  }
}

/** Reads the rest of the body without keeping it, until it ends or the client leaves. */
export function discardRequestBody(request: IncomingMessage): Promise<void> {
  return new Promise(resolve => {
    finished(request.unpipe().resume(), () => resolve());
  });
}
