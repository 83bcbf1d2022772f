import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { PASSWORD, testServer } from '../../../test/server.ts';
import { createApp } from '../../http/app.ts';
import { ATTEMPT_LIMITS } from './attempts.ts';

const server = await testServer({ cleanUp: afterAll, settings: { trustedProxies: 1 } });
const { db, visitor, signUp } = server;

const signIn = ({ user }, password = PASSWORD, address = '192.0.2.1') =>
  visitor.post('/auth/signin', { email: user.email, password }, { 'X-Forwarded-For': address });
const planStatus = async (headers) => (await visitor.get('/users/me/plan', undefined, headers)).status;
const bearer = (token) => ({ Authorization: `Bearer ${token}` });
const sessionOf = ({ user }) =>
  db.selectFrom('session').selectAll().where('userId', '=', user.id).executeTakeFirst();

test('an account signs up, in and out, however its email is capitalised', async () => {
  const parent = await signUp({ email: 'Pat@Example.com ' });
  expect((await parent.get('/users/me/plan')).body).toEqual({ plan: 'free', premiumExpires: null });
  const again = await signIn({ user: { email: 'PAT@example.com' } });
  expect(again.body).toEqual({
    token: expect.any(String),
    user: { id: parent.user.id, email: 'pat@example.com' },
  });

  await parent.post('/auth/signout');
  expect((await parent.get('/users/me/plan')).body.error.code).toBe('signed_out');
  expect(await planStatus(bearer(again.body.token))).toBe(200);
});

test('each refusal names its cause, and an unknown email looks like a wrong password', async () => {
  const parent = await signUp();
  const wrong = await signIn(parent, 'short');
  expect(wrong).toMatchObject({ status: 401, body: { error: { code: 'wrong_credentials' } } });
  expect((await signIn({ user: { email: 'nobody@example.com' } })).body).toEqual(wrong.body);

  const refusal = async (body) => (await visitor.post('/auth/signup', body)).body.error.message;
  expect(await refusal({ email: 'pat', password: PASSWORD })).toMatch(/^email: Enter an email/);
  expect(await refusal({ email: 'new@example.com', password: 'short' })).toMatch(/at least 8/);
  expect(await refusal({ email: parent.user.email, password: PASSWORD })).toMatch(/already has an account/);
});

