import { daysBetween } from '../calendar.ts';
import { stands, type Round, type Standing, type SwimResult } from '../swim.ts';

type OfficialSwim = SwimResult & { round: Round | null };
type TypedSwim = Omit<Standing<SwimResult>, 'dq'>;

/** A typed date is often the meet's first or last day rather than the day of the race. */
const MEET_DAYS = 4;
/** A time copied to the tenth. */
const ROUNDING_CS = 9;
/** A time from a stopwatch. */
const STOPWATCH_CS = 50;

const isWithin = (swim: OfficialSwim, typed: TypedSwim, toleranceCs: number) =>
  swim.timeCs !== null && Math.abs(swim.timeCs - typed.timeCs) <= toleranceCs;

const atSameMeet = (swim: OfficialSwim, typed: TypedSwim) =>
  Math.abs(daysBetween(swim.date, typed.date)) <= MEET_DAYS;

/** The signs that an official swim is the one that was typed, surest first. */
const SAME_SWIM: ((swim: OfficialSwim, typed: TypedSwim) => boolean)[] = [
  (swim, typed) => isWithin(swim, typed, 0) && atSameMeet(swim, typed),
  // An old best, typed under the day's date.
  (swim, typed) => isWithin(swim, typed, 0) && stands(swim) && swim.date < typed.date,
  (swim, typed) => isWithin(swim, typed, ROUNDING_CS) && atSameMeet(swim, typed),
  // The morning's results must not take away a final that has not been imported yet.
  (swim, typed) => swim.round !== 'prelim' && swim.date === typed.date,
  (swim, typed) =>
    swim.round !== 'prelim' &&
    (swim.timeCs === null || isWithin(swim, typed, STOPWATCH_CS)) &&
    atSameMeet(swim, typed),
];

/**
 * The typed times whose official swim has not arrived. Each official swim, a DQ included, takes the place
 * of at most one. Nothing is deleted, so a typed time returns if its official swim is withdrawn.
 */
export function stillUnofficial<T extends TypedSwim>(
  typedTimes: readonly T[],
  official: readonly OfficialSwim[],
): T[] {
  const unclaimed = new Map<string, OfficialSwim[]>(typedTimes.map((typed) => [raceOf(typed), []]));
  for (const swim of official) unclaimed.get(raceOf(swim))?.push(swim);

  return SAME_SWIM.reduce(
    (waiting, isSame) =>
      waiting.filter((typed) => {
        const swims = unclaimed.get(raceOf(typed)) ?? [];
        const found = swims.findIndex((swim) => isSame(swim, typed));
        if (found >= 0) swims.splice(found, 1);
        return found < 0;
      }),
    [...typedTimes],
  );
}

const raceOf = ({ event, course }: Pick<SwimResult, 'event' | 'course'>) => event + course;
