import type { Database } from '../../../db/database.ts';
import type { Roster } from '../../identity/roster.ts';
import { unpack, type Source, type Statement } from './source.ts';

export interface StoredStatement extends Statement {
  meetId: string;
  importId: number;
  position: number;
  content: string;
}

export type StoredSource = StoredStatement & Source;

/** What files said of some meets, in the order of import, without those that a later file replaced. */
export async function readStatements(
  { db, engine }: Database,
  meetIds: string[],
): Promise<StoredStatement[]> {
  if (meetIds.length === 0) return [];
  const rows = await db
    .selectFrom('meetSources')
    .leftJoin('imports', 'imports.id', 'meetSources.importId')
    .select(['meetId', 'importId', 'position', 'content', 'imports.source as path'])
    .where(engine.isIn('meetId', meetIds))
    .where('replacedBy', 'is', null)
    .orderBy('importId')
    .orderBy('position')
    .execute();
  return rows.map(({ path, ...row }) => ({ ...row, ...unpack(row.content, path) }));
}

/** The same, with who each entrant is now. */
export async function readSources(
  database: Database,
  roster: Roster,
  meetIds: string[],
): Promise<StoredSource[]> {
  const statements = await readStatements(database, meetIds);
  if (statements.length === 0) return [];
  const entrants = await roster.identify(statements.map(({ meet }) => meet));
  return statements.map((statement, index) => ({ ...statement, entrants: entrants[index] ?? [] }));
}

/** A replaced file that is still in a watched folder must not come back at the next start. */
export async function wasReplaced({ db }: Database, meetId: string, content = ''): Promise<boolean> {
  const replaced = db
    .selectFrom('meetSources')
    .select('content')
    .where('meetId', '=', meetId)
    .where('replacedBy', 'is not', null);
  return (await replaced.execute()).some((row) => row.content === content);
}
