import { addDays } from '@swimtrack/core/calendar';
import type { Database } from '../../../db/database.ts';
import { SAME_RACE_DAYS, swimsAround } from '../../identity/same-swim.ts';
import { isCutFrom, lastDayOf, meetKey, type MeetRow } from './header.ts';
import { swimsOf } from './held.ts';
import { clubsOf } from './reissue.ts';
import { isSheet, type Source } from './source.ts';

const LONGEST_MEET_DAYS = 10;
const FEWEST_SWIMS_TO_TELL_BY = 3;

/** The meets that may have shared a day with one that began on any of these dates. */
export async function meetsAround({ db, engine }: Database, startDates: string[]): Promise<MeetRow[]> {
  const offsets = Array.from(
    { length: LONGEST_MEET_DAYS + SAME_RACE_DAYS + 1 },
    (_, index) => index - LONGEST_MEET_DAYS,
  );
  const days = new Set(
    [...new Set(startDates)].flatMap((date) => offsets.map((offset) => addDays(date, offset))),
  );
  return db
    .selectFrom('meets')
    .selectAll()
    .where(engine.isIn('startDate', days))
    .orderBy('startDate')
    .orderBy('id')
    .execute();
}

const SHEET_GAP_DAYS = 3;

/** A sheet knows only the days of its own rows, and the feed only a meet's first day, so those need only be close. */
function onSameDays(source: Source, meets: MeetRow[]): MeetRow[] {
  if (meets.length === 0) return [];
  const [first, last] = [source.meet.startDate, lastDayOf(source.meet)];
  const within = (from: string, to: string) => (meet: MeetRow) =>
    from <= (meet.endDate ?? meet.startDate) && meet.startDate <= to;
  const overlapping = meets.filter(within(first, last));
  if (!isSheet(source))
    return overlapping.filter(({ origin, course }) => origin === 'sheet' || course === source.meet.course);
  if (overlapping.length > 0) return overlapping;
  const isClose = {
    results: () => false,
    sheet: within(addDays(first, -SHEET_GAP_DAYS), addDays(last, SHEET_GAP_DAYS)),
    feed: within(addDays(first, -SAME_RACE_DAYS), last),
  };
  return meets.filter((meet) => isClose[meet.origin](meet));
}

/** For each candidate meet, how many swims the source's swimmers have there, and whether those are its own. */
async function overlapWith(database: Database, source: Source, candidates: MeetRow[]) {
  const ids = new Set(candidates.map(({ id }) => id));
  const swimmerIds = source.entrants.flatMap((entrant) => entrant?.swimmerId ?? []);
  const stored = (await swimsAround(database, swimmerIds, [source.meet.startDate])).filter(({ meetId }) =>
    ids.has(meetId),
  );
  const own = stored.length > 0 ? swimsOf(source) : [];
  const times = new Set(own.map(({ entrant, swim }) => `${entrant.swimmerId} ${swim.event} ${swim.timeCs}`));
  return new Map(
    [...Map.groupBy(stored, ({ meetId }) => meetId)].map(([meetId, swims]) => {
      const same = swims.filter(({ swimmerId, event, timeCs }) =>
        times.has(`${swimmerId} ${event} ${timeCs}`),
      ).length;
      return [
        meetId,
        { swims: swims.length, holdsSameSwims: same >= FEWEST_SWIMS_TO_TELL_BY && same * 2 > swims.length },
      ];
    }),
  );
}

async function recognise(
  database: Database,
  source: Source,
  nearby: MeetRow[],
): Promise<MeetRow | undefined> {
  const { name, startDate } = source.meet;
  const key = meetKey(name);
  const sameDays = onSameDays(
    source,
    nearby.filter(
      (meet) => meetKey(meet.name) === key || isCutFrom(name, meet.name) || isCutFrom(meet.name, name),
    ),
  );
  const named = sameDays.filter((meet) => meetKey(meet.name) === key);
  const cut = sameDays.filter((meet) => !named.includes(meet));
  const sameStart = isSheet(source)
    ? []
    : nearby.filter((meet) => meet.startDate === startDate && meet.origin !== 'sheet');
  if (named.length === 1 && cut.length === 0) return named[0];
  const begunTogether = named.find((meet) => meet.startDate === startDate);
  if (isSheet(source) && begunTogether) return begunTogether;
  if (named.length + cut.length + sameStart.length === 0) return undefined;

  // Meets can differ only in what was cut off ("... North", "... South"), and a reissue can be renamed.
  const overlap = await overlapWith(database, source, [...sameDays, ...sameStart]);
  const sharedSwims = (meet: MeetRow) => overlap.get(meet.id)?.swims ?? 0;
  const [closest] = [...named, ...cut].sort((a, b) => sharedSwims(b) - sharedSwims(a));
  const isPart = isSheet(source) || closest?.origin === 'sheet' || clubsOf(source).size <= 1;
  if (closest && sharedSwims(closest) > 0) return closest;
  return (
    sameStart.find((meet) => overlap.get(meet.id)?.holdsSameSwims) ??
    named[0] ??
    (isPart && cut.length === 1 ? closest : undefined)
  );
}

/** The stored meet that each source speaks of, if there is one. */
export async function recogniseMeets(
  database: Database,
  sources: Source[],
): Promise<(MeetRow | undefined)[]> {
  const meets = await meetsAround(
    database,
    sources.map(({ meet }) => meet.startDate),
  );
  // A sheet can have thousands of meets, and is recognised by name only.
  const initialOf = (name: string) => meetKey(name).slice(0, 12);
  const byInitial = sources.some(isSheet) ? Map.groupBy(meets, ({ name }) => initialOf(name)) : undefined;
  const found = [];
  for (const source of sources) {
    const nearby = isSheet(source) ? (byInitial?.get(initialOf(source.meet.name)) ?? []) : meets;
    found.push(await recognise(database, source, nearby));
  }
  return found;
}
