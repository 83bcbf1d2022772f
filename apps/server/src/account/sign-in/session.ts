import { hash } from 'node:crypto';
import type { User } from '@swimtrack/api/account';
import { API_BASE } from '@swimtrack/api/endpoint';
import { ApiError } from '@swimtrack/api/errors';
import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { prepared, type Slots } from '../../db/prepared.ts';
import type { Db } from '../../db/tables.ts';
import type { ServerSettings } from '../../settings.ts';

const DAY_SECONDS = 24 * 60 * 60;
export const SESSION_SECONDS = 365 * DAY_SECONDS;

type SessionContext = { db: Db; settings: ServerSettings };

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

const inSeconds = (seconds: number) => new Date(Date.now() + seconds * 1000).toISOString();

// Browsers share cookies between ports, and the demo often runs beside the real server.
const cookieName = ({ settings }: SessionContext) => (settings.demo ? 'swimtrack_demo' : 'swimtrack_session');

function tokenOf(context: SessionContext, http: Context): string {
  const bearer = http.req.header('Authorization')?.match(/^Bearer +(.*)$/i)?.[1];
  return bearer ?? getCookie(http, cookieName(context)) ?? '';
}

export function setSessionCookie(context: SessionContext, http: Context, token: string): void {
  // These headers need no trusted proxy: forging one only makes the forger's own cookie stricter.
  const schemes = [http.req.header('Origin'), http.req.header('X-Forwarded-Proto')];
  setCookie(http, cookieName(context), token, {
    path: API_BASE,
    httpOnly: true,
    sameSite: 'Strict',
    secure: schemes.some((scheme) => scheme?.startsWith('https')),
    maxAge: SESSION_SECONDS,
  });
}

export function clearSessionCookie(context: SessionContext, http: Context): void {
  deleteCookie(http, cookieName(context), { path: API_BASE });
}

const findSessionUser = prepared((db, { tokenHash, now }: Slots<{ tokenHash: string; now: string }>) =>
  db
    .selectFrom('session')
    .innerJoin('user', 'user.id', 'session.userId')
    .select(['user.id', 'user.email'])
    .where('token', '=', tokenHash)
    .where('expiresAt', '>', now),
);

/** One indexed read and no write, since nearly every request passes through here. */
export async function requireUser(context: SessionContext, http: Context): Promise<User> {
  const tokenHash = hashToken(tokenOf(context, http));
  const [user] = await findSessionUser(context.db, { tokenHash, now: inSeconds(0) });
  if (!user) throw new ApiError('signed_out', 'Sign in to continue');
  return user;
}

export async function extendSession(context: SessionContext, http: Context): Promise<void> {
  const token = tokenOf(context, http);
  const { db } = context;
  const due = await db
    .selectFrom('session')
    .select('token')
    .where('token', '=', hashToken(token))
    .where('expiresAt', '<', inSeconds(SESSION_SECONDS - DAY_SECONDS))
    .executeTakeFirst();
  if (!due) return;
  const expiresAt = inSeconds(SESSION_SECONDS);
  await db.updateTable('session').set({ expiresAt }).where('token', '=', due.token).execute();
  setSessionCookie(context, http, token);
}

export async function endSession(context: SessionContext, http: Context): Promise<void> {
  await context.db
    .deleteFrom('session')
    .where('token', '=', hashToken(tokenOf(context, http)))
    .execute();
  clearSessionCookie(context, http);
}

export async function endOtherSessions(
  context: SessionContext,
  http: Context,
  userId: string,
): Promise<void> {
  await context.db
    .deleteFrom('session')
    .where('userId', '=', userId)
    .where('token', '!=', hashToken(tokenOf(context, http)))
    .execute();
}

export async function wasAccountDeleted(context: SessionContext, http: Context): Promise<boolean> {
  const token = hashToken(tokenOf(context, http));
  return (
    (await context.db.selectFrom('deletedSessions').select('token').where('token', '=', token).execute())
      .length > 0
  );
}
