import { randomUUID } from 'node:crypto';
import { LIST_LIMITS } from '@swimtrack/api/spaces';
import { afterAll, expect, test } from 'vitest';
import { CHILD, seedWalk } from '../../../test/api-walk.ts';
import { inSpaceOf, join } from '../../../test/client.ts';
import { NOW, testServer } from '../../../test/server.ts';
import { insertRows } from '../../db/bulk.ts';
import { cancelTeamInvites, storeInvite } from './invites.ts';

let now = NOW;
const server = await testServer({ cleanUp: afterAll, now: () => now });
await seedWalk(server);
const { signUp, visitor } = server;
const [owner, one, two] = await Promise.all([signUp({ premium: true }), signUp(), signUp()]);

const invite = async (by) => (await by.post('/users/me/invites')).body;
const accept = (who, { code }) => who.post(`/invites/${code}/accept`);
const items = async (client, list) => (await client.get(`/users/me/${list}`)).body.items;
const codeOf = async (answer) => (await answer).body.error?.code;
const ADA = { name: 'Ada', sex: 'F', birthday: '2014-06-01' };

test('a link works for one person, for seven days, and not again after a removal', async () => {
  const [link, late, cancelled] = [await invite(owner), await invite(owner), await invite(one)];
  expect(link).toMatchObject({
    url: `http://localhost/join?code=${link.code}`,
    expires: '2027-01-13T12:00:00.000Z',
  });
  expect((await visitor.get(`/invites/${link.code}`)).body).toEqual({
    kind: 'space',
    name: owner.user.email,
  });
  expect(await codeOf(accept(owner, link))).toBe('conflict');

  const answers = await Promise.all([accept(one, link), accept(two, link)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
  const member = answers[0].status === 200 ? one : two;
  const shared = { id: owner.user.id, name: owner.user.email, isOwner: false };
  expect((await accept(member, link)).body).toEqual(shared);
  expect(await items(member, 'spaces')).toEqual([
    { id: member.user.id, name: member.user.email, isOwner: true, unused: true },
    shared,
  ]);
  expect(await items(owner, 'members')).toEqual([member.user]);

  await owner.delete(`/users/me/members/${member.user.id}`);
  expect(await codeOf(accept(member, link))).toBe('not_found');
  await one.delete('/users/me/invites');
  expect(await codeOf(accept(two, cancelled))).toBe('not_found');
  now = new Date(late.expires);
  expect(await codeOf(accept(two, late))).toBe('not_found');
  now = NOW;
});

test('five may join; only the owner invites and removes others, and a member may leave', async () => {
  const [host, ...guests] = await Promise.all(Array.from({ length: 7 }, () => signUp()));
  const links = await Promise.all(guests.map(() => invite(host)));
  for (const at of [0, 1, 2, 3, 4]) expect((await accept(guests[at], links[at])).status).toBe(200);
  expect(await codeOf(accept(guests[5], links[5]))).toBe('conflict');

  const member = inSpaceOf(host, guests[0]);
  expect(await codeOf(member.post('/users/me/invites'))).toBe('forbidden');
  for (const { user } of [host, guests[1]])
    expect(await codeOf(member.delete(`/users/me/members/${user.id}`))).toBe('forbidden');
  await member.delete(`/users/me/members/${member.user.id}`);
  expect(await codeOf(member.get('/users/me/savedSwimmers'))).toBe('not_member');
  expect((await accept(guests[5], links[5])).status).toBe(200);

  await host.delete('/users/me');
  expect(await items(guests[1], 'spaces')).toMatchObject([{ isOwner: true }]);
});

test("the owner's plan sets the limits, whatever the member's is", async () => {
  const free = await signUp();
  const addFour = async (client) => {
    for (let held = 0; held < 3; held++) await client.put(`/users/me/privateSwimmers/${randomUUID()}`, ADA);
    return codeOf(client.put(`/users/me/privateSwimmers/${randomUUID()}`, ADA));
  };
  expect(await addFour(await join(free, owner))).toBe('plan_limit');
  expect(await addFour(await join(owner, free))).toBeUndefined();
});

test('a team goes to whoever holds its link, and its birth dates to nobody else in the space', async () => {
  const [coach, assistant] = await Promise.all([signUp({ premium: true }), signUp()]);
  const link = await storeInvite(server.db, { teamId: 'walk-team', forEmail: coach.user.email }, '', NOW);
  expect(await items(coach, 'coachedTeams')).toEqual([]);
  expect(await codeOf(accept(assistant, link))).toBe('forbidden');
  await accept(coach, link);
  await coach.put(`/users/me/savedSwimmers/${CHILD.id}`);
  expect(await items(coach, 'savedSwimmers')).toMatchObject([{ rosterBirthday: CHILD.birthDate }]);

  const member = await join(coach, assistant);
  expect(JSON.stringify(await items(member, 'savedSwimmers'))).not.toContain(CHILD.birthDate);
  expect(await codeOf(member.get('/users/me/meetEntries/walk/sdif/walk-team'))).toBe('forbidden');
  await server.db.deleteFrom('coachGrants').execute();
  expect(await codeOf(accept(coach, link))).toBe('not_found');
});

test("a team's unused links can be cancelled, with or without an email, and a family's stay", async () => {
  const offers = [{ teamId: 'walk-team' }, { teamId: 'walk-team', forEmail: one.user.email }];
  const links = await Promise.all(offers.map((offer) => storeInvite(server.db, offer, '', now)));
  const family = await invite(await signUp());
  expect(await cancelTeamInvites(server.db, 'walk-team', now)).toBe(2);
  for (const link of links) expect(await codeOf(accept(one, link))).toBe('not_found');
  expect((await visitor.get(`/invites/${family.code}`)).status).toBe(200);
});

test('a write that is sent again changes nothing, and an edit does not bring a row back', async () => {
  const path = `/users/me/timeGoals/${randomUUID()}`;
  const goal = {
    swimmerId: CHILD.id,
    event: '100 FR',
    course: 'SCY',
    source: 'manual',
    targetCs: 6000,
    label: 'State',
  };
  const create = () => two.put(path, goal, { 'Idempotency-Key': 'first' });
  await create();
  expect((await two.patch(path, { targetCs: 6100 })).body).toMatchObject({
    targetCs: 6100,
    label: 'State',
    baselineCs: 6520,
  });
  await two.delete(path);
  expect(await codeOf(create())).toBe('already_done');
  expect(await codeOf(two.patch(path, { targetCs: 6200 }))).toBe('not_found');
  expect(await items(two, 'timeGoals')).toEqual([]);
});

test("on a club's own server every account has Premium", async () => {
  const club = await testServer({ settings: { premiumForAll: true, localPurchases: false } });
  const parent = await club.signUp();
  expect((await parent.get('/users/me/plan')).body).toEqual({ plan: 'premium', premiumExpires: null });
  expect((await parent.post('/users/me/savedSwimmers', { swimmerIds: [] })).status).toBe(200);
});

test('a full list takes no more, says its limit, and can still be edited', async () => {
  const coach = await signUp({ premium: true });
  const row = {
    userId: coach.user.id,
    addedAt: NOW.toISOString(),
    privateName: 'Ada',
    privateSex: 'F',
    enteredBirthday: ADA.birthday,
  };
  const rows = Array.from({ length: LIST_LIMITS.savedSwimmers.most }, () => ({
    ...row,
    swimmerId: randomUUID(),
  }));
  await insertRows(server, 'savedSwimmers', rows);
  for (const answer of [
    await coach.put(`/users/me/savedSwimmers/${CHILD.id}`),
    await coach.post('/users/me/savedSwimmers', { swimmerIds: [CHILD.id] }),
  ]) {
    expect(answer.body.error).toEqual({
      code: 'too_large',
      message: 'There is room for 2000 saved swimmers. Remove some first.',
    });
  }
  expect((await coach.patch(`/users/me/privateSwimmers/${rows[0].swimmerId}`, { name: 'Bea' })).status).toBe(
    200,
  );
  expect(await items(coach, 'savedSwimmers')).toHaveLength(rows.length);
});
