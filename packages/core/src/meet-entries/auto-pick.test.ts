import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { girl, MOTIVATIONAL, publicationOf, swimOf, TODAY } from '../../test/standards.ts';
import { targetMeet } from '../season-planning/meet.ts';
import { ladderOn } from '../standards/ladder.ts';
import { formatTime } from '../time.ts';
import { pickEvents } from './auto-pick.ts';
import { clubFeeCents, formatDollars } from './fees.ts';
import { additionProblem, entryRules } from './limits.ts';
import { entryProblem, offersOf } from './offers.ts';

const EVENTS = [
  '50 FR',
  '100 FR',
  '200 FR',
  '50 BK',
  '100 BK',
  '50 BR',
  '100 BR',
  '50 FL',
  '100 FL',
  '100 IM',
];
const [CEILING, CUT] = [5000, 6000];
const NO_LIMITS = { total: null, individual: null, relay: null };

const hostEvent = (event, at, { hasCut = false, session = 1, ...more } = {}) => ({
  ...{ number: String(at + 1), sex: 'F', ageMin: 11, ageMax: 12, event, feeCents: 850 },
  ...{ session: String(session), day: Math.ceil(session / 2), order: 3 * at },
  times: hasCut ? [{ course: 'SCY', event, cutCs: CUT, ceilingCs: CEILING }] : [],
  ...more,
});

/** A girl who is 12 at the meet, with a time or none in each event. */
function setUp(
  events,
  times,
  { limits = NO_LIMITS, sessions = [], eventLimit = 18, ageDate = null, ...setup } = {},
) {
  const cuts = events
    .filter((each) => each.times[0]?.cutCs)
    .map(({ event }) => [event, { Qualifying: formatTime(CUT), ceiling: formatTime(CEILING) }]);
  const publication = publicationOf({ id: 'meet' }, { 'SCY F Open': Object.fromEntries(cuts) });
  const details = { firstDay: '2027-03-01', windowFrom: '2026-06-01', courses: ['SCY', 'LCM'], ageDate };
  const meet = targetMeet(publication, details, TODAY);
  const swims = Object.entries(times).flatMap(([event, timeCs]) =>
    timeCs ? swimOf(formatTime(timeCs), '2026-11-14', { event }) : [],
  );
  const swimmer = girl('2014-04-01', ...swims);
  const eventFile = { events, limits, sessions, surcharges: { teamCents: 2500, swimmerCents: 800 } };
  const rules = entryRules({ eventFile, ...setup }, eventLimit);
  const offers = offersOf(meet, eventFile, swimmer);
  const ladderOf = (time) => ladderOn([MOTIVATIONAL], swimmer, time, '2027-03-01');
  const pick = (more = {}, favour = 'strongest') =>
    pickEvents(rules, { offers, entered: [], away: [], relays: [], ladderOf, ...more }, favour);
  return { meet, rules, offers, pick };
}

const anyLimit = fc.option(fc.integer({ min: 1, max: 4 }), { freq: 3 });
const anyLimits = fc.record({ total: anyLimit, individual: anyLimit, relay: anyLimit });
const anySession = fc.integer({ min: 1, max: 4 });
const listOf = (item, length) => fc.array(item, { minLength: length, maxLength: length });

const anyCase = fc.record({
  hosts: listOf(
    fc.record({
      hasCut: fc.boolean(),
      session: anySession,
      order: fc.nat(12),
      sex: fc.constantFrom('F', 'F', 'X', 'M'),
      ageMax: fc.constantFrom(12, 12, null, 11),
    }),
    EVENTS.length,
  ),
  times: listOf(fc.constantFrom(null, 4900, CEILING, 5500, 5900, CUT, 6001, 7000), EVENTS.length),
  total: fc.option(fc.integer({ min: 1, max: 8 })),
  sessionLimits: listOf(anyLimits, 4),
  eventLimit: fc.integer({ min: 1, max: 8 }),
  dayLimit: anyLimit,
  bonus: fc.option(
    fc.record({
      perCut: fc.constantFrom(1, 2),
      most: fc.constantFrom(1, 3),
      needsBonusTime: fc.constant(false),
    }),
  ),
  away: fc.subarray([1, 2, null], { maxLength: 1 }),
  relaySessions: fc.array(anySession, { maxLength: 2 }),
  entered: fc.subarray(EVENTS),
  favour: fc.constantFrom('strongest', 'nearest'),
});

