import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  anyLegalSwim,
  anyPlan,
  anySwimmer,
  EVENT,
  plainCounts,
  plainStatus,
  plainTime,
  STATE,
} from '../../test/plain-rules.ts';
import { girl, MOTIVATIONAL, swimOf, TODAY } from '../../test/standards.ts';
import { canBeGoal, goalCutOf } from '../goals/goal-cut.ts';
import { timeGoalProgress } from '../goals/time-goal.ts';
import { pickEvents } from '../meet-entries/auto-pick.ts';
import { entryRules } from '../meet-entries/limits.ts';
import { entryProblem, offersOf } from '../meet-entries/offers.ts';
import { heldCuts } from '../news/held-cuts.ts';
import { ladderOn } from '../standards/ladder.ts';
import { chasesOf, closestCuts } from './closest-cuts.ts';
import { meetOfTable, targetMeet } from './meet.ts';
import { verdictsAcross } from './national-cuts.ts';
import { reasonFor } from './reason.ts';
import { checkTables, reachedAndNext, tableVerdicts } from './table-verdicts.ts';
import { isMet, verdictOf, verdictsOf } from './verdict.ts';

const RUNS = { seed: 2027, numRuns: 600 };
const holds = (...args) => fc.assert(fc.property(anyPlan, anySwimmer, ...args), RUNS);
const judged = (plan, swimmer) => verdictOf(targetMeet(STATE, plan, TODAY), swimmer, EVENT);
const tablesOf = (plan) => STATE.sets.map((set) => ({ meet: meetOfTable(STATE, [plan], TODAY), set }));

function goalFrom(plan, swimmer, { event, course, timeCs: targetCs, setId: standardRef }) {
  const goal = { event, course, targetCs, standardRef, meetPlanId: plan.id, baselineCs: 15000 };
  return timeGoalProgress(goal, swimmer, goalCutOf(goal, [STATE], [plan], TODAY));
}

test('the status is the one that the plainly stated rules give, and every status is met with', async () => {
  const seen = new Set();
  await holds((plan, swimmer) => {
    const status = judged(plan, swimmer)?.status ?? null;
    seen.add(status);
    expect(status).toBe(plainStatus(plan, swimmer));
  });
  expect(seen.size).toBe(10);
});

test('the swim shown counts, its gap is its time minus the cut shown, and its doubts are kept', async () => {
  await holds((plan, swimmer) => {
    const own = judged(plan, swimmer);
    const inTables = tablesOf(plan).flatMap((table) => tableVerdicts(table, swimmer, EVENT));
    for (const { swim, timeCs, gapCs, cut, bonusCut, doubts } of [...inTables, ...(own ? [own] : [])]) {
      if (!swim) {
        expect([timeCs, gapCs]).toEqual([null, null]);
        continue;
      }
      expect([plainCounts(plan, swim), swim.course]).toEqual([true, cut.course]);
      expect([timeCs, gapCs]).toEqual([plainTime(plan, swim), timeCs - cut.timeCs]);
      expect(['unofficial', 'altitude', 'window-unknown'].map((doubt) => doubts.includes(doubt))).toEqual([
        swim.unofficial,
        timeCs !== swim.timeCs,
        plan.windowFrom === null && (gapCs <= 0 || bonusCut !== null),
      ]);
    }
    if (!own) return;
    const counts = (swim) => plainCounts(plan, swim) && plan.courses.includes(swim.course);
    if (swimmer.swims.some(counts)) expect(own.swim).not.toBeNull();
    expect(reasonFor(own, swimmer, TODAY)).not.toMatch(/null|undefined|NaN/);
  });
});

test('the season plan, news, goals, closest cuts and entries agree', async () => {
  await holds((plan, swimmer) => {
    const meet = targetMeet(STATE, plan, TODAY);
    const verdict = verdictOf(meet, swimmer, EVENT);
    expect(verdictsOf(meet, swimmer)).toEqual(verdict ? [verdict] : []);
    if (!verdict) return;
    const held = [...heldCuts({ ladder: [], meets: [meet] }, swimmer).values()];
    expect(held).toMatchObject(isMet(verdict) ? [{ swim: verdict.swim, doubts: verdict.doubts }] : []);
    expect(goalFrom(plan, swimmer, verdict.cut).status === 'achieved').toBe(verdict.status === 'qualified');
    const offers = offersOf(meet, null, swimmer);
    const candidate = { offers, entered: [], away: [], relays: [] };
    expect(pickEvents(entryRules(undefined, 6), candidate, 'strongest')).toEqual(
      isMet(verdict) ? [EVENT] : [],
    );
    expect(entryProblem('Ada', EVENT, offers[0], []) !== null).toBe(verdict.status === 'too-fast');
    const chases = chasesOf({ ladder: null, meets: [meet], saved: [] }, swimmer, TODAY);
    const isChased = ['not-yet', 'bonus', 'too-old'].includes(verdict.status) && verdict.swim;
    expect(closestCuts(chases, swimmer, TODAY).map(({ gapCs }) => gapCs)).toEqual(
      isChased ? [verdict.gapCs] : [],
    );
  });
});

