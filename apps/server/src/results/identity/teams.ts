import type { EntrantTeam } from '@swimtrack/formats/batch';
import { differs } from '../../db/compare-rows.ts';
import type { Row } from '../../db/tables.ts';
import { idMaker } from '../../db/shared-data/ids.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { isMixedCase, plainName } from './keys.ts';

type Team = Pick<Row<'teams'>, 'code' | 'lsc' | 'nameKey'>;

export const teamText = ({ code, name, lsc }: EntrantTeam) => `${code}\0${name}\0${lsc}`;

export const comparableTeam = ({ code, name, lsc }: EntrantTeam): Team => ({
  code: code?.toUpperCase() ?? null,
  lsc,
  nameKey: plainName(name),
});

const CUT_OFF_LENGTH = 25;

/** Codes repeat between LSCs, and between a club and a school in one LSC, so a code alone is not enough. */
export function isSameTeam(a: Team, b: Team): boolean {
  if (a.lsc && b.lsc && a.lsc !== b.lsc) return false;
  const [short = '', long = ''] = [a.nameKey ?? '', b.nameKey ?? ''].sort((x, y) => x.length - y.length);
  const inOneLsc = !!a.lsc && a.lsc === b.lsc;
  if (a.code && a.code === b.code) return inOneLsc ? short[0] === long[0] : long.startsWith(short);
  const sameName = short === long || (short.length >= CUT_OFF_LENGTH && long.startsWith(short));
  if (a.code && b.code) return sameName && inOneLsc;
  // A sheet may give a team's code where its name would be.
  return sameName || a.nameKey === b.code?.toLowerCase() || b.nameKey === a.code?.toLowerCase();
}

/** SDIF gives "Dart Swimming" for "DART Swimming", and some clubs write in capitals alone. */
function hasBetterCapitals(name: string, other: string): boolean {
  const merit = (text: string) => (isMixedCase(text) ? (text.match(/\p{Lu}/gu)?.length ?? 0) : 0);
  return (
    name.toLowerCase() === other.toLowerCase() && (merit(name) - merit(other) || Number(name < other)) > 0
  );
}

/** What a stored team lacks that a file can give. The feed's word on a name stands. */
const completed = (stored: Row<'teams'>, { name, code, lsc }: Team & { name: string }) => ({
  name: stored.fromFile && hasBetterCapitals(name, stored.name) ? name : stored.name,
  code: stored.code ?? code,
  lsc: stored.lsc ?? lsc,
});

/** The id of each team as written, by `teamText`. Teams that are new are stored. */
export async function matchTeams(writer: Writer, teams: EntrantTeam[]): Promise<Map<string, string>> {
  const { db, engine } = writer;
  const written = [...new Map(teams.map((team) => [teamText(team), team]))].map(([text, team]) => ({
    text,
    name: team.name,
    ...comparableTeam(team),
  }));
  if (written.length === 0) return new Map();
  const codes = written.flatMap(({ code, name }) => code ?? name.toUpperCase());
  const nameKeys = written.flatMap(({ code, nameKey }) => [nameKey ?? '', code?.toLowerCase() ?? '']);
  const stored = await db
    .selectFrom('teams')
    .selectAll()
    .where(({ or }) => or([engine.isIn('code', codes), engine.isIn('nameKey', nameKeys)]))
    .orderBy('id')
    .execute();

  const newId = idMaker();
  const known = [...stored];
  const changed = new Set<Row<'teams'>>();
  const ids = new Map<string, string>();
  for (const { text, ...team } of written) {
    const fits = known.filter((other) => isSameTeam(team, other));
    const match = fits.find(({ lsc }) => lsc === team.lsc) ?? (fits.length === 1 ? fits[0] : undefined);
    const row = match ?? { id: newId(), ...team, fromFile: 1 };
    if (!match) known.push(row);
    else if (differs(match, completed(match, team), ['name', 'code', 'lsc']))
      changed.add(Object.assign(match, completed(match, team)));
    ids.set(text, row.id);
  }
  await writer.put('teams', ['id'], [...known.slice(stored.length), ...changed]);
  return ids;
}
