import { expect, test } from 'vitest';
import { hasSharedFiles, readSharedCsv } from '../../../../test/shared-files.ts';
import { IM_PROGRAMS, IMX_COURSES, imxEvents, imxPeriods, scoreImxSwims, scoreImxTimes } from './imx.ts';
import { pointsFor, timeFor } from './scale.ts';
import { pointsTables } from './tables.ts';

const tables = pointsTables();
const everyScope = IM_PROGRAMS.flatMap((program) =>
  IMX_COURSES.flatMap((course) =>
    ['F', 'M'].flatMap((sex) => Array.from({ length: 13 }, (_, i) => ({ program, course, sex, age: 6 + i }))),
  ),
);

test.skipIf(!hasSharedFiles)('the events are the published ones', () => {
  const published = readSharedCsv('reference/points/imx-events.csv');
  for (const { program, course, age } of everyScope) {
    const rows = published.filter(
      (row) => row.program === program && row.course === course && age >= row.age_min && age <= row.age_max,
    );
    expect(imxEvents({ program, course, age })).toEqual(rows.map(({ event }) => event));
  }
});

test('every age has a table for each of its events, and there is no score past 18', () => {
  for (const scope of everyScope) {
    const score = scoreImxTimes(tables, scope, (event) =>
      timeFor(tables.imx({ ...scope, event }, scope.age), 500),
    );
    expect(score.total).toBeGreaterThanOrEqual(scope.program === 'IMX' && scope.age >= 13 ? 3000 : 2500);
  }
  expect(scoreImxTimes(tables, { ...everyScope[0], age: 19 }, () => 6000).total).toBeNull();
});

const scope = { program: 'IMX', course: 'SCY', sex: 'F', age: 12, season: '2026-2027' };
const swim = (event, timeCs, other) => ({
  event,
  timeCs,
  course: 'SCY',
  date: '2026-11-14',
  dq: false,
  age: 12,
  ...other,
});
const fourEvents = [swim('500 FR', 36000), swim('100 BK', 7000), swim('100 BR', 8000), swim('100 FL', 7200)];
const uncounted = [
  swim('200 IM', 14000, { dq: true }),
  swim('200 IM', 14000, { age: 11, date: '2026-09-20' }),
  swim('200 IM', 14000, { date: '2026-08-31' }),
  swim('200 IM', 14000, { course: 'LCM', date: '2026-12-05' }),
];

test('only standing swims of that course, season and age count', () => {
  expect(scoreImxSwims(tables, scope, [...fourEvents, ...uncounted])).toMatchObject({
    total: null,
    missing: ['200 IM'],
  });

  const bests = [...fourEvents, swim('200 IM', 15000)];
  const { total } = scoreImxSwims(tables, scope, [...bests, ...uncounted, swim('100 BK', 7500)]);
  const points = bests.map(({ event, timeCs }) => pointsFor(tables.power({ ...scope, event }, 12), timeCs));
  expect(total).toBe(points.reduce((sum, each) => sum + each));
});

test('a birthday in the season gives a score for each age', () => {
  expect(imxPeriods([...fourEvents, ...uncounted, swim('50 FR', 3000, { course: 'SCM' })])).toEqual([
    { season: '2026-2027', course: 'LCM', age: 12 },
    { season: '2026-2027', course: 'SCY', age: 12 },
    { season: '2026-2027', course: 'SCY', age: 11 },
    { season: '2025-2026', course: 'SCY', age: 12 },
  ]);
});
