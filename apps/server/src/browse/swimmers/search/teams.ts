import { nameWords } from '@swimtrack/core/names';
import { sql } from 'kysely';
import type { Db } from '../../../db/tables.ts';

/** The teams meant by an id, a code, or the starts of the words of a name. */
export async function findTeamIds(db: Db, team: string): Promise<string[]> {
  const starts = nameWords(team).map((word) => sql`' ' || "nameKey" like ${`% ${word}%`}`);
  const isNamed = starts.length > 0 ? sql.join(starts, sql` and `) : sql`false`;
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'mergedInto'])
    .where(sql<boolean>`id = ${team} or upper(code) = ${team.toUpperCase()} or (${isNamed})`)
    .execute();
  const byId = teams.filter(({ id }) => id === team);
  return [...new Set((byId.length > 0 ? byId : teams).map(({ id, mergedInto }) => mergedInto ?? id))];
}
