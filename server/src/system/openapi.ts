import {
  idSchema,
  PROBLEM_CATALOGUE,
  problemSchema,
  type ProblemCode,
} from '@vanround/contract';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type { AuthKind, Route } from '../http/route';
import { groupBy } from '../shared/collection.util';
import { registerSchemaNames, SECURITY_SCHEMES } from './openapi-components';

const AUTH_DESCRIPTIONS: Record<
  AuthKind,
  { scheme?: keyof typeof SECURITY_SCHEMES; problems: ProblemCode[] }
> = {
  none: { problems: [] },
  driver: {
    scheme: 'accessToken',
    problems: ['unauthenticated', 'inactive', 'password_change_required'],
  },
  driverSession: {
    scheme: 'accessToken',
    problems: ['unauthenticated', 'inactive'],
  },
  dispatch: { scheme: 'fleetKey', problems: ['unauthenticated'] },
  signedLink: { scheme: 'signedLink', problems: ['link_invalid'] },
};

const hasIdParameter = (route: Route) => route.path.includes(':id');

function listProblemCodes(route: Route): ProblemCode[] {
  const codes = new Set([
    ...AUTH_DESCRIPTIONS[route.auth].problems,
    ...(route.problems ?? []),
  ]);
  if (route.body || route.multipartFields) {
    codes.add('malformed_request').add('payload_too_large');
  }
  if (route.query) {
    codes.add('malformed_request');
  }
  if (hasIdParameter(route)) {
    codes.add('malformed_request').add('not_found');
  }
  return [...codes];
}

function describeResponses(route: Route): ZodOpenApiResponsesObject {
  const { contentType = 'application/json', schema = route.response } =
    route.rawResponse ?? {};
  const success = {
    description: 'Success',
    content: route.status === 204 ? undefined : { [contentType]: { schema } },
  };

  const recordSchema = route.refusalRecord ?? route.response ?? z.unknown();
  const refusalSchema = problemSchema.extend({
    record: recordSchema.optional(),
  });
  const codesByStatus = groupBy(
    listProblemCodes(route),
    code => PROBLEM_CATALOGUE[code].status,
  );
  const problems = [...codesByStatus].map(([status, codes]) => [
    status,
    {
      description: codes
        .map(code => `- \`${code}\`: ${PROBLEM_CATALOGUE[code].title}`)
        .join('\n'),
      content: {
        'application/problem+json': {
          schema: [409, 422].includes(status) ? refusalSchema : problemSchema,
        },
      },
    },
  ]);
  return Object.fromEntries([[route.status ?? 200, success], ...problems]);
}

function describeRequestBody({ body, multipartFields }: Route) {
  if (multipartFields) {
    const file = z.file().mime('image/jpeg').describe('The last part');
    const schema = multipartFields.extend({ file });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return (
    body && {
      required: !body.safeParse({}).success,
      content: { 'application/json': { schema: body } },
    }
  );
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { scheme } = AUTH_DESCRIPTIONS[route.auth];
  return {
    operationId: `${route.method}${route.path}`
      .replace(':id', 'by-id')
      .replace(/\W(\w)/g, (_match, letter: string) => letter.toUpperCase()),
    summary: route.summary,
    security: scheme ? [{ [scheme]: [] }] : [],
    requestParams: {
      ...(hasIdParameter(route) && { path: z.object({ id: idSchema }) }),
      ...(route.query && { query: route.query }),
    },
    requestBody: describeRequestBody(route),
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: Route[], publicUrl: string) {
  registerSchemaNames();
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(':id', '{id}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Vanround API', version: '1.0.0' },
    servers: [{ url: publicUrl }],
    paths,
    webhooks: {
      event: {
        post: {
          summary:
            'An event, signed as the Standard Webhooks specification defines',
          requestBody: {
            content: {
              'application/json': {
                schema: { $ref: '#/components/schemas/DispatchEvent' },
              },
            },
          },
          responses: { '2XX': { description: 'Any other answer is retried' } },
        },
      },
    },
    components: { securitySchemes: SECURITY_SCHEMES },
  });
}
