import { promisify } from 'node:util';
import { idSchema, MAX_JSON_BYTES } from '@vanround/contract';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { z } from 'zod';
import { authenticateRequest } from '../auth/authenticate';
import type { Context } from '../context';
import { ProblemError } from '../shared/problem-error';
import { parseInput } from '../shared/validation.util';
import { createTooLargeProblem, getContentLength } from './request-body.util';
import type { Route } from './route';

const pathSchema = z.object({ id: idSchema.default('') });
const parseJsonBody = promisify(express.json({ limit: MAX_JSON_BYTES }));

async function readJsonBody(request: Request, response: Response) {
  if (getContentLength(request) > MAX_JSON_BYTES) {
    throw createTooLargeProblem('The JSON body', MAX_JSON_BYTES);
  }
  await parseJsonBody(request, response).catch(error => {
    throw error.type === 'entity.too.large'
      ? createTooLargeProblem('The JSON body', MAX_JSON_BYTES)
      : new ProblemError('malformed_request', {
          detail: 'The body is not a valid UTF-8 JSON object',
        });
  });
  if (request.body === undefined && getContentLength(request) > 0) {
    throw new ProblemError('malformed_request', {
      detail: 'Content-Type must be application/json',
    });
  }
  return (request.body ?? {}) as unknown;
}

/** Strips a refusal's `record` to its public fields, like a successful response. */
function serializeRefusal(route: Route, error: unknown): unknown {
  if (!(error instanceof ProblemError) || !error.options.record) {
    return error;
  }
  const schema = route.refusalRecord ?? route.response;
  return new ProblemError(error.code, {
    ...error.options,
    record: schema?.parse(error.options.record),
  });
}

export function createRouteHandler(
  context: Context,
  route: Route,
): RequestHandler {
  return async (request, response) => {
    const scope = await authenticateRequest(context, route.auth, request);
    const { id } = parseInput(pathSchema, request.params);
    const query = route.query && parseInput(route.query, request.query);
    const body =
      route.body &&
      parseInput(route.body, await readJsonBody(request, response));

    const result = await route
      .handle(scope, { id, query, body, request, response })
      .catch(error => {
        throw serializeRefusal(route, error);
      });

    if (route.response) {
      response.status(route.status ?? 200).json(route.response.parse(result));
    } else if (route.status === 204) {
      response.status(204).end();
    }
  };
}
