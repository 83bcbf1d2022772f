import { randomBytes } from 'node:crypto';
import type { Database } from '../../db/database.ts';
import type { Db } from '../../db/tables.ts';
import { createAttempts } from './attempts.ts';
import type { Auth } from './auth.ts';

/** Made at first start and kept in the database, where every server of a deployment finds the same one. */
async function serverSecret(db: Db): Promise<string> {
  const stored = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'session')
    .executeTakeFirst();
  if (stored) return stored.value;
  await db
    .insertInto('secrets')
    .values({ name: 'session', value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return serverSecret(db);
}

export async function openAccounts({ db, engine }: Database) {
  const secret = await serverSecret(db);
  const attempts = createAttempts(db, secret);

  async function afterNewPassword({ id, email }: { id: string; email: string }) {
    await db.deleteFrom('verification').where('value', '=', id).execute();
    await attempts.forget(email);
  }

  let auth: Promise<Auth> | undefined;
  return {
    attempts,
    afterNewPassword,
    /** Loaded on first use: it is the largest library here, and checking a session does not need it. */
    auth: () =>
      (auth ??= import('./auth.ts').then(({ createAuth }) =>
        createAuth({ db, engine, secret, onPasswordReset: afterNewPassword }),
      )),
  };
}

export type Accounts = Awaited<ReturnType<typeof openAccounts>>;