test('a pick passes no limit, enters nobody who is away or ineligible, leaves no place unused and is stable', async () => {
  await fc.assert(
    fc.property(
      anyCase,
      ({ hosts, times, total, sessionLimits, away, relaySessions, entered, favour, ...setup }) => {
        const events = hosts.map((host, at) => ({ ...hostEvent(EVENTS[at], at, host), timeCs: times[at] }));
        const relays = relaySessions.map((session) => hostEvent('200 FR-R', 20, { session }));
        const sessions = sessionLimits.map((limits, at) => ({ number: String(at + 1), limits }));
        const { pick } = setUp(
          events,
          Object.fromEntries(events.map(({ event, timeCs }) => [event, timeCs])),
          {
            ...setup,
            sessions,
            limits: { ...NO_LIMITS, total },
          },
        );

        const isAllowed = ({ sex, ageMax, day, times: [cut], timeCs }) =>
          sex !== 'M' &&
          ageMax !== 11 &&
          !away.includes(null) &&
          !away.includes(day) &&
          !(cut && timeCs && timeCs <= CEILING);
        const missesCut = ({ times: [cut], timeCs }) => cut && !(timeCs && timeCs <= CUT);
        const fitsBeside = (others, host) => {
          const count = (list, key) => list.filter((each) => !key || each[key] === host[key]).length;
          const ofSession = sessionLimits[host.session - 1];
          return [
            [others.length, setup.eventLimit],
            [others.length + relays.length, total],
            [count(others, 'day'), setup.dayLimit],
            [count(others, 'session'), ofSession.individual],
            [count([...others, ...relays], 'session'), ofSession.total],
          ].every(([held, limit]) => held < (limit ?? Infinity));
        };

        const names = pick({ entered, away, relays }, favour);
        const picked = events.filter(({ event }) => names.includes(event));
        for (const host of picked) {
          expect(
            isAllowed(host) &&
              fitsBeside(
                picked.filter((each) => each !== host),
                host,
              ),
          ).toBe(true);
          if (!entered.includes(host.event))
            expect(host.timeCs && (setup.bonus || !missesCut(host))).toBeTruthy();
        }
        if (setup.bonus) {
          const cuts = picked.filter((host) => host.times[0] && !missesCut(host)).length;
          expect(picked.filter(missesCut).length).toBeLessThanOrEqual(
            Math.min(setup.bonus.most, setup.bonus.perCut * cuts),
          );
        }
        const unused = events.filter(
          (host) => !picked.includes(host) && isAllowed(host) && host.timeCs && !missesCut(host),
        );
        expect(unused.filter((host) => fitsBeside(picked, host))).toEqual([]);
        expect(pick({ entered: names, away, relays }, favour)).toEqual(names);
      },
    ),
    { seed: 2027, numRuns: 1000 },
  );
});

test('a swim next to another, or to a relay, is taken only when nothing else is left', () => {
  const events = [1, 3, 9].map((order, at) => hostEvent(EVENTS[at], at, { hasCut: true, order }));
  const times = { '50 FR': 5100, '100 FR': 5200, '200 FR': 5900 };
  const pickOf = (eventLimit, more) => setUp(events, times, { eventLimit }).pick(more);
  expect(pickOf(2)).toEqual(['50 FR', '200 FR']);
  expect(pickOf(3)).toEqual(['50 FR', '100 FR', '200 FR']);
  expect(pickOf(1, { relays: [hostEvent('200 FR-R', 3, { order: 2 })] })).toEqual(['200 FR']);
});

test('with no cuts, the motivational times tell the strongest event from the nearest cut', () => {
  const { pick } = setUp(
    [hostEvent('100 FR', 0), hostEvent('50 BK', 1)],
    { '100 FR': 6300, '50 BK': 3605 },
    { eventLimit: 1 },
  );
  expect([pick({}, 'strongest'), pick({}, 'nearest')]).toEqual([['100 FR'], ['50 BK']]);
});

