import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { button, storedKeys } from './support/page.ts';
import { choose, expect, shot, test } from './support/test.ts';
import { hasSharedFiles, sharedPath } from '../test/shared-files.ts';

const MAYA = 'own-cuts-maya';
const swim = (event, timeCs) => ({
  ...{ id: `own-cuts-${event}`, swimmerId: MAYA, meetId: 'own-cuts-fall', date: '2026-11-14' },
  ...{ event, course: 'SCY', timeCs },
});
// Maine has no bundled cuts.
const FEED = {
  teams: [{ id: 'own-cuts-team', name: 'Lighthouse Aquatics', lsc: 'ME' }],
  swimmers: [
    { id: MAYA, name: 'Maya Penobscot', sex: 'F', birthDate: '2014-10-09', teamId: 'own-cuts-team' },
  ],
  meets: [{ id: 'own-cuts-fall', name: 'Fall Classic', startDate: '2026-11-14', course: 'SCY' }],
  swims: [swim('50 FR', 2560), swim('100 FR', 5600), swim('50 BK', 2900), swim('100 BR', 9000)],
};

test.beforeEach(async ({ server, signIn, api }) => {
  await server.importFeed(FEED);
  await signIn({ saved: [MAYA] });
  await api('PUT', `/users/me/savedSwimmers/${MAYA}/birthday`, { birthday: '2014-10-09' });
});

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const row = (page, name) => page.getByRole('button', { name });

async function openFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Open a file').click();
  await (await chooser).setFiles(file);
}

async function giveDates(page) {
  await page.getByLabel('First day').fill('3/12/2027');
  await page.getByLabel('Times count from').fill('9/1/2026');
}

test.describe('from a published sheet', () => {
  test.skip(!hasSharedFiles, 'needs the shared documents');

  test('a parent whose LSC is not bundled goes from a PDF to "in for 3 events"', async ({ page }) => {
    await page.goto(`/swimmers/${MAYA}/season`);
    await button(page, 'Add a meet').click();
    await shot(page, 'own-cuts-picker');
    await row(page, /^Bring its own cuts/).click();
    await shot(page, 'own-cuts-add');
    await openFile(page, sharedPath('documents/printed/cuts/ez-long-course.pdf'));

    await expect(button(page, 'Age group: 11-12')).toBeVisible();
    await expect(shown(page, /156 times/)).toBeVisible();
    await expect(shown(page, '500/400 Free')).toBeVisible();
    await shot(page, 'own-cuts-review');
    await button(page, 'Save and aim for this meet').click();
    await giveDates(page);
    await shot(page, 'own-cuts-dates');
    await button(page, 'Save').click();

    await expect(shown(page, 'In for 3 events')).toBeVisible();
    await shot(page, 'own-cuts-in');
    await page.reload();
    await expect(shown(page, 'In for 3 events')).toBeVisible();
  });

  test("an event file gives its cuts and the meet's dates", async ({ page, api }) => {
    await page.goto('/standards/add');
    await openFile(page, sharedPath('documents/events/ez-2026-long-course.ev3'));
    await button(page, 'Name and dates').click();
    await expect(page.getByLabel('First day')).toHaveValue(/2026$/);
    await button(page, 'Done').click();
    await shot(page, 'own-cuts-event-file');
    await button(page, 'Save and aim for this meet').click();
    const plans = async () => (await api('GET', '/users/me/meetPlans')).items;
    await expect.poll(async () => (await plans())[0]?.courses[0]).toBe('LCM');
  });

  test('a sheet that names no course is asked for it, and keeps its too-fast limits', async ({ page }) => {
    await page.goto('/standards/add');
    await openFile(page, sharedPath('documents/printed/cuts/ne-silver.pdf'));
    await button(page, 'SCY, 25 yards').click();
    await expect(shown(page, /152 times/)).toBeVisible();
    await expect(shown(page, /^limit \d/)).toBeVisible();
    await shot(page, 'own-cuts-limits');
  });
});

