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

export const isInWindow = (date: string, { from, to }: QualifyingWindow): boolean =>
  date >= (from ?? date) && date <= (to ?? date);

/** Of a swim that is in the window: whether it is known to count. */
export const surelyCounts = (date: string, { from, sureUntil }: QualifyingWindow): boolean =>
  from !== null && date <= (sureUntil ?? date);
