import { ageRangeOn } from '../age.ts';
import { fastestFirst, type Competitor, type CutSwim } from './competitor.ts';
import { bandApplies, type Cut } from './cuts.ts';
import { judgeCut, type QualifyingWindow, type Verdict } from './judge.ts';
import type { StandardSet } from './publication.ts';

export interface JudgedCut<S extends CutSwim = CutSwim> extends Verdict<S> {
  cut: Cut;
}

export const isTimeMet = ({ state }: Pick<Verdict<CutSwim>, 'state'>): boolean =>
  state === 'achieved' || state === 'window-unknown';

/** A swimmer against each level of one event in a table. */
export const judgeCuts = <S extends CutSwim>(
  swims: readonly S[],
  cuts: readonly Cut[],
  window: QualifyingWindow,
): JudgedCut<S>[] =>
  cuts.map((cut) => ({
    cut,
    ...judgeCut(fastestFirst(swims, cut.event, cut.course), cut, window),
  }));

/** Whether a table is the swimmer's own today, one that they will grow into, or one left behind. */
export function fitOf(
  set: Pick<StandardSet, 'sex' | 'ageMin' | 'ageMax'>,
  { sex, birth }: Pick<Competitor, 'sex' | 'birth'>,
  today: string,
): 'own' | 'ahead' | 'behind' | 'other-sex' | 'age-unknown' {
  if (set.sex !== sex) return 'other-sex';
  const age = birth && ageRangeOn(birth, today).min;
  if (bandApplies(set, age)) return 'own';
  if (age === null) return 'age-unknown';
  return age < (set.ageMin ?? 0) ? 'ahead' : 'behind';
}
