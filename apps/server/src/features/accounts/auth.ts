import { randomBytes, randomUUID } from 'node:crypto';
import { MIN_PASSWORD_LENGTH, type User } from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import { betterAuth } from 'better-auth';
import { bearer } from 'better-auth/plugins/bearer';
import type { Context } from 'hono';
import type { Database } from '../../db/database.ts';
import type { Db } from '../../db/tables.ts';

/** Made at first start and kept in the database, where every server of a deployment finds the same one. */
async function sessionSecret(db: Db): Promise<string> {
  await db
    .insertInto('secrets')
    .values({ name: 'session', value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const secret = db.selectFrom('secrets').select('value').where('name', '=', 'session');
  return (await secret.executeTakeFirstOrThrow()).value;
}

export async function createAuth({ db, engine }: Database) {
  return betterAuth({
    baseURL: 'http://localhost',
    database: { db, type: engine.name },
    secret: await sessionSecret(db),
    emailAndPassword: { enabled: true, minPasswordLength: MIN_PASSWORD_LENGTH },
    plugins: [bearer()],
    advanced: { database: { generateId: () => randomUUID() } },
    telemetry: { enabled: false },
    logger: { disabled: true },
  });
}

export type Auth = Awaited<ReturnType<typeof createAuth>>;

export async function requireUser(auth: Auth, http: Context): Promise<User> {
  const session = await auth.api.getSession({ headers: http.req.raw.headers });
  if (!session) throw new ApiError('signed_out', 'Sign in to continue');
  return { id: session.user.id, email: session.user.email };
}
