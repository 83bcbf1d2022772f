import * as api from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import type { Context } from 'hono';
import type { ServerContext } from '../../context.ts';
import { clientAddress } from '../../http/client-address.ts';
import { DONE, route } from '../../http/route.ts';
import { log } from '../../log.ts';
import { eraseAccount, readAccountData } from './account-data.ts';
import type { Attempt } from './attempts.ts';
import { mailResetLink, resetLink } from './reset-link.ts';
import {
  clearSessionCookie,
  endOtherSessions,
  endSession,
  extendSession,
  setSessionCookie,
  wasAccountDeleted,
} from './session.ts';

async function checkPassword(
  { accounts, settings, http }: ServerContext & { http: Context },
  credentials: api.Credentials,
  refusal: string,
): Promise<api.Session> {
  const { attempts, auth } = accounts;
  const attempt: Attempt = {
    kind: 'wrongPassword',
    email: credentials.email,
    address: clientAddress(http, settings),
  };
  await attempts.requireAllowed(attempt);
  const session = await (await auth()).signIn(credentials);
  // Asked again, or guesses sent all at once would all get an answer.
  await attempts.requireAllowed(attempt);
  if (session) return session;
  await attempts.record(attempt);
  throw new ApiError('wrong_credentials', refusal);
}

export const accountRoutes = [
  route(api.signUp, async (request) => {
    const session = await (await request.accounts.auth()).signUp(request.body);
    setSessionCookie(request, request.http, session.token);
    return session;
  }),

  route(api.signIn, async (request) => {
    const session = await checkPassword(request, request.body, 'That email and password do not match');
    setSessionCookie(request, request.http, session.token);
    return session;
  }),

  route(api.signOut, async (request) => {
    await endSession(request, request.http);
    return DONE;
  }),

  route(api.renewSession, async (request) => {
    await extendSession(request, request.http);
    return DONE;
  }),

  route(api.explainSignOut, async (request) => ({
    accountDeleted: await wasAccountDeleted(request, request.http),
  })),

  route(api.requestPasswordReset, async ({ accounts, settings, body: { email }, http }) => {
    const { mail, publicUrl } = settings;
    if (!mail || !publicUrl) return { canMail: false };
    const attempt: Attempt = { kind: 'resetMail', email, address: clientAddress(http, settings) };
    await accounts.attempts.requireAllowed(attempt);
    await accounts.attempts.record(attempt);
    const token = await (await accounts.auth()).createResetToken(email);
    if (token) {
      // Not awaited: the answer and its delay must be the same for an address with no account.
      mailResetLink(mail, email, resetLink(publicUrl, token)).catch((error: Error) =>
        log.error({ reason: error.message }, 'a password reset mail was not sent'),
      );
    }
    return { canMail: true };
  }),

  route(api.resetPassword, async ({ accounts, body }) => {
    await (await accounts.auth()).resetPassword(body.token, body.password);
    return DONE;
  }),

  route(api.changePassword, async (request) => {
    const { accounts, user, body, http } = request;
    const current = { email: user.email, password: body.currentPassword };
    await checkPassword(request, current, 'That is not your current password');
    await (await accounts.auth()).setPassword(user.id, body.password);
    await endOtherSessions(request, http, user.id);
    await accounts.afterNewPassword(user);
    return DONE;
  }),

  route(api.downloadAccount, async ({ db, user, now }) => ({
    exportedAt: now().toISOString(),
    ...(await readAccountData(db, user.id)),
  })),

  route(api.deleteAccount, async (request) => {
    await eraseAccount(request.db, request.accounts, request.user);
    clearSessionCookie(request, request.http);
    return DONE;
  }),
];
