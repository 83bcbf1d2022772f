import { expect, test } from 'vitest';
import { girl, MOTIVATIONAL, publicationOf, swimOf, TODAY } from '../../test/standards.ts';
import { canBeGoal, goalCutOf } from '../goals/goal-cut.ts';
import { baselineFor, timeGoalProgress } from '../goals/time-goal.ts';
import { isOver, meetOfTable, targetMeet } from './meet.ts';
import { reasonFor, verdictLine } from './reason.ts';
import { checkTables } from './table-verdicts.ts';
import { verdictOf } from './verdict.ts';

const SIXTEEN = '2010-07-25';
const OPEN = publicationOf(
  { id: 'open', season: '2027', validFrom: '2026-06-01' },
  {
    'SCY F 18U': { '100 FR': { Bonus: '49.69' } },
    'SCY F Open': {
      '100 FR': { Qualifying: '48.99' },
      '200 FR': { Qualifying: '1:47.00' },
      '1650 FR': { Qualifying: '16:30.00' },
    },
    'LCM F Open': { '100 FR': { Qualifying: '55.79' } },
  },
);
const judged = (details, ...swims) =>
  verdictOf(targetMeet(OPEN, details, TODAY), girl(SIXTEEN, ...swims), swims[0].event);
const checked = (publication, set, swimmer) =>
  checkTables(swimmer, [{ meet: meetOfTable(publication, [], TODAY), set }])[0].cells[0];

test('the check of an 18 & under table counts the open cut that applies to her too', () => {
  const { reached, next } = checked(OPEN, OPEN.sets[0], girl(SIXTEEN, swimOf('48.50', TODAY)));
  expect([verdictLine(reached), reached.cut.timeCs, next]).toEqual(['Qualified', 4899, null]);
});

test('the check marks a table that she has aged out of, and a typed time', () => {
  const swimmer = girl(SIXTEEN, swimOf('1:00.00', TODAY, { unofficial: true }));
  expect(verdictLine(checked(MOTIVATIONAL, MOTIVATIONAL.sets[2], swimmer).reached)).toBe(
    'Achieved (another age’s cut, unofficial time)',
  );
});

test('a time too old does not hide the swim that counts, in its own course or another', () => {
  const old = swimOf('48.50', '2026-03-14');
  const metres = swimOf('58.00', '2026-07-01', { course: 'LCM' });
  const verdict = judged({}, old, metres);
  expect(verdict).toMatchObject({ swim: metres, cut: { timeCs: 5579 }, outside: { swim: old } });
  expect(verdictLine(verdict)).toBe('Time too old, 2.21 to go');
  expect(judged({}, swimOf('53.80', '2026-03-14'), swimOf('56.33', TODAY))).toMatchObject({
    timeCs: 5633,
    gapCs: 734,
  });
});

test('with every swim outside the window, none is quoted as if it counted', () => {
  const verdict = judged({}, swimOf('55.00', '2026-03-14'));
  expect([verdictLine(verdict), reasonFor(verdict, girl(SIXTEEN), TODAY)]).toEqual([
    'No swim counts yet',
    'No swim counts yet toward the qualifying time of 48.99: every one so far is outside the qualifying window.',
  ]);
});

test('a table of one age is named as an age', () => {
  const single = publicationOf({ id: 'single' }, { 'SCY F 16': { '100 FR': { Qualifying: '54.00' } } });
  const swimmer = girl(SIXTEEN, swimOf('55.00', TODAY));
  const verdict = verdictOf(targetMeet(single, { ageDate: TODAY }, TODAY), swimmer, '100 FR');
  expect(reasonFor(verdict, swimmer, TODAY)).toContain('1.00 short of the age 16 qualifying time of 54.00');
});

test("last year's unconfirmed cuts are no flat Qualified", () => {
  const meet = targetMeet(
    { ...OPEN, season: '2026', confirmed: false },
    { firstDay: '2027-03-01', windowFrom: '2026-06-01' },
    TODAY,
  );
  expect(verdictLine(verdictOf(meet, girl(SIXTEEN, swimOf('48.50', TODAY)), '100 FR'))).toBe(
    'Qualified (an earlier year’s cuts, unconfirmed cuts)',
  );
});

