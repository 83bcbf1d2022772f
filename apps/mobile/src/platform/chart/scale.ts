import type { ChartData, ChartPoint, Size } from './chart-data';

export const MARGIN = { left: 4, right: 62, top: 18, bottom: 26 };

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
  const width = size.width - MARGIN.left - MARGIN.right;
  const height = size.height - MARGIN.top - MARGIN.bottom;
  const distanceTo = ({ date, timeCs }: ChartPoint) =>
    Math.hypot(
      MARGIN.left + (width * (Date.parse(date) - x.min)) / (x.max - x.min) - tap.x,
      MARGIN.top + (height * (timeCs - y.min)) / (y.max - y.min) - tap.y,
    );
  const distances = data.points.map(distanceTo);
  return distances.indexOf(Math.min(...distances));
}
