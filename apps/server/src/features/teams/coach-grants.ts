import type { Db } from '../../db/tables.ts';

export const selectCoachedTeams = (db: Db, userId: string) =>
  db
    .selectFrom('coachGrants')
    .innerJoin('teams', 'teams.id', 'coachGrants.teamId')
    .select(['teams.id', 'teams.name', 'teams.code', 'teams.lsc'])
    .where('coachGrants.userId', '=', userId)
    .orderBy('teams.name');

/** The one way by which birth dates and member ids leave the server: to a coach granted the swimmer's team. */
export const selectCoachedSwimmers = (db: Db, userId: string) =>
  db
    .selectFrom('coachGrants')
    .innerJoin('swimmers', 'swimmers.teamId', 'coachGrants.teamId')
    .select(['swimmers.id', 'swimmers.birthDate', 'swimmers.memberId'])
    .where('coachGrants.userId', '=', userId);

export async function grantTeam(db: Db, userId: string, teamId: string): Promise<void> {
  await db
    .insertInto('coachGrants')
    .values({ userId, teamId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
