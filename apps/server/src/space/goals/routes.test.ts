import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { importFeed } from '../../results/import/import-reading.ts';

const swim = (id, timeCs, date, more = {}) => ({
  ...{
    id,
    swimmerId: 'ana',
    meetId: 'fall',
    event: '100 FR',
    course: 'SCY',
    timeCs,
    date,
    dq: false,
    age: 12,
  },
  ...more,
});
const GOAL = { swimmerId: 'ana', event: '100 FR', course: 'SCY', source: 'manual', targetCs: 6800 };
const newPath = (kind = 'timeGoals') => `/users/me/${kind}/${randomUUID()}`;

async function setUp() {
  const server = await testServer();
  await importFeed(server, {
    swimmers: [{ id: 'ana', name: 'Ana Tidewell', sex: 'F', birthYear: 2014 }],
    meets: [{ id: 'fall', name: 'Fall Classic', startDate: '2026-10-01', course: 'SCY' }],
    swims: [swim('first', 7000, '2026-10-01')],
  });
  return { ...server, parent: await server.signUp(), arrive: (...swims) => importFeed(server, { swims }) };
}

test('progress is right after a late result, an edit, a correction and a DQ', async () => {
  const { parent, arrive } = await setUp();
  const path = newPath();
  const read = async () => (await parent.get(path)).body;
  expect((await parent.put(path, GOAL)).body).toMatchObject({
    baselineCs: 7000,
    currentCs: 7000,
    percent: 0,
    status: 'active',
  });

  await arrive(swim('late', 6900, '2026-10-02'));
  expect(await read()).toMatchObject({ currentCs: 6900, percent: 50 });

  await parent.put(path, { ...GOAL, targetCs: 6600, baselineCs: 9000 });
  expect(await read()).toMatchObject({ baselineCs: 7000, percent: 25 });

  await arrive(swim('late', 6590, '2026-10-02'));
  expect(await read()).toMatchObject({ percent: 100, status: 'achieved' });

  await arrive(
    swim('late', 6590, '2026-10-02', { dq: true }),
    swim('first', 7000, '2026-10-01', { dq: true }),
  );
  expect(await read()).toMatchObject({ currentCs: 7000, status: 'active', baselineWithdrawn: true });
});

test('a goal that makes no sense is refused with the cause', async () => {
  const { parent } = await setUp();
  const refusal = async (path, change) => (await parent.put(path, { ...GOAL, ...change })).body.error.message;
  expect(await refusal(newPath(), { targetCs: 7000 })).toMatch(/faster than the starting time, 1:10.00/);
  expect(await refusal(newPath(), { event: '200 FL' })).toMatch(/no time in this event/);
  expect((await parent.get('/users/me/savedSwimmers')).body.items).toEqual([]);

  const path = newPath();
  await parent.put(path, GOAL);
  expect(await refusal(path, { course: 'LCM' })).toMatch(/course cannot change/);
});

test('five goals of either kind can be active on the free plan, however they are asked for', async () => {
  const { parent } = await setUp();
  const shelved = newPath();
  await parent.put(shelved, GOAL);
  expect((await parent.patch(shelved, { status: 'archived' })).body.status).toBe('archived');
  await parent.put(newPath('imxGoals'), { swimmerId: 'ana', targetScore: 2000 });

  const answers = await Promise.all(Array.from({ length: 7 }, () => parent.put(newPath(), GOAL)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 403, 403, 403]);
  expect((await parent.patch(shelved, { status: 'active' })).body.error.code).toBe('plan_limit');

  await parent.delete(`/users/me/timeGoals/${answers.find(({ status }) => status === 200).body.id}`);
  expect((await parent.patch(shelved, { status: 'active' })).body.status).toBe('active');
});

test("goals are one account's alone, and go with the saved swimmer", async () => {
  const { parent, signUp, db } = await setUp();
  const path = newPath();
  await parent.put(path, GOAL);
  const stranger = await signUp();
  expect((await stranger.get(path)).status).toBe(404);
  await stranger.delete(path);
  expect((await parent.get('/users/me/timeGoals')).body.items).toHaveLength(1);

  await parent.delete('/users/me/savedSwimmers/ana');
  expect(await db.selectFrom('timeGoals').selectAll().execute()).toEqual([]);
});

test('swimming the needed times of an IMX goal achieves it', async () => {
  const { parent, arrive } = await setUp();
  const path = newPath('imxGoals');
  const { body: goal } = await parent.put(path, { swimmerId: 'ana', targetScore: 2003 });
  expect(goal).toMatchObject({
    season: '2026-2027',
    course: 'SCY',
    age: 12,
    baselineScore: 0,
    status: 'active',
  });

  const slower = { ...goal.neededTimes, '100 BK': goal.neededTimes['100 BK'] + 1 };
  const short = await parent.put(path, { swimmerId: 'ana', targetScore: 2003, neededTimes: slower });
  expect(short.body.error.message).toMatch(/add up to 2002/);

  await arrive(
    ...Object.entries(goal.neededTimes).map(([event, timeCs]) =>
      swim(event, timeCs, '2026-10-02', { event }),
    ),
  );
  expect((await parent.get(path)).body).toMatchObject({
    currentScore: 2003,
    percent: 100,
    status: 'achieved',
  });
});

test("a goal from a meet's cut goes by that meet's window, and two meets can share the cuts", async () => {
  const { parent, arrive, ...server } = await setUp();
  const times = [{ event: '100 FR', level: 'Qualifying', timeCs: 6800 }];
  const sets = [{ course: 'SCY', sex: 'F', times }];
  await importFeed(server, { publications: [{ id: 'state', name: 'State', type: 'lsc', sets }] });
  await arrive(swim('fast', 6700, '2026-11-01'));
  const goals = [];
  for (const windowFrom of ['2026-09-01', '2026-12-01']) {
    await parent.put(`/users/me/meetPlans/${windowFrom}`, { publicationId: 'state', windowFrom });
    const from = { source: 'standard', standardRef: 'state-scy-f-open', meetPlanId: windowFrom };
    goals.push((await parent.put(newPath(), { ...GOAL, ...from, baselineCs: 7000 })).body);
  }
  expect(goals).toMatchObject([
    { status: 'achieved', currentCs: 6700, publicationId: 'state' },
    { status: 'active', currentCs: 7000 },
  ]);
});

test('an IMX goal is refused for a season that has ended, or an age that the swimmer will not be', async () => {
  const { parent } = await setUp();
  const refusal = async (period) =>
    (await parent.put(newPath('imxGoals'), { swimmerId: 'ana', course: 'SCY', targetScore: 1500, ...period }))
      .body.error?.message;
  expect(await refusal({ season: '2025-2026', age: 12 })).toBe('The 2025-2026 season has ended.');
  expect(await refusal({ season: '2026-2027', age: 14 })).toMatch('will not be 14');
  expect(await refusal({ season: '2026-2027', age: 12 })).toBeUndefined();
});
