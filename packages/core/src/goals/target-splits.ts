import { distanceOf, poolLength, type Course } from '../event.ts';
import { fastestFirst } from '../standards/competitor.ts';
import type { Split, Standing, SwimResult } from '../swim.ts';

type SplitSwim = SwimResult & { splits: Split[] | null };

export interface TargetSplits<S extends SplitSwim> {
  /** The race whose shape the splits keep. Without one they are an even pace. */
  model: Standing<S> | undefined;
  /** The last is the finish. Empty for a single length. */
  splits: (Split & { legCs: number })[];
}

const splitsOnTheWay = ({ splits, event }: SplitSwim) =>
  (splits ?? []).filter(({ distance }) => distance < distanceOf(event));

function evenShape(event: string, course: Course): Split[] {
  const distance = distanceOf(event);
  const step = distance <= 50 ? poolLength(course) : distance <= 500 ? 50 : 100;
  return Array.from({ length: Math.ceil(distance / step) - 1 }, (_, index) => {
    const mark = step * (index + 1);
    return { distance: mark, timeCs: mark };
  });
}

export function targetSplits<S extends SplitSwim>(
  { event, course, targetCs }: { event: string; course: Course; targetCs: number },
  swims: readonly S[],
): TargetSplits<S> {
  const model = fastestFirst(swims, event, course).find((swim) => splitsOnTheWay(swim).length > 0);
  const onTheWay = model ? splitsOnTheWay(model) : evenShape(event, course);
  const finish = { distance: distanceOf(event), timeCs: model?.timeCs ?? distanceOf(event) };
  if (onTheWay.length === 0) return { model, splits: [] };

  let previousCs = 0;
  const splits = [...onTheWay, finish].map(({ distance, timeCs: shapeCs }) => {
    const timeCs = Math.round((shapeCs * targetCs) / finish.timeCs);
    const legCs = timeCs - previousCs;
    previousCs = timeCs;
    return { distance, timeCs, legCs };
  });
  return { model, splits };
}