test('bonus swims are the nearest misses, and one more is refused with the reason', () => {
  const events = EVENTS.slice(0, 3).map((event, at) => hostEvent(event, at, { hasCut: true }));
  const bonus = { perCut: 1, most: 2, needsBonusTime: false };
  const { pick, rules, offers } = setUp(events, { '50 FR': 5900, '100 FR': 7000, '200 FR': 6100 }, { bonus });
  expect(pick()).toEqual(['50 FR', '200 FR']);
  const problemBeside = (...entered) =>
    additionProblem(rules, { name: 'Ada', entered, relays: [] }, offers[1]);
  expect([problemBeside(), problemBeside(offers[0]), problemBeside(offers[0], offers[2])]).toEqual([
    'Ada does not have the cut, and has not earned a bonus swim.',
    null,
    'Ada does not have the cut, and already has 1 bonus swim.',
  ]);
});

test('the age-up date decides the age group, and the narrower of two groups is the one offered', () => {
  const events = [
    hostEvent('50 FR', 0, { ageMin: null, ageMax: null }),
    hostEvent('50 FR', 1),
    hostEvent('50 FR', 2, { ageMin: 13, ageMax: 14 }),
  ];
  const numbersOn = (ageDate) => setUp(events, {}, { ageDate }).offers.map(({ host }) => host.number);
  expect([null, '2027-04-01', '2029-04-01'].map(numbersOn)).toEqual([['2'], ['3'], ['1']]);
});

test("an event with no cut takes the meet's own course first, inside the window, and keeps its too-fast limit", () => {
  const { meet } = setUp([], {});
  const ceiling = { times: [{ course: 'SCY', event: '100 FR', cutCs: null, ceilingCs: 6000 }] };
  const file = { events: [hostEvent('500 FR', 0), hostEvent('100 FR', 1, ceiling)] };
  const swims = [
    swimOf('5:10.00', '2026-07-01', { event: '400 FR', course: 'LCM' }),
    swimOf('5:40.00', '2026-05-31', { event: '500 FR' }),
    swimOf('1:00.00', '2026-11-14'),
  ];
  const [distance, sprint] = offersOf(meet, file, girl('2014-04-01', ...swims));
  expect(distance).toMatchObject({ timeCs: 31000, swim: { course: 'LCM' }, verdict: null });
  expect(entryProblem('Ada', '100 FR', sprint, [])).toBe('Ada is too fast for the 100 Free at this meet.');
  expect(entryProblem('Ada', '500 FR', distance, [1])).toBe('Ada is away for the 500 Free.');
});

test('the club owes each event, each relay and the surcharges', () => {
  const { eventFile } = setUp([], {}).rules;
  const [race, relay] = [{ feeCents: 850 }, { feeCents: 100_000 }];
  expect(formatDollars(clubFeeCents(eventFile, [[race, race], []], [relay]))).toBe('$1,058.00');
});

test('a swimmer whom the coach moves up to the open event is held to its cut', () => {
  const open = hostEvent('50 FR', 1, { hasCut: true, ageMin: null, ageMax: null });
  const file = { events: [hostEvent('50 FR', 0, { hasCut: true }), open] };
  const tables = {
    'SCY F 11-12': { '50 FR': { Qualifying: '32.00' } },
    'SCY F Open': { '50 FR': { Qualifying: '28.00' } },
  };
  const meet = targetMeet(
    publicationOf({ id: 'meet' }, tables),
    { firstDay: '2027-03-01', windowFrom: '2026-06-01' },
    TODAY,
  );
  const swimmer = girl('2014-04-01', swimOf('30.00', '2026-11-14', { event: '50 FR' }));
  expect([[], ['2']].map((chosen) => offersOf(meet, file, swimmer, chosen))).toMatchObject([
    [{ host: { number: '1' }, others: [open], verdict: { status: 'qualified' } }],
    [{ host: open, others: [{ number: '1' }], verdict: { status: 'not-yet', gapCs: 200 } }],
  ]);
});
