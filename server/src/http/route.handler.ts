import { idSchema } from '@vanround/contract';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { authenticateRequest } from '../auth/authenticate';
import type { Context } from '../context';
import { ProblemError } from '../shared/problem-error';
import { parseFormInput, parseInput } from '../shared/validation.util';
import { readJsonBody } from './request-body.util';
import type { Route } from './route';

const pathSchema = z.object({ id: idSchema.default('') });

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
    const query = route.query && parseFormInput(route.query, request.query);
    const body =
      route.body && parseInput(route.body, await readJsonBody(request));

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
