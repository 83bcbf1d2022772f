import readWorkbook from 'read-excel-file/node';
import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { grantTeam } from '../../browse/teams/coach-grants.ts';
import { importFeed } from '../../results/import/import-reading.ts';

const girl = (id, birthDate = '2014-06-01', teamId = 'ours') => ({
  id,
  name: `${id} Test`,
  sex: 'F',
  birthDate,
  teamId,
});
const SWIMMERS = [
  ...['Ada', 'Bea', 'Cat', 'Dee'].map((id) => girl(id)),
  girl('Old', '2014-03-01'),
  girl('Eve', undefined, 'theirs'),
];
const swim = (meetId, date, event, course, timeCs) => ({
  swimmerId: 'Ada',
  meetId,
  date,
  event,
  course,
  timeCs,
});
const setOf = (course, cuts) => ({
  course,
  sex: 'F',
  times: Object.entries(cuts).map(([event, timeCs]) => ({ event, level: 'Qualifying', timeCs })),
});

const server = await testServer({ cleanUp: afterAll });
await importFeed(server, {
  teams: ['ours', 'theirs'].map((id) => ({ id, name: id })),
  swimmers: SWIMMERS,
  meets: [
    { id: 'spring', name: 'Spring', startDate: '2026-03-14', course: 'SCY' },
    { id: 'denver', name: 'Denver', startDate: '2026-07-11', course: 'LCM', altitudeFeet: 5280 },
  ],
  swims: [
    swim('spring', '2026-03-14', '100 FR', 'SCY', 5900),
    swim('denver', '2026-07-11', '100 FR', 'LCM', 7100),
    swim('denver', '2026-07-11', '400 FR', 'LCM', 30400),
  ],
  publications: [
    {
      id: 'state',
      name: 'State',
      type: 'lsc',
      confirmed: true,
      sets: [
        setOf('SCY', { '100 FR': 6000, '500 FR': 34000 }),
        setOf('LCM', { '100 FR': 6900, '400 FR': 30000 }),
      ],
    },
  ],
});

async function newCoach(events) {
  const coach = await server.signUp({ premium: true });
  await grantTeam(server.db, coach.user.id, 'ours');
  await coach.post('/users/me/savedSwimmers', { swimmerIds: SWIMMERS.map(({ id }) => id) });
  const dates = { publicationId: 'state', firstDay: '2027-03-01', windowFrom: '2026-06-01' };
  const setRules = (rules) => coach.put('/users/me/meetPlans/state', { ...dates, ...rules });
  await setRules({});
  await coach.put('/users/me/meetEntries/state', { swimmers: [{ swimmerId: 'Ada', events }] });
  const file = async (kind) => (await coach.get(`/users/me/meetEntries/state/${kind}`)).body;
  return {
    ...coach,
    setRules,
    sdif: () => file('sdif/ours').then(({ base64, notes }) => ({ text: atob(base64), notes })),
    async rows() {
      const [entries] = await readWorkbook(Buffer.from((await file('spreadsheet')).base64, 'base64'));
      return entries.data.slice(1).map((row) => [5, 6, 7, 12].map((at) => row[at]).join('|'));
    },
  };
}

test('both files enter the swim that counts, past an older cut in another course, and adjust it for altitude', async () => {
  const coach = await newCoach(['100 FR', '500 FR']);
  expect(await coach.rows()).toEqual([
    '100 Free|1:11.00|LCM|Time too old, 2.00 to go',
    '500 Free|4:59.00|LCM|Qualified (adjusted for altitude)',
  ]);
  const { text, notes } = await coach.sdif();
  expect(text).toMatch(/1:11\.00L[^]*4:59\.00L/);
  expect(notes).toContain('Entered on a time adjusted for altitude: Ada Test.');

  await coach.setRules({ ignoresAltitude: true });
  expect((await coach.rows())[1]).toBe('500 Free|5:04.00|LCM|4.00 to go');
});

test('a 500 Free is one entry in the 400 once the meet is in metres, and an unknown window is told', async () => {
  const coach = await newCoach(['400 FR', '500 FR']);
  await coach.setRules({ courses: ['LCM'], windowFrom: null });
  expect(await coach.rows()).toEqual([
    '400 Free|4:59.00|LCM|Time met, window unknown (adjusted for altitude)',
  ]);
  expect((await coach.sdif()).notes).toContain(
    'Entered on a time that may be outside the qualifying window: Ada Test.',
  );
});

test.each([
  ['Dee', null],
  ['Old', 'Old Test is 13 at the meet, not 11-12'],
  [null, 'it has 3 of its 4 swimmers'],
  ['Eve', 'its swimmers are of different clubs'],
])('a relay anchored by %s is in the entries file only if it is legal', async (anchor, problem) => {
  const coach = await newCoach(['100 FR']);
  const lineups = [['Ada', 'Bea', 'Cat', anchor]];
  await coach.put('/users/me/relayEntries/state', { event: '200 FR-R', sex: 'F', ages: '11-12', lineups });
  const { text, notes } = await coach.sdif();
  expect(/^E0/m.test(text)).toBe(!problem);
  expect(notes.filter((note) => note.includes('Relay'))).toEqual(
    problem ? [`Left out: F 11-12 200 Free Relay A, as ${problem}.`] : [],
  );
});
