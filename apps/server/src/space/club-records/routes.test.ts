import { randomUUID } from 'node:crypto';
import { LIST_LIMITS } from '@swimtrack/api/spaces';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';

const PATH = '/users/me/clubRecords';
const record = (more = {}) => ({
  ...{ id: randomUUID(), sex: 'F', ageMin: null, ageMax: 10, event: '50 FR', course: 'SCY' },
  ...{ timeCs: 2950, holder: 'Old Timer', date: '1998-07', ...more },
});

test('older records are added, corrected and removed, up to a limit', async () => {
  const coach = await (await testServer()).signUp({ premium: true });
  const [first, second] = [record(), record({ date: null })];
  await coach.put(PATH, { records: [first, second] });
  await coach.put(PATH, { records: [{ ...first, timeCs: 2940 }] });
  await coach.patch(PATH, { remove: [second.id] });

  const tooMany = await coach.put(PATH, {
    records: Array.from({ length: LIST_LIMITS.clubRecords.most }, () => record()),
  });
  expect(tooMany.body.error.message).toMatch(/room for 3000 older club records/);
  expect((await coach.put(PATH, { records: [record({ date: '1998-13' })] })).status).toBe(400);
  expect((await coach.get(PATH)).body.items).toEqual([{ ...first, timeCs: 2940 }]);
});

test('edits of different fields both stand, and none brings back a removed record', async () => {
  const coach = await (await testServer()).signUp({ premium: true });
  const first = record();
  await coach.put(PATH, { records: [first] });
  await coach.patch(`${PATH}/${first.id}`, { timeCs: 2940 });
  await coach.patch(`${PATH}/${first.id}`, { holder: 'Olive Timer' });
  expect((await coach.get(PATH)).body.items).toEqual([{ ...first, timeCs: 2940, holder: 'Olive Timer' }]);
  await coach.patch(PATH, { remove: [first.id] });
  expect((await coach.patch(`${PATH}/${first.id}`, { timeCs: 2930 })).status).toBe(404);
  expect((await coach.get(PATH)).body.items).toEqual([]);
});
