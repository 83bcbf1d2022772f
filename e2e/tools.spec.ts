import { choose, expect, shot, test } from './support/test.ts';

const answer = (page) => page.getByTestId('answer');
const timeField = (page) => page.getByLabel('Time', { exact: true });
const openTool = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

async function expectLegs(page, letter, names) {
  const legs = page.getByTestId(`relay-${letter}`).getByRole('button');
  await expect(legs).toHaveText(names.map((name) => new RegExp(`^${name}`)));
}

/** Girls of 12, each as [name, { event: hundredths }], with yards swims at one meet. */
function feedOf(prefix, girls) {
  const meet = { id: `${prefix}-meet`, name: 'Harvest Invite', startDate: '2026-11-14', course: 'SCY' };
  const swimmers = girls.map(([name], index) => ({
    id: `${prefix}-${index}`,
    name,
    sex: 'F',
    birthDate: '2014-06-01',
  }));
  const swims = girls.flatMap(([, times], index) =>
    Object.entries(times).map(([event, timeCs]) => ({
      swimmerId: swimmers[index].id,
      meetId: meet.id,
      event,
      course: 'SCY',
      timeCs,
      date: meet.startDate,
      age: 12,
    })),
  );
  return { feed: { meets: [meet], swimmers, swims }, saved: swimmers.map(({ id }) => id) };
}

test('acceptance check 5: 50.00 in 100 FR SCY converts to LCM, labelled an estimate', async ({ page }) => {
  await page.goto('/tools');
  await expect(page.getByText('Relay builder')).toBeVisible();
  await shot(page, 'tools');
  await openTool(page, 'Converter');
  await timeField(page).fill('50.00');
  await expect(answer(page)).toContainText('100 Free LCM57.10estimate');
  await shot(page, 'converter');

  await page.getByRole('tablist', { name: 'From' }).getByText('LCM').click();
  await choose(page, 'Event', '200 Breast');
  await choose(page, 'Method', 'NCAA');
  await choose(page, 'Sex', 'Men');
  await choose(page, 'Altitude', '4,251–6,500 ft');
  await timeField(page).fill('21791');
  await expect(answer(page)).toContainText('200 Breast SCY1:57.29');
  await expect(answer(page)).toContainText('less 1.20 for altitude');
});

