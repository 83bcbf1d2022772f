import { expect, test } from 'vitest';
import { girl, publicationOf, swimOf, TODAY } from '../../test/standards.ts';
import { pickEvents } from '../meet-entries/auto-pick.ts';
import { entryRules } from '../meet-entries/limits.ts';
import { entryProblem, offersOf } from '../meet-entries/offers.ts';
import { enteredEvents, relayEntryOf } from './entries.ts';
import { targetMeet } from './meet.ts';

const TIMES = {
  '50 FR': '59.00',
  '100 FR': '57.00',
  '50 BK': '58.00',
  '100 BK': '1:00.50',
  '50 BR': '40.00',
  '50 FL': '51.00',
};
const cuts = { Bonus: '1:01.00', Qualifying: '1:00.00', ceiling: '50.00' };
const publication = publicationOf(
  { id: 'regionals', validFrom: '2026-06-01' },
  { 'SCY F Open': Object.fromEntries(Object.keys(TIMES).map((event) => [event, cuts])) },
);
const swims = Object.entries(TIMES).map(([event, time]) =>
  swimOf(time, '2026-11-14', { event, unofficial: event === '50 FL' }),
);
const offers = offersOf(
  targetMeet(publication, { firstDay: '2027-03-01' }, TODAY),
  null,
  girl('2014-02-16', ...swims),
);
const pick = (entered, limit) =>
  pickEvents(entryRules(undefined, limit), { offers, entered, away: [], relays: [] }, 'strongest');

test('the pick takes the times furthest under the cut, official ones first, and no bonus or barred event', () => {
  expect(pick([], 2)).toEqual(['100 FR', '50 BK']);
  expect(pick([], 6)).toEqual(['50 FR', '100 FR', '50 BK', '50 FL']);
});

test("the pick keeps the coach's own choices, unless they are barred or over the limit", () => {
  expect(pick(['100 BK', '50 BR'], 2)).toEqual(['100 FR', '100 BK']);
  expect(pick(['50 FR', '50 BK', '100 BK'], 1)).toEqual(['50 BK']);
});

test('an event that is barred or not offered cannot be entered', () => {
  const problemIn = (event) =>
    entryProblem(
      'Ada',
      event,
      offers.find((each) => each.event === event),
      [],
    );
  expect(['100 BK', '50 BR', '200 IM'].map(problemIn)).toEqual([
    null,
    'Ada is too fast for the 50 Breast at this meet.',
    "This meet has no 200 IM for Ada's age.",
  ]);
});

test('a 500 Free is one entry in the 400 once the meet is in metres', () => {
  const meet = targetMeet(publication, { courses: ['LCM'] }, TODAY);
  expect(enteredEvents(meet, ['500 FR', '50 FR', '400 FR'])).toEqual(['50 FR', '400 FR']);
});

test('a relay needs four swimmers of one club who fit its sex and its ages at the meet', () => {
  const meet = targetMeet(publication, { firstDay: '2027-03-01' }, TODAY);
  let count = 0;
  const leg = (born = '2014-03-02', more = {}) => ({
    ...girl(
      born,
      swimOf('30.00', TODAY, { event: '50 FR' }),
      swimOf('28.00', '2026-05-31', { event: '50 FR' }),
    ),
    id: `swimmer-${count++}`,
    name: 'Ada',
    teamId: 'ours',
    ...more,
  });
  const withLast = (last, sex = 'F') =>
    relayEntryOf(meet, { event: '200 FR-R', sex, ageMin: 11, ageMax: 12 }, [leg(), leg(), leg(), last]);
  expect(withLast(leg())).toMatchObject({ problems: [], timeCs: 12000 });
  expect(
    [leg('2014-03-01'), undefined, leg(undefined, { teamId: 'theirs' }), leg(undefined, { sex: 'M' })].map(
      (last) => withLast(last).problems,
    ),
  ).toEqual([
    ['Ada is 13 at the meet, not 11-12'],
    ['it has 3 of its 4 swimmers'],
    ['its swimmers are of different clubs'],
    ["Ada is not of this relay's sex"],
  ]);
  const same = leg();
  const race = { event: '200 FR-R', sex: 'F', ageMin: 11, ageMax: 12 };
  expect(relayEntryOf(meet, race, [same, leg(), leg(), { ...same }]).problems).toEqual([
    'Ada is on two legs',
  ]);
  expect(withLast(leg(undefined, { sex: 'M' }), 'X').problems).toEqual([
    'a mixed relay needs two of each sex',
  ]);
});
