import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../db/tables.ts';

/** What one word of a name must be: anything with a given start, or one of some spellings. */
export type Term = { start: string } | { spellings: string[] };

export interface Scope {
  teamIds?: string[];
  lsc?: string;
}

/** Counting further would cost more than choosing the rarer of two common terms saves. */
const COUNTED_ROWS = 6000;
const LAST_CHARACTER = '\u{10ffff}';

const fits = (column: string, term: Term) =>
  'start' in term
    ? sql`${sql.ref(column)} >= ${term.start} and ${sql.ref(column)} < ${term.start + LAST_CHARACTER}`
    : sql`${sql.ref(column)} in (${sql.join(term.spellings)})`;

// Unlike EXISTS, a scalar subquery is never turned into a join, so both engines probe row by row and
// stop when the page is full.
const hasRow = (rows: RawBuilder<unknown>) => sql`(select 1 from ${rows} limit 1) is not null`;

const onTeams = (teamIds: string[]) => sql`"teamId" in (${sql.join(teamIds)})`;

async function countRows(db: Db, rows: RawBuilder<unknown>): Promise<number> {
  const counted = await sql<{ count: number }>`
    select count(*) as count from (select 1 from ${rows} limit ${sql.lit(COUNTED_ROWS)}) as counted`.execute(
    db,
  );
  return counted.rows[0]?.count ?? 0;
}

const lengthOf = (term: Term) => ('start' in term ? term.start.length : Number.MAX_SAFE_INTEGER);

/**
 * The ids of the first swimmers whose names have a word for each term. It walks the index entries of the
 * rarest term in order, so a whole word comes before the longer words that start with it.
 */
export async function matchingIds(db: Db, terms: Term[], scope: Scope, limit: number): Promise<string[]> {
  const { teamIds, lsc } = scope;
  const counted = await Promise.all(
    terms.map(async (term) => ({
      term,
      count: await countRows(db, sql`"nameWords" where ${fits('word', term)}`),
    })),
  );
  const [rarest, ...others] = counted.sort(
    (a, b) => a.count - b.count || lengthOf(b.term) - lengthOf(a.term),
  );
  if (!rarest?.count) return [];

  const sameName = (condition: RawBuilder<unknown>) =>
    hasRow(sql`"nameWords" as other where other."swimmerId" = found."swimmerId" and ${condition}`);
  const inScope = [...(teamIds ? [onTeams(teamIds)] : []), ...(lsc ? [sql`lsc = ${lsc}`] : [])];
  const conditions = [
    ...others.map(({ term }) => sameName(sql`${fits('other.word', term)} and other.word <> found.word`)),
    ...inScope.map((condition) => hasRow(sql`swimmers where id = found."swimmerId" and ${condition}`)),
    // Mary Martin is found once by "mar".
    sql`not (${sameName(sql`${fits('other.word', rarest.term)} and other.word < found.word`)})`,
  ];
  const rosterIsShorter =
    teamIds && (await countRows(db, sql`swimmers where ${onTeams(teamIds)}`)) < rarest.count;
  const entries = rosterIsShorter
    ? sql`(
        select id as "swimmerId",
          (select min(word) from "nameWords" where "swimmerId" = id and ${fits('word', rarest.term)}) as word
        from swimmers where ${onTeams(teamIds)})`
    : sql`"nameWords"`;

  const { rows } = await sql<{ swimmerId: string }>`
    select "swimmerId" from ${entries} as found
    where ${sql.join([fits('found.word', rarest.term), ...conditions], sql` and `)}
    order by word, "swimmerId" limit ${limit}`.execute(db);
  return rows.map(({ swimmerId }) => swimmerId);
}
