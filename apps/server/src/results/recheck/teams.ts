import type { EntrantTeam } from '@swimtrack/formats/batch';
import type { Writer } from '../../db/shared-data/writer.ts';
import { moveToTeam } from '../curation/teams.ts';
import { entrantIds } from '../identity/entrant.ts';
import { comparableTeam, isSameTeam, teamText } from '../identity/team-names.ts';
import { matchTeams } from '../identity/teams.ts';
import type { Statement } from '../import/meets/source.ts';

/** A team that the operator renamed through the feed is still the team that files wrote. */
async function wasRenamed({ db }: Writer, teamId: string): Promise<boolean> {
  const steps = await db
    .selectFrom('importSteps')
    .innerJoin('imports', 'imports.id', 'importSteps.importId')
    .select('previousRows')
    .where('format', '=', 'feed')
    .where('tableName', '=', 'teams')
    .execute();
  return steps.some(({ previousRows }) => previousRows.includes(JSON.stringify(teamId)));
}

/** Parts teams that were joined for their code alone, as Lakeside High and Lincoln High were for "LHS". */
export async function partTeams(writer: Writer, statements: Statement[]): Promise<void> {
  const { db, engine } = writer;
  const written = new Map<string, EntrantTeam | null | undefined>(
    statements.flatMap(({ meet }) =>
      entrantIds(meet).map((id, index) => [id, meet.entrants[index]?.team] as const),
    ),
  );
  const stored = await db
    .selectFrom('entrants')
    .innerJoin('teams', 'teams.id', 'entrants.teamId')
    .select(['entrants.id', 'teams.id as teamId', 'teams.name', 'teams.code', 'teams.lsc', 'teams.nameKey'])
    .where(engine.isIn('entrants.id', written.keys()))
    .where('homeTeamId', 'is', null)
    .execute();
  const misplaced = stored.flatMap((row) => {
    const team = written.get(row.id);
    const own = team && comparableTeam(team);
    return own?.code && own.code === row.code && !isSameTeam(own, row) && team ? { ...row, team } : [];
  });
  for (const rows of Map.groupBy(misplaced, ({ teamId, team }) => teamId + teamText(team)).values()) {
    const [first] = rows;
    if (!first || (await wasRenamed(writer, first.teamId))) continue;
    const toId = (await matchTeams(writer, [first.team])).get(teamText(first.team))?.teamId;
    if (!toId) continue;
    await moveToTeam(
      writer,
      first.teamId,
      toId,
      rows.map(({ id }) => id),
    );
    writer.notes.push(`two teams: ${first.name} and ${first.team.name}, joined as ${first.teamId}`);
  }
}
