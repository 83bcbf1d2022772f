import { createMiddleware } from 'hono/factory';
import { matchedRoutes } from 'hono/route';
import { log } from '../log.ts';

/** Logs the route's pattern and never its path, query or caller, which would say who follows which child. */
export const logRequests = createMiddleware(async (http, next) => {
  if (!log.isLevelEnabled('debug')) return next();
  const start = performance.now();
  await next();
  const route = matchedRoutes(http).find(({ path }) => !path.endsWith('*'))?.path ?? '*';
  const ms = Math.round(performance.now() - start);
  log.debug({ method: http.req.method, route, status: http.res.status, ms }, 'request');
});
