import { execFileSync } from 'node:child_process';
import { button } from './support/page.ts';
import { choose, expect, shot, test } from './support/test.ts';

const MEETS = [
  { id: 'goals-fall', name: 'Fall Classic', startDate: '2026-10-10', course: 'SCY' },
  { id: 'goals-winter', name: 'Winter Invitational', startDate: '2026-12-05', course: 'SCY' },
];
const swimmer = (id, name) => ({ id, name, sex: 'F', birthDate: '2014-06-01' });
const swim = (swimmerId, meet, event, timeCs, more = {}) => ({
  ...{ swimmerId, meetId: meet.id, date: meet.startDate, course: 'SCY', event, timeCs, ...more },
});

const card = (page) => page.getByTestId('goal-card').filter({ visible: true });

test.beforeAll(({ server }) =>
  server.importFeed({
    meets: MEETS,
    swimmers: [
      ...['halfway', 'reached', 'tapped'].map((id) => swimmer(`goals-${id}`, 'Nora Kestrel')),
      swimmer('goals-imx', 'Zoë <b>Peñalósa'),
    ],
    swims: [
      ...['halfway', 'reached', 'tapped'].map((id) =>
        swim(`goals-${id}`, MEETS[0], '100 FR', 7000, {
          splits: [
            { distance: 50, timeCs: 3340 },
            { distance: 100, timeCs: 7000 },
          ],
        }),
      ),
      ...Object.entries({ '500 FR': 40000, '100 BK': 7600, '100 BR': 8800, '200 IM': 16500 }).map(
        ([event, timeCs]) => swim('goals-imx', MEETS[0], event, timeCs),
      ),
    ],
  }),
);

async function createGoalOf108(page) {
  await page.goto('/goals');
  await button(page, 'New goal').click();
  await page.getByText('Time goal').click();
  await choose(page, 'Event', '100 Free');
  await shot(page, 'goal-new');
  await page.getByRole('tab', { name: 'A time' }).click();
  await page.getByLabel('Target time').fill('10800');
  await button(page, 'Save goal').click();
  await expect(card(page)).toContainText('From 1:10.00');
}

test('acceptance check 7: a 1:09.00 imported while the app is open puts the goal at 50%', async ({
  page,
  server,
  signIn,
}) => {
  await signIn({ saved: ['goals-halfway'] });
  await createGoalOf108(page);
  await server.importFeed({ swims: [swim('goals-halfway', MEETS[1], '100 FR', 6900)] });
  await page.clock.fastForward(15_000);
  await expect(card(page)).toContainText('50%');
  await expect(card(page)).toContainText('1.00 to go, about 0.25 a length');
  await expect(page.getByLabel('Split at 50: 32.45')).toBeVisible();
  await shot(page, 'goal-detail');

  await button(page, 'Edit').click();
  await page.getByLabel('Target time').fill('1:06.00');
  await button(page, 'Save').click();
  await expect(card(page)).toContainText('25%');
});

test('acceptance check 8: a 1:07.90 achieves the goal, and archiving moves it to Archived', async ({
  page,
  server,
  signIn,
}) => {
  await signIn({ saved: ['goals-reached'] });
  await createGoalOf108(page);
  await server.importFeed({ swims: [swim('goals-reached', MEETS[1], '100 FR', 6790)] });
  await page.clock.fastForward(15_000);
  await expect(card(page)).toContainText('Achieved at Winter Invitational');

  await button(page, 'Archive').click();
  await expect(page.getByText('No goals yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Archived' }).click();
  await expect(card(page)).toContainText('100%');
  await shot(page, 'goal-list');

  await card(page).click();
  await button(page, 'Delete goal').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Nothing archived')).toBeVisible();
});

test('one tap on a cut makes it a goal', async ({ page, signIn, api }) => {
  await signIn({ saved: ['goals-tapped'] });
  await page.goto('/standards');
  await page.getByText('100 Free', { exact: true }).click();
  await page.getByTestId('cut-BB').click();
  await expect(page.getByRole('heading', { name: '100 Free SCY · BB' })).toBeVisible();
  await expect
    .poll(async () => (await api('GET', '/users/me/timeGoals')).items)
    .toMatchObject([{ source: 'standard', baselineCs: 7000, targetCs: 6939 }]);
});

test('acceptance check 10: a premium user exports an IMX plan as a PDF', async ({ page, signIn }) => {
  await signIn({ premium: true, saved: ['goals-imx'] });
  await page.goto('/goals/imx');
  await page.getByLabel('Target score').fill('9000');
  await expect(page.getByText(/9000 is out of reach/)).toBeVisible();
  await page.getByLabel('Target score').fill('2500');
  await expect(page.getByTestId('plan-total')).toHaveText('2500');
  await page.getByLabel('Needed 100 Back time').fill('1:05.00');
  await expect(page.getByTestId('plan-total')).not.toHaveText('2500');
  await shot(page, 'imx-new');
  const needed = await page
    .getByLabel(/^Needed /)
    .evaluateAll((fields) => fields.map((field) => field.value));
  await button(page, 'Save goal').click();

  const download = page.waitForEvent('download');
  await button(page, 'Export PDF').click();
  const file = await (await download).path();
  await shot(page, 'imx-detail');
  if (process.env.SHOTS) await (await download).saveAs(`${process.env.SHOTS}/imx-plan.pdf`);
  const text = execFileSync('pdftotext', [file, '-'], { encoding: 'utf8' });
  const events = ['500 Free', '100 Back', '100 Breast', '100 Fly', '200 IM'];
  expect(needed).toHaveLength(5);
  for (const words of ['Zoë <b>Peñalósa', '2500', ...events, ...needed]) expect(text).toContain(words);
});
