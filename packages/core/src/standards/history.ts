import { ageOn, birthdayAt } from '../age.ts';
import { addDays } from '../calendar.ts';
import type { Race } from '../event.ts';
import { inOrderSwum } from '../progression.ts';
import { stands } from '../swim.ts';
import { ageAtSwim, type Competitor, type CutSwim } from './competitor.ts';
import { cutsFor, meetsCut, type Cut } from './cuts.ts';
import { isLadderEdition, motivationalOn } from './editions.ts';
import { ladderAt, type Ladder } from './ladder.ts';
import type { Publication } from './publication.ts';

/** A swim against the standards in force on its day, at the swimmer's age at that meet. */
function ladderAtSwim(
  publications: readonly Publication[],
  { sex, birth }: Pick<Competitor, 'sex' | 'birth'>,
  swim: CutSwim,
): Ladder | null {
  const publication = motivationalOn(publications, swim.date);
  const age = ageAtSwim(swim, birth);
  return publication && age && stands(swim) ? ladderAt(publication, sex, age, swim) : null;
}

/** The motivational cuts that each swim was the first to reach in its age group, slowest first. */
export function cutsFirstReached<S extends CutSwim>(
  publications: readonly Publication[],
  swimmer: Competitor<S>,
): Map<S, Cut[]> {
  const held = new Set<string>();
  const keyOf = (cut: Cut) => [cut.event, cut.course, cut.ageMin, cut.level].join();
  const firsts = new Map<S, Cut[]>();
  for (const swim of swimmer.swims.filter(stands).sort(inOrderSwum)) {
    const rungs = ladderAtSwim(publications, swimmer, swim)?.rungs ?? [];
    const cuts = rungs.filter((cut) => meetsCut(swim.timeCs, cut.timeCs) && !held.has(keyOf(cut)));
    for (const cut of cuts) held.add(keyOf(cut));
    if (cuts.length > 0) firsts.set(swim, cuts);
  }
  return firsts;
}

export interface CutPeriod {
  from: string;
  /** The first day of the following period, or the end of the span. */
  to: string;
  /** Slowest first; empty while no standards apply. */
  cuts: readonly Cut[];
}

/** An event's motivational cuts over a span of dates, stepping at each age-up and each new edition. */
export function cutPeriods(
  publications: readonly Publication[],
  { sex, birth }: Pick<Competitor, 'sex' | 'birth'>,
  { event, course }: Race,
  span: { from: string; to: string },
): CutPeriod[] {
  if (!birth) return [];
  const changes = publications
    .filter(isLadderEdition)
    .flatMap(({ validFrom, validTo }) => [validFrom ?? span.from, validTo ? addDays(validTo, 1) : span.from]);
  for (let age = ageOn(birth.latest, span.from) + 1; age <= ageOn(birth.latest, span.to); age++) {
    changes.push(birthdayAt(birth.latest, age));
  }

  const periods: CutPeriod[] = [];
  for (const from of [span.from, ...changes.filter((day) => day > span.from && day <= span.to).sort()]) {
    const edition = motivationalOn(publications, from);
    const cuts = edition ? cutsFor(edition, { sex, course, age: ageOn(birth.latest, from) }, event) : [];
    const previous = periods.at(-1);
    if (previous && previous.cuts[0]?.setId === cuts[0]?.setId) continue;
    if (previous) previous.to = from;
    periods.push({ from, to: span.to, cuts });
  }
  return periods;
}
