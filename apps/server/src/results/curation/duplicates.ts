import { chunksOf } from '../../chunks.ts';
import type { Database } from '../../db/database.ts';
import { compareSwimmers, haveOtherNewIds, VERDICT } from '../identity/compare.ts';
import type { EntrantRow } from '../identity/entrant.ts';
import { areKnownApart, areSplit } from '../identity/join.ts';
import { familyLikeness, givenLikeness } from '../identity/names.ts';
import { LOOKUP_KEYS } from '../identity/pool.ts';

export interface DoubtfulPair {
  ids: [string, string];
  reason: string;
}

const GROUPS_AT_A_TIME = 200;

/** Lists of swimmers who share a lookup key, or a team and half of a name. */
async function* groupsAlike({ db, engine }: Database): AsyncGenerator<string[][]> {
  for (const column of [...LOOKUP_KEYS, 'teamId'] as const) {
    const shared = await db
      .selectFrom('entrants')
      .select(`${column} as value`)
      .where(column, 'is not', null)
      .groupBy(column)
      .having(({ fn }) => fn.count('swimmerId').distinct(), '>', 1)
      .execute();
    for (const chunk of chunksOf(shared, GROUPS_AT_A_TIME)) {
      const values = chunk.flatMap(({ value }) => value ?? []);
      const rows = await db
        .selectFrom('entrants')
        .select([`${column} as value`, 'swimmerId', 'nameKey'])
        .where(engine.isIn(column, values))
        .execute();
      const keyed = rows.flatMap(({ value, swimmerId, nameKey }) =>
        (column === 'teamId' ? nameKey.split(' ') : ['']).map((word, index) => ({
          key: `${value} ${index} ${word}`,
          swimmerId,
        })),
      );
      const groups = [...Map.groupBy(keyed, ({ key }) => key).values()];
      yield groups
        .map((group) => [...new Set(group.map(({ swimmerId }) => swimmerId))].sort())
        .filter((ids) => ids.length > 1);
    }
  }
}

async function reasonFor(
  database: Database,
  ids: string[],
  ours: EntrantRow[],
  theirs: EntrantRow[],
): Promise<string | undefined> {
  const some = (test: (a: EntrantRow, b: EntrantRow) => boolean) =>
    ours.some((a) => theirs.some((b) => test(a, b)));
  const share = (column: keyof EntrantRow) => some((a, b) => a[column] !== null && a[column] === b[column]);
  // Different names in one file are different people, such as twins, unless they share an id.
  const mayBeSiblings =
    !share('idKey') && !some((a, b) => givenLikeness(a, b) === 'equal' && familyLikeness(a, b) === 'equal');
  if (await (mayBeSiblings ? areKnownApart : areSplit)(database, ids)) return undefined;
  const facts = [
    share('idKey') && 'same id',
    share('nameKey') ? 'same name' : 'name differs',
    share('birthDate') && 'same birth date',
    share('teamId') && 'same team',
    haveOtherNewIds(ours, theirs) && 'USA Swimming ids differ',
  ];
  return facts.filter(Boolean).join(', ');
}

/** The pairs of swimmers who may be one person, and were kept apart for want of proof. */
export async function findDoubtfulPairs(database: Database): Promise<DoubtfulPair[]> {
  const { db, engine } = database;
  const pairs = new Map<string, DoubtfulPair>();
  for await (const groups of groupsAlike(database)) {
    const rows = await db
      .selectFrom('entrants')
      .innerJoin('swimmers', 'swimmers.id', 'entrants.swimmerId')
      .selectAll('entrants')
      .where(engine.isIn('swimmerId', new Set(groups.flat())))
      .execute();
    const entrants = Map.groupBy(rows, ({ swimmerId }) => swimmerId);
    for (const group of groups) {
      for (const [index, a] of group.entries()) {
        for (const b of group.slice(index + 1)) {
          const [ours = [], theirs = []] = [entrants.get(a), entrants.get(b)];
          if (pairs.has(`${a} ${b}`) || compareSwimmers(ours, theirs) < VERDICT.unsure) continue;
          const reason = await reasonFor(database, [a, b], ours, theirs);
          if (reason) pairs.set(`${a} ${b}`, { ids: [a, b], reason });
        }
      }
    }
  }
  return [...pairs.values()];
}
