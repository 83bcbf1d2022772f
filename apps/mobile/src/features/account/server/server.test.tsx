import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { queueWrite } from '@/sync/outbox';
import * as server from '@/platform/server-address';
import { keepToken } from '@/platform/session-token';
import { deviceStorage } from '@/platform/storage';
import { deviceItems, keychain, SERVER } from '../../../../test/device';
import { mockFetch, network } from '../../../../test/mock-api';
import { renderApp } from '../../../../test/render-app';
import { press } from '../../../../test/user';
import { serverForm } from './address';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'swimtrack', hostUri: '192.168.1.20:8081' } },
}));

async function connectTo(address) {
  await fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await press('Connect');
}

/** What the next launch would find. */
function nextLaunch() {
  let modules;
  jest.isolateModules(() => {
    modules = {
      ...jest.requireActual('@/platform/server-address'),
      ...jest.requireActual('@/platform/session-token'),
      ...jest.requireActual('@/platform/storage'),
    };
  });
  return modules;
}

afterEach(() => {
  jest.restoreAllMocks();
  reloadAppAsync.mockClear();
  process.env.EXPO_PUBLIC_SERVER_URL = SERVER;
});

test('an address is read as people type or paste it, and plain http is for local development alone', () => {
  const read = (address) => serverForm.safeParse({ address }).data?.address ?? 'refused';
  const expected = {
    ' Swim.Example ': 'https://swim.example',
    'HTTPS://swim.example:443/swimmers/ada?tab=meets': 'https://swim.example',
    'swim.example:8443': 'https://swim.example:8443',
    '192.168.1.20:3000': 'http://192.168.1.20:3000',
    'http://172.31.0.2': 'http://172.31.0.2',
    'deck-laptop.local:3000': 'http://deck-laptop.local:3000',
    'https://10.0.0.5': 'https://10.0.0.5',
    'http://swim.example': 'refused',
    'http://172.32.0.2': 'refused',
    'http://192.168.1.20.swim.example': 'refused',
    'pat@swim.example': 'refused',
    'ftp://swim.example': 'refused',
    'my club': 'refused',
    '': 'refused',
  };
  expect(Object.fromEntries(Object.keys(expected).map((text) => [text, read(text)]))).toEqual(expected);

  jest.replaceProperty(globalThis, '__DEV__', false);
  expect(['http://192.168.1.20:3000', 'deck-laptop.local'].map(read)).toEqual([
    'refused',
    'https://deck-laptop.local',
  ]);
});

test("the chosen server comes before the build's, and that before the development computer", async () => {
  expect(nextLaunch().serverAddress()).toBe(SERVER);
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  expect(nextLaunch().serverAddress()).toBe('http://192.168.1.20:3000');
  jest.replaceProperty(globalThis, '__DEV__', false);
  expect(nextLaunch().serverAddress()).toBeNull();

  process.env.EXPO_PUBLIC_SERVER_URL = SERVER;
  await server.restartOnServer('https://other.example');
  expect(nextLaunch().serverAddress()).toBe('https://other.example');
});

test("a release that names another server finds none of the first one's token or unsent writes", async () => {
  await keepToken('secret');
  await deviceStorage.setItem('outbox/user-1/1', '{}');
  const held = async ({ readToken, deviceStorage: storage }) => [await readToken(), await storage.keys()];
  expect(await held(nextLaunch())).toEqual(['secret', ['outbox/user-1/1']]);
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://other.example';
  expect(await held(nextLaunch())).toEqual([null, []]);
});

test('a first launch asks for a server, and takes only one that answers as ours', async () => {
  jest.spyOn(server, 'serverAddress').mockReturnValue(null);
  globalThis.fetch = jest.fn(mockFetch);
  await renderApp('/', { signedIn: false });
  expect(await screen.findByRole('heading', { name: 'Choose your server' })).toBeOnTheScreen();
  await connectTo('http://other.example');
  expect(await screen.findByText(/^Use https/)).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();

  network.isUp = false;
  await connectTo('other.example');
  expect(await screen.findByText(/^Couldn't reach https:\/\/other.example/)).toBeOnTheScreen();
  Object.assign(network, { isUp: true, instead: () => new Response('<h1>Pool Wi-Fi</h1>') });
  await press('Connect');
  expect(await screen.findByText(/^Something answered, but not/)).toBeOnTheScreen();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  network.instead = undefined;
  await press('Connect');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  expect(nextLaunch().serverAddress()).toBe('https://other.example');
});

test('changing server asks before losing unsent writes, and tells the new one nothing', async () => {
  const toOther = [];
  globalThis.fetch = (url, init) => {
    if (url.startsWith(SERVER)) return Promise.reject(new TypeError('Network request failed'));
    toOther.push([url, init.headers]);
    return mockFetch(url, init);
  };
  await keepToken('secret');
  await renderApp('/account');
  const call = { method: 'delete', path: '/users/me/ownTimes/1' };
  await act(() =>
    queueWrite({
      call,
      listPath: '/times',
      edit: { kind: 'remove', ids: ['1'] },
      creates: [],
      action: 'delete the time',
    }),
  );
  const unsent = () => [...deviceItems.keys()].filter((key) => key.startsWith('outbox/'));

  await press(/^Server/);
  await connectTo('other.example');
  expect(await screen.findByText(/^1 change made here will be lost/)).toBeOnTheScreen();
  await press('Cancel');
  expect([unsent().length, keychain.size, nextLaunch().serverAddress()]).toEqual([1, 1, SERVER]);

  await press('Connect');
  await press('Change anyway');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  expect([unsent().length, keychain.size, nextLaunch().serverAddress()]).toEqual([
    0,
    0,
    'https://other.example',
  ]);
  expect(toOther).toEqual(Array(2).fill(['https://other.example/api/health', undefined]));
});
