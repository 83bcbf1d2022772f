import { feed } from '@swimtrack/api/feed/feed';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { importFeed } from '../../results/import/import-reading.ts';

const race = { event: '100 FR', course: 'LCM', sex: 'F' };
const results = {
  swimmers: [{ id: 's1', name: 'Nora Vale', sex: 'F', birthYear: 2014 }],
  meets: [{ id: 'm1', name: 'Summer Open', startDate: '2026-07-12', course: 'LCM' }],
  swims: [{ swimmerId: 's1', meetId: 'm1', ...race, timeCs: 6520, date: '2026-07-12', dq: false, age: 12 }],
};

test("the operator's rows are served to visitors, replace their like, and score the swims", async () => {
  const server = await testServer();
  const parent = await server.signUp();
  const scored = async () => (await parent.get('/swims/s1')).body.items[0];
  await importFeed(server, results);
  expect(await scored()).toMatchObject({ finaPoints: 498, powerPoints: expect.any(Number) });

  const revision = async () => (await parent.get('/swimmers/s1')).body.revision;
  const held = await revision();

  const curve = { zeroRatio: 1.7766, exponent: 1.461 };
  await importFeed(server, { pointsTables: [{ kind: 'power', ...race, age: 12, baseCs: 6000 }] });
  await importFeed(server, {
    pointsTables: [
      { kind: 'power', ...race, age: 12, baseCs: 3260 },
      { kind: 'fina', ...race, year: 2026, baseCs: 6520 },
      { kind: 'imx', ...race, baseCs: 6100, curve },
    ],
  });
  expect(await scored()).toMatchObject({ finaPoints: 1000, powerPoints: 125 });
  expect(await revision(), 'so that devices fetch the new points').toBeGreaterThan(held);
  expect((await server.visitor.get('/points?source=imported')).body.items).toMatchObject([
    { kind: 'fina', year: 2026, baseCs: 6520 },
    { kind: 'imx', age: null, curve },
    { kind: 'power', age: 12, baseCs: 3260, curve: null },
  ]);

  const { items } = (await server.visitor.get('/points?kind=fina&course=LCM&sex=F&event=100%20FR')).body;
  expect(items.map(({ year, source }) => `${year} ${source}`)).toEqual([
    '2026 imported',
    '2024 bundled',
    '2025 bundled',
    '2026 bundled',
  ]);
});

test.each([
  [{ kind: 'fina', course: 'SCY' }, 'metres only'],
  [{ kind: 'fina', age: 12 }, 'no age'],
  [{ kind: 'power', year: 2026 }, 'Only a World Aquatics row has a year'],
])('a row that could never apply is refused: %o', (row, reason) => {
  const { error } = feed.safeParse({ pointsTables: [{ ...race, baseCs: 6000, ...row }] });
  expect(error.issues[0].message).toContain(reason);
});
