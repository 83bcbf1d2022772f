import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { CHILD, dumpTables, operationsOf, ROW_ID, seedWalk } from '../../test/api-walk.ts';
import { inSpaceOf, join } from '../../test/client.ts';
import { testServer } from '../../test/server.ts';
import { log } from '../log.ts';

const server = await testServer({ cleanUp: afterAll });
await seedWalk(server);
const operations = await operationsOf(server);

const ENDS_SESSION = ['POST /auth/signout', 'DELETE /users/me'];
const inOrder = (...methods) =>
  methods.flatMap((wanted) =>
    operations.filter(({ name, method }) => method === wanted && !ENDS_SESSION.includes(name)),
  );

async function walk(client, methods, values) {
  const answers = {};
  for (const { name, call } of inOrder(...methods)) {
    const { status, body } = await call(client, values);
    expect(status, name).toBeLessThan(500);
    answers[name] = { status, code: body.error?.code, text: JSON.stringify(body) };
  }
  return answers;
}

const holding = (answers, ...secrets) =>
  Object.keys(answers).filter((name) => secrets.some((secret) => answers[name].text.includes(secret)));

const EVERY_METHOD = ['get', 'put', 'post', 'patch', 'delete'];

test('a visitor reaches standards, records, points and sign-in, and is told to sign in for the rest', async () => {
  const OPEN =
    /^GET \/(health|publications|standards|records|topPerformers|points|purchases|invites|auth\/ended)\b|^POST \/(purchases|auth\/(signup|signin|\w+-password))\b/;
  for (const { name, call } of operations) {
    const { body } = await call(server.visitor);
    expect(body.error?.code === 'signed_out', name).toBe(!OPEN.test(name));
    expect(JSON.stringify(body), name).not.toContain(CHILD.name);
  }
});

test('a free account is refused every premium route, and a premium account none', async () => {
  const premium = operations.filter(({ access }) => access === 'premium');
  expect(premium.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'POST /users/me/standardsCheck',
      'GET /teams/{teamId}/roster',
      'GET /teams/{teamId}/records',
    ]),
  );
  const [free, paying] = await Promise.all([server.signUp(), server.signUp({ premium: true })]);
  for (const { name, access, call } of inOrder(...EVERY_METHOD)) {
    const { status, body } = await call(free, { store: 'none' });
    expect(status, name).toBeLessThan(500);
    if (access !== 'premium') continue;
    expect(body.error?.code, name).toBe('premium_only');
    expect((await call(paying)).body.error?.code, name).not.toBe('premium_only');
  }
});

test("another account can neither see nor change an account's rows, even knowing their ids", async () => {
  const [owner, other] = await Promise.all([
    server.signUp({ premium: true }),
    server.signUp({ premium: true }),
  ]);
  const ownWords = {
    name: 'Owner only',
    label: 'Owner only',
    meetName: 'Owner only',
    birthday: '2014-08-23',
  };
  const secrets = ['Owner only', ownWords.birthday, owner.user.id, owner.user.email];
  const swimmers = [{ swimmerId: CHILD.id }, { swimmerId: ROW_ID }];
  for (const swimmer of swimmers) await walk(owner, ['put'], { ...swimmer, ...ownWords });
  const ownRows = async () => (await owner.get('/users/me/data')).body.tables;
  const before = await ownRows();
  expect(holding(await walk(owner, ['get']), ...secrets)).toEqual(
    expect.arrayContaining([
      'GET /users/me/savedSwimmers',
      'GET /users/me/ownTimes',
      'GET /users/me/timeGoals/{goalId}',
    ]),
  );

  for (const swimmer of swimmers) {
    // Twice: first with no rows of its own under those ids, then with them.
    for (const methods of [
      ['get', 'patch', 'post', 'delete', 'put'],
      ['get', 'patch', 'post', 'delete'],
    ]) {
      expect(holding(await walk(other, methods, { ...swimmer, toSwimmerId: CHILD.id }), ...secrets)).toEqual(
        [],
      );
    }
  }
  await other.delete('/users/me');
  expect(await ownRows()).toEqual(before);
});