test('pasted cuts are mended, saved, and shared as a sheet that another family opens', async ({
  page,
  signIn,
}) => {
  await page.goto('/standards');
  await button(page, 'Add your own cuts').click();
  await row(page, /^Paste a table/).click();
  await page.getByLabel('Meet’s name').fill('Pine Tree State');
  await page
    .getByLabel('Table of cuts')
    .fill(
      'Girls 11-12\tSCY\tLCM\n50 Free\t29.19\t33.29\n100 Free\t1:03.79\t1:12.69\n50 Back\t33.59\t38.49\n100 Back\t1:52.39\t1:23.59',
    );
  await button(page, 'Read the table').click();

  await expect(shown(page, '1 of 8 times looks wrong.')).toBeVisible();
  await shot(page, 'own-cuts-doubt');
  await button(page, 'Check this time').click();
  await shot(page, 'own-cuts-mend');
  await page.getByLabel('Cut', { exact: true }).fill('11239');
  await button(page, 'Use this time').click();
  await expect(shown(page, '8 times in all')).toBeVisible();
  await button(page, 'Save and aim for this meet').click();
  await giveDates(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'In for 3 events')).toBeVisible();

  await page.goto('/standards');
  await expect(button(page, 'Type: Your own')).toBeVisible();
  await shot(page, 'own-cuts-table');
  const started = page.waitForEvent('download');
  await row(page, /^Share as a sheet/).click();
  const buffer = await readFile(await (await started).path());

  await signIn();
  await page.goto('/standards/add');
  await expect(button(page, 'Open a file')).toBeVisible();
  await expect(page.getByText('Pine Tree State')).toHaveCount(0);
  await openFile(page, { name: 'state.csv', mimeType: 'text/csv', buffer });
  await expect(button(page, 'Girls 11-12 SCY 100 Back: 1:12.39')).toBeVisible();
  // The sheet carries the dates, so they are not asked for.
  await button(page, 'Save and aim for this meet').click();
  await expect(button(page, 'Standard: State')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });
  test('cuts are typed, changed and deleted with no signal', async ({ page, context, api }) => {
    const stored = async () => (await api('GET', '/users/me/ownStandards')).items;
    await page.goto(`/swimmers/${MAYA}/aim?planId=none`);
    await expect(shown(page, 'Not in the season plan')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.goto('/standards/add');
    await row(page, /^Type a few events/).click();
    await page.getByLabel('50 Free cut').fill('2600');
    await context.setOffline(true);
    await page.keyboard.press('Enter');
    await page.getByLabel('100 Free cut').fill('5500');
    await shot(page, 'own-cuts-typing');
    await button(page, 'Done').click();
    await button(page, 'Save and aim for this meet').click();
    await page.getByLabel('Meet’s name').fill('Summer League Finals');
    await giveDates(page);
    await button(page, 'Save').click();
    await expect(shown(page, 'In for 1 event')).toBeVisible();

    await page.goto('/standards');
    await row(page, /^Change these cuts/).click();
    await button(page, 'Girls 11-12 SCY 100 Free: 55.00').click();
    await page.getByLabel('Cut', { exact: true }).fill('5650');
    await page.keyboard.press('Enter');
    await button(page, 'Save changes').click();
    await expect(page.getByLabel('Qualifying 56.50, reached')).toBeVisible();

    await context.setOffline(false);
    await expect
      .poll(stored, { timeout: 15_000 })
      .toMatchObject([{ times: [{ timeCs: 2600 }, { timeCs: 5650 }] }]);
    await row(page, /^Delete these cuts/).click();
    await expect(shown(page, 'The season plan loses 1 meet')).toBeVisible();
    await button(page, 'Delete').click();
    await expect(button(page, 'Type: Motivational')).toBeVisible();
    await expect.poll(async () => (await api('GET', '/users/me/meetPlans')).items).toEqual([]);
  });
});

