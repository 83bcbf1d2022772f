import { signIn, signOut, signUp } from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import { isAPIError } from 'better-auth/api';
import type { Context } from 'hono';
import { DONE, route } from '../../http/route.ts';

async function withCookies<T>(http: Context, call: Promise<{ headers: Headers; response: T }>): Promise<T> {
  const { headers, response } = await call.catch((error: unknown) => {
    if (!isAPIError(error)) throw error;
    throw new ApiError(error.statusCode === 401 ? 'wrong_credentials' : 'invalid', error.message);
  });
  for (const cookie of headers.getSetCookie()) http.header('Set-Cookie', cookie, { append: true });
  return response;
}

export const accountRoutes = [
  route(signUp, async ({ auth, body, http }) => {
    const call = auth.api.signUpEmail({ body: { ...body, name: '' }, returnHeaders: true });
    const { token, user } = await withCookies(http, call);
    if (!token) throw new Error('Sign-up gave no session');
    return { token, user };
  }),
  route(signIn, ({ auth, body, http }) =>
    withCookies(http, auth.api.signInEmail({ body, returnHeaders: true })),
  ),
  route(signOut, async ({ auth, http }) => {
    await withCookies(http, auth.api.signOut({ headers: http.req.raw.headers, returnHeaders: true }));
    return DONE;
  }),
];
