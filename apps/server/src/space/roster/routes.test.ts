import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { CHILD, seedWalk } from '../../../test/api-walk.ts';
import { testServer } from '../../../test/server.ts';

const server = await testServer({ cleanUp: afterAll });
await seedWalk(server);

const newSwimmer = (name) => ({ id: randomUUID(), name, sex: 'F', birthday: null });
const rosterOf = async (coach) => (await coach.get('/users/me/savedSwimmers')).body.items;
const change = (coach, changes, newSwimmers = []) =>
  coach.patch('/users/me/roster', { changes, newSwimmers });

async function coachOfChild() {
  const coach = await server.signUp({ premium: true });
  await coach.put(`/users/me/savedSwimmers/${CHILD.id}`);
  return coach;
}

test('details are set for swimmers of either kind, field by field, and in this space alone', async () => {
  const [coach, other, bea] = [await coachOfChild(), await coachOfChild(), newSwimmer('Bea Birch')];
  const details = { trainingGroup: 'Gold', memberId: 'A1B2C3D4E5F601' };
  await change(
    coach,
    [CHILD.id, bea.id, 'removed'].map((swimmerId) => ({ swimmerId, ...details, birthday: '2014-03-18' })),
    [bea],
  );
  await change(coach, [{ swimmerId: bea.id, trainingGroup: null }]);
  const roster = (await rosterOf(coach)).sort((a, b) => a.name.localeCompare(b.name));
  expect(roster).toMatchObject([
    { ...details, enteredBirthday: '2014-03-18' },
    { memberId: details.memberId, enteredBirthday: '2014-03-18' },
  ]);
  expect(roster[1].trainingGroup).toBeUndefined();
  expect(JSON.stringify(await rosterOf(other))).not.toMatch(/Gold|A1B2|2014-03/);
});

test('an impossible birthday is refused by name, and nothing changes', async () => {
  const coach = await coachOfChild();
  const before = await rosterOf(coach);
  const { body } = await change(
    coach,
    [{ swimmerId: CHILD.id, trainingGroup: 'Gold', birthday: '2026-12-01' }],
    [newSwimmer('Bea Birch')],
  );
  expect(body.error.message).toBe('Ada Walker: A birthday must be before the swim of Nov 14, 2026');
  expect(await rosterOf(coach)).toEqual(before);
});

test('a group and a member id follow a swimmer who is linked to their results', async () => {
  const [coach, ada] = [await server.signUp({ premium: true }), newSwimmer('Ada Walker')];
  await change(coach, [{ swimmerId: ada.id, trainingGroup: 'Gold', memberId: 'OWN' }], [ada]);
  await coach.post(`/users/me/privateSwimmers/${ada.id}/link`, { toSwimmerId: CHILD.id });
  expect(await rosterOf(coach)).toMatchObject([{ id: CHILD.id, trainingGroup: 'Gold', memberId: 'OWN' }]);
});
