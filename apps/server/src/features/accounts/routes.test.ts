import { expect, test } from 'vitest';
import { PASSWORD, testServer } from '../../../test/server.ts';

test('an account signs up, in and out', async () => {
  const { visitor, signUp } = await testServer();
  const parent = await signUp({ email: 'pat@example.com' });
  expect((await parent.get('/users/me/plan')).body).toEqual({ plan: 'free', premiumExpires: null });

  const again = await visitor.post('/auth/signin', { email: 'Pat@example.com', password: PASSWORD });
  expect(again.body).toEqual({ token: expect.any(String), user: parent.user });

  await parent.post('/auth/signout');
  expect(await parent.get('/users/me/plan')).toMatchObject({
    status: 401,
    body: { error: { code: 'signed_out' } },
  });
});

test('a wrong password and a malformed address are refused with their cause', async () => {
  const { visitor, signUp } = await testServer();
  const { user } = await signUp();
  const wrong = await visitor.post('/auth/signin', { email: user.email, password: 'not-the-password' });
  expect(wrong).toMatchObject({ status: 401, body: { error: { code: 'wrong_credentials' } } });
  const malformed = await visitor.post('/auth/signup', { email: 'pat', password: PASSWORD });
  expect(malformed).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('email') } },
  });
});
