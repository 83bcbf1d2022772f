import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../db/tables.ts';

/** What one word of a name must be: anything with a given start, or one of some spellings. */
export type Term = { start: string } | { spellings: string[] };

export interface Scope {
  teamIds?: string[];
  lsc?: string;
}

type Sql = RawBuilder<unknown>;

/** Counting further would cost more than choosing the rarer of two common terms saves. */
const COUNTED_WORDS = 6000;
/** Looking one swimmer up costs about as much as reading this many ids from an index. */
const IDS_PER_LOOKUP = 5;
const LAST_CHARACTER = '\u{10ffff}';

const all = (conditions: Sql[]) => sql.join(conditions, sql` and `);

const fits = (column: string, term: Term) =>
  'start' in term
    ? sql`${sql.ref(column)} >= ${term.start} and ${sql.ref(column)} < ${term.start + LAST_CHARACTER}`
    : sql`${sql.ref(column)} in (${sql.join(term.spellings)})`;

// Neither engine turns a scalar subquery or `(... in ...) is true` into a join, so both walk the index as
// written here and stop when the page is full.
const hasRow = (rows: Sql) => sql`(select 1 from ${rows} limit 1) is not null`;

const hasOtherWord = (condition: Sql) =>
  hasRow(sql`"nameWords" as other where other."swimmerId" = found."swimmerId" and ${condition}`);

const isAmong = (ids: Sql) => sql`(found."swimmerId" in (${ids})) is true`;

async function countUpTo(db: Db, most: number, rows: Sql): Promise<number> {
  const query = sql<{ count: number }>`
    select count(*) as count from (select 1 from ${rows} limit ${most}) as counted`;
  return (await query.execute(db)).rows[0]?.count ?? 0;
}

/** Reads a scope's swimmers once where that is less work than looking each candidate up. */
async function scopeConditions(db: Db, { teamIds, lsc }: Scope, candidates: number): Promise<Sql[]> {
  const filters = [
    ...(teamIds ? [sql`"teamId" in (${sql.join(teamIds)})`] : []),
    ...(lsc ? [sql`lsc = ${lsc}`] : []),
  ];
  if (filters.length === 0) return [];
  const members = sql`swimmers where ${all(filters)}`;
  // In a large scope the page fills after a few lookups.
  const most = Math.min(candidates * IDS_PER_LOOKUP, COUNTED_WORDS);
  return (await countUpTo(db, most, members)) < most
    ? [isAmong(sql`select id from ${members}`)]
    : [hasRow(sql`${members} and id = found."swimmerId"`)];
}

const lengthOf = (term: Term) => ('start' in term ? term.start.length : Number.MAX_SAFE_INTEGER);

/**
 * The ids of the first swimmers whose names have a word for each term. It walks the index entries of the
 * rarest term in order, so a whole word comes before the longer words that start with it.
 */
export async function matchingIds(db: Db, terms: Term[], scope: Scope, limit: number): Promise<string[]> {
  // A lone term with no scope leaves nothing to choose between.
  const most = terms.length > 1 || scope.teamIds || scope.lsc ? COUNTED_WORDS : 1;
  const counted = await Promise.all(
    terms.map(async (term) => ({
      term,
      count: await countUpTo(db, most, sql`"nameWords" where ${fits('word', term)}`),
    })),
  );
  const [rarest, ...others] = counted.sort(
    (a, b) => a.count - b.count || lengthOf(b.term) - lengthOf(a.term),
  );
  if (!rarest?.count) return [];

  // Two words seldom meet, so the page fills slowly or never: reading the second beats looking it up each time.
  // Only a single letter fits so many names that it does not.
  const rare = others.filter(
    ({ term, count }) => lengthOf(term) > 1 && count < rarest.count * IDS_PER_LOOKUP,
  );
  const conditions = [
    fits('found.word', rarest.term),
    ...rare.map(({ term }) => isAmong(sql`select "swimmerId" from "nameWords" where ${fits('word', term)}`)),
    ...(await scopeConditions(db, scope, rarest.count)),
    ...others.map(({ term }) => hasOtherWord(sql`${fits('other.word', term)} and other.word <> found.word`)),
    // Mary Martin is found once by "mar".
    sql`not (${hasOtherWord(sql`${fits('other.word', rarest.term)} and other.word < found.word`)})`,
  ];
  const { rows } = await sql<{ swimmerId: string }>`
    select "swimmerId" from "nameWords" as found where ${all(conditions)}
    order by word, "swimmerId" limit ${limit}`.execute(db);
  return rows.map(({ swimmerId }) => swimmerId);
}
