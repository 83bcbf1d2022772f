import type { User } from '@swimtrack/api/account';
import { formatTime } from '@swimtrack/core/time';
import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';
import { tablesOfUsers } from '../../db/user-tables.ts';
import { mapInTurns } from '../../http/in-turns.ts';
import type { Accounts } from './accounts.ts';

/** Credentials and bookkeeping. */
const LEFT_OUT = ['session', 'account', 'spaceWrites'];

type Fields = Record<string, unknown>;

/** For each column that holds an id, the name of the field to add beside it, and the names by id. */
async function readNames(db: Db, userId: string): Promise<Record<string, [string, Map<unknown, unknown>]>> {
  const byId = async (query: { execute: () => Promise<{ id: string; name: string | null }[]> }) =>
    new Map<unknown, unknown>((await query.execute()).map(({ id, name }) => [id, name]));
  const swimmers = db
    .selectFrom('savedSwimmers')
    .leftJoin('swimmers', (join) => join.onRef('swimmers.id', '=', 'swimmerId').on('swimmers.hidden', '=', 0))
    .select(({ fn }) => ['swimmerId as id', fn.coalesce('privateName', 'swimmers.name').as('name')]);
  const meets = db
    .selectFrom('meetPlans')
    .leftJoin('publications', 'publications.id', 'meetPlans.publicationId')
    .leftJoin('ownStandards as own', (join) =>
      join.onRef('own.id', '=', 'meetPlans.publicationId').on('own.userId', '=', userId),
    )
    .select(({ fn }) => [
      'meetPlans.id',
      fn.coalesce('meetPlans.name', 'own.name', 'publications.name').as('name'),
    ]);
  const sets = db
    .selectFrom('savedStandards')
    .innerJoin('standardSets', 'standardSets.id', 'setId')
    .innerJoin('publications', 'publications.id', 'standardSets.publicationId')
    .select(['setId as id', 'publications.name']);
  const teams = db
    .selectFrom('coachGrants')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['teams.id', 'teams.name']);
  const owners = db
    .selectFrom('spaceMembers')
    .innerJoin('user', 'user.id', 'spaceId')
    .select(['user.id', 'user.email as name']);
  return {
    swimmerId: ['swimmer', await byId(swimmers.where('savedSwimmers.userId', '=', userId))],
    planId: ['meet', await byId(meets.where('meetPlans.userId', '=', userId))],
    setId: ['standard', await byId(sets.where('savedStandards.userId', '=', userId))],
    teamId: ['team', await byId(teams.where('coachGrants.userId', '=', userId))],
    spaceId: ['sharedBy', await byId(owners.where('spaceMembers.userId', '=', userId))],
  };
}

/** Puts a name beside each id, and "1:05.20" as `time` beside 6520 as `timeCs`. */
function inWords(row: Fields, names: Awaited<ReturnType<typeof readNames>>): Fields {
  const words = Object.entries(row).flatMap(([column, value]) => {
    if (column.endsWith('Cs') && typeof value === 'number') return [[column.slice(0, -2), formatTime(value)]];
    const [field, byId] = names[column] ?? [];
    return byId?.has(value) ? [[field, byId.get(value)]] : [];
  });
  return { ...Object.fromEntries(words), ...row };
}

/** Reads every table that has a `userId`, so that a new feature's rows cannot be left out. */
export const readAccountData = (database: Db, userId: string) =>
  database
    .transaction()
    .setAccessMode('read only')
    .execute(async (db) => {
      const user = await db.selectFrom('user').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
      const names = await readNames(db, userId);
      const tables: Record<string, Fields[]> = {};
      for (const name of await tablesOfUsers(db)) {
        if (LEFT_OUT.includes(name)) continue;
        const { rows } =
          await sql<Fields>`select * from ${sql.table(name)} where "userId" = ${userId}`.execute(db);
        tables[name] = await mapInTurns(rows, ({ userId, ...row }) => inWords(row, names));
      }
      return { user: { ...user, createdAt: new Date(user.createdAt).toISOString() }, tables };
    });

/** Every other row of the account refers to this one, and goes with it. */
export async function eraseAccount(database: Db, { attempts }: Accounts, { id, email }: User): Promise<void> {
  await attempts.forget(email);
  await database.transaction().execute(async (db) => {
    await db.deleteFrom('deletedSessions').where('expiresAt', '<', new Date().toISOString()).execute();
    const sessions = await db
      .selectFrom('session')
      .select(['token', 'expiresAt'])
      .where('userId', '=', id)
      .execute();
    for (const { token, expiresAt } of sessions) {
      await db
        .insertInto('deletedSessions')
        .values({ token, expiresAt: new Date(expiresAt).toISOString() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    await db.deleteFrom('user').where('id', '=', id).execute();
  });
}
