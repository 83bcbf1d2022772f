import { choose, expect, shot, test } from './support/test.ts';

const button = (page, name) => page.getByRole('button', { name });

test("acceptance check 9: a holder's surname finds their records across lists", async ({ page }) => {
  await page.goto('/records');
  await expect(
    button(page, /U.S. Open Records \(LCM\).*As of Jun 2021.*Out of date.*Unconfirmed/),
  ).toBeVisible();
  await shot(page, 'records');

  await page.getByLabel('Search records').fill('sjostrom');
  await expect(page.getByText('2 current and 16 former')).toBeVisible();
  await expect(
    button(page, /50 Fly LCM.*Current.*24\.43.*World Records \(LCM\).*Sarah Sjöström/),
  ).toBeVisible();
  await expect(button(page, /Former.*1:50\.43.*World Records \(SCM\).*Sarah Sjöström/)).toBeVisible();
  await expect(button(page, /Olympic Records.*Sarah Sjöström/).first()).toBeVisible();
  await shot(page, 'records-search');

  await page.getByLabel('Search records').fill('zhanle pan 100 free');
  await button(page, /Current.*46\.40.*World Records.*Pan Zhanle/).click();
  await expect(page.getByRole('heading', { name: '100 Free LCM' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Record progression/ }).locator('svg')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Mark Spitz' }).first()).toBeAttached();
  await shot(page, 'record');

  await button(page, 'Compare with other lists').click();
  await expect(page.getByTestId('gap-bars')).toContainText(/Fastest46\.40/);
  await shot(page, 'records-compare');

  await page.getByRole('tab', { name: 'NCAA' }).click();
  await choose(page, 'Season', '2022-2023');
  await choose(page, 'Sex', 'Women');
  await choose(page, 'Event', '50 Free');
  await expect(page.getByText('Maggie MacNeil').first()).toBeVisible();
  await expect(button(page, /NCAA D1 record.*20\.37.*same time again/)).toBeVisible();
  await shot(page, 'records-ncaa');
});

test("an LSC's imported list fills its category and shows a swimmer on the lane", async ({
  page,
  server,
  signIn,
}) => {
  const race = { event: '100 FR', course: 'SCY', date: '2026-11-14' };
  const record = { ...race, listId: 'pacific', sex: 'F', ageGroup: '11-12' };
  await server.importFeed({
    teams: [{ id: 'records-team', name: 'Bay Otters', lsc: 'PC' }],
    swimmers: [{ id: 'records-ida', name: 'Ida Chaser', sex: 'F', birthYear: 2014, teamId: 'records-team' }],
    meets: [{ id: 'records-meet', name: 'Otter Open', startDate: race.date, course: 'SCY' }],
    swims: [
      { ...race, swimmerId: 'records-ida', meetId: 'records-meet', timeCs: 6500, age: 12 },
      { ...race, event: '200 FR', swimmerId: 'records-ida', meetId: 'records-meet', timeCs: 14100, age: 12 },
    ],
  });
  await signIn({ saved: ['records-ida'] });
  await page.goto('/records');
  await expect(page.getByText('No LSC records on this server')).toBeVisible();

  await server.importFeed({
    recordLists: [
      { id: 'pacific', name: 'Made-up Pacific Records', category: 'lsc', lsc: 'PC', asOf: '2026-12' },
    ],
    records: [
      {
        ...record,
        timeCs: 5200,
        holder: 'Nell Swift',
        previous: [{ timeCs: 5310, holder: 'Olga Past', date: '2009' }],
      },
      { ...record, ageGroup: '10U', timeCs: 5900, holder: 'Tia Small' },
    ],
  });
  await page.reload();
  await button(page, /Made-up Pacific Records/).click();
  await button(page, /100 Free.*52\.00.*Ida Chaser 1:05\.00.*\+13\.00 · 20\.0 yd behind/).click();
  await expect(page.getByRole('img', { name: /Ida Chaser: 20\.0 yd behind at the touch/ })).toBeVisible();
  await shot(page, 'record-lane');

  await page.goto('/records/american-scy');
  await expect(button(page, /^200 Free.*Ida Chaser/)).toBeVisible();
  await shot(page, 'record-list');
  await button(page, /^200 Free.*Ida Chaser/).click();
  await expect(page.getByText(/That is 2\.4 lengths/)).toBeVisible();
  await shot(page, 'record-lengths');
});
