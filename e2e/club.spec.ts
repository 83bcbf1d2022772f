import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { button } from './support/page.ts';
import { choose, expect, shot, test } from './support/test.ts';

const [LAPTOP, PHONE] = [
  { width: 1366, height: 768 },
  { width: 390, height: 844 },
];

const press = (page, name) => button(page, name).filter({ visible: true }).click();
const goTo = (page, name) =>
  page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .filter({ visible: true })
    .click();
const seen = (page, text) => page.getByText(text).filter({ visible: true });
const sheetOf = (name, ...lines) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });

async function open(page, label, file) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, label);
  await (await chooser).setFiles(file);
}

async function pdfText(page, label) {
  const started = page.waitForEvent('download');
  await press(page, label);
  const file = await started;
  if (process.env.SHOTS) await file.saveAs(`${process.env.SHOTS}/${file.suggestedFilename()}`);
  return (await extractText(new Uint8Array(await readFile(await file.path())))).text;
}

const MARKUP = '<b>Winter</b> &amp; Spring';
const results = (meet, date, ...rows) =>
  sheetOf(
    'results.csv',
    'Name,Sex,Age,Team,Event,Course,Time,Date,Meet',
    ...rows.map(
      ([name, age, event, time]) => `${name},F,${age},Otter Swim Club,${event},SCY,${time},${date},${meet}`,
    ),
  );