const SPACE_WORDS = { name: 'Space only', label: 'Space only', meetName: 'Space only' };
const rowsOf = async (account) => (await account.get('/users/me/data')).body.tables;

test('a member reads and changes all that the owner can in the space, and nothing of their account', async () => {
  const [owner, account] = await Promise.all([server.signUp({ premium: true }), server.signUp()]);
  const member = await join(owner, account);
  const [ownersBefore, membersBefore] = [await rowsOf(owner), await rowsOf(account)];
  const revision = async () => (await owner.get('/users/me/revision')).body.revision;

  // Everything under /users/me is in the space, but for these.
  const OF_THE_ACCOUNT =
    /^(DELETE \/users\/me|POST \/users\/me\/(plan|password)|GET \/users\/me\/(data|spaces|coachedTeams))$/;
  for (const { name, inSpace } of operations.filter((each) => each.name.includes('/users/me'))) {
    expect(inSpace, name).toBe(!OF_THE_ACCOUNT.test(name));
  }

  for (const { name, call } of inOrder('put', 'patch').filter((each) => each.inSpace)) {
    const before = await revision();
    const { status, body } = await call(member, SPACE_WORDS);
    expect(['internal', 'not_member', 'premium_only'], name).not.toContain(body.error?.code);
    expect((await revision()) !== before, name).toBe(status === 200);
  }
  const [byOwner, byMember] = [await walk(owner, ['get']), await walk(member, ['get'])];
  expect(holding(byMember, 'Space only')).toEqual(
    holding(byOwner, 'Space only').filter((name) => !OF_THE_ACCOUNT.test(name)),
  );
  expect(holding(byMember, 'Space only').length).toBeGreaterThan(3);
  expect(await rowsOf(account)).toEqual(membersBefore);

  await walk(member, ['post', 'delete']);
  await member.delete('/users/me');
  expect((await rowsOf(owner)).purchases).toEqual(ownersBefore.purchases);
});

test('a removed member, and a stranger who names the space, are refused every call in it', async () => {
  const [owner, account, stranger] = await Promise.all([1, 2, 3].map(() => server.signUp({ premium: true })));
  await walk(owner, ['put'], SPACE_WORDS);
  const removed = await join(owner, account);
  await owner.delete(`/users/me/members/${account.user.id}`);
  const before = await rowsOf(owner);
  for (const outsider of [removed, inSpaceOf(owner, stranger)]) {
    const answers = await walk(outsider, EVERY_METHOD);
    for (const { name, inSpace } of inOrder(...EVERY_METHOD))
      expect(answers[name].code === 'not_member', name).toBe(inSpace);
    expect(holding(answers, 'Space only', owner.user.email)).toEqual([]);
  }
  expect(await rowsOf(owner)).toEqual(before);
});

test('no answer holds a birth date or member id, and no read writes', async () => {
  const parent = await server.signUp({ premium: true });
  const writes = await walk(parent, ['put', 'post', 'patch']);
  const before = await dumpTables(server.db);
  const reads = await walk(parent, ['get']);
  expect(await dumpTables(server.db)).toEqual(before);

  expect(before.swimmers).toContain(CHILD.memberId);
  expect(holding(reads, CHILD.name).length).toBeGreaterThan(4);
  expect(holding({ ...writes, ...reads }, CHILD.birthDate, CHILD.memberId)).toEqual([]);
});

test('the log of a failure holds nothing from the request', async () => {
  const logged = vi.spyOn(log, 'error').mockImplementation(() => {});
  onTestFinished(() => logged.mockRestore());
  const { db, signUp } = await testServer();
  const parent = await signUp();
  await sql`alter table "savedSwimmers" rename to gone`.execute(db);
  const answer = await parent.put(`/users/me/savedSwimmers/${CHILD.memberId}/birthday`, {
    birthday: CHILD.birthDate,
  });
  expect(answer.body.error.code).toBe('internal');
  const text = JSON.stringify(logged.mock.calls);
  expect(text).toContain('/birthday');
  for (const secret of [CHILD.memberId, CHILD.birthDate, parent.token]) expect(text).not.toContain(secret);
});
