import { hasSharedFiles, sharedPath } from '../test/shared-files.ts';
import { choose, expect, shot, test } from './support/test.ts';

const SQUAD = [
  'Ada Lanefour',
  'Bea Kickboard',
  'Cleo Flipturn',
  'Dina Streamline',
  'Eve Backflag',
  'Fay Touchpad',
];
const idOf = (index) => `ranked-${index}`;
const ADA = idOf(0);
const TEAM_SIZE = 5000;

const swimOf = (index, event, timeCs) => ({
  swimmerId: idOf(index),
  meetId: 'ranked-meet',
  event,
  course: 'SCY',
  timeCs,
  date: '2015-11-11',
  age: 12,
});

// A season of its own, so that no other journey's swimmers share these lists. Ada and Bea tie in 100 Free,
// behind all 150 of the crowd who raced.
const crowd = Array.from({ length: TEAM_SIZE - SQUAD.length }, (_, index) => index + SQUAD.length);
const FEED = {
  teams: [{ id: 'ranked-team', name: 'Ranked Rays', lsc: 'PC' }],
  meets: [{ id: 'ranked-meet', name: 'Ranking Day', startDate: '2015-11-11', course: 'SCY' }],
  swimmers: [...SQUAD, ...crowd.map((index) => `Crowd Number${index}`)].map((name, index) => ({
    id: idOf(index),
    name,
    sex: 'F',
    birthYear: 2003,
    teamId: 'ranked-team',
  })),
  swims: [
    ...[6520, 6520, 6600, 6710, 6830, 6990].map((timeCs, index) => swimOf(index, '100 FR', timeCs)),
    ...[3310, 3290, 3400].map((timeCs, index) => swimOf(index, '50 BK', timeCs)),
    swimOf(0, '200 IM', 15912),
    ...crowd.slice(0, 150).map((index) => swimOf(index, '100 FR', 6000 + index)),
  ],
  rankings: [
    {
      swimmerId: ADA,
      event: '50 BK',
      course: 'SCY',
      scope: 'national',
      rank: 812,
      ageGroup: '11-12',
      season: '2015-2016',
    },
  ],
};

test.beforeAll(({ server }) => server.importFeed(FEED));

const scrollToEnd = (page, lastRow) =>
  expect(async () => {
    await page.mouse.move(200, 600);
    await page.mouse.wheel(0, 1_000_000);
    await expect(lastRow).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 15_000 });

const upgradeSheet = (page) => page.getByRole('dialog').filter({ hasText: 'Premium' });

test('a parent reads ranks and the leaderboard behind one, and filters need Premium', async ({
  page,
  signIn,
}) => {
  await signIn({ saved: [ADA] });
  await page.goto(`/swimmers/${ADA}?tab=rankings`);
  await expect(page.getByText('2nd of 3 on this server')).toBeVisible();
  await expect(page.getByTestId('ranks 50 BK 11-12').getByRole('button').nth(1)).toHaveText(
    /National.*812th.*Official/,
  );
  await shot(page, 'rankings');
  await page.getByRole('button', { name: 'Level: part of Premium' }).click();
  await upgradeSheet(page).getByRole('button', { name: 'Close' }).click();

  await page
    .getByTestId('ranks 100 FR 11-12')
    .getByRole('button', { name: /^Team T-151st of 156/ })
    .click();
  await expect(page.getByText('Ranked Rays · 156 ranked on this server')).toBeVisible();
  const rows = page.getByTestId('leaderboard-row');
  await expect(rows.filter({ hasText: 'Crowd Number6' })).toHaveText(/^1Crowd.*1:00.06/);
  await scrollToEnd(page, rows.filter({ hasText: /^156Fay Touchpad/ }));
  await page.getByRole('tab', { name: 'Near Ada (151st)' }).click();
  await expect(rows).toHaveCount(9);
  await expect(rows.filter({ hasText: 'Bea Kickboard' })).toHaveText(/^151/);
  await shot(page, 'leaderboard');

  await page.goto('/swimmers/team/ranked-team');
  await expect(page.getByText('Part of Premium')).toBeVisible();
});

