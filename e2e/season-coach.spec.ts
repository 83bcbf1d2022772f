import { CAST, DEMO_COACH, DEMO_TEAM } from '@swimtrack/server/ops/demo/cast';
import { readFile } from 'node:fs/promises';
import readWorkbook from 'read-excel-file/node';
import { inDays } from './support/page.ts';
import { choose, expect, shot, test } from './support/test.ts';

test.use({ demo: true });

async function download(page, name) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  return readFile(await (await started).path());
}

test('a coach enters 120 swimmers and a relay, partly with no signal, and exports them', async ({
  page,
  context,
  server,
  signIn,
  api,
}) => {
  const { email } = await signIn({ premium: true });
  await expect(server.swimtrack('coach', 'grant', email, 'Demo')).rejects.toThrow(DEMO_TEAM.id);
  const link = new URL((await server.swimtrack('coach', 'grant', email, DEMO_TEAM.name)).stdout);
  const press = (name) => page.getByRole('button', { name, exact: true }).click();

  await page.goto(link.pathname + link.search);
  await press('Accept');
  await expect(page.getByText(`You are now a coach of ${DEMO_TEAM.name}.`)).toBeVisible();
  await page.goto(`/swimmers/team/${DEMO_TEAM.id}`);
  const saveAll = page.getByRole('button', { name: /^Save 1[2-9]\d swimmers$/ });
  await expect(saveAll).toBeVisible();
  await shot(page, 'coach-roster');
  await saveAll.click();
  // The same button, so a tap sooner than this would be taken for a double tap.
  await page.getByRole('button', { name: 'All saved. Enter a meet' }).click({ delay: 600 });
  await press('Add a meet');
  await page.getByLabel('Search meets').fill('USA Swimming motivational age group');
  await page.getByRole('dialog').getByText('For a meet that asks for a level').first().click();
  await page.getByRole('tab', { name: 'B', exact: true }).click();
  await page.getByLabel('First day').fill(inDays(CAST.agingUp.daysToBirthday));
  await page.getByLabel('Times count from').fill(inDays(-365));
  await press('Save meet');

  const tally = page.getByRole('status').filter({ hasText: /with a cut|swims/ });
  const rows = page.getByTestId('squad-row');
  await expect(tally).toHaveText(/^\d+ of 1[2-9]\d with a cut$/);
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(25);
  await shot(page, 'coach-grid');

  await press('Rules and limits');
  await page.getByLabel('Individual', { exact: true }).fill('3');
  await press('Save the rules');
  await context.setOffline(true);
  await press('Auto-pick');
  await expect(tally).toHaveText(/^\d+ swimmers in \d+ swims$/);
  await press('Export');
  await press('Spreadsheet');
  await expect(page.getByRole('alert')).toContainText('The file needs a connection');
  await press('Close');
  await context.setOffline(false);
  await expect
    .poll(async () => (await api('GET', '/users/me/meetEntries')).items.length)
    .toBeGreaterThan(100);

  await press('Sort by 100 Free');
  await shot(page, 'coach-picked');
  await rows.first().getByRole('button').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('3 of 3 entered');
  await sheet.getByRole('checkbox', { name: /^\d/, checked: false }).first().click();
  await expect(sheet.getByRole('alert')).toContainText('has the limit of 3 individual events');
  await shot(page, 'coach-swimmer');
  await sheet.getByRole('checkbox', { checked: true }).first().click();
  await expect(sheet).toContainText('2 of 3 entered');
  await press('Close');

  await press('Relays');
  await expect(page.getByRole('heading', { name: 'Relays', level: 1 })).toBeVisible();
  await choose(page, 'Age group', '13-14');
  await press('Enter 1 relay');
  await expect(page.getByTestId('entered-relay')).toContainText('13-14 200 Medley Relay');
  await shot(page, 'coach-relays');
  await press('Back');
  await expect(tally).toContainText('1 relay');
  const swims = Number(/(\d+) swims/.exec(await tally.innerText())[1]);

  await press('Export');
  const [entries, relays] = await readWorkbook(await download(page, 'Spreadsheet'));
  expect([entries.data.length, relays.data.length]).toEqual([swims + 1, 5]);
  expect(new Set(entries.data.slice(1).map((row) => row[12]))).toEqual(new Set(['Qualified']));
  // Only her birth date can say that she turns 13 on the first day.
  expect(entries.data.find((row) => `${row[1]} ${row[0]}` === CAST.agingUp.name)[3]).toBe('13');
  await page.getByLabel('Club code').fill('DEMO');
  await page.getByLabel('Contact’s name').fill('Cy Coach');
  await page.getByLabel('Contact’s phone').fill('555-010-0100');
  await press('Check the entries');
  const sdif = (await download(page, /^Save the/)).toString('latin1');
  expect(sdif.match(/^D0.{65}\s*\d+ {4}\w{4} +[\d:.]+[YSL]/gm)).toHaveLength(swims);
  await shot(page, 'coach-export');
  await press('Close');

  await page.setViewportSize({ width: 1366, height: 768 });
  await expect(rows.first().getByRole('checkbox')).toHaveCount(18);
  await shot(page, 'coach-laptop');

  await server.swimtrack('coach', 'revoke', email, DEMO_TEAM.id);
  expect((await server.swimtrack('coach', 'list')).stdout).toMatch(
    new RegExp(`^${DEMO_COACH}\t${DEMO_TEAM.id}\t.*\n$`),
  );
});
