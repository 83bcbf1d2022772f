import { addDays } from '@swimtrack/core/calendar';
import type { Database } from '../../../db/database.ts';
import { areNear, SAME_RACE_DAYS, swimsAround } from '../../identity/same-swim.ts';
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

/** A sheet knows only the days of its own rows, and the feed only a meet's first day. */
function daysFit(source: Source, meet: MeetRow): boolean {
  const { startDate } = source.meet;
  if (startDate <= (meet.endDate ?? meet.startDate) && meet.startDate <= lastDayOf(source.meet)) {
    return isSheet(source) || meet.origin === 'sheet' || meet.course === source.meet.course;
  }
  if (!isSheet(source) || meet.origin === 'results') return false;
  return areNear(startDate, meet.startDate) && (meet.origin === 'sheet' || startDate > meet.startDate);
}

/** For each stored meet, how many of the source's swimmers were there, and how many of its times it holds. */
async function overlapWith(database: Database, source: Source) {
  const own = swimsOf(source);
  const swimmerIds = new Set(own.map(({ entrant }) => entrant.swimmerId));
  const times = new Set(own.map(({ entrant, swim }) => `${entrant.swimmerId} ${swim.event} ${swim.timeCs}`));
  const stored = await swimsAround(database, swimmerIds, [source.meet.startDate]);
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
  const sameDays = nearby.filter((meet) => daysFit(source, meet));
  const named = sameDays.filter((meet) => meetKey(meet.name) === key);
  const cut = sameDays.filter((meet) => isCutFrom(name, meet.name) || isCutFrom(meet.name, name));
  const sameStart = isSheet(source)
    ? []
    : nearby.filter((meet) => meet.startDate === startDate && meet.origin !== 'sheet');
  if (named.length === 1 && cut.length === 0) return named[0];
  if (named.length + cut.length + sameStart.length === 0) return undefined;

  // Meets can differ only in what was cut off ("... North", "... South"), and a reissue can be renamed.
  const overlap = await overlapWith(database, source);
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
