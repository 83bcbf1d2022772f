import { button } from './support/page.ts';
import { expect, shot, test } from './support/test.ts';

const swimmer = (id, name, more = {}) => ({ id, name, sex: 'F', birthYear: 2014, teamId: 'otters', ...more });
const meet = (id, name, startDate) => ({ id, name, startDate, course: 'SCY' });

const MEETS = [
  meet('sw-spring', 'Spring Splash', '2025-03-08'),
  meet('sw-opener', 'Season Opener', '2025-09-20'),
  meet('sw-winter', 'Winter Invitational', '2026-01-17'),
  meet('sw-champs', 'Age Group Champs', '2026-03-14'),
  meet('sw-fall', 'Fall Classic', '2026-11-14'),
];

function swim(swimmerId, meetId, age, timeCs, more = {}) {
  const date = MEETS.find(({ id }) => id === meetId).startDate;
  return { swimmerId, meetId, age, timeCs, date, event: '100 FR', course: 'SCY', ...more };
}

const FINAL_SPLITS = [
  { distance: 50, timeCs: 3088 },
  { distance: 100, timeCs: 6430 },
];

test.beforeAll(({ server }) =>
  server.importFeed({
    teams: [
      { id: 'otters', name: 'Harbor Otters', lsc: 'PC' },
      { id: 'pike', name: 'Prairie Pike', lsc: 'IL' },
    ],
    swimmers: [
      swimmer('sw-ines', 'Inés O’Quill'),
      swimmer('sw-nora', 'Nora Quillfeather', { birthYear: 2013 }),
      swimmer('sw-june', 'June Quillfeather', { teamId: 'pike', lsc: 'IL' }),
      swimmer('sw-theo', 'Theo Quillfeather', { sex: 'M' }),
      swimmer('sw-wren', 'Wren Tidewell', { birthYear: null }),
    ],
    meets: MEETS,
    swims: [
      swim('sw-ines', 'sw-spring', 10, 7390),
      swim('sw-ines', 'sw-opener', 11, 7102),
      swim('sw-ines', 'sw-winter', 11, 7180),
      swim('sw-ines', 'sw-champs', 11, 6990),
      swim('sw-ines', 'sw-fall', 12, 6520, { round: 'prelim', place: 4 }),
      swim('sw-ines', 'sw-fall', 12, 6430, { round: 'final', place: 2, splits: FINAL_SPLITS }),
      swim('sw-ines', 'sw-fall', 12, null, { event: '50 BR', dq: true }),
      swim('sw-wren', 'sw-fall', 12, 6350),
    ],
  }),
);

const visible = (locator) => locator.filter({ visible: true });

