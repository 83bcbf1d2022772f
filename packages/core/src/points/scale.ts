import { MAX_TIME_CS } from '../time.ts';

/** How times become points in one event. */
export interface PointsScale {
  /** The time that scores 1000: whole hundredths, unless there is a curve. */
  baseCs: number;
  /** The Power Points curve, which falls to nothing at `zeroRatio` times the base. Null for the cubic. */
  curve: { zeroRatio: number; exponent: number } | null;
}

// Floating point would give 342 for 60.00 against 42.00, which is exactly 343.
const cubic = (baseCs: number, timeCs: number) =>
  Math.min(Number((1000n * BigInt(baseCs) ** 3n) / BigInt(timeCs) ** 3n), Number.MAX_SAFE_INTEGER);

export function pointsFor({ baseCs, curve }: PointsScale, timeCs: number): number {
  if (!curve) return cubic(baseCs, timeCs);
  const share = Math.max(0, curve.zeroRatio - timeCs / baseCs) / (curve.zeroRatio - 1);
  return Math.max(1, Math.round(1000 * share ** curve.exponent));
}

/** The slowest hundredth that earns at least these points, or null when no time does. */
export function timeFor(scale: PointsScale, points: number): number | null {
  let earns = 0;
  let tooSlow = MAX_TIME_CS + 1;
  while (tooSlow - earns > 1) {
    const middle = Math.floor((earns + tooSlow) / 2);
    if (pointsFor(scale, middle) >= points) earns = middle;
    else tooSlow = middle;
  }
  return earns > 0 ? earns : null;
}
