import { ageOn, type AgeRange } from '../age.ts';
import { compareEvents, COURSES, isRelay, pairedEvent } from '../event.ts';
import { fastestFirst, type Competitor, type CutSwim } from '../standards/competitor.ts';
import { cutsFor, tableFor, type Cut } from '../standards/cuts.ts';
import { judgeCut, meetsCut, type CutState, type Verdict } from '../standards/judge.ts';
import { isBonusLevel } from '../standards/levels.ts';
import type { TargetMeet } from './meet.ts';

/** In order of precedence: the first that any accepted course gives is the event's status. */
const STATUSES = [
  'too-fast',
  'qualified',
  'window-unknown',
  'bonus',
  'too-old',
  'too-late',
  'not-yet',
  'no-time',
] as const;
export type QualificationStatus = (typeof STATUSES)[number] | 'cannot-tell';

const STATUS_OF: Record<CutState, (typeof STATUSES)[number]> = {
  achieved: 'qualified',
  'window-unknown': 'window-unknown',
  'too-fast': 'too-fast',
  'too-old': 'too-old',
  'too-late': 'too-late',
  short: 'not-yet',
  'no-time': 'no-time',
};

export interface Qualification<S extends CutSwim = CutSwim> extends Omit<Verdict<S>, 'state'> {
  /** As the meet's own course names it. */
  event: string;
  status: QualificationStatus;
  /** The qualifying cut, in the course of `swim`; `gapCs` is measured to it. */
  cut: Cut;
  /** Set when the status is `bonus`. */
  bonusCut: Cut | null;
  /** On the meet's first day. Where it is a range, `cut` is the younger age's. */
  age: AgeRange | null;
  /** What would settle which cut applies. Always set for `cannot-tell`. */
  needs: 'birthday' | 'first-day' | null;
}

type Finding<S extends CutSwim> = Omit<Qualification<S>, 'event' | 'age' | 'needs'> & { rank: number };

const isBonus = ({ publication, level }: TargetMeet, cut: Cut) =>
  cut.level !== level && isBonusLevel(publication, cut.level);

/** The qualifying time is met by a swim that counts, as far as anyone knows. */
export const isMet = ({ status }: Pick<Qualification, 'status'>): boolean =>
  status === 'qualified' || status === 'window-unknown';

const distanceFrom = ({ gapCs, cut }: Finding<CutSwim>) => (gapCs === null ? Infinity : gapCs / cut.timeCs);

function findAtAge<S extends CutSwim>(
  meet: TargetMeet,
  swimmer: Competitor<S>,
  event: string,
  age: number | null,
) {
  let found: Finding<S> | null = null;
  const others = COURSES.filter((course) => !meet.courses.includes(course));
  for (const course of [...meet.courses, ...others]) {
    const raced = pairedEvent(event, course);
    const cuts = cutsFor(meet.publication, { sex: swimmer.sex, course, age }, raced);
    const cut = cuts.find((each) => (meet.level ? each.level === meet.level : !isBonus(meet, each)));
    if (!cut) continue;
    const swims = fastestFirst(swimmer.swims, raced, course);
    const { state, swim, counting, gapCs } = judgeCut(swims, cut, meet.window);
    // A time in a course that the meet does not accept cannot qualify, but can still bar.
    if (state !== 'too-fast' && others.includes(course)) continue;

    const bonusCut =
      counting && !meetsCut(counting.timeCs, cut.timeCs)
        ? (cuts.find((each) => isBonus(meet, each) && meetsCut(counting.timeCs, each.timeCs)) ?? null)
        : null;
    const status = bonusCut ? 'bonus' : STATUS_OF[state];
    const rank = STATUSES.indexOf(status);
    const finding = { status, rank, cut, bonusCut, swim: bonusCut ? counting : swim, counting, gapCs };
    // Of two qualifying times the preferred course's stands; of two misses, the nearer.
    if (
      !found ||
      rank < found.rank ||
      (rank === found.rank && !isMet(finding) && distanceFrom(finding) < distanceFrom(found))
    ) {
      found = finding;
    }
  }
  return found;
}

export const ageAtMeet = (
  { startsBetween }: TargetMeet,
  { birth }: Pick<Competitor, 'birth'>,
): AgeRange | null =>
  birth && { min: ageOn(birth.latest, startsBetween.from), max: ageOn(birth.earliest, startsBetween.to) };

function agesToTry({ publication }: TargetMeet, age: AgeRange | null): number[] {
  if (age) return Array.from({ length: age.max - age.min + 1 }, (_, index) => age.min + index);
  const edges = publication.sets.flatMap(({ ageMin, ageMax }) => [
    ageMin ?? 0,
    ageMax === null ? 0 : ageMax + 1,
  ]);
  return [...new Set(edges)].sort((a, b) => a - b);
}

/** Where a swimmer stands in one event. Null when the meet has no cut in it for them. */
export function qualify<S extends CutSwim>(
  meet: TargetMeet,
  swimmer: Competitor<S>,
  event: string,
): Qualification<S> | null {
  const age = ageAtMeet(meet, swimmer);
  const findings = agesToTry(meet, age).map((each) => findAtAge(meet, swimmer, event, each));
  const found = findings.find(Boolean);
  if (!found) return null;
  const { cut, bonusCut, swim, counting, gapCs } = found;
  const cutDiffers = findings.some((other) => other?.cut.timeCs !== cut.timeCs);
  // An age with no cut cannot change a "not yet".
  const statusDiffers =
    swim !== null && findings.some((other) => (other?.status ?? 'not-yet') !== found.status);
  const missing = age && meet.firstDay === null ? 'first-day' : 'birthday';
  const status = statusDiffers ? 'cannot-tell' : found.status;
  return {
    event,
    status,
    cut,
    bonusCut,
    swim,
    counting,
    gapCs,
    age,
    needs: cutDiffers || statusDiffers ? missing : null,
  };
}

/** The individual events in which a meet has a cut for a swimmer, as its own course names them. */
export function meetEvents(meet: TargetMeet, swimmer: Pick<Competitor, 'sex' | 'birth'>): string[] {
  const [ownCourse = 'SCY'] = meet.courses;
  const events = new Set<string>();
  for (const age of agesToTry(meet, ageAtMeet(meet, swimmer))) {
    for (const course of meet.courses) {
      for (const event of tableFor(meet.publication, { sex: swimmer.sex, course, age }).keys())
        events.add(event);
    }
  }
  const individual = [...events].filter((event) => !isRelay(event));
  return [...new Set(individual.map((event) => pairedEvent(event, ownCourse)))].sort(compareEvents);
}

/** Where a swimmer stands in every event of a meet, in programme order. */
export const qualifications = <S extends CutSwim>(
  meet: TargetMeet,
  swimmer: Competitor<S>,
): Qualification<S>[] => meetEvents(meet, swimmer).flatMap((event) => qualify(meet, swimmer, event) ?? []);
