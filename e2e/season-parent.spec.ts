import { CAST, DEMO_PARENT, DEMO_PASSWORD } from '@swimtrack/server/ops/demo/cast';
import { inDays } from './support/page.ts';
import { expect, shot, test } from './support/test.ts';

test.use({ demo: true });

test('a parent learns that an A time will not hold at a meet two weeks after the birthday', async ({
  page,
  signIn,
}) => {
  const { id, daysToBirthday } = CAST.agingUp;
  await signIn({ email: DEMO_PARENT, password: DEMO_PASSWORD });
  await page.goto(`/swimmers/${id}`);
  await page.getByRole('checkbox', { name: 'SCY' }).click();
  await expect(
    page.getByTestId('best-100 FR').getByRole('img', { name: 'A reached, 2.11 from AA' }),
  ).toBeVisible();
  await shot(page, 'bests');

  await expect(page.getByText(`turns 13 in ${daysToBirthday} days`)).toBeVisible();
  await page.getByRole('button', { name: 'Season plan' }).click();
  await page.getByRole('tab', { name: 'Closest cuts' }).click();
  await expect(page.getByText('dropped in 6 months').first()).toBeVisible();
  await shot(page, 'season-closest');
  await page.getByRole('tab', { name: 'Birthday' }).click();
  await expect(page.getByTestId('age-up-100 Free')).toContainText('1:03.50ABB');
  await shot(page, 'season-birthday');

  await page.getByRole('tab', { name: 'Meets ahead' }).click();
  await expect(page.getByRole('heading', { name: 'Suggested' })).toBeVisible();
  await shot(page, 'season-meets');
  await page.getByRole('button', { name: 'Add a meet' }).click();
  await shot(page, 'season-picker');
  await page.getByRole('dialog').getByText('Motivational Standards (Age Group)').click();
  await page.getByLabel('Name (optional)').fill('Spring Championships');
  await page.getByRole('tab', { name: 'A', exact: true }).click();
  await page.getByLabel('First day').fill(inDays(daysToBirthday + 14));
  await page.getByLabel('Entry deadline').fill(inDays(daysToBirthday + 20));
  await page.getByLabel('Times count from').fill(inDays(-365));
  await page.getByRole('checkbox', { name: 'LCM' }).click();
  await page.getByRole('button', { name: 'Save meet' }).click();
  await expect(page.getByText('Entries must close by the first day')).toBeVisible();
  await shot(page, 'season-form');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page
    .getByRole('dialog', { name: 'Discard changes?' })
    .getByRole('button', { name: 'Cancel' })
    .click();
  await page.getByLabel('Entry deadline').fill(inDays(daysToBirthday + 4));
  await page.getByRole('button', { name: 'Save meet' }).click();

  const free = page.getByTestId('standing-100 Free');
  await free.getByText('2.61 to go').click();
  await expect(free).toContainText('is 2.61 short of the 13-14 A time of 1:00.89, which applies at age 13');
  await shot(page, 'season-meet');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(free).toContainText('2.61 to go');
});
