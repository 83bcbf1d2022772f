import { addDays } from '@swimtrack/core/calendar';
import type { Database } from '../../db/database.ts';
import type { Newcomer } from './roster.ts';

/** One race can be dated differently: SDIF and sheets may give any day of the meet. */
export const SAME_RACE_DAYS = 6;

const DAY_MS = 24 * 60 * 60 * 1000;

export const areNear = (a: string, b: string) =>
  Math.abs(Date.parse(a) - Date.parse(b)) <= SAME_RACE_DAYS * DAY_MS;

/** The stored swims of some swimmers, on or near the given dates. */
export async function swimsAround({ db, engine }: Database, swimmerIds: Iterable<string>, dates: string[]) {
  const sorted = [...new Set(dates)].sort();
  const [first, last] = [sorted[0], sorted.at(-1)];
  if (!first || !last) return [];
  return db
    .selectFrom('swims')
    .select(['swimmerId', 'meetId', 'event', 'course', 'timeCs', 'date', 'importId'])
    .where(engine.isIn('swimmerId', swimmerIds))
    .where('date', '>=', addDays(first, -SAME_RACE_DAYS))
    .where('date', '<=', addDays(last, SAME_RACE_DAYS))
    .execute();
}

/**
 * Which of the swimmers in doubt already have one of the newcomer's swims. A like name with the same time in
 * the same event that week is the same person: in a sheet without ids, or in a reissue that mends a detail.
 */
export async function swimmersWithSameSwim(
  database: Database,
  doubts: { newcomer: Newcomer; swimmerIds: string[] }[],
) {
  const open = doubts.filter(({ swimmerIds }) => swimmerIds.length > 0);
  const swims = await swimsAround(
    database,
    new Set(open.flatMap(({ swimmerIds }) => swimmerIds)),
    open.flatMap(({ newcomer }) => newcomer.entrant.swims.map(({ date }) => date)),
  );
  const byRace = Map.groupBy(
    swims,
    ({ swimmerId, event, course, timeCs }) => `${swimmerId} ${event} ${course} ${timeCs}`,
  );
  const hasSwimOf = (swimmerId: string, { entrant }: Newcomer) =>
    entrant.swims.some(
      ({ event, course, timeCs, date }) =>
        timeCs !== null &&
        byRace.get(`${swimmerId} ${event} ${course} ${timeCs}`)?.some((swim) => areNear(swim.date, date)),
    );
  return new Map(
    open.map(({ newcomer, swimmerIds }) => [newcomer, swimmerIds.filter((id) => hasSwimOf(id, newcomer))]),
  );
}
