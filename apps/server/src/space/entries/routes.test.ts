import readWorkbook from 'read-excel-file/node';
import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { mergeSwimmers } from '../../results/curation/decisions.ts';
import { importFeed } from '../../results/import/import-reading.ts';
import { grantTeam } from '../../browse/teams/coach-grants.ts';

const EVENTS = ['50 FR', '100 FR', '200 FR'];
const person = (id, name, teamId = 'ours') => ({
  id,
  name,
  sex: 'F',
  birthDate: '2014-02-16',
  memberId: `${id.toUpperCase()}1234567`,
  teamId,
});
const SWIMMERS = [
  person('ada', 'Ada van Test'),
  person('bea', '=SUM(A1) Bell'),
  person('cat', 'Cat Cole'),
  person('dee', 'Dee Dale'),
  person('eve', 'Eve Else', 'theirs'),
];
const IDS = SWIMMERS.map(({ id }) => id);
const setOf = (ageGroup, timeCs) => ({
  course: 'SCY',
  sex: 'F',
  ageGroup,
  times: EVENTS.map((event, index) => ({ event, level: 'Qualifying', timeCs: timeCs * 2 ** index })),
});

const server = await testServer({ cleanUp: afterAll });
await importFeed(server, {
  teams: [
    { id: 'ours', name: 'Our Aquatics', lsc: 'PC' },
    { id: 'theirs', name: 'Their Aquatics', lsc: 'PC' },
  ],
  swimmers: [...SWIMMERS, person('twin', 'Tia Twin'), person('twin2', 'Tea Twin')],
  meets: [{ id: 'fall', name: 'Fall Open', startDate: '2026-11-14', course: 'SCY' }],
  swims: IDS.map((swimmerId) => ({
    swimmerId,
    meetId: 'fall',
    event: '50 FR',
    course: 'SCY',
    timeCs: 2900,
    date: '2026-11-14',
  })),
  publications: [
    {
      id: 'state',
      name: 'State',
      type: 'lsc',
      validFrom: '2026-06-01',
      sets: [setOf('11-12', 3000), setOf('13-14', 2800)],
    },
  ],
});

async function newCoach({ granted = false, swimmerIds = IDS } = {}) {
  const coach = await server.signUp({ premium: true });
  if (granted) await grantTeam(server.db, coach.user.id, 'ours');
  await coach.post('/users/me/savedSwimmers', { swimmerIds });
  return {
    ...coach,
    list: async (name) => (await coach.get(`/users/me/${name}`)).body.items,
    enter: (events) =>
      coach.put('/users/me/meetEntries/state', {
        swimmers: Object.entries(events).map(([swimmerId, entered]) => ({ swimmerId, events: entered })),
      }),
    relay: (...lineups) =>
      coach.put('/users/me/relayEntries/state', { event: '200 FR-R', sex: 'F', ages: '11-12', lineups }),
    startOn: (firstDay) => coach.put('/users/me/meetPlans/state', { publicationId: 'state', firstDay }),
  };
}

test('a roster is saved in one step, twice without harm, and only on Premium', async () => {
  const coach = await newCoach({ swimmerIds: ['ada', 'nobody'] });
  await coach.put('/users/me/savedSwimmers/ada/birthday', { birthday: '2014-03-01' });
  await coach.post('/users/me/savedSwimmers', { swimmerIds: IDS });
  const saved = await coach.list('savedSwimmers');
  expect(saved.map(({ id }) => id)).toEqual(IDS);
  expect(saved[0].enteredBirthday).toBe('2014-03-01');

  const free = await server.signUp();
  expect((await free.post('/users/me/savedSwimmers', { swimmerIds: IDS })).body.error.code).toBe(
    'premium_only',
  );
});

test('entries keep to the limit as a whole, can come back under a lowered one, and go with the meet', async () => {
  const coach = await newCoach();
  await coach.enter({ ada: EVENTS });
  await coach.put('/users/me/entryLimits/state', { eventLimit: 1 });
  const refused = await coach.enter({ cat: ['50 FR'], dee: EVENTS });
  expect(refused.body.error.message).toBe('Dee Dale would have 3 events, and the limit is 1');
  expect((await coach.get('/users/me/meetEntries/state/spreadsheet')).body.error.message).toMatch(
    /^Ada van Test has 3/,
  );

  await coach.enter({ ada: EVENTS.slice(1), nobody: ['50 FR'] });
  expect(await coach.list('meetEntries')).toMatchObject([{ swimmerId: 'ada', events: ['100 FR', '200 FR'] }]);
  expect(await (await newCoach()).list('meetEntries')).toEqual([]);
  await coach.delete('/users/me/meetPlans/state');
  expect([await coach.list('meetEntries'), await coach.list('entryLimits')]).toEqual([[], []]);
});

test('entries and relay legs follow a merge, and a removed swimmer leaves an empty leg', async () => {
  const coach = await newCoach({ swimmerIds: [...IDS, 'twin2'] });
  await coach.enter({ twin2: ['50 FR'] });
  expect((await coach.relay(['ada', 'ada', 'cat', 'dee'])).status).toBe(400);
  await coach.relay(['ada', 'bea', 'cat', 'twin2']);
  await mergeSwimmers(server, 'twin', 'twin2');
  await coach.delete('/users/me/savedSwimmers/bea');
  expect(await coach.list('meetEntries')).toMatchObject([{ swimmerId: 'twin' }]);
  expect(await coach.list('relayEntries')).toMatchObject([{ lineups: [['ada', null, 'cat', 'twin']] }]);
});

