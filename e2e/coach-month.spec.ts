import { readFile } from 'node:fs/promises';
import { hasSharedFiles, sharedPath } from '../test/shared-files.ts';
import { button } from './support/page.ts';
import { startServer } from './support/server.ts';
import { choose, expect, shot, test as base } from './support/test.ts';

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
test.skip(!hasSharedFiles, 'needs the shared meets and event files');

const [LAPTOP, PHONE] = [
  { width: 1366, height: 768 },
  { width: 390, height: 844 },
];
const eventFile = (name) => sharedPath('documents', 'events', name);

async function open(page, opener, ...paths) {
  const chooser = page.waitForEvent('filechooser');
  await opener();
  await (await chooser).setFiles(paths);
}

async function download(page, name) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  const file = await started;
  if (process.env.SHOTS) await file.saveAs(`${process.env.SHOTS}/${file.suggestedFilename()}`);
  return readFile(await file.path());
}

async function addTheClub(page) {
  const results = sharedPath('meets', 'zip', '2024-11-pc-folsom-classic-one-club.zip');
  await page.goto('/swimmers/coach');
  await open(page, () => button(page, 'Open a file').filter({ visible: true }).first().click(), results);
  await choose(page, 'Add a whole club', 'Santa Clara Swim Club (PC)');
  await button(page, 'Add 129 swimmers').click();
  await page.getByRole('button', { name: /^Keep [\d,]+ swims$/ }).click();
  await button(page, 'See the cuts').click();
}

/** The lines of the host's own file, by printed event number. */
const hostLines = async (name) =>
  new Map(
    (await readFile(eventFile(name), 'latin1'))
      .split('\r\n')
      .map((line) => line.split(';'))
      .map((fields) => [fields[1], fields]),
  );

const seconds = (time) => time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

