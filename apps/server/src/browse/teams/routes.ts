import { ApiError } from '@swimtrack/api/errors';
import { getRoster, getTeam, listTeamRecords } from '@swimtrack/api/teams';
import type { Db } from '../../db/tables.ts';
import { readPage } from '../../http/paging.ts';
import { onlyPage, route } from '../../http/route.ts';
import { boardOf } from '../../results/derived/rankings/board.ts';
import { selectSwimmers } from '../swimmers/swimmers.ts';
import { readTeamRecords } from './team-records.ts';

const ROSTER_PAGE = 2000;

/** An old link to a merged team leads to the one that remains. */
const requireTeam = (db: Db, teamId: string) =>
  db
    .selectFrom('teams as asked')
    .innerJoin('teams', (join) =>
      join.on(({ eb, fn }) => eb('teams.id', '=', fn.coalesce('asked.mergedInto', 'asked.id'))),
    )
    .select(['teams.id', 'teams.name', 'teams.lsc'])
    .where('asked.id', '=', teamId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'There is no such team'));

async function readRoster(db: Db, teamId: string, { offset, limit }: { offset: number; limit: number }) {
  const swimmers = await selectSwimmers(db)
    .select(({ selectFrom }) =>
      selectFrom('seasonBests')
        .select(({ fn }) => fn.max('board').as('board'))
        .whereRef('swimmerId', '=', 'swimmers.id')
        .as('lastBoard'),
    )
    .where('swimmers.teamId', '=', teamId)
    .orderBy('swimmers.name')
    .orderBy('swimmers.id')
    .limit(limit)
    .offset(offset)
    .execute();
  return swimmers.map(({ lastBoard, ...swimmer }) => ({
    ...swimmer,
    lastSeason: lastBoard === null ? null : boardOf(lastBoard).season,
  }));
}

export const teamRoutes = [
  route(getTeam, ({ db, params }) => requireTeam(db, params.teamId)),

  route(getRoster, async ({ db, params, query }) => {
    const team = await requireTeam(db, params.teamId);
    return readPage(query.cursor, ROSTER_PAGE, (range) => readRoster(db, team.id, range));
  }),

  route(listTeamRecords, async ({ db, params }) => {
    const team = await requireTeam(db, params.teamId);
    return onlyPage(await readTeamRecords(db, team.id));
  }),
];
