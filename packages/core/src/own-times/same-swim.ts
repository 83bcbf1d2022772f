import { DAY_MS } from '../calendar.ts';
import { stands, type Round, type SwimResult } from '../swim.ts';

type OfficialSwim = SwimResult & {
  round?: Round | null;
  /** Printed results give only the meet's days: the swim was between `date` and this. */
  lastDate?: string | null;
};

/** A swim that a family typed or pasted. */
export interface OwnSwim extends Omit<SwimResult, 'dq'> {
  dq?: boolean;
  round?: Round | null;
  /** The `swimMark` of each official swim that the family has said is a different one. */
  separateFrom?: readonly string[];
}

/** Names an official swim among those of one swimmer, event and course, and outlasts a re-import. */
export const swimMark = ({ date, timeCs }: SwimResult): string => `${date}/${timeCs ?? 'DQ'}`;

/** An own date is often the meet's first or last day rather than the day of the race. */
const MEET_DAYS = 4;
/** How far a stopwatch may be from the touch pad. */
const STOPWATCH_CS = 50;

interface Pair<Own, Official> {
  own: Own;
  official: Official;
  daysApart: number;
  /** Infinite where either has no time. */
  csApart: number;
}

type AnyPair = Pair<OwnSwim, OfficialSwim>;

const isCopiedToTenth = ({ own, csApart }: AnyPair) => csApart < 10 && Number(own.timeCs) % 10 === 0;
const isAtMeet = ({ daysApart }: AnyPair) => daysApart <= MEET_DAYS;
/** The morning's results say nothing of a final that has not been imported yet. */
const isDaysLastSwim = ({ official, daysApart }: AnyPair) =>
  daysApart === 0 && (official.round !== 'prelim' || official.dq);

/**
 * - `same`: the own swim gives way.
 * - `likely`: the family is asked, and until they answer only the official swim counts.
 * - `possible`: the family is asked, and until they answer both count.
 */
type Likeness = 'same' | 'likely' | 'possible';

/** Surest first. */
const SIGNS: [Likeness, (pair: AnyPair) => boolean][] = [
  ['same', (pair) => pair.csApart === 0 && isAtMeet(pair)],
  ['same', (pair) => Boolean(pair.own.dq) && pair.official.dq && isAtMeet(pair)],
  ['same', (pair) => isCopiedToTenth(pair) && isDaysLastSwim(pair)],
  // The right time under a wrong date.
  ['likely', (pair) => pair.csApart === 0 && stands(pair.official)],
  ['likely', (pair) => isDaysLastSwim(pair) && (pair.official.dq || pair.csApart <= STOPWATCH_CS)],
  ['possible', (pair) => isAtMeet(pair) && (pair.official.dq || pair.csApart <= STOPWATCH_CS)],
  ['possible', isDaysLastSwim],
  ['possible', (pair) => isCopiedToTenth(pair) && pair.daysApart <= 31],
];

const raceOf = ({ event, course }: OwnSwim) => event + course;

/** Each own and official swim that could be one, surest and then closest first. */
function likelyPairs<Own extends OwnSwim, Official extends OfficialSwim>(
  ownSwims: readonly Own[],
  officialSwims: readonly Official[],
) {
  const byRace = new Map<string, [Official, number][]>(ownSwims.map((own) => [raceOf(own), []]));
  for (const swim of officialSwims) byRace.get(raceOf(swim))?.push([swim, Date.parse(swim.date)]);

  const pairs = ownSwims.flatMap((own) => {
    const ownDay = Date.parse(own.date);
    return (byRace.get(raceOf(own)) ?? []).flatMap(([official, day]) => {
      if (own.round && official.round && own.round !== official.round) return [];
      const csApart = own.timeCs && official.timeCs ? Math.abs(own.timeCs - official.timeCs) : Infinity;
      const lastDay = official.lastDate ? Date.parse(official.lastDate) : day;
      const pair = {
        own,
        official,
        csApart,
        daysApart: Math.max(day - ownDay, ownDay - lastDay, 0) / DAY_MS,
      };
      const sign = SIGNS.findIndex(([, shows]) => shows(pair));
      const likeness = SIGNS[sign]?.[0];
      if (!likeness || (likeness !== 'same' && own.separateFrom?.includes(swimMark(official)))) return [];
      return { ...pair, sign, likeness };
    });
  });
  return pairs.sort((a, b) => a.sign - b.sign || a.csApart - b.csApart || a.daysApart - b.daysApart);
}

export interface SwimMatch<Own, Official> {
  own: Own;
  official: Official;
  likeness: Likeness;
}

/**
 * Sets one swimmer's own swims against the official ones, one to one. `counted` are the own swims that count
 * beside them, and a match that is not `same` is a question for the family. Nothing is deleted, so an own swim
 * returns if its official one is withdrawn.
 */
export function matchOwnSwims<Own extends OwnSwim, Official extends OfficialSwim>(
  ownSwims: readonly Own[],
  officialSwims: readonly Official[],
): { counted: Own[]; matches: SwimMatch<Own, Official>[] } {
  const matchOf = new Map<Own, SwimMatch<Own, Official>>();
  const taken = new Set<Official>();
  for (const { own, official, likeness } of likelyPairs(ownSwims, officialSwims)) {
    if (matchOf.has(own) || taken.has(official)) continue;
    matchOf.set(own, { own, official, likeness });
    taken.add(official);
  }
  return {
    counted: ownSwims.filter((own) => (matchOf.get(own)?.likeness ?? 'possible') === 'possible'),
    matches: [...matchOf.values()],
  };
}
