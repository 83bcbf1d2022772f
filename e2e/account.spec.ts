import { readFile } from 'node:fs/promises';
import { expect, PASSWORD, shot, test } from './support/test.ts';

const press = (page, name) => page.getByRole('button', { name }).click();

test('a visitor signs up, upgrades, downloads their data and deletes the account', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Account');
  await press(page, 'Create an account');
  await expect(page.getByText(/aged 13 and over/)).toBeVisible();
  await page.getByLabel('Email').fill('First-Visit@example.com');
  await page.getByLabel('Password').fill(PASSWORD);
  await shot(page, 'sign-up');
  await press(page, 'Create account');
  await expect(page.getByText('first-visit@example.com')).toBeVisible();
  expect(await page.evaluate(() => document.cookie)).toBe('');

  await page.reload();
  await expect(page.getByText('Free plan')).toBeVisible();
  await shot(page, 'account-free');
  await press(page, 'Upgrade');
  await expect(page.getByText('Nothing is charged')).toBeVisible();
  await shot(page, 'upgrade');
  await press(page, 'Subscribe for $0.00 per year');
  await expect(page.getByText(/^Active until/)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download my data')]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    user: { email: 'first-visit@example.com' },
    tables: { purchases: [{ store: 'local' }] },
  });

  await press(page, 'Delete account');
  await expect(page.getByText(/keeps billing until you cancel/)).toBeVisible();
  await shot(page, 'delete-account');
  await press(page, 'Delete for good');
  await press(page, 'Sign in');
  await page.getByLabel('Email').fill('first-visit@example.com');
  await page.getByLabel('Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByText('That email and password do not match')).toBeVisible();
  await shot(page, 'sign-in');
});

test("a forgotten password is reset with the operator's link", async ({ page, server, signIn }) => {
  const { email } = await signIn();
  await page.goto('/account');
  await press(page, 'Sign out');
  await press(page, 'Sign in');
  await press(page, 'Forgot password?');
  await expect(page.getByRole('heading', { name: 'Forgot password' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await press(page, 'Send link');
  await expect(page.getByText('This server does not send email')).toBeVisible();
  await shot(page, 'forgot-password');

  const link = new URL((await server.swimtrack('account', 'reset-password', email)).stdout);
  await page.goto(link.pathname + link.search);
  await page.getByLabel('New password').fill('negative-split');
  await press(page, 'Set password');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('negative-split');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Swimmers' })).toBeVisible();
});

test('on the web, the upgrade sheet says where Premium is sold', async ({ page, signIn }) => {
  await page.route('**/api/purchases/offer', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), local: false, apple: ['yearly'] } });
  });
  await signIn();
  await page.goto('/account');
  await press(page, 'Upgrade');
  await expect(page.getByRole('dialog')).toContainText('Premium is sold in the iPhone app');
  await expect(page.getByRole('button', { name: /Subscribe|Restore/ })).toHaveCount(0);
});