test('a coach keeps a roster by keyboard, and gets a report and a record board from sheets', async ({
  page,
  signIn,
  api,
}) => {
  const sheet = page.getByRole('dialog');
  const roster = async () => (await api('GET', '/users/me/savedSwimmers')).items;
  await signIn({ premium: true });
  await page.goto('/swimmers/coach');
  await expect(seen(page, 'Start with your last meet')).toBeVisible();
  await shot(page, 'club-home-empty');

  await test.step('a roster sheet adds swimmers and groups, and asks for what it lacks', async () => {
    await open(
      page,
      'Open a file',
      sheetOf(
        'roster.csv',
        'First Name,Last Name,Gender,Birthday,Member ID,Roster Group',
        'Ada,Alder,F,3/17/2014,A1B2C3D4E5F601,Gold',
        'Cleo,Birch,F,5/2/2014,,gold',
        'Dee,Cedar,,8/9/2014,,Silver',
        'Eve,Dunn,F,,,Silver',
        'Bo,Quill-Featherstonehaugh de la Vega,F,1/30/2014,,<i>Senior</i>',
      ),
    );
    await expect(seen(page, '1 swimmer will be left out unless you answer below.')).toBeVisible();
    await shot(page, 'club-roster-sheet');
    await page.getByRole('checkbox', { name: 'Girls: Dee Cedar' }).click();
    await press(page, 'Save to the roster');
    await expect(page.getByTestId('club-swimmer')).toHaveCount(5);
    await shot(page, 'club-roster-phone');
    await expect
      .poll(async () => (await roster()).map(({ trainingGroup }) => trainingGroup).sort())
      .toEqual(['<i>Senior</i>', 'Gold', 'Gold', 'Silver', 'Silver']);
  });

  await test.step('member ids are typed straight down the list', async () => {
    await page.setViewportSize(LAPTOP);
    await page.getByLabel('Find on the roster').focus();
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('Birthday', { exact: true })).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expect(sheet.getByRole('heading')).toHaveText('Cleo Birch');
    await page.keyboard.type('a1b2c3d4e5f601\n');
    await expect(sheet.getByRole('alert')).toHaveText('Ada Alder has this member id');
    await shot(page, 'club-details');
    await page.keyboard.press('Backspace');
    await page.keyboard.type('2\n');
    await expect(sheet.getByRole('heading')).toHaveText('Dee Cedar');
    await page.keyboard.type('A1B2C3D4E5F603');
    await page.keyboard.press('Escape');
    await expect
      .poll(async () => (await roster()).flatMap(({ memberId }) => memberId?.at(-1) ?? []).sort())
      .toEqual(['1', '2', '3']);

    await page.getByRole('checkbox', { name: 'Select Dee Cedar' }).press('Space');
    await shot(page, 'club-roster-laptop');
    await press(page, 'Move 1 to a group');
    await button(sheet, 'Gold').click();
    await choose(page, 'Training group', 'Gold');
    await expect(page.getByTestId('club-swimmer')).toHaveCount(3);
    await choose(page, 'Training group', 'All groups');
    await page.setViewportSize(PHONE);
    await press(page, 'Back');
  });

  await test.step('the old board comes from a sheet', async () => {
    await goTo(page, 'Record board');
    await press(page, 'Add older records');
    await open(
      page,
      'Open a sheet',
      sheetOf(
        'board.csv',
        'Sex,Age Group,Course,Event,Time,Name,Date',
        'Girls,11-12,SCY,100 Free,1:02.00,Old Timer,1998',
        'Girls,11-12,SCY,200 Free Relay,1:58.00,"A Fir, B Gum, C Holly, D Ironwood",2011',
        'Boys,11-12,SCY,100 Free,58.10,Łukasz 王,2004',
      ),
    );
    await expect(seen(page, '3 records on this sheet')).toBeVisible();
    await shot(page, 'club-records-sheet');
    await press(page, 'Add to the record board');
    await expect(seen(page, 'Old Timer · 1998')).toBeVisible();
    await press(page, 'Back');
  });

  await test.step('results give the report', async () => {
    const squad = ['Ada Alder', 'Cleo Birch', 'Dee Cedar', 'Bo Quill-Featherstonehaugh de la Vega'];
    const swims = (...times) => times.map((time, at) => [squad[at], 12, '100 Free', time]);
    await open(page, 'Open a file', [
      results('Fall Open', '2026-10-10', ...swims('1:05.00', '1:02.50', '1:10.00', '1:20.00')),
      results(
        MARKUP,
        '2026-12-05',
        ...swims('1:01.90', '1:02.90', '1:09.90', '1:18.00'),
        ['Ada Alder', 12, '50 Back', '40.00'],
        ['Eve Dunn', 12, '50 Back', '41.00'],
      ),
    ]);
    await page.getByRole('button', { name: 'Yes, Eve Dunn is Eve Dunn' }).click();
    await press(page, 'Keep 10 swims');
    await press(page, 'See the meet report');
    await expect(seen(page, '75% best times')).toBeVisible();
    await expect(seen(page, '3 of 4 swims were bests · 2 first times')).toBeVisible();
    await expect(seen(page, /Girls 11-12 and Open, was 1:02.00 \(Old Timer, 1998\)/)).toBeVisible();
    await expect(seen(page, /dropped 3.10 \(4.8%\)/)).toBeVisible();
    await shot(page, 'club-report-phone');
    const pages = await pdfText(page, 'Print or share');
    expect(pages).toHaveLength(4);
    expect(pages[0]).toContain(MARKUP);
    expect(pages[1]).toContain('<i>Senior</i>');
    await choose(page, 'Training group', 'Gold');
    await expect(seen(page, '67% best times')).toBeVisible();
    await press(page, 'Back');
    await shot(page, 'club-home');
  });

  await test.step('the board has the new record, which outlasts its holder', async () => {
    await goTo(page, 'Record board');
    await expect(seen(page, 'Close: Cleo Birch (0.60 off)')).toBeVisible();
    await shot(page, 'club-board-phone');
    const [wall] = await pdfText(page, 'Print the SCY board');
    expect(wall).toMatch(/11-12 records[^]*1:01.90\s+Ada Alder/);
    await press(page, 'Back');
    await goTo(page, 'Roster');
    await page.getByRole('checkbox', { name: 'Select Ada Alder' }).click();
    await press(page, 'Remove');
    await button(sheet, 'Remove').click();
    await expect.poll(async () => (await roster()).length).toBe(4);
    await page.goto('/swimmers/record-board');
    await expect(page.getByRole('button', { name: /^100 Free/ })).toContainText('1:01.90Ada Alder');

    await press(page, 'Older records');
    await shot(page, 'club-older');
    await press(page, 'Type one in');
    await page.getByLabel('Time', { exact: true }).fill('2950');
    await page.getByLabel('Held by').fill('Pat Past');
    await shot(page, 'club-older-form');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('older-record').first()).toContainText('Pat Past');
  });
});
