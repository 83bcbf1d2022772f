import { afterAll, describe, expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { mergeSwimmers, setHidden } from '../../results/curation/decisions.ts';
import { importFeed } from '../../results/import/import-reading.ts';

const server = await testServer({ cleanUp: afterAll });
const [free, premium] = [await server.signUp(), await server.signUp({ premium: true })];

const SEASON = '2025-2026';
const swimmer = (id, teamId = 'otters') => ({
  id,
  name: `${id} Doe`,
  sex: 'F',
  birthDate: '2013-12-01',
  teamId,
});
const swim = (swimmerId, timeCs, more = {}) => ({
  swimmerId,
  meetId: 'fall',
  event: '100 FR',
  course: 'SCY',
  timeCs,
  date: '2025-11-14',
  ...more,
});
const official = { event: '100 FR', course: 'SCY', scope: 'national', ageGroup: '11 - 12', season: SEASON };

// 250 in one event, in ties of seven that straddle the pages.
const crowd = Array.from({ length: 250 }, (_, index) => `crowd-${index}`);

await importFeed(server, {
  teams: [
    { id: 'otters', name: 'Otters', lsc: 'PC' },
    { id: 'gators', name: 'Gators', lsc: 'FL' },
  ],
  meets: [
    { id: 'fall', name: 'Fall Classic', startDate: '2025-11-14', course: 'SCY' },
    { id: 'earlier', name: 'Spring Open', startDate: '2025-03-01', course: 'SCY' },
  ],
  swimmers: [
    ...['ada', 'bea', 'hidden', 'twin', 'idle'].map((id) => swimmer(id)),
    ...['moved', ...crowd].map((id) => swimmer(id, 'gators')),
  ],
  swims: [
    swim('ada', 6520),
    swim('ada', 6400, { dq: true }),
    swim('ada', 3300, { event: '50 BK' }),
    swim('ada', 6900, { meetId: 'earlier', date: '2025-03-01' }),
    swim('bea', 6520),
    swim('hidden', 5800),
    swim('moved', 6300),
    swim('moved', 3200, { event: '50 BK', teamId: 'otters', meetId: 'earlier', date: '2025-03-01' }),
    ...crowd.map((id, index) => swim(id, 15000 + 30 * Math.floor(index / 7), { event: '200 IM' })),
  ],
  rankings: [
    { ...official, swimmerId: 'twin', rank: 812 },
    { ...official, swimmerId: 'idle', rank: 40, of: 400 },
  ],
});
await setHidden(server, 'hidden', true);
await mergeSwimmers(server, 'bea', 'twin');

const errorOf = ({ status, body }) => `${status} ${body.error?.code}`;

describe('ranks', () => {
  test('come for all four scopes with ties and coverage, in the latest season unless another is named', async () => {
    const { body } = await free.get('/rankings?swimmerId=ada');
    expect(body.seasons).toEqual([SEASON, '2024-2025']);
    const common = {
      event: '100 FR',
      course: 'SCY',
      ageGroup: '11-12',
      season: SEASON,
      tied: true,
      official: false,
    };
    expect(body.items.slice(0, 4)).toMatchObject([
      { ...common, scope: 'national', rank: 2, of: 3, percentile: 33, timeCs: 6520 },
      { ...common, scope: 'zone', rank: 1, of: 2, withinName: 'Western' },
      { ...common, scope: 'lsc', rank: 1, of: 2, withinName: 'Pacific Swimming' },
      { ...common, scope: 'team', rank: 1, of: 2, withinName: 'Otters' },
    ]);
    const earlier = await free.get('/rankings?swimmerId=ada&season=2024-2025');
    expect(earlier.body.items.map(({ timeCs }) => timeCs)).toEqual([6900, 6900, 6900, 6900]);
  });

  test('from the feed replace the derived one, follow a merge, and need no swim', async () => {
    const { body } = await free.get(`/rankings?swimmerId=bea&season=${SEASON}`);
    expect(body.items.map(({ rank, of, official }) => [rank, of, official])).toEqual([
      [812, null, true],
      [1, 2, false],
      [1, 2, false],
      [1, 2, false],
    ]);
    expect((await free.get('/rankings?swimmerId=idle')).body.items).toMatchObject([
      { rank: 40, percentile: 90, official: true, timeCs: null },
    ]);
    await expect(
      importFeed(server, { rankings: [{ ...official, swimmerId: 'nobody', rank: 1 }] }),
    ).rejects.toThrow(/nobody/);
  });

  test.each([
    ['scope=team', 2],
    ['event=50+BK', 4],
    ['ageGroup=13-14', 0],
  ])('filtered by %s need Premium', async (filter, count) => {
    expect(errorOf(await free.get(`/rankings?swimmerId=ada&${filter}`))).toBe('403 premium_only');
    expect((await premium.get(`/rankings?swimmerId=ada&${filter}`)).body.items).toHaveLength(count);
  });

  test('are refused to a visitor, and for a hidden swimmer', async () => {
    expect(errorOf(await server.visitor.get('/rankings?swimmerId=ada'))).toBe('401 signed_out');
    expect(errorOf(await free.get('/rankings?swimmerId=hidden'))).toBe('404 not_found');
  });
});

describe('a leaderboard', () => {
  const board = `/leaderboard?season=${SEASON}&course=SCY&event=200+IM&sex=F&ageGroup=11-12`;

  test('keeps tied places across its pages', async () => {
    const entries = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await premium.get(`${board}&scope=zone&within=Southern&cursor=${cursor}`);
      entries.push(...body.items);
      cursor = body.next;
    }
    expect(entries.map(({ rank }) => rank)).toEqual(crowd.map((_, index) => 1 + 7 * Math.floor(index / 7)));
    expect(new Set(entries.map(({ swimmerId }) => swimmerId))).toEqual(new Set(crowd));
  });

  test('opens just above its swimmer, and is free only for a swimmer who is on it', async () => {
    const { body } = await free.get(`${board}&scope=team&within=gators&swimmerId=crowd-200&from=swimmer`);
    expect(body).toMatchObject({
      of: 250,
      withinName: 'Gators',
      swimmer: { rank: 197, meetName: 'Fall Classic', age: 11 },
    });
    expect(body.items[0].rank).toBe(190);
    expect(errorOf(await free.get(`${board}&scope=national&swimmerId=ada`))).toBe('403 premium_only');
    expect(errorOf(await free.get(`${board}&scope=national`))).toBe('403 premium_only');
  });

  test.each(['scope=lsc', 'scope=national&cursor=next'])('names what is wrong with %s', async (query) => {
    expect((await premium.get(`${board}&${query}`)).body.error).toMatchObject({
      code: 'invalid',
      message: expect.stringMatching(/^(within|cursor): /),
    });
  });
});

