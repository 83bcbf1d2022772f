import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { startServer } from './server.ts';

export { expect };

export const PASSWORD = 'lane-four-finals';

/**
 * Tests share a server, so each uses swimmers and ids of its own. `test.use({ demo: true })` gives the
 * demo's data, which is made up to the real date; otherwise the browser's date is 6 January 2027.
 */
export const test = base.extend({
  demo: [false, { scope: 'worker', option: true }],
  server: [
    async ({ demo }, use) => {
      const server = await startServer({ demo });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),

  page: async ({ page, demo }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    if (!demo) await page.clock.setSystemTime('2027-01-06T12:00:00');
    await use(page);
    expect(crashes).toEqual([]);
  },

  /** Calls the API as whoever the page is signed in as. */
  api: ({ page }, use) =>
    use(async (method, path, data = undefined) => {
      const response = await page.request.fetch(`/api${path}`, {
        method,
        data: method === 'GET' ? undefined : (data ?? {}),
      });
      await expect(response).toBeOK();
      return response.json();
    }),

  /** Signs a new account in, or an existing one given its email and password, without the form. */
  signIn: ({ page, api }, use) =>
    use(async ({ premium = false, saved = [], ...existing } = {}) => {
      const { user } = existing.email
        ? await api('POST', '/auth/signin', existing)
        : await api('POST', '/auth/signup', { email: `${randomUUID()}@example.com`, password: PASSWORD });
      if (premium) await api('POST', '/users/me/plan', { store: 'local' });
      for (const swimmerId of saved) await api('PUT', `/users/me/savedSwimmers/${swimmerId}`);
      await page.goto('/api/health');
      await page.evaluate((json) => localStorage.setItem('preference/user', json), JSON.stringify(user));
      return user;
    }),
});

/** Picks an option from a filter chip, such as `choose(page, 'Course', 'LCM')`. */
export async function choose(page, chip, option) {
  await page.getByRole('button', { name: new RegExp(`^${chip}(:| \\(|$)`) }).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

/** With SHOTS set to a folder, saves the screen there in light and dark. */
export async function shot(page, name) {
  if (!process.env.SHOTS) return;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    await page.screenshot({ path: `${process.env.SHOTS}/${name}-${colorScheme}.png` });
  }
}
