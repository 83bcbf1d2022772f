import type { AccountSwim } from '@swimtrack/api/account-swims';
import { cutNames } from '@swimtrack/core/news/wording';
import { formatTime } from '@swimtrack/core/time';
import type { DaySwim } from '@/resources/meet-program';
import type { SwimEarned } from './meaning';

type Result = Pick<AccountSwim, 'timeCs' | 'dq'>;

/** "29.12" or "DQ". Null where nothing has been typed. */
export function resultText({ swim, result }: DaySwim): string | null {
  if (result?.dq || swim.outcome === 'relay-dq') return 'DQ';
  const timeCs = result?.timeCs ?? swim.relayCs;
  return timeCs ? formatTime(timeCs) : null;
}

const offBestCs = ({ timeCs }: Result, { bestBefore }: SwimEarned) =>
  timeCs && bestBefore ? timeCs - bestBefore.timeCs : 0;

/** "Made A · dropped 0.29", "Best time, dropped 1.31" or "0.40 off the best". */
export function earnedLine(result: Result, earned: SwimEarned): string {
  const { cuts, goals, isBest, dropCs } = earned;
  if (result.dq) return 'Does not count';
  const offCs = offBestCs(result, earned);
  const made = [cuts.length > 0 && `made ${cutNames(cuts)}`, goals.length > 0 && 'goal reached'].filter(
    Boolean,
  );
  const time = dropCs
    ? `${made.length > 0 ? '' : 'best time, '}dropped ${formatTime(dropCs)}`
    : isBest
      ? 'first swim'
      : offCs > 0
        ? `${formatTime(offCs)} off the best`
        : 'equals the best';
  const line = [...made, time].join(' · ');
  return line.charAt(0).toUpperCase() + line.slice(1);
}

export const isGoodNews = ({ isBest, cuts, goals }: SwimEarned): boolean =>
  isBest || cuts.length + goals.length > 0;

/** A swim within this share of the best is close to it. */
const CLOSE = 0.02;

/** The answer in a few words and a sentence, for a swim that made no cut. */
export function plainHeadline(result: Result, earned: SwimEarned): { title: string; detail: string } {
  const { bestBefore, dropCs, goals } = earned;
  const stands = bestBefore ? `The best of ${formatTime(bestBefore.timeCs)} still stands.` : '';
  if (result.dq)
    return { title: 'This one doesn’t count', detail: `A DQ happens to every swimmer. ${stands}`.trim() };
  const drop = dropCs ? `Dropped ${formatTime(dropCs)}.` : '';
  if (goals.length > 0) return { title: 'Goal reached', detail: drop };
  if (!bestBefore) return { title: 'A first time', detail: 'Now there is a time to beat.' };
  if (dropCs) return { title: 'Best time', detail: drop };
  const offCs = offBestCs(result, earned);
  if (offCs === 0) return { title: 'Equals the best', detail: 'To the hundredth.' };
  return offCs <= bestBefore.timeCs * CLOSE
    ? { title: 'Close to the best', detail: `Only ${formatTime(offCs)} off.` }
    : { title: 'Another race swum', detail: `Times go up and down through a season. ${stands}` };
}
