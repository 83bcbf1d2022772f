import { sql, type SqlBool } from 'kysely';
import { runKeepingPlan } from '../../../db/prepared.ts';
import type { Db } from '../../../db/tables.ts';

/** What one word of a name must be: anything with a given start, or one of some spellings. */
export type Term = { start: string } | { spellings: string[] };

export interface Scope {
  teamIds?: string[];
  lsc?: string;
}

const LAST_CHARACTER = '\u{10ffff}';

const fits = (column: string, term: Term) =>
  'start' in term
    ? sql`${sql.ref(column)} >= ${term.start} and ${sql.ref(column)} < ${term.start + LAST_CHARACTER}`
    : sql`${sql.ref(column)} in (${sql.join(term.spellings)})`;

// Words hold only letters and digits, so none has a wildcard.
function fitsOtherWord(term: Term) {
  const patterns = 'start' in term ? [`% ${term.start}%`] : term.spellings.map((word) => `% ${word} %`);
  const tests = patterns.map((pattern) => sql`"otherWords" like ${pattern}`);
  return sql`(${sql.join(tests, sql` or `)})`;
}

const lengthOf = (term: Term) => ('start' in term ? term.start.length : Number.MAX_SAFE_INTEGER);

/**
 * The ids of the first swimmers whose names have a word for each term. It walks the index entries of the
 * longest term in order until the page is full, so a whole word comes before the longer words that start with it.
 */
export async function matchingIds(db: Db, terms: Term[], scope: Scope, limit: number): Promise<string[]> {
  const [longest, ...others] = terms.toSorted((a, b) => lengthOf(b) - lengthOf(a));
  if (!longest) return [];
  const conditions = [
    fits('found.word', longest),
    ...others.map(fitsOtherWord),
    ...(scope.teamIds ? [sql`"teamId" in (${sql.join(scope.teamIds)})`] : []),
    ...(scope.lsc ? [sql`lsc = ${scope.lsc}`] : []),
    // Mary Martin is found once by "mar". Neither engine turns a scalar subquery into a join.
    sql`(select min(own.word) from "nameWords" as own
      where own."swimmerId" = found."swimmerId" and ${fits('own.word', longest)}) = found.word`,
  ];
  const query = db
    .selectFrom('nameWords as found')
    .select('swimmerId')
    .where(sql<SqlBool>`${sql.join(conditions, sql` and `)}`)
    .orderBy('word')
    .orderBy('swimmerId')
    .limit(limit);
  return (await runKeepingPlan(db, query)).map(({ swimmerId }) => swimmerId);
}
