import { ageOn, type AgeRange } from '../age.ts';
import { compareEvents, type Course } from '../event.ts';
import type { Competitor, CutSwim } from '../standards/competitor.ts';
import { bandApplies, type Cut } from '../standards/cuts.ts';
import { isBonusLevel } from '../standards/levels.ts';
import { surelyCounts } from '../standards/window.ts';
import { FINDING_STATUSES, findingFor, type Finding, type FindingStatus } from './finding.ts';
import { entryCuts, eventAtMeet, type EntryCut } from './meet-cuts.ts';
import type { TargetMeet } from './meet.ts';

export const VERDICT_STATUSES = [...FINDING_STATUSES, 'cannot-tell'] as const;
export type VerdictStatus = (typeof VERDICT_STATUSES)[number];

export const DOUBTS = [
  'other-age',
  'other-course',
  'age-unknown',
  'window-unknown',
  'unofficial',
  'from-file',
  'altitude',
  'past-edition',
  'unconfirmed',
] as const;
export type Doubt = (typeof DOUBTS)[number];

/** Whether a swimmer has a cut, by which swim and with what gap. Whatever shows it shows its doubts too. */
export interface Verdict<S extends CutSwim = CutSwim> extends Omit<Finding<S>, 'status'> {
  meet: TargetMeet;
  /** As the meet's own course names it. */
  event: string;
  status: VerdictStatus;
  /** At the meet. Where it is a range, `cut` is the younger age's. */
  age: AgeRange | null;
  /** What would settle which cut applies. Always set for `cannot-tell`. */
  needs: 'birthday' | 'first-day' | null;
  doubts: Doubt[];
}

/** The qualifying time is met by a swim that counts, as far as anyone knows. */
export const isMet = ({ status }: Pick<Verdict, 'status'>): boolean =>
  status === 'qualified' || status === 'window-unknown';

/** The doubts of several verdicts, for a line that sums them up. */
export const doubtsOfAll = (verdicts: readonly Pick<Verdict, 'doubts'>[]): Doubt[] =>
  DOUBTS.filter((doubt) => verdicts.some(({ doubts }) => doubts.includes(doubt)));

/** The doubts that every one of some verdicts has, for a heading to state once. */
export const sharedDoubts = (verdicts: readonly Verdict[]): Doubt[] =>
  doubtsOfAll(verdicts).filter((doubt) => verdicts.every(({ doubts }) => doubts.includes(doubt)));

export const ageAtMeet = ({ ageDays }: TargetMeet, { birth }: Pick<Competitor, 'birth'>): AgeRange | null =>
  birth && { min: ageOn(birth.latest, ageDays.from), max: ageOn(birth.earliest, ageDays.to) };

function agesToTry({ publication }: TargetMeet, age: AgeRange | null): number[] {
  if (age) return Array.from({ length: age.max - age.min + 1 }, (_, index) => age.min + index);
  const edges = publication.sets.flatMap(({ ageMin, ageMax }) => [
    ageMin ?? 0,
    ageMax === null ? 0 : ageMax + 1,
  ]);
  return [...new Set(edges)].sort((a, b) => a - b);
}

/** None for an official swim. */
export const sourceDoubts = (swim: Pick<CutSwim, 'unofficial' | 'file'> | null | undefined): Doubt[] =>
  swim?.unofficial ? [swim.file ? 'from-file' : 'unofficial'] : [];

/** The doubts of a meet's cuts themselves, which every verdict at that meet carries. */
export const doubtsOfCuts = ({ isPastEdition, publication }: TargetMeet): Doubt[] => [
  ...(isPastEdition ? (['past-edition'] as const) : []),
  ...(publication.confirmed ? [] : (['unconfirmed'] as const)),
];

const MISSES: readonly FindingStatus[] = ['too-old', 'too-late', 'not-yet', 'no-time'];

function doubtsOf(meet: TargetMeet, { status, swim, timeCs, cut }: Finding<CutSwim>, ageDoubt: Doubt | null) {
  const doubts: Doubt[] = ageDoubt ? [ageDoubt] : [];
  if (status !== 'too-fast' && !meet.courses.includes(cut.course)) doubts.push('other-course');
  // A miss is a miss whatever the window turns out to be.
  if (swim && !MISSES.includes(status) && !surelyCounts(swim.date, meet.window))
    doubts.push('window-unknown');
  doubts.push(...sourceDoubts(swim));
  if (swim && swim.timeCs !== timeCs) doubts.push('altitude');
  doubts.push(...doubtsOfCuts(meet));
  return doubts;
}

/** Having no cut at an age comes to the same as missing it. */
const outcomeOf = (finding: Finding<CutSwim> | null) =>
  !finding || MISSES.includes(finding.status) ? 'miss' : finding.status;

