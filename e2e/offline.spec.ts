import { button, storedKeys } from './support/page.ts';
import { expect, shot, test } from './support/test.ts';

test.use({ serviceWorkers: 'allow' });

const BANNER = 'Offline – showing saved data from Jan 6';
const EVENTS = {
  '50 FR': 3100,
  '100 FR': 6520,
  '200 FR': 14500,
  '100 BK': 7600,
  '100 BR': 8800,
  '200 IM': 16500,
};

const text = (page, words) => page.getByText(words).filter({ visible: true }).first();

/** A meet a month, back from November 2026, at which each swimmer swims six events a little slower. */
function feedOf(ids, meetCount) {
  const meets = Array.from({ length: meetCount }, (_, index) => ({
    id: `${ids[0]}-meet-${index}`,
    name: `Harbor Invitational ${index + 1}`,
    startDate: new Date(Date.UTC(2026, 10 - index, 14)).toISOString().slice(0, 10),
    course: 'SCY',
  }));
  const swimmers = ids.map((id, index) => ({
    id,
    name: `Ada Farshore ${index + 1}`,
    sex: 'F',
    birthDate: '2014-06-01',
  }));
  const swims = ids.flatMap((swimmerId) =>
    meets.flatMap(({ id: meetId, startDate: date, course }, index) =>
      Object.entries(EVENTS).map(([event, best]) => ({
        swimmerId,
        meetId,
        date,
        course,
        event,
        timeCs: best + index * 40,
      })),
    ),
  );
  return { meets, swimmers, swims };
}

/** Gives a function that waits until the page has had no request under way for a moment. */
function watchRequests(page) {
  const underWay = new Set();
  let lastChangeAt = Date.now();
  for (const event of ['request', 'requestfinished', 'requestfailed']) {
    page.on(event, (request) => {
      if (event === 'request') underWay.add(request);
      else underWay.delete(request);
      lastChangeAt = Date.now();
    });
  }
  return () =>
    expect
      .poll(() => underWay.size === 0 && Date.now() - lastChangeAt > 700, { intervals: [100] })
      .toBe(true);
}

/** Opens a screen that shows none of what must be kept, waits for the copy, and cuts the network. */
async function loadThenGoOffline(page, swimmerCount) {
  const quiet = watchRequests(page);
  await page.goto('/account');
  await page.evaluate(() => navigator.serviceWorker.ready);
  const storedSwimmers = async () => (await storedKeys(page)).filter((key) => key.includes('/swims/')).length;
  await expect.poll(storedSwimmers, { timeout: 90_000 }).toBe(swimmerCount);
  await quiet();
  const devtools = await page.context().newCDPSession(page);
  expect(await devtools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { display: 'kStandalone' },
  });
  await devtools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
}

test('acceptance check 4: after a relaunch in airplane mode, bests and saved standards show under the banner', async ({
  page,
  server,
  signIn,
  api,
}) => {
  await server.importFeed(feedOf(['offline-ada'], 3));
  await signIn({ saved: ['offline-ada'] });
  await api('PUT', '/users/me/savedStandards/usas-futures-2027-scy-f-18-under');
  await loadThenGoOffline(page, 1);

  await page.goto('/');
  await page.getByTestId('swimmer-offline-ada').click();
  await expect(text(page, BANNER)).toBeVisible();
  await shot(page, 'offline-bests');
  await page
    .getByTestId(/^best-/)
    .getByRole('button', { name: /^100 Free.*1:05\.20/ })
    .click();
  await expect(page.getByRole('img', { name: /^Chart of 3 swims/ })).toBeVisible();

  await page.goto('/standards');
  await page.getByRole('button', { name: /^Saved standards/ }).click();
  await page
    .getByRole('dialog')
    .getByText(/Futures/)
    .click();
  await expect(page.getByTestId('cells-100 FR')).toContainText('51.89');
  await expect(text(page, BANNER)).toBeVisible();

  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(text(page, 'Needs a connection')).toBeVisible();
  await shot(page, 'offline-records');

  await page.getByRole('tab', { name: 'Tools' }).click();
  const tools = {
    Converter: 'estimate',
    'Power Points': 'Event',
    FINA: 'Event',
    IMX: '200 IM',
    Relay: 'Need 4 swimmers',
  };
  for (const [tool, words] of Object.entries(tools)) {
    await page
      .getByRole('button', { name: new RegExp(tool) })
      .first()
      .click();
    if (tool === 'Converter') await page.getByLabel('Time', { exact: true }).fill('50.00');
    await expect(
      text(page, words)
        .or(page.getByRole('button', { name: /^Event:/ }))
        .first(),
    ).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('a time and a goal made offline survive a relaunch and are sent once, even from two tabs', async ({
  page,
  context,
  server,
  signIn,
  api,
}) => {
  await server.importFeed(feedOf(['queued-ada'], 1));
  await signIn({ saved: ['queued-ada'] });
  await loadThenGoOffline(page, 1);

  await page.goto('/swimmers/queued-ada/times?event=100 FR&course=SCY');
  await page.getByLabel('Time', { exact: true }).fill('10410');
  await button(page, 'Today').click();
  await button(page, 'Save time').click();
  await expect(page.getByTestId('swimmer-queued-ada')).toContainText('typed in');
  await page.goto('/goals/new');
  await page.getByRole('tab', { name: 'A time' }).click();
  await page.getByLabel('Target time').fill('59.00');
  await button(page, 'Save goal').click();
  await expect(text(page, 'Target 59.00')).toBeVisible();

  const second = await context.newPage();
  await second.goto('/account');
  await expect(second.getByRole('button', { name: /^Discard/ })).toHaveCount(2);
  await shot(second, 'offline-unsent');

  const writes = [];
  context.on('requestfinished', (request) => request.method() === 'PUT' && writes.push(request.url()));
  await context.setOffline(false);
  await expect(second.getByText('Waiting to be sent')).toBeHidden();
  await expect(text(page, BANNER)).toBeHidden();
  expect((await api('GET', '/users/me/ownTimes')).items).toMatchObject([{ timeCs: 6410 }]);
  expect((await api('GET', '/users/me/timeGoals')).items).toMatchObject([{ targetCs: 5900 }]);
  expect(writes).toHaveLength(2);

  await second.getByRole('button', { name: /^Sign out/ }).click();
  await expect(text(page, 'Sign in to continue')).toBeVisible();
  await expect
    .poll(async () => (await storedKeys(page)).filter((key) => !key.includes('"public"')))
    .toEqual([]);
});

test('a squad of 120 with five seasons each is all on the device, and is not downloaded again', async ({
  page,
  server,
  signIn,
}) => {
  const squad = Array.from({ length: 120 }, (_, index) => `squad-${index + 1}`);
  await server.importFeed(feedOf(squad, 60));
  await signIn({ premium: true, saved: squad });
  await loadThenGoOffline(page, 120);

  await page.goto('/swimmers/squad-120');
  await expect(page.getByTestId(/^best-/).getByRole('button', { name: /^100 Free.*1:05\.20/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Meets' }).click();
  await expect(text(page, /^Harbor Invitational 1$/)).toBeVisible();
  await expect(text(page, BANNER)).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, BANNER)).toBeHidden();
  const downloads = [];
  page.on('request', (request) => request.url().includes('/api/swims/') && downloads.push(request.url()));
  await page.goto('/swimmers');
  await expect(page.getByText('120 saved')).toBeVisible();
  await expect(page.getByTestId('swimmer-squad-1')).toContainText('100 Free');
  expect(downloads).toEqual([]);
});
