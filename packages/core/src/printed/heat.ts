import type { Round } from '../swim.ts';
import { readClockTime } from './title.ts';

export interface Heat {
  number: number;
  /** The 4 of "Heat 1 of 4". */
  count: number | null;
  /** HH:MM on the 24-hour clock. */
  startsAt: string | null;
  /** The fastest heat of a timed final may be listed with the prelims and swum in the evening. */
  swimsWithFinals: boolean;
}

/** Reads "Heat 1 of 3 Finals Starts at 09:30 AM", and the round that it names. */
export function readHeat(text: string): { heat: Heat; round: Round | null } | null {
  const [, number, count, rest = ''] =
    /^(?:Heat|Flight|Section) (\d{1,3})\b(?: of (\d{1,3}))?(.*)/.exec(text) ?? [];
  if (!number) return null;
  const heat = {
    number: Number(number),
    count: count ? Number(count) : null,
    startsAt: readClockTime(rest),
    swimsWithFinals: /with finals/i.test(rest),
  };
  return { heat, round: roundNamed(rest.replace(/with (finals|prelim)/i, '')) };
}

const ROUNDS: [Round, RegExp][] = [
  ['swim-off', /swim.?off/i],
  ['semi', /semi/i],
  ['prelim', /prelim/i],
  ['final', /final|consolation/i],
];

const roundNamed = (text: string) => ROUNDS.find(([, spelling]) => spelling.test(text))?.[0] ?? null;

const ROUND_TITLE =
  /^[= ]*(([a-z]+ ){0,3}(- ?)?(finals?|swim.?off)|prelim(inarie)?s|semi.?finals?|consolation)[=. ]*$/i;

/** Reads a line such as "Preliminaries" or "=== B - Final ===". */
export const readRoundTitle = (text: string): Round | null =>
  ROUND_TITLE.test(text) ? roundNamed(text) : null;
