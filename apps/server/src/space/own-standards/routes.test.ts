import { randomUUID } from 'node:crypto';
import { OWN_CUTS_LIMITS } from '@swimtrack/api/own-standards';
import readWorkbook from 'read-excel-file/node';
import { afterAll, expect, test } from 'vitest';
import { join } from '../../../test/client.ts';
import { testServer } from '../../../test/server.ts';
import { importFeed } from '../../results/import/import-reading.ts';

const server = await testServer({ cleanUp: afterAll });
await importFeed(server, {
  teams: [{ id: 'team', name: 'Test Aquatics', lsc: 'PC' }],
  swimmers: [{ id: 'ada', name: 'Ada Test', sex: 'F', birthYear: 2014, teamId: 'team' }],
  meets: [{ id: 'meet', name: 'Spring Open', startDate: '2026-05-01', course: 'SCY' }],
  swims: [
    { swimmerId: 'ada', meetId: 'meet', event: '100 FR', course: 'SCY', timeCs: 6520, date: '2026-05-01' },
  ],
});

const cut = (event, timeCs, more = {}) => ({
  ...{ sex: 'F', ageMin: null, ageMax: null, course: 'SCY', level: 'Qualifying', ceilingCs: null },
  ...{ event, timeCs, ...more },
});
const STATE = {
  name: 'Harbor State',
  validFrom: '2026-01-01',
  times: [cut('100 FR', 6600), cut('50 FR', 2900), cut('100 FR', 7400, { course: 'LCM' })],
};

async function familyWithCuts() {
  const account = await server.signUp({ premium: true });
  const id = randomUUID();
  const path = `/users/me/ownStandards/${id}`;
  const { body: publication } = await account.put(path, STATE);
  await account.put('/users/me/savedSwimmers/ada');
  await account.put('/users/me/meetPlans/state', { publicationId: id });
  const items = async (list) => (await account.get(`/users/me/${list}`)).body.items;
  return { account, id, path, publication, items, yards: `${id}-scy-f-open`, metres: `${id}-lcm-f-open` };
}

test('own cuts serve a meet, a star, the check, a goal and the entries sheet', async () => {
  const { account, id, publication, items, yards, metres } = await familyWithCuts();
  expect(publication).toMatchObject({ id, name: 'Harbor State', isOwn: true, courses: ['SCY', 'LCM'] });
  expect(await items('meetPlans')).toMatchObject([{ publicationId: id }]);

  await account.put(`/users/me/savedStandards/${yards}`);
  expect(await items('savedStandards')).toMatchObject([
    { id: yards, publicationId: id, name: 'Harbor State' },
  ]);

  const check = await account.post('/users/me/standardsCheck', { swimmerId: 'ada', setIds: [yards, metres] });
  expect(check.body.rows.find(({ event }) => event === '100 FR').cells[0].reached).toMatchObject({
    gapCs: -80,
  });

  const goal = await account.put(`/users/me/timeGoals/${randomUUID()}`, {
    ...{ swimmerId: 'ada', event: '50 FR', course: 'SCY', source: 'standard', standardRef: yards },
    ...{ targetCs: 2900, baselineCs: 3000, baselineDate: '2026-05-01' },
  });
  expect(goal.body).toMatchObject({ publicationId: id, status: 'active' });

  const typed = (timeCs, date) => ({
    id: randomUUID(),
    event: '50 FR',
    course: 'SCY',
    timeCs,
    date,
    meetName: null,
  });
  const times = [typed(2850, '2025-12-31'), typed(2931, '2026-11-01')];
  await account.put('/users/me/savedSwimmers/ada/ownTimes', { times });
  const events = ['50 FR', '100 FR'];
  await account.put('/users/me/meetEntries/state', { swimmers: [{ swimmerId: 'ada', events }] });
  const sheet = await account.get('/users/me/meetEntries/state/spreadsheet');
  const [{ data }] = await readWorkbook(Buffer.from(sheet.body.base64, 'base64'));
  expect(data.slice(1).map((row) => [5, 6, 12].map((at) => row[at]).join('|'))).toEqual([
    '50 Free|29.31|Time too old, 0.31 to go (unofficial time)',
    '100 Free|1:05.20|Qualified',
  ]);
});

