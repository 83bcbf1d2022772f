import { eventName } from '@swimtrack/core/event';
import { earnedBy } from '@swimtrack/core/news/earned';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { doubtsOfAll } from '@swimtrack/core/season-planning/verdict';
import { hasSameOutcome, isWithdrawal } from '@swimtrack/core/own-times/kept-swims';
import { outcomeText, stands } from '@swimtrack/core/swim';
import { formatTime } from '@swimtrack/core/time';
import { capitalized } from '@/parts/files/question-wording';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { yardsticksOf, type Yardsticks } from '@/resources/yardsticks';
import { joinFacts } from '@/ui/wording';
import type { FileResult } from './entrants';
import type { OfferedSwim } from './offer';

/** "50 Free 38.90, 50 Back 44.10 and 2 more". */
export function someSwims(swims: readonly FileResult[]): string {
  const shown = swims.slice(0, 2).map((swim) => `${eventName(swim.event)} ${outcomeText(swim)}`);
  return shown.join(', ') + (swims.length > shown.length ? ` and ${swims.length - shown.length} more` : '');
}

/** What keeping it does to the times that the swimmer has. */
export function changeOf({ swim, problem, earlier, typed, wasOverruled }: OfferedSwim): string | undefined {
  if (problem) return `Can't be kept: ${problem}`;
  if (wasOverruled)
    return `A later file ${earlier ? `gave ${outcomeText(earlier)}` : 'left it out'}. Tick to go back to this`;
  if (typed) return `Replaces the ${outcomeText(typed)} that you typed`;
  if (!earlier) return undefined;
  const was = `the ${outcomeText(earlier)} from ${earlier.file?.name}`;
  if (isWithdrawal(swim)) return `Not in these results. Tick to remove ${was}`;
  return hasSameOutcome(swim, earlier) ? `Adds detail to ${was}` : `Corrects ${was}`;
}

function againstBest(dropCs: number): string {
  if (dropCs === 0) return 'Equals the best';
  return dropCs > 0 ? `Best, dropped ${formatTime(dropCs)}` : `${formatTime(-dropCs)} off the best`;
}

/** "Best, dropped 1.20 · first A · makes State". */
export function meaningOf(
  id: string,
  after: SwimmerProfile,
  yardsticks: Yardsticks,
): { text: string; isGood: boolean } | null {
  const swim = after.swims.find((each) => each.id === id);
  if (!swim) return null;
  if (!stands(swim)) return { text: 'Does not count', isGood: false };
  const { bestBefore, cuts, goals } = earnedBy(
    swim,
    competitorOf(after),
    yardsticksOf(yardsticks, after.swimmer.id),
  );
  const dropCs = bestBefore ? bestBefore.timeCs - swim.timeCs : null;
  // Every swim here is from a file, which the screen says once.
  const doubts = doubtLine({ doubts: doubtsOfAll(cuts).filter((doubt) => doubt !== 'from-file') });
  const earned = joinFacts(
    ...cuts.map(({ name, isMotivational }) => (isMotivational ? `first ${name}` : `makes ${name}`)),
    goals.length > 0 && 'goal reached',
  );
  const time = dropCs === null ? !earned && 'First on record' : againstBest(dropCs);
  return {
    text: capitalized(joinFacts(time, earned)) + (doubts && ` (${doubts})`),
    isGood: Number(dropCs) > 0 || earned !== '',
  };
}
