import { sql } from 'drizzle-orm';
import { defineRoute, type Route } from '../http/route';
import { throwStorageProblem } from '../media/storage-problem.util';
import { createOpenApiDocument } from './openapi';

/** Returns the health checks, and the route that documents them and `apiRoutes`. */
export function createSystemRoutes(apiRoutes: Route[]): Route[] {
  let openApiJson: string | undefined;

  const systemRoutes: Route[] = [
    defineRoute({
      method: 'get',
      path: '/health',
      summary: 'Check that the process answers',
      auth: 'none',
      status: 204,
      handle: async () => {},
    }),
    defineRoute({
      method: 'get',
      path: '/ready',
      summary: 'Check that the database is reachable',
      auth: 'none',
      status: 204,
      problems: ['service_unavailable'],
      handle: ({ db }) => db.execute(sql`select 1`),
    }),
    // Not part of /ready: an incident must reach dispatch while its photos cannot.
    defineRoute({
      method: 'get',
      path: '/ready/media',
      summary: 'Check that the media storage is reachable',
      auth: 'none',
      status: 204,
      problems: ['service_unavailable'],
      handle: ({ media }) =>
        media.checkAvailability().catch(throwStorageProblem),
    }),
    defineRoute({
      method: 'get',
      path: '/openapi.json',
      summary: 'Get this document',
      auth: 'none',
      rawResponse: { contentType: 'application/json' },
      async handle({ publicUrl }, { response }) {
        openApiJson ??= JSON.stringify(
          createOpenApiDocument([...apiRoutes, ...systemRoutes], publicUrl),
        );
        response.type('json').send(openApiJson);
      },
    }),
  ];
  return systemRoutes;
}
