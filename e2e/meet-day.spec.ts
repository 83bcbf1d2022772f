import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { formatTime } from '@swimtrack/core/time';
import { hasSharedFiles, sharedPath } from '../test/shared-files.ts';
import { button, storedKeys } from './support/page.ts';
import { expect, shot, test } from './support/test.ts';

test.use({ serviceWorkers: 'allow' });
test.skip(!hasSharedFiles, 'The printed sheets are not beside this checkout');

const printed = (...parts) => sharedPath('documents', 'printed', ...parts);
const SHEETS = hasSharedFiles
  ? JSON.parse(readFileSync(printed('heat-sheets', 'expected.json'), 'utf8')).files
  : [];
const text = (page, words) => page.getByText(words).filter({ visible: true }).first();

async function openSheet(page, from, ...path) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: from }).click();
  await (await chooser).setFiles(printed(...path));
}

const dropFrom = (seedCs) => Math.round(seedCs / 2);

/** Saves the swimmer of a row of a sheet, with a best that is far slower than their seed. */
async function saveSwimmer(api, { startDate, course }, { name, sex, age, event, seedCs }) {
  const id = randomUUID();
  const year = Number(startDate.slice(0, 4));
  await api('PUT', `/users/me/privateSwimmers/${id}`, { name, sex, birthday: `${year - (age ?? 16)}-01-01` });
  const times = [
    { id: randomUUID(), event, course, timeCs: seedCs + dropFrom(seedCs), date: `${year - 1}-12-01` },
  ];
  await api('PUT', `/users/me/savedSwimmers/${id}/ownTimes`, { times });
}

const isTimed = ({ seedCs, heat, event }) => seedCs && heat && !event.endsWith('-R');

for (const sheet of SHEETS) {
  test(`with no signal, ${sheet.file} leads to a typed result and its verdict`, async ({
    page,
    signIn,
    api,
  }) => {
    const row = sheet.spot.find(isTimed);
    await signIn();
    await saveSwimmer(api, sheet, row);
    await page.clock.setSystemTime(`${sheet.endDate}T09:00:00`);
    await page.goto('/swimmers/meet-days');
    await page.evaluate(() => navigator.serviceWorker.ready);
    await openSheet(page, 'Open a heat sheet', 'heat-sheets', sheet.file);
    // With no age or team in the sheet to go by, the name alone is asked about.
    if (!row.age) await page.getByRole('button', { name: /^Yes, / }).click();
    await expect(text(page, /^\d+ swims? found$/)).toBeVisible();
    await shot(page, `review-${sheet.file}`);
    await button(page, 'Make the meet day').click();
    await expect(page.getByTestId('next-swim')).toBeVisible();
    await expect
      .poll(async () => (await storedKeys(page)).filter((key) => key.startsWith('outbox/')))
      .toEqual([]);

    const others = sheet.spot.filter(({ name }) => name !== row.name);
    const stored = JSON.stringify(await api('GET', '/users/me/data'));
    expect(others.filter(({ name }) => stored.includes(name))).toEqual([]);

    await page.context().setOffline(true);
    await page.goto('/');
    await page.getByTestId('meet-today').click();
    await shot(page, `day-${sheet.file}`);
    const asNext = page
      .getByTestId('next-swim')
      .filter({ hasText: `Event${row.eventNo}Heat${row.heat}Lane${row.lane}` });
    const asRow = page
      .getByRole('button')
      .filter({ hasText: new RegExp(`^${row.eventNo}\\D.*Heat ${row.heat} · Lane ${row.lane}`) });
    await asNext.getByRole('button').or(asRow).click();
    await page.getByLabel('Time', { exact: true }).fill(formatTime(row.seedCs).replace(/\D/g, ''));
    await expect(page.getByRole('dialog')).toContainText(`dropped ${formatTime(dropFrom(row.seedCs))}`);
    await button(page, 'Save the time').click();
    await expect(page.getByTestId('answer')).toContainText(formatTime(row.seedCs));
    await page.reload();
    await expect(text(page, /^(Made|Next:) (BB?|A+)$/)).toBeVisible();
    await expect(text(page, `Was ${formatTime(row.seedCs + dropFrom(row.seedCs))}`)).toBeVisible();
    await shot(page, `result-${sheet.file}`);

    await page.context().setOffline(false);
    const sent = async () =>
      (await api('GET', '/users/me/ownTimes')).items.filter(({ meetName }) => meetName);
    await expect.poll(sent, { timeout: 30_000 }).toMatchObject([{ event: row.event, timeCs: row.seedCs }]);
  });
}

