import { screen, waitFor } from '@testing-library/react-native';
import { keepToken } from '@/platform/session-token';
import { deviceItems, keychain } from '../../test/device';
import { mockFamily } from '../../test/family';
import { mockApi, network, page, refusal } from '../../test/mock-api';
import { renderApp, USER } from '../../test/render-app';
import { pass, pressTopmost, type } from '../../test/user';

const BANNER = 'Offline – showing saved data from Jan 6';
const NEXT_DAY = '2027-01-07T09:00:00';

const shown = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const storedKeys = (part) => [...deviceItems.keys()].filter((key) => key.includes(part));

/** Opens the app once with a signal, on a screen that shows none of what must be kept. */
async function loadThenLoseSignal(options) {
  mockFamily();
  await renderApp('/account', options);
  await waitFor(() =>
    expect([...storedKeys('/swims/ada'), ...storedKeys('/publications/champs')]).toHaveLength(2),
  );
  network.isUp = false;
}

async function relaunch(url, options) {
  await screen.unmount();
  await renderApp(url, { now: NEXT_DAY, ...options });
}

async function typeTimeOffline() {
  await loadThenLoseSignal();
  await relaunch('/swimmers/ada/times?event=100 FR&course=SCY');
  await type('Time', '10410');
  await pressTopmost('Today');
  await pressTopmost('Save time');
  await waitFor(() => expect(storedKeys('outbox/')).toHaveLength(1));
}

function acceptTimes() {
  const saves = jest.fn(async ({ request }) => {
    const { times } = await request.json();
    mockApi('get', '/users/me/ownTimes', page(times.map((time) => ({ ...time, swimmerId: 'ada' }))));
    return { ok: true };
  });
  mockApi('put', '/users/me/savedSwimmers/ada/ownTimes', saves);
  return saves;
}

test('acceptance check 4: after a relaunch in airplane mode, bests and saved standards show under the banner', async () => {
  await loadThenLoseSignal();
  await relaunch('/swimmers/ada');
  await shown('1:05.20');
  await shown(BANNER);

  await relaunch('/standards');
  await shown('1:04.89');
  expect(screen.getByLabelText('Remove from saved standards')).toBeOnTheScreen();
  await shown(BANNER);

  await relaunch('/records');
  await shown('Needs a connection');
});

test.each([
  [
    'a server that hangs',
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  ],
  ['a Wi-Fi sign-in page', () => new Response('<h1>Welcome</h1>')],
  ['a Wi-Fi gateway that answers in JSON', () => Response.json({ ok: true, items: [], next: null })],
  ['a proxy that wants a password', () => Response.json({ error: 'Unauthorized' }, { status: 401 })],
  [
    'a gateway whose errors look like ours',
    () => Response.json({ error: { code: 'not_found', message: 'No route' } }, { status: 404 }),
  ],
])('%s counts as offline, and nothing is lost', async (_, instead) => {
  await typeTimeOffline();
  Object.assign(network, { isUp: true, instead });
  await pass(20);
  await shown(BANNER);
  await relaunch('/swimmers/ada');
  await shown('1:04.10');
  await pass(20);
  await shown(BANNER);
  await shown('1:04.10');
  expect(storedKeys('outbox/')).toHaveLength(1);

  const saves = acceptTimes();
  network.instead = undefined;
  await pass(30);
  expect(screen.queryByText(/^Offline/)).toBeNull();
  await relaunch('/swimmers/ada');
  await shown('1:04.10');
  expect([saves.mock.calls.length, storedKeys('outbox/')]).toEqual([1, []]);
});

