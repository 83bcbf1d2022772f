import type { OpenAPIHono } from '@hono/zod-openapi';
import type { User } from '@swimtrack/api/account';
import { SPACE_HEADER, WRITE_HEADER } from '@swimtrack/api/endpoint';
import { errorBody } from '@swimtrack/api/errors';
import { createMiddleware } from 'hono/factory';
import { z } from 'zod';
import type { ServerContext } from '../context.ts';
import type { Db } from '../db/tables.ts';
import { requireUser } from '../account/sign-in/session.ts';
import { requirePremium } from '../account/subscription/plan.ts';
import { Answer } from './answer.ts';
import { clientAddress } from './client-address.ts';
import { limitBody } from './guards.ts';
import type { Route } from './route.ts';
import { enterSpace, writeToSpace, type Space } from './space.ts';

export interface ApiEnv {
  Variables: { user: User | undefined; space: Space | undefined };
}

const header = (name: string, description: string) =>
  ({ name, description, in: 'header', schema: { type: 'string' } }) as const;
const SPACE_PARAMETER = header(SPACE_HEADER, "A joined space to act in, in place of the account's own");
const WRITE_PARAMETER = header(WRITE_HEADER, 'An id for this write. A repeat is refused as already_done');

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

const FILE_BODY = {
  required: true,
  content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } },
} as const;

/** `?age=` asks for any age, as a form with an empty field does. An empty search is still a search. */
const withoutBlanks = (query: unknown) =>
  Object.fromEntries(Object.entries(Object(query)).filter(([name, value]) => value !== '' || name === 'q'));

export function mountRoute(api: OpenAPIHono<ApiEnv>, context: ServerContext, route: Route) {
  const { endpoint, handle, isShared } = route;
  const { method, path, summary, access, inSpace, rateLimit, params, query, body, uploadMb, response } =
    endpoint;
  const isSpaceWrite = inSpace && method !== 'get' && !endpoint.storesNothing;
  let compiledResponse: z.ZodType | undefined;

  const checkAccess = createMiddleware<ApiEnv>(async (http, next) => {
    if (access !== 'public') {
      const user = await requireUser(context, http);
      http.set('user', user);
      if (inSpace) http.set('space', await enterSpace(context.db, user.id, http));
      if (access === 'premium') await requirePremium(context, (http.get('space') ?? user).id);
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
      parameters: inSpace ? [SPACE_PARAMETER, ...(isSpaceWrite ? [WRITE_PARAMETER] : [])] : [],
      // Only someone who is signed in gets to send a whole file.
      middleware: uploadMb
        ? [checkAccess, limitBody(uploadMb)]
        : [...(method === 'get' ? [] : [limitBody()]), checkAccess],
      request: {
        params,
        query: query && z.preprocess<unknown, z.ZodType>(withoutBlanks, query),
        body: uploadMb ? FILE_BODY : body && { required: true, content: json(body) },
      },
      responses: {
        200: { description: summary, content: json(response) },
        default: { description: 'A refusal or failure', content: json(errorBody) },
      },
    },
    async (http) => {
      const valid = (part: string): unknown => http.req.valid(part as never);
      const input = { params: valid('param'), query: valid('query'), body: valid('json') };
      const [user, space] = [http.get('user'), http.get('space')];
      const answerFrom = async (db: Db) => {
        const result = await handle({ ...context, ...input, db, user, space, http } as never);
        if (result instanceof Answer) return result;
        // Parsing drops whatever the contract does not name, so a stray column cannot leak.
        return new Answer(JSON.stringify((compiledResponse ??= z.compile(response)).parse(result)));
      };
      const makeAnswer = () =>
        space && isSpaceWrite ? writeToSpace(context, space, http, answerFrom) : answerFrom(context.db);
      const answer = await (isShared
        ? context.sharedAnswers(path + JSON.stringify(input), makeAnswer)
        : makeAnswer());
      http.header('Cache-Control', access === 'public' && method === 'get' ? 'no-cache' : 'no-store');
      return answer.send(http) as never;
    },
  );
}
