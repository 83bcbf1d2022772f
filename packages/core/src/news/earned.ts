import { inOrderSwum } from '../progression.ts';
import { fastestFirst, type Competitor } from '../standards/competitor.ts';
import { stands, type Standing } from '../swim.ts';
import type { NewsSwim } from './changes.ts';
import type { CutSources } from './held-cuts.ts';
import { newsOf, type NewsGoal, type SwimNews } from './news.ts';

export interface Earned<S extends NewsSwim, G> extends Pick<SwimNews, 'isBest' | 'dropCs' | 'cuts'> {
  bestBefore: Standing<S> | null;
  /** Those that this swim reached. */
  goals: G[];
}

/** What one swim earned beyond those swum before it, official or not. It need not be among the swimmer's yet. */
export function earnedBy<S extends NewsSwim, G extends NewsGoal>(
  swim: S,
  swimmer: Competitor<S>,
  sources: CutSources & { goals: readonly G[] },
): Earned<S, G> {
  const kept = swimmer.swims
    .filter((other) => other.id !== swim.id && inOrderSwum(other, swim) <= 0)
    .filter(stands);
  const changes = { kept, added: [swim].filter(stands), gone: [] };
  const news = newsOf(changes, { ...swimmer, swims: [] }, { ...sources, seenOn: swim.date });
  const own = news.find((item) => item.kind === 'swim');
  return {
    bestBefore: fastestFirst(kept, swim.event, swim.course)[0] ?? null,
    isBest: own?.isBest ?? false,
    dropCs: own?.dropCs ?? null,
    cuts: own?.cuts ?? [],
    goals: news.flatMap((item) => (item.kind === 'goal' && item.isReached ? item.goal : [])),
  };
}
