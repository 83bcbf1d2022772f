import type { OpenAPIHono } from '@hono/zod-openapi';
import type { User } from '@swimtrack/api/account';
import { errorBody } from '@swimtrack/api/errors';
import { createMiddleware } from 'hono/factory';
import type { z } from 'zod';
import type { ServerContext } from '../context.ts';
import { requireUser } from '../features/accounts/session.ts';
import { requirePremium } from '../features/plans/plan.ts';
import { clientAddress } from './client-address.ts';
import type { Route } from './route.ts';

export interface ApiEnv {
  Variables: { user: User | undefined };
}

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

export function mountRoute(api: OpenAPIHono<ApiEnv>, context: ServerContext, { endpoint, handle }: Route) {
  const { method, path, summary, access, rateLimit, params, query, body, response } = endpoint;

  const checkAccess = createMiddleware<ApiEnv>(async (http, next) => {
    if (access !== 'public') {
      const user = await requireUser(context, http);
      if (access === 'premium') await requirePremium(context, user.id);
      http.set('user', user);
    }
    if (rateLimit)
      await context.limitRate(rateLimit, http.get('user')?.id ?? clientAddress(http, context.settings), http);
    await next();
  });

  api.openapi(
    {
      method,
      path,
      summary,
      'x-access': access,
      security: access === 'public' ? [] : [{ bearer: [] }],
      middleware: checkAccess,
      request: { params, query, body: body && { required: true, content: json(body) } },
      responses: {
        200: { description: summary, content: json(response) },
        default: { description: 'A refusal or failure', content: json(errorBody) },
      },
    },
    async (http) => {
      const valid = (part: string): unknown => http.req.valid(part as never);
      const input = { params: valid('param'), query: valid('query'), body: valid('json') };
      const result = await handle({ ...context, ...input, user: http.get('user'), http } as never);
      http.header('Cache-Control', access === 'public' && method === 'get' ? 'no-cache' : 'no-store');
      // Parsing drops whatever the contract does not name, so a stray column cannot leak.
      return http.json(response.parse(result) as never, 200);
    },
  );
}
