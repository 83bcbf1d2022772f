import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { importFeed } from '../../results/import/import-reading.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { ATTACHED_TABLES, moveSavedSwimmer } from './move-swimmer.ts';

const server = await testServer({ cleanUp: afterAll });
const { db, signUp } = server;
const IDS = ['a', 'b', 'c', 'd', 'e'];
await importFeed(server, {
  swimmers: [...IDS, 'to-hide', 'double'].map((id) => ({
    id,
    name: `Swimmer ${id}`,
    sex: 'F',
    birthYear: 2014,
  })),
  meets: [{ id: 'fall', name: 'Fall Classic', startDate: '2026-11-14', course: 'SCY' }],
  swims: [
    { swimmerId: 'a', meetId: 'fall', event: '100 FR', course: 'SCY', timeCs: 6520, date: '2026-11-14' },
  ],
});

const SAVED = '/users/me/savedSwimmers';
const ADA = { name: 'Ada Brookvale', sex: 'F', birthday: '2014-03-14' };
const time = (more = {}) => ({
  ...{ id: randomUUID(), event: '100 FR', course: 'SCY', timeCs: 6400, date: '2026-12-05' },
  ...more,
});
const savedBy = async (account) => (await account.get(SAVED)).body.items;
const timesOf = async (account) => (await account.get('/users/me/ownTimes')).body.items;
const type = (account, swimmerId, ...times) => account.put(`${SAVED}/${swimmerId}/ownTimes`, { times });

test('a free account holds three swimmers, private ones included, however the saves race', async () => {
  const parent = await signUp();
  await parent.put(`/users/me/privateSwimmers/${randomUUID()}`, ADA);
  const answers = await Promise.all(IDS.map((id) => parent.put(`${SAVED}/${id}`)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 403, 403, 403]);
  const saved = await savedBy(parent);
  expect(saved).toHaveLength(3);

  const { id } = saved.find(({ isPrivate }) => !isPrivate);
  expect((await parent.put(`${SAVED}/${id}`)).status).toBe(200);
  const extra = () => parent.put(`/users/me/privateSwimmers/${randomUUID()}`, ADA);
  expect((await extra()).body.error.code).toBe('plan_limit');
  await parent.delete(`${SAVED}/${id}`);
  expect((await extra()).status).toBe(200);
});

test('premium lifts the limit, and a lapse takes nothing away', async () => {
  const coach = await signUp({ premium: true });
  for (const id of IDS) await coach.put(`${SAVED}/${id}`);
  await db.deleteFrom('purchases').where('userId', '=', coach.user.id).execute();
  expect(await savedBy(coach)).toHaveLength(5);
  expect((await type(coach, 'e', time())).status).toBe(200);
  expect((await coach.put(`${SAVED}/double`)).status).toBe(403);
});

test('a swimmer who is hidden leaves the list and frees their place', async () => {
  const parent = await signUp();
  for (const id of ['a', 'b', 'to-hide']) await parent.put(`${SAVED}/${id}`);
  await db.updateTable('swimmers').set({ hidden: 1 }).where('id', '=', 'to-hide').execute();
  expect((await parent.put(`${SAVED}/to-hide`)).status).toBe(404);
  await parent.put(`${SAVED}/c`);
  expect((await savedBy(parent)).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('birthdays, private swimmers and typed times are seen and changed by one account alone', async () => {
  const [parent, other] = [await signUp(), await signUp()];
  const [privateId, typed] = [randomUUID(), time()];
  await parent.put(`/users/me/privateSwimmers/${privateId}`, ADA);
  await type(parent, 'a', typed);
  await parent.put(`${SAVED}/a/birthday`, { birthday: '2014-05-06' });

  expect((await other.put(`${SAVED}/a`)).body.enteredBirthday).toBeNull();
  expect((await other.put(`${SAVED}/${privateId}`)).status).toBe(404);
  expect((await other.get('/swimmers?q=ada')).body.items).toEqual([]);
  expect((await other.get('/swims/a')).body.items).toHaveLength(1);
  expect(await timesOf(other)).toEqual([]);
  await type(other, 'a', { ...typed, timeCs: 7000 });
  await other.delete(`/users/me/ownTimes/${typed.id}`);
  await other.delete(`${SAVED}/a`);

  expect(await timesOf(parent)).toMatchObject([typed]);
  expect((await savedBy(parent)).find(({ id }) => id === 'a').enteredBirthday).toBe('2014-05-06');
  await parent.delete(`${SAVED}/a`);
  expect(await timesOf(parent)).toEqual([]);
});

test('times are saved all or none, and a retry or an edit replaces them', async () => {
  const parent = await signUp();
  const typed = time();
  for (const [bad, cause] of [
    [{ date: '2027-02-01' }, 'in the future'],
    [{ timeCs: 520 }, 'too fast'],
    [{ event: '400 FR' }, 'not swum in SCY'],
    [{ id: typed.id }, 'used twice'],
  ]) {
    expect((await type(parent, 'a', typed, time(bad))).body.error.message).toContain(cause);
  }
  expect(await savedBy(parent)).toEqual([]);

  await type(parent, 'a', typed);
  await type(parent, 'a', { ...typed, timeCs: 6390 });
  expect(await timesOf(parent)).toMatchObject([{ id: typed.id, swimmerId: 'a', timeCs: 6390 }]);
});

test('linking keeps the birthday and the times, of which one gives way to its official swim', async () => {
  const parent = await signUp();
  const privateId = randomUUID();
  await parent.put(`/users/me/privateSwimmers/${privateId}`, ADA);
  await type(parent, privateId, time(), time({ timeCs: 6524, date: '2026-11-14' }));

  const link = () => parent.post(`/users/me/privateSwimmers/${privateId}/link`, { toSwimmerId: 'a' });
  const { body: linked } = await link();
  expect(linked).toMatchObject({
    id: 'a',
    name: 'Swimmer a',
    isPrivate: false,
    enteredBirthday: ADA.birthday,
  });
  expect((await link()).body).toEqual(linked);
  expect(await savedBy(parent)).toEqual([linked]);
  expect(
    (await readAccountSwims(db, { id: parent.user.id, viewerId: parent.user.id }, linked)).swims,
  ).toMatchObject([
    { timeCs: 6400, unofficial: true, age: 12 },
    { timeCs: 6520, unofficial: false },
  ]);
});

test('a merge moves every account, also one that had saved both', async () => {
  const [one, both] = [await signUp(), await signUp()];
  await type(one, 'double', time());
  await type(both, 'b', time());
  await type(both, 'double', time());
  await both.put(`${SAVED}/double/birthday`, { birthday: ADA.birthday });

  await moveSavedSwimmer(db, 'double', 'b');
  expect(await timesOf(one)).toMatchObject([{ swimmerId: 'b' }]);
  expect(await timesOf(both)).toMatchObject([{ swimmerId: 'b' }, { swimmerId: 'b' }]);
  expect(await savedBy(both)).toMatchObject([{ id: 'b', enteredBirthday: ADA.birthday }]);
});

test("every table about an account's swimmer follows a merge", async () => {
  const attached = (await db.introspection.getTables()).filter(
    ({ name, columns }) =>
      name !== 'savedSwimmers' &&
      ['userId', 'swimmerId'].every((key) => columns.some((column) => column.name === key)),
  );
  expect(Object.keys(ATTACHED_TABLES).sort()).toEqual(attached.map(({ name }) => name).sort());
});
