import { OpenAPIHono } from '@hono/zod-openapi';
import { API_BASE, API_HEADER, API_VERSION } from '@swimtrack/api/endpoint';
import { ApiError, NO_SUCH_CALL } from '@swimtrack/api/errors';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import type { ServerContext } from '../context.ts';
import { errorResponse, invalidInput } from './errors.ts';
import { refuseCrossSite } from './guards.ts';
import { mountRoute, type ApiEnv } from './mount-route.ts';
import { ROUTES } from './routes.ts';

export function createApi(context: ServerContext): OpenAPIHono<ApiEnv> {
  const api = new OpenAPIHono<ApiEnv>({
    defaultHook: (result) => {
      if (!result.success) throw invalidInput(result.error);
    },
  });
  api.use(async (http, next) => {
    await next();
    http.res.headers.set(API_HEADER, String(API_VERSION));
  });
  api.on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', refuseCrossSite(context.settings));
  for (const route of ROUTES) mountRoute(api, context, route);

  api.openAPIRegistry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  api.get('/openapi.json', compress(), etag());
  api.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Swimming Standards Tracker', version: String(API_VERSION) },
    servers: [{ url: API_BASE }],
  });
  api.all('*', (http) => {
    throw new ApiError('not_found', `${NO_SUCH_CALL} ${http.req.method} ${http.req.path}`);
  });
  api.onError(errorResponse);
  return api;
}
