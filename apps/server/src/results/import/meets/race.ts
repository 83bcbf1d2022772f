import { daysBetween } from '@swimtrack/core/calendar';
import type { Sex } from '@swimtrack/core/sex';
import type { EntrantSwim, EntrantTeam, Format } from '@swimtrack/formats/batch';
import { pairUp } from './pair.ts';

/** A swim as far as it takes to compare two accounts of a meet, whether from a file or from the feed. */
export interface RaceSwim {
  swim: Omit<EntrantSwim, 'place' | 'splits'>;
  swimmerId: string;
  sex: Sex;
  /** On the day on which the file takes ages. */
  age: number | null;
  teamId: string | null;
  /** The club as a file wrote it. */
  team: EntrantTeam | null;
  /** The fullest format that has given the swim. */
  format: Format;
}

/** SDIF has no round for a time trial, no time for a DQ, and dates a final on the day of its prelim. */
export const isFuller = (a: RaceSwim, b: RaceSwim) => b.format === 'sdif' && a.format !== 'sdif';

/** A swimmer's event, in which they can have several swims. */
export const swimmerEventOf = ({ swimmerId, swim }: RaceSwim) => `${swimmerId} ${swim.event} ${swim.course}`;

interface Result {
  timeCs: number | null;
  dq: boolean | number;
}

/** Only some formats keep the time of a DQ. */
export const isSameResult = (a: Result, b: Result) =>
  !a.dq === !b.dq && (a.timeCs === b.timeCs || a.timeCs === null || b.timeCs === null);

type Test = (a: RaceSwim, b: RaceSwim) => boolean;

const sameResult: Test = (a, b) => isSameResult(a.swim, b.swim);
const areNumbered: Test = (a, b) => !!a.swim.eventNumber && !!b.swim.eventNumber;
const numbersAgree: Test = (a, b) => !areNumbered(a, b) || a.swim.eventNumber === b.swim.eventNumber;
export const roundsAgree: Test = ({ swim: a }, { swim: b }) => a.round === b.round || !a.round || !b.round;

const sameRace: Test = (a, b) =>
  a.swim.round === b.swim.round && a.swim.date === b.swim.date && numbersAgree(a, b);

/** Two formats can give one race another day, or call it a final and a time trial. A prelim is never either. */
const mayBeSameRace: Test = (a, b) =>
  a.format !== b.format &&
  numbersAgree(a, b) &&
  (roundsAgree(a, b) || (a.swim.round !== 'prelim' && b.swim.round !== 'prelim'));

const daysAgree: Test = (a, b) =>
  Math.abs(daysBetween(a.swim.date, b.swim.date)) <= (a.format === 'sdif' || b.format === 'sdif' ? 1 : 0);

/** Surest first. Where the results differ, it takes more to show that two formats mean one race. */
const SAME_SWIM: Test[] = [
  (a, b) => sameResult(a, b) && sameRace(a, b),
  (a, b) => sameResult(a, b) && mayBeSameRace(a, b),
  sameRace,
  (a, b) => mayBeSameRace(a, b) && (areNumbered(a, b) || (roundsAgree(a, b) && daysAgree(a, b))),
];

/** Gives each later swim the earlier account of it, if there is one: the same swimmer in the same race. */
export const pairSwims = <A extends RaceSwim, B extends RaceSwim>(later: A[], earlier: B[]): Map<A, B> =>
  pairUp<A, B>(later, earlier, (swim) => `${swimmerEventOf(swim)} ${swim.swim.leadOff}`, SAME_SWIM);

/** A race, but for its age group. */
export const raceKeyOf = ({ sex, swim }: RaceSwim) =>
  `${swim.event} ${swim.course} ${sex} ${swim.round} ${swim.date} ${swim.leadOff}`;

/** 9-10, 11-12 and so on. */
const ageGroupOf = ({ age }: RaceSwim) => age && Math.ceil(age / 2);

/**
 * Tells whether a file holds the race of some other swim. A race is an event, sex, age group, round and day.
 * An event's number stands for its age group, unless the file has nobody of the swimmer's age in any race.
 */
export function racesOf(swims: RaceSwim[]): (other: RaceSwim) => boolean {
  const byRace = Map.groupBy(swims, raceKeyOf);
  const ageGroups = new Set(swims.map(ageGroupOf));
  return (other) =>
    ageGroups.has(ageGroupOf(other)) &&
    (byRace.get(raceKeyOf(other)) ?? []).some((own) =>
      areNumbered(own, other) ? numbersAgree(own, other) : ageGroupOf(own) === ageGroupOf(other),
    );
}
