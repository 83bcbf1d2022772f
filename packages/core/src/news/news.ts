import { addDays } from '../calendar.ts';
import { pairedEvent } from '../event.ts';
import { inOrderSwum } from '../progression.ts';
import { fastestFirst, type Competitor } from '../standards/competitor.ts';
import type { Standing } from '../swim.ts';
import type { Changes, NewsSwim, SeenSwim } from './changes.ts';
import { heldCuts, type CutSources, type HeldCut } from './held-cuts.ts';

/** A swim this much older than the last visit is history being filled in, unless it is the best. */
const LATE_RESULT_DAYS = 90;

export interface NewsGoal {
  isReachedBy: (swims: readonly NewsSwim[]) => boolean;
}

export interface SwimNews<S extends NewsSwim = NewsSwim> {
  kind: 'swim';
  swim: Standing<S>;
  isBest: boolean;
  /** From the best until then. Null for a first swim, or one that is no best. */
  dropCs: number | null;
  /** The highest motivational level, if that is new, and then meets' cuts. */
  cuts: HeldCut[];
}

export interface Correction<S extends NewsSwim = NewsSwim> {
  kind: 'correction';
  was: SeenSwim;
  /** Null when the swim was removed. */
  now: S | null;
  lostCuts: HeldCut[];
  bestCs: number | null;
}

export type News<S extends NewsSwim, G> =
  SwimNews<S> | Correction<S> | { kind: 'goal'; goal: G; isReached: boolean };

const bestOf = (swims: readonly NewsSwim[], { event, course }: NewsSwim) =>
  fastestFirst(swims, event, course)[0];

const onlyIn = (held: Map<string, HeldCut>, other: Map<string, HeldCut>) =>
  [...held].filter(([key]) => !other.has(key)).map(([, cut]) => cut);

/**
 * What a change in a swimmer's results means. The swims as they were and as they are go through the same rules
 * on the same day, so a birthday or new standards can neither give a cut nor take one away.
 */
export function newsOf<S extends NewsSwim, G extends NewsGoal>(
  { kept, added, gone }: Changes<S>,
  swimmer: Competitor<S>,
  { goals, seenOn, ...sources }: CutSources & { goals: readonly G[]; seenOn: string },
): News<S, G>[] {
  const withdrawn = gone.map(({ was }) => was);
  // An own time that was left out of the comparison is no news, but it is a best to beat and may hold a cut.
  const compared = new Set<NewsSwim>([...kept, ...added]);
  const known = [...kept, ...swimmer.swims.filter((swim) => swim.unofficial && !compared.has(swim))];
  const before = [...known, ...withdrawn];
  const after = [...known, ...added];

  const inYards = ({ event }: NewsSwim) => pairedEvent(event, 'SCY');
  const touched = new Set([...added, ...withdrawn].map(inYards));
  const cutsOf = (swims: NewsSwim[]) =>
    heldCuts(sources, { ...swimmer, swims: swims.filter((swim) => touched.has(inYards(swim))) });
  const [cutsBefore, cutsAfter] = [cutsOf(before), cutsOf(after)];
  const [gained, lost] = [onlyIn(cutsAfter, cutsBefore), onlyIn(cutsBefore, cutsAfter)];

  const corrections = gone.flatMap(({ was, now }): Correction<S> | [] => {
    const lostCuts = lost.filter(({ swim }) => swim === was);
    const best = bestOf(after, was);
    const changesBest =
      (bestOf(before, was) === was || best === now) && best?.timeCs !== bestOf(before, was)?.timeCs;
    return lostCuts.length > 0 || changesBest
      ? { kind: 'correction', was, now, lostCuts, bestCs: best?.timeCs ?? null }
      : [];
  });

  const recentFrom = addDays(seenOn, -LATE_RESULT_DAYS);
  const swims = added.flatMap((swim): SwimNews<S> | [] => {
    const isFastest = bestOf(after, swim) === swim;
    const arrivedWithIt = added.filter((other) => inOrderSwum(other, swim) < 0);
    const earlierCs = (bestOf(known, swim) ?? bestOf(arrivedWithIt, swim))?.timeCs;
    const isBest = isFastest && swim.timeCs !== earlierCs && !gone.some(({ now }) => now === swim);
    const own = isFastest || swim.date >= recentFrom ? gained.filter((cut) => cut.swim === swim) : [];
    const cuts = [
      ...own.filter((cut) => cut.isMotivational).slice(-1),
      ...own.filter((cut) => !cut.isMotivational),
    ];
    const dropCs = isBest && earlierCs ? earlierCs - swim.timeCs : null;
    return isBest || cuts.length > 0 ? { kind: 'swim', swim, isBest, dropCs, cuts } : [];
  });

  const turned = goals.flatMap((goal) => {
    const isReached = goal.isReachedBy(after);
    return isReached === goal.isReachedBy(before) ? [] : { kind: 'goal' as const, goal, isReached };
  });
  return [...corrections, ...turned, ...swims];
}
