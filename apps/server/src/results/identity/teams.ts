import type { EntrantTeam } from '@swimtrack/formats/batch';
import { sql } from 'kysely';
import { differs } from '../../db/compare-rows.ts';
import type { Row } from '../../db/tables.ts';
import { idMaker } from '../../db/shared-data/ids.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { isMixedCase } from './keys.ts';
import { addTo } from './pool.ts';
import {
  comparableTeam,
  isCutFrom,
  SHORTEST_CUT,
  isSameTeam,
  lscOf,
  teamText,
  type ComparableTeam,
} from './team-names.ts';

type TeamRow = Row<'teams'>;
type WrittenTeam = ComparableTeam & { name: string };

/** SDIF gives "Dart Swimming" for "DART Swimming", and some clubs write in capitals alone. */
function hasBetterCapitals(name: string, other: string): boolean {
  const merit = (text: string) => (isMixedCase(text) ? (text.match(/\p{Lu}/gu)?.length ?? 0) : 0);
  return (
    name.toLowerCase() === other.toLowerCase() && (merit(name) - merit(other) || Number(name < other)) > 0
  );
}

/** What a stored team lacks that a file can give, such as the whole of its name. The feed's name stands. */
function completed(stored: TeamRow, team: WrittenTeam) {
  const isOnlyCode = stored.nameKey === team.code?.toLowerCase() && stored.nameKey !== team.nameKey;
  const isCut = !stored.code && isCutFrom(stored.nameKey ?? '', team.nameKey ?? '');
  const { name, nameKey } =
    stored.fromFile && (isOnlyCode || isCut || hasBetterCapitals(team.name, stored.name)) ? team : stored;
  return { name, nameKey, code: stored.code ?? team.code, lsc: lscOf(stored.lsc) ?? team.lsc };
}

/** The very name comes first, so that a split holds. Between teams of other LSCs, nothing decides. */
function bestFit(team: WrittenTeam, known: TeamRow[]): TeamRow | undefined {
  const fits = [...new Set(known.filter((other) => isSameTeam(team, other)))];
  const named = fits.filter(({ nameKey }) => nameKey === team.nameKey);
  const best = named.length > 0 ? named : fits;
  const coded = best.filter(({ code }) => code === team.code);
  const inLsc = [...coded, ...best].find(({ lsc }) => lscOf(lsc) === team.lsc);
  return (
    inLsc ?? (new Set(best.map(({ id, mergedInto }) => mergedInto ?? id)).size === 1 ? best[0] : undefined)
  );
}

/** Two ways of writing one team share a code or the start of a name, so few have to be compared. */
const keysOf = ({ code, nameKey }: ComparableTeam) =>
  [code?.toLowerCase(), nameKey?.slice(0, SHORTEST_CUT)].filter((key) => key !== undefined);

type EntrantsTeam = Pick<Row<'entrants'>, 'teamId' | 'homeTeamId'>;

/** The stored team for each team as written, by `teamText`. Teams that are new are stored. */
export async function matchTeams(writer: Writer, teams: EntrantTeam[]): Promise<Map<string, EntrantsTeam>> {
  const { db, engine } = writer;
  const written = [...new Map(teams.map((team) => [teamText(team), team]))].map(([text, team]) => ({
    text,
    name: team.name,
    ...comparableTeam(team),
  }));
  if (written.length === 0) return new Map();
  const codes = written.flatMap(({ code, name }) => code ?? name.toUpperCase());
  const nameStarts = written.flatMap(keysOf);
  const starts = db
    .selectFrom('teams')
    .select(['id', 'code', sql<string>`substr("nameKey", 1, ${sql.lit(SHORTEST_CUT)})`.as('start')])
    .as('starts');
  const stored = await db
    .selectFrom('teams')
    .selectAll()
    .where(
      'id',
      'in',
      db
        .selectFrom(starts)
        .select('id')
        .where(({ or }) => or([engine.isIn('code', codes), engine.isIn('start', nameStarts)])),
    )
    .orderBy('id')
    .execute();

  const newId = idMaker();
  const index = new Map<string, TeamRow[]>();
  const addToIndex = (row: TeamRow) => {
    for (const key of keysOf(row)) addTo(index, key, row);
  };
  stored.forEach(addToIndex);

  const news = new Set<TeamRow>();
  const matches = new Map<string, EntrantsTeam>();
  for (const { text, ...team } of written) {
    const match = bestFit(
      team,
      keysOf(team).flatMap((key) => index.get(key) ?? []),
    );
    const row = match ?? { id: newId(), ...team, fromFile: 1, mergedInto: null };
    if (!match || differs(match, completed(match, team), ['name', 'code', 'lsc'])) {
      news.add(Object.assign(row, completed(row, team)));
      addToIndex(row);
    }
    matches.set(text, { teamId: row.mergedInto ?? row.id, homeTeamId: row.mergedInto && row.id });
  }
  await writer.put('teams', ['id'], [...news]);
  return matches;
}

/** Makes one team of two. */
export async function joinTeams(writer: Writer, fromId: string, toId: string): Promise<void> {
  const { db, touched } = writer;
  await db
    .updateTable('teams')
    .set({ mergedInto: toId })
    .where(({ or, eb }) => or([eb('id', '=', fromId), eb('mergedInto', '=', fromId)]))
    .execute();
  const entrants = await db
    .updateTable('entrants')
    .set(({ fn }) => ({ teamId: toId, homeTeamId: fn.coalesce('homeTeamId', 'teamId') }))
    .where('teamId', '=', fromId)
    .returning('swimmerId')
    .execute();
  const swims = await db
    .updateTable('swims')
    .set({ teamId: toId })
    .where('teamId', '=', fromId)
    .returning('swimmerId')
    .execute();
  for (const { swimmerId } of [...entrants, ...swims]) touched.rebuild(swimmerId);
  writer.count('teams', { added: 0, changed: 1, removed: 0 });
}
