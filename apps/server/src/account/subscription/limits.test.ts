import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { NOW, testServer } from '../../../test/server.ts';
import { importFeed } from '../../results/import/import-reading.ts';

let now = NOW;
const server = await testServer({ cleanUp: afterAll, now: () => now });
const IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const swimmers = IDS.map((id) => ({ id, name: `Swimmer ${id}`, sex: 'F', birthYear: 2015 }));
await importFeed(server, { swimmers }, { source: 'limits' });

const GOAL = { event: '100 FR', course: 'SCY', source: 'manual', baselineCs: 7000, targetCs: 6800 };
const save = (account, id) => account.put(`/users/me/savedSwimmers/${id}`);
const addGoal = (account, swimmerId, id = randomUUID()) =>
  account.put(`/users/me/timeGoals/${id}`, { ...GOAL, swimmerId });
const itemsOf = async (account, list) => (await account.get(`/users/me/${list}`)).body.items;
const outcomes = async (calls) =>
  new Set((await Promise.all(calls)).map(({ body }) => body.error?.code ?? 'ok'));

test('every way of saving a swimmer, all at once, stops at three', async () => {
  const parent = await server.signUp();
  const time = { event: '50 FR', course: 'SCY', timeCs: 3100, date: '2026-11-14' };
  const calls = IDS.flatMap((id, index) => [
    [
      () => save(parent, id),
      () => addGoal(parent, id),
      () => parent.put(`/users/me/savedSwimmers/${id}/ownTimes`, { times: [{ ...time, id: randomUUID() }] }),
    ][index % 3](),
    parent.put(`/users/me/privateSwimmers/${randomUUID()}`, {
      name: 'Own',
      sex: 'M',
      birthday: '2015-05-05',
    }),
  ]);
  expect(await outcomes(calls)).toEqual(new Set(['ok', 'plan_limit']));
  expect(await itemsOf(parent, 'savedSwimmers')).toHaveLength(3);
});

test('new time goals, new IMX goals and restored goals, all at once, stop at five', async () => {
  const parent = await server.signUp();
  const archived = [randomUUID(), randomUUID(), randomUUID()];
  for (const id of archived) {
    await addGoal(parent, 'a', id);
    await parent.patch(`/users/me/timeGoals/${id}`, { status: 'archived' });
  }
  const imx = { swimmerId: 'a', targetScore: 2000, age: 11, course: 'SCY', season: '2026-2027' };
  const calls = archived.flatMap((id) => [
    parent.put(`/users/me/imxGoals/${randomUUID()}`, imx),
    addGoal(parent, 'a'),
    parent.patch(`/users/me/timeGoals/${id}`, { status: 'active' }),
  ]);
  expect(await outcomes(calls)).toEqual(new Set(['ok', 'plan_limit']));
  const goals = [...(await itemsOf(parent, 'timeGoals')), ...(await itemsOf(parent, 'imxGoals'))];
  expect(goals.filter(({ status }) => status === 'active')).toHaveLength(5);
});

test('premium lifts the limits, and when it lapses nothing is taken away', async () => {
  const coach = await server.signUp({ premium: true });
  const compare = async (count) => (await coach.get(`/compare?swimmerIds=${IDS.slice(0, count)}`)).status;
  expect(await outcomes(IDS.slice(1).map((id) => save(coach, id)))).toEqual(new Set(['ok']));
  expect(await outcomes(IDS.map(() => addGoal(coach, 'b')))).toEqual(new Set(['ok']));
  expect(await compare(5)).toBe(200);
  expect(await compare(6)).not.toBe(200);

  now = new Date('2028-02-01');
  expect(await itemsOf(coach, 'savedSwimmers')).toHaveLength(5);
  expect(await itemsOf(coach, 'timeGoals')).toHaveLength(6);
  expect(await outcomes([save(coach, 'a'), addGoal(coach, 'b')])).toEqual(new Set(['plan_limit']));
  expect([(await save(coach, 'b')).status, await compare(2), await compare(3)]).toEqual([200, 200, 403]);
});
