import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasSharedFiles, readSharedCsv } from '../../../../test/shared-files.ts';
import { MAX_TIME_CS, parseTime } from '../time.ts';
import { BUNDLED_POINTS_ROWS } from './bundled.ts';
import { pointsFor, timeFor } from './scale.ts';
import { scoreSwim } from './score-swim.ts';
import { pointsTables } from './tables.ts';

const tables = pointsTables();
const race = { event: '100 FR', course: 'LCM', sex: 'F' };
const cubic = (baseCs) => ({ baseCs, curve: null });
const imported = (row) => ({ ...race, age: null, year: null, curve: null, source: 'imported', ...row });

test('the cubic is truncated, in exact integers', () => {
  expect(pointsFor(cubic(4700), 5200)).toBe(738);
  expect(pointsFor(cubic(4200), 6000)).toBe(343);
  expect(Number.isSafeInteger(pointsFor(cubic(92048), 1))).toBe(true);
});

test('the time for some points earns them, and a hundredth slower does not', async () => {
  const anyRow = fc.constantFrom(...BUNDLED_POINTS_ROWS);
  await fc.assert(
    fc.property(anyRow, fc.integer({ min: 2, max: 1200 }), (row, points) => {
      const timeCs = timeFor(row, points);
      expect(pointsFor(row, timeCs)).toBeGreaterThanOrEqual(points);
      if (timeCs < MAX_TIME_CS) expect(pointsFor(row, timeCs + 1)).toBeLessThan(points);
    }),
    { numRuns: 1000 },
  );
  expect(timeFor(tables.power(race, 12), 50_000)).toBeNull();
});

test.each([
  ['LCM', '100 FR', '2025-12-31', 2025],
  ['LCM', '100 FR', '2026-01-01', 2026],
  ['LCM', '100 FR', '2031-01-06', 2026],
  ['LCM', '100 FR', '2009-07-01', 2024],
  ['SCM', '100 FR', '2026-08-31', 2025],
  ['SCM', '100 FR', '2026-09-01', 2026],
  ['SCM', '400 FR-R', '2026-09-01', 2025],
  ['SCY', '100 FR', '2026-09-01', undefined],
])('World Aquatics scores %s %s on %s by the table of %s', (course, event, date, year) => {
  expect(tables.aquatics({ sex: 'F', course, event }, date)?.year).toBe(year);
});

test('ages outside 9 to 18 take the nearest curve, and an event with none has no table', () => {
  expect([7, 12, 24].map((age) => tables.power(race, age).age)).toEqual([9, 12, 18]);
  expect(tables.power({ ...race, event: '200 FL' }, 10)).toBeUndefined();
});

test("the operator's rows win where they apply, the most specific first", () => {
  const withRows = pointsTables([
    imported({ kind: 'fina', baseCs: 5000 }),
    imported({ kind: 'fina', baseCs: 5100, year: 2026 }),
    imported({ kind: 'power', baseCs: 6000 }),
    imported({ kind: 'power', baseCs: 6100, age: 12 }),
    imported({ kind: 'imx', baseCs: 6200, age: 13 }),
  ]);
  expect(['2025-05-01', '2026-05-01'].map((date) => withRows.aquatics(race, date).baseCs)).toEqual([
    5000, 5100,
  ]);
  expect([12, 13].map((age) => withRows.power(race, age).baseCs)).toEqual([6100, 6000]);
  expect([12, 13].map((age) => withRows.imx(race, age).baseCs)).toEqual([6100, 6200]);
  expect(withRows.power({ ...race, sex: 'M' }, 12).source).toBe('bundled');
});

test('a DQ scores nothing, and a swim with no age has no Power Points', () => {
  const swim = { ...race, timeCs: 6520, date: '2026-07-12', dq: false, age: null };
  expect(scoreSwim(tables, swim, 'F')).toEqual({ powerPoints: null, finaPoints: 498 });
  expect(scoreSwim(tables, { ...swim, age: 12, dq: true }, 'F')).toEqual({
    powerPoints: null,
    finaPoints: null,
  });
});

describe.skipIf(!hasSharedFiles)('against published scores', () => {
  test('World Aquatics points are exact', () => {
    const rows = readSharedCsv('reference/points/checks/world-aquatics.csv');
    const scored = rows.map((row) =>
      pointsFor(tables.aquatics(row, `${row.year}-10-01`), parseTime(row.time)),
    );
    expect(rows.length).toBeGreaterThan(1000);
    expect(scored).toEqual(rows.map(({ points }) => Number(points)));
  });

  test('Power Points are within 1 on at least 99%', () => {
    const rows = readSharedCsv('reference/points/checks/power-points.csv');
    const near = rows.filter(
      (row) => Math.abs(pointsFor(tables.power(row, Number(row.age)), parseTime(row.time)) - row.points) <= 1,
    );
    expect(near.length / rows.length).toBeGreaterThanOrEqual(0.99);
  });
});
