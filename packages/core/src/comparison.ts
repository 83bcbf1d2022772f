import { compareRaces, type Course } from './event.ts';
import { personalBests, type Standing, type SwimResult } from './swim.ts';

export interface ComparedBest<S extends SwimResult> {
  swim: Standing<S>;
  /** Behind the fastest. */
  gapCs: number;
  /** True for everyone in a tie, and for nobody who has no rival's time to beat. */
  fastest: boolean;
}

export interface ComparisonRow<S extends SwimResult> {
  event: string;
  course: Course;
  /** One for each swimmer, in the order given. */
  bests: (ComparedBest<S> | null)[];
}

/** Best times side by side, in each event that any of the swimmers has a time in. */
export function compareBests<S extends SwimResult>(
  swimsOfEach: readonly (readonly S[])[],
): ComparisonRow<S>[] {
  const raceOf = ({ event, course }: SwimResult) => `${event} ${course}`;
  const bestsOfEach = swimsOfEach.map(
    (swims) => new Map(personalBests(swims).map((best) => [raceOf(best), best])),
  );
  return [...new Map(bestsOfEach.flatMap((bests) => [...bests]))]
    .map(([race, { event, course }]) => {
      const swims = bestsOfEach.map((bests) => bests.get(race));
      const times = swims.flatMap((swim) => swim?.timeCs ?? []);
      const fastestCs = Math.min(...times);
      const bests = swims.map((swim) =>
        swim
          ? { swim, gapCs: swim.timeCs - fastestCs, fastest: times.length > 1 && swim.timeCs === fastestCs }
          : null,
      );
      return { event, course, bests };
    })
    .sort(compareRaces);
}
