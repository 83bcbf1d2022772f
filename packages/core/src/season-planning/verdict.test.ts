import { expect, test } from 'vitest';
import { girl, MOTIVATIONAL, publicationOf, swimOf, TODAY } from '../../test/standards.ts';
import { targetMeet } from './meet.ts';
import { verdictOf, verdictsOf } from './verdict.ts';
import { reasonFor } from './reason.ts';

const SIXTEEN = '2010-07-25';
const FUTURES = publicationOf(
  { id: 'futures', type: 'national', season: '2027', validFrom: '2026-06-01' },
  {
    'SCY F 18U': { '100 FR': { Bonus: '53.00', Qualifying: '51.89' }, '500 FR': { Qualifying: '5:02.59' } },
    'LCM F 18U': {
      '100 FR': { Qualifying: '59.29' },
      '400 FR': { Qualifying: '4:28.79' },
      '400 FR-R': { Qualifying: '4:04.29' },
    },
  },
);

function judged(publication, details, swimmer, event = '100 FR') {
  const meet = targetMeet(publication, details, TODAY);
  const verdict = verdictOf(meet, swimmer, event);
  return verdict && { ...verdict, reason: reasonFor(verdict, swimmer, TODAY) };
}

test('a girl with the 11-12 A time who turns 13 two weeks before an A meet is 2.61 short', () => {
  const maya = girl('2014-02-16', swimOf('1:03.50', '2026-11-14', { meetName: 'Fall Classic' }));
  expect(judged(MOTIVATIONAL, { level: 'A', firstDay: '2027-03-02' }, maya)).toMatchObject({
    status: 'not-yet',
    gapCs: 261,
    reason:
      "1:03.50 SCY (Fall Classic, Nov 14, 2026) is 2.61 short of the 13-14 A time of 1:00.89, which applies at age 13 on the meet's first day, Mar 2, 2027.",
  });
  const dayBefore = { level: 'A', firstDay: '2027-02-15', windowFrom: '2026-01-01' };
  expect(judged(MOTIVATIONAL, dayBefore, maya).status).toBe('qualified');
});

test('it cannot tell while the age at the meet decides the answer, and says what to supply', () => {
  const swim = swimOf('1:03.50', '2026-11-14');
  const aMeet = { level: 'A', firstDay: '2027-03-02' };
  expect(judged(MOTIVATIONAL, aMeet, girl(2014, swim))).toMatchObject({
    status: 'cannot-tell',
    needs: 'birthday',
  });
  expect(judged(MOTIVATIONAL, aMeet, girl(null, swim))).toMatchObject({
    status: 'cannot-tell',
    needs: 'birthday',
  });
  const undated = judged(MOTIVATIONAL, { level: 'A' }, girl('2014-02-16', swim));
  expect(undated).toMatchObject({
    status: 'cannot-tell',
    reason: expect.stringContaining("add the meet's first day"),
  });
  expect(judged(MOTIVATIONAL, aMeet, girl(2014, swimOf('59.00', TODAY))).status).toBe('window-unknown');
});

test.each([
  ['qualified', {}, [swimOf('51.89', '2026-06-01')]],
  ['qualified', {}, [swimOf('55.00', TODAY), swimOf('59.29', '2026-07-01', { course: 'LCM' })]],
  [
    'not-yet',
    { courses: ['SCY'] },
    [swimOf('55.00', TODAY), swimOf('59.29', '2026-07-01', { course: 'LCM' })],
  ],
  ['bonus', {}, [swimOf('51.90', TODAY)]],
  ['too-old', {}, [swimOf('51.00', '2026-05-31')]],
  ['not-yet', {}, [swimOf('52.50', '2026-05-31')]],
  ['too-late', { entryDeadline: '2027-01-05' }, [swimOf('51.00', TODAY)]],
  ['qualified', { entryDeadline: TODAY }, [swimOf('51.00', TODAY)]],
  ['too-late', { firstDay: TODAY }, [swimOf('51.00', TODAY)]],
  ['window-unknown', { firstDay: '2028-07-01' }, [swimOf('51.00', TODAY)]],
  ['no-time', {}, [swimOf('51.00', TODAY, { dq: true }), swimOf('50.00', TODAY, { course: 'SCM' })]],
])('%s, case %#', (status, details, swims) => {
  expect(judged(FUTURES, details, girl(SIXTEEN, ...swims)).status).toBe(status);
});

