import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from '../context';
import { rethrowWithPrefix } from '../shared/error.util';
import { ProblemError } from '../shared/problem-error';
import { createProblemHandler } from './problem.handler';
import { createRequestLog } from './request-log.middleware';
import type { Route } from './route';
import { createRouteHandler } from './route.handler';

function createSecurityHeaders(publicUrl: string) {
  return helmet({
    // No page runs a script or loads anything from another origin.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        imgSrc: ["'self'", new URL(publicUrl).origin, 'data:'],
        styleSrc: ["'unsafe-inline'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
      },
    },
    // A dashboard on its own origin embeds the photos.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}

export function createApp(trustedProxies: string): Express {
  const app = express();
  try {
    app.set('trust proxy', trustedProxies);
  } catch (error) {
    rethrowWithPrefix('TRUSTED_PROXIES')(error);
  }
  app.disable('etag');
  app.disable('x-powered-by');
  return app;
}

export function mountRoutes(app: Express, context: Context, routes: Route[]) {
  app.use(createRequestLog(context.logger));
  app.use(createSecurityHeaders(context.publicUrl));
  app.use((_request, response, next) => {
    // Phones are shared, so no response may stay in an HTTP cache.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes) {
    app[route.method](route.path, createRouteHandler(context, route));
  }
  app.use(() => {
    throw new ProblemError('not_found', {
      detail: 'No route matches the method and path',
    });
  });
  app.use(createProblemHandler(context.logger));
}
