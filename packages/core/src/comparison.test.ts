import { expect, test } from 'vitest';
import { compareBests } from './comparison.ts';

const swim = (event, timeCs, dq = false) => ({ event, course: 'SCY', timeCs, date: '2026-11-14', dq });

test('ties are all fastest, a DQ is no time, and a lone time beats nobody', () => {
  const rows = compareBests([
    [swim('200 IM', 15912), swim('100 FR', 6600), swim('100 FR', 6520)],
    [swim('100 FR', 6520), swim('200 IM', 15000, true)],
    [swim('100 FR', 6551)],
  ]);
  expect(
    rows.map(({ event, bests }) => [event, ...bests.map((best) => best && [best.gapCs, best.fastest])]),
  ).toEqual([
    ['100 FR', [0, true], [0, true], [31, false]],
    ['200 IM', [0, false], null, null],
  ]);
});
