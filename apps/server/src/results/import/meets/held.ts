import type { Entrant, EntrantSwim, Format } from '@swimtrack/formats/batch';
import type { EntrantRow } from '../../identity/entrant.ts';
import type { Source } from './source.ts';

/** A swim that a meet holds, with where it came from. */
export interface Held {
  swim: EntrantSwim;
  entrant: EntrantRow;
  written: Entrant;
  source: Source;
  /** How full the fullest format was that gave it. */
  detail: number;
}

const DETAIL: Record<Format, number> = {
  events: 0,
  csv: 0,
  xlsx: 0,
  printed: 0,
  sdif: 1,
  hy3: 2,
  lenex: 2,
  feed: 2,
};

export function swimsOf(source: Source): Held[] {
  const detail = DETAIL[source.format];
  return source.meet.entrants.flatMap((written, index) => {
    const entrant = source.entrants[index];
    return entrant ? written.swims.map((swim) => ({ swim, entrant, written, source, detail })) : [];
  });
}

/** A swimmer's event, in which they can have several swims. */
export const eventOf = ({ entrant, swim }: Held) => `${entrant.swimmerId} ${swim.event} ${swim.course}`;

interface Result {
  timeCs: number | null;
  dq: boolean | number;
}

/** Only some formats keep the time of a DQ. */
export const isSameResult = (a: Result, b: Result) =>
  !a.dq === !b.dq && (a.timeCs === b.timeCs || a.timeCs === null || b.timeCs === null);
