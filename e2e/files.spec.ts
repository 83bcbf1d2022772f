import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { pdfOf, resultPages } from '../packages/formats/test/report-pdf.ts';
import { zipOf } from '../packages/formats/test/zip.ts';
import { button } from './support/page.ts';
import { startServer } from './support/server.ts';
import { choose, expect, PASSWORD, shot, test as base } from './support/test.ts';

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

const swim = (name, age, result, team = 'OTTR-PC') => ({ name, age, team, seedCs: null, result });
const others = (timeCs) =>
  ['Ivy', 'Uma', 'Pia', 'Nia', 'Eve', 'Joy', 'Liv', 'Kit'].map((given, at) =>
    swim(`Reedwater, ${given}`, 11, timeCs + 50 * at, 'HERN-PC'),
  );

function resultsPdf(name, { backCs = 3560, pages = 1 } = {}) {
  const events = [
    { name: 'Girls 11-12 100 Yard Freestyle', rows: [swim('Quill, Maya', 11, 6350), ...others(6500)] },
    { name: 'Girls 11-12 50 Yard Freestyle', rows: [swim('Quill, Maya', 11, 2941), ...others(3000)] },
    { name: 'Girls 11-12 50 Yard Backstroke', rows: [swim('Quill, Maya', 11, backCs)] },
    { name: 'Girls 11-12 100 Yard Breaststroke', rows: [swim('Quill, Maya', 11, 'DQ')] },
    { name: 'Boys 9-10 50 Yard Freestyle', rows: [swim('Quill, Leonard', 10, 3890)] },
    { name: 'Mixed 9-10 50 Yard Butterfly', rows: [swim('Sedgeley, Robin', 9, 4410)] },
  ];
  const layout = { columns: 2, width: 612, margin: 20, linesInColumn: 60, isReversed: false };
  const drawn = Array.from({ length: pages }, () => resultPages(events, layout)).flat();
  return { name, mimeType: 'application/pdf', buffer: pdfOf(drawn) };
}

const textFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

async function open(page, ...files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Open a file').filter({ visible: true }).first().click();
  await (await chooser).setFiles(files);
}

async function signUp(page) {
  await page.goto('/swimmers');
  await button(page, 'Create an account').click();
  await page.getByLabel('Email').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(page.getByText('Who swims?')).toBeVisible();
}

const row = (page, name) => page.getByRole('checkbox', { name });

test('a parent goes from sign-up through a results PDF to the cuts, without typing a time', async ({
  page,
}) => {
  await signUp(page);
  await open(page, resultsPdf('results.pdf'));
  await expect(page.getByText('22 swims in the file')).toBeVisible();
  await page.getByLabel('Search the file').fill('quill');
  await shot(page, 'files-find');
  await button(page, 'Add Maya Quill').click();
  await expect(row(page, /^100 Free/)).toContainText('First A');
  await button(page, 'Keep 4 swims').click();
  await shot(page, 'files-kept');
  await button(page, 'See the cuts').click();
  await expect(page.getByTestId('best-100 FR').getByRole('img', { name: /^A reached/ })).toBeVisible();
  await shot(page, 'files-profile');
  await expect(page.getByTestId('close-cut').first()).toContainText('from a results file');

  // The file gave no birthday, and none is needed to change another detail.
  await page.getByRole('button', { name: /^Edit/ }).filter({ visible: true }).click();
  await page.getByLabel('Name', { exact: true }).fill('Maya Quillfeather');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Maya Quillfeather' })).toBeVisible();

  await page.getByRole('tab', { name: 'Meets' }).click();
  await page.getByRole('button', { name: /Harvest Moon Open.*from a results file/ }).click();
  await expect(page.getByText('Kept from results.pdf.')).toBeVisible();
  await shot(page, 'files-meet');
});

test('a coach goes from sign-up through a zip to a whole club’s cuts', async ({ page }) => {
  await signUp(page);
  const meets = Object.fromEntries(
    ['harvest.hy3', 'frost.hy3'].map((name) => [name, readFileSync(`test/release-0.1/${name}`)]),
  );
  await open(page, { name: 'season.zip', mimeType: 'application/zip', buffer: zipOf(meets) });
  await choose(page, 'Add a whole club', 'Otter Swim Club (PC)');
  await expect(page.getByText(/The free plan allows 3 saved swimmers/)).toBeVisible();
  await shot(page, 'files-club');
  const add = page.getByRole('button', { name: /^Add \d+ swimmers$/ });
  await add.click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Subscribe/ })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(/The free plan allows/)).toBeHidden();
  await add.click();
  await expect(page.getByText(/swims found/)).toBeVisible();
  await shot(page, 'files-squad');
  await page.getByRole('button', { name: /^Keep \d+ swims$/ }).click();
  await button(page, 'See the cuts').click();
  await page.getByRole('button', { name: /Zoë Marsh/ }).click();
  await expect(page.getByTestId('best-100 FR').getByRole('img', { name: /A reached/ })).toBeVisible();
});

