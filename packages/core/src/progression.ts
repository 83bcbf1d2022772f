import { compareDates } from './calendar.ts';
import { ROUNDS, stands, type Round, type SwimResult } from './swim.ts';

type HistorySwim = SwimResult & { round?: Round | null };

/** A swim set against those that came before it in its event and course. */
export interface Step<S> {
  swim: S;
  /** Against the best until then: below zero is time dropped. Null for a first swim or a DQ. */
  changeCs: number | null;
  /** A personal best on its day, as a first swim is. */
  wasBest: boolean;
}

const roundOrder = ({ round }: HistorySwim) => ROUNDS.indexOf(round ?? 'final');

/** By day, then round. Where neither tells two swims apart, the slower is taken to be the earlier. */
export const inOrderSwum = (a: HistorySwim, b: HistorySwim): number =>
  compareDates(a.date, b.date) || roundOrder(a) - roundOrder(b) || (b.timeCs ?? 0) - (a.timeCs ?? 0);

/** Every swim, oldest first, with the time that it dropped or added. */
export function progressionOf<S extends HistorySwim>(swims: readonly S[]): Step<S>[] {
  const bests = new Map<string, number>();
  return [...swims].sort(inOrderSwum).map((swim) => {
    if (!stands(swim)) return { swim, changeCs: null, wasBest: false };
    const bestCs = bests.get(swim.event + swim.course);
    const changeCs = bestCs === undefined ? null : swim.timeCs - bestCs;
    const wasBest = changeCs === null || changeCs < 0;
    if (wasBest) bests.set(swim.event + swim.course, swim.timeCs);
    return { swim, changeCs, wasBest };
  });
}

export interface MeetVisit<S> {
  meetId: string;
  /** In the order swum. */
  steps: [Step<S>, ...Step<S>[]];
}

/** A swimmer's meets, newest first. */
export function meetHistory<S extends HistorySwim & { meetId: string }>(swims: readonly S[]): MeetVisit<S>[] {
  const meets = new Map<string, MeetVisit<S>>();
  for (const step of progressionOf(swims)) {
    const { meetId } = step.swim;
    const meet = meets.get(meetId);
    if (meet) meet.steps.push(step);
    else meets.set(meetId, { meetId, steps: [step] });
  }
  return [...meets.values()].reverse();
}
