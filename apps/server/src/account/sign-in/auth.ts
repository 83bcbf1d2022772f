import { randomUUID } from 'node:crypto';
import { MIN_PASSWORD_LENGTH, type Credentials, type Session } from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import { betterAuth } from 'better-auth';
import { isAPIError } from 'better-auth/api';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Db } from '../../db/tables.ts';
import { hashToken, SESSION_SECONDS } from './session.ts';

/** A younger sign-up may still be under way. */
const SIGN_UP_PATIENCE_MS = 10_000;
const TOKEN_HEADER = 'session-token';
const RESET_LINK_SECONDS = 24 * 60 * 60;

/** Gives undefined where better-auth refuses for the named reason. */
const unless = (code: string) => (error: unknown) => {
  if (!isAPIError(error) || error.body?.code !== code) throw error;
  return undefined;
};

function sessionOf(answer: { headers: Headers; response: Pick<Session, 'user'> }): Session {
  const token = answer.headers.get(TOKEN_HEADER);
  if (!token) throw new Error('better-auth started no session');
  return { token, user: answer.response.user };
}

/**
 * A crash between better-auth's two inserts leaves a user with no password, who could neither sign in nor up.
 * Its own transaction option would hold SQLite's write lock while the password is hashed.
 */
async function removeIfHalfMade(db: Db, userId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('user')
    .where('id', '=', userId)
    .where(sql<boolean>`not exists (select 1 from account where "userId" = ${userId})`)
    .where(sql<boolean>`"createdAt" < ${new Date(Date.now() - SIGN_UP_PATIENCE_MS).toISOString()}`)
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

interface AuthOptions extends Database {
  secret: string;
  onPasswordReset: (user: Session['user']) => Promise<void>;
}

/** Passwords, sign-up and reset tokens, by better-auth. Its own HTTP routes are not served. */
export function createAuth({ db, engine, secret, onPasswordReset }: AuthOptions) {
  const resetListeners = new WeakMap<Request, (token: string) => void>();
  const { api, $context } = betterAuth({
    baseURL: 'http://localhost',
    database: { db, type: engine.name },
    secret,
    session: { expiresIn: SESSION_SECONDS },
    verification: { storeIdentifier: 'hashed' },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      resetPasswordTokenExpiresIn: RESET_LINK_SECONDS,
      revokeSessionsOnPasswordReset: true,
      sendResetPassword: async ({ token }, request) => request && resetListeners.get(request)?.(token),
      onPasswordReset: ({ user }) => onPasswordReset(user),
    },
    databaseHooks: {
      session: {
        create: {
          // Only the digest is stored, so a copy of the database signs nobody in.
          before: async ({ token }, call) => {
            call?.setHeader(TOKEN_HEADER, token);
            return { data: { token: hashToken(token) } };
          },
        },
      },
    },
    advanced: { database: { generateId: () => randomUUID() } },
    telemetry: { enabled: false },
    logger: { disabled: true },
  });

  return {
    async signUp(credentials: Credentials): Promise<Session> {
      try {
        return sessionOf(await api.signUpEmail({ body: { ...credentials, name: '' }, returnHeaders: true }));
      } catch (error) {
        const { internalAdapter } = await $context;
        const taken = await internalAdapter.findUserByEmail(credentials.email);
        if (!taken || !isAPIError(error)) throw error;
        if (await removeIfHalfMade(db, taken.user.id)) return this.signUp(credentials);
        throw new ApiError('conflict', 'This email already has an account. Sign in instead.');
      }
    },

    signIn: (body: Credentials): Promise<Session | undefined> =>
      api.signInEmail({ body, returnHeaders: true }).then(sessionOf, unless('INVALID_EMAIL_OR_PASSWORD')),

    /** Undefined where the address has no account. */
    async createResetToken(email: string): Promise<string | undefined> {
      let token: string | undefined;
      const request = new Request('http://localhost');
      resetListeners.set(request, (made) => (token = made));
      await api.requestPasswordReset({ body: { email }, request, asResponse: false });
      return token;
    },

    async resetPassword(token: string, newPassword: string): Promise<void> {
      const reset = await api.resetPassword({ body: { token, newPassword } }).catch(unless('INVALID_TOKEN'));
      if (!reset)
        throw new ApiError('invalid', 'This link has expired or was already used. Ask for a new one.');
    },

    async setPassword(userId: string, newPassword: string): Promise<void> {
      const { internalAdapter, password } = await $context;
      await internalAdapter.updatePassword(userId, await password.hash(newPassword));
    },
  };
}

export type Auth = ReturnType<typeof createAuth>;
