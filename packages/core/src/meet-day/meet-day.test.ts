import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MOTIVATIONAL, publicationOf, swimOf, TODAY } from '../../test/standards.ts';
import { birthWindow } from '../age.ts';
import { earnedBy } from '../news/earned.ts';
import { targetMeet } from '../season-planning/meet.ts';
import { clockOf, readTypedClock } from './clock.ts';
import { heatTimes } from './heat-times.ts';
import { programOf } from './program.ts';
import { sessionsOf, swimsOf } from './sheet.ts';
import { stakesOf } from './stakes.ts';
import { swimChanges } from './update.ts';

const MEET = { name: 'Winter Invite', firstDay: TODAY, lastDay: '2027-01-07', course: 'SCY' };

const entry = (name, eventNumber, heat, more = {}) => ({
  ...{ name, eventNumber, heat, lane: 4, event: '100 FR', round: 'prelim', seedCs: 10000 },
  ...{ startsAt: null, alternate: null, swimsWithFinals: false, relay: null, ...more },
});

function sheetOf(entries, { kind = 'heatSheet', title = 'Prelims', day = 1 } = {}) {
  const events = new Map(
    entries.map(({ eventNumber: number, event, round }) => [
      number,
      { number, event, round, day, session: null },
    ]),
  );
  return { kind, entries, events: [...events.values()], sessions: [{ number: null, title, day }] };
}

const timelineOf = (...events) =>
  sessionsOf(
    {
      kind: 'timeline',
      entries: [],
      events: events.map(([number, startsAt, more]) => ({
        number,
        startsAt,
        event: '100 FR',
        round: 'prelim',
        day: 1,
        session: '1',
        heatCount: 2,
        ...more,
      })),
      sessions: [{ number: '2', title: 'Finals', day: 1 }],
    },
    TODAY,
  );

const ours = (sheet) => swimsOf(sheet, TODAY, ({ name }) => (['ada', 'bo'].includes(name) ? name : null));
const held = (sheet) =>
  ours(sheet).map((swim, index) => ({ ...swim, id: `swim-${index}`, outcome: null, relayCs: null }));

// Every heat takes two minutes: 1:40 and the changeover.
const MORNING = sheetOf([entry('x', '1', 1), entry('ada', '1', 2), entry('y', '2', 1), entry('bo', '2', 2)]);
const [SESSION] = sessionsOf(MORNING, TODAY);
const clocks = (session, ...others) =>
  heatTimes(session, [session, ...others]).map(({ minutes }) => minutes && clockOf(minutes));

describe('the time of a heat', () => {
  test('is unknown until a start is given, and then follows the seeds', () => {
    expect(clocks(SESSION)).toEqual([null, null, null, null]);
    expect(clocks({ ...SESSION, startsAt: '08:30' })).toEqual(['08:30', '08:32', '08:34', '08:36']);
  });

  test('follows the timeline, and a printed start before that', () => {
    const timeline = timelineOf(['1', '09:00'], ['2', '09:20']);
    expect(clocks(SESSION, ...timeline)).toEqual(['09:00', '09:02', '09:20', '09:22']);
    const [printed] = sessionsOf(
      sheetOf([entry('x', '1', 1, { startsAt: '09:05' }), entry('y', '2', 1)]),
      TODAY,
    );
    expect(clocks(printed, ...timeline)).toEqual(['09:05', '09:20']);
  });

  test('never overruns the next known start', () => {
    expect(clocks(SESSION, ...timelineOf(['1', '09:00'], ['2', '09:02']))).toEqual([
      '09:00',
      '09:01',
      '09:02',
      '09:04',
    ]);
  });

  test('moves with the heat in the water, with or without a start', () => {
    const inWater = { eventNumber: '1', heat: 2, at: '10:00' };
    for (const startsAt of ['08:30', null]) {
      const late = { ...SESSION, startsAt, inWater };
      expect(clocks(late).slice(1)).toEqual(['10:00', '10:02', '10:04']);
      expect(heatTimes(late, []).map(({ isOver }) => isOver)).toEqual([true, false, false, false]);
    }
  });

  test('of a timed final’s fastest heat is in the evening', () => {
    const sheet = sheetOf([
      entry('ada', '1', 1, { round: 'final', swimsWithFinals: true }),
      entry('bo', '2', 1),
    ]);
    const timeline = timelineOf(
      ['1', '09:00', { round: 'final', heats: 'slower' }],
      ['2', '09:20'],
      ['1', '17:00', { round: 'final', heats: 'fastest', session: '2' }],
    );
    const program = programOf(
      { meet: MEET, sessions: [...sessionsOf(sheet, TODAY), ...timeline], swims: held(sheet) },
      () => [],
      TODAY,
    );
    expect(program.map(({ swim, minutes }) => `${swim.swimmerId} ${clockOf(minutes)}`)).toEqual([
      'bo 09:20',
      'ada 17:00',
    ]);
  });

  test.each([
    ['830', '08:30'],
    ['5', '17:00'],
    ['5.15 PM', '17:15'],
    ['6:45am', '06:45'],
    ['12 pm', '12:00'],
    ['17:00', '17:00'],
    ['875', null],
    ['25:00', null],
  ])('typed as %s is %s', (typed, clock) => expect(readTypedClock(typed)).toBe(clock));
});