test('of simultaneous sign-ups with one email, one wins', async () => {
  const body = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const answers = await Promise.all([1, 2, 3].map(() => visitor.post('/auth/signup', body)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('the database holds no usable token or password, and its secret is its own', async () => {
  const parent = await signUp();
  const { rows } = await sql`select * from session join account using ("userId")`.execute(db);
  expect(JSON.stringify(rows)).toContain(parent.user.id);
  for (const secret of [parent.token, PASSWORD]) expect(JSON.stringify(rows)).not.toContain(secret);
  expect(await planStatus(bearer((await sessionOf(parent)).token))).toBe(401);

  const secrets = (database) => database.selectFrom('secrets').selectAll().execute();
  expect(await secrets((await testServer()).db)).not.toEqual(await secrets(db));
});

test('the web gets a cookie that scripts and other sites cannot use, secure behind HTTPS', async () => {
  const { user } = await signUp();
  const cookieWith = async (headers) =>
    (await visitor.post('/auth/signin', { ...user, password: PASSWORD }, headers)).headers.get('Set-Cookie');
  const cookie = await cookieWith({});
  expect(cookie).toMatch(/; Path=\/api; HttpOnly; SameSite=Strict$/);
  expect(await cookieWith({ 'X-Forwarded-Proto': 'https' })).toContain('; Secure');

  const Cookie = cookie.split(';')[0];
  const foreign = [
    { 'Sec-Fetch-Site': 'cross-site' },
    { 'Sec-Fetch-Site': 'same-site' },
    { Origin: 'null' },
    { Origin: 'http://localhost:81' },
  ];
  for (const headers of foreign) {
    expect((await visitor.delete('/users/me', undefined, { Cookie, ...headers })).status).toBe(403);
  }
  expect(await planStatus({ Cookie })).toBe(200);
  const out = await visitor.post('/auth/signout', undefined, { Cookie, Origin: 'http://localhost' });
  expect(out.headers.get('Set-Cookie')).toContain('Max-Age=0');
  expect(await planStatus({ Cookie })).toBe(401);
});

test('reads leave a session alone, renewal extends it, and an expired one is refused', async () => {
  const parent = await signUp();
  const inDays = (days) => new Date(Date.now() + days * 86_400_000);
  const expireAt = (date) =>
    db
      .updateTable('session')
      .set({ expiresAt: date.toISOString() })
      .where('userId', '=', parent.user.id)
      .execute();
  const expiry = async () => new Date((await sessionOf(parent)).expiresAt);

  const soon = inDays(2);
  await expireAt(soon);
  await parent.get('/users/me/plan');
  expect(await expiry()).toEqual(soon);
  expect((await parent.post('/auth/renew')).headers.get('Set-Cookie')).toContain(parent.token);
  expect((await expiry()).getTime()).toBeGreaterThan(inDays(364).getTime());

  await expireAt(inDays(-1));
  expect((await parent.post('/auth/renew')).status).toBe(401);
});

test('guessing stops on that account from that address, on every server, and troubles nobody else', async () => {
  const [target, teammate] = await Promise.all([signUp(), signUp()]);
  const { pair } = ATTEMPT_LIMITS.wrongPassword;
  // Only the last forwarded address is the proxy's word.
  const guesses = Array.from({ length: pair + 6 }, (_, n) =>
    signIn(target, `guess-${n}`, `10.0.0.${n}, 192.0.2.7`),
  );
  expect((await Promise.all(guesses)).map(({ status }) => status)).toContain(429);
  expect((await signIn(target, PASSWORD, '192.0.2.7')).body.error.message).toMatch(/Wait 15 minutes/);
  expect((await signIn(teammate, PASSWORD, '192.0.2.7')).status).toBe(200);
  expect((await signIn(target, PASSWORD, '192.0.2.8')).status).toBe(200);

  const second = await createApp(server, { trustedProxies: 1 });
  const answer = await second.request('/api/auth/signin', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': '192.0.2.7' },
    body: JSON.stringify({ email: target.user.email, password: PASSWORD }),
  });
  expect(answer.status).toBe(429);

  await db
    .updateTable('attempts')
    .set({ at: new Date(Date.now() - 16 * 60_000).toISOString() })
    .execute();
  expect((await signIn(target, PASSWORD, '192.0.2.7')).status).toBe(200);
});

test('changing the password needs the current one and signs other devices out', async () => {
  const parent = await signUp();
  const tablet = (await signIn(parent)).body.token;
  const change = (currentPassword) =>
    parent.post('/users/me/password', { currentPassword, password: 'new-lane-five' });
  expect((await change('not-this-one')).body.error.code).toBe('wrong_credentials');
  expect((await change(PASSWORD)).status).toBe(200);
  expect([await planStatus(bearer(parent.token)), await planStatus(bearer(tablet))]).toEqual([200, 401]);
  expect([(await signIn(parent)).status, (await signIn(parent, 'new-lane-five')).status]).toEqual([401, 200]);
});

test('a sign-up that a crash cut short can be made again', async () => {
  const [cutShort, whole] = await Promise.all([signUp(), signUp()]);
  await sql`delete from account where "userId" = ${cutShort.user.id}`.execute(db);
  await db.updateTable('user').set({ createdAt: '2020-01-01T00:00:00.000Z' }).execute();
  const again = async ({ user }) =>
    (await visitor.post('/auth/signup', { email: user.email, password: PASSWORD })).status;
  expect([await again(cutShort), await again(whole)]).toEqual([200, 409]);
});
