import { CAST, DEMO_PARENT, DEMO_PASSWORD } from '@swimtrack/server/ops/demo/cast';
import { button } from './support/page.ts';
import { expect, shot, test } from './support/test.ts';

test.use({ demo: true });

const { id } = CAST.agingUp;

test('the list, the profile and the meet give one answer to "did she make State?"', async ({
  page,
  signIn,
}) => {
  await signIn({ email: DEMO_PARENT, password: DEMO_PASSWORD });
  await page.goto('/swimmers');
  const card = page.getByTestId(`swimmer-${id}`);
  await expect(card).toContainText(/State: in for \d+ events?/);
  const [, count] = /in for (\d+)/.exec(await card.innerText());
  await shot(page, 'glance-list');

  await card.click();
  const headline = page.getByTestId('next-meet');
  await expect(headline).toContainText(`In for ${count} event`);
  await expect(headline).toContainText(/✓ 100 Free.*Times count until .*, 28 days from now/);
  await expect(page.getByTestId('close-cut').first()).toContainText(/to go.*Best .*Needs /);
  await expect(page.getByRole('tab', { name: 'Bests' })).toBeInViewport();
  await shot(page, 'glance-profile');

  await page.getByRole('checkbox', { name: 'SCY' }).click();
  const free = page.getByTestId('best-100 FR');
  await expect(free).not.toContainText('Futures');
  await page.getByTestId('best-100 BK').scrollIntoViewIfNeeded();
  await shot(page, 'glance-bests');
  await free.getByText('Made State').click();
  await expect(page.getByTestId('standing-Futures 2027')).toContainText('11.61 to go');
  await shot(page, 'glance-national');
  await button(page, 'Close').click();

  await headline.click();
  await expect(page.getByTestId(/^standing-/).getByText('Qualified')).toHaveCount(Number(count));
});

test('a laptop adds every event against every level and target meet', async ({ page, signIn }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn({ email: DEMO_PARENT, password: DEMO_PASSWORD });
  await page.goto('/swimmers');
  await page.getByRole('checkbox', { name: 'SCY' }).click();
  await expect(page.getByTestId('cuts-grid')).toContainText('StateBBBAAAAAAAAAA');
  await expect(page.getByTestId('cells-grid-100 FR')).toContainText(/^✓ In.*✓\s1:03\.992\.11\s1:01\.39/s);
  await shot(page, 'glance-laptop');
  await page.goto(`/swimmers/${CAST.outsideWindow.id}`);
  await expect(page.getByRole('main').getByTestId('cuts-grid')).toBeVisible();
  await shot(page, 'glance-laptop-profile');
});
