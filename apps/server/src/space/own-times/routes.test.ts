import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';

const server = await testServer({ cleanUp: afterAll });
const parent = await server.signUp();
const swimmerId = randomUUID();
const ada = { name: 'Ada Doe', sex: 'F', birthday: '2014-03-14' };
const time = { id: randomUUID(), event: '100 FR', course: 'SCY', timeCs: 6520, date: '2025-11-14' };
await parent.put(`/users/me/privateSwimmers/${swimmerId}`, ada);
const save = () => parent.put(`/users/me/savedSwimmers/${swimmerId}/ownTimes`, { times: [time] });

test('the answer that two swims are different is kept', async () => {
  const separateFrom = ['2025-11-11/6555', '2025-11-12/DQ'];
  await save();
  await parent.patch(`/users/me/ownTimes/${time.id}`, { separateFrom });
  await parent.patch(`/users/me/ownTimes/${time.id}`, { meetName: 'Dual' });
  expect((await parent.get('/users/me/ownTimes')).body.items).toMatchObject([{ separateFrom }]);
});

test('a birthday after a swim is refused, with the swim named', async () => {
  await save();
  const birthday = '2026-03-14';
  for (const { status, body } of [
    await parent.put(`/users/me/privateSwimmers/${swimmerId}`, { ...ada, birthday }),
    await parent.put(`/users/me/savedSwimmers/${swimmerId}/birthday`, { birthday }),
  ]) {
    expect([status, body.error.message]).toEqual([400, 'A birthday must be before the swim of Nov 14, 2025']);
  }
});
