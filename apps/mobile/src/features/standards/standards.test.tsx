import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { MOTIVATIONAL, publicationOf } from '../../../../../packages/core/test/standards';
import { deviceItems } from '../../../test/device';
import { savedSwimmer, swimOf } from '../../../test/family';
import { mockApi, network, page, refusal } from '../../../test/mock-api';
import { renderApp, USER } from '../../../test/render-app';
import { press, type } from '../../../test/user';

const FUTURES = publicationOf(
  {
    id: 'futures',
    type: 'national',
    series: 'usas-futures',
    shortName: 'Futures',
    season: '2027',
    validFrom: '2026-06-01',
  },
  { 'SCY F 18U': { '100 FR': { Qualifying: '51.89' } } },
);

const ADA = savedSwimmer('ada', 'Ada Test', { enteredBirthday: '2014-02-16' });

const SWIM = swimOf('ada', { timeCs: 6350 });

beforeEach(() => {
  const publications = [MOTIVATIONAL, FUTURES].map((each) => ({
    ...each,
    courses: ['SCY'],
    hasRelays: false,
    revision: '1',
  }));
  mockApi('get', '/publications', page(publications));
  mockApi('get', '/publications/:id', ({ params }) => publications.find(({ id }) => id === params.id));
  mockApi('get', '/users/me/savedSwimmers', page([ADA]));
  mockApi('get', '/swims/ada', page([SWIM]));
});

test("the table opens on the swimmer's age group, and a refused star is rolled back", async () => {
  mockApi('put', '/users/me/savedStandards/:id', () => refusal(404, 'not_found', 'This standard is gone'));
  await renderApp('/standards');
  expect(await screen.findByLabelText('A 1:03.99, reached')).toBeOnTheScreen();
  expect(screen.getByLabelText('AA 1:01.39')).toBeOnTheScreen();
  await fireEvent.press(screen.getByLabelText('Save this standard'));
  expect(await screen.findByText(/This standard is gone/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Save this standard')).toBeOnTheScreen();
});

test('bests show the ladder and national cuts offline, without having been opened', async () => {
  await renderApp('/standards');
  await screen.findByLabelText('A 1:03.99, reached');
  await waitFor(() => expect([...deviceItems.keys()].join()).toContain('/publications/futures'));
  network.isUp = false;
  await renderApp('/swimmers/ada');
  expect(await screen.findByLabelText('A reached, 2.11 from AA')).toBeOnTheScreen();
  await press('National cuts ›');
  expect(await screen.findByText('11.61 to go')).toBeOnTheScreen();
  expect(screen.getByText(/turns 13 in 41 days/, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a meet that depends on an unknown birthday says so and asks for it', async () => {
  const plan = { id: 'spring', publicationId: 'current', name: 'Spring', level: 'A', firstDay: '2027-03-02' };
  mockApi('get', '/users/me/savedSwimmers', page([{ ...ADA, enteredBirthday: null }]));
  mockApi('get', '/users/me/meetPlans', page([plan]));
  await renderApp('/swimmers/ada/aim?planId=spring');
  const free = within(await screen.findByTestId('standing-100 Free'));
  await fireEvent.press(free.getByText(/^Time met at age/));
  expect(free.getByText(/could be 12 or 13: add the birthday/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add birthday' })).toBeOnTheScreen();
});

test('a table starred while signed out is saved after signing up', async () => {
  const save = jest.fn(() => refusal(503, 'unavailable', 'The server is busy'));
  mockApi('put', '/users/me/savedStandards/:id', save);
  mockApi('post', '/auth/signup', { token: 'token', user: USER });
  await renderApp('/standards', { signedIn: false });
  await press('Save this standard');
  await press('Create an account');
  await type('Email', USER.email);
  await type('Password', 'lane-four-finals');
  await press('Create account');
  await waitFor(() => expect(save).toHaveBeenCalled());
});
