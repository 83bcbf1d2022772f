import type { Standing, SwimResult } from '../swim.ts';
import type { StandardTime } from './publication.ts';

/** The days on which a swim counts, both ends included. */
export interface QualifyingWindow {
  /** Null when nobody has said, so a time can be met without being known to count. */
  from: string | null;
  to: string | null;
  /** Set when the closing day is unknown: `to` is then only a limit, and a swim after this day may not count. */
  sureUntil?: string;
}

/** For standards that any swim can earn, however old. */
export const ANY_TIME: QualifyingWindow = { from: '0000-01-01', to: null };

export const CUT_STATES = [
  'achieved',
  'window-unknown',
  'too-fast',
  'too-old',
  'too-late',
  'short',
  'no-time',
] as const;
export type CutState = (typeof CUT_STATES)[number];

export interface Verdict<S extends SwimResult> {
  state: CutState;
  /** The swim that decides the state. */
  swim: Standing<S> | null;
  /** The fastest swim inside the window; for `achieved`, the fastest that is sure to count. */
  counting: Standing<S> | null;
  /** The counting swim minus the cut. With no counting swim, the best minus the cut unless that meets it. */
  gapCs: number | null;
}

export const meetsCut = (timeCs: number, cutCs: number): boolean => timeCs <= cutCs;

export const isInWindow = (date: string, { from, to }: QualifyingWindow): boolean =>
  date >= (from ?? date) && date <= (to ?? date);

/** Of a swim that is in the window: whether it is known to count. */
export const surelyCounts = (date: string, { from, sureUntil }: QualifyingWindow): boolean =>
  from !== null && date <= (sureUntil ?? date);

/** Judges one cut. `swims` are the standing swims of its event and course, fastest first. */
export function judgeCut<S extends SwimResult>(
  swims: readonly Standing<S>[],
  cut: StandardTime,
  window: QualifyingWindow,
): Verdict<S> {
  const best = swims[0];
  if (!best) return { state: 'no-time', swim: null, counting: null, gapCs: null };
  const counting = swims.find((swim) => isInWindow(swim.date, window)) ?? null;
  const gapCs = counting && counting.timeCs - cut.timeCs;

  if (counting && meetsCut(counting.timeCs, cut.timeCs)) {
    if (cut.ceilingCs !== null && meetsCut(counting.timeCs, cut.ceilingCs)) {
      return { state: 'too-fast', swim: counting, counting, gapCs };
    }
    const sure = swims.find(({ date }) => isInWindow(date, window) && surelyCounts(date, window));
    return sure && meetsCut(sure.timeCs, cut.timeCs)
      ? { state: 'achieved', swim: sure, counting: sure, gapCs: sure.timeCs - cut.timeCs }
      : { state: 'window-unknown', swim: counting, counting, gapCs };
  }
  if (meetsCut(best.timeCs, cut.timeCs)) {
    return { state: best.date < (window.from ?? '') ? 'too-old' : 'too-late', swim: best, counting, gapCs };
  }
  return { state: 'short', swim: counting ?? best, counting, gapCs: gapCs ?? best.timeCs - cut.timeCs };
}
