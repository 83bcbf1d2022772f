import type { AliasableExpression } from 'kysely';
import type { Db } from '../../db/tables.ts';
import type { SeasonBest } from '../../db/tables/rankings.ts';

/** Season bests, named `best`, with the names of their swimmers, teams and meets. */
export const selectListedSwims = (db: Db, bests: AliasableExpression<SeasonBest>) =>
  db
    .selectFrom(bests.as('best'))
    .innerJoin('swimmers', 'swimmers.id', 'best.swimmerId')
    .select(['best.swimmerId', 'swimmers.name', 'best.timeCs', 'best.date', 'best.age'])
    .select(({ selectFrom }) => [
      // As joins, PostgreSQL reads every team and meet for one page.
      selectFrom('teams').select('teams.name').whereRef('teams.id', '=', 'best.teamId').as('teamName'),
      selectFrom('meets').select('meets.name').whereRef('meets.id', '=', 'best.meetId').as('meetName'),
    ]);
