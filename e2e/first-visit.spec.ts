import { readFileSync } from 'node:fs';
import { formatTime, parseTime } from '@swimtrack/core/time';
import { hasSharedFiles, readSharedCsv, sharedPath } from '../test/shared-files.ts';
import { startServer } from './support/server.ts';
import { expect, PASSWORD, shot, test as base } from './support/test.ts';

/** A server of this file's own, on which nothing has been imported. */
const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const press = (page, name) => page.getByRole('button', { name }).click();

async function signUp(page, email) {
  await page.goto('/');
  await press(page, 'See your swimmer’s cuts');
  await press(page, 'Create an account');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await press(page, 'Create account');
  await press(page, 'Skip');
  await expect(page.getByText('Bring their times')).toBeVisible();
  await press(page, 'Skip');
}

test('a first visit that skips the first run still leads to a first cut', async ({ page }) => {
  await signUp(page, 'newcomer@example.com');
  await press(page, 'Add a swimmer yourself');
  await page.getByLabel('Name', { exact: true }).fill('Ada Brookvale');
  await page.getByRole('tab', { name: 'Girls / Women' }).click();
  await page.getByLabel('Birthday').fill('3/14/2014');
  await press(page, 'Next: add a time');
  await page.getByLabel('Time', { exact: true }).fill('2831');
  await press(page, 'Today');
  await press(page, 'Save time');
  const best = page.getByTestId('best-50 FR');
  await expect(best.getByRole('img', { name: 'A reached, 0.22 from AA' })).toBeVisible();
  await shot(page, 'first-visit');
});

test("real meets go in, and a parent sees a swimmer's real best against the 2024-2028 standards", async ({
  page,
  server,
}) => {
  test.skip(!hasSharedFiles, 'Needs the real results files');
  await server.swimtrack('import', sharedPath('meets/zip'));
  const { files } = JSON.parse(readFileSync(sharedPath('meets/zip/expected.json'), 'utf8'));
  // The mile is swum once at a meet, so the latest meet's is not a heat that a final then beat.
  const {
    swimmer: name,
    event,
    course,
    timeCs,
  } = files.flatMap(({ spot }) => spot).findLast(({ event }) => event === '1500 FR');

  await signUp(page, 'real-parent@example.com');
  await page.getByLabel('Search by name').fill(name);
  await press(page, `Save ${name}`);
  await press(page, 'Done');
  await page.getByTestId(/^swimmer-/).click();
  await page.getByRole('checkbox', { name: course }).click();
  const best = page.getByTestId(`best-${event}`);
  await expect(best).toContainText(formatTime(timeCs));
  const [, level, cut] = /to (\w+) \(([\d:.]+)\)/.exec(await best.getByText(/ to \w+ \(/).innerText());
  await expect(best).toContainText(`${formatTime(timeCs - parseTime(cut))} to ${level}`);
  expect(readSharedCsv('reference/standards/usas-motivational-2024-2028-age-group.csv')).toContainEqual(
    expect.objectContaining({ course, event, level, time: cut }),
  );
  await shot(page, 'real-bests');
});
