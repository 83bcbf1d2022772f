import { randomUUID } from 'node:crypto';
import { button, storedKeys } from './support/page.ts';
import { expect, PASSWORD, shot, test } from './support/test.ts';

const WITHIN_A_POLL = { timeout: 12_000 };

async function addSwimmer(api, name) {
  const id = randomUUID();
  await api('PUT', `/users/me/privateSwimmers/${id}`, { name, sex: 'F', birthday: '2014-06-01' });
  return id;
}

async function typeTime(page, digits) {
  await page.getByLabel('Time', { exact: true }).fill(digits);
  await button(page, 'Today').click();
  await button(page, 'Save time').click();
}

const sees = (page, text, options = {}) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(options);

test("two parents share a swimmer by link, see each other's times, and one is removed", async ({
  page,
  browser,
  baseURL,
  signIn,
  api,
}) => {
  const { email } = await signIn();
  const adaId = await addSwimmer(api, 'Ada Twohomes');
  await page.goto('/account');
  await page.getByText('Share with family or coaches').click();
  await sees(page, 'Everyone can change');
  await shot(page, 'sharing-owner');
  await button(page, 'Invite someone').click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await shot(page, 'sharing-invite');
  await button(page, 'Copy link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  const link = await page.getByTestId('invite-link').innerText();

  const other = await (await browser.newContext({ baseURL, viewport: page.viewportSize() })).newPage();
  await other.clock.setSystemTime('2027-01-06T12:00:00');
  await other.goto(link);
  await sees(other, `${email} is sharing their swimmers with you`);
  await shot(other, 'sharing-join');
  await other.getByLabel('Email').fill('second.parent@example.com');
  await other.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(other, 'Create account').click();
  await other.getByText('Ada Twohomes').click();
  await expect(other.getByRole('button', { name: /^Whose swimmers/ })).toHaveCount(0);

  await page.goto(`/swimmers/${adaId}`);
  await button(other, 'Add times').first().click();
  await typeTime(other, '3412');
  await sees(page, '34.12', WITHIN_A_POLL);
  await button(page, 'Add times').first().click();
  await typeTime(page, '3355');
  await sees(other, '33.55', WITHIN_A_POLL);

  await page.goto('/account');
  await button(page, 'Delete account').click();
  await sees(page, /second.parent@example.com, who will lose them too/);
  await button(page, 'Cancel').click();
  await page.getByText('Share with family or coaches').click();
  await shot(page, 'sharing-members');
  await button(page, 'Remove second.parent@example.com').click();
  await button(page, 'Remove').click();
  await sees(other, /no longer shared with you/, WITHIN_A_POLL);
  await expect(other.getByText('Ada Twohomes')).toHaveCount(0);
  expect((await storedKeys(other)).filter((key) => key.includes('@'))).toEqual([]);
  await other.goto(link);
  await sees(other, 'This link no longer works');
  await other.context().close();
});

test('someone with swimmers of their own switches between the two, and can leave', async ({
  page,
  signIn,
  api,
}) => {
  const owner = await signIn();
  await addSwimmer(api, 'Cleo Squadly');
  const { code } = await api('POST', '/users/me/invites');
  await signIn();
  await addSwimmer(api, 'Bea Athome');

  await page.goto(`/join?code=${code}`);
  await button(page, 'Join').click();
  await sees(page, 'Cleo Squadly');
  await shot(page, 'sharing-switcher');
  for (const [choice, name] of [
    ['My swimmers', 'Bea Athome'],
    [`Shared by ${owner.email}`, 'Cleo Squadly'],
  ]) {
    await page.getByRole('button', { name: /^Whose swimmers/ }).click();
    await page.getByRole('dialog').getByText(choice).click();
    await sees(page, name);
  }
  await expect(page.getByText('Bea Athome')).toHaveCount(0);

  await button(page, 'Account').click();
  await page.getByText('Shared with you').click();
  await shot(page, 'sharing-member');
  await button(page, 'Leave').click();
  await button(page.getByRole('dialog'), 'Leave').click();
  await sees(page, 'Bea Athome');
  await expect(page.getByRole('button', { name: /^Whose swimmers/ })).toHaveCount(0);
});

test('a swimmer past the limit stays on the device with her times, and arrives on a retry', async ({
  page,
  context,
  signIn,
  api,
}) => {
  await signIn();
  await page.goto('/swimmers/new');
  await expect.poll(async () => (await storedKeys(page)).join()).toMatch(/relaySwimmers/);
  await page.waitForLoadState('networkidle');
  await context.route('**/api/**', (route) => route.abort());
  await page.getByLabel('Name', { exact: true }).fill('Dee Fourth');
  await page.getByText('Girls / Women').click();
  await page.getByLabel('Birthday').fill('6/1/2014');
  await button(page, 'Next: add a time').click();
  await typeTime(page, '3412');
  for (const name of ['One', 'Two', 'Three']) await addSwimmer(api, name);

  await context.unroute('**/api/**');
  await button(page.getByRole('dialog'), 'Close').click(WITHIN_A_POLL);
  await button(page, 'Review').click();
  await sees(page, 'The free plan allows 3 saved swimmers.');
  await sees(page, 'Save 1 time for Dee Fourth');
  await shot(page, 'sharing-refused');

  await api('POST', '/users/me/plan', { store: 'local' });
  await button(page, 'Retry: save Dee Fourth').click();
  await expect
    .poll(async () => (await api('GET', '/users/me/ownTimes')).items)
    .toMatchObject([{ timeCs: 3412 }]);
  await button(page, 'Back').click();
  await expect(page.getByText(/could not be saved/)).toHaveCount(0);
});
