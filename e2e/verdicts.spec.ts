import { button, inDays, storedKeys } from './support/page.ts';
import { addDays, dateOf } from '@swimtrack/core/calendar';
import { expect, shot, test } from './support/test.ts';

const day = (days) => addDays(dateOf(Date.now()), days);
const ID = 'high-alex';
const NAME = 'Alexandria Wilhelmina Featherstonehaugh-Cholmondeley';
const MEETS = [
  { id: 'high-old', name: 'Last Spring', startDate: day(-300), course: 'SCY' },
  { id: 'high-fall', name: 'Fall Opener', startDate: day(-60), course: 'SCY' },
  {
    id: 'high-denver',
    name: 'Rocky Mountain Winter Age Group and Senior Invitational',
    startDate: day(-3),
    course: 'SCY',
    altitudeFeet: 5280,
  },
];
const swim = (meet, event, timeCs) => {
  const { id: meetId, startDate: date } = MEETS[meet];
  return { id: meetId + event, swimmerId: ID, meetId, date, event, course: 'SCY', timeCs };
};
const setOf = (course, cuts) => ({
  course,
  sex: 'F',
  times: Object.entries(cuts).map(([event, timeCs]) => ({ event, level: 'Qualifying', timeCs })),
});
const feedOf = (...swims) => ({
  swimmers: [{ id: ID, name: NAME, sex: 'F', birthDate: day(-30 * 365) }],
  meets: MEETS,
  swims: [swim(0, '100 FR', 5900), swim(1, '100 FR', 6100), swim(1, '500 FR', 36000), ...swims],
  publications: [
    {
      id: 'high-state',
      name: 'Mountain State',
      type: 'lsc',
      confirmed: false,
      validFrom: day(-200),
      sets: [setOf('SCY', { '100 FR': 6000, '500 FR': 34000 }), setOf('LCM', { '400 FR': 30000 })],
    },
  ],
});

test('a cut made at altitude keeps its doubts in the news, picture, goal, plan, table and grid', async ({
  page,
  server,
  signIn,
  api,
}) => {
  await server.importFeed(feedOf());
  await signIn({ premium: true, saved: [ID] });
  const plan = { publicationId: 'high-state', firstDay: day(40) };
  await api('PUT', '/users/me/meetPlans/high-state', plan);
  await api('PUT', '/users/me/meetPlans/over', { ...plan, name: 'Autumn State', firstDay: day(-30) });
  await api('PUT', '/users/me/meetEntries/high-state', { swimmers: [{ swimmerId: ID, events: ['500 FR'] }] });

  await page.goto(`/swimmers/${ID}/aim?planId=high-state`);
  await button(page, 'Make 500 Free Mountain State a goal').click();
  const goal = page.getByTestId('goal-card').filter({ visible: true });
  await expect(goal).toContainText('20.00 to go');
  await expect.poll(async () => (await storedKeys(page)).some((key) => key.startsWith('seen/'))).toBe(true);
  await server.importFeed(feedOf(swim(2, '500 FR', 34400)));
  await page.reload();
  const doubts = 'adjusted for altitude, unconfirmed cuts';
  await expect(goal).toContainText(`5:39.00 · cut 5:40.00 SCYQualified${doubts}`);
  await shot(page, 'verdict-goal');

  await page.goto('/swimmers/news');
  await page.getByRole('button', { name: /^Share: .*Made Mountain State/ }).click();
  const picture = page.getByTestId('cut-card');
  await expect(picture).toContainText(`counts as 5:39.00: ${doubts}`);
  const isClipped = (element) =>
    element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 1;
  expect(await picture.getByText(NAME).evaluate(isClipped)).toBe(false);
  const started = page.waitForEvent('download');
  await button(page, 'Share the picture').click();
  if (process.env.SHOTS) await (await started).saveAs(`${process.env.SHOTS}/verdict-picture.png`);
  else await started;

  await page.goto(`/swimmers/${ID}/season`);
  await expect(page.getByRole('main')).toContainText(
    new RegExp(`In for 1 event${doubts}.*Past meetsAutumn State`),
  );
  await shot(page, 'verdict-meets');
  await page.getByText('In for 1 event').filter({ visible: true }).click();
  await expect(page.getByTestId('standing-500 Free')).toContainText(`Qualified${doubts}`);
  await shot(page, 'verdict-meet');

  await page.goto(`/swimmers/${ID}/season`);
  await button(page, 'Add a meet').click();
  await page.getByLabel('Search meets').fill('Mountain State');
  await page.getByRole('dialog').getByText('Mountain State').click();
  await page.getByLabel('Name (optional)').fill('Summer State');
  await page.getByLabel('First day').fill(inDays(150));
  await page.getByRole('tab', { name: 'As swum' }).click();
  await shot(page, 'verdict-form');
  await button(page, 'Save meet').click();
  await expect(page.getByTestId('standing-500 Free').filter({ visible: true })).toContainText('4.00 to go');

  await page.goto('/standards/event?publicationId=high-state&setId=high-state-scy-f-open&event=100 FR');
  await expect(page.getByTestId(`swimmer-${ID}`)).toContainText(
    /59\.00 on .* is outside the window.*1:01\.00.*1:00\.00Time too old, 1\.00 to go/s,
  );
  await shot(page, 'verdict-event');

  await api('PUT', '/users/me/meetPlans/high-state', { ...plan, courses: ['LCM', 'SCY'] });
  await page.setViewportSize({ width: 1000, height: 700 });
  await page.goto('/swimmers/squad');
  await expect(page.getByTestId('squad-row').getByRole('checkbox')).toHaveText([
    '1:01.00Y Old time',
    '5:39.00Y^ ✓ In',
  ]);
  await expect(page.getByRole('checkbox', { name: `400 Free, Qualified (${doubts})` })).toBeChecked();
  await expect(page.getByText('Check before entering: unconfirmed cuts.')).toBeVisible();
  await shot(page, 'verdict-grid');
});
