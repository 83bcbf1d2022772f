import { sql } from 'kysely';
import type { Db } from './tables.ts';

/** What stays with an account. Every other table that has a `userId` is part of its space. */
const OF_THE_ACCOUNT = ['session', 'account', 'purchases', 'coachGrants', 'spaceMembers', 'spaceWrites'];

const known = new WeakMap<object, string[]>();

/** Every table that has a `userId`, as the database itself lists them. */
export async function tablesOfUsers(db: Db): Promise<string[]> {
  const { adapter } = db.getExecutor();
  const names =
    known.get(adapter) ??
    (await db.introspection.getTables())
      .filter(({ columns }) => columns.some((column) => column.name === 'userId'))
      .map(({ name }) => name);
  known.set(adapter, names);
  return names;
}

export async function isSpaceEmpty(db: Db, spaceId: string): Promise<boolean> {
  const tables = (await tablesOfUsers(db)).filter((name) => !OF_THE_ACCOUNT.includes(name));
  const checks = tables.map(
    (name) => sql`exists (select 1 from ${sql.table(name)} where "userId" = ${spaceId})`,
  );
  return (await sql`select 1 as found where ${sql.join(checks, sql` or `)}`.execute(db)).rows.length === 0;
}
