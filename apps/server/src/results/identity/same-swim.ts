import { addDays, daysBetween } from '@swimtrack/core/calendar';
import type { Database } from '../../db/database.ts';
import { compareBirths } from './compare.ts';
import type { EntrantRow, Newcomer } from './entrant.ts';
import { indexByName } from './meet-names.ts';
import { familyLikeness, givenLikeness, startAlike } from './names.ts';
import { addTo, type Pool } from './pool.ts';

/** One race can be dated differently: SDIF and sheets may give any day of the meet. */
export const SAME_RACE_DAYS = 6;

interface Result {
  event: string;
  timeCs: number | null;
  dq: boolean | number;
}

/** What another file may know a swim by: its time, or that it was a DQ, to which printed results give no time. */
const resultsOf = ({ event, timeCs, dq }: Result) => [
  ...(timeCs ? [`${event} ${timeCs}`] : []),
  ...(dq ? [`${event} DQ`] : []),
];

function byResult<Swim extends Result>(swims: Swim[], prefixOf: (swim: Swim) => string): Map<string, Swim[]> {
  const index = new Map<string, Swim[]>();
  for (const swim of swims) for (const result of resultsOf(swim)) addTo(index, prefixOf(swim) + result, swim);
  return index;
}

export const areNear = (a: string, b: string) => Math.abs(daysBetween(a, b)) <= SAME_RACE_DAYS;

/** The stored swims of some swimmers, on or near the given dates. */
export async function swimsAround({ db, engine }: Database, swimmerIds: Iterable<string>, dates: string[]) {
  const sorted = [...new Set(dates)].sort();
  const [first, last] = [sorted[0], sorted.at(-1)];
  if (!first || !last) return [];
  return db
    .selectFrom('swims')
    .select(['swimmerId', 'meetId', 'event', 'course', 'timeCs', 'dq', 'date', 'importId'])
    .where(engine.isIn('swimmerId', swimmerIds))
    .where('date', '>=', addDays(first, -SAME_RACE_DAYS))
    .where('date', '<=', addDays(last, SAME_RACE_DAYS))
    .execute();
}

/** Who has each newcomer's times in an earlier file of their meet. No lookup key finds a mended spelling. */
export async function holdersOfTimes(
  { db, engine }: Database,
  newcomers: Newcomer[],
): Promise<Map<Newcomer, string[]>> {
  const meets = [...new Set(newcomers.map(({ meet }) => meet))];
  const startDates = new Set(meets.map(({ startDate }) => startDate));
  const stored = await db
    .selectFrom('meets')
    .select(['id', 'name', 'startDate'])
    .where(engine.isIn('startDate', startDates))
    .execute();
  const namedLike = indexByName(stored);
  const meetIds = meets.flatMap(({ name, startDate }) =>
    namedLike(name).flatMap((other) => (other.startDate === startDate ? other.id : [])),
  );
  if (meetIds.length === 0) return new Map();
  const swims = await db
    .selectFrom('swims')
    .select(['swimmerId', 'event', 'timeCs', 'dq'])
    .where(engine.isIn('meetId', meetIds))
    .execute();
  const byTime = byResult(swims, () => '');
  return new Map(
    newcomers.map((newcomer) => [
      newcomer,
      newcomer.entrant.swims
        .flatMap(resultsOf)
        .flatMap((result) => byTime.get(result) ?? [])
        .map(({ swimmerId }) => swimmerId),
    ]),
  );
}

const likenessOf = (a: EntrantRow, b: EntrantRow) => ({
  equal: givenLikeness(a, b) === 'equal' && familyLikeness(a, b) === 'equal',
  cut: startAlike(a, b),
  age: ['same', 'fits'].includes(compareBirths(a, b)),
  club: !a.teamId || !b.teamId || a.teamId === b.teamId,
});

/**
 * Which of the swimmers in doubt already have one of the newcomer's swims. A like name with the same time in
 * the same event that week is the same person: in a sheet without ids, or in a reissue that mends a detail.
 */
export async function swimmersWithSameSwim(
  database: Database,
  doubts: { newcomer: Newcomer; swimmerIds: string[] }[],
  pool: Pool,
) {
  const open = doubts.filter(({ swimmerIds }) => swimmerIds.length > 0);
  const swims = await swimsAround(
    database,
    new Set(open.flatMap(({ swimmerIds }) => swimmerIds)),
    open.flatMap(({ newcomer }) => newcomer.entrant.swims.map(({ date }) => date)),
  );
  const byRace = byResult(swims, ({ swimmerId, course }) => `${swimmerId} ${course} `);
  function hasSwimOf(swimmerId: string, { entrant, row }: Newcomer): boolean {
    const likenesses = pool.of(swimmerId).map((other) => likenessOf(row, other));
    // Ties are common, and DQs more so. The less two names agree, the more else has to.
    const countsTime = likenesses.some(({ equal, cut, age, club }) => equal || cut || (age && club));
    const countsDq = likenesses.some(({ equal, cut, age, club }) => age && (equal || (cut && club)));
    if (!countsTime) return false;
    return entrant.swims.some((own) =>
      resultsOf({ ...own, dq: own.dq && countsDq }).some((result) =>
        byRace
          .get(`${swimmerId} ${own.course} ${result}`)
          ?.some(
            (swim) =>
              areNear(swim.date, own.date) && (swim.timeCs === own.timeCs || !swim.timeCs || !own.timeCs),
          ),
      ),
    );
  }
  return new Map(
    open.map(({ newcomer, swimmerIds }) => [newcomer, swimmerIds.filter((id) => hasSwimOf(id, newcomer))]),
  );
}