test("a table, the check and national status give the meet's verdict for that course, or say whose cut it is", async () => {
  await holds((plan, swimmer) => {
    const tables = tablesOf(plan);
    const [row] = checkTables(swimmer, tables);
    for (const [column, table] of tables.entries()) {
      const { course } = table.set;
      const expected = plainStatus({ ...plan, courses: [course] }, swimmer);
      const verdicts = tableVerdicts(table, swimmer, EVENT);
      const { status, doubts } = verdicts.at(-1);
      if (!doubts.includes('other-age') && !doubts.includes('age-unknown')) expect(status).toBe(expected);
      if (status !== 'too-fast' && status !== 'cannot-tell')
        expect(doubts.includes('other-course')).toBe(!plan.courses.includes(course));
      expect(row.cells[column]).toEqual(reachedAndNext(verdicts));
      expect(verdictsAcross([table.meet], swimmer, { event: EVENT, course })[0]?.status ?? null).toBe(
        expected,
      );
    }
  });
});

test('a cut that is offered as a goal is not achieved at once, and has a time to start from or none at all', async () => {
  await holds((plan, swimmer) => {
    for (const verdict of tablesOf(plan).flatMap((table) => tableVerdicts(table, swimmer, EVENT))) {
      if (!canBeGoal(verdict, swimmer, TODAY)) continue;
      expect(goalFrom(plan, swimmer, verdict.cut).status).toBe('active');
      expect((verdict.swim ?? verdict.outside?.swim)?.timeCs ?? Infinity).toBeGreaterThan(verdict.cut.timeCs);
    }
  });
});

const WORST_FIRST = ['no-time', 'not-yet', 'too-late', 'too-old', 'bonus', 'window-unknown', 'qualified'];

test('another legal swim never makes a verdict or a goal worse, unless it is too fast, and a DQ undoes it', async () => {
  await holds(anyLegalSwim, (plan, swimmer, swim) => {
    const withSwim = (more) => ({ ...swimmer, swims: [...swimmer.swims, { ...swim, ...more }] });
    const [before, after] = [judged(plan, swimmer), judged(plan, withSwim())];
    expect(judged(plan, withSwim({ dq: true }))).toEqual(before);
    if (!before || swim.timeCs <= 11800) return;
    const [goalBefore, goalAfter] = [swimmer, withSwim()].map((each) => goalFrom(plan, each, before.cut));
    expect(goalAfter.percent).toBeGreaterThanOrEqual(goalBefore.percent);
    expect(goalAfter.currentCs).toBeLessThanOrEqual(goalBefore.currentCs);
    if (after.status === 'cannot-tell') expect(isMet(before)).toBe(false);
    else expect(WORST_FIRST.indexOf(after.status)).toBeGreaterThanOrEqual(WORST_FIRST.indexOf(before.status));
  });
});

test('the ladder and the motivational table reach the same level, with the same gap', async () => {
  const born = fc.constantFrom('2014-01-06', '2014-01-07', 2014, 2016);
  await fc.assert(
    fc.property(born, fc.integer({ min: 5800, max: 9100 }), (birthday, timeCs) => {
      const swimmer = girl(birthday, swimOf('1.00', '2025-11-14', { timeCs }));
      const ladder = ladderOn([MOTIVATIONAL], swimmer, swimmer.swims[0], TODAY);
      const set = MOTIVATIONAL.sets.find(({ id }) => id === ladder.rungs[0].setId);
      const verdicts = tableVerdicts({ meet: meetOfTable(MOTIVATIONAL, [], TODAY), set }, swimmer, '100 FR');
      const { reached, next } = reachedAndNext(verdicts);
      expect([reached?.cut.level, next?.gapCs]).toEqual([ladder.reached?.level, ladder.next?.gapCs]);
      expect(verdicts[0].doubts).toEqual(ladder.ageAssumed ? ['age-unknown'] : []);
    }),
    RUNS,
  );
});
