import { AxeBuilder } from '@axe-core/playwright';
import { CAST, DEMO_COACH, DEMO_PARENT, DEMO_PASSWORD, DEMO_TEAM } from '@swimtrack/server/ops/demo/cast';
import { expect, test } from './support/test.ts';

test.use({ demo: true });

const MAYA = `/swimmers/${CAST.agingUp.id}`;

/** Each tour is a list of links to open and buttons to press, and every stop is checked. */
const TOURS = {
  'a visitor': {
    stops: [
      '/standards',
      /^Course:/,
      '/swimmers',
      '/sign-up',
      '/records',
      /^American Records \(SCY/,
      /100 Free/,
    ],
  },
  'a parent': {
    email: DEMO_PARENT,
    stops: [
      ...['/standards', /^100\sFree/, '/swimmers', MAYA, /^Made State/, `${MAYA}?tab=meets`, /best time/],
      ...[`${MAYA}?tab=imx`, `${MAYA}/progression?event=100 FR&course=SCY`, `${MAYA}/times`],
      ...[`${MAYA}/season`, /Futures/, `${MAYA}/season?tab=closest`, `${MAYA}/season?tab=birthday`],
      ...['/goals', /50 Free/, '/goals/new', '/goals/imx', '/account', /^Upgrade/],
      ...['/swimmers/meet-days', /^Demo Invitational/, /^Type her time/],
    ],
  },
  'a coach': {
    email: DEMO_COACH,
    stops: [
      ...[`${MAYA}?tab=rankings`, /\dth/, '/standards/check', `/swimmers/team/${DEMO_TEAM.id}`],
      ...['/swimmers/compare', '/swimmers/squad', '/records?view=compare', '/records?view=ncaa'],
      ...['/swimmers/coach', '/swimmers/roster', '/swimmers/report', '/swimmers/record-board'],
      ...['/tools/converter', '/tools/imx', '/tools/relays'],
    ],
  },
};

async function open(page, name) {
  const before = page.url();
  await page.getByRole('button', { name }).first().click();
  await expect.poll(async () => page.url() !== before || page.getByRole('dialog').isVisible()).toBe(true);
}

async function seriousProblems(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // Only the colours differ in the dark.
  const { violations } = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [who, { email, stops }] of Object.entries(TOURS)) {
  test(`the screens of ${who} have titles, and axe finds nothing serious in light or dark`, async ({
    page,
    signIn,
  }) => {
    test.slow();
    if (email) await signIn({ email, password: DEMO_PASSWORD });
    const heading = page.getByRole('heading', { level: 1 });
    for (const stop of stops) {
      if (typeof stop === 'string') await page.goto(stop);
      else await open(page, stop);
      await expect(async () => {
        expect(await page.title()).toContain(`${await heading.last().innerText()} · `);
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      }).toPass();
      expect.soft(await seriousProblems(page, 'light'), `${stop}, light`).toEqual([]);
      expect.soft(await seriousProblems(page, 'dark'), `${stop}, dark`).toEqual([]);
    }
  });
}

test('a parent gets around a laptop by keyboard, and can see the focus', async ({ page, signIn }) => {
  async function tabTo(target) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 80; presses++) {
      await page.keyboard.press('Tab');
      if (await target.evaluate((element) => element === document.activeElement)) break;
    }
    await expect(target).toBeFocused();
    await expect(target).toHaveCSS('outline-style', 'solid');
  }
  const button = (name) => page.getByRole('button', { name });

  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn({ email: DEMO_PARENT, password: DEMO_PASSWORD });
  await page.goto('/standards');
  await tabTo(button('Course: SCY'));
  await page.keyboard.press('Enter');
  await tabTo(button(/^LCM/));
  await page.keyboard.press('Escape');
  await expect(button('Course: SCY')).toBeFocused();

  await tabTo(page.getByRole('tab', { name: 'Swimmers' }));
  await page.keyboard.press('Enter');
  await tabTo(page.getByRole('checkbox', { name: 'LCM' }));
  await page.keyboard.press('Space');
  await expect(page.getByRole('checkbox', { name: 'LCM' })).toBeChecked();
  await tabTo(page.getByTestId('best-50 FR').getByRole('button').first());
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle(/^50 Free/);

  // The screens underneath take no focus.
  await tabTo(button(/^Back$/));
  await page.keyboard.press('Enter');
  await tabTo(page.getByRole('link', { name: DEMO_TEAM.name }));
});