describe('a later sheet', () => {
  const changes = (swims, sheet, hasResult = () => false) =>
    swimChanges(swims, { sheet, swims: ours(sheet), hasResult });
  const NONE = { added: [], changed: [], removed: [] };
  const PSYCH = sheetOf([entry('ada', '1', null, { lane: null, round: null })], {
    kind: 'psychSheet',
    day: null,
  });
  const FINALS = sheetOf([entry('ada', '1', 1, { round: 'final' })], { title: 'Finals' });

  test('gives a psych sheet’s swim its heat, and is not undone by the psych sheet', () => {
    expect(changes(held(PSYCH), MORNING)).toMatchObject({
      added: [{ swimmerId: 'bo' }],
      changed: [{ now: { heat: 2 } }],
    });
    expect(changes(held(MORNING), PSYCH)).toEqual(NONE);
  });

  test('of finals adds a swim beside the prelim', () => {
    expect(changes(held(MORNING), FINALS)).toEqual({ ...NONE, added: ours(FINALS) });
    expect(changes(held(PSYCH), FINALS, () => true)).toEqual({ ...NONE, added: ours(FINALS) });
  });

  test('of timed finals finds the swim that was typed before it', () => {
    const sheet = sheetOf([entry('ada', '1', 1, { round: 'final' })], { title: 'Saturday morning' });
    expect(changes(held(PSYCH), sheet, () => true)).toMatchObject({
      added: [],
      changed: [{ now: { heat: 1 } }],
    });
  });

  test('never removes a swim that has a result, and changes nothing the second time', async () => {
    const rows = fc.uniqueArray(
      fc.tuple(
        fc.constantFrom('ada', 'bo', 'x'),
        fc.constantFrom('1', '2', '3'),
        fc.integer({ min: 1, max: 3 }),
      ),
      {
        selector: ([name, number]) => name + number,
      },
    );
    await fc.assert(
      fc.property(rows, rows, (first, second) => {
        const [before, sheet] = [
          held(sheetOf(first.map((row) => entry(...row)))),
          sheetOf(second.map((row) => entry(...row))),
        ];
        const hasResult = ({ eventNumber }) => eventNumber === '1';
        const { added, changed, removed } = changes(before, sheet, hasResult);
        expect(removed.filter(hasResult)).toEqual([]);
        const kept = before.filter((swim) => !removed.includes(swim));
        const after = [
          ...kept.map((swim) => changed.find((each) => each.held === swim)?.now ?? swim),
          ...added,
        ];
        expect(changes(after, sheet, hasResult)).toEqual(NONE);
      }),
      { seed: 19 },
    );
  });

  test('of a reseed drops a scratched swim', () => {
    const before = held(sheetOf([entry('ada', '1', 1), entry('ada', '2', 1)]));
    expect(changes(before, sheetOf([entry('ada', '1', 1), entry('x', '2', 1)])).removed).toEqual([before[1]]);
  });
});

