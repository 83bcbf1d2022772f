import { expect, test } from 'vitest';
import { girl, publicationOf, swimOf, TODAY } from '../../test/standards.ts';
import { pickEvents } from './entries.ts';
import { targetMeet } from './meet.ts';
import { qualifications } from './qualification.ts';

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
const standings = qualifications(
  targetMeet(publication, { firstDay: '2027-03-01' }, TODAY),
  girl('2014-02-16', ...swims),
);

test('the pick takes the times furthest under the cut, official ones first, and no bonus or barred event', () => {
  expect(pickEvents(standings, [], 2)).toEqual(['100 FR', '50 BK']);
  expect(pickEvents(standings, [], 6)).toEqual(['50 FR', '100 FR', '50 BK', '50 FL']);
});

test("the pick keeps the coach's own choices, unless they are barred or over the limit", () => {
  expect(pickEvents(standings, ['100 BK', '50 BR'], 2)).toEqual(['100 FR', '100 BK']);
  expect(pickEvents(standings, ['50 FR', '50 BK', '100 BK'], 1)).toEqual(['50 BK']);
});
