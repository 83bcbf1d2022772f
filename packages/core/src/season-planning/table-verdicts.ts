import { assumedAge } from '../age.ts';
import { compareEvents, isRelay, pairedEvent } from '../event.ts';
import type { Competitor, CutSwim } from '../standards/competitor.ts';
import { bandApplies, cutsOfSet } from '../standards/cuts.ts';
import type { StandardSet } from '../standards/publication.ts';
import type { TargetMeet } from './meet.ts';
import { verdictOnCut, type Verdict } from './verdict.ts';

/** One table of a publication, with the rules that `meetOfTable` gives it. */
export interface Table {
  meet: TargetMeet;
  set: StandardSet;
}

/** A swimmer against each level of one event in a table, slowest first. */
export const tableVerdicts = <S extends CutSwim>(
  { meet, set }: Table,
  swimmer: Competitor<S>,
  event: string,
): Verdict<S>[] =>
  (cutsOfSet(meet.publication, set).get(event) ?? []).map((cut) => verdictOnCut(meet, swimmer, cut));

/** The swim that counts is at or under the verdict's own cut, of whatever level, and does not bar the event. */
export const isTimeMet = ({ status, gapCs }: Pick<Verdict, 'status' | 'gapCs'>): boolean =>
  status !== 'too-fast' && gapCs !== null && gapCs <= 0;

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

/** The fastest level met and the slowest one still to meet. */
export const reachedAndNext = <V extends Verdict>(verdicts: readonly V[]) => ({
  reached: verdicts.filter(isTimeMet).at(-1) ?? null,
  next: verdicts.find((each) => !isTimeMet(each)) ?? null,
});

/** A swimmer against several tables: a row for each individual event, named as in the first table's course. */
export function checkTables<S extends CutSwim>(swimmer: Competitor<S>, tables: readonly Table[]) {
  const ownCourse = tables[0]?.set.course ?? 'SCY';
  const listed = tables.flatMap(({ meet, set }) => [...cutsOfSet(meet.publication, set).keys()]);
  const events = new Set(
    listed.filter((event) => !isRelay(event)).map((event) => pairedEvent(event, ownCourse)),
  );
  return [...events].sort(compareEvents).map((event) => ({
    event,
    cells: tables.map((table) =>
      reachedAndNext(tableVerdicts(table, swimmer, pairedEvent(event, table.set.course))),
    ),
  }));
}