/** `cutsByAge` has the event's cuts at each age that the swimmer could be, youngest first. */
function judge<S extends CutSwim>(
  meet: TargetMeet,
  swims: readonly S[],
  age: AgeRange | null,
  cutsByAge: readonly (readonly EntryCut[] | undefined)[],
): Verdict<S> | null {
  const findings = cutsByAge.map((cuts) => (cuts ? findingFor(meet, swims, cuts) : null));
  const found = findings.find(Boolean);
  if (!found) return null;
  const isUndecided = findings.some((other) => outcomeOf(other) !== outcomeOf(found));
  const dependsOnAge = isUndecided || findings.some((other) => other?.cut.timeCs !== found.cut.timeCs);
  const missing = age && meet.ageDays.from !== meet.ageDays.to ? 'first-day' : 'birthday';
  // Named one by one: a squad makes thousands of these, and a spread is several times slower.
  const { cut, swim, timeCs, gapCs, bonusCut, outside } = found;
  return {
    cut,
    swim,
    timeCs,
    gapCs,
    bonusCut,
    outside,
    meet,
    event: eventAtMeet(meet, cut.event),
    status: isUndecided ? 'cannot-tell' : found.status,
    age,
    needs: dependsOnAge ? missing : null,
    doubts: doubtsOf(meet, found, dependsOnAge ? 'age-unknown' : null),
  };
}

/**
 * Where a swimmer stands in one event. Null when the meet has no cut in it for them. `only` asks about one
 * course or one level of the meet.
 */
export function verdictOf<S extends CutSwim>(
  meet: TargetMeet,
  swimmer: Competitor<S>,
  event: string,
  only?: { course?: Course; level?: string },
): Verdict<S> | null {
  const courses = only?.course ? [only.course] : meet.courses;
  const asked = only ? { ...meet, courses, level: only.level ?? meet.level } : meet;
  const age = ageAtMeet(meet, swimmer);
  const cutsAt = (years: number) => entryCuts(asked, swimmer.sex, years).get(eventAtMeet(asked, event));
  return judge(meet, swimmer.swims, age, agesToTry(meet, age).map(cutsAt));
}

/** Where a swimmer stands in every event of a meet, in programme order. */
export function verdictsOf<S extends CutSwim>(meet: TargetMeet, swimmer: Competitor<S>): Verdict<S>[] {
  const age = ageAtMeet(meet, swimmer);
  const tables = agesToTry(meet, age).map((years) => entryCuts(meet, swimmer.sex, years));
  const events = [...new Set(tables.flatMap((table) => [...table.keys()]))];
  if (events.length !== tables[0]?.size) events.sort(compareEvents);
  return events.flatMap((event) => {
    const cutsByAge = tables.map((table) => table.get(event));
    return judge(meet, swimmer.swims, age, cutsByAge) ?? [];
  });
}

/** A cut by itself, marked where it is not, or may not be, the one for the swimmer's age. */
function verdictOnCutAlone<S extends CutSwim>(
  meet: TargetMeet,
  swimmer: Competitor<S>,
  cut: Cut,
): Verdict<S> {
  const age = ageAtMeet(meet, swimmer);
  const fits = age ? [bandApplies(cut, age.min), bandApplies(cut, age.max)] : [bandApplies(cut, null), true];
  // At a meet, a cut whose ages fit has been replaced by a narrower band's, or it would not be judged alone.
  const isOthers = !fits.includes(true) || (meet.isMeet && !fits.includes(false));
  const ageDoubt = isOthers ? 'other-age' : fits.includes(false) ? 'age-unknown' : null;
  const found = findingFor(meet, swimmer.swims, [{ cut, bonusCuts: [], isAccepted: true }]);
  return {
    ...found,
    meet,
    event: eventAtMeet(meet, cut.event),
    age,
    needs: ageDoubt === 'age-unknown' ? 'birthday' : null,
    doubts: doubtsOf(meet, found, ageDoubt),
  };
}

/** The verdict on one cell of a table: the meet's own, wherever that cut is the swimmer's. */
export function verdictOnCut<S extends CutSwim>(
  meet: TargetMeet,
  swimmer: Competitor<S>,
  cut: Cut,
): Verdict<S> {
  const own = meet.isMeet ? verdictOf(meet, swimmer, cut.event, cut) : null;
  const isOwn =
    own &&
    (own.cut.setId === cut.setId || (own.status === 'too-fast' && bandApplies(cut, own.age?.min ?? null)));
  const verdict = isOwn ? own : verdictOnCutAlone(meet, swimmer, cut);
  const isBonus = cut.level !== meet.level && isBonusLevel(meet.publication, cut.level);
  return isBonus && isMet(verdict) ? { ...verdict, status: 'bonus', bonusCut: cut } : verdict;
}
