import { formatDate } from '../calendar.ts';
import { formatTime } from '../time.ts';
import type { HeldCut } from './held-cuts.ts';
import type { Correction } from './news.ts';

/** "A cut", or "A, AA and Futures cuts". */
export function cutList(cuts: readonly HeldCut[]): string {
  const names = cuts.map(({ name }) => name);
  const last = names.pop();
  return names.length > 0 ? `${names.join(', ')} and ${last} cuts` : `${last} cut`;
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
      ? `, so the ${cutList(lostCuts)} no longer ${lostCuts.length > 1 ? 'stand' : 'stands'}`
      : '';
  const best =
    bestCs === null || (bestCs === now?.timeCs && !now.dq) ? '' : ` The best is now ${formatTime(bestCs)}.`;
  return `The ${formatTime(was.timeCs)} of ${formatDate(was.date)} ${fateOf(correction)}${loss}.${best}`;
}
