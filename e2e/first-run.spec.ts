import { randomUUID } from 'node:crypto';
import { hasSharedFiles, sharedPath } from '../test/shared-files.ts';
import { button } from './support/page.ts';
import { choose, expect, PASSWORD, shot, test } from './support/test.ts';

const row = (page, name) => page.getByRole('button', { name });

async function createAccount(page) {
  await page.getByLabel('Email').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

async function sayWho(page, name) {
  await page.goto('/swimmers');
  await button(page, 'Create an account').click();
  await createAccount(page);
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('tab', { name: 'Girls / Women' }).click();
  await page.getByLabel('Birthday').fill('10/9/2014');
  await shot(page, 'first-run-who');
  await button(page, 'Next').click();
}

async function sayWhere(page, lsc, advice) {
  await page.getByLabel('Club or school').fill('Lighthouse Aquatics');
  await choose(page, 'LSC', lsc);
  await expect(page.getByText(advice)).toBeVisible();
  await shot(page, 'first-run-where');
  await button(page, 'Next').click();
}

async function paste(page, times) {
  await row(page, /^Paste their times/).click();
  await page.getByLabel('Times', { exact: true }).fill(`Fall Classic Nov 14 SCY\n${times.join('\n')}`);
  await button(page, `Save ${times.length} times`).click();
}

async function pickFile(page, opener, file) {
  const chooser = page.waitForEvent('filechooser');
  await opener.click();
  await (await chooser).setFiles(file);
}

test("a new parent ends on the season, with their LSC's championships suggested", async ({ page, api }) => {
  await sayWho(page, 'Ada Brookvale');
  await sayWhere(page, 'Potomac Valley Swimming', /^We have Potomac Valley Swimming’s cuts/);
  await expect(page.getByText('No results under that name')).toBeVisible();
  await shot(page, 'first-run-times');
  await paste(page, ['50 free 27.90', '100 free 1:03.50']);

  const invitation = page.getByTestId('pick-a-meet');
  const suggested = row(invitation, /Potomac Valley/).first();
  await expect(suggested).toBeVisible();
  await shot(page, 'first-run-season');
  expect((await api('GET', '/users/me/savedSwimmers')).items).toMatchObject([
    { name: 'Ada Brookvale', teamName: 'Lighthouse Aquatics', lsc: 'PV' },
  ]);
  await suggested.click();
  await expect(page.getByTestId('standing-50 Free')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('next-meet')).toContainText('Potomac Valley');
  await shot(page, 'first-run-aimed');
  await page.waitForTimeout(500);
  await button(page, 'Back').click();
  await expect(page.getByTestId('meet-line')).toBeVisible();
});

test('a new parent whose LSC is not bundled goes from a PDF of cuts to "in for 3 events"', async ({
  page,
}) => {
  test.skip(!hasSharedFiles, 'needs the shared documents');
  await sayWho(page, 'Maya Penobscot');
  await sayWhere(page, 'Maine Swimming', /^We don’t have Maine Swimming’s cuts/);
  await paste(page, ['50 free 25.60', '100 free 56.00', '50 back 29.00', '100 breast 1:30.00']);
  await expect(page.getByTestId('pick-a-meet')).toContainText('We don’t have Maine Swimming’s cuts');
  await shot(page, 'first-run-unbundled');
  await button(page, 'Bring its own cuts').click();
  await pickFile(page, button(page, 'Open a file'), sharedPath('documents/printed/cuts/ez-long-course.pdf'));
  await button(page, 'Save and aim for this meet').click();
  await page.getByLabel('First day').fill('3/12/2027');
  await page.getByLabel('Times count from').fill('9/1/2026');
  await button(page, 'Save').click();
  await expect(page.getByTestId('standing-50 Free')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('next-meet').filter({ visible: true })).toContainText('In for 3 events');
  await shot(page, 'first-run-own-cuts');
});

test('a search finds the official swimmer, who keeps the birthday', async ({ page, server, api }) => {
  await server.importFeed({
    swimmers: [{ id: 'first-run-june', name: 'June Saltmarsh', sex: 'F', birthYear: 2014 }],
    meets: [{ id: 'first-run-fall', name: 'Fall Classic', startDate: '2026-11-14', course: 'SCY' }],
    swims: [
      {
        swimmerId: 'first-run-june',
        meetId: 'first-run-fall',
        date: '2026-11-14',
        event: '100 FR',
        course: 'SCY',
        timeCs: 6430,
      },
    ],
  });
  await sayWho(page, 'June Saltmarsh');
  await expect(page.getByText('Where do they swim?')).toBeVisible();
  await button(page, 'Skip').click();
  await row(page, /^June Saltmarsh F born 2014/).click();
  await expect(page.getByTestId('close-cut')).toContainText('100 FreeA0.31 to go');
  await expect
    .poll(async () => (await api('GET', '/users/me/savedSwimmers')).items)
    .toMatchObject([{ id: 'first-run-june', enteredBirthday: '2014-10-09' }]);
});

test('a results file brings the times of the swimmer just described', async ({ page }) => {
  await sayWho(page, 'Wren Tallowmere');
  await sayWhere(page, 'Maine Swimming', /^We don’t have/);
  const sheet = [
    'Name,Sex,Age,Team,Meet,Date,Event,Course,Time',
    'Wren Tallowmere,F,12,Lighthouse Aquatics,Fall Classic,11/14/2026,100 Free,SCY,1:04.30',
  ];
  const file = { name: 'results.csv', mimeType: 'text/csv', buffer: Buffer.from(sheet.join('\n')) };
  await pickFile(page, row(page, /^Open a results file/), file);
  await button(page, 'Keep 1 swim').click();
  await shot(page, 'first-run-kept');
  await page.goto('/swimmers');
  await expect(page.getByTestId('nearest-cut')).toContainText('0.31 to go for A in the 100 Free SCY');
});

test('whoever signs up to star a table stays on it, and meets the first run later, once', async ({
  page,
}) => {
  await page.goto('/standards');
  await button(page, 'Save this standard').click();
  await button(page, 'Create an account').click();
  await createAccount(page);
  await expect(row(page, /^Saved standards/)).toBeVisible();
  await page.getByRole('tab', { name: 'Swimmers' }).click();
  await expect(page.getByText('Who swims?')).toBeVisible();
  await button(page, 'Back').click();
  // The address follows a moment later, and a reload before then would open the first run by its link.
  await expect(page).toHaveURL(/\/swimmers$/);
  await page.reload();
  await expect(page.getByText('Search for a swimmer to save')).toBeVisible();
});
