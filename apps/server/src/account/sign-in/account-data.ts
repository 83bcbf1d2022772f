import type { User } from '@swimtrack/api/account';
import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';
import type { Accounts } from './accounts.ts';

/** Credentials and bookkeeping. */
const LEFT_OUT = ['session', 'account', 'spaceWrites'];

/** Reads every table that has a `userId`, so that a new feature's rows cannot be left out. */
export const readAccountData = (database: Db, userId: string) =>
  database
    .transaction()
    .setAccessMode('read only')
    .execute(async (db) => {
      const user = await db.selectFrom('user').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
      const tables: Record<string, Record<string, unknown>[]> = {};
      for (const { name, columns } of await db.introspection.getTables()) {
        if (LEFT_OUT.includes(name) || !columns.some((column) => column.name === 'userId')) continue;
        const query = sql<
          Record<string, unknown>
        >`select * from ${sql.table(name)} where "userId" = ${userId}`;
        tables[name] = (await query.execute(db)).rows.map(({ userId, ...row }) => row);
      }
      return { user: { ...user, createdAt: new Date(user.createdAt).toISOString() }, tables };
    });

/** Every other row of the account refers to this one, and goes with it. */
export async function eraseAccount(db: Db, { attempts }: Accounts, { id, email }: User): Promise<void> {
  await attempts.forget(email);
  await db.deleteFrom('user').where('id', '=', id).execute();
}
