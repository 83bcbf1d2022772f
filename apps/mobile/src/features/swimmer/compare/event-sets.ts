import type { ComparisonRow } from '@swimtrack/core/comparison';
import { distanceOf, strokeOf, type Stroke } from '@swimtrack/core/event';
import { imxEvents } from '@swimtrack/core/points/imx';
import type { SwimResult } from '@swimtrack/core/swim';

interface EventSet {
  value: string;
  label: string;
  includes: (row: ComparisonRow<SwimResult>) => boolean;
}

const stroke = (value: Stroke, label: string): EventSet => ({
  value,
  label,
  includes: ({ event }) => strokeOf(event) === value,
});

const imx = (age: number, ages: string): EventSet => ({
  value: `imx-${age}`,
  label: `IMX ${ages}`,
  includes: ({ event, course }) =>
    imxEvents({ program: 'IMX', course: course === 'SCY' ? course : 'LCM', age }).includes(event),
});

export const EVENT_SETS: [EventSet, ...EventSet[]] = [
  { value: 'all', label: 'All events', includes: () => true },
  { value: 'shared', label: 'Events in common', includes: ({ bests }) => bests.every(Boolean) },
  stroke('FR', 'Freestyle'),
  stroke('BK', 'Backstroke'),
  stroke('BR', 'Breaststroke'),
  stroke('FL', 'Butterfly'),
  stroke('IM', 'Medley'),
  { value: 'sprint', label: '50s and 100s', includes: ({ event }) => distanceOf(event) <= 100 },
  { value: 'distance', label: '400 and longer', includes: ({ event }) => distanceOf(event) >= 400 },
  imx(10, '10 & under'),
  imx(12, '11-12'),
  imx(18, '13-18'),
];