test('a write waits through a server fault, and once refused leaves the lists and stays to be retried', async () => {
  await typeTimeOffline();
  const path = '/users/me/savedSwimmers/ada/ownTimes';
  mockApi('put', path, () => refusal(500, 'internal', 'Try again.'));
  network.isUp = true;
  await relaunch('/swimmers/ada');
  await pass(15);
  await shown('1:04.10');

  mockApi('put', path, () => refusal(404, 'not_found', 'There is no such swimmer'));
  await pass(6);
  await shown(/^Couldn't .* There is no such swimmer$/);
  expect(screen.queryByText('1:04.10')).toBeNull();
  await shown('1:05.20');

  const saves = acceptTimes();
  await relaunch('/swimmers/ada');
  await shown('1 change could not be saved');
  await pressTopmost('Review');
  await shown('Save 1 time for Ada Rungley');
  await shown(/^100 Free SCY 1:04.10/);
  expect(saves).not.toHaveBeenCalled();
  await pressTopmost(/^Retry/);
  await waitFor(() => expect([saves.mock.calls.length, storedKeys('outbox/')]).toEqual([1, []]));
});

test("an update that discards the offline copy still sends the first release's queued writes, in order", async () => {
  await loadThenLoseSignal();
  for (const key of storedKeys('query-'))
    deviceItems.set(key, deviceItems.get(key).replace(/"buster":"\w+"/, '"buster":"old"'));
  for (const [at, method] of [
    [1799200000002, 'put'],
    [1799200000001, 'delete'],
  ]) {
    const key = `outbox/user-1/${at}-id`;
    const call = { method, path: '/users/me/savedStandards/old' };
    const write = {
      key,
      userId: 'user-1',
      call,
      listPath: '/users/me/savedStandards',
      rowId: 'old',
      row: null,
      action: 'save',
    };
    deviceItems.set(key, JSON.stringify(write));
  }
  await relaunch('/swimmers/ada');
  await shown('Needs a connection');

  const sent = [];
  mockApi('all', '/users/me/savedStandards/old', ({ request }) => ({ ok: sent.push(request.method) > 0 }));
  network.isUp = true;
  await pass(11);
  await shown('1:05.20');
  expect(sent).toEqual(['DELETE', 'PUT']);
});

test('an ended session keeps unsent writes until the account signs in again', async () => {
  await typeTimeOffline();
  Object.assign(network, { isUp: true, instead: () => refusal(401, 'signed_out', 'Sign in to continue') });
  await pass(11);
  await shown(/^You were signed out/);

  network.instead = undefined;
  const saves = acceptTimes();
  mockApi('post', '/auth/signin', { token: 'new-token', user: USER });
  await relaunch('/sign-in', { signedIn: false });
  await type('Password', 'lane-four-finals');
  await pressTopmost('Sign in');
  await waitFor(() => expect(saves).toHaveBeenCalledTimes(1));
  expect(saves.mock.calls[0][0].request.headers.get('Authorization')).toBe('Bearer new-token');
});

test('an account that was deleted elsewhere can be removed from the device', async () => {
  await loadThenLoseSignal();
  mockApi('all', '/users/me/*', () => refusal(401, 'signed_out', 'Sign in to continue'));
  mockApi('get', '/auth/ended', { accountDeleted: true });
  network.isUp = true;
  await pass(11);
  await shown(/^The account pat@example.com was deleted/);
  expect(storedKeys('/swims/ada')).toHaveLength(1);
  await pressTopmost('Remove my data from this device');
  await pressTopmost('Remove');
  await waitFor(() => expect(storedKeys(USER.id)).toEqual([]));
  expect(screen.queryByText(/was deleted/)).toBeNull();
});

test("signing out asks about unsent writes, clears the device's copy, and tells the server later", async () => {
  await keepToken('token');
  await typeTimeOffline();
  await relaunch('/account');
  await shown('Waiting to be sent');
  await pressTopmost(/^Sign out/);
  await shown(/^1 change has not reached the server/);
  await pressTopmost('Cancel');
  expect(storedKeys('outbox/')).toHaveLength(1);

  await pressTopmost(/^Sign out/);
  await pressTopmost('Sign out anyway');
  await shown('Sign in to continue');
  await pass(11);
  expect(JSON.stringify([...deviceItems])).not.toMatch(/user-1|pat@|ada|Rungley/);

  mockApi('post', '/auth/signout', () => refusal(503, 'unavailable', 'Try again later.'));
  network.isUp = true;
  await pass(11);
  const signOuts = jest.fn(() => ({ ok: true }));
  mockApi('post', '/auth/signout', signOuts);
  await pass(30);
  expect(signOuts.mock.calls.map(([{ request }]) => request.headers.get('Authorization'))).toEqual([
    'Bearer token',
  ]);
  expect(keychain.size).toBe(0);
});

test('a swimmer who was only looked at leaves the device at the next launch', async () => {
  await loadThenLoseSignal();
  const [saved] = storedKeys('/swims/ada');
  deviceItems.set(saved.replace('ada', 'rival'), deviceItems.get(saved));
  await relaunch('/account');
  await waitFor(() => expect(storedKeys('/swims/')).toEqual([saved]));
});

test('Premium holds for three days without the server, and returns with it', async () => {
  await loadThenLoseSignal({ premium: true });
  await relaunch('/standards/check', { now: '2027-01-09T11:55:00' });
  await shown(BANNER);
  await pass(1);
  expect(screen.queryByText('Part of Premium')).toBeNull();

  await relaunch('/standards/check', { now: '2027-01-09T12:05:00' });
  await pressTopmost('See Premium');
  await shown(/has not been confirmed for 3 days/);
  await pressTopmost('Close');
  network.isUp = true;
  await pass(11);
  expect(screen.queryByText('Part of Premium')).toBeNull();
});
