import { choose, expect, shot, test } from './support/test.ts';

const LEVELS = ['B', 'BB', 'A', 'AA', 'AAA', 'AAAA'];

const swim = (event, timeCs) => ({
  swimmerId: 'cuts-ada',
  meetId: 'cuts-meet',
  event,
  course: 'SCY',
  timeCs,
  date: '2026-11-14',
  dq: false,
});

const FEED = {
  teams: [{ id: 'cuts-team', name: 'Ladder Aquatics', lsc: 'PC' }],
  swimmers: [{ id: 'cuts-ada', name: 'Ada Rungley', sex: 'F', birthYear: 2015, teamId: 'cuts-team' }],
  meets: [{ id: 'cuts-meet', name: 'Fall Classic', startDate: '2026-11-14', course: 'SCY' }],
  swims: [
    swim('100 FR', 6520),
    swim('50 FR', 2831),
    swim('50 BK', 3155),
    { ...swim('100 FR', 6000), dq: true, round: 'prelim' },
  ],
  standardSets: [
    {
      id: 'cuts-club',
      name: 'Club Levels',
      type: 'motivational',
      season: '2026-2027',
      course: 'SCY',
      sex: 'F',
      ageGroup: '11-12',
    },
  ],
  standardTimes: [
    { setId: 'cuts-club', event: '100 FR', level: 'BB', timeCs: 6939 },
    { setId: 'cuts-club', event: '100 FR', level: 'A', timeCs: 6489 },
  ],
};

test.beforeAll(({ server }) => server.importFeed(FEED));

test('acceptance check 1: a visitor sees B to AAAA for every 11-12 girls long course event', async ({
  page,
}) => {
  await page.goto('/');
  await choose(page, 'Type', 'Motivational');
  await choose(page, 'Sex', 'Girls');
  await choose(page, 'Age group', '11-12');
  await choose(page, 'Course', 'LCM');
  await expect(page.getByText('USA Swimming 2024-2028', { exact: true })).toBeVisible();
  await expect(page.getByTestId('cells-1500 FR')).toBeVisible();
  const rows = await page
    .getByTestId(/^cells-/)
    .evaluateAll((all) =>
      all.map((row) => [...row.querySelectorAll('[aria-label]')].map((cell) => cell.ariaLabel.split(' ')[0])),
    );
  expect(rows).toEqual(Array(21).fill(LEVELS));
  await shot(page, 'standards-visitor');

  await page.reload();
  await expect(page.getByRole('button', { name: 'Course: LCM' })).toBeVisible();
  await page.getByRole('button', { name: 'Save this standard' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('acceptance check 3: a 1:05.20 best is 0.31 from an A cut of 1:04.89, with BB achieved', async ({
  page,
  signIn,
}) => {
  await signIn({ saved: ['cuts-ada'] });
  await page.goto('/standards');
  await expect(page.getByLabel('BB 1:09.39, reached')).toBeVisible();
  await shot(page, 'standards-swimmer');
  await choose(page, 'Standard', 'Club Levels');
  await page.getByRole('button', { name: '100 Free', exact: true }).click();
  await expect(page.getByTestId('cut-A')).toContainText('1:04.890.31 to go');
  await expect(page.getByTestId('cut-BB')).toContainText('Achieved');
  await page.getByTestId('cut-A').click();
  await expect(page.getByText('Club Levels A').filter({ visible: true }).first()).toBeVisible();
});

test('starred sets are one tap away, and a premium account checks a swimmer against them', async ({
  page,
  signIn,
}) => {
  await signIn({ saved: ['cuts-ada'] });
  await page.goto('/standards');
  await expect(page.getByLabel('BB 1:09.39, reached')).toBeVisible();
  await page.getByRole('button', { name: 'Save this standard' }).click();
  await choose(page, 'Type', 'LSC');
  await expect(page.getByRole('button', { name: /^Standard: PC/ })).toBeVisible();
  await choose(page, 'Standard', 'PC Age Group');
  await expect(page.getByText(/^Source: 2026-2027 Pacific/)).toBeVisible();
  await page.getByRole('button', { name: 'Save this standard' }).click();
  await shot(page, 'standards-lsc');
  await choose(page, 'Saved standards', 'Motivational 2024-2028');
  await expect(page.getByRole('button', { name: 'Remove from saved standards' })).toBeVisible();
  await page.getByRole('button', { name: '100 Free', exact: true }).click();
  await expect(page.getByTestId('cut-A')).toContainText('1.21 to go');
  await shot(page, 'standards-event');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByText('Multi-Standards Check').click();
  await expect(page.getByRole('dialog')).toContainText('six saved standards');
});

test('a premium account checks a swimmer against several saved sets', async ({ page, signIn, api }) => {
  await signIn({ premium: true, saved: ['cuts-ada'] });
  const sets = [
    'usas-motivational-2024-2028-age-group-scy-f-11-12',
    'lsc-pc-age-group-2026-2027-scy-f-11',
    'usas-futures-2027-scy-f-18-under',
  ];
  for (const setId of sets) await api('PUT', `/users/me/savedStandards/${setId}`);
  await page.goto('/standards/check');
  const free = page.getByTestId('cells-100 FR').filter({ visible: true });
  await expect(free).toHaveText('BB1.21 to ATime met at age 1113.31 to go');
  await shot(page, 'standards-check');
  await page.getByRole('main').getByTestId('cells-400 IM').scrollIntoViewIfNeeded();
  for (const heading of ['Motivational 2024-2028', 'Girls 11-12 SCY', 'Girls 11 SCY'])
    await expect(page.getByText(heading)).toBeInViewport();
  await shot(page, 'standards-check-scrolled');
  await page.setViewportSize({ width: 320, height: 568 });
  await free.getByText('13.31 to go').evaluate((cell) => cell.scrollIntoView({ inline: 'end' }));
  await expect(page.getByText('Futures 2027')).toBeInViewport({ ratio: 0.8 });
  await page.getByText('3 of 3 saved standards').click();
  await page.getByRole('checkbox', { name: /^PC Age Group/ }).click();
  await expect(free).toHaveText('BB1.21 to A13.31 to go');
});
