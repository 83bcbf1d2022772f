import { readFile } from 'node:fs/promises';
import { storedKeys } from './support/page.ts';
import { expect, shot, test } from './support/test.ts';

const ID = 'news-nora';
const MEETS = {
  'news-fall': { name: 'Fall Opener', startDate: '2026-10-03' },
  'news-winter': { name: 'Winter Classic', startDate: '2026-12-12' },
};
const swim = (meetId, event, timeCs, dq = false) => ({
  id: `${meetId}-${event}`,
  swimmerId: ID,
  meetId,
  event,
  course: 'SCY',
  timeCs,
  date: MEETS[meetId].startDate,
  dq,
});
const feedOf = (...swims) => ({
  teams: [{ id: 'news-team', name: 'Harbor Aquatics', lsc: 'PC' }],
  swimmers: [{ id: ID, name: 'Nora Newsome', sex: 'F', birthDate: '2014-06-01', teamId: 'news-team' }],
  meets: Object.entries(MEETS).map(([id, meet]) => ({ id, course: 'SCY', ...meet })),
  swims: [swim('news-fall', '100 FR', 6500), swim('news-fall', '50 BK', 3500), ...swims],
});

const seenKeys = async (page) => (await storedKeys(page)).filter((key) => key.startsWith('seen/'));

test('results imported while the app is closed, and a DQ while it is open, are told once', async ({
  page,
  server,
  signIn,
  api,
}) => {
  await server.importFeed(feedOf());
  await signIn({ saved: [ID] });
  await api('PUT', `/users/me/timeGoals/${crypto.randomUUID()}`, {
    swimmerId: ID,
    event: '100 FR',
    course: 'SCY',
    source: 'manual',
    targetCs: 6400,
  });
  const banner = page.getByTestId('whats-new');
  await page.goto('/swimmers');
  await expect(page.getByText('Nora Newsome')).toBeVisible();
  await expect.poll(() => seenKeys(page)).toHaveLength(1);
  await expect(banner).toBeHidden();

  await page.goto('/api/health');
  const backstroke = swim('news-winter', '50 BK', 3480);
  await server.importFeed(feedOf(swim('news-winter', '100 FR', 6350), backstroke));
  await page.goto('/swimmers');
  await expect(banner).toContainText('1 new cut · 1 goal reached · 2 new bests');
  await shot(page, 'news-banner');
  await banner.getByText('What’s new').click();
  await expect(page.getByTestId('story')).toContainText([
    /Made A in 100 Free SCY.*Dropped 1\.50/,
    'Goal reached',
    'New best in 50 Back',
  ]);
  await shot(page, 'news-list');

  await page.getByRole('button', { name: /^Share: Nora/ }).click();
  await shot(page, 'news-share');
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share the picture' }).click();
  const picture = await started;
  const png = await readFile(await picture.path());
  expect([picture.suggestedFilename(), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
    'nora-newsome-100-fr-cut.png',
    1080,
    1350,
  ]);
  if (process.env.SHOTS) await picture.saveAs(`${process.env.SHOTS}/news-picture.png`);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Mark read' }).click();
  await expect(banner).toBeHidden();

  await server.importFeed(feedOf(swim('news-winter', '100 FR', 6350, true), backstroke));
  await page.clock.fastForward(10_000);
  await expect(banner).toHaveText('What’s new2 corrections');
  await banner.getByText('What’s new').click();
  await expect(page.getByTestId('story')).toContainText([
    'was changed to a DQ, so the A cut no longer stands',
    'Goal open again',
  ]);
  await shot(page, 'news-correction');

  await page.getByRole('tab', { name: 'Goals' }).click();
  await page.getByRole('tab', { name: 'Swimmers' }).click();
  await page.goto('/swimmers');
  await expect(banner).toHaveText('What’s new2 corrections');
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => seenKeys(page)).toEqual([]);
});

test("a meet's cut made on a meet day is the headline, and a time filled in is no news", async ({
  page,
  server,
  signIn,
  api,
}) => {
  const [swimmerId, times] = ['news-tess', '/users/me/savedSwimmers/news-tess/ownTimes'];
  await server.importFeed({ swimmers: [{ id: swimmerId, name: 'Tess Newsome', sex: 'F', birthYear: 2014 }] });
  await signIn({ saved: [swimmerId] });
  const publicationId = crypto.randomUUID();
  await api('PUT', `/users/me/ownStandards/${publicationId}`, {
    name: 'Harbor State Championships',
    shortName: 'State',
    validFrom: '2026-09-01',
    meetStart: '2027-03-12',
    times: ['50 FR', '50 BK'].map((event) => ({ sex: 'F', course: 'SCY', event, timeCs: 3300 })),
  });
  await api('PUT', `/users/me/meetPlans/${publicationId}`, { publicationId });
  await page.goto('/swimmers');
  await expect.poll(() => seenKeys(page)).toHaveLength(1);

  const swum = { course: 'SCY', date: '2027-01-05', timeCs: 3290, meetName: 'Winter Invite' };
  await api('PUT', times, {
    times: [
      { ...swum, id: crypto.randomUUID(), event: '50 FR', meetStartDate: swum.date },
      { ...swum, id: crypto.randomUUID(), event: '50 BK' },
    ],
  });
  await page.reload();
  await expect(page.getByTestId('whats-new')).toContainText('Tess made State in the 50 Freeunofficial time');
  await shot(page, 'news-state');
  await page.getByTestId(`swimmer-${swimmerId}`).click();
  await expect(page.getByTestId('next-meet')).toContainText('In for 2 events');
  await shot(page, 'news-profile');
  await page.getByTestId('profile-news').getByText('What’s new').click();
  await expect(page.getByTestId('news-headline')).toContainText('Tess made State in the 50 Free');
  await expect(page.getByTestId('story')).toHaveCount(1);
  await shot(page, 'news-headline');
});
