import type { ChartData, ChartPoint, Size } from './chart-data';

/** The left holds the time axis, and the right the names of the lines. */
export const marginOf = ({ lines = [] }: ChartData) => ({
  left: 40,
  right: lines.length > 0 ? 58 : 8,
  top: 18,
  bottom: 26,
});

const TIME_STEPS_CS = [10, 20, 50, 100, 200, 500, 1000, 1500, 3000, 6000, 12_000, 30_000, 60_000];
const MOST_TICKS = 6;

/** Round times within a range, as a clock would have them. */
export function timeTicks({ min, max }: { min: number; max: number }): number[] {
  const step = TIME_STEPS_CS.find((each) => (max - min) / each <= MOST_TICKS) ?? 60_000;
  const first = Math.max(1, Math.ceil(min / step));
  return Array.from({ length: Math.floor(max / step) - first + 1 }, (_, at) => (first + at) * step);
}

const DAY_MS = 24 * 60 * 60 * 1000;

/** The ranges of both axes. They are set here rather than by the library, so that a tap can be placed. */
export function scaleOf({ points, lines = [], until }: ChartData) {
  const days = [...points.map(({ date }) => date), ...(until ? [until] : [])].map(Date.parse);
  const times = [
    ...points.map(({ timeCs }) => timeCs),
    ...lines.flatMap(({ steps, keepInView }) => (keepInView && steps.at(-1)?.timeCs) || []),
  ];
  const [firstDay, lastDay] = [Math.min(...days), Math.max(...days)];
  const [fastest, slowest] = [Math.min(...times), Math.max(...times)];
  const dayMargin = Math.max((lastDay - firstDay) * 0.04, DAY_MS / 4);
  const timeMargin = Math.max((slowest - fastest) * 0.06, 10);
  return {
    firstDay,
    lastDay,
    x: { min: firstDay - dayMargin, max: lastDay + dayMargin },
    y: { min: fastest - timeMargin, max: slowest + timeMargin },
  };
}

/** The index of the point nearest to a place on the chart, so that a thumb need not hit the dot. */
export function nearestPoint(data: ChartData, size: Size, tap: { x: number; y: number }): number {
  const { x, y } = scaleOf(data);
  const margin = marginOf(data);
  const width = size.width - margin.left - margin.right;
  const height = size.height - margin.top - margin.bottom;
  const distanceTo = ({ date, timeCs }: ChartPoint) =>
    Math.hypot(
      margin.left + (width * (Date.parse(date) - x.min)) / (x.max - x.min) - tap.x,
      margin.top + (height * (timeCs - y.min)) / (y.max - y.min) - tap.y,
    );
  const distances = data.points.map(distanceTo);
  return distances.indexOf(Math.min(...distances));
}
