import { DAY_MS } from '../calendar.ts';
import { groupsOf } from '../groups.ts';
import { slugOf } from '../names.ts';
import type { Round, Split, SwimResult } from '../swim.ts';

/** A swim as some results give it. With neither a time nor a DQ, it says that an earlier file's swim was withdrawn. */
export interface Result extends SwimResult {
  meetName: string;
  meetStartDate: string;
  round: Round | null;
  leadOff: boolean;
  place: number | null;
  splits: Split[] | null;
  /** The meet's last day, where the results do not give the day of the swim. */
  lastDate?: string | null;
}

export const isWithdrawal = ({ timeCs, dq }: SwimResult): boolean => timeCs === null && !dq;

/** Reports cut a meet's name short. */
export function isSameMeet(a: Pick<Result, 'meetName' | 'meetStartDate'>, b: typeof a): boolean {
  if (a.meetStartDate !== b.meetStartDate) return false;
  const [ours, theirs] = [slugOf(a.meetName), slugOf(b.meetName)];
  return ours.startsWith(theirs) || theirs.startsWith(ours);
}

/** One source dates a swim by its meet's first day and another by its own. */
const MEET_DAYS = 7;

export const hasSameOutcome = (a: SwimResult, b: SwimResult): boolean =>
  a.dq === b.dq && (a.dq || a.timeCs === b.timeCs);

const isRepeat = (a: Result, b: Result) =>
  hasSameOutcome(a, b) &&
  (a.timeCs && !a.dq
    ? Math.abs(Date.parse(a.date) - Date.parse(b.date)) <= MEET_DAYS * DAY_MS
    : a.date === b.date || isSameMeet(a, b));

const isSameRound = (a: Result, b: Result) => a.round === b.round && a.leadOff === b.leadOff;

/** Why two results of one race are one swim, surest first. The last is a correction. */
const SIGNS: ((a: Result, b: Result) => boolean)[] = [
  (a, b) => isRepeat(a, b) && isSameRound(a, b),
  (a, b) => isRepeat(a, b) && (!a.round || !b.round || a.round === b.round),
  (a, b) => isSameRound(a, b) && isSameMeet(a, b),
];

const raceOf = ({ event, course }: SwimResult) => event + course;

/** For each of one swimmer's results, the same swim among `others`, one to one. */
export function pairResults<A extends Result, B extends Result>(
  results: readonly A[],
  others: readonly B[],
): Map<A, B> {
  const free = new Map(groupsOf(others, raceOf).map((race): [string, B[]] => [raceOf(race[0]), race]));
  const pairs = new Map<A, B>();
  for (const shows of SIGNS) {
    for (const result of results) {
      const race = pairs.has(result) ? undefined : free.get(raceOf(result));
      const at = race?.findIndex((other) => shows(result, other)) ?? -1;
      if (race && at >= 0) pairs.set(result, race.splice(at, 1)[0] as B);
    }
  }
  return pairs;
}

const detailOf = ({ round, place, splits, lastDate }: Result) =>
  [round, place, splits?.length, !lastDate].filter(Boolean).length;

/** Whether a later account of a swim corrects the earlier one or says more. A times report adds nothing to an HY3. */
export function improvesOn(later: Result, earlier: Result): boolean {
  if (!hasSameOutcome(later, earlier)) return true;
  const gain = detailOf(later) - detailOf(earlier);
  return gain > 0 || (gain === 0 && later.place !== null && later.place !== earlier.place);
}

/**
 * Which of the swims that one swimmer kept from files count. `kept` is in the order kept. A later file corrects an
 * earlier one, and the official swim outranks both. Nothing is deleted, so undoing a file restores what it covered.
 */
export function countedKeptSwims<Kept extends Result & { fileId: string }>(
  kept: readonly Kept[],
  official: readonly Result[],
): Kept[] {
  const current = groupsOf(kept, raceOf).flatMap((race) =>
    groupsOf(race, ({ fileId }) => fileId).reduce<Kept[]>((earlier, file) => {
      const pairs = pairResults(file, earlier);
      const covered = new Set(pairs.values());
      const better = file.map((swim) => {
        const before = pairs.get(swim);
        return before && !improvesOn(swim, before) ? before : swim;
      });
      return [...earlier.filter((swim) => !covered.has(swim)), ...better];
    }, []),
  );
  const standing = current.filter((swim) => !isWithdrawal(swim));
  const inOfficial = pairResults(standing, official);
  return standing.filter((swim) => !inOfficial.has(swim));
}
