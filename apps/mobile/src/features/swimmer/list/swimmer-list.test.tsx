import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { savedSwimmer, swimOn } from '../../../../test/family';
import { mockApi, network, page, refusal } from '../../../../test/mock-api';
import { renderApp } from '../../../../test/render-app';
import { pass, press } from '../../../../test/user';

const swimmer = (id, name) =>
  savedSwimmer(id, name, {
    teamId: 'otters',
    teamName: 'Harbor Otters',
    lsc: 'PC',
    zone: 'Western',
    enteredBirthday: null,
  });
const swim = (id, date, timeCs) => swimOn('ines', id, date, timeCs);
const INES = swimmer('ines', 'Ines Quill');

const layOut = (element) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 700 } } });

beforeEach(() => {
  mockApi('get', '/swims/:id', page([]));
  mockApi('get', '/swims/ines', page([swim('b', '2026-11-14', 6430), swim('a', '2026-10-03', 6600)]));
});

test('a save that the server refuses is rolled back and explained', async () => {
  mockApi('get', '/swimmers', page([INES]));
  mockApi('put', '/users/me/savedSwimmers/ines', () => refusal(404, 'not_found', 'There is no such swimmer'));
  await renderApp('/swimmers');
  await fireEvent.changeText(await screen.findByLabelText('Search by name'), 'qui');
  await press('Save Ines Quill');
  expect(await screen.findByText("Couldn't save Ines Quill. There is no such swimmer")).toBeOnTheScreen();
  await press('Done');
  expect(await screen.findByText('Search for a swimmer to save')).toBeOnTheScreen();
});

test('a long list mounts only the swimmers in view, and can be searched with no signal', async () => {
  const squad = Array.from({ length: 60 }, (_, at) => swimmer(`s${at}`, `Swimmer Number${at}`));
  mockApi('get', '/users/me/savedSwimmers', page(squad));
  await renderApp('/swimmers', { premium: true });
  await layOut(await screen.findByTestId('saved-swimmers'));
  expect((await screen.findAllByTestId(/^swimmer-/)).length).toBeLessThan(20);

  network.isUp = false;
  await fireEvent.changeText(screen.getByLabelText('Search by name'), 'number59');
  expect(within(screen.getByTestId('search-results')).getByText('Swimmer Number59')).toBeOnTheScreen();
  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test("the phone's chart draws a progression", async () => {
  mockApi('get', '/users/me/savedSwimmers', page([INES]));
  await renderApp('/swimmers/ines/progression?event=100 FR&course=SCY');
  expect(await screen.findByText('1.70 faster since Oct 2026')).toBeOnTheScreen();
  const chart = screen.getByRole('img', { name: /^Chart of 2 swims/ });
  await layOut(chart);
  await within(chart).findByTestId('component');
  expect(chart.queryAll(({ props }) => props.content === 'Nov 2026')).toHaveLength(1);
});

test('a time typed with no signal survives a relaunch and is sent once', async () => {
  const sent = [];
  mockApi('get', '/users/me/savedSwimmers', page([INES]));
  mockApi('put', '/users/me/savedSwimmers/ines/ownTimes', async ({ request }) => {
    sent.push(...(await request.json()).times);
    return { ok: true };
  });
  await renderApp('/swimmers/ines/times?event=100 FR&course=SCY');
  await fireEvent.changeText(await screen.findByLabelText('Time'), '520');
  network.isUp = false;
  await press('Save time');
  expect(await screen.findByText(/^Type the day of the swim/)).toBeOnTheScreen();
  await press('Today');
  await press('Save time');
  expect(await screen.findByText('5.20 is too fast for a 100 Free')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Time'), '10430');
  await fireEvent.changeText(screen.getByLabelText('Date swum'), '11/14/2026');
  await press('Save time');
  expect(await screen.findByText(/^The official swim is already here: Meet b/)).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Time'), '10350');
  await press('Today');
  await press('Save and add another');
  await screen.findByText('Saved 100 Free 1:03.50');

  await screen.unmount();
  await renderApp('/swimmers/ines/progression?event=100 FR&course=SCY');
  expect(await screen.findByText('2.50 faster since Oct 2026')).toBeOnTheScreen();
  network.isUp = true;
  await act(() => jest.advanceTimersByTimeAsync(11_000));
  expect(sent).toMatchObject([{ event: '100 FR', course: 'SCY', timeCs: 6350, date: '2027-01-06' }]);
});

test('new results arrive after their first download has failed', async () => {
  mockApi('get', '/users/me/savedSwimmers', page([INES]));
  await renderApp('/swimmers/ines/progression?event=100 FR&course=SCY');
  await screen.findByText('1.70 faster since Oct 2026');

  const busy = jest.fn(() => refusal(503, 'unavailable', 'The server is busy'));
  mockApi('get', '/users/me/savedSwimmers', page([{ ...INES, revision: 2 }]));
  mockApi('get', '/swims/ines', busy);
  await pass(11);
  await waitFor(() => expect(busy).toHaveBeenCalled());

  mockApi('get', '/swims/ines', page([swim('c', '2027-01-05', 6300), swim('a', '2026-10-03', 6600)]));
  await pass(11);
  expect(await screen.findByText('3.00 faster since Oct 2026')).toBeOnTheScreen();
});

test('a swimmer whose only swim is a DQ with no time can be listed and opened', async () => {
  mockApi('get', '/users/me/savedSwimmers', page([{ ...INES, birthYear: null, ageGroup: null }]));
  mockApi('get', '/swims/ines', page([{ ...swim('a', '2026-10-03', null), dq: true, age: null }]));
  await renderApp('/swimmers');
  await fireEvent.press(await screen.findByText(/Meet a$/));
  expect(await screen.findByText('No best times yet')).toBeOnTheScreen();
  await press('IMX', 'tab');
  expect(await screen.findByText('No IMX score')).toBeOnTheScreen();
});
