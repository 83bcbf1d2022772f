import { CAST, DEMO_PARENT, DEMO_PASSWORD } from '@swimtrack/server/ops/demo/cast';
import { button } from './support/page.ts';
import { expect, shot, test } from './support/test.ts';

// Tabs are drawn ahead only once the service worker holds their code.
test.use({ demo: true, serviceWorkers: 'allow' });

test('screens out of sight stay hidden and up to date, and keep their place', async ({ page, signIn }) => {
  const tab = (name) => page.getByRole('tab', { name });
  const heading = page.getByRole('heading', { level: 1 });
  const lastBest = page.getByTestId(/^best-/).last();

  await signIn({ email: DEMO_PARENT, password: DEMO_PASSWORD });
  await page.goto(`/swimmers/${CAST.youngerBrother.id}`);
  // Tabs are drawn ahead only once the service worker has stored the whole app, one file at a time.
  await expect(page.getByText('Relay builder')).toBeAttached({ timeout: 60_000 });
  await expect(heading).toHaveText([CAST.youngerBrother.name]);
  await expect(page).toHaveTitle(/^Leo/);

  await button(page, 'Back').click();
  await page.getByTestId(`swimmer-${CAST.agingUp.id}`).click();
  await expect(page.getByTestId('best-200 IM')).toBeAttached();
  await lastBest.scrollIntoViewIfNeeded();
  await tab('Standards').click();
  await expect(button(page, 'Age group: 11-12')).toBeVisible();
  await expect(lastBest).toBeHidden();

  await page.goBack();
  await expect(heading).toHaveText([CAST.agingUp.name]);
  await expect(lastBest).toBeInViewport();
  await tab('Swimmers').click();
  await expect(heading).toHaveText(['Swimmers']);
});

test('a sheet closes with its screen, and signing out closes every screen', async ({ page, signIn }) => {
  const tab = (name) => page.getByRole('tab', { name });

  await signIn({ email: DEMO_PARENT, password: DEMO_PASSWORD });
  await page.goto(`/swimmers/${CAST.agingUp.id}`);
  await tab('Standards').click();
  await button(page, 'Course: SCY').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();

  await tab('Standards').click();
  await button(page, 'Account').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await button(page, 'Back').click();
  await tab('Swimmers').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Swimmers']);
});

test('the title and the tabs keep clear of a notch and a home bar', async ({ page }) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await page.goto('/tools');
  const topOf = async (locator) => (await locator.boundingBox()).y;
  await expect.poll(() => topOf(page.getByText(/^Demo data/).filter({ visible: true }))).toBe(59);
  const tabs = await page.getByRole('tablist').first().boundingBox();
  expect(tabs.y + tabs.height).toBe(page.viewportSize().height - 34);
  await shot(page, 'safe-areas');
});
