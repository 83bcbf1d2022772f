import { CAST } from '@swimtrack/server/ops/demo/cast';
import { expect, shot, test } from './support/test.ts';

test.use({ demo: true });

test('a 16-year-old finds that her fastest time predates the Futures window, and what is left to drop', async ({
  page,
  signIn,
}) => {
  const { id } = CAST.outsideWindow;
  await signIn({ saved: [id] });
  await page.goto(`/swimmers/${id}`);
  await page.getByRole('checkbox', { name: 'SCY' }).click();
  await page.getByTestId('best-100 BK').getByText('Futures: time too old').scrollIntoViewIfNeeded();
  await shot(page, 'futures-bests');
  await page.getByTestId('best-100 BK').getByText('Futures: time too old').click();
  await page.getByRole('dialog').getByText('Futures 2027').click();
  await expect(page.getByRole('dialog')).toContainText('before the window opened on Jun 1, 2026');
  await shot(page, 'futures-national');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: 'Season plan' }).click();
  const futures = page.getByRole('button', { name: /^2027 TYR Futures Championships/ });
  await expect(futures).toBeVisible();
  await shot(page, 'futures-suggested');
  await futures.click();
  const back = page.getByTestId('standing-100 Back');
  await back.getByText('Time too old').click();
  await expect(back).toContainText(/the swim that counts, 57\.31 .* is 0\.22 short/);
  await shot(page, 'futures-meet');
  await back.getByRole('button', { name: 'Make 100 Back Futures a goal' }).click();
  await expect(page).toHaveURL(/goals\/[\da-f-]{36}/);
  await expect(page.getByTestId('goal-card').filter({ visible: true })).toContainText('0.22 to go');
});
