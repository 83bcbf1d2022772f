import { readFileSync } from 'node:fs';
import { DEMO_COACH, DEMO_PARENT, DEMO_PASSWORD } from '@swimtrack/server/ops/demo/cast';
import { button } from './support/page.ts';
import { choose, expect, shot, test } from './support/test.ts';

test.use({ demo: true });

const field = (page, name) => page.getByLabel(name, { exact: true });

async function download(page, name) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  const file = await started;
  if (process.env.SHOTS) await file.saveAs(`${process.env.SHOTS}/${file.suggestedFilename()}`);
  return readFileSync(await file.path());
}

test('a parent follows the demo’s meet day, from running late to a picture', async ({
  page,
  signIn,
  api,
}) => {
  await signIn({ email: DEMO_PARENT, password: DEMO_PASSWORD });
  await page.goto('/');
  await expect(page.getByTestId('meet-today')).toContainText('Maya · 50 Free');
  await shot(page, 'meet-leads');
  await page.getByTestId('meet-today').click();
  const next = page.getByTestId('next-swim');
  await expect(next).toContainText('about 9:30 am');
  await shot(page, 'meet-day');

  await page.clock.setSystemTime(new Date().setHours(10, 0));
  await button(page, 'Running late?').click();
  await field(page, 'Event').fill('1');
  await field(page, 'Heat').fill('2');
  await shot(page, 'meet-late');
  await button(page, 'Move the times').click();
  await expect(next).toContainText('about 10:00 am');

  await button(page, 'Type her time').click();
  await field(page, 'Time').fill('2790');
  await shot(page, 'meet-type');
  await button(page, 'Save the time').click();
  await expect(page.getByTestId('answer')).toContainText('Made ');
  await expect(page.getByTestId('confetti').locator('div').first()).toHaveCSS('opacity', '1');
  await shot(page, 'meet-made');

  await button(page, 'Back to meet day').click();

  await button(page, 'Type her time').click();
  await button(page, 'DQ').click();
  await expect(page.getByTestId('answer')).toContainText('still stands');
  await shot(page, 'meet-dq');
  await button(page, 'Back to meet day').click();
  await button(page, 'Share the meet').click();
  await expect(page.getByTestId('meet-summary')).toContainText('27.90');
  await expect(page.getByTestId('meet-summary')).not.toContainText('DQ');
  expect((await download(page, 'Share the picture')).toString('latin1', 1, 4)).toBe('PNG');
  await button(page, 'Close').click();
  expect(String(await download(page, 'Add to calendar'))).toContain('SUMMARY:Demo Invitational');
  await shot(page, 'meet-swum');

  // Other tests share this account.
  for (const { id } of (await api('GET', '/users/me/ownTimes')).items)
    await api('DELETE', `/users/me/ownTimes/${id}`);
});

test('a coach has the squad’s day by event and heat, and prints it', async ({ page, signIn }) => {
  await signIn({ email: DEMO_COACH, password: DEMO_PASSWORD });
  await page.goto('/');
  await page.getByTestId('meet-today').click();
  await expect(page.getByRole('heading', { name: 'Event 3 · 100 Breast' })).toBeVisible();
  await shot(page, 'meet-squad');
  expect((await download(page, 'Print by event and heat')).toString('latin1', 0, 4)).toBe('%PDF');
});

test('with no sheet, a meet day with a prelim and a final is made by hand', async ({ page, signIn }) => {
  await signIn({ saved: ['demo-leo'] });
  await page.goto('/swimmers');
  await button(page, 'Meet days').click();
  await shot(page, 'meet-none');
  await button(page, 'Start one by hand').click();
  await field(page, 'Meet name').fill('Harbor Dual');
  await shot(page, 'meet-new');
  await button(page, 'Start the meet day').click();

  for (const [round, digits, answer] of [
    ['One round', '4100', /Best time|Made /],
    ['Final', '4120', 'Only 0.20 off'],
  ]) {
    await button(page, 'Add a swim').click();
    await choose(page, 'Round', round);
    await page.getByRole('checkbox', { name: 'Breast', exact: true }).click();
    await page.getByRole('checkbox', { name: '50 Breast', exact: true }).click();
    await shot(page, 'meet-add');
    await button(page, 'Add 50 Breast').click();
    await button(page, 'Type his time').click();
    await field(page, 'Time').fill(digits);
    await button(page, 'Save the time').click();
    await expect(page.getByTestId('answer')).toContainText(answer);
    await button(page, 'Back to meet day').click();
  }
  await shot(page, 'meet-over');
});
