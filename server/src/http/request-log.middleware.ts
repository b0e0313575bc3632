import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

const UNLOGGED_PATHS = ['/health', '/ready', '/ready/media'];

/**
 * Logs the route's pattern and never the URL, headers, address or body, so a
 * log line holds no token, link signature or personal data.
 */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      const route: string | undefined = request.route?.path;
      if (route && UNLOGGED_PATHS.includes(route)) {
        return;
      }
      logger.info(
        {
          method: request.method,
          route,
          status: response.headersSent ? response.statusCode : undefined,
          code: response.locals.problemCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
