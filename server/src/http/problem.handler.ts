import { setTimeout as sleep } from 'node:timers/promises';
import { PROBLEM_CATALOGUE, type Problem } from '@vanround/contract';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../database/database-error.util';
import { serializeError } from '../shared/error.util';
import { ProblemError } from '../shared/problem-error';
import { renderTemplate } from '../shared/template.util';
import { discardRequestBody } from './request-body.util';

const BODY_DRAIN_TIMEOUT_MS = 500;

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  if (error instanceof URIError) {
    return new ProblemError('malformed_request', {
      detail: 'The path has invalid percent-encoding',
    });
  }
  return new ProblemError(
    isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error',
  );
}

/**
 * Phones and proxies read a response only after writing the whole request, and
 * see a connection reset if it ends sooner. So the response ends after the
 * request does; a client that reads earlier gets the complete body meanwhile.
 */
async function sendAfterRequestBody(
  request: Request,
  response: Response,
  body: string,
) {
  response.set('Content-Length', String(Buffer.byteLength(body)));
  const drained = discardRequestBody(request);
  await Promise.race([
    drained,
    sleep(BODY_DRAIN_TIMEOUT_MS, undefined, { ref: false }),
  ]);
  response.write(body);
  await drained;
  response.end();
}

export function createProblemHandler(logger: Logger): ErrorRequestHandler {
  return async (error, request, response, _next) => {
    const { code, options } = toProblemError(error);
    const { status, title } = PROBLEM_CATALOGUE[code];
    if (status >= 500) {
      logger.error({ error: serializeError(error) }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }

    response.status(status);
    response.locals.problemCode = code;
    if (code === 'link_invalid' && request.accepts('json', 'html') === 'html') {
      response.send(renderTemplate('link-expired', {}));
      return;
    }
    if (status === 401) {
      response.set('WWW-Authenticate', 'Bearer');
    }
    const { detail, record, retryAfterSeconds } = options;
    if (retryAfterSeconds) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    const problem: Problem = { title, status, code, detail, record };
    response.type('application/problem+json');
    await sendAfterRequestBody(request, response, JSON.stringify(problem));
  };
}
