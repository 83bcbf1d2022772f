import type { AliasableExpression } from 'kysely';
import type { Db } from '../../db/tables.ts';
import type { SeasonBest } from '../../db/tables/rankings.ts';

/** Season bests, named `best`, with the names of their swimmers, teams and meets. */
export const selectListedSwims = (db: Db, bests: AliasableExpression<SeasonBest>) =>
  db
    .selectFrom(bests.as('best'))
    .innerJoin('swimmers', 'swimmers.id', 'best.swimmerId')
    .leftJoin('teams', 'teams.id', 'best.teamId')
    .leftJoin('meets', 'meets.id', 'best.meetId')
    .select(['best.swimmerId', 'swimmers.name', 'best.timeCs', 'best.date', 'best.age'])
    .select(['teams.name as teamName', 'meets.name as meetName']);
