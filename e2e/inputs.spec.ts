import { button } from './support/page.ts';
import { expect, shot, test } from './support/test.ts';

const SWIMMER = 'inputs-ada';

const RESULTS = `Harvest Moon Open - 10/3/2026
Event 1  Girls 11-12 200 Yard Freestyle
    Name                Age Team             Seed     Finals
  1 Brook, Ann           12 OTTR-PC       2:11.20    2:10.07
  2 Quill, Addie         12 OTTR-PC       2:25.20    2:24.07`;

test.beforeEach(async ({ server, signIn }) => {
  const swims = [
    ['2026-01-17', 7130],
    ['2026-03-14', 6810],
    ['2026-11-14', 6320],
  ].map(([date, timeCs]) => ({
    swimmerId: SWIMMER,
    meetId: `inputs-${date}`,
    event: '100 FR',
    course: 'SCY',
    timeCs,
    date,
  }));
  await server.importFeed({
    swimmers: [{ id: SWIMMER, name: 'Adaline Quill', sex: 'F', birthDate: '2014-03-20' }],
    meets: swims.map(({ meetId, date }) => ({
      id: meetId,
      name: 'Harbor Open',
      startDate: date,
      course: 'SCY',
    })),
    swims,
  });
  await signIn({ saved: [SWIMMER] });
});

test("a parent pastes an event's results and keeps their own child's swim", async ({ page }) => {
  await page.goto(`/swimmers/${SWIMMER}/times`);
  await page.getByRole('tab', { name: 'Paste several' }).click();
  await page.getByLabel('Times', { exact: true }).fill(RESULTS);
  await expect(page.getByText(/^Not in these results/)).toBeVisible();
  await shot(page, 'paste-results');
  await button(page, 'Choose the swimmer').click();
  await page
    .getByRole('dialog')
    .getByText(/^Addie Quill/)
    .click();
  await button(page, 'Save 1 time').click();
  await page.getByRole('button', { name: /^Adaline Quill/ }).click();
  await expect(page.getByTestId(/^best-/).getByRole('button', { name: /200 Free.*2:24\.07/ })).toBeVisible();
  await page
    .getByTestId(/^best-/)
    .getByRole('button', { name: /100 Free.*1:03\.20/ })
    .click();
  await expect(page.getByText(/^Higher is faster/)).toBeVisible();
  await shot(page, 'chart');
  await page.goto('/standards');
  await expect(page.getByText(/^Bold, shaded/)).toBeVisible();
  await shot(page, 'table');
});

test('a double tap opens Account once', async ({ page }) => {
  await page.goto('/tools');
  await button(page, 'Account').evaluate((account) => [account.click(), account.click()]);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/tools$/);
});

test('a time typed under an early date is offered as the official swim', async ({ page, api }) => {
  const time = { id: crypto.randomUUID(), event: '100 FR', course: 'SCY', timeCs: 6320, date: '2026-11-01' };
  await api('PUT', `/users/me/savedSwimmers/${SWIMMER}/ownTimes`, { times: [time] });
  await page.goto(`/swimmers/${SWIMMER}`);
  await button(page, 'Check').click();
  await shot(page, 'same-swim');
  await button(page, 'Same swim: remove mine').click();
  await expect.poll(async () => (await api('GET', '/users/me/ownTimes')).items).toEqual([]);
});