test('the spreadsheet proves each time, marks typed ones, keeps text as text and holds no birth date or id', async () => {
  const coach = await newCoach({ granted: true });
  await coach.startOn('2027-02-01');
  const typed = {
    id: crypto.randomUUID(),
    event: '100 FR',
    course: 'SCY',
    timeCs: 5950,
    date: '2026-12-05',
    meetName: null,
  };
  expect((await coach.put('/users/me/savedSwimmers/ada/ownTimes', { times: [typed] })).status).toBe(200);
  await coach.enter({ ada: EVENTS, bea: ['50 FR'] });
  await coach.relay(['ada', 'bea', 'cat', 'dee']);

  const { body } = await coach.get('/users/me/meetEntries/state/spreadsheet');
  const [entries, relays] = await readWorkbook(Buffer.from(body.base64, 'base64'));
  expect(
    entries.data.slice(1).map((row) => [0, 1, 3, 5, 6, 8, 9, 10, 12].map((at) => row[at]).join('|')),
  ).toEqual([
    'Bell|=SUM(A1)|12|50 Free|29.00|Meet results|Fall Open|2026-11-14|Qualified',
    'van Test|Ada|12|50 Free|29.00|Meet results|Fall Open|2026-11-14|Qualified',
    'van Test|Ada|12|100 Free|59.50|UNOFFICIAL (typed in)|Typed times|2026-12-05|Qualified (unofficial time)',
    'van Test|Ada|12|200 Free|NT||||No time',
  ]);
  expect(relays.data[4].slice(0, 5)).toEqual([
    'F 11-12 200 Free Relay',
    'A',
    '1:56.00',
    '4: 50 Free',
    'Dale',
  ]);
  expect(JSON.stringify([entries, relays])).not.toMatch(/2014|1234567/);
  expect(body.notes).toEqual([
    'Entered without a qualifying time: Ada van Test.',
    'Entered on an unofficial time: Ada van Test.',
  ]);

  const sdif = await coach.get('/users/me/meetEntries/state/sdif/ours');
  expect(atob(sdif.body.base64)).toMatch(/FF 1001 {4}1112 +NT/);
});

test('a grant gives exact ages and an entries file for that team alone, until it is revoked', async () => {
  const coach = await newCoach({ granted: true });
  const birthdays = async () =>
    (await coach.list('savedSwimmers')).map((each) => each.rosterBirthday ?? null);
  const sdif = (team, client = coach) => client.get(`/users/me/meetEntries/state/sdif/${team}`);
  expect(await birthdays()).toEqual([...Array(4).fill('2014-02-16'), null]);

  await coach.enter({ ada: ['50 FR'], eve: ['50 FR'] });
  expect((await sdif('ours')).body.error.message).toMatch(/first day/);
  await coach.startOn('2027-02-16');
  await coach.relay(['ada', 'cat', 'dee', 'eve']);
  const { body } = await sdif('ours');
  expect(atob(body.base64)).toMatch(/van Test, Ada +ADA1234567 +A +0216201413FF {2}501 {4}1314 +29\.00Y/);
  expect(atob(body.base64)).not.toMatch(/Else|EVE/);
  expect(body.notes[0]).toBe('Left out, as they are not on Our Aquatics: Eve Else.');
  expect([body.name, body.rejections]).toEqual([
    expect.stringMatching(/\.sd3$/),
    expect.arrayContaining([expect.stringContaining("a contact's name and phone")]),
  ]);
  const named = (await sdif('ours?contactName=Cy+Coach&contactPhone=555-010-0100')).body;
  expect(atob(named.base64).slice(73, 105)).toBe('Cy Coach            555-010-0100');
  expect(named.rejections.join()).not.toContain('contact');
  expect((await sdif('theirs')).status).toBe(403);
  expect((await sdif('ours', await newCoach())).status).toBe(403);

  await server.db.deleteFrom('coachGrants').where('userId', '=', coach.user.id).execute();
  expect(await birthdays()).toEqual(Array(5).fill(null));
  expect((await sdif('ours')).status).toBe(403);
});

test('a relay, a limit or a rule that arrives late does not bring back a removed meet', async () => {
  const coach = await newCoach();
  await coach.startOn('2027-02-01');
  await coach.delete('/users/me/meetPlans/state');
  const relay = { event: '200 FR-R', sex: 'F', ages: '11-12', lineups: [IDS.slice(0, 4)] };
  const late = [
    await coach.put('/users/me/relayEntries/state', { ...relay, savedOnly: true }),
    await coach.put('/users/me/entryLimits/state', { eventLimit: 3, savedOnly: true }),
    await coach.patch('/users/me/meetSetups/state', { dayLimit: 2 }),
  ];
  expect(late.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await coach.list('meetPlans')).toEqual([]);
});

test("two coaches who each set a meet's first rule both keep theirs", async () => {
  const coach = await newCoach();
  await coach.startOn('2027-02-01');
  const bonus = { perCut: 1, most: 2, needsBonusTime: false };
  for (const rule of [{ dayLimit: 2 }, { bonus }]) await coach.patch('/users/me/meetSetups/state', rule);
  expect(await coach.list('meetSetups')).toEqual([{ id: 'state', eventFile: null, dayLimit: 2, bonus }]);
});
