import { expect, PASSWORD, shot, test } from './support/test.ts';

test('a visitor creates an account, stays signed in across a reload, and signs out', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByLabel('Email').fill('first-visit@example.com');
  await page.getByLabel('Password').fill(PASSWORD);
  await shot(page, 'sign-up');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('first-visit@example.com')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Standards' })).toBeVisible();
  await shot(page, 'tabs');
});
