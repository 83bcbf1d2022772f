import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { join } from '../../../test/client.ts';
import { testServer } from '../../../test/server.ts';

const server = await testServer({ cleanUp: afterAll });
const mother = await server.signUp();
const father = await join(mother, await server.signUp());
const swimmerId = randomUUID();
await mother.put(`/users/me/privateSwimmers/${swimmerId}`, {
  name: 'Ada Doe',
  sex: 'F',
  birthday: '2014-03-14',
});

const MEET = { name: 'Winter Invite', firstDay: '2026-12-05', lastDay: '2026-12-06', course: 'SCY' };
const listOf = async (name) => (await father.get(`/users/me/${name}`)).body.items;
const swimIn = (meetDayId, more) => ({ id: randomUUID(), meetDayId, swimmerId, event: '50 FR', ...more });

test('two parents’ changes both stand, one result typed twice is one time, and it outlasts the meet day', async () => {
  const [meetDayId, sessionId] = [randomUUID(), randomUUID()];
  const swim = swimIn(meetDayId, { heat: 2, lane: 4 });
  const inWater = { eventNumber: '3', heat: 1, at: '10:05' };
  await mother.put(`/users/me/meetDays/${meetDayId}`, MEET);
  await mother.put(`/users/me/meetSessions/${sessionId}`, {
    meetDayId,
    source: 'heatSheet',
    title: 'Prelims',
    events: [],
  });
  await mother.put('/users/me/meetSwims', { swims: [swim] });
  await mother.patch(`/users/me/meetSwims/${swim.id}`, { heat: 3 });
  await father.patch(`/users/me/meetSwims/${swim.id}`, { lane: 0 });
  await mother.patch(`/users/me/meetSessions/${sessionId}`, { inWater });
  await father.patch(`/users/me/meetSessions/${sessionId}`, { startsAt: '08:30' });
  expect(await listOf('meetSwims')).toMatchObject([{ heat: 3, lane: 0, withFinals: false }]);
  expect(await listOf('meetSessions')).toMatchObject([{ startsAt: '08:30', inWater }]);

  const times = [{ id: swim.id, event: '50 FR', course: 'SCY', timeCs: 2912, date: MEET.firstDay }];
  for (const parent of [mother, father])
    await parent.put(`/users/me/savedSwimmers/${swimmerId}/ownTimes`, { times });
  await father.delete(`/users/me/meetDays/${meetDayId}`);
  expect([await listOf('meetSwims'), await listOf('meetSessions')]).toEqual([[], []]);
  expect(await listOf('ownTimes')).toMatchObject([{ timeCs: 2912 }]);
});

test('swims are refused together when one names a deleted meet day', async () => {
  const meetDayId = randomUUID();
  await mother.put(`/users/me/meetDays/${meetDayId}`, MEET);
  const { status, body } = await mother.put('/users/me/meetSwims', {
    swims: [swimIn(meetDayId), swimIn(randomUUID())],
  });
  expect([status, body.error.message]).toEqual([404, 'That meet day has been deleted']);
  expect(await listOf('meetSwims')).toEqual([]);
  expect((await mother.patch(`/users/me/meetDays/${meetDayId}`, { lastDay: '2026-12-04' })).status).toBe(400);
});
