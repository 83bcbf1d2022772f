import { addDays } from '@swimtrack/core/calendar';
import type { Database } from '../../../db/database.ts';
import { areNamedAlike, meetKey } from '../../identity/meet-names.ts';
import { SAME_RACE_DAYS, swimsAround } from '../../identity/same-swim.ts';
import { lastDayOf, type MeetRow } from './header.ts';
import { swimsOf } from './held.ts';
import { clubsOf } from './reissue.ts';
import { isSheet, type Source } from './source.ts';

const LONGEST_MEET_DAYS = 10;
const SHEET_GAP_DAYS = 3;
const FEWEST_SWIMS_TO_TELL_BY = 3;

const daysAround = (date: string) =>
  Array.from({ length: LONGEST_MEET_DAYS + SAME_RACE_DAYS + 1 }, (_, index) =>
    addDays(date, index - LONGEST_MEET_DAYS),
  );

/** The meets that may have shared a day with one that began on any of these dates. */
export async function meetsAround({ db, engine }: Database, startDates: string[]): Promise<MeetRow[]> {
  const days = new Set([...new Set(startDates)].flatMap(daysAround));
  return db
    .selectFrom('meets')
    .selectAll()
    .where(engine.isIn('startDate', days))
    .orderBy('startDate')
    .orderBy('id')
    .execute();
}

/** Results begin on the meet's first day. A sheet knows only the days of its own rows, which need only be close. */
function onSameDays(source: Source, meets: MeetRow[]): MeetRow[] {
  if (meets.length === 0) return [];
  const [first, last] = [source.meet.startDate, lastDayOf(source.meet)];
  const within = (from: string, to: string) => (meet: MeetRow) =>
    from <= (meet.endDate ?? meet.startDate) && meet.startDate <= to;
  const overlaps = within(first, last);
  if (!isSheet(source)) {
    return meets.filter((meet) =>
      meet.origin === 'sheet'
        ? overlaps(meet)
        : meet.startDate === first && meet.course === source.meet.course,
    );
  }
  if (meets.some(overlaps)) return meets.filter(overlaps);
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
  const hasName = (meet: MeetRow) => meetKey(meet.name) === key;
  const alike = nearby.filter((meet) => areNamedAlike(name, meet.name));
  const candidates = onSameDays(source, alike);
  const named = candidates.filter(hasName);
  if (named.length === 1 && candidates.length === 1) return named[0];
  const begunTogether = named.find((meet) => meet.startDate === startDate);
  if (isSheet(source) && begunTogether) return begunTogether;

  // A reissue can mend the name, the date or the course, and is then known by its times.
  const amended = isSheet(source)
    ? []
    : nearby.filter(
        (meet) => meet.origin !== 'sheet' && (meet.startDate === startDate || alike.includes(meet)),
      );
  if (candidates.length + amended.length === 0) return undefined;
  const overlap = await overlapWith(database, source, [...candidates, ...amended]);
  const sharedSwims = (meet: MeetRow) => overlap.get(meet.id)?.swims ?? 0;
  const [closest] = candidates.toSorted((a, b) => sharedSwims(b) - sharedSwims(a));
  if (closest && sharedSwims(closest) > 0) return closest;

  // Two whole meets can differ only in what was cut off ("... North", "... South").
  const isPart = isSheet(source) || closest?.origin === 'sheet' || clubsOf(source).size <= 1;
  return (
    amended.find((meet) => overlap.get(meet.id)?.holdsSameSwims) ??
    named[0] ??
    (isPart && candidates.length === 1 ? closest : undefined)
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
  const byDay = Map.groupBy(meets, ({ startDate }) => startDate);
  const found = [];
  for (const source of sources) {
    const nearby =
      meets.length > 0 ? daysAround(source.meet.startDate).flatMap((day) => byDay.get(day) ?? []) : [];
    found.push(await recognise(database, source, nearby));
  }
  return found;
}
