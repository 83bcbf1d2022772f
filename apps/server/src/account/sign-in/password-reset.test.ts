import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PASSWORD, testServer } from '../../../test/server.ts';

const NEW_PASSWORD = 'negative-split';
const tokenIn = (message) => message.match(/https:\/\/swim\.example\/reset-password\?token=(\w+)/)[1];

async function mailbox() {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, done) => {
      const unquoted = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), text: unquoted });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return { messages, smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

test('a mailed link sets the password once and ends every session and every other link', async () => {
  const { messages, smtpUrl } = await mailbox();
  const settings = { publicUrl: 'https://swim.example', mail: { smtpUrl, from: 'club@swim.example' } };
  const { db, visitor, signUp } = await testServer({ settings });
  const parent = await signUp();
  const { email } = parent.user;
  const ask = (address) =>
    visitor.post('/auth/forgot-password', { email: address }, { Host: 'other.example' });
  const reset = async (token) =>
    (await visitor.post('/auth/reset-password', { token, password: NEW_PASSWORD })).status;
  const signIn = async (password) => (await visitor.post('/auth/signin', { email, password })).status;

  for (const address of ['nobody@example.com', email, email, email]) {
    expect((await ask(address)).body).toEqual({ canMail: true });
  }
  expect((await ask(email)).status).toBe(429);
  await vi.waitFor(() => expect(messages.map(({ to }) => to)).toEqual([[email], [email], [email]]), 20_000);
  const [first, second] = messages.map((message) => tokenIn(message.text));
  expect(JSON.stringify((await sql`select * from verification`.execute(db)).rows)).not.toContain(first);

  expect([await reset('made-up'), await reset(first), await reset(first), await reset(second)]).toEqual([
    400, 200, 400, 400,
  ]);
  expect((await parent.get('/users/me/plan')).status).toBe(401);
  expect([await signIn(PASSWORD), await signIn(NEW_PASSWORD)]).toEqual([401, 200]);

  await ask(email);
  await vi.waitFor(() => expect(messages).toHaveLength(4), 20_000);
  await db
    .updateTable('verification')
    .set({ expiresAt: new Date(0).toISOString() })
    .execute();
  expect(await reset(tokenIn(messages[3].text))).toBe(400);
});

test('with no mail settings, the operator makes the link, and can delete the account', async () => {
  const { visitor, signUp, location } = await testServer();
  const { email } = (await signUp()).user;
  expect((await visitor.post('/auth/forgot-password', { email })).body).toEqual({ canMail: false });

  const account = (...words) =>
    promisify(execFile)(
      process.execPath,
      [path.join(import.meta.dirname, '../../main.ts'), 'account', ...words, '--data', location.dataDir],
      { env: { DATABASE_URL: location.databaseUrl, PUBLIC_URL: 'https://swim.example' } },
    );
  const token = tokenIn((await account('reset-password', email.toUpperCase())).stdout);
  await visitor.post('/auth/reset-password', { token, password: NEW_PASSWORD });
  const signIn = async () => (await visitor.post('/auth/signin', { email, password: NEW_PASSWORD })).status;

  expect((await account('list')).stdout).toMatch(new RegExp(`^${email}\t\\d{4}-\\d\\d-\\d\\d\n$`));
  await expect(account('delete', email)).rejects.toThrow('Add --yes');
  expect(await signIn()).toBe(200);
  await account('delete', email, '--yes');
  expect(await signIn()).toBe(401);
});
