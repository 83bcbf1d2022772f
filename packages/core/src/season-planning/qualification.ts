import { ageOn, type AgeRange } from '../age.ts';
import { compareEvents } from '../event.ts';
import { fastestFirst, type Competitor, type CutSwim } from '../standards/competitor.ts';
import type { Cut } from '../standards/cuts.ts';
import { judgeCut, meetsCut, type CutState, type Verdict } from '../standards/judge.ts';
import { entryCuts, eventAtMeet, type EntryCut } from './meet-cuts.ts';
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

/** The qualifying time is met by a swim that counts, as far as anyone knows. */
export const isMet = ({ status }: Pick<Qualification, 'status'>): boolean =>
  status === 'qualified' || status === 'window-unknown';

const distanceFrom = ({ gapCs, cut }: Finding<CutSwim>) => (gapCs === null ? Infinity : gapCs / cut.timeCs);

/** Of two qualifying times the preferred course's stands; of two misses, the nearer. */
const outranks = (finding: Finding<CutSwim>, other: Finding<CutSwim>) =>
  finding.rank === other.rank
    ? !isMet(finding) && distanceFrom(finding) < distanceFrom(other)
    : finding.rank < other.rank;

function bestFinding<S extends CutSwim>(
  { window }: TargetMeet,
  swims: readonly S[],
  entries: readonly EntryCut[] = [],
) {
  let found: Finding<S> | null = null;
  for (const { cut, bonusCuts, isAccepted } of entries) {
    const { state, swim, counting, gapCs } = judgeCut(
      fastestFirst(swims, cut.event, cut.course),
      cut,
      window,
    );
    if (!isAccepted && state !== 'too-fast') continue;
    const missed = counting && !meetsCut(counting.timeCs, cut.timeCs) ? counting : null;
    const bonusCut = (missed && bonusCuts.find((each) => meetsCut(missed.timeCs, each.timeCs))) ?? null;
    const status = bonusCut ? 'bonus' : STATUS_OF[state];
    const rank = STATUSES.indexOf(status);
    const finding = { status, rank, cut, bonusCut, swim: bonusCut ? missed : swim, counting, gapCs };
    if (!found || outranks(finding, found)) found = finding;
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

/** The meet's cuts at each age that the swimmer could be. */
function prospectsOf(meet: TargetMeet, swimmer: Pick<Competitor, 'sex' | 'birth'>) {
  const age = ageAtMeet(meet, swimmer);
  return { age, tables: agesToTry(meet, age).map((each) => entryCuts(meet, swimmer.sex, each)) };
}

type Prospects = ReturnType<typeof prospectsOf>;

function eventsIn({ tables }: Prospects): string[] {
  const events = [...new Set(tables.flatMap((table) => [...table.keys()]))];
  return events.length === tables[0]?.size ? events : events.sort(compareEvents);
}

function judgeEvent<S extends CutSwim>(
  meet: TargetMeet,
  swims: readonly S[],
  event: string,
  { age, tables }: Prospects,
): Qualification<S> | null {
  const findings = tables.map((table) => bestFinding(meet, swims, table.get(event)));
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

/** Where a swimmer stands in one event. Null when the meet has no cut in it for them. */
export const qualify = <S extends CutSwim>(
  meet: TargetMeet,
  swimmer: Competitor<S>,
  event: string,
): Qualification<S> | null =>
  judgeEvent(meet, swimmer.swims, eventAtMeet(meet, event), prospectsOf(meet, swimmer));

/** Where a swimmer stands in every event of a meet, in programme order. */
export function qualifications<S extends CutSwim>(
  meet: TargetMeet,
  swimmer: Competitor<S>,
): Qualification<S>[] {
  const prospects = prospectsOf(meet, swimmer);
  return eventsIn(prospects).flatMap((event) => judgeEvent(meet, swimmer.swims, event, prospects) ?? []);
}
