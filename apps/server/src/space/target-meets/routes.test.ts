import { MAX_MEET_PLANS } from '@swimtrack/api/season';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { importFeed } from '../../results/import/import-reading.ts';

const table = (id, facts, times, scope = { course: 'SCY', sex: 'F' }) => ({
  id,
  name: id,
  ...facts,
  sets: [{ ...scope, times: times.map(([event, level, timeCs]) => ({ event, level, timeCs })) }],
});
const swim = (event, timeCs, date, dq = false) => ({
  swimmerId: 'ada',
  meetId: 'meet',
  event,
  course: 'SCY',
  timeCs,
  date,
  dq,
});

const FEED = {
  teams: [{ id: 'team', name: 'Test Aquatics', lsc: 'PC' }],
  swimmers: [{ id: 'ada', name: 'Ada Test', sex: 'F', birthYear: 2014, teamId: 'team' }],
  meets: [{ id: 'meet', name: 'Spring Open', startDate: '2026-05-01', course: 'SCY' }],
  swims: [swim('100 FR', 6520, '2026-05-01'), swim('500 FR', 30000, '2026-05-01', true)],
  publications: [
    table('levels', { type: 'motivational' }, [
      ['100 FR', 'BB', 6939],
      ['100 FR', 'A', 6489],
      ['500 FR', 'A', 37449],
    ]),
    table('state', { type: 'lsc', validFrom: '2026-06-01' }, [['100 FR', 'Qualifying', 6600]]),
    table('zones', { type: 'zone' }, [['400 FR', 'Qualifying', 30000]], { course: 'LCM', sex: 'F' }),
    table('boys', { type: 'zone' }, [['100 FR', 'Qualifying', 7000]], { course: 'SCY', sex: 'M' }),
  ],
};

const cleanUps = [];
let server;
beforeAll(async () => {
  server = await testServer({ cleanUp: (step) => cleanUps.push(step) });
  await importFeed(server, FEED);
});
afterAll(() => Promise.all(cleanUps.map((step) => step())));

const PLANS = '/users/me/meetPlans';
const CHECK = '/users/me/standardsCheck';

test('a meet plan is stored, replaced and removed for its own account alone', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  await owner.put(`${PLANS}/spring`, { publicationId: 'levels', name: 'Spring' });
  const details = { publicationId: 'levels', firstDay: '2027-03-02', courses: ['SCY'], level: 'A' };
  await owner.put(`${PLANS}/spring`, details);
  await other.delete(`${PLANS}/spring`);
  expect((await owner.get(PLANS)).body.items).toMatchObject([{ ...details, id: 'spring', name: null }]);
  expect((await other.get(PLANS)).body.items).toEqual([]);
  expect((await server.visitor.get(PLANS)).status).toBe(401);
  await owner.delete(`${PLANS}/spring`);
  expect((await owner.get(PLANS)).body.items).toEqual([]);
});

test('a plan that cannot be right is refused with its cause, and so is one past the limit', async () => {
  const account = await server.signUp();
  const refusal = async (plan) =>
    (await account.put(`${PLANS}/bad`, { publicationId: 'state', ...plan })).body.error?.message;
  expect(await refusal({ publicationId: 'nowhere' })).toMatch('not on this server');
  expect(await refusal({ level: 'AA' })).toMatch('no level called AA');
  expect(await refusal({ courses: ['LCM'] })).toMatch('no LCM times');
  expect(await refusal({ courses: [] })).toMatch('at least one course');
  expect(await refusal({ firstDay: '2027-03-01', entryDeadline: '2027-03-02' })).toMatch(
    'close by the first day',
  );
  expect(await refusal({ windowFrom: '2027-03-02', firstDay: '2027-03-01' })).toMatch(
    'open before it closes',
  );

  const row = (_, index) => ({ userId: account.user.id, id: String(index), publicationId: 'state' });
  await server.db
    .insertInto('meetPlans')
    .values(Array.from({ length: MAX_MEET_PLANS }, row))
    .execute();
  expect(await refusal({})).toMatch('Remove one first');
  expect((await account.put(`${PLANS}/0`, { publicationId: 'zones' })).status).toBe(200);
});

test('the multi-standards check is premium, and judges each set by its own course and window', async () => {
  const [free, premium] = [await server.signUp(), await server.signUp({ premium: true })];
  const setIds = ['levels-scy-f-open', 'state-scy-f-open', 'zones-lcm-f-open'];
  const check = (account, more) => account.post(CHECK, { swimmerId: 'ada', setIds, ...more });
  expect((await check(premium)).status).toBe(404);
  for (const account of [free, premium]) await account.put('/users/me/savedSwimmers/ada');
  expect((await check(free)).body.error.code).toBe('premium_only');

  const blank = { reached: null, next: null };
  const unswum = { reached: null, next: { state: 'no-time' } };
  expect((await check(premium)).body.rows).toMatchObject([
    {
      event: '100 FR',
      cells: [
        { reached: { cut: { level: 'BB' } }, next: { gapCs: 31 } },
        { reached: null, next: { state: 'too-old' } },
        blank,
      ],
    },
    { event: '500 FR', cells: [unswum, blank, unswum] },
  ]);

  await premium.put(`${PLANS}/state`, { publicationId: 'state', windowFrom: '2026-01-01' });
  expect((await check(premium)).body.rows[0].cells[1].reached.state).toBe('achieved');
  for (const bad of [[setIds[0]], Array(7).fill(setIds[0]), [setIds[0], 'boys-scy-m-open']]) {
    expect((await check(premium, { setIds: bad })).status).toBe(400);
  }
});