test('a file replaces a typed time, asks once about a near name, is corrected, and is undone', async ({
  page,
  api,
  signIn,
}) => {
  await signIn();
  const [maya, leo] = [randomUUID(), randomUUID()];
  await api('PUT', `/users/me/privateSwimmers/${maya}`, {
    name: 'Maya Quill',
    sex: 'F',
    birthday: '2015-03-14',
  });
  await api('PUT', `/users/me/privateSwimmers/${leo}`, {
    name: 'Leo Quill',
    sex: 'M',
    birthday: '2016-02-01',
  });
  const typed = (event, timeCs, date) => ({ id: randomUUID(), event, course: 'SCY', timeCs, date });
  await api('PUT', `/users/me/savedSwimmers/${maya}/ownTimes`, {
    times: [typed('50 FR', 2940, '2026-07-11'), typed('100 FR', 6520, '2026-03-01')],
  });
  await page.goto('/swimmers');
  await open(page, resultsPdf('results.pdf'));
  await expect(row(page, /^50 Free/)).toContainText('Replaces the 29.40 that you typed');
  await expect(row(page, /^100 Free/)).toContainText('Best, dropped 1.70 · first A');
  await expect(row(page, /^100 Breast/)).toContainText('Does not count');
  await shot(page, 'files-review');
  await button(page, 'Yes, Leonard Quill is Leo Quill').click();
  await button(page, 'Keep 5 swims').click();
  await button(page, 'See the cuts').click();

  await open(page, resultsPdf('again.pdf'));
  await expect(page.getByText('5 swims found')).toBeVisible();
  await button(page, 'Nothing new. See the cuts').click();

  await open(page, resultsPdf('corrected.pdf', { backCs: 3650 }));
  await expect(row(page, /^50 Back/)).toContainText('Corrects the 35.60 from results.pdf');
  await button(page, 'Keep 1 swim').click();
  await button(page, 'See the cuts').click();
  await expect(page.getByTestId('best-50 BK')).toContainText('36.50');
  await expect(page.getByTestId('best-50 FR')).toContainText('29.41');

  await page.goto('/swimmers/files');
  await expect(button(page, 'Undo corrected.pdf')).toBeVisible();
  await shot(page, 'files-list');
  await button(page, 'Undo corrected.pdf').click();
  await expect(button(page, 'Undo corrected.pdf')).toBeHidden();
  await page.goto(`/swimmers/${maya}`);
  await expect(page.getByTestId('best-50 BK')).toContainText('35.60');
  await page.goto('/swimmers/files');
  await button(page, 'Undo results.pdf').click();
  await expect(page.getByText('No files yet')).toBeVisible();
  await page.goto(`/swimmers/${maya}`);
  await expect(page.getByTestId('best-50 FR')).toContainText('29.40');
});

test('what a dropped sheet does not say is asked, with a preview', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/swimmers');
  await expect(button(page, 'Open a file')).toBeVisible();
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(
      new File(['Event,Zeit,Date\n100 Free,1:05.20,11/14/2026\n50 Back,35.10,11/15/2026\n'], 'times.csv'),
    );
    return transfer;
  });
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(page.getByText('Drop to open')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await expect(page.getByText('Which column is what?')).toBeVisible();
  await expect(page.getByText('1:05.20')).toBeVisible();
  await shot(page, 'files-columns');
  await row(page, 'Time: Zeit').click();
  await button(page, 'Continue').click();
  await button(page, 'SCY, 25 yards').click();
  await expect(page.getByText('Whose times are these?')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Wren Tallow');
  await button(page, 'Continue').click();
  await button(page, 'Girls').click();
  await button(page, 'Add Wren Tallow').click();
  await expect(button(page, 'Keep 2 swims')).toBeVisible();
});

test('one bad file among several is named, and a swimmer of unknown sex is asked about', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/swimmers');
  await open(
    page,
    { name: 'scan.pdf', mimeType: 'application/pdf', buffer: pdfOf([[]]) },
    resultsPdf('results.pdf'),
    textFile('empty.txt', ''),
  );
  await expect(page.getByRole('alert').first()).toContainText(/scan|picture/);
  await shot(page, 'files-failed');
  await button(page, 'Go on with 1 file').click();
  await page.getByLabel('Search the file').fill('robin');
  await button(page, 'Add Robin Sedgeley').click();
  await button(page, 'Boys / Men').click();
  await expect(button(page, 'Keep 1 swim')).toBeVisible();
});

test('a long PDF shows its pages being read, and can be cancelled', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/swimmers');
  await open(page, resultsPdf('long.pdf', { pages: 590 }));
  await expect(page.getByText(/^Page \d+ of 590$/)).toBeVisible({ timeout: 30_000 });
  const stopped = page.waitForEvent('requestfailed', (request) => request.url().includes('/files/read'));
  await button(page, 'Cancel').click();
  await stopped;
  await expect(page.getByRole('dialog')).toBeHidden();
  await open(page, resultsPdf('results.pdf'));
  await expect(page.getByText('22 swims in the file')).toBeVisible();
});