test('own cuts serve a goal, the news, the check and the squad grid', async ({ page, api, server }) => {
  const id = randomUUID();
  const girls = { sex: 'F', ageMin: 11, ageMax: 12, course: 'SCY' };
  const times = [
    { ...girls, event: '50 FR', timeCs: 2600 },
    { ...girls, event: '200 FR', timeCs: 13000 },
    { ...girls, event: '100 BR', timeCs: 8800 },
  ];
  const facts = {
    name: 'Pine Tree State',
    shortName: 'State',
    meetStart: '2027-03-12',
    validFrom: '2026-09-01',
  };
  await api('POST', '/users/me/plan', { store: 'local' });
  await api('PUT', `/users/me/ownStandards/${id}`, { ...facts, times });
  await api('PUT', `/users/me/meetPlans/${id}`, { publicationId: id });
  for (const setId of [`${id}-scy-f-11-12`, 'usas-motivational-2024-2028-age-group-scy-f-11-12'])
    await api('PUT', `/users/me/savedStandards/${setId}`);

  await page.goto(`/swimmers/${MAYA}/aim?planId=${id}`);
  await button(page, 'Make 100 Breast State a goal').click();
  const goal = page.getByTestId('goal-card').filter({ visible: true });
  await expect(goal).toContainText('2.00 to go');
  await expect.poll(async () => (await storedKeys(page)).some((key) => key.startsWith('seen/'))).toBe(true);
  const winter = { id: 'own-cuts-winter', name: 'Winter Invite', startDate: '2027-01-03', course: 'SCY' };
  const faster = {
    ...swim('100 BR', 8790),
    id: 'own-cuts-faster',
    meetId: winter.id,
    date: winter.startDate,
  };
  await server.importFeed({ meets: [winter], swims: [faster] });
  await page.reload();
  await expect(goal).toContainText('Qualified');
  expect((await api('GET', '/users/me/timeGoals')).items).toMatchObject([
    { status: 'achieved', publicationId: id },
  ]);

  await page.goto('/swimmers/news');
  await expect(shown(page, /Made .*State/)).toBeVisible();
  await page.goto(`/standards/event?publicationId=${id}&setId=${id}-scy-f-11-12&event=50 FR`);
  await expect(shown(page, 'Maya Penobscot')).toBeVisible();
  await shot(page, 'own-cuts-event');
  await page.goto('/standards/check');
  await expect(shown(page, 'Pine Tree State')).toBeVisible();
  await shot(page, 'own-cuts-check');
  await page.goto('/swimmers/squad');
  await expect(shown(page, 'Pine Tree State')).toBeVisible();
  await shot(page, 'own-cuts-squad');
});

test('a bundled table is copied and changed, and the original stays', async ({ page }) => {
  await page.goto('/standards');
  await row(page, /^Copy this table/).click();
  await choose(page, 'Level', 'B');
  await row(page, /^Girls 11-12 SCY 50 Free \(B\)/).click();
  await page.getByLabel('Cut', { exact: true }).fill('3456');
  await page.keyboard.press('Enter');
  await shot(page, 'own-cuts-copy');
  await button(page, 'Save these cuts').click();
  await expect(page.getByLabel(/^B 34.56/)).toBeVisible();
  await choose(page, 'Type', 'Motivational');
  await expect(button(page, 'Standard: Age groups')).toBeVisible();
  await expect(page.getByLabel(/^B 34.56/)).toHaveCount(0);
});

test('a coach who adds cuts from the squad comes back to the grid, on that meet', async ({ page, api }) => {
  await api('POST', '/users/me/plan', { store: 'local' });
  await api('PUT', '/users/me/meetPlans/first', {
    publicationId: 'usas-futures-2027',
    firstDay: '2027-02-01',
  });
  await page.goto('/swimmers/squad');
  await choose(page, 'Meet', 'Add a meet by its cuts');
  await row(page, /^Bring its own cuts/).click();
  await row(page, /^Paste a table/).click();
  await page.getByLabel('Meet’s name').fill('Pine Tree State');
  await page.getByLabel('Table of cuts').fill('Girls 11-12 SCY\n50 Free 29.19\n100 Free 1:03.79');
  await button(page, 'Read the table').click();
  await button(page, 'Save and aim for this meet').click();
  await giveDates(page);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/swimmers\/squad/);
  await expect(shown(page, /^Pine Tree State · Mar 12/)).toBeVisible();
  await expect(shown(page, 'Maya Penobscot')).toBeVisible();
  await shot(page, 'own-cuts-back-to-squad');
});