test('a timeline gives the times, and the sheet opened again keeps a typed result', async ({
  page,
  signIn,
  api,
}) => {
  const sheet = SHEETS.find(({ file }) => file.includes('prelims'));
  const row = sheet.spot.find((each) => isTimed(each) && each.eventNo === '1' && each.heat > 1);
  await signIn();
  await page.clock.setSystemTime(`${sheet.startDate}T08:00:00`);
  await page.goto('/swimmers/meet-days');
  await openSheet(page, 'Open a heat sheet', 'heat-sheets', sheet.file);
  await button(page, 'Find a swimmer in the sheet').click();
  await page.getByLabel('Name in the sheet').fill(row.name);
  await page.getByRole('dialog').getByText(row.name).click();
  await button(page, 'Add as a new swimmer').click();
  await button(page, 'Make the meet day').click();
  await expect(button(page, 'When does it start?')).toBeVisible();

  await openSheet(page, /^Open another sheet/, 'timelines', 'club-2026-zone.pdf');
  await button(page, 'Update the meet day').click();
  await expect(page.getByTestId('next-swim')).toContainText(/about 8:[34]\d am/);
  await page.getByRole('button', { name: /^Type h/ }).click();
  await page.getByLabel('Time', { exact: true }).fill('55000');
  await page.keyboard.press('Enter');
  await button(page, 'Back to meet day').click();

  const swims = async () => (await api('GET', '/users/me/meetSwims')).items;
  const before = await swims();
  await openSheet(page, /^Open another sheet/, 'heat-sheets', sheet.file);
  await button(page, 'Update the meet day').click();
  await expect(page.getByRole('button', { name: /400 IM.*5:50\.00/ })).toBeVisible();
  expect(await swims()).toEqual(before);
});

test.describe('two devices', () => {
  test.use({ serviceWorkers: 'block' });

  test('that keep one sheet at once make one meet day', async ({ page, browser, signIn, api }) => {
    const sheet = SHEETS.find(({ file }) => file.includes('prelims'));
    await signIn();
    await saveSwimmer(api, sheet, sheet.spot.find(isTimed));
    const context = await browser.newContext({ storageState: await page.context().storageState() });
    const devices = [page, await context.newPage()];
    const address = new URL('/swimmers/meet-days', page.url()).href;
    for (const device of devices) {
      await device.goto(address);
      await openSheet(device, 'Open a heat sheet', 'heat-sheets', sheet.file);
      await expect(button(device, 'Make the meet day')).toBeVisible();
      await device.route('**/api/**', (route) => route.abort());
    }

    const held = [];
    for (const device of devices) {
      await button(device, 'Make the meet day').click();
      await expect(device.getByRole('button', { name: /^Open another sheet/ })).toBeVisible();
      await device.unroute('**/api/**');
      await expect
        .poll(async () => (await storedKeys(device)).filter((key) => key.startsWith('outbox/')))
        .toEqual([]);
      const lists = ['meetDays', 'meetSessions', 'meetSwims'].map((list) => api('GET', `/users/me/${list}`));
      held.push((await Promise.all(lists)).map(({ items }) => items.length));
    }
    expect(held[0]).not.toContain(0);
    expect(held[1]).toEqual(held[0]);
    await context.close();
  });
});
