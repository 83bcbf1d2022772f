import { LSCS } from '@swimtrack/core/lsc';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testDatabase } from '../../../../test/database.ts';
import { mergeSwimmers, remainingSwimmer, setHidden } from '../../curation/decisions.ts';
import { importFeed } from '../../import/import-reading.ts';
import { amend } from '../../import/transaction.ts';
import { undoImport } from '../../import/undo/undo.ts';
import { readLeaderboard } from '../../../browse/rankings/leaderboard.ts';
import { readRanks } from '../../../browse/rankings/swimmer-ranks.ts';

const SWIMMERS = 6;
const SEASONS = ['2024-2025', '2025-2026'];
const MEET_DAYS = ['2025-08-31', '2025-09-01', '2026-01-10', '2026-03-14'];
const TEAMS = { otters: 'PC', seals: 'PC', rays: 'CA', gators: 'FL' };

const seldom = fc.constantFrom(false, false, false, false, true);
const swimmer = fc.nat(SWIMMERS - 1);
const swim = fc.record({
  id: fc.nat(40),
  swimmer,
  meet: fc.nat(MEET_DAYS.length - 1),
  teamId: fc.constantFrom(...Object.keys(TEAMS), 'otters', null),
  event: fc.constantFrom('100 FR', '100 FR', '100 FR', '100 BK'),
  // Either side of a whole second, and few enough to tie.
  timeCs: fc.constantFrom(5899, 5999, 6000, 6001, 6099, 6100),
  dq: seldom,
});
const change = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      swims: fc.array(swim, { minLength: 1, maxLength: 12, size: 'max' }),
      undone: seldom,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ swimmer, birthDate: fc.constantFrom('2012-12-01', '2013-02-01', '2014-06-01') }),
  },
  { weight: 1, arbitrary: fc.record({ retract: fc.nat(40) }) },
  { weight: 1, arbitrary: fc.record({ hide: swimmer, hidden: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ merge: swimmer, into: swimmer }) },
);

/** Every rank there is, straight from the swims. */
const PLAIN_RANKS = sql`
  with zones (lsc, zone) as (values ${sql.join(LSCS.map(({ code, zone }) => sql`(${sql.lit(code)}, ${sql.lit(zone)})`))}),
  counted as (
    select "swimmerId", event, course, sex, "timeCs", swims."teamId", swims.lsc, zones.zone,
      case when date < '2025-09-01' then '2024-2025' else '2025-2026' end as season,
      case when age <= 12 then '11-12' else '13-14' end as "ageGroup"
    from swims join swimmers on swimmers.id = "swimmerId" left join zones on zones.lsc = swims.lsc
    where dq = 0 and hidden = 0
  ),
  scoped as (
    select *, 'national' as scope, '' as place from counted
    union all select *, 'zone', zone from counted
    union all select *, 'lsc', lsc from counted
    union all select *, 'team', "teamId" from counted
  ),
  bests as (
    select "swimmerId", season, event, course, sex, "ageGroup", scope, place, min("timeCs") as "timeCs"
    from scoped where place is not null group by 1, 2, 3, 4, 5, 6, 7, 8
  )
  select *, rank() over (list order by "timeCs") as rank, count(*) over list as "of"
  from bests window list as (partition by season, event, course, sex, "ageGroup", scope, place)`;

const listOf = (rank) =>
  [rank.season, rank.event, rank.ageGroup, rank.scope, rank.place ?? rank.within ?? ''].join();
const describeRank = (rank) => `${listOf(rank)} ${rank.swimmerId} ${rank.timeCs} ${rank.rank}/${rank.of}`;

async function wholeLeaderboard(db, query) {
  const { items, of, next } = await readLeaderboard(db, query);
  return {
    of,
    items: next ? [...items, ...(await wholeLeaderboard(db, { ...query, cursor: next })).items] : items,
  };
}

async function apply(database, prefix, step) {
  const idOf = (index) => `${prefix}-${index}`;
  if (step.swims) {
    const swims = step.swims.map(({ id, swimmer, meet, ...rest }) => ({
      ...rest,
      id: idOf(id),
      swimmerId: idOf(swimmer),
      meetId: MEET_DAYS[meet],
      date: MEET_DAYS[meet],
      course: 'SCY',
    }));
    const { importId } = await importFeed(database, { swims });
    if (step.undone && importId) await undoImport(database, importId);
  } else if (step.birthDate) {
    await importFeed(database, {
      swimmers: [{ id: idOf(step.swimmer), name: 'Pat Doe', sex: 'F', birthDate: step.birthDate }],
    });
  } else if ('retract' in step) {
    await amend(database, (writer) => writer.remove('swims', ['id'], [{ id: idOf(step.retract) }]));
  } else if ('hide' in step) {
    await setHidden(database, idOf(step.hide), step.hidden);
  } else {
    const [kept, other] = await Promise.all(
      [step.into, step.merge].map((index) => remainingSwimmer(database.db, idOf(index))),
    );
    if (kept.id !== other.id) await mergeSwimmers(database, kept.id, other.id);
  }
}

test('ranks kept by increments equal a window query through transfers, birthdays, ties, retractions, hiding and merges', async () => {
  const database = await testDatabase();
  const { db } = database;
  await importFeed(database, {
    teams: Object.entries(TEAMS).map(([id, lsc]) => ({ id, name: id, lsc })),
    meets: MEET_DAYS.map((day) => ({ id: day, name: 'Open', startDate: day, course: 'SCY' })),
  });

  // Each run adds swimmers to the same lists, which therefore also check what earlier runs left behind.
  let run = 0;
  const property = fc.asyncProperty(fc.array(change, { minLength: 6, maxLength: 10 }), async (steps) => {
    const prefix = `run${run++}`;
    const ids = Array.from({ length: SWIMMERS }, (_, index) => `${prefix}-${index}`);
    await importFeed(database, {
      swimmers: ids.map((id) => ({ id, name: 'Pat Doe', sex: 'F', birthDate: '2013-02-01' })),
    });
    for (const step of steps) await apply(database, prefix, step);

    const { rows: expected } = await PLAIN_RANKS.execute(db);
    const answers = await Promise.all(
      ids.flatMap((id) => SEASONS.map((season) => readRanks(db, id, season))),
    );
    const ranks = answers.flatMap((answer) => answer.ranks);
    expect(ranks.map(describeRank).sort()).toEqual(
      expected
        .filter(({ swimmerId }) => ids.includes(swimmerId))
        .map(describeRank)
        .sort(),
    );

    for (const rank of ranks.filter((_, index) => index % 7 === 0)) {
      const listed = expected.filter((other) => listOf(other) === listOf(rank));
      const { items, of } = await wholeLeaderboard(db, { ...rank, sex: 'F' });
      expect(items.map((entry) => describeRank({ ...rank, ...entry, of })).sort()).toEqual(
        listed.map(describeRank).sort(),
      );
      expect(rank.tied).toBe(listed.filter(({ timeCs }) => timeCs === rank.timeCs).length > 1);
    }
  });
  await fc.assert(property, { numRuns: 10, endOnFailure: true });
});