test('another space cannot see or use them, and a member can', async () => {
  const { account, id, path, yards } = await familyWithCuts();
  const other = await server.signUp();
  const tries = [
    await other.get(path),
    await other.get(`/publications/${id}`),
    await other.get(`/standards/${yards}`),
    await other.put(`/users/me/savedStandards/${yards}`),
    await other.put('/users/me/meetPlans/state', { publicationId: id }),
  ];
  expect(tries.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  expect(JSON.stringify((await other.get('/publications')).body)).not.toContain(id);
  expect((await (await join(account, other)).get(path)).body.name).toBe('Harbor State');
});

test('times mended on two devices both stand, and an edit does not bring back deleted cuts', async () => {
  const { account, path, items } = await familyWithCuts();
  await account.patch(path, { put: [cut('100 FR', 6500)] });
  await account.patch(path, { name: 'State', put: [cut('50 FR', 2800)] });
  expect(await items('ownStandards')).toMatchObject([
    { name: 'State', validFrom: '2026-01-01', times: [{ timeCs: 6500 }, { timeCs: 2800 }, { timeCs: 7400 }] },
  ]);
  await account.delete(path);
  expect((await account.patch(path, { name: 'Back again' })).status).toBe(404);
});

test('removing a course takes it from the meet and the stars', async () => {
  const { account, path, items, metres } = await familyWithCuts();
  await account.put(`/users/me/savedStandards/${metres}`);
  await account.patch('/users/me/meetPlans/state', { courses: ['LCM', 'SCY'] });
  await account.patch(path, { remove: [cut('100 FR', 7400, { course: 'LCM' })] });
  expect(await items('meetPlans')).toMatchObject([{ courses: ['SCY'] }]);
  expect((await account.get('/users/me/data')).body.tables.savedStandards).toEqual([]);
});

test('deleting them removes their meets and stars, and leaves a goal as a plain time', async () => {
  const { account, path, items, yards } = await familyWithCuts();
  await account.put(`/users/me/savedStandards/${yards}`);
  await account.put(`/users/me/timeGoals/${randomUUID()}`, {
    ...{
      swimmerId: 'ada',
      event: '100 FR',
      course: 'SCY',
      source: 'standard',
      standardRef: yards,
      targetCs: 6400,
    },
  });
  await account.delete(path);
  for (const list of ['ownStandards', 'meetPlans', 'savedStandards']) expect(await items(list)).toEqual([]);
  expect(await items('timeGoals')).toMatchObject([{ targetCs: 6400, publicationId: null, status: 'active' }]);
});

test('open ages are tidied, and of two times for one cut the faster stands', async () => {
  const account = await server.signUp();
  const times = [cut('50 FR', 2900, { ageMin: 0, ageMax: 109 }), cut('50 FR', 3000)];
  const { body } = await account.put(`/users/me/ownStandards/${randomUUID()}`, { name: 'League', times });
  expect(body.sets).toMatchObject([{ ageMin: null, ageMax: null, times: [{ timeCs: 2900 }] }]);
});

test('a cut with no course, and cuts past the limits, are refused with the reason', async () => {
  const account = await server.signUp();
  const save = async (times) =>
    (await account.put(`/users/me/ownStandards/${randomUUID()}`, { name: 'League', times })).body.error
      ?.message;
  const many = (length) => Array.from({ length }, (_, index) => cut('50 FR', 2900, { level: `L${index}` }));
  const { timesInTable, timesInSpace } = OWN_CUTS_LIMITS;

  expect(await save([cut('50 FR', 2900, { course: null })])).toContain("each cut's course");
  expect(await save(many(timesInTable + 1))).toContain(`at most ${timesInTable} times`);
  for (let table = 0; table < 4; table++) expect(await save(many(timesInSpace / 4))).toBeUndefined();
  expect(await save(many(1))).toContain(`${timesInSpace} times in all`);
});

test("a goal follows its cut when the time is mended, and loses the cut's name when it is taken out", async () => {
  const { account, path, items, yards } = await familyWithCuts();
  const mend = (timeCs) => account.patch(path, { put: [cut('100 FR', timeCs)] });
  await mend(6400);
  await account.put(`/users/me/timeGoals/${randomUUID()}`, {
    ...{ swimmerId: 'ada', event: '100 FR', course: 'SCY', targetCs: 6400 },
    ...{ source: 'standard', standardRef: yards, label: 'State' },
  });
  await mend(6300);
  const times = [
    { id: randomUUID(), event: '100 FR', course: 'SCY', timeCs: 6350, date: '2026-11-01', meetName: null },
  ];
  expect((await account.put('/users/me/savedSwimmers/ada/ownTimes', { times })).status).toBe(200);
  expect(await items('timeGoals')).toMatchObject([{ label: 'State', targetCs: 6300, status: 'active' }]);

  await mend(6600);
  expect(await items('timeGoals')).toMatchObject([{ targetCs: 6600, percent: 100, status: 'achieved' }]);
  await account.patch(path, { remove: [cut('100 FR', 6600)] });
  expect(await items('timeGoals')).toMatchObject([{ targetCs: 6600, label: null, source: 'manual' }]);
});
