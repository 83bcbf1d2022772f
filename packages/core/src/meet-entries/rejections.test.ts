import { expect, test } from 'vitest';
import { hostRejections } from './rejections.ts';

const BAND = { ageMin: 11, ageMax: 12 };
const NO_LIMITS = { total: null, individual: null, relay: null };
const event = (number, name, times = []) => ({ number, event: name, sex: 'F', ...BAND, session: '1', times });
const race = (number, name, seed = null) => ({ number, event: name, ...BAND, seed });

function sound() {
  const [ada, bea] = ['Ada', 'Bea'].map((givenName) => ({
    ...{ givenName, familyName: 'Quill', middleInitial: null, sex: 'F', age: 12 },
    ...{ birthDate: '2014-06-01', memberId: givenName, races: [] },
  }));
  ada.races = [race('1', '50 FR', { timeCs: 3009, course: 'SCY', date: '2026-01-01' }), race('3', '50 BK')];
  const relay = { ...race('5', '200 FR-R'), sex: 'F', letter: 'A', legs: [ada, bea, null, null] };
  const entries = {
    writtenOn: '2027-03-09',
    contact: { name: 'Cy Coach', phone: '555-010-0100' },
    team: { name: 'Otters', code: 'OTT', lsc: 'CO' },
    swimmers: [ada],
    relays: [relay],
  };
  const rules = {
    events: [
      event('1', '50 FR', [{ course: 'SCY', cutCs: 3009, ceilingCs: 2709 }]),
      event('3', '50 BK'),
      event('5', '200 FR-R'),
    ],
    sessions: [{ number: '1', limits: { ...NO_LIMITS, total: 3 } }],
    limits: { total: 3, individual: 2, relay: 1 },
    ...{ courses: ['SCY', 'LCM'], entryDeadline: '2027-03-09', timesSince: '2026-01-01' },
  };
  return { entries, rules, ada, bea, relay, free: ada.races[0] };
}

test('entries that are exactly at every limit pass, and a bonus swim needs no cut', () => {
  const { entries, rules, free } = sound();
  expect(hostRejections(entries, rules)).toEqual([]);
  Object.assign(free, { isBonus: true, seed: null });
  expect(hostRejections(entries, rules)).toEqual([]);
});

test.each([
  ["The file needs a contact's name and phone number.", ({ entries }) => (entries.contact.phone = null)],
  ['Otters has no team code.', ({ entries }) => (entries.team.code = null)],
  ['Entries closed on Mar 9, 2027.', ({ entries }) => (entries.writtenOn = '2027-03-10')],
  ['Bea Quill has no birth date.', ({ bea }) => (bea.birthDate = null)],
  ['Bea Quill has the same member id as Ada Quill.', ({ bea }) => (bea.memberId = 'Ada')],
  ['Ada Quill is entered twice in one event.', ({ ada, free }) => (ada.races[1] = free)],
  ['Ada Quill is in 2 individual events, and the limit is 1.', ({ rules }) => (rules.limits.individual = 1)],
  [
    'Ada Quill is in 3 events in session 1, and the limit is 2.',
    ({ rules }) => (rules.sessions[0].limits.total = 2),
  ],
  ["Ada Quill, 50 Free: the meet's event 7 is another event.", ({ free }) => (free.number = '7')],
  ['Ada Quill, 50 Free: it has no event number.', ({ free }) => (free.number = null)],
  ['Ada Quill, 50 Free: event 1 is for the other sex.', ({ rules }) => (rules.events[0].sex = 'M')],
  ['Ada Quill, 50 Free: 30.10 misses the cut, 30.09.', ({ free }) => (free.seed.timeCs = 3010)],
  ['Ada Quill, 50 Free: 27.09 is too fast, as the limit is 27.09.', ({ free }) => (free.seed.timeCs = 2709)],
  ['Ada Quill, 50 Free: 30.09 was swum before Jan 1, 2026.', ({ free }) => (free.seed.date = '2025-12-31')],
  ['Ada Quill, 50 Free: the meet does not take LCM times for it.', ({ free }) => (free.seed.course = 'LCM')],
  [
    'Ada Quill, 50 Free: it needs a qualifying time, and is entered with no time.',
    ({ free }) => (free.seed = null),
  ],
  ['11-12 200 Free Relay A: it is for 11-12, and Bea is 13.', ({ bea }) => (bea.age = 13)],
  ['11-12 200 Free Relay A: one swimmer has two legs.', ({ relay, bea }) => (relay.legs[2] = bea)],
  [
    'Bea Quill is in two relays of one event.',
    ({ entries, relay }) => entries.relays.push({ ...relay, letter: 'B' }),
  ],
])('%s', (message, spoil) => {
  const all = sound();
  spoil(all);
  expect(hostRejections(all.entries, all.rules).map((each) => each.message)).toContain(message);
});
