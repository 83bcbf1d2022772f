import { assumedAge } from '../age.ts';
import { compareEvents, isRelay, pairedEvent } from '../event.ts';
import { fastestFirst, type Competitor, type CutSwim } from './competitor.ts';
import { bandApplies, cutsByEvent, type Cut } from './cuts.ts';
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
  const age = assumedAge(birth, today);
  if (bandApplies(set, age)) return 'own';
  if (age === null) return 'age-unknown';
  return age < (set.ageMin ?? 0) ? 'ahead' : 'behind';
}

/** The fastest level met and the slowest one still to meet. A time that bars the event meets none. */
export function reachedAndNext<S extends CutSwim>(judged: readonly JudgedCut<S>[]) {
  return {
    reached: judged.filter(isTimeMet).at(-1) ?? null,
    next: judged.find((each) => !isTimeMet(each)) ?? null,
  };
}

/** A swimmer against several sets: a row for each individual event, named as in the first set's course. */
export function checkSets<S extends CutSwim>(
  swims: readonly S[],
  columns: readonly { set: StandardSet; window: QualifyingWindow }[],
) {
  const ownCourse = columns[0]?.set.course ?? 'SCY';
  const tables = columns.map((column) => ({ ...column, cuts: cutsByEvent([column.set]) }));
  const listed = tables.flatMap(({ cuts }) => [...cuts.keys()].map((event) => pairedEvent(event, ownCourse)));
  const events = [...new Set(listed)].filter((event) => !isRelay(event)).sort(compareEvents);
  return events.map((event) => ({
    event,
    cells: tables.map(({ set, window, cuts }) =>
      reachedAndNext(judgeCuts(swims, cuts.get(pairedEvent(event, set.course)) ?? [], window)),
    ),
  }));
}
