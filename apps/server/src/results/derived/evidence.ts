import type { Database } from '../../db/database.ts';
import type { EntrantRow } from '../identity/entrant.ts';
import type { Evidence, LatestSwim } from './profile.ts';

/** Each swimmer's latest swim, by one look into the index. */
export async function latestSwims({ db, engine }: Database, ids: string[]): Promise<Map<string, LatestSwim>> {
  const swimmers = db
    .selectFrom('entrants')
    .select('swimmerId')
    .distinct()
    .where(engine.isIn('swimmerId', ids));
  const swims = await db
    .selectFrom('swims')
    .select(['swimmerId', 'teamId', 'lsc', 'age', 'entrantId'])
    .where('id', 'in', (query) =>
      query
        .selectFrom(swimmers.as('swimmer'))
        .select((swimmer) =>
          swimmer
            .selectFrom('swims as own')
            .select('own.id')
            .whereRef('own.swimmerId', '=', 'swimmer.swimmerId')
            .orderBy('own.date', 'desc')
            .orderBy('own.id', 'desc')
            .limit(1)
            .as('id'),
        ),
    )
    .execute();
  return new Map(swims.map((swim) => [swim.swimmerId, swim]));
}

const disagree = (entrants: EntrantRow[]) =>
  (['name', 'sex', 'birthDate', 'birthYear', 'memberId'] as const).some(
    (column) =>
      new Set(entrants.map((entrant) => entrant[column]).filter((value) => value !== null)).size > 1,
  );

/** What each swimmer's row is worked out from. */
export async function gatherEvidence(database: Database, ids: string[]): Promise<Map<string, Evidence>> {
  const { db, engine } = database;
  const rows = await db.selectFrom('entrants').selectAll().where(engine.isIn('swimmerId', ids)).execute();
  const entrants = Map.groupBy(rows, (entrant) => entrant.swimmerId);
  const latest = await latestSwims(database, ids);

  const disputed = [...entrants].filter(([, own]) => own.length > 1 && disagree(own)).map(([id]) => id);
  const uses = await db
    .selectFrom('swims')
    .select(({ fn }) => ['entrantId', fn.max('date').as('date')])
    .where(engine.isIn('swimmerId', disputed))
    .groupBy('entrantId')
    .execute();
  const lastDates = new Map(uses.map(({ entrantId, date }) => [entrantId, date]));

  const teamIds = new Set([...rows, ...latest.values()].flatMap(({ teamId }) => teamId ?? []));
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'lsc'])
    .where(engine.isIn('id', teamIds))
    .execute();
  const lscs = new Map(teams.map(({ id, lsc }) => [id, lsc]));

  const lastSwumAs = (entrantId: string) => lastDates.get(entrantId);
  const lscOfTeam = (teamId: string) => lscs.get(teamId) ?? null;
  return new Map(
    ids.map((id) => [
      id,
      { entrants: entrants.get(id) ?? [], latest: latest.get(id), lastSwumAs, lscOfTeam },
    ]),
  );
}
