import { expect, test } from 'vitest';
import { girl, MOTIVATIONAL, publicationOf, swimOf, TODAY } from '../../test/standards.ts';
import { eventsAtAgeUp, nextAgeUp } from './birthday.ts';
import { chasesOf, closestCuts } from './closest-cuts.ts';
import { estimatedCuts } from './estimates.ts';
import { targetMeet } from './meet.ts';
import { verdictOf } from './verdict.ts';
import { meetsOpenTo, suggestMeets } from './suggestions.ts';

const TWELVE = '2014-02-16';
const meetOf = (facts, levels, scope = 'SCY F 11-14') =>
  targetMeet(
    publicationOf({ validFrom: '2026-06-01', ...facts }, { [scope]: { '100 FR': levels } }),
    {},
    TODAY,
  );

test('the next age-up is counted in days only once the birthday is known', () => {
  expect(nextAgeUp(girl(TWELVE).birth, TODAY)).toMatchObject({ age: 13, days: 41 });
  expect(nextAgeUp(girl(TWELVE).birth, '2027-02-16')).toMatchObject({ age: 15, latest: '2029-02-16' });
  expect(nextAgeUp(girl('2016-02-29').birth, TODAY).latest).toBe('2027-03-01');
  expect(nextAgeUp(girl(2015).birth, TODAY)).toMatchObject({ days: null, earliest: '2028-01-01' });
  expect(nextAgeUp(girl('2005-01-01').birth, TODAY)).toBeNull();
});

test('the birthday planner tells cuts kept from cuts lost, and what is within reach first', () => {
  const plan = (...swims) => {
    const swimmer = girl(TWELVE, ...swims);
    return eventsAtAgeUp([MOTIVATIONAL], swimmer, nextAgeUp(swimmer.birth, TODAY), TODAY);
  };
  expect(plan(swimOf('1:03.50', TODAY), swimOf('32.00', TODAY, { event: '50 BK' }))).toMatchObject([
    { outcome: 'lost', after: { reached: { level: 'BB' } }, withinReach: null },
    { outcome: null, after: null, withinReach: { level: 'AA', gapCs: 21 } },
  ]);
  expect(plan(swimOf('1:05.00', TODAY))).toMatchObject([{ outcome: 'kept', withinReach: { level: 'A' } }]);
});

test('closest cuts go by the share to drop, from swims that count, beside the recent drop', () => {
  const swimmer = girl(
    TWELVE,
    swimOf('1:04.10', '2026-03-01'),
    swimOf('1:05.00', '2026-11-14'),
    swimOf('34.00', '2026-02-01', { event: '50 BK' }),
    swimOf('33.49', '2026-11-14', { event: '50 BK' }),
  );
  const meets = [
    meetOf({ id: 'state' }, { Qualifying: '1:04.20' }),
    meetOf({ id: 'tiers' }, { Silver: '1:10.00', Gold: '1:02.00' }),
  ];
  const closest = closestCuts(
    chasesOf({ ladder: MOTIVATIONAL, meets, saved: [] }, swimmer, TODAY),
    swimmer,
    TODAY,
  );
  expect(closest.map((each) => [each.cut.level, each.gapCs, each.perLengthCs, each.recentDropCs])).toEqual([
    ['A', 11, 3, 0],
    ['A', 30, 15, 51],
    ['Qualifying', 80, 20, 0],
    ['Gold', 300, 75, 0],
  ]);
});

test('a yards time suggests a long course cut, and never earns it', () => {
  const swimmer = girl(TWELVE, swimOf('1:03.50', TODAY));
  const zones = meetOf({ id: 'zones' }, { Qualifying: '1:13.00' }, 'LCM F 11-14');
  const chases = chasesOf({ ladder: MOTIVATIONAL, meets: [zones], saved: [] }, swimmer, TODAY);
  expect(estimatedCuts(chases, swimmer)).toMatchObject([
    { meet: zones, cut: { course: 'LCM', level: 'Qualifying' }, from: { course: 'SCY' }, estimateCs: 7209 },
    { meet: { isMeet: false }, cut: { course: 'LCM', level: 'AA' } },
  ]);
  expect(verdictOf(zones, swimmer, '100 FR').status).toBe('no-time');
});

test('suggestions fit the place, age, edition and level, with the home LSC first', () => {
  const home = { lsc: 'PC', zone: null };
  const near = { Qualifying: '1:03.00' };
  const meets = [
    meetOf({ id: 'hard', lsc: 'PC' }, { Qualifying: '51.89' }),
    meetOf({ id: 'easy', lsc: 'PC' }, { Qualifying: '1:10.00' }),
    meetOf({ id: 'last year', zone: 'Western', season: '2026', validFrom: null }, near),
    meetOf({ id: 'zones', zone: 'Western', series: 'zones', season: '2027' }, near),
    meetOf({ id: 'old zones', zone: 'Western', series: 'zones', season: '2026' }, near),
    meetOf({ id: 'next door', zone: 'Western', lsc: 'SN' }, near),
    meetOf({ id: 'back east', zone: 'Eastern' }, near),
    meetOf({ id: 'seniors', lsc: 'PC' }, near, 'SCY F 15+'),
    meetOf({ id: 'out of reach' }, { Qualifying: '51.89' }),
  ];
  const open = meetsOpenTo(
    meets.map((meet) => meet.publication),
    home,
    12,
  );
  const candidates = meets.filter((meet) => open.includes(meet.publication));
  const suggested = suggestMeets(candidates, girl(TWELVE, swimOf('1:03.50', TODAY)), home);
  expect(suggested.map(({ meet }) => meet.name)).toEqual(['easy', 'zones', 'last year', 'hard']);
  expect(suggestMeets(candidates, girl(TWELVE), home).map(({ meet }) => meet.name)).toEqual(['hard', 'easy']);
});
