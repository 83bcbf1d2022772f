import type { Database } from '../../../db/database.ts';
import type { Roster } from '../../identity/roster.ts';
import { unpack, type Source } from './source.ts';

export interface StoredSource extends Source {
  meetId: string;
  content: string;
}

/** The sources of some meets, in the order of import, with who each entrant is now. */
export async function readSources(
  { db, engine }: Database,
  roster: Roster,
  meetIds: string[],
): Promise<StoredSource[]> {
  if (meetIds.length === 0) return [];
  const rows = await db
    .selectFrom('meetSources')
    .select(['meetId', 'importId', 'content'])
    .where(engine.isIn('meetId', meetIds))
    .orderBy('importId')
    .orderBy('position')
    .execute();
  const sources = rows.map((row) => ({ ...row, ...unpack(row.content) }));
  const entrants = await roster.identify(sources.map(({ meet }) => meet));
  return sources.map((source, index) => ({ ...source, entrants: entrants[index] ?? [] }));
}
