import { fastestFirst, type CutSwim } from '../standards/competitor.ts';
import { meetsCut, type Cut } from '../standards/cuts.ts';
import { isInWindow, surelyCounts } from '../standards/window.ts';
import type { Standing } from '../swim.ts';
import type { EntryCut } from './meet-cuts.ts';
import { timeAtMeet, type TargetMeet } from './meet.ts';

/** In order of precedence: the first that any accepted course gives is the event's. */
export const FINDING_STATUSES = [
  'too-fast',
  'qualified',
  'window-unknown',
  'bonus',
  'too-old',
  'too-late',
  'not-yet',
  'no-time',
] as const;
export type FindingStatus = (typeof FINDING_STATUSES)[number];

/** What a swimmer's swims come to against one event's cuts, at one age. */
export interface Finding<S extends CutSwim> {
  status: FindingStatus;
  /** The qualifying cut, in the course of `swim`. */
  cut: Cut;
  /** The swim that counts, which is the one to show and to enter. Never one from outside the window. */
  swim: Standing<S> | null;
  /** That swim's time, less any allowance for altitude. */
  timeCs: number | null;
  /** Always `timeCs` minus the cut. */
  gapCs: number | null;
  /** Set when the status is `bonus`. */
  bonusCut: Cut | null;
  /** A faster swim from outside the window, with the cut of its own course. */
  outside: { swim: Standing<S>; cut: Cut } | null;
}

function findingInCourse<S extends CutSwim>(
  meet: TargetMeet,
  allSwims: readonly S[],
  { cut, bonusCuts }: EntryCut,
): Finding<S> {
  const { window } = meet;
  const timeOf = (swim: Standing<S>) => timeAtMeet(meet, swim);
  const found = (status: FindingStatus, swim?: Standing<S>, outside?: Standing<S>, bonusCut?: Cut) => ({
    status,
    cut,
    swim: swim ?? null,
    timeCs: swim ? timeOf(swim) : null,
    gapCs: swim ? timeOf(swim) - cut.timeCs : null,
    bonusCut: bonusCut ?? null,
    outside: outside ? { swim: outside, cut } : null,
  });
  const counts = ({ date }: Standing<S>) => isInWindow(date, window);

  const asSwum = fastestFirst(allSwims, cut.event, cut.course);
  const fastest = asSwum.find(counts);
  if (fastest && meetsCut(fastest.timeCs, cut.ceilingCs ?? 0)) return found('too-fast', fastest);

  const swims = asSwum.some((swim) => swim.altitudeFeet)
    ? [...asSwum].sort((a, b) => timeOf(a) - timeOf(b))
    : asSwum;
  const meeting = swims.filter((swim) => meetsCut(timeOf(swim), cut.timeCs));
  const inside = meeting.filter(counts);
  const sure = inside.filter(({ date }) => surelyCounts(date, window));
  // An official swim can prove an entry, so it is shown ahead of a faster typed one.
  const proofs = sure.length > 0 ? sure : inside;
  const proof = proofs.find((swim) => !swim.unofficial) ?? proofs[0];
  if (proof) return found(sure.length > 0 ? 'qualified' : 'window-unknown', proof);

  const best = swims.find(counts);
  const bonusCut = best && bonusCuts.find((each) => meetsCut(timeOf(best), each.timeCs));
  if (bonusCut) return found('bonus', best, undefined, bonusCut);
  const old = meeting.find(({ date }) => date < (window.from ?? ''));
  if (meeting[0]) return found(old ? 'too-old' : 'too-late', best, old ?? meeting[0]);
  return found(swims[0] ? 'not-yet' : 'no-time', best, swims[0] === best ? undefined : swims[0]);
}

const rankOf = ({ status }: Finding<CutSwim>) => FINDING_STATUSES.indexOf(status);

/** How far the time that counts is over its cut, as a share of the cut: below zero is under it. */
export const marginOf = ({ gapCs, cut }: Pick<Finding<CutSwim>, 'gapCs' | 'cut'>): number =>
  gapCs === null ? Infinity : gapCs / cut.timeCs;

/** Of two qualifying times an official one stands, and then the preferred course's; of two misses, the nearer. */
function isBetter(finding: Finding<CutSwim>, other: Finding<CutSwim>): boolean {
  if (finding.status !== other.status) return rankOf(finding) < rankOf(other);
  if (marginOf(finding) <= 0) return Boolean(other.swim?.unofficial) && !finding.swim?.unofficial;
  return marginOf(finding) < marginOf(other);
}

/** Judges each course against its own cut. The first of `cuts` is of an accepted course. */
export function findingFor<S extends CutSwim>(
  meet: TargetMeet,
  swims: readonly S[],
  cuts: readonly EntryCut[],
): Finding<S> {
  const findings: Finding<S>[] = [];
  for (const entry of cuts) {
    if (!entry.isAccepted && entry.cut.ceilingCs === null) continue;
    const finding = findingInCourse(meet, swims, entry);
    if (entry.isAccepted || finding.status === 'too-fast') findings.push(finding);
  }
  const best = findings.reduce((a, b) => (isBetter(b, a) ? b : a));
  if (best.status !== 'too-old' && best.status !== 'too-late') return best;
  // A time outside the window names the status, but must not hide a swim that counts in another course.
  const nearest = findings.reduce((a, b) => (marginOf(b) < marginOf(a) ? b : a), best);
  return { ...nearest, status: best.status, outside: best.outside };
}
