import { formatDate } from '../calendar.ts';
import { doubtLine } from '../season-planning/reason.ts';
import { doubtsOfAll } from '../season-planning/verdict.ts';
import { formatTime } from '../time.ts';
import type { HeldCut } from './held-cuts.ts';
import type { Correction } from './news.ts';

/** "A", or "A, AA and Futures". */
export function cutNames(cuts: readonly HeldCut[]): string {
  const names = cuts.map(({ name }) => name);
  const last = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
}

/** The doubts of the cuts that one swim made. News shows the time as swum, so an adjusted time is given too. */
export function cutDoubts(cuts: readonly HeldCut[]): string {
  const adjustedCs = cuts.find(({ doubts }) => doubts.includes('altitude'))?.countedCs;
  return (
    (adjustedCs ? `counts as ${formatTime(adjustedCs)}: ` : '') + doubtLine({ doubts: doubtsOfAll(cuts) })
  );
}

function fateOf({ was, now }: Correction): string {
  if (!now) return 'was removed from the results';
  if (now.dq || now.timeCs === null) return 'was changed to a DQ';
  return now.timeCs === was.timeCs
    ? `was moved to ${formatDate(now.date)}`
    : `was corrected to ${formatTime(now.timeCs)}`;
}

export function correctionText(correction: Correction): string {
  const { was, now, lostCuts, bestCs } = correction;
  const loss =
    lostCuts.length > 0
      ? `, so the ${cutNames(lostCuts)} ${lostCuts.length > 1 ? 'cuts no longer stand' : 'cut no longer stands'}`
      : '';
  const best =
    bestCs === null || (bestCs === now?.timeCs && !now.dq) ? '' : ` The best is now ${formatTime(bestCs)}.`;
  return `The ${formatTime(was.timeCs)} of ${formatDate(was.date)} ${fateOf(correction)}${loss}.${best}`;
}
