import type { Expression } from 'kysely';
import type { Db } from '../../db/tables.ts';

/** A grant of a team that has been merged into another reaches that one, for as long as the merge stands. */
const grantedTeamIds = (db: Db, userId: string | Expression<string>) =>
  db
    .selectFrom('coachGrants')
    .innerJoin('teams as granted', 'granted.id', 'coachGrants.teamId')
    .select(({ fn }) => fn.coalesce('granted.mergedInto', 'granted.id').as('id'))
    .where('coachGrants.userId', '=', userId);

export const selectCoachedTeams = (db: Db, userId: string) =>
  db
    .selectFrom('teams')
    .select(['teams.id', 'teams.name', 'teams.code', 'teams.lsc'])
    .where('teams.id', 'in', grantedTeamIds(db, userId))
    .orderBy('teams.name');

/** The one way by which birth dates and member ids leave the server: to a coach granted the swimmer's team. */
export const selectCoachedSwimmers = (db: Db, userId: string | Expression<string>) =>
  db
    .selectFrom('swimmers')
    .select(['swimmers.id', 'swimmers.birthDate', 'swimmers.memberId'])
    .where('swimmers.teamId', 'in', grantedTeamIds(db, userId));

export async function grantTeam(db: Db, userId: string, teamId: string): Promise<void> {
  await db
    .insertInto('coachGrants')
    .values({ userId, teamId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Whether there was such a grant. */
export async function revokeTeam(db: Db, userId: string, teamId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('coachGrants')
    .where('userId', '=', userId)
    .where('teamId', '=', teamId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export const listGrants = (db: Db) =>
  db
    .selectFrom('coachGrants')
    .innerJoin('user', 'user.id', 'coachGrants.userId')
    .innerJoin('teams', 'teams.id', 'coachGrants.teamId')
    .select(['user.email', 'teams.id', 'teams.name', 'teams.lsc'])
    .orderBy('user.email')
    .orderBy('teams.name')
    .execute();
