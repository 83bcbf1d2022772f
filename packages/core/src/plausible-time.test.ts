import { expect, test } from 'vitest';
import { fastestPlausibleCs } from './plausible-time.ts';

test.each([
  ['25 FR', 'SCY', 800, 500],
  ['50 FR', 'SCY', 1763, 1200],
  ['100 FR', 'SCY', 3983, 900],
  ['100 FR', 'LCM', 4640, 2800],
  ['1500 FR', 'SCM', 84688, 60000],
  ['200 FR-R', 'SCY', 7280, 5000],
])('the %s %s floor is well under the fastest swims, and over a slip', (event, course, fastestCs, slipCs) => {
  expect(fastestPlausibleCs(event, course)).toBeLessThan(fastestCs * 0.9);
  expect(fastestPlausibleCs(event, course)).toBeGreaterThan(slipCs);
});
