import { hash } from 'node:crypto';
import { bootstrapSchema } from '@vanround/contract';
import { defineRoute } from '../http/route';
import { getBootstrap } from './bootstrap.service';

export const bootstrapRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/bootstrap',
    summary: 'Get all that the phone caches; 304 if If-None-Match has its ETag',
    auth: 'driver',
    rawResponse: { contentType: 'application/json', schema: bootstrapSchema },
    async handle(scope, { request, response }) {
      const json = JSON.stringify(
        bootstrapSchema.parse(await getBootstrap(scope)),
      );
      const digest = hash('sha256', json, 'base64url');
      response.set('ETag', `"${digest}"`);
      // Not request.fresh: it is false under the "Cache-Control: no-cache" that
      // fetch() adds, and when a compressing proxy has suffixed the ETag.
      if (request.get('If-None-Match')?.includes(digest)) {
        response.status(304).end();
      } else {
        response.type('json').send(json);
      }
    },
  }),
];
