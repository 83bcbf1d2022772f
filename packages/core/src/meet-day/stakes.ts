import { assumedAge } from '../age.ts';
import type { Race } from '../event.ts';
import type { CutSources } from '../news/held-cuts.ts';
import { levelsMeet, meetCutName } from '../season-planning/meet.ts';
import { nearness } from '../season-planning/reach.ts';
import { reachedAndNext } from '../season-planning/table-verdicts.ts';
import { isMet, verdictOf, verdictOnCut, type Doubt, type Verdict } from '../season-planning/verdict.ts';
import { fastestFirst, type Competitor } from '../standards/competitor.ts';
import { cutsFor } from '../standards/cuts.ts';
import { motivationalOn } from '../standards/editions.ts';
import { isInWindow } from '../standards/window.ts';

/** A time that would earn something new. */
export interface Stake {
  kind: 'level' | 'meet' | 'goal';
  /** "AA", "State" or "the goal". */
  name: string;
  timeCs: number;
  /** From the swim that counts. Null where there is none yet. */
  gapCs: number | null;
  doubts: Doubt[];
}

interface OpenGoal extends Race {
  targetCs: number;
  currentCs: number;
}

/** A race on a day. Ages are taken on its meet's first day. */
type Start = Race & { date: string; firstDay: string };

const stakeOf = (kind: Stake['kind'], { meet, cut, gapCs, doubts }: Verdict): Stake => ({
  kind,
  name: meetCutName(meet, cut.level),
  timeCs: cut.timeCs,
  gapCs,
  doubts,
});

function nextLevel({ event, course, firstDay }: Start, swimmer: Competitor, { ladder }: CutSources): Stake[] {
  const edition = motivationalOn(ladder, firstDay);
  if (!edition) return [];
  const meet = levelsMeet(edition, firstDay);
  const cuts = cutsFor(
    edition,
    { sex: swimmer.sex, course, age: assumedAge(swimmer.birth, firstDay) },
    event,
  );
  const { next } = reachedAndNext(cuts.map((cut) => verdictOnCut(meet, swimmer, cut)));
  return next ? [stakeOf('level', next)] : [];
}

/** What a race could still earn: the next level, the nearby cuts of meets that would count it, and goals. Slowest first. */
export function stakesOf(
  start: Start,
  swimmer: Competitor,
  sources: CutSources & { goals: readonly OpenGoal[] },
): Stake[] {
  const { event, course, date } = start;
  const [best] = fastestFirst(swimmer.swims, event, course);
  const cuts = sources.meets.flatMap((meet) => {
    if (!meet.courses.includes(course) || !isInWindow(date, meet.window)) return [];
    const overall = verdictOf(meet, swimmer, event);
    if (!overall || isMet(overall) || overall.status === 'too-fast') return [];
    const here = verdictOf(meet, swimmer, event, { course });
    if (here?.cut.event !== event || (here.gapCs ?? 1) <= 0) return [];
    // Futures is no news to a B swimmer.
    return !best || nearness(best.timeCs, here.cut.timeCs) > 0 ? stakeOf('meet', here) : [];
  });
  const goals = sources.goals
    .filter((goal) => goal.event === event && goal.course === course && goal.currentCs > goal.targetCs)
    .map(({ targetCs, currentCs }): Stake => ({
      kind: 'goal',
      name: 'the goal',
      timeCs: targetCs,
      gapCs: currentCs - targetCs,
      doubts: [],
    }));
  return [...nextLevel(start, swimmer, sources), ...cuts, ...goals].sort((a, b) => b.timeCs - a.timeCs);
}