test('a new coach goes from a results zip and an event file to an entries file and a meet report', async ({
  page,
  signIn,
  api,
}) => {
  test.slow();
  const press = (name) => button(page, name).filter({ visible: true }).click();
  const sheet = page.getByRole('dialog');
  const tally = page.getByRole('status').filter({ hasText: /with a cut| swim|none entered/ });
  await signIn({ premium: true });
  await addTheClub(page);

  await test.step('the meet is set up from its event file', async () => {
    await page.goto('/swimmers/squad');
    const pair = ['hyv', 'ev3'].map((type) => eventFile(`az-2025-regional.${type}`));
    await open(page, () => press('Open its event file'), ...pair);
    await expect(page.getByText('132 events · 3 days · 5 sessions · 116 with a cut')).toBeVisible();
    await expect(page.getByText(/Feb 15, 2024, is so early/)).toBeVisible();
    await expect(page.getByText(/• Girls 11-12 SCM 50 Fly: 3:35.19 is far too slow/)).toBeVisible();
    await expect(page.getByLabel('Entry deadline')).toHaveValue('');
    await expect(page.getByText('Check this', { exact: true })).toHaveCount(4);
    await shot(page, 'month-confirm');
    await page.getByLabel('Times count from').fill('9/1/2024');
    await page.getByLabel('Individual events a day').fill('2');
    await page.getByLabel('For each cut entered').fill('1');
    await page.getByLabel('At most').fill('2');
    await shot(page, 'month-confirm-limits');
    await press('Confirm and set up the meet');
    await expect(tally).toHaveText(/^\d+ of 129 with a cut$/);
    await shot(page, 'month-grid-phone');
  });

  let away;
  await test.step('one swimmer is away on Saturday, and the rest is picked', async () => {
    await page.setViewportSize(LAPTOP);
    await page.getByRole('tab', { name: 'Sat 22' }).click();
    await page.getByRole('group', { name: /^Entries/ }).focus();
    for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
    away = await sheet.getByRole('heading').innerText();
    await sheet.getByRole('checkbox', { name: 'Away: Sat 22' }).click();
    await expect(sheet.getByRole('checkbox', { name: 'Away: Sat 22' })).toBeChecked();
    await shot(page, 'month-swimmer');
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('grid-cursor')).toContainText(', away');
    await page.keyboard.press('Space');
    await expect(page.getByRole('alert')).toContainText(`${away} is`);

    await press('Auto-pick');
    await expect(tally).toHaveText(/^\d+ swimmers in \d+ swims · club’s fees \$[\d,.]+$/);
    await page.getByRole('group', { name: /^Entries/ }).focus();
    for (const key of ['End', 'ArrowRight']) await page.keyboard.press(key);
    const last = (await page.getByTestId('grid-cursor').innerText()).split(',')[0];
    await expect(page.getByRole('button', { name: last })).toBeInViewport();
    await page.keyboard.press('Home');
    await shot(page, 'month-grid-laptop');
  });

  await test.step("relays are the host's", async () => {
    await press('Relays');
    await press('Enter 1 relay');
    await expect(page.getByTestId('entered-relay')).toContainText(/^#\d+ /);
    await shot(page, 'month-relays');
    await press('Back');
  });

  await test.step('the entries file passes the check and agrees with the event file', async () => {
    const swims = Number(/(\d+) swims/.exec(await tally.innerText())[1]);
    await press('Export');
    await expect(page.getByLabel('Club code')).toHaveValue('SCSC');
    await page.getByLabel('Contact’s name').fill('Cy Coach');
    await page.getByLabel('Contact’s phone').fill('555-010-0100');
    await shot(page, 'month-contact');
    await press('Check the entries');
    await expect(sheet).toContainText('Nothing found that a host would reject.');
    await shot(page, 'month-export');
    const file = await download(page, 'Save the entries file');
    const lines = file.toString('latin1').split('\r\n').slice(0, -1);
    expect(new Set(lines.map(({ length }) => length))).toEqual(new Set([160]));
    expect(lines[1]).toMatch(/Chandler +AZ +10221202502232025/);

    const host = await hostLines('az-2025-regional.ev3');
    const races = lines.filter((line) => line.startsWith('D0') && line[71] !== ' ');
    expect(races).toHaveLength(swims);
    const field = (line, from, to) => line.slice(from - 1, to).trim();
    for (const race of races) {
      const [, , , , , sex, youngest, oldest, distance, stroke, ...rest] = host.get(field(race, 73, 76));
      const [age, time] = [Number(field(race, 64, 65)), seconds(field(race, 89, 96))];
      expect(race.slice(65, 72)).toBe(
        `${sex === 'G' ? 'FF' : 'MM'}${distance.padStart(4)}${'ABCDE'.indexOf(stroke) + 1}`,
      );
      expect([age >= youngest && age <= oldest, time > seconds(rest[9])]).toEqual([true, true]);
      expect(field(race, 81, 88)).toBe(`02${20 + Number(rest[13])}2025`);
    }
    const byDay = Map.groupBy(races, (race) => field(race, 40, 51) + field(race, 81, 88));
    expect(Math.max(...[...byDay.values()].map(({ length }) => length))).toBe(2);

    const read = await (await page.request.post('/api/files/read', { data: file })).json();
    expect(read.entries).toHaveLength(swims + 4);
    const daysAway = read.entries
      .filter(({ name }) => name === away)
      .map(({ eventNumber }) => host.get(eventNumber)[23]);
    expect([daysAway.length > 0, daysAway.includes('2')]).toEqual([true, false]);

    expect((await download(page, 'Pages for families')).toString('latin1')).toMatch(/^%PDF/);
    await press('Close');
  });

  await test.step("the next meet's results give a report and move the record board", async () => {
    await page.goto('/swimmers/coach');
    await open(page, () => press('Open a file'), sharedPath('meets', 'zip', '2025-06-pc-scsc-blue-gold.zip'));
    await page.getByRole('button', { name: /^Keep \d+ swims$/ }).click();
    await press('See the meet report');
    await expect(page.getByText(/^\d+% best times$/)).toBeVisible();
    const broken = page.getByTestId('report-row').filter({ hasText: 'Girls 10 & under, was 38.07' });
    await expect(broken).toContainText(/50 Breast SCY.*36\.99$/);
    await shot(page, 'month-report');
    expect((await download(page, 'Print or share')).toString('latin1')).toMatch(/^%PDF/);
    await press('Back');
    await page.getByRole('button', { name: /^Record board/ }).click();
    await expect(page.getByRole('button', { name: /^50 Breast/ }).first()).toContainText('36.99');
    await press('Back');
    await page.getByRole('button', { name: /^Entries/ }).click();
  });

  await test.step('events with no cut are open to all, and the contact is remembered', async () => {
    await page.setViewportSize(PHONE);
    await open(
      page,
      () => choose(page, 'Meet', 'Open a meet’s event file'),
      eventFile('hs-2025-swim-dive.ev3'),
    );
    await press('Confirm and set up the meet');
    await expect(tally).toHaveText('44 of 129 with a cut');
    await press('Auto-pick');
    await expect(tally).toHaveText(/^12\d swimmers in 2\d\d swims$/);
    await shot(page, 'month-open-meet');
    await press('Export');
    await expect(sheet).toContainText('1 thing that a host would reject');
    await expect(sheet).toContainText('Entries closed on Oct 15, 2025.');
    await shot(page, 'month-rejected');
    await press('Close');
  });

  await test.step('a meet with no cuts at all is set up, and removed again', async () => {
    await open(
      page,
      () => choose(page, 'Meet', 'Open a meet’s event file'),
      eventFile('summer-2023-template.ev3'),
    );
    await expect(page.getByLabel('Age-up date')).toHaveValue('6/15/2023');
    await press('Confirm and set up the meet');
    await expect(tally).toHaveText('129 swimmers, none entered');
    await page.getByRole('checkbox', { disabled: false }).first().click();
    await expect(tally).toHaveText('1 swimmer in 1 swim');
    await expect.poll(async () => (await api('GET', '/users/me/meetSetups')).items.length).toBe(3);
    await press('Rules and limits');
    await press('Remove this meet');
    await press('Remove');
    await expect.poll(async () => (await api('GET', '/users/me/ownStandards')).items.length).toBe(2);
    await expect(tally).toContainText('swims');
  });
});
