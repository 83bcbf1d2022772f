import { addDays } from '../calendar.ts';
import { distanceOf } from '../event.ts';
import { groupsOf } from '../groups.ts';
import type { Round } from '../swim.ts';
import { minutesOf } from './clock.ts';
import { UNPRINTED, type Heat, type PlannedSwim, type Session, type SessionEvent } from './meet-day.ts';

export interface SheetEntry extends Omit<PlannedSwim, 'swimmerId' | 'leg' | 'withFinals' | 'date'> {
  eventNumber: string;
  startsAt: string | null;
  seedCs: number | null;
  swimsWithFinals: boolean;
  relay: { leg: number | null } | null;
}

interface SheetEvent {
  number: string;
  event: string;
  round: Round | null;
  day: number | null;
  session: string | null;
  startsAt: string | null;
  heatCount: number | null;
  heats?: 'slower' | 'fastest';
}

/** A heat sheet, psych sheet or timeline, as it was read. */
export interface Sheet<Entry extends SheetEntry = SheetEntry> {
  kind: string;
  entries: readonly Entry[];
  events: readonly SheetEvent[];
  sessions: readonly {
    number: string | null;
    title: string | null;
    day: number | null;
    finishesAt: string | null;
  }[];
}

/** From one heat's last touch to the next heat's start. On the short side, since it is better to be early. */
const CHANGEOVER_SECONDS = 20;
/** For an event in which nobody has a seed time: 50 seconds a 50. */
const SECONDS_PER_UNIT = 1;
const LONGEST_HEAT_SECONDS = 3600;

const dateOfDay = (firstDay: string, day: number | null | undefined) =>
  day ? addDays(firstDay, day - 1) : null;

const raceKey = (number: string, round: Round | null) => `${number} ${round}`;

const slowestSeconds = (entries: readonly SheetEntry[]) =>
  entries.reduce((slowest, { seedCs }) => Math.max(slowest, seedCs ?? 0), 0) / 100;

const heatSeconds = (seconds: number) => Math.min(Math.max(Math.round(seconds), 0), LONGEST_HEAT_SECONDS);

/** A heat lasts as long as its slowest seed. One with no seeds is taken to be as slow as the event's slowest. */
function heatsBySeeds(event: string, entries: readonly SheetEntry[]): Heat[] {
  const unseeded = slowestSeconds(entries) || distanceOf(event) * SECONDS_PER_UNIT;
  return groupsOf(entries, ({ heat }) => heat).flatMap((lanes) => {
    const [{ heat, startsAt }] = lanes;
    const seconds = heatSeconds((slowestSeconds(lanes) || unseeded) + CHANGEOVER_SECONDS);
    return heat === null ? [] : { heat, seconds, startsAt };
  });
}

/** A timeline gives each event's start, and its heats share the time until the next. */
function heatsByTimeline({ event, startsAt, heatCount }: SheetEvent, endsAt: string | null): Heat[] {
  const count = heatCount || 1;
  const seconds =
    startsAt && endsAt
      ? ((minutesOf(endsAt) - minutesOf(startsAt)) * 60) / count
      : distanceOf(event) * SECONDS_PER_UNIT;
  return Array.from({ length: count }, (_, index) => ({
    heat: index + 1,
    seconds: heatSeconds(seconds),
    startsAt: index === 0 ? startsAt : null,
  }));
}

/** Where a sheet prints no event numbers, each event is known by its place, so that the order is kept. */
function withNumbers<Entry extends SheetEntry>(sheet: Sheet<Entry>) {
  const numbers = new Map<Entry, string>();
  const events = sheet.events.filter(({ number }) => number !== '');
  let last: Entry | undefined;
  for (const entry of sheet.entries.filter(({ eventNumber }) => eventNumber === '')) {
    const { event, round, heat } = entry;
    // The girls' and boys' races of one event follow each other, and the heats start again.
    if (last?.event !== event || last.round !== round || Number(heat) < Number(last.heat)) {
      const { day = null, session = null } =
        sheet.events.find((each) => each.event === event) ?? sheet.events[0] ?? {};
      events.push({
        number: UNPRINTED + (events.length + 1),
        event,
        round,
        day,
        session,
        startsAt: null,
        heatCount: null,
      });
    }
    numbers.set(entry, UNPRINTED + events.length);
    last = entry;
  }
  return { events, numberOf: (entry: Entry) => numbers.get(entry) ?? entry.eventNumber };
}

/** The running order of each session. A psych sheet has none. */
export function sessionsOf(sheet: Sheet, firstDay: string): Session[] {
  if (sheet.kind !== 'heatSheet' && sheet.kind !== 'timeline') return [];
  const source = sheet.kind;
  const numbered = withNumbers(sheet);
  const keyOf = (entry: SheetEntry) => raceKey(numbered.numberOf(entry), entry.round);
  const swumNow = sheet.entries.filter(({ swimsWithFinals }) => !swimsWithFinals);
  const entriesOf = new Map(groupsOf(swumNow, keyOf).map((entries) => [keyOf(entries[0]), entries]));
  return groupsOf(numbered.events, ({ day, session }) => `${day} ${session}`).flatMap((listed) => {
    const [{ day, session }] = listed;
    const printed = sheet.sessions.find((each) => each.number === session && (each.day ?? day) === day);
    const events = listed.flatMap((each, index): SessionEvent | [] => {
      const { number, event, round } = each;
      const heats =
        source === 'timeline'
          ? heatsByTimeline(each, listed[index + 1]?.startsAt ?? printed?.finishesAt ?? null)
          : heatsBySeeds(event, entriesOf.get(raceKey(number, round)) ?? []);
      return heats.length > 0 ? { number, event, round, withFinals: each.heats === 'fastest', heats } : [];
    });
    const title = printed?.title ?? (session ? `Session ${session}` : 'Heat sheet');
    const date = dateOfDay(firstDay, day);
    return events.length > 0 ? { source, title, date, events, startsAt: null, inWater: null } : [];
  });
}

/** The swims of those entries for which `swimmerIdOf` names a swimmer. Nothing is kept of the others. */
export function swimsOf<Entry extends SheetEntry>(
  sheet: Sheet<Entry>,
  firstDay: string,
  swimmerIdOf: (entry: Entry) => string | null | undefined,
): PlannedSwim[] {
  const { events, numberOf } = withNumbers(sheet);
  const days = new Map(events.map(({ number, round, day }) => [raceKey(number, round), day]));
  return sheet.entries.flatMap((entry) => {
    const swimmerId = swimmerIdOf(entry);
    if (!swimmerId) return [];
    const eventNumber = numberOf(entry);
    const { event, round, heat, lane, alternate, relay, swimsWithFinals } = entry;
    const date = dateOfDay(firstDay, days.get(raceKey(eventNumber, round)));
    const leg = relay?.leg ?? null;
    return {
      swimmerId,
      event,
      eventNumber,
      round,
      heat,
      lane,
      alternate,
      leg,
      withFinals: swimsWithFinals,
      date,
    };
  });
}