test.each([
  ['200 FR', '1:48.20', 5280, {}, 'Qualified (adjusted for altitude)'],
  ['200 FR', '1:48.21', 5280, {}, '0.01 to go (adjusted for altitude)'],
  ['1650 FR', '16:53.00', 5280, {}, 'Qualified (adjusted for altitude)'],
  ['200 FR', '1:47.50', 3000, {}, 'Qualified (adjusted for altitude)'],
  ['200 FR', '1:47.50', 2999, {}, '0.50 to go'],
  ['100 FR', '49.80', 7000, {}, '0.81 to go'],
  ['200 FR', '1:48.20', 5280, { ignoresAltitude: true }, '1.20 to go'],
])('a %s of %s at %i feet, with the rules %j, reads "%s"', (event, time, altitudeFeet, details, line) => {
  expect(verdictLine(judged(details, swimOf(time, TODAY, { event, altitudeFeet })))).toBe(line);
});

test('an age-up date decides the age in place of the first day', () => {
  const details = { level: 'A', firstDay: '2027-03-02', ageDate: '2026-12-31', windowFrom: '2026-01-01' };
  const swimmer = girl('2014-02-16', swimOf('1:03.50', TODAY));
  expect(verdictOf(targetMeet(MOTIVATIONAL, details, TODAY), swimmer, '100 FR').status).toBe('qualified');
});

test("a table goes by the next of the user's meets with its cuts, and a meet is over after five days", () => {
  const plans = ['2026-12-01', '2027-07-01', '2027-01-02'].map((firstDay) => ({
    id: firstDay,
    publicationId: 'open',
    firstDay,
  }));
  expect(plans.map((plan) => isOver(plan, TODAY))).toEqual([true, false, false]);
  expect([TODAY, '2027-01-07'].map((day) => meetOfTable(OPEN, plans, day).planId)).toEqual([
    '2027-01-02',
    '2027-07-01',
  ]);
});

function goalOf(publication, cut, start, swimmer) {
  const terms = { ...cut, targetCs: cut.timeCs, standardRef: cut.setId, meetPlanId: null };
  const baseline = baselineFor(terms, [start], TODAY);
  return timeGoalProgress({ ...terms, ...baseline }, swimmer, goalCutOf(terms, [publication], [], TODAY));
}

test('a cut swum too late is no goal, and one too old is a goal to swim it again', () => {
  const [old, inside] = [swimOf('48.50', '2026-03-14'), swimOf('50.00', '2026-11-14')];
  const isOffered = (details, ...swims) =>
    canBeGoal(judged(details, ...swims), girl(SIXTEEN, ...swims), TODAY);
  expect(isOffered({ entryDeadline: '2026-12-01' }, swimOf('48.50', TODAY), inside)).toBe(false);
  expect([isOffered({}, old), isOffered({}, old, inside)]).toEqual([false, true]);

  const goalWith = (...swims) =>
    goalOf(OPEN, judged({}, old, inside).cut, inside, girl(SIXTEEN, old, inside, ...swims));
  expect(goalWith()).toMatchObject({ status: 'active', currentCs: 5000 });
  expect(goalWith(swimOf('48.99', TODAY))).toMatchObject({ status: 'achieved', currentCs: 4899 });
});

test('a goal from an 11-12 cut is not achieved by swimming the time at 13', () => {
  const start = swimOf('1:05.00', '2026-10-03');
  const cut = { event: '100 FR', course: 'SCY', timeCs: 6399, setId: MOTIVATIONAL.sets[1].id };
  const goalWith = (date) =>
    goalOf(MOTIVATIONAL, cut, start, girl('2013-12-01', start, swimOf('1:03.50', date)));
  expect(goalWith('2026-11-30')).toMatchObject({ status: 'achieved', percent: 100 });
  expect(goalWith('2026-12-01')).toMatchObject({ status: 'active', percent: 99, currentCs: 6350 });
});
