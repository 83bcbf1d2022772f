import { createHmac, randomUUID } from 'node:crypto';
import { ApiError } from '@swimtrack/api/errors';
import type { Db } from '../../db/tables.ts';

const WINDOW_MINUTES = 15;

/** `pair` is one email from one address, so a stranger's guesses elsewhere do not lock its owner out at once. */
export const ATTEMPT_LIMITS = {
  wrongPassword: { pair: 10, email: 50, address: 500 },
  resetMail: { pair: 3, email: 5, address: 100 },
};

export interface Attempt {
  kind: keyof typeof ATTEMPT_LIMITS;
  email: string;
  address: string;
}

const windowStart = () => new Date(Date.now() - WINDOW_MINUTES * 60_000).toISOString();

/** Counted in the database, so that a restart or a second server gives a guesser no fresh start. */
export function createAttempts(db: Db, secret: string) {
  const digest = (text: string) => createHmac('sha256', secret).update(text).digest('base64url');
  const rowOf = ({ kind, email, address }: Attempt) => ({
    kind,
    email: digest(email),
    address: digest(address),
  });

  return {
    async requireAllowed(attempt: Attempt): Promise<void> {
      const { kind, email, address } = rowOf(attempt);
      const recent = await db
        .selectFrom('attempts')
        .select(['email', 'address'])
        .where('kind', '=', kind)
        .where('at', '>', windowStart())
        .where((row) => row('email', '=', email).or('address', '=', address))
        .execute();
      const onEmail = recent.filter((row) => row.email === email);
      const limits = ATTEMPT_LIMITS[kind];
      if (
        onEmail.length >= limits.email ||
        onEmail.filter((row) => row.address === address).length >= limits.pair ||
        recent.filter((row) => row.address === address).length >= limits.address
      ) {
        throw new ApiError('rate_limited', `Too many tries. Wait ${WINDOW_MINUTES} minutes and try again.`);
      }
    },

    record: (attempt: Attempt) =>
      db.transaction().execute(async (transaction) => {
        await transaction.deleteFrom('attempts').where('at', '<=', windowStart()).execute();
        const row = { ...rowOf(attempt), id: randomUUID(), at: new Date().toISOString() };
        await transaction.insertInto('attempts').values(row).execute();
      }),

    forget: (email: string) => db.deleteFrom('attempts').where('email', '=', digest(email)).execute(),
  };
}
