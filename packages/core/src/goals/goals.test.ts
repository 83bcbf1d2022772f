import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { girl, TODAY } from '../../test/standards.ts';
import { addDays } from '../calendar.ts';
import { pointsFor } from '../points/scale.ts';
import { pointsTables } from '../points/tables.ts';
import { imxAgesAhead, imxGoalProgress, imxPeriodProblem, imxScoreOfPlan, planImx } from './imx-goal.ts';
import { targetSplits } from './target-splits.ts';
import { baselineFor, lessPercent, timeGoalProgress } from './time-goal.ts';

const race = { event: '100 FR', course: 'SCY' };
const swim = (timeCs, date, more = {}) => ({ ...race, timeCs, date, dq: false, splits: null, ...more });
const start = swim(7000, '2026-10-01');
const goal = { ...race, ...baselineFor(race, [start], '2027-01-06'), targetCs: 6800, archived: false };
const progressOf = (terms, ...swims) => timeGoalProgress(terms, girl(null, ...swims), null);

test('progress follows the fastest standing swim whatever its date', async () => {
  const anySwim = fc
    .tuple(fc.integer({ min: 6700, max: 7100 }), fc.integer({ min: -30, max: 90 }), fc.boolean())
    .map(([timeCs, day, dq]) => swim(timeCs, addDays(start.date, day), { dq }));
  await fc.assert(
    fc.property(fc.array(anySwim), (swims) => {
      const counted = swims.filter(({ dq }) => !dq);
      const fastest = Math.min(7000, ...counted.map(({ timeCs }) => timeCs));
      const progress = progressOf(goal, ...swims, start);
      expect(progress.currentCs).toBe(fastest);
      expect(progress.updates.at(-1)?.timeCs ?? 7000).toBe(fastest);
      expect(progress.status).toBe(fastest <= 6800 ? 'achieved' : 'active');
      expect(progress.percent).toBe(Math.min(100, Math.floor((7000 - fastest) / 2)));
    }),
  );
});

test('a withdrawn baseline is noticed, and a typed one never is', () => {
  expect(progressOf(goal, { ...start, dq: true }, swim(7100, '2026-11-01'))).toMatchObject({
    currentCs: 7000,
    baselineWithdrawn: true,
  });
  const typed = baselineFor({ ...race, baselineCs: 7100 }, [], '2027-01-06');
  expect(progressOf({ ...goal, ...typed })).toMatchObject({
    currentCs: 7100,
    baselineWithdrawn: false,
  });
});

test('a percentage margin drops at least that much', () => {
  expect([lessPercent(7000, 2), lessPercent(6521, 1.1)]).toEqual([6860, 6449]);
});

test("target splits keep the shape of the swimmer's fastest race with splits, or an even pace", () => {
  const splits = [
    { distance: 50, timeCs: 3300 },
    { distance: 100, timeCs: 7000 },
  ];
  expect(targetSplits(goal, [swim(6900, '2026-11-01'), { ...start, splits }]).splits).toEqual([
    { distance: 50, timeCs: 3206, legCs: 3206 },
    { distance: 100, timeCs: 6800, legCs: 3594 },
  ]);
  const mile = targetSplits({ event: '1650 FR', course: 'SCY', targetCs: 115500 }, []).splits;
  expect(mile.map(({ legCs }) => legCs)).toEqual([...Array(16).fill(7000), 3500]);
});

const tables = pointsTables();
const period = { season: '2026-2027', course: 'SCY', age: 12 };
const TIMES = { '500 FR': 40000, '100 BK': 7600, '100 BR': 8800, '100 FL': 7900, '200 IM': 16500 };

test('needed IMX times reach the target with an even share of points, and none could be slower', async () => {
  await fc.assert(
    fc.property(fc.subarray(Object.keys(TIMES)), fc.integer({ min: 10, max: 900 }), (swum, gain) => {
      const score = imxScoreOfPlan(
        tables,
        period,
        'F',
        Object.fromEntries(swum.map((event) => [event, TIMES[event]])),
      );
      const target = score.subtotal + gain;
      const plan = imxScoreOfPlan(tables, period, 'F', planImx(score, target).neededTimes);
      expect(plan.total).toBe(target);
      for (const { scale, timeCs, points } of plan.events)
        expect(pointsFor(scale, timeCs + 1)).toBeLessThan(points);
      const gains = plan.events.flatMap(({ points }, index) =>
        score.events[index].points === null ? [] : points - score.events[index].points,
      );
      expect(Math.max(...gains) - Math.min(...gains)).toBeLessThanOrEqual(1);
    }),
  );
});

test('an unreachable IMX target is explained', () => {
  expect(planImx(imxScoreOfPlan(tables, period, 'F', TIMES), 6000).problem).toMatch(/^6000 is out of reach/);
});

test('an IMX goal is not reached while an event is missing', () => {
  const swims = Object.entries(TIMES).map(([event, timeCs]) =>
    swim(timeCs, '2026-11-01', { event, age: 12 }),
  );
  const imxGoal = { ...period, baselineScore: 0, targetScore: 500, neededTimes: {}, archived: false };
  const progressWith = (known) => imxGoalProgress(tables, imxGoal, { sex: 'F', swims: known });
  expect(progressWith(swims.slice(1))).toMatchObject({ status: 'active', percent: 99 });
  expect(progressWith(swims)).toMatchObject({ status: 'achieved', percent: 100 });
});

test('an IMX goal is for an age that the swimmer can still be this season', () => {
  const agesOf = (born) => imxAgesAhead(girl(born).birth, TODAY);
  expect(['2014-08-31', '2014-09-01', '2008-02-01'].map(agesOf)).toEqual([[12, 13], [12], [18]]);
  expect(imxPeriodProblem({ season: '2025-2026', age: 12 }, null, TODAY)).toBe(
    'The 2025-2026 season has ended.',
  );
});
