import type { CutSwim } from '../standards/competitor.ts';
import { stands, type Standing } from '../swim.ts';

export interface NewsSwim extends CutSwim {
  id: string;
}

export type SeenSwim = Standing<NewsSwim>;

/** What a device keeps of a swimmer's results, to tell later what has changed. */
export const asSeen = (swims: readonly NewsSwim[]): SeenSwim[] =>
  swims
    .filter(stands)
    .map(({ id, event, course, timeCs, date, dq, round, age, meetStartDate, altitudeFeet }) => ({
      id,
      event,
      course,
      timeCs,
      date,
      dq,
      round,
      age,
      meetStartDate,
      altitudeFeet,
    }));

export interface Changes<S extends NewsSwim> {
  /** Seen before, and still as they were. */
  kept: Standing<S>[];
  added: Standing<S>[];
  /** Seen before, with the swim that has taken the place of each, if any. */
  gone: { was: SeenSwim; now: S | null }[];
}

// By content, since a re-import may give the same swim another id.
const keyOf = ({ event, course, date, timeCs }: CutSwim) => `${event} ${course} ${date} ${timeCs}`;

const isSameRace = (a: CutSwim, b: CutSwim) => a.event === b.event && a.course === b.course;

/** Null when the swims that stand are the ones that were seen. */
export function changesSince<S extends NewsSwim>(
  seen: readonly SeenSwim[],
  swims: readonly S[],
): Changes<S> | null {
  const standing = swims.filter(stands);
  const [before, now] = [new Set(seen.map(keyOf)), new Set(standing.map(keyOf))];
  const added = standing.filter((swim) => !before.has(keyOf(swim)));
  const missing = seen.filter((swim) => !now.has(keyOf(swim)));
  if (added.length === 0 && missing.length === 0) return null;

  const candidates = [...added, ...swims.filter(({ dq }) => dq)];
  const successorOf = (was: SeenSwim) => {
    const ofRace = candidates.filter((swim) => isSameRace(swim, was));
    return (
      ofRace.find(({ id }) => id === was.id) ??
      ofRace.find(({ date, round }) => date === was.date && round === was.round) ??
      ofRace.find(({ timeCs }) => timeCs === was.timeCs) ??
      null
    );
  };
  return {
    kept: standing.filter((swim) => before.has(keyOf(swim))),
    added,
    gone: missing.map((was) => ({ was, now: successorOf(was) })),
  };
}
