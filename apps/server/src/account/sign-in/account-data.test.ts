import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { dumpTables, operationsOf, ROW_ID, seedWalk } from '../../../test/api-walk.ts';
import { PASSWORD, testServer } from '../../../test/server.ts';
import { openAccounts } from './accounts.ts';

const server = await testServer({ cleanUp: afterAll });
const { db, visitor } = server;
await seedWalk(server);
const bystander = await server.signUp();
const puts = (await operationsOf(server)).filter(({ method }) => method === 'put');
const userTables = (await db.introspection.getTables()).filter(({ columns }) =>
  columns.some(({ name }) => name === 'userId'),
);

/** Gives the account a row in every table that can hold one: through the API, and else directly. */
async function fill(account) {
  const { id, email } = account.user;
  await account.post('/users/me/plan', { store: 'local' });
  for (const { call } of puts) await call(account, { label: 'Saved words' });
  await visitor.post('/auth/signin', { email, password: 'a wrong guess' });
  await (await (await openAccounts(server)).auth()).createResetToken(email);

  const dump = await dumpTables(db);
  for (const { name: table, columns } of userTables.filter(({ name }) => !dump[name].includes(id))) {
    const references = {
      userId: id,
      spaceId: bystander.user.id,
      swimmerId: 'ada',
      teamId: 'walk-team',
      planId: ROW_ID,
      id: ROW_ID,
      meetDayId: ROW_ID,
    };
    const values = columns.map(
      ({ name, dataType }) => references[name] ?? (/int/i.test(dataType) ? 1 : '[]'),
    );
    const names = columns.map(({ name }) => sql.id(name));
    await sql`insert into ${sql.table(table)} (${sql.join(names)}) values (${sql.join(values)})`.execute(db);
  }
}

test('an account downloads its rows from every table, and deleting it leaves the database as it was before', async () => {
  await fill(bystander);
  const before = await dumpTables(db);
  const parent = await server.signUp();
  await fill(parent);

  const { body } = await parent.get('/users/me/data');
  const downloaded = Object.keys(body.tables).filter((name) => body.tables[name].length > 0);
  expect([...downloaded, 'account', 'session', 'spaceWrites'].sort()).toEqual(
    userTables.map(({ name }) => name).sort(),
  );
  expect(body.user).toEqual({ ...parent.user, createdAt: expect.any(String) });
  expect(body.tables.timeGoals).toMatchObject([
    { label: 'Saved words', swimmer: 'Ada Walker', target: '1:00.00' },
  ]);
  expect(JSON.stringify(body)).not.toMatch(/password|token/i);

  expect((await parent.delete('/users/me')).status).toBe(200);
  const { deletedSessions, ...after } = await dumpTables(db);
  expect({ ...after, deletedSessions: '[]' }).toEqual(before);
  expect(Object.keys(JSON.parse(deletedSessions)[0])).toEqual(['token', 'expiresAt']);
  expect((await parent.get('/auth/ended')).body).toEqual({ accountDeleted: true });
  expect((await bystander.get('/auth/ended')).body).toEqual({ accountDeleted: false });
  expect((await parent.get('/users/me/plan')).status).toBe(401);
  expect((await visitor.post('/auth/signup', { email: parent.user.email, password: PASSWORD })).status).toBe(
    200,
  );
});