describe('a team', () => {
  test('lists its present swimmers, without the hidden, the merged or their birth dates', async () => {
    const { body } = await premium.get('/teams/otters/roster');
    expect(body.items.map(({ id, lastSeason }) => [id, lastSeason])).toEqual([
      ['ada', SEASON],
      ['bea', SEASON],
      ['idle', null],
    ]);
    expect(JSON.stringify(body)).not.toContain('2013-12-01');
  });

  test('holds tied records, and keeps those of a swimmer who left', async () => {
    const { body } = await premium.get('/teams/otters/records');
    expect(
      body.items.map(
        ({ event, ageGroup, timeCs, holders }) =>
          `${event} ${ageGroup} ${timeCs} ${holders.map(({ swimmerId }) => swimmerId)}`,
      ),
    ).toEqual([
      '100 FR 11-12 6520 ada,bea',
      '100 FR Open 6520 ada,bea',
      '50 BK 11-12 3200 moved',
      '50 BK Open 3200 moved',
    ]);
  });

  test('shows a free account its name alone', async () => {
    expect((await free.get('/teams/otters')).body).toEqual({ id: 'otters', name: 'Otters', lsc: 'PC' });
    expect(errorOf(await free.get('/teams/otters/roster'))).toBe('403 premium_only');
    expect(errorOf(await free.get('/teams/otters/records'))).toBe('403 premium_only');
    expect(errorOf(await premium.get('/teams/none/records'))).toBe('404 not_found');
  });
});

test('two swimmers compare on the free plan and five with Premium', async () => {
  const compare = (account, count) =>
    account.get(`/compare?swimmerIds=${['ada', 'moved', ...crowd].slice(0, count)}`);
  expect((await compare(free, 2)).body.rows[0]).toMatchObject({
    event: '100 FR',
    bests: [{ gapCs: 220, fastest: false }, { fastest: true }],
  });
  expect(errorOf(await compare(free, 3))).toBe('403 plan_limit');
  expect((await compare(premium, 5)).body.swimmers).toHaveLength(5);
  expect(errorOf(await compare(premium, 6))).toBe('403 plan_limit');
});