test('a time too old is explained beside the best one that counts', () => {
  const zoe = girl(SIXTEEN, swimOf('51.50', '2026-03-14'), swimOf('53.10', '2026-11-14'));
  expect(judged(FUTURES, {}, zoe).reason).toBe(
    '51.50 SCY (Mar 14, 2026) meets the 18 & under qualifying time of 51.89, but was swum before the window opened on Jun 1, 2026; the swim that counts, 53.10 SCY (Nov 14, 2026), is 1.21 short of 51.89.',
  );
});

test('a swim over a year after the window opened is not called qualified until its close is known', () => {
  const late = swimOf('51.00', '2027-06-01');
  expect(judged(FUTURES, {}, girl(SIXTEEN, late))).toMatchObject({
    status: 'window-unknown',
    reason: expect.stringContaining('window closes'),
  });
  expect(judged(FUTURES, { entryDeadline: '2027-07-13' }, girl(SIXTEEN, late)).status).toBe('qualified');
  const earlier = swimOf('51.80', '2027-05-31');
  expect(judged(FUTURES, {}, girl(SIXTEEN, late, earlier))).toMatchObject({
    status: 'qualified',
    swim: earlier,
  });
});

test('a later entry deadline does not reopen a published window', () => {
  const closed = { ...FUTURES, validTo: '2027-01-05' };
  expect(judged(closed, { entryDeadline: '2027-02-01' }, girl(SIXTEEN, swimOf('51.00', TODAY))).status).toBe(
    'too-late',
  );
});

test('turning 19 before an undated meet matters only to a swimmer who has the time', () => {
  const statusWith = (time) => judged(FUTURES, {}, girl('2008-05-01', swimOf(time, TODAY))).status;
  expect(['51.00', '55.00'].map(statusWith)).toEqual(['cannot-tell', 'not-yet']);
});

test('a swim kept from a results file says so, and is not called unofficial', () => {
  const kept = girl(SIXTEEN, swimOf('51.00', TODAY, { unofficial: true, file: { name: 'results.pdf' } }));
  expect(judged(FUTURES, {}, kept)).toMatchObject({
    status: 'qualified',
    doubts: ['from-file'],
    reason: expect.stringContaining('from a results file'),
  });
});

test('a typed time counts, and the reason says that it is unofficial', () => {
  const typed = girl(SIXTEEN, swimOf('51.00', TODAY, { unofficial: true }));
  expect(judged(FUTURES, {}, typed)).toMatchObject({
    status: 'qualified',
    reason: expect.stringContaining('unofficial'),
  });
});

test("last year's meet does not take this year's swim", () => {
  const past = { ...FUTURES, season: '2026', validFrom: '2025-06-01' };
  expect(judged(past, {}, girl(SIXTEEN, swimOf('51.00', TODAY))).status).toBe('too-late');
});

test('a time under the ceiling bars the event, even from a course that cannot qualify', () => {
  const regionals = publicationOf(
    { id: 'regionals', validFrom: '2026-06-01' },
    {
      'SCY F Open': { '100 FR': { Qualifying: '1:09.99', ceiling: '55.89' } },
      'LCM F Open': { '100 FR': { Qualifying: '1:19.99', ceiling: '1:03.49' } },
    },
  );
  const yards = swimOf('55.90', TODAY);
  const metres = swimOf('1:03.49', TODAY, { course: 'LCM' });
  expect(judged(regionals, {}, girl(null, yards)).status).toBe('qualified');
  expect(judged(regionals, { courses: ['SCY'] }, girl(null, yards, metres)).status).toBe('too-fast');
});

test('a college B cut is not qualification', () => {
  const college = publicationOf(
    { id: 'college' },
    { 'SCY F Open': { '100 FR': { B: '51.50', A: '49.00' } } },
  );
  expect(judged(college, {}, girl(SIXTEEN, swimOf('51.00', TODAY)))).toMatchObject({
    status: 'bonus',
    gapCs: 200,
  });
});

test('distance events pair across courses, and a swimmer too old for a meet has none', () => {
  const meet = targetMeet(FUTURES, { courses: ['LCM', 'SCY'] }, TODAY);
  const swimmer = girl(SIXTEEN, swimOf('5:00.00', TODAY, { event: '500 FR' }));
  expect(verdictsOf(meet, swimmer).map(({ event }) => event)).toEqual(['100 FR', '400 FR']);
  expect(verdictOf(meet, swimmer, '400 FR')).toMatchObject({ status: 'qualified', cut: { event: '500 FR' } });
  expect(verdictsOf(meet, girl('2005-01-01'))).toEqual([]);
});
