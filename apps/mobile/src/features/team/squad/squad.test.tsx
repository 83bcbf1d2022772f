import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { publicationOf } from '../../../../../../packages/core/test/standards';
import { deviceItems } from '../../../../test/device';
import { savedSwimmer, swimOn } from '../../../../test/family';
import { mockApi, network, page } from '../../../../test/mock-api';
import { renderApp } from '../../../../test/render-app';
import { press } from '../../../../test/user';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/cache/cut.png' }));
// The real list draws no row until it has been measured.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: jest.requireActual('react-native').FlatList,
}));

const STATE = publicationOf(
  { id: 'state', name: 'State', validFrom: '2026-06-01' },
  {
    'SCY F 11-12': { '50 FR': { Qualifying: '29.00' }, '100 FR': { Qualifying: '1:04.00' } },
    'SCY F 13-14': { '100 FR': { Qualifying: '1:01.00' } },
  },
);
const SUMMARY = { ...STATE, revision: '1', courses: ['SCY'], hasRelays: false, sourceUrl: null };
const ADA = savedSwimmer('ada', 'Ada Test', { enteredBirthday: null, rosterBirthday: '2014-03-02' });
const swim = (timeCs, date) => swimOn('ada', date, date, timeCs);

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

test('two events tapped in a moment are both entered', async () => {
  serve(swim(6350, '2026-11-14'));
  await renderApp('/swimmers/squad', { premium: true });
  await fireEvent(await screen.findByTestId('squad-grid'), 'layout', {
    nativeEvent: { layout: { width: 360 } },
  });
  const [first, second] = await screen.findAllByRole('checkbox');
  network.isUp = false;
  await act(() => [first, second].forEach((cell) => cell.props.onPress()));
  expect(await screen.findByText(/^1 swimmer in 2 swims/)).toBeOnTheScreen();
});

test('a new cut is told after a relaunch, and its picture goes to the share sheet', async () => {
  serve(swim(6500, '2026-10-03'));
  await renderApp('/swimmers/news');
  await waitFor(() => expect([...deviceItems.keys()]).toContain('seen/user-1/ada'), { timeout: 5000 });
  await screen.findByText('You are up to date', {}, { timeout: 5000 });

  // Closed first, or it could fetch the new swim and mark it as seen.
  await screen.unmount();
  serve(swim(6350, '2026-11-14'), swim(6500, '2026-10-03'));
  await renderApp('/swimmers', { now: '2027-01-07T12:00:00' });
  await fireEvent.press(await screen.findByText('1 new cut · 1 new best', {}, { timeout: 5000 }));
  await press('Share: Ada Test, Made State in 100 Free SCY');
  await press('Share the picture');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///cache/cut.png', expect.anything()));
});

test('a stored relay that cannot be entered says why', async () => {
  serve(swim(6350, '2026-11-14'));
  const lineups = [['ada', null, null, null]];
  const relay = { id: 'relay', planId: 'state', event: '200 FR-R', sex: 'F', ages: '10 & under', lineups };
  mockApi('get', '/users/me/relayEntries', page([relay]));
  await renderApp('/swimmers/squad?view=relays', { premium: true });
  expect(await screen.findByTestId('entered-relay')).toHaveTextContent(
    /Cannot be entered: Ada Test is 12 at the meet, not 10 & under; it has 1 of its 4 swimmers/,
  );
});

test('with an event file and no signal, a swimmer is moved to the open event, whose day away then bars it', async () => {
  serve(swim(6350, '2026-11-14'));
  const limits = { total: null, individual: null, relay: null };
  const race = {
    sex: 'F',
    event: '100 FR',
    isRelay: false,
    hasPrelims: false,
    session: null,
    order: null,
    times: [],
  };
  const eventFile = {
    ...Object.fromEntries(
      'venue city state lsc endDate ageUpDate entryDeadline timesSince altitudeFeet'
        .split(' ')
        .map((fact) => [fact, null]),
    ),
    ...{ type: 'ev3', name: 'State', startDate: '2027-03-01', course: 'SCY', courses: ['SCY'], limits },
    ...{ sessions: [], guessed: [], warnings: [] },
    surcharges: { teamCents: null, swimmerCents: 500, facilityCents: null },
    events: [
      { ...race, number: '1', ageMin: 11, ageMax: 12, day: 1, feeCents: 800 },
      { ...race, number: '9', ageMin: null, ageMax: null, day: 2, feeCents: 1200 },
    ],
  };
  mockApi('get', '/users/me/meetSetups', page([{ id: 'state', eventFile }]));
  await renderApp('/swimmers/squad', { premium: true });
  await fireEvent(await screen.findByTestId('squad-grid'), 'layout', {
    nativeEvent: { layout: { width: 360 } },
  });
  network.isUp = false;
  await press('Auto-pick');
  await screen.findByText('1 swimmer in 1 swim · club’s fees $13.00');
  await fireEvent.press(screen.getByText('Ada Test'));
  await press('Swim it as event 9 · Open · Tue 2');
  await screen.findByText('1 of 6 entered · $17.00');
  await fireEvent.press(screen.getByLabelText('Away: Tue 2'));
  expect(
    await screen.findByText('1 swimmer in 1 swim · 1 to check', { includeHiddenElements: true }),
  ).toBeTruthy();
});