test('acceptance check 2: a fourth swimmer opens the upgrade sheet and the list stays at three', async ({
  page,
  api,
  signIn,
}) => {
  await signIn({ saved: ['sw-nora', 'sw-june'] });
  await page.goto('/swimmers');
  await page.getByLabel('Search by name').fill('oquill ines');
  await button(page, 'Save Inés O’Quill').click();
  await expect(page.getByText('3 saved')).toBeVisible();

  await page.getByLabel('Search by name').fill('quilfeather');
  await page.getByLabel('Team').fill('otters');
  await expect(page.getByTestId('search-results').getByText(/Quillfeather/)).toHaveCount(2);
  await shot(page, 'search');
  await button(page, 'Save Theo Quillfeather').click();
  await expect(page.getByRole('dialog')).toContainText('Premium');
  await button(page, 'Close').click();
  await button(page, 'Done').click();
  await expect(page.getByTestId(/^swimmer-/)).toHaveCount(3);
  await expect(page.getByTestId('swimmer-sw-ines')).toContainText('0.31 to go for A in the 100 Free SCY');
  expect((await api('GET', '/users/me/savedSwimmers')).items).toHaveLength(3);
  await shot(page, 'swimmers');

  await page.getByRole('checkbox', { name: 'Edit the list' }).click();
  await button(page, 'Delete June Quillfeather').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('2 saved')).toBeVisible();

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.getByTestId('swimmer-sw-ines').click();
  await expect(page.getByRole('tab', { name: 'Meets' })).toBeVisible();
  await page.getByTestId('swimmer-sw-nora').click();
  await expect(page.getByRole('heading', { name: 'Nora Quillfeather' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Meets' })).toBeHidden();
});

test('a meet shows its swims, and a swim its progression', async ({ page, signIn }) => {
  const downloads = [];
  page.on('request', (request) => downloads.push(request.url()));
  const hasChartLibrary = () => downloads.some((url) => /\/canvas[^/]*\.js$/.test(url));
  await signIn({ saved: ['sw-ines'] });
  await page.goto('/swimmers/sw-ines');
  await page.getByRole('tab', { name: 'Meets' }).click();
  const fall = page.getByRole('button', { name: /Fall Classic/ });
  await expect(fall).toContainText('2 best times · 5.60 dropped');
  await shot(page, 'meets');
  await fall.click();

  await expect(page.getByText('New cut: 100 Free BB')).toBeVisible();
  await expect(page.getByRole('button', { name: /Prelim · 4th/ })).toContainText('First reached here');
  await expect(page.getByRole('button', { name: /50 Breast/ })).toContainText('DQ');
  const final = page.getByRole('button', { name: /Final · 2nd/ });
  await expect(final).toContainText('Best −0.90');
  await expect(final.getByLabel('Split at 100: 33.42')).toBeVisible();
  await shot(page, 'meet');
  expect(hasChartLibrary()).toBe(false);
  await final.click();

  await expect(page.getByText('9.60 faster since Mar 2025')).toBeVisible();
  const chart = page.getByRole('img', { name: /^Chart of 6 swims/ });
  await expect(chart).toContainText('1:03.99');
  expect(hasChartLibrary()).toBe(true);
  await expect(page.getByTestId('cut-A')).toContainText('0.31 to go');
  await shot(page, 'progression');
  await chart.click({ position: { x: 30, y: 215 } });
  await expect(page.getByTestId('selected-swim')).toContainText('Spring Splash');
  await shot(page, 'progression-tapped');
});

test('a birthday settles which age group applies', async ({ page, signIn }) => {
  await signIn({ saved: ['sw-wren'] });
  await page.goto('/swimmers/sw-wren');
  await expect(page.getByText('Age 12 or 13: showing 11-12 cuts.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^A reached/ })).toBeVisible();
  await shot(page, 'birthday-asked');
  await button(page, 'Add birthday').click();
  await page.getByLabel('Birthday').fill('12/1/2012');
  await button(page, 'Save birthday').click();
  await expect(page.getByRole('dialog')).toContainText('The results give age 12');
  await button(page, 'Cancel').click();
  await page.getByLabel('Birthday').fill('12/1/2013');
  await button(page, 'Save birthday').click();
  await expect(page.getByRole('img', { name: /^BB reached/ })).toBeVisible();
  await expect(button(page, 'Add birthday')).toBeHidden();
});

test('a family with no imported meets sees a first cut, and later links the official swimmer', async ({
  page,
  server,
  api,
  signIn,
}) => {
  await signIn();
  await page.goto('/swimmers');
  await expect(page.getByText('Search for a swimmer to save')).toBeVisible();
  await shot(page, 'no-swimmers');
  await page.getByLabel('Search by name').fill('Ada Brookvale');
  await button(page, 'Add Ada Brookvale yourself').click();
  await page.getByRole('tab', { name: 'Girls / Women' }).click();
  await page.getByLabel('Birthday').fill('3/14/2014');
  await shot(page, 'new-swimmer');
  await button(page, 'Next: add a time').click();
  await page.getByLabel('Time', { exact: true }).fill('2831');
  await expect(page.getByTestId('cut-preview')).toContainText('0.22 to AA (28.09)');
  await button(page, 'Today').click();
  await shot(page, 'type-time');
  await button(page, 'Save time').click();
  await expect(page.getByTestId(/^best-/).getByRole('button', { name: /50 Free.*28\.31/ })).toContainText(
    'Unofficial',
  );
  await shot(page, 'first-cut');

  await button(page, 'Add times').click();
  await page.getByRole('tab', { name: 'Paste several' }).click();
  await page.context().setOffline(true);
  const pasted = '100 Y Back\t1:09.90\tFall Classic\tNov 14, 2026\n200 IM 2:39.12 10/3\n100 fly 5.20';
  await page.getByLabel('Times', { exact: true }).fill(pasted);
  await expect(page.getByText('5.20 is too fast for a 100 Fly')).toBeVisible();
  await shot(page, 'paste');
  await button(page, 'Save 2 times').click();
  await expect(page.getByText('Saved', { exact: true })).toHaveCount(2);
  await visible(button(page, 'Back')).click();
  await expect(page.getByTestId(/^best-/).getByRole('button', { name: /100 Back.*1:09\.90/ })).toBeVisible();

  await server.importFeed({
    swimmers: [swimmer('sw-ada', 'Ada Brookvale')],
    swims: [swim('sw-ada', 'sw-fall', 12, 6988, { event: '100 BK' })],
  });
  await page.context().setOffline(false);
  await page.reload();
  await expect.poll(async () => (await api('GET', '/users/me/ownTimes')).items).toHaveLength(3);
  await expect(page.getByText('Official results found for Ada Brookvale of Harbor Otters')).toBeVisible();
  await button(page, 'Link').click();
  await page.getByRole('button', { name: /Ada Brookvale F born 2014/ }).click();
  await button(page.getByRole('dialog'), 'Link').click();
  await expect(
    page.getByTestId(/^best-/).getByRole('button', { name: /100 Back.*1:09\.88/ }),
  ).not.toContainText('Unofficial');

  await page.getByRole('tab', { name: 'Meets' }).click();
  await page.getByRole('button', { name: /^Typed times Oct 3/ }).click();
  await expect(page.getByRole('button', { name: /200 IM.*2:39\.12/ })).toContainText(/\d+ Power Points/);
  await visible(button(page, 'Back')).click();
  await page.getByRole('tab', { name: 'Bests' }).click();
  await page
    .getByTestId(/^best-/)
    .getByRole('button', { name: /200 IM.*2:39\.12/ })
    .click();
  await page.getByRole('button', { name: /^Typed times/ }).click();
  await page.getByLabel('Time', { exact: true }).fill('2:37.00');
  await button(page, 'Save time').click();
  await page.getByRole('button', { name: /^Typed times.*2:37\.00/ }).click();
  await button(page, 'Delete time').click();
  await button(page, 'Delete').click();
  await expect(visible(page.getByText('No results yet'))).toBeVisible();
});
