import { nameWords } from '@swimtrack/core/names';
import type { Db } from '../../../db/tables.ts';

/** The teams meant by an id, a code, or the starts of the words of a name. */
export async function findTeamIds(db: Db, team: string): Promise<string[]> {
  const named = await db.selectFrom('teams').select('id').where('id', '=', team).executeTakeFirst();
  if (named) return [named.id];

  const typed = nameWords(team);
  const teams = await db.selectFrom('teams').select(['id', 'name', 'code']).execute();
  return teams
    .filter(({ name, code }) => {
      if (code?.toUpperCase() === team.toUpperCase()) return true;
      const words = nameWords(name);
      return typed.length > 0 && typed.every((start) => words.some((word) => word.startsWith(start)));
    })
    .map(({ id }) => id);
}