test('acceptance check 6: base 47.00 and 52.00 give 738 FINA points', async ({ page }) => {
  await page.goto('/tools/fina-points');
  await timeField(page).fill('52.00');
  await expect(answer(page)).toContainText('2026 table983');
  await shot(page, 'fina');
  await page.getByLabel('Base time').fill('47.00');
  await expect(answer(page).getByText('738', { exact: true })).toBeVisible();
  await timeField(page).fill('7:00.00');
  await expect(answer(page).getByText('point', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Points to time' }).click();
  await page.getByLabel('Points', { exact: true }).fill('738');
  await expect(answer(page)).toContainText('52.00or faster');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('unopened calculators work offline, with a table that the operator imported', async ({
    page,
    context,
    server,
  }) => {
    const row = { kind: 'power', event: '200 FL', course: 'SCM', sex: 'F', age: 10, baseCs: 15_000 };
    await server.importFeed({ pointsTables: [row] });
    const imported = page.waitForResponse(/\/api\/points/);
    await page.goto('/tools');
    await imported;
    await page.evaluate(() => navigator.serviceWorker.ready);
    await context.setOffline(true);

    await page.goto('/tools/power-points');
    await timeField(page).fill('1:05.20');
    await expect(answer(page)).toContainText(/unofficial\d+points/);
    await shot(page, 'power');
    await choose(page, 'Event', '200 Fly');
    await choose(page, 'Age', 'Age 10');
    await expect(answer(page)).toContainText('no Power Points table');
    await choose(page, 'Course', 'SCM');
    await timeField(page).fill('5:00.00');
    await expect(answer(page)).toContainText('200 Fly SCM125points');
  });
});

test('acceptance check 11: three backstrokers cannot make a medley relay', async ({
  page,
  server,
  signIn,
}) => {
  const { feed, saved } = feedOf(
    'back',
    ['Ida Frost', 'Una Bell', 'Bea Lark'].map((name) => [name, { '50 BK': 3400 }]),
  );
  await server.importFeed(feed);
  await signIn({ saved });
  await page.goto('/tools/relays');
  await page.getByRole('tab', { name: 'Medley' }).click();
  await expect(page.getByText('Bea Lark')).toBeVisible();
  await expect(page.getByText('Need 4 swimmers with times')).toBeVisible();
  await shot(page, 'relay-short');
});

test('a coach builds relays from saved and typed swimmers, for each aim', async ({
  page,
  server,
  signIn,
}) => {
  const names = ['Ada', 'Bo', 'Cleo', 'Dot', 'Eve', 'Fay', 'Gia'];
  const { feed, saved } = feedOf(
    'free',
    names.map((name, index) => [`${name} Marsh`, { '50 FR': 2700 + index * 100 }]),
  );
  await server.importFeed(feed);
  await signIn({ premium: true, saved });
  await page.goto('/tools/relays');
  await page.getByRole('button', { name: 'Add a swimmer' }).click();
  await page.getByLabel('Name').fill('Hana Typed');
  await page.getByLabel('50 Free SCY').fill('3400');
  await shot(page, 'relay-add');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.reload();
  await page.getByRole('tab', { name: 'Free' }).click();
  await choose(page, 'Age group', '11-12');
  await choose(page, 'Relays', 'A and B');
  await expectLegs(page, 'A', ['Bo', 'Cleo', 'Dot', 'Ada']);
  await expect(page.getByTestId('relay-A')).toContainText('1:54.00AA');
  await expect(page.getByTestId('relay-B')).toContainText('2:10.00BB');
  await expect(page.getByTestId('relay-B')).toContainText('5.91 to A (2:04.09)');

  await choose(page, 'Aim', 'Most A cuts');
  await expect(page.getByText('2 of 2 relays at or under 2:04.09')).toBeVisible();
  await expect(page.getByTestId('relay-A')).toContainText('2:00.00');
  await shot(page, 'relays');

  await choose(page, 'Relays', 'A relay');
  await page.getByTestId('relay-A').getByRole('button').first().click();
  await page.getByRole('dialog').getByText('Hana Typed').click();
  await page.getByRole('checkbox', { name: 'Ada Marsh is available' }).click();
  await expectLegs(page, 'A', ['Hana.*locked', 'Cleo', 'Dot', 'Bo']);
  await shot(page, 'relay-squad');
  await choose(page, 'Standards', 'Winter Juniors 2026');
  await expect(page.getByText('These standards have no time for this relay.')).toBeVisible();
  await page.setViewportSize({ width: 1280, height: 800 });
  await shot(page, 'relays-wide');
});

test("a swimmer's IMX tab names what is missing, and the calculator tries it out", async ({
  page,
  server,
  signIn,
}) => {
  const times = { '500 FR': 37_250, '100 BK': 6988, '100 BR': 8410, '200 IM': 15_912 };
  const { feed, saved } = feedOf('imx', [['Iris Penn', times]]);
  await server.importFeed(feed);
  await signIn({ saved });
  await page.goto(`/swimmers/${saved[0]}`);
  await page.getByRole('tab', { name: 'IMX' }).click();
  await expect(answer(page)).toContainText('IncompleteNeeds 100 Fly · 1,640 points so far');
  await expect(page.getByTestId('imx-100 BK')).toContainText('4921:09.88 · Harvest Invite');
  await shot(page, 'imx-tab');
  await choose(page, 'Program', 'IMR');
  await expect(answer(page)).toContainText('Needs 200 Free, 50 Back');

  await page.goto('/tools/imx');
  await page.getByRole('button', { name: "Use Iris Penn's best times" }).click();
  await expect(answer(page)).toContainText('IncompleteNeeds 100 Fly');
  await page.getByLabel('100 Fly').fill('11250');
  await expect(answer(page)).toContainText('2082points5 events');
  await shot(page, 'imx');
  await choose(page, 'Age', 'Age 13');
  await expect(answer(page)).toContainText('Needs 200 Back, 200 Breast, 200 Fly, 400 IM');
});
