import type { Sex } from '../sex.ts';
import { stands, type SwimResult } from '../swim.ts';
import { pointsFor } from './scale.ts';
import type { PointsTables } from './tables.ts';

export interface AgedSwim extends SwimResult {
  /** On the meet's first day. */
  age: number | null;
}

export interface SwimPoints {
  powerPoints: number | null;
  finaPoints: number | null;
}

/** Null for a DQ, and where there is no table or no age to choose one by. */
export function scoreSwim(tables: PointsTables, swim: AgedSwim, sex: Sex): SwimPoints {
  if (!stands(swim)) return { powerPoints: null, finaPoints: null };
  const race = { event: swim.event, course: swim.course, sex };
  const power = swim.age === null ? undefined : tables.power(race, swim.age);
  const aquatics = tables.aquatics(race, swim.date);
  return {
    powerPoints: power ? pointsFor(power, swim.timeCs) : null,
    finaPoints: aquatics ? pointsFor(aquatics, swim.timeCs) : null,
  };
}