test('a coach filters ranks, and reads a long roster and the team records', async ({ page, signIn }) => {
  await signIn({ premium: true });
  await page.goto(`/swimmers/${ADA}?tab=rankings`);
  await choose(page, 'Level', 'Team');
  await choose(page, 'Event', '100 Free');
  await expect(page.getByTestId(/^ranks /)).toHaveCount(1);
  await page
    .getByTestId(/^ranks /)
    .getByRole('button')
    .last()
    .click();
  await expect(page.getByText('Ranked Rays · 156 ranked')).toBeVisible();
  await choose(page, 'Event', '50 Back');
  await choose(page, 'Level', 'Zone');
  await expect(page.getByText('Western Zone · 3 ranked on this server')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('link', { name: 'Ranked Rays' }).click();
  await expect(page.getByText('5,000 of 5,000 swimmers')).toBeVisible();
  const rows = page.getByTestId('roster-row');
  await expect(rows.first()).toBeVisible();
  await shot(page, 'roster');
  await scrollToEnd(page, rows.filter({ hasText: 'Fay Touchpad' }));
  expect(await rows.count()).toBeLessThan(60);
  await page.getByLabel('Find on this roster').fill('flip cleo');
  await expect(rows).toHaveText([/Cleo Flipturn/]);

  await page.getByRole('tab', { name: 'Team records' }).click();
  await expect(page.getByTestId('team-record').filter({ hasText: '50 Back' })).toHaveText(
    /Bea Kickboard[^]*32\.90/,
  );
  await shot(page, 'team-records');
});

test('acceptance check 12: two swimmers compare on the free plan, and five with Premium', async ({
  page,
  signIn,
}) => {
  await signIn({ saved: [0, 1, 2].map(idOf) });
  await page.goto('/swimmers/compare');
  const cell = (name) => page.getByRole('group', { name, exact: true });
  await expect(cell('Ada Lanefour, 100 Free, 1:05.20, tied')).toBeVisible();
  await expect(cell('Bea Kickboard, 50 Back, 32.90, fastest')).toBeVisible();
  await expect(cell('Ada Lanefour, 50 Back, 33.10, +0.20')).toBeVisible();
  await shot(page, 'compare');

  const add = page.getByRole('button', { name: 'Add swimmer' });
  const compared = page.getByRole('button', { name: /^Remove / });
  await add.click();
  await expect(upgradeSheet(page)).toContainText('The free plan allows 2 swimmers side by side');
  await upgradeSheet(page).getByRole('button', { name: 'Close' }).click();
  await expect(compared).toHaveCount(2);

  await signIn({ premium: true, saved: [0, 1, 2].map(idOf) });
  await page.goto('/swimmers/compare');
  for (const name of SQUAD.slice(2, 5)) {
    await add.click();
    await page.getByLabel("Swimmer's name").fill(name);
    await page.getByRole('dialog').getByText(name).click();
    await expect(page.getByRole('button', { name: `Remove ${name}` })).toBeVisible();
  }
  await expect(cell('Eve Backflag, 100 Free, 1:08.30, +3.10')).toBeVisible();
  await shot(page, 'compare-five');
  await add.click();
  await expect(page.getByText('You can compare up to 5 swimmers')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(compared).toHaveCount(5);
});

test('a real meet leads from a team record to its holder, their rank and a comparison', async ({
  page,
  signIn,
  server,
  api,
}) => {
  test.skip(!hasSharedFiles, 'Needs the real results files');
  await server.swimtrack('import', sharedPath('meets/zip/2025-06-pc-scsc-blue-gold.zip'));
  await signIn({ premium: true });
  const { items: found } = await api('GET', '/swimmers?q=a&lsc=PC');
  const { teamId } = found.find((swimmer) => swimmer.teamId && swimmer.teamId !== 'ranked-team');

  await page.goto(`/swimmers/team/${teamId}?view=records`);
  await page.getByTestId('team-record').first().click();
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await page
    .getByRole('button', { name: /^Team (T-)?1st of/ })
    .first()
    .click();
  await expect(page.getByTestId('leaderboard-row').first()).toBeVisible();

  const { items: leaders } = await api('GET', `/leaderboard${new URL(page.url()).search}`);
  await page.goto(`/swimmers/compare?ids=${leaders[0].swimmerId},${leaders[1].swimmerId}`);
  await expect(page.getByRole('group', { name: /, (fastest|tied)$/ }).first()).toBeVisible();
});
