import { compareDates } from '../calendar.ts';
import { isRelay } from '../event.ts';
import type { NewsSwim } from '../news/changes.ts';
import { ROUNDS } from '../swim.ts';
import { heatTimes, type HeatTime } from './heat-times.ts';
import {
  isFinalsSession,
  isOn,
  isSameRound,
  printedNumber,
  UNPRINTED,
  type MeetDay,
  type PlannedSwim,
  type Session,
  type SwimOutcome,
} from './meet-day.ts';

type HeldSwim = PlannedSwim & SwimOutcome & { id: string };

export interface ProgramSwim<Swim = HeldSwim, S = Session, Result = NewsSwim> {
  swim: Swim;
  session: S | null;
  date: string | null;
  /** About when it starts, in minutes since midnight. */
  minutes: number | null;
  /** Typed, or the official one that has replaced it. */
  result: Result | null;
  /** It has a result, or the meet has moved past it. */
  isOver: boolean;
}

/** The swim's own heat in a heat sheet, or else its event in the timeline. */
function placeOf<S extends Session>(swim: PlannedSwim, timed: readonly { session: S; heats: HeatTime[] }[]) {
  const places = timed.flatMap(({ session, heats }) => {
    const ofEvent = heats.filter(
      ({ event }) =>
        event.number === swim.eventNumber &&
        (printedNumber(event.number) !== null || event.event === swim.event) &&
        isSameRound(event.round, swim.round),
    );
    const own = ofEvent.find(({ heat }) => heat === swim.heat);
    const time = own ?? ofEvent[0];
    if (!time) return [];
    const isEvening = time.event.withFinals || isFinalsSession(session);
    if (swim.withFinals && !isEvening) return [];
    const fit =
      (session.source === 'heatSheet' ? (own ? 4 : 2) : 0) + (isEvening === swim.withFinals ? 1 : 0);
    return { session, time, fit };
  });
  return places.sort((a, b) => b.fit - a.fit)[0];
}

/** A typed result has its swim's id. An official one is known by its event, round and day. */
function resultsOf<Result extends NewsSwim>(
  meet: MeetDay,
  swims: readonly HeldSwim[],
  timesOf: (id: string) => readonly Result[],
) {
  const results = new Map<HeldSwim, Result>();
  const taken = new Set<Result>();
  const fits = (swim: HeldSwim, time: Result) =>
    time.event === swim.event &&
    time.course === meet.course &&
    isOn(meet, time.date) &&
    !('leadOff' in time && time.leadOff);
  const tests: ((swim: HeldSwim, time: Result) => boolean)[] = [
    (swim, time) => time.id === swim.id,
    (swim, time) => fits(swim, time) && time.round === swim.round,
    (swim, time) => fits(swim, time) && isSameRound(time.round ?? null, swim.round),
  ];
  for (const test of tests) {
    for (const swim of swims.filter((each) => !results.has(each) && !isRelay(each.event))) {
      const result = timesOf(swim.swimmerId).find((time) => !taken.has(time) && test(swim, time));
      if (!result) continue;
      results.set(swim, result);
      taken.add(result);
    }
  }
  return results;
}

export const hasResult = ({ swim, result }: Pick<ProgramSwim, 'swim' | 'result'>): boolean =>
  result !== null || swim.relayCs !== null || swim.outcome !== null;

const LAST = 9999;
/** A swim whose day is unknown comes after those of the sheets that are out. */
const dayOf = ({ date }: ProgramSwim) => date ?? String(LAST);
const numberOf = ({ swim }: ProgramSwim) =>
  parseInt(swim.eventNumber?.replace(UNPRINTED, '') ?? '', 10) || LAST;

function inOrder<Item extends ProgramSwim>(items: readonly Item[]): Item[] {
  const prelims = new Set(
    items.flatMap(({ swim }) => (swim.round === 'prelim' ? swim.swimmerId + swim.event : [])),
  );
  const isEvening = ({ swim, session }: Item) =>
    swim.withFinals ||
    (session ? isFinalsSession(session) : swim.round === 'final' && prelims.has(swim.swimmerId + swim.event));
  const byProgram = [...items].sort(
    (a, b) =>
      compareDates(dayOf(a), dayOf(b)) ||
      Number(isEvening(a)) - Number(isEvening(b)) ||
      numberOf(a) - numberOf(b) ||
      ROUNDS.indexOf(a.swim.round ?? 'prelim') - ROUNDS.indexOf(b.swim.round ?? 'prelim') ||
      (a.swim.heat ?? LAST) - (b.swim.heat ?? LAST) ||
      (a.swim.lane ?? LAST) - (b.swim.lane ?? LAST) ||
      (a.swim.leg ?? 0) - (b.swim.leg ?? 0),
  );
  // Events are not always swum in the order of their numbers, so those with a time trade places by it.
  const byClock = byProgram
    .filter(({ minutes }) => minutes !== null)
    .sort((a, b) => compareDates(dayOf(a), dayOf(b)) || Number(a.minutes) - Number(b.minutes));
  return byProgram.map((item) => (item.minutes === null ? item : (byClock.shift() ?? item)));
}

interface Held<Swim, S> {
  meet: MeetDay;
  sessions: readonly S[];
  swims: readonly Swim[];
}

/** Every swim of a meet in the order swum, with its time of day and its result. */
export function programOf<Swim extends HeldSwim, S extends Session, Result extends NewsSwim>(
  { meet, sessions, swims }: Held<Swim, S>,
  timesOf: (swimmerId: string) => readonly Result[],
  today: string,
): ProgramSwim<Swim, S, Result>[] {
  const timed = sessions.map((session) => ({ session, heats: heatTimes(session, sessions) }));
  const placed = inOrder(
    swims.map((swim) => {
      const { session = null, time } = placeOf(swim, timed) ?? {};
      const date = session?.date ?? swim.date ?? (meet.firstDay === meet.lastDay ? meet.firstDay : null);
      return {
        swim,
        session,
        date,
        minutes: time?.minutes ?? null,
        result: null,
        isOver: time?.isOver ?? false,
      };
    }),
  );
  const results = resultsOf(
    meet,
    placed.map(({ swim }) => swim),
    timesOf,
  );
  const program = placed.map((item) => ({ ...item, result: results.get(item.swim) ?? null }));
  const lastSwum = new Map(
    program.flatMap((item, index) =>
      hasResult(item) && item.swim.outcome !== 'scratched' && item.swim.eventNumber
        ? [[item.swim.swimmerId, index]]
        : [],
    ),
  );
  return program.map((item, index) => ({
    ...item,
    isOver:
      item.isOver ||
      hasResult(item) ||
      (item.date ?? meet.lastDay) < today ||
      ((item.date ?? item.session) !== null && index < (lastSwum.get(item.swim.swimmerId) ?? 0)),
  }));
}
