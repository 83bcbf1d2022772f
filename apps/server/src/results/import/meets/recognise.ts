import { addDays } from '@swimtrack/core/calendar';
import type { Database } from '../../../db/database.ts';
import { indexByName, meetKey } from '../../identity/meet-names.ts';
import { SAME_RACE_DAYS } from '../../identity/same-swim.ts';
import { lastDayOf, type MeetRow } from './header.ts';
import { swimsOf } from './source-swim.ts';
import { isSheet, type Source } from './source.ts';

const LONGEST_MEET_DAYS = 10;
const SHEET_GAP_DAYS = 3;
const FEWEST_SWIMS_TO_TELL_BY = 3;
const MOST_DAYS_MENDED = 366;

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

/** For each of some meets: how many swims the source's swimmers have there, and how many of those are its own. */
async function overlapWith({ db, engine }: Database, source: Source, meets: MeetRow[]) {
  const own = swimsOf(source);
  const swimmerIds = new Set(own.map(({ swimmerId }) => swimmerId));
  const times = new Set(own.map(({ swimmerId, swim }) => `${swimmerId} ${swim.event} ${swim.timeCs}`));
  const meetIds = new Set(meets.map(({ id }) => id));
  const stored = await db
    .selectFrom('swims')
    .select(['meetId', 'swimmerId', 'event', 'timeCs'])
    .where(engine.isIn('swimmerId', swimmerIds))
    .where(engine.isIn('meetId', meetIds))
    .execute();
  const byMeet = Map.groupBy(stored, ({ meetId }) => meetId);
  return meets.map((meet) => {
    const swims = byMeet.get(meet.id) ?? [];
    const same = swims.filter(({ swimmerId, event, timeCs }) => times.has(`${swimmerId} ${event} ${timeCs}`));
    return { meet, swims: swims.length, same: same.length };
  });
}

/** Meets that a results file may be a reissue of, with its name, date (even the year) or course mended. */
async function mendableMeets({ db }: Database, { meet }: Source, alike: MeetRow[]): Promise<MeetRow[]> {
  const { name, startDate } = meet;
  const others = await db
    .selectFrom('meets')
    .selectAll()
    .where('startDate', '>=', addDays(startDate, -MOST_DAYS_MENDED))
    .where('startDate', '<=', addDays(startDate, MOST_DAYS_MENDED))
    .where(({ or, eb }) => or([eb('name', '=', name), eb('startDate', '=', startDate)]))
    .execute();
  return [...alike, ...others].filter(({ origin }) => origin !== 'sheet');
}

async function recognise(database: Database, source: Source, alike: MeetRow[]): Promise<MeetRow | undefined> {
  const candidates = onSameDays(source, alike);
  const named = candidates.filter(({ name }) => meetKey(name) === meetKey(source.meet.name));
  if (named.length === 1 && candidates.length === 1) return named[0];
  const begunTogether = named.filter(({ startDate }) => startDate === source.meet.startDate);
  if (isSheet(source) && begunTogether.length === 1) return begunTogether[0];

  const mendable = isSheet(source) ? [] : await mendableMeets(database, source, alike);
  if (candidates.length + mendable.length === 0) return undefined;
  const overlaps = await overlapWith(database, source, [...candidates, ...mendable]);
  const [closest] = overlaps.slice(0, candidates.length).sort((a, b) => b.same - a.same || b.swims - a.swims);
  if (closest && closest.swims > 0) return closest.meet;
  const reissued = overlaps.find(({ same, swims }) => same >= FEWEST_SWIMS_TO_TELL_BY && same * 2 > swims);

  // Two whole meets can differ only in what was cut off ("... North", "... South").
  const clubs = new Set(source.meet.entrants.flatMap(({ team }) => team?.name ?? []));
  const isPart = isSheet(source) || closest?.meet.origin === 'sheet' || clubs.size <= 1;
  return reissued?.meet ?? named[0] ?? (isPart && candidates.length === 1 ? closest?.meet : undefined);
}

/** The stored meet that each source speaks of, if there is one. */
export async function recogniseMeets(
  database: Database,
  sources: Source[],
): Promise<(MeetRow | undefined)[]> {
  const startDates = sources.map(({ meet }) => meet.startDate);
  const namedLike = indexByName(await meetsAround(database, startDates));
  const found = [];
  for (const source of sources) found.push(await recognise(database, source, namedLike(source.meet.name)));
  return found;
}
