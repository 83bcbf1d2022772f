import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { publicationOf } from '../../../../../packages/core/test/standards';
import { deviceItems } from '../../../test/device';
import { mockApi, network, page } from '../../../test/mock-api';
import { renderApp } from '../../../test/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/cache/cut.png' }));
// The real list draws no row until it has been measured.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: jest.requireActual('react-native').FlatList,
}));

const STATE = publicationOf(
  { id: 'state', name: 'State', validFrom: '2026-06-01' },
  {
    'SCY F 11-12': { '100 FR': { Qualifying: '1:04.00' } },
    'SCY F 13-14': { '100 FR': { Qualifying: '1:01.00' } },
  },
);
const SUMMARY = { ...STATE, revision: '1', courses: ['SCY'], hasRelays: false, sourceUrl: null };
const ADA = {
  ...{ id: 'ada', swimmerId: 'ada', name: 'Ada Test', sex: 'F', birthYear: 2014, ageGroup: '11-12' },
  ...{ teamId: null, teamName: null, lsc: null, zone: null, addedAt: '2027-01-01T00:00:00.000Z' },
  ...{ isPrivate: false, enteredBirthday: null, rosterBirthday: '2014-03-02' },
};
const swim = (timeCs, date) => ({
  ...{ id: date, swimmerId: 'ada', meetId: date, meetName: 'Open', meetStartDate: date, date, teamId: null },
  ...{ event: '100 FR', course: 'SCY', timeCs, dq: false, round: null, leadOff: false, age: 12 },
  ...{ place: null, splits: null, powerPoints: null, finaPoints: null },
});

function serve(...swims) {
  mockApi('get', '/publications', page([SUMMARY]));
  mockApi('get', '/publications/state', SUMMARY);
  mockApi(
    'get',
    '/users/me/meetPlans',
    page([{ id: 'state', publicationId: 'state', firstDay: '2027-03-01' }]),
  );
  mockApi('get', '/users/me/savedSwimmers', page([{ ...ADA, revision: swims.length }]));
  mockApi('get', '/swims/ada', page(swims));
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a granted birthday decides the cut, and entries picked with no signal survive a relaunch', async () => {
  serve(swim(6350, '2026-11-14'));
  await renderApp('/swimmers/squad', { premium: true });
  await screen.findByText('1 of 1 with a cut');
  network.isUp = false;
  await press('Auto-pick');
  await screen.findByText('1 swimmer in 1 swim');

  await screen.unmount();
  await renderApp('/swimmers/squad', { premium: true });
  await screen.findByText('1 swimmer in 1 swim');
});

test('a new cut is told after a relaunch, and its picture goes to the share sheet', async () => {
  serve(swim(6500, '2026-10-03'));
  await renderApp('/swimmers/news');
  await waitFor(() => expect([...deviceItems.keys()]).toContain('seen/user-1/ada'), { timeout: 5000 });
  expect(screen.getByText('You are up to date')).toBeOnTheScreen();

  serve(swim(6350, '2026-11-14'), swim(6500, '2026-10-03'));
  await screen.unmount();
  await renderApp('/swimmers', { now: '2027-01-07T12:00:00' });
  await fireEvent.press(await screen.findByText('1 new cut · 1 new best', {}, { timeout: 5000 }));
  await press('Share: Ada Test, New State cut in 100 Free SCY');
  await press('Share the picture');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///cache/cut.png', expect.anything()));
});