test('a sheet with no event numbers keeps its order and its times', () => {
  const sheet = sheetOf([
    entry('x', '', 1, { event: '50 BK' }),
    entry('ada', '', 2, { event: '50 BK' }),
    entry('ada', '', 1),
  ]);
  const sessions = sessionsOf(sheet, TODAY).map((session) => ({ ...session, startsAt: '08:30' }));
  const swims = held(sheet);
  const program = programOf({ meet: MEET, sessions, swims }, () => [], TODAY);
  expect(program.map(({ swim, minutes }) => `${swim.event} ${clockOf(minutes)}`)).toEqual([
    '50 BK 08:32',
    '100 FR 08:34',
  ]);
  expect(swimChanges(swims, { sheet, swims: ours(sheet), hasResult: () => false }).added).toEqual([]);
});

test('an official swim takes the place of a typed result, round by round', () => {
  const swims = held(sheetOf([entry('ada', '1', 1, { round: 'final' }), entry('ada', '1', 2)]));
  const official = [
    swimOf('1:02.00', TODAY, { id: 'a', round: 'prelim' }),
    swimOf('1:01.00', '2026-12-01', { id: 'b', round: 'final' }),
  ];
  const program = programOf({ meet: MEET, sessions: [], swims }, () => official, TODAY);
  expect(program.map(({ swim, result, isOver }) => [swim.round, result?.id, isOver])).toEqual([
    ['prelim', 'a', true],
    ['final', undefined, false],
  ]);
});

describe('what a race means', () => {
  const cuts = { 'SCY F 11-12': { '100 FR': { Qualifying: '1:03.49' } } };
  const stateUntil = (entryDeadline) =>
    targetMeet(
      publicationOf({ id: 'State', validFrom: '2026-09-01' }, cuts),
      { firstDay: '2027-03-12', entryDeadline },
      TODAY,
    );
  const sources = { ladder: [MOTIVATIONAL], meets: [stateUntil('2027-03-02')], goals: [] };
  const swimmerWith = (...swims) => ({ sex: 'F', birth: birthWindow({ birthDate: '2014-06-01' }), swims });
  const best = swimOf('1:04.50', '2026-11-14', { id: 'best' });
  const start = { event: '100 FR', course: 'SCY', date: TODAY, firstDay: TODAY };

  test('the stakes are the next level, a meet that would count the swim, and a goal', () => {
    const goals = [{ ...start, targetCs: 6400, currentCs: 6450 }];
    expect(stakesOf(start, swimmerWith(best), { ...sources, goals })).toMatchObject([
      { name: 'the goal', timeCs: 6400 },
      { name: 'A', timeCs: 6399, gapCs: 51 },
      { name: 'State', timeCs: 6349, gapCs: 101 },
    ]);
    expect(
      stakesOf(start, swimmerWith(best), { ...sources, meets: [stateUntil('2027-01-01')] }),
    ).toMatchObject([{ name: 'A' }]);
  });

  test('a meet’s cut that is far off is not at stake', () => {
    const slow = swimmerWith(swimOf('1:20.00', '2026-11-14'));
    expect(stakesOf(start, slow, sources)).toMatchObject([{ name: 'B' }]);
  });

  test('a prelim keeps what it earned, and the final is measured against it', () => {
    const typed = (time, round, more) => swimOf(time, TODAY, { id: round, round, unofficial: true, ...more });
    const [prelim, final] = [typed('1:03.90', 'prelim'), typed('1:03.40', 'final')];
    const swimmer = swimmerWith(best, prelim, final);
    expect(earnedBy(prelim, swimmer, sources)).toMatchObject({
      dropCs: 60,
      cuts: [{ name: 'A', doubts: ['unofficial'] }],
    });
    expect(earnedBy(final, swimmer, sources)).toMatchObject({ dropCs: 50, cuts: [{ name: 'State' }] });
    expect(earnedBy({ ...final, dq: true }, swimmer, sources)).toMatchObject({ isBest: false, cuts: [] });
  });
});
